// A viewing is a film that some people chose to watch together.
import { addMilliseconds, MINUTE_MS } from './time.js';

const DEFAULT_RUNTIME_MINUTES = 120;

export const VIEWING_OUTCOMES = ['watched', 'unwatched', 'dismissed'];

/** For each answer to "How was it?", the outcome that it stores and its FILM_ACTIONS. */
export const VIEWING_ANSWERS = {
  love: { outcome: 'watched', actions: ['love', 'unsave'] },
  hate: { outcome: 'watched', actions: ['hate', 'unsave'] },
  // `clear` removes the verdict that the session vote left.
  neutral: { outcome: 'watched', actions: ['seen', 'clear', 'unsave'] },
  unwatched: { outcome: 'unwatched', actions: [] },
  dismissed: { outcome: 'dismissed', actions: [] },
};

export function getViewingEnd({ runtime }, chosenAt) {
  return addMilliseconds(chosenAt, (runtime ?? DEFAULT_RUNTIME_MINUTES) * MINUTE_MS);
}
