/**
 * Sets seen_at to `now` for the participants in `keys` that were last seen before `seenBefore`.
 * A key is `{ sessionId, userId }`. Returns the keys of those that are marked as disconnected.
 */
export async function renewParticipantLeases(db, keys, { now, seenBefore }) {
  const { rows } = await db.query(
    `WITH due AS (
       SELECT session_id, user_id FROM session_participants
       WHERE (session_id, user_id) IN (SELECT * FROM unnest($1::bigint[], $2::bigint[]))
         AND NOT is_dropped AND (seen_at < $4 OR NOT is_connected)
       FOR NO KEY UPDATE SKIP LOCKED
     ), renewed AS (
       UPDATE session_participants SET seen_at = $3
       WHERE (session_id, user_id) IN (TABLE due)
       RETURNING session_id, user_id, is_connected
     )
     SELECT session_id AS "sessionId", user_id AS "userId" FROM renewed WHERE NOT is_connected`,
    [keys.map((key) => key.sessionId), keys.map((key) => key.userId), now, seenBefore],
  );
  return rows;
}

/**
 * Returns `{ sessionId, userId, seenAt, reason }` for the participants of open sessions (or of
 * `sessionId` alone) that are past a deadline. `reason` is 'accountClosed', 'leaseExpired' or
 * 'timedOut'. Only a lobby's host and a participant with votes left can time out.
 */
export async function listOverdueParticipants(db, { leaseCutoff, dropCutoff }, sessionId = null) {
  const { rows } = await db.query(
    `SELECT session_id AS "sessionId", user_id AS "userId", seen_at AS "seenAt", reason
     FROM sessions
     JOIN session_participants participant ON participant.session_id = sessions.id
     JOIN users ON users.id = participant.user_id
     CROSS JOIN LATERAL (
       SELECT CASE
         WHEN users.status <> 'active' THEN 'accountClosed'
         WHEN is_connected AND seen_at < $1 THEN 'leaseExpired'
         WHEN is_connected OR greatest(seen_at, started_at) >= $2 THEN NULL
         WHEN state = 'lobby' AND user_id = host_id AND NOT has_timed_out THEN 'timedOut'
         WHEN cardinality(film_ids) > (
           SELECT count(*) FROM session_votes vote
           WHERE vote.session_id = participant.session_id AND vote.user_id = participant.user_id
         ) THEN 'timedOut'
       END AS reason
     ) deadline
     WHERE state IN ('lobby', 'active') AND ($3::bigint IS NULL OR sessions.id = $3)
       AND NOT is_dropped AND reason IS NOT NULL
     ORDER BY join_order`,
    [leaseCutoff, dropCutoff, sessionId],
  );
  return rows;
}

/** Returns the ids of the active sessions with only dropped participants, last seen before `cutoff`. */
export async function listAbandonedSessionIds(db, cutoff) {
  const { rows } = await db.query(
    `SELECT id FROM sessions WHERE state = 'active' AND started_at < $1 AND NOT EXISTS (
       SELECT FROM session_participants
       WHERE session_id = sessions.id AND (NOT is_dropped OR seen_at >= $1)
     )`,
    [cutoff],
  );
  return rows.map((row) => row.id);
}

export async function listIdleLobbyIds(db, touchedBefore) {
  const { rows } = await db.query(
    `SELECT id FROM sessions WHERE state = 'lobby' AND touched_at <= $1`,
    [touchedBefore],
  );
  return rows.map((row) => row.id);
}
