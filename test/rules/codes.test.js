import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  buildCoupleShareMessage,
  buildJoinPath,
  buildSessionShareMessage,
  CODE_ALPHABET,
  generateCode,
  parseCode,
  parseSignInCode,
} from '../../rules/codes.js';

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
    'https://example.com/join/K7M4XQ.',
    'K7M4XQ.',
    '“K7M4XQ”',
    '\u200BK7M4XQ',
    '\u202AK7M4XQ\u202C',
    'Ｋ７Ｍ４ＸＱ',
    'The number is K7M4XQ!',
    'it is k7m4xq, see you',
    buildSessionShareMessage(`http://192.168.1.20:3000${buildJoinPath('K7M4XQ')}`),
    buildCoupleShareMessage('K7M4XQ'),
    buildCoupleShareMessage('K7M4XQ').toUpperCase(),
  ]) {
    it(`are read from "${text}"`, () => assert.equal(parseCode(text), 'K7M4XQ'));
  }

  for (const text of [
    '',
    'K7M4X',
    'K7M4XQQ',
    'K7M4X0',
    'https://example.com/K7M4XQ',
    'K7M4XQ or K7M4XR',
  ]) {
    it(`are not found in "${text}"`, () => assert.equal(parseCode(text), null));
  }
});

describe('sign-in codes', () => {
  for (const text of [
    '012 345',
    '012-345',
    '012345.',
    '\u202A012345\u200B',
    '０１２３４５',
    '012345 is your Thumbwar code',
  ]) {
    it(`are read from "${text}"`, () => assert.equal(parseSignInCode(text), '012345'));
  }

  for (const text of ['', '01234', '0123456', '01234x']) {
    it(`are not found in "${text}"`, () => assert.equal(parseSignInCode(text), null));
  }
});
