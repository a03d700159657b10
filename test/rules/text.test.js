import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { emailSchema, handleSchema } from '../../rules/schemas/accounts.js';
import { messageSchema } from '../../rules/schemas/chat.js';
import { takeSchema } from '../../rules/schemas/takes.js';
import { tribeSchema } from '../../rules/schemas/tribes.js';

const parseTake = (text) => takeSchema.shape.text.safeParse(text);
const getErrorMessage = (result) => result.error.issues[0].message;

describe('an email address', () => {
  for (const text of [
    '\u200Bsam@example.com',
    '\u202Asam@example.com\u202C ',
    'ｓａｍ＠example.com',
  ]) {
    it(`is read from "${text}"`, () => assert.equal(emailSchema.parse(text), 'sam@example.com'));
  }
});

describe('a handle', () => {
  it('is read without invisible characters and full-width forms', () => {
    assert.equal(handleSchema.parse('\u200B＠sam１'), 'sam1');
  });
});

describe("a take's text", () => {
  for (const codePoint of ['200B', '200D', '202E', '2800', '3164', 'FE0F']) {
    const padding = String.fromCodePoint(parseInt(codePoint, 16)).repeat(12);

    it(`is too short when it has only U+${codePoint}`, () => {
      assert.match(getErrorMessage(parseTake(padding)), /at least 10/);
    });

    it(`is too short when it is padded with U+${codePoint}`, () => {
      assert.match(getErrorMessage(parseTake(`n${padding}o`)), /at least 10/);
    });
  }

  it('keeps one blank line of 900', () => {
    assert.equal(parseTake(`Wait${' \r\n'.repeat(900)}for it`).data, 'Wait\n\nfor it');
  });

  it('is refused with more than 40 lines', () => {
    assert.match(getErrorMessage(parseTake('a\n'.repeat(41))), /at most 40 lines/);
  });

  for (const text of ['👨‍👩‍👧 ❤️ 🏴󠁧󠁢󠁳󠁣󠁴󠁿 1️⃣ loved it', 'می\u200Cخواهم ببینم', 'One\n  two\n\nthree']) {
    it(`keeps ${JSON.stringify(text)} unchanged`, () => assert.equal(parseTake(text).data, text));
  }
});

describe('a message', () => {
  it('is refused when it has only invisible characters', () => {
    const result = messageSchema.safeParse({ threadId: '1', text: '\u200B \u200D' });
    assert.equal(getErrorMessage(result), 'Write a message or add a photo.');
  });
});

describe("a Tribe's name", () => {
  it('is one line', () => {
    assert.equal(tribeSchema.shape.name.parse('Night\n\n Owls'), 'Night Owls');
  });
});
