// Which change wins. The app applies these functions to its queue, and the server to its log.

/**
 * What is known of one user and one film.
 *
 * @typedef {object} FilmState
 * @property {'love' | 'hate' | 'skip' | null} myVerdict
 * @property {boolean} isSaved
 * @property {boolean} isSeen
 * @property {string | null} [source] The source of the verdict.
 * @property {Date | null} [judgedAt]
 * @property {Date | null} [savedAt]
 * @property {Date | null} [seenAt]
 */

/** @type {FilmState} */
export const EMPTY_FILM_STATE = { myVerdict: null, isSaved: false, isSeen: false };

export const IMPORT_SOURCE = 'import';

/** For each of a user's lists, whether a film with this state is on it. */
export const FILM_LIST_FILTERS = {
  watchlist: (state) => Boolean(state.isSaved),
  loved: (state) => state.myVerdict === 'love',
  hated: (state) => state.myVerdict === 'hate',
  seen: (state) => Boolean(state.isSeen),
};

export function isEmptyState({ myVerdict, isSaved, isSeen }) {
  return !myVerdict && !isSaved && !isSeen;
}

/** Returns whether a swipe, or the verdict of a FilmState, comes from an imported file. */
export function isImported({ source }) {
  return source === IMPORT_SOURCE;
}

/** Returns `state` after a swipe that ranks after everything in it. */
export function applySwipe(state, { action, source = 'feed', at }) {
  const judged = { ...state, myVerdict: action, source, judgedAt: at };
  const isVote = source === 'session';
  switch (action) {
    case 'love':
    case 'hate':
      // A vote says only whether the user would watch the film.
      return isVote ? judged : { ...judged, isSeen: true, seenAt: at };
    case 'skip':
      return state.myVerdict && (isVote || isImported(state)) ? state : judged;
    case 'clear':
      return { ...state, myVerdict: null, source: null, judgedAt: null };
    case 'save':
      return { ...state, isSaved: true, savedAt: at };
    case 'unsave':
      return { ...state, isSaved: false, savedAt: null };
    case 'seen':
      return { ...state, isSeen: true, seenAt: at };
    case 'unseen':
      return { ...state, isSeen: false, seenAt: null };
    default:
      throw new Error(`Unknown swipe action "${action}"`);
  }
}

/**
 * Returns the state that one film's swipes give. Imported swipes apply first, in the order given,
 * so that whatever the user says in Thumbwar wins. The rest apply by time, and ties keep their order.
 */
export function resolveFilmState(swipes) {
  const ownSwipes = swipes.filter((swipe) => !isImported(swipe)).sort((a, b) => a.at - b.at);
  return [...swipes.filter(isImported), ...ownSwipes].reduce(applySwipe, EMPTY_FILM_STATE);
}

/** Returns whether the user's own swipes keep a film off a list that their imports put it on. */
export function isImportOverridden(swipes) {
  const importedState = resolveFilmState(swipes.filter(isImported));
  const state = resolveFilmState(swipes);
  return Object.values(FILM_LIST_FILTERS).some(
    (isListed) => isListed(importedState) && !isListed(state),
  );
}

/** Returns how a film's `{ loves, hates }` change when one user's verdict does. */
export function getCountChanges(previousVerdict, verdict) {
  const getChange = (counted) => Number(verdict === counted) - Number(previousVerdict === counted);
  return { loves: getChange('love'), hates: getChange('hate') };
}
