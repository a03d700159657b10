// Cleans what users type or paste. The schemas apply it, in the app and on the server.

const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
// Joiners, variation selectors and tags modify the character before them, as in emoji and Persian.
const STANDALONE_INVISIBLE_PATTERN =
  /(?!\p{Grapheme_Extend}|\u200D)\p{Default_Ignorable_Code_Point}/gu;
const DETACHED_MODIFIER_PATTERN = /(^|\s)\p{Default_Ignorable_Code_Point}+/gu;
const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const AT_SIGN_PATTERN = /[@\uFE6B\uFF20]/g;
const BRAILLE_BLANK = '\u2800';

/** Cleans a code, handle or email address: no invisible characters, and no full-width forms. */
export function cleanIdentifier(text) {
  return text.normalize('NFKC').replace(INVISIBLE_PATTERN, '').trim();
}

export function cleanHandle(text) {
  return cleanIdentifier(text).replace(/^@/, '');
}

export function countLines(text) {
  return text.split('\n').length;
}

/** Cleans prose: no invisible characters or outer whitespace, and at most one blank line in a row. */
export function cleanMultilineText(text) {
  return text
    .replace(LINE_BREAK_PATTERN, '\n')
    .replaceAll(BRAILLE_BLANK, '')
    .replace(STANDALONE_INVISIBLE_PATTERN, '')
    .replace(DETACHED_MODIFIER_PATTERN, '$1')
    .replace(/\s+/g, (whitespace) => (countLines(whitespace) > 2 ? '\n\n' : whitespace))
    .trim();
}

/** Cleans a name or a search term, in which each run of whitespace becomes one space. */
export function cleanSingleLineText(text) {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}

/** An at sign marks a member's handle, so a guest's name has none. */
export function cleanGuestName(text) {
  return text.replace(AT_SIGN_PATTERN, '');
}
