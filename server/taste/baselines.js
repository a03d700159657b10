// What is expected of a film before anything is known about the person.
import { toLogit, toProbability } from './probability.js';

// The share of people assumed to have seen a film, by its fame.
const SEEN_SHARES = { 1: 0.05, 2: 0.12, 3: 0.25, 4: 0.45, 5: 0.7 };
const UNLABELLED_LOVE_SHARE = 0.55;
// A film's expected share of loves counts as this many verdicts, with and without `acclaim`.
const LABELLED_PSEUDO_COUNT = 200;
const UNLABELLED_PSEUDO_COUNT = 6;
// Fewer verdicts on a film are ignored, so that two people alone on a server don't move each
// other's rankings and so give their verdicts away.
const MIN_CROWD_SIZE = 3;

/** Returns the film's `{ loves, verdicts }`, without the person's `ownVerdict`. */
function countCrowd(tasteIndex, { ordinal }, ownVerdict) {
  const allLoves = tasteIndex.countLoves(ordinal);
  const allHates = tasteIndex.countVerdicts(ordinal) - allLoves;
  const loves = Math.max(allLoves - Number(ownVerdict === 'love'), 0);
  const verdicts = loves + Math.max(allHates - Number(ownVerdict === 'hate'), 0);
  return verdicts < MIN_CROWD_SIZE ? { loves: 0, verdicts: 0 } : { loves, verdicts };
}

/** Converts `acclaim`, a percentage of all viewers, to a share of those who love or hate the film. */
export function convertAcclaim(acclaim) {
  return acclaim ? toProbability(0.9 + 1.1 * toLogit(acclaim / 100)) : null;
}

/** Returns the expected share of loves among verdicts: the film's label, corrected by the crowd. */
export function estimateLoveShare(tasteIndex, film, ownVerdict) {
  const { loves, verdicts } = countCrowd(tasteIndex, film, ownVerdict);
  const share = film.labelledLoveShare ?? UNLABELLED_LOVE_SHARE;
  const pseudoCount = film.acclaim ? LABELLED_PSEUDO_COUNT : UNLABELLED_PSEUDO_COUNT;
  return (loves + share * pseudoCount) / (verdicts + pseudoCount);
}

/** Returns the share of people who have seen the film: by its fame, or else by the crowd. */
export function estimateSeenShare(tasteIndex, film) {
  if (film.fame) return SEEN_SHARES[film.fame];
  // People judge only some of the films that they have seen, which the square root allows for.
  const judgedShare = countCrowd(tasteIndex, film).verdicts / (tasteIndex.profiles.length + 1);
  return SEEN_SHARES[1] + (SEEN_SHARES[5] - SEEN_SHARES[1]) * Math.sqrt(judgedShare);
}
