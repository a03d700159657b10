// A verdict code is one integer for a film and a love or hate, as in taste_profiles.verdict_codes.

export function getHateCode(ordinal) {
  return 2 * ordinal;
}

export function getLoveCode(ordinal) {
  return 2 * ordinal + 1;
}

export function getOrdinal(code) {
  return code >> 1;
}

function isLoveCode(code) {
  return (code & 1) === 1;
}

/** Returns the code of the other verdict on the same film. */
export function getOppositeCode(code) {
  return code ^ 1;
}

/** Returns a Map from film ordinal to 'love' or 'hate'. */
export function decodeVerdicts(verdictCodes) {
  return new Map(
    Array.from(verdictCodes, (code) => [getOrdinal(code), isLoveCode(code) ? 'love' : 'hate']),
  );
}
