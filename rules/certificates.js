/** The certificates that a session can name as its highest, mildest first. */
export const RATING_LIMITS = ['G', 'PG', 'PG-13', 'R'];

const MINIMUM_AGES = new Map([
  ['G', 0],
  ['U', 0],
  ['PG', 8],
  ['PG-13', 13],
  ['R', 17],
  ['NC-17', 18],
  ['X', 18],
]);

/** Returns the age that a US, British or numeric ("16", "12A", "FSK 6") rating implies, or null. */
export function getMinimumAge(rating) {
  if (MINIMUM_AGES.has(rating)) return MINIMUM_AGES.get(rating);
  const digits = rating?.match(/^\D*(\d{1,2})\D*$/);
  return digits ? Number(digits[1]) : null;
}
