/** The time between a deletion request and the purge. */
export const PURGE_DELAY_DAYS = 7;

/** Where the server sends a provider's answer, for each kind of client. See `scheme` in app.json. */
export const SIGN_IN_RETURN_URLS = { web: '/app/sign-in', native: 'thumbwar://app/sign-in' };

/** True for an account that has not chosen its handle yet. A guest has no profile. */
export function needsProfile({ handle, isGuest }) {
  return !handle && !isGuest;
}
