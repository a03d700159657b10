// What a Letterboxd or IMDb export means. filmState.js ranks the resulting swipes.
import { IMPORT_SOURCE, isImported, resolveFilmState } from './filmState.js';
import { isLoveOrHate } from './swipes.js';

const MAX_EXPORT_MEGABYTES = 10;
export const MAX_EXPORT_BYTES = MAX_EXPORT_MEGABYTES * 1024 * 1024;
export const EXPORT_TOO_LARGE_MESSAGE = `That file is over ${MAX_EXPORT_MEGABYTES} MB, which is more than we can take.`;

const MIN_LOVE_RATING = 8;
const MAX_HATE_RATING = 5;

/**
 * What an export says about one film. A time is set only if its event happened.
 *
 * @typedef {object} FilmHistory
 * @property {number} [rating] From 1 to 10. `ratedAt` comes with it.
 * @property {Date} [ratedAt]
 * @property {Date} [likedAt]
 * @property {Date} [watchedAt]
 * @property {Date} [savedAt]
 */

/** A middling rating gives `clear`, which removes the verdict of an earlier import. */
function getRatingAction(rating) {
  if (rating >= MIN_LOVE_RATING) return 'love';
  return rating <= MAX_HATE_RATING ? 'hate' : 'clear';
}

function buildVerdictSwipe({ rating, ratedAt, likedAt }, importedSwipes) {
  const previousAction = importedSwipes.findLast(
    ({ action }) => isLoveOrHate(action) || action === 'clear',
  )?.action;
  if (ratedAt) {
    const action = getRatingAction(rating);
    return action === previousAction ? null : { action, at: ratedAt };
  }
  // Likes can arrive in a file of their own, after the ratings that outrank them.
  return likedAt && !previousAction ? { action: 'love', at: likedAt } : null;
}

/**
 * Returns the swipes that `history` adds to the earlier imports among one film's `storedSwipes`.
 * @param {FilmHistory} history
 */
export function buildImportSwipes(history, storedSwipes = []) {
  const importedSwipes = storedSwipes.filter(isImported);
  const verdictSwipe = buildVerdictSwipe(history, importedSwipes);
  const swipes = verdictSwipe ? [verdictSwipe] : [];

  const { isSeen, isSaved } = resolveFilmState([...importedSwipes, ...swipes]);
  const seenAt = history.watchedAt ?? history.ratedAt;
  if (seenAt && !isSeen) swipes.push({ action: 'seen', at: seenAt });
  if (history.savedAt && !isSaved) swipes.push({ action: 'save', at: history.savedAt });
  return swipes.map((swipe) => ({ ...swipe, source: IMPORT_SOURCE }));
}

/** `seen` counts the watched films that are neither loved nor hated. */
export function countHistories(histories) {
  const states = histories.map((history) => resolveFilmState(buildImportSwipes(history)));
  return {
    loved: states.filter((state) => state.myVerdict === 'love').length,
    hated: states.filter((state) => state.myVerdict === 'hate').length,
    seen: states.filter((state) => state.isSeen && !state.myVerdict).length,
    saved: states.filter((state) => state.isSaved).length,
  };
}
