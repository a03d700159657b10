/** The fewest films that two people must both have loved or hated to have a score. */
export const MIN_OVERLAP = 10;
const MIN_MATCH_SCORE = 70;
/** A rescoring keeps this many of a user's best matches. */
export const MAX_KEPT_MATCHES = 200;
export const SWIPES_PER_RESCORING = 10;

/** Returns the unrounded score from 0 to 100, or null if `overlap` is too small. */
export function calculateScore(agreementCount, overlap) {
  return overlap >= MIN_OVERLAP ? (100 * agreementCount) / overlap : null;
}

/** Takes an unrounded score: 69.6 shows as 70, but is not a match. */
export function isMatchScore(score) {
  return score !== null && score >= MIN_MATCH_SCORE;
}

export function roundScore(score) {
  return score === null ? null : Math.round(score);
}
