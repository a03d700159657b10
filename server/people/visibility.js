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

/**
 * `{ id, handle, photoUrl }` as JSON. An account that is not active has only its id. A guest, and a
 * former guest who has no handle yet, also has `name` and `isGuest`.
 */
export function buildUserSummarySql(user) {
  const fields = `
    'id', ${user}.id::text,
    'handle', CASE WHEN ${user}.status = 'active' THEN ${user}.handle END,
    'photoUrl', CASE WHEN ${user}.status = 'active' THEN ${user}.photo_url END`;
  return `CASE WHEN ${user}.is_guest OR ${user}.guest_name IS NOT NULL
    THEN json_build_object(${fields}, 'name', ${user}.guest_name, 'isGuest', ${user}.is_guest)
    ELSE json_build_object(${fields})
  END`;
}
