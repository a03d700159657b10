import { MAX_TONE, TONES } from '../../../rules/films.js';
import { FieldError } from './errors.js';

export function parseAcclaim(text) {
  const [, digits] = /^([1-9]\d?)(?:[.,]0+)? ?%?$/.exec(text.normalize('NFKC')) ?? [];
  if (digits) return Number(digits);
  throw new FieldError('is not a whole percentage from 1 to 99');
}

export function parseTone(text) {
  const [, digit] = /^(\d)(?:[.,]0+)?$/.exec(text.normalize('NFKC')) ?? [];
  if (digit) return Number(digit);
  throw new FieldError(`is not a whole number from 0 to ${MAX_TONE}`);
}

/** Takes each tone's name before its number, as in JSON. */
export function parseTones(text) {
  const digits = TONES.map(
    (tone) => new RegExp(`${tone}["' :=]+(\\d)(?![\\d.])`, 'i').exec(text)?.[1],
  );
  if (digits.every(Boolean)) {
    return Object.fromEntries(TONES.map((tone, index) => [tone, Number(digits[index])]));
  }
  throw new FieldError(`needs a number from 0 to ${MAX_TONE} for each of ${TONES.join(', ')}`);
}
