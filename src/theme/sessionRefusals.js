/** The heading for each error code that keeps someone out of a session. */
export const SESSION_REFUSAL_TITLES = {
  not_found: 'Session not found',
  session_full: 'No seats left',
  session_finished: 'You just missed it',
  limit_reached: 'That’s all for today',
};
