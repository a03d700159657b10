/** Returns the ids of the sessions that a user took part in, and of the open ones that name them. */
export async function listReferencingSessionIds(db, userId) {
  const { rows } = await db.query(
    `SELECT session_id AS id FROM session_participants WHERE user_id = $1
     UNION
     SELECT id FROM sessions
     WHERE state IN ('lobby', 'active') AND ($1 = ANY(removed_user_ids) OR EXISTS (
       SELECT FROM session_invitations
       WHERE session_id = sessions.id AND $1 IN (user_id, inviter_id)
     ))
     ORDER BY id`,
    [userId],
  );
  return rows.map((row) => row.id);
}

/**
 * Copies a participant and their votes to `userId`. If that user takes part too, they stay in unless
 * both were dropped, and the later of two votes on a film wins.
 */
export async function copyParticipant(db, sessionId, { guestId, userId }, now) {
  await db.query(
    `INSERT INTO session_participants AS existing
       (session_id, user_id, join_order, joined_at, is_dropped, has_timed_out, seen_at)
     OVERRIDING SYSTEM VALUE
     SELECT session_id, $3, join_order, joined_at, is_dropped, has_timed_out, $4
     FROM session_participants WHERE session_id = $1 AND user_id = $2
     ON CONFLICT (session_id, user_id) DO UPDATE SET
       is_dropped = existing.is_dropped AND excluded.is_dropped,
       has_timed_out = existing.is_dropped AND excluded.is_dropped
         AND (existing.has_timed_out OR excluded.has_timed_out),
       seen_at = excluded.seen_at`,
    [sessionId, guestId, userId, now],
  );
  await db.query(
    `INSERT INTO session_votes AS existing (session_id, user_id, film_id, verdict, is_seen, cast_at)
     SELECT session_id, $3, film_id, verdict, is_seen, cast_at
     FROM session_votes WHERE session_id = $1 AND user_id = $2
     ON CONFLICT (session_id, user_id, film_id) DO UPDATE SET
       verdict =
         CASE WHEN excluded.cast_at > existing.cast_at THEN excluded.verdict ELSE existing.verdict END,
       is_seen = existing.is_seen OR excluded.is_seen,
       cast_at = greatest(existing.cast_at, excluded.cast_at)`,
    [sessionId, guestId, userId],
  );
}

/** Moves the invitations that the guest sent, and the one that they got unless `userId` needs none. */
export async function transferInvitations(db, sessionId, { guestId, userId }) {
  const values = [sessionId, guestId, userId];
  await db.query(
    'UPDATE session_invitations SET inviter_id = $3 WHERE session_id = $1 AND inviter_id = $2',
    values,
  );
  await db.query(
    `WITH received AS (
       DELETE FROM session_invitations WHERE session_id = $1 AND user_id = $2 RETURNING *
     )
     INSERT INTO session_invitations (session_id, user_id, inviter_id, is_declined)
     SELECT $1, $3, inviter_id, is_declined FROM received
     WHERE NOT EXISTS (SELECT FROM session_participants WHERE session_id = $1 AND user_id = $3)
     ON CONFLICT DO NOTHING`,
    values,
  );
}

/** Moves the guest's viewings, except those that `userId` is in already. */
export async function transferViewings(db, { guestId, userId }) {
  await db.query(
    `WITH moved AS (
       UPDATE viewers SET user_id = $2
       WHERE user_id = $1 AND viewing_id NOT IN (SELECT viewing_id FROM viewers WHERE user_id = $2)
       RETURNING viewing_id
     )
     UPDATE viewings SET chooser_id = $2 WHERE id IN (TABLE moved) AND chooser_id = $1`,
    [guestId, userId],
  );
}

export async function updateResults(db, sessionId, results) {
  await db.query('UPDATE sessions SET results = $2 WHERE id = $1', [sessionId, results]);
}
