import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { CODE_ALPHABET, generateCode, parseCode } from '../../rules/codes.js';

describe('codes', () => {
  it('leave out the characters that are easy to misread', () => {
    assert.doesNotMatch(CODE_ALPHABET, /[0O1IL]/);
  });

  it('parse back unchanged for every character of the alphabet', () => {
    for (let index = 0; index < CODE_ALPHABET.length; index += 1) {
      const code = generateCode(() => index);
      assert.equal(parseCode(code), code);
    }
  });

  for (const text of [
    'k7m4xq',
    ' K7M 4XQ ',
    'k7m-4xq',
    'K7M–4XQ',
    'http://example.com:3000/join/K7M4XQ',
    'Swipe with me: https://example.com/join/k7m4xq?from=chat',
    'thumbwar://join/K7M4XQ',
  ]) {
    it(`are read from "${text}"`, () => assert.equal(parseCode(text), 'K7M4XQ'));
  }

  for (const text of ['', 'K7M4X', 'K7M4XQQ', 'K7M4X0', 'https://example.com/K7M4XQ']) {
    it(`are not found in "${text}"`, () => assert.equal(parseCode(text), null));
  }
});
