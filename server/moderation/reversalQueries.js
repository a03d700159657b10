/** Returns false if the user was not suspended. */
export async function markUserActive(db, userId) {
  const { rowCount } = await db.query(
    `UPDATE users SET status = 'active' WHERE id = $1 AND status = 'suspended'`,
    [userId],
  );
  return rowCount > 0;
}

/** Returns false if the take was not hidden. */
export async function markTakeVisible(db, takeId) {
  const { rowCount } = await db.query(
    `UPDATE takes SET status = 'visible' WHERE id = $1 AND status = 'hidden'`,
    [takeId],
  );
  return rowCount > 0;
}

/** Dismisses the open reports, and those on which a moderator has acted. */
export async function dismissTakeReports(db, takeId) {
  await db.query(
    `UPDATE reports SET state = 'dismissed' WHERE target_type = 'take' AND target_id = $1`,
    [takeId],
  );
}

/** Returns `{ type, id, text }` for each of the user's hidden takes, messages and profile photos. */
export async function listHiddenContent(db, userId) {
  const { rows } = await db.query(
    `SELECT 'take' AS type, id::text, text, created_at FROM takes
     WHERE user_id = $1 AND status = 'hidden'
     UNION ALL
     SELECT 'message', id::text, coalesce(text, 'Photo'), sent_at FROM messages
     WHERE sender_id = $1 AND is_hidden
     UNION ALL
     SELECT 'photo', url, CASE WHEN was_avatar THEN 'Avatar' ELSE 'Banner' END, created_at FROM photos
     WHERE user_id = $1 AND is_hidden AND (was_avatar OR was_banner)
     ORDER BY created_at`,
    [userId],
  );
  return rows;
}
