export const SWIPE_ACTIONS = ['love', 'hate', 'skip', 'save'];
export const MAX_SWIPES_PER_REQUEST = 200;

/** Loves and hates count towards scores and totals; skips and saves do not. */
export function isLoveOrHate(action) {
  return action === 'love' || action === 'hate';
}
