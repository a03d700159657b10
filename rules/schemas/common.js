import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { cleanMultilineText, cleanSingleLineText, countLines } from '../text.js';

// The longest emoji sequences have 15 UTF-16 code units.
const MAX_CODE_UNITS_PER_CHARACTER = 16;
const MAX_LINE_COUNT = 40;
const MAX_FILM_ID_LENGTH = 100;

/** PostgreSQL rejects NUL in text, and a lone surrogate in JSON. */
function isStorableText(text) {
  return !/[\0\p{Surrogate}]/u.test(text);
}

/** Counts characters as people see them: an emoji is one. */
export function countCharacters(text) {
  return countGraphemes(text);
}

/** Returns a schema for cleaned user text. `label` starts its error messages, as in "The name". */
export function createTextSchema({ label, min = 0, max, isMultiline = false }) {
  const tooShort = min > 1 ? `${label} needs at least ${min} characters.` : `${label} is missing.`;
  const tooLong = `${label} can have at most ${max.toLocaleString('en')} characters.`;
  const tooManyLines = `${label} can have at most ${MAX_LINE_COUNT} lines.`;
  return z
    .string(`${label} is missing.`)
    .overwrite(isMultiline ? cleanMultilineText : cleanSingleLineText)
    .max(max * MAX_CODE_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .refine(isStorableText, `${label} has a character that can't be saved.`)
    .refine((text) => countCharacters(text) >= min, tooShort)
    .refine((text) => countCharacters(text) <= max, tooLong)
    .refine((text) => countLines(text) <= MAX_LINE_COUNT, tooManyLines);
}

/** A bigint primary key, as a string. */
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/);

export const filmIdSchema = z.string().min(1).max(MAX_FILM_ID_LENGTH).refine(isStorableText);

export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
