/** Leaves out 0, O, 1, I and L, which are easy to misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);
const JOIN_LINK_PATTERN = /\/join\/([\w-]+)/i;
// Phone keyboards turn a typed hyphen into the dashes of U+2010 to U+2015.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Returns a session or couple code. `getRandomIndex(limit)` returns an integer below `limit`. */
export function generateCode(getRandomIndex) {
  const pickCharacter = () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the code in typed text or in a pasted link, or null if `text` holds none. */
export function parseCode(text) {
  const typedCode = text.match(JOIN_LINK_PATTERN)?.[1] ?? text;
  const code = typedCode.replace(SEPARATOR_PATTERN, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function buildJoinPath(code) {
  return `/join/${code}`;
}
