import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { chooseUniqueName } from '../../rules/guests.js';
import { guestSchema } from '../../rules/schemas/guests.js';

const parseName = (name) => guestSchema.shape.name.safeParse(name);

describe("a guest's name", () => {
  for (const name of ['Zoë', '美', 'سارة', 'प्रिया', "Mary-Jo O'Neil", '👨‍👩‍👧'.repeat(20)]) {
    it(`can be ${name}`, () => assert.equal(parseName(name).data, name));
  }

  for (const name of [' Sam\u200B ', '@Sam', '\u200B＠ Sam', '\u202ESam']) {
    it(`is cleaned from ${encodeURI(name)}`, () => assert.equal(parseName(name).data, 'Sam'));
  }

  for (const name of ['', ' \u3164 ', '@', undefined]) {
    it(`is missing in "${encodeURI(name)}"`, () => {
      assert.equal(parseName(name).error.issues[0].message, 'Your name is missing.');
    });
  }

  it('has at most 20 characters', () => {
    assert.match(parseName('x'.repeat(21)).error.issues[0].message, /at most 20/);
  });
});

describe('chooseUniqueName', () => {
  for (const [name, takenNames, expected] of [
    ['Sam', ['Samuel'], 'Sam'],
    ['sam', ['SAM'], 'sam 2'],
    ['Sam', ['Sam', 'Sam 2'], 'Sam 3'],
    ['Sam 2', ['Sam 2'], 'Sam 3'],
    ['Zoë', ['Zoe\u0308'], 'Zoë 2'],
  ]) {
    it(`gives ${expected} for ${name} among ${takenNames}`, () => {
      assert.equal(chooseUniqueName(name, takenNames), expected);
    });
  }
});
