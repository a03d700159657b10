// SQL fragments that decide who may see whom. Arguments are SQL expressions, never user input.

/** True when there is no block, in either direction, between the two user ids. */
export function buildNotBlockedSql(userId, viewerId) {
  return `NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocker_id, blocked_id) IN ((${userId}, ${viewerId}), (${viewerId}, ${userId}))
  )`;
}

/** True when the viewer may see the `users` row with the alias `user`, and that user's content. */
export function buildVisibleSql(user, viewerId) {
  return `(${user}.status = 'active' AND ${user}.handle IS NOT NULL
    AND ${buildNotBlockedSql(`${user}.id`, viewerId)})`;
}

/** `{ id, handle, photoUrl }` as JSON. An account that is not active has only its id. */
export function buildUserSummarySql(user) {
  return `json_build_object(
    'id', ${user}.id::text,
    'handle', CASE WHEN ${user}.status = 'active' THEN ${user}.handle END,
    'photoUrl', CASE WHEN ${user}.status = 'active' THEN ${user}.photo_url END
  )`;
}
