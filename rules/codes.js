import { cleanIdentifier } from './text.js';

/** Leaves out 0, O, 1, I and L, which are easy to misread. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 6;
export const SIGN_IN_CODE_LENGTH = 6;

const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`, 'i');
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const JOIN_LINK_PATTERN = /\/join\/([\w-]+)/i;
const NON_ALPHANUMERIC_PATTERN = /[^\p{L}\p{N}]/gu;

/** Returns a session or couple code. `getRandomIndex(limit)` returns an integer below `limit`. */
export function generateCode(getRandomIndex) {
  const pickCharacter = () => CODE_ALPHABET[getRandomIndex(CODE_ALPHABET.length)];
  return Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
}

/** Returns the one match of `pattern` that is all of `text` or a word of it, or else null. */
function extractCode(text, pattern) {
  const candidates = [text, ...text.split(/\s+/)]
    .map((candidate) => candidate.replace(NON_ALPHANUMERIC_PATTERN, ''))
    .filter((candidate) => pattern.test(candidate));
  // An ordinary word such as "number" matches too, so a candidate in upper case has priority.
  const upperCaseCandidates = candidates.filter((code) => code === code.toUpperCase());
  const codes = [...new Set(upperCaseCandidates.length > 0 ? upperCaseCandidates : candidates)];
  return codes.length === 1 ? codes[0].toUpperCase() : null;
}

/** Returns what a join link in `text` gives as its code, valid or not, or null without such a link. */
export function parseJoinLink(text) {
  return text.match(JOIN_LINK_PATTERN)?.[1].toUpperCase() ?? null;
}

/** Returns the session or couple code in typed text, a link or a message, or null if it has none. */
export function parseCode(text) {
  const cleanedText = cleanIdentifier(text);
  return extractCode(parseJoinLink(cleanedText) ?? cleanedText, CODE_PATTERN);
}

/** Returns the sign-in code in typed text or in a line of the email, or null if it has none. */
export function parseSignInCode(text) {
  return extractCode(cleanIdentifier(text), SIGN_IN_CODE_PATTERN);
}

export function buildJoinPath(code) {
  return `/join/${code}`;
}

// Recipients paste these messages whole, so parseCode() must find the code in each.

export function buildSessionShareMessage(joinUrl) {
  return `Help me pick a film on Thumbwar: ${joinUrl}`;
}

export function buildCoupleShareMessage(code) {
  return `Link up with me on Thumbwar: open Sessions, tap "Enter partner code" and type ${code}`;
}
