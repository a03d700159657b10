/** The four directions of a feed card. */
export const SWIPE_ACTIONS = ['love', 'hate', 'skip', 'save'];
/** Everything that a user can say about a film. `clear` removes the verdict. */
export const FILM_ACTIONS = [...SWIPE_ACTIONS, 'clear', 'unsave', 'seen', 'unseen'];
export const MAX_SWIPES_PER_REQUEST = 200;
export const MAX_SWIPES_PER_DAY = 50_000;

/** Loves and hates count towards scores and totals; skips and saves do not. */
export function isLoveOrHate(action) {
  return action === 'love' || action === 'hate';
}
