import { addMilliseconds, DAY_MS, HOUR_MS } from './time.js';

export const TRIBE_VISIBILITIES = ['public', 'private'];
export const MAX_TRIBE_MEMBERS = 100;

export const RSVP_ANSWERS = ['yes', 'maybe', 'no'];
export const MAX_UPCOMING_PARTIES = 20;
/** A party stays listed, and open to RSVPs, for this long after its start. */
export const PARTY_DURATION_MS = 4 * HOUR_MS;
const MAX_PARTY_LEAD_TIME_MS = 366 * DAY_MS;

/** Returns why a party cannot start at `startsAt`, in words for the user, or null if it can. */
export function findPartyTimeError(startsAt, now) {
  if (startsAt <= now) return 'Choose a time in the future.';
  if (startsAt > addMilliseconds(now, MAX_PARTY_LEAD_TIME_MS)) {
    return 'Choose a time within the next year.';
  }
  return null;
}
