import { MAX_CAST_SIZE } from '../../../rules/films.js';
import { FieldError } from './errors.js';
import { normalizeGenres } from './normalizeGenres.js';

const MAX_NAME_LENGTH = 100;
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

// Braces mark a serialised object.
function isName(text) {
  return text.length <= MAX_NAME_LENGTH && /\p{L}/u.test(text) && !/[{}]/.test(text);
}

/** Also splits a list that a script wrote into one cell: ['Drama', 'War']. */
function splitList(text, separator) {
  const [, quotedItems] = /^\[\s*['"](.*)['"]\s*\]$/.exec(text) ?? [];
  const items = quotedItems?.split(/['"] ?, ?['"]/) ?? text.split(separator);
  return [...new Set(items.map((item) => item.trim()).filter(Boolean))];
}

export function parseGenres(text) {
  const names = text.split(/[|,/;&]/).map((name) => name.replace(/^[\s['"]+|[\s\]'"]+$/g, ''));
  return normalizeGenres(names.filter(Boolean));
}

// A title can contain a comma.
export function parseOtherTitles(text) {
  return splitList(text, /[|;]/);
}

export function parseCast(text) {
  const names = splitList(text, /[|;/]|,(?! ?[JS]r\b)/)
    .filter((name) => /\p{L}/u.test(name))
    .slice(0, MAX_CAST_SIZE);
  if (names.every(isName)) return names;
  throw new FieldError('is not a list of names');
}

/** Takes the first of several languages. English is the default, which is not stored. */
export function parseLanguage(text) {
  const [value = 'English'] = splitList(text.normalize('NFKC'), /[|,/;.]/);
  const [, code] = /^([a-z]{2})(?:[-_][a-z]+)?$/i.exec(value) ?? /^([a-z]{3})$/.exec(value) ?? [];
  const name = code ? LANGUAGE_NAMES.of(code) : value;
  if (!name || !isName(name)) throw new FieldError('is not a language, such as Korean or ko');
  const language = name
    .toLowerCase()
    .replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());
  return language.startsWith('English') ? undefined : language;
}
