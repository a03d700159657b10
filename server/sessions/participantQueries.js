import { buildNotBlockedSql } from '../people/visibility.js';

/** True when the user has a block, either way, with a participant. Arguments are SQL. */
export function buildBlockedInSessionSql(sessionId, userId) {
  return `EXISTS (
    SELECT FROM session_participants other
    WHERE other.session_id = ${sessionId} AND NOT ${buildNotBlockedSql('other.user_id', userId)}
  )`;
}

export async function isBlockedInSession(db, sessionId, userId) {
  const { rows } = await db.query(`SELECT ${buildBlockedInSessionSql('$1', '$2')} AS blocked`, [
    sessionId,
    userId,
  ]);
  return rows[0].blocked;
}

export async function insertParticipant(db, sessionId, userId, { isConnected, now }) {
  await db.query(
    `INSERT INTO session_participants (session_id, user_id, is_connected, joined_at, seen_at)
     VALUES ($1, $2, $3, $4, $4)`,
    [sessionId, userId, isConnected, now],
  );
}

/** Deletes the participant with their votes. */
export async function deleteParticipant(db, sessionId, userId) {
  await db.query(
    `WITH votes AS (DELETE FROM session_votes WHERE session_id = $1 AND user_id = $2)
     DELETE FROM session_participants WHERE session_id = $1 AND user_id = $2`,
    [sessionId, userId],
  );
}

export async function updatePresence(db, sessionId, userId, { dropped, isConnected, seenAt }) {
  await db.query(
    `UPDATE session_participants SET is_dropped = $3, is_connected = $4, seen_at = $5
     WHERE session_id = $1 AND user_id = $2`,
    [sessionId, userId, dropped, isConnected, seenAt],
  );
}

/** Returns when the user joined each session that counts towards the limit, the latest first. */
export async function listJoinTimes(db, userId, since) {
  const { rows } = await db.query(
    `SELECT joined_at FROM session_participants JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1 AND joined_at > $2 AND state <> 'expired'
     ORDER BY joined_at DESC`,
    [userId, since],
  );
  return rows.map((row) => row.joined_at);
}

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
 * Returns `{ sessionId, userId, seenAt, mustRemove }` for the participants of open sessions (or of
 * `sessionId` alone) that are past a deadline. Without `mustRemove`, only the lease has run out.
 */
export async function listOverdueParticipants(db, { leaseCutoff, dropCutoff }, sessionId = null) {
  const { rows } = await db.query(
    `SELECT session_id AS "sessionId", user_id AS "userId", seen_at AS "seenAt", "mustRemove"
     FROM sessions
     JOIN session_participants participant ON participant.session_id = sessions.id
     JOIN users ON users.id = participant.user_id
     CROSS JOIN LATERAL (
       SELECT users.status <> 'active' OR (
         state = 'active' AND greatest(seen_at, started_at) < $2 AND cardinality(film_ids) > (
           SELECT count(*) FROM session_votes vote
           WHERE vote.session_id = participant.session_id AND vote.user_id = participant.user_id
         )
       ) AS "mustRemove"
     ) removal
     WHERE state IN ('lobby', 'active') AND ($3::bigint IS NULL OR sessions.id = $3)
       AND NOT is_dropped AND ("mustRemove" OR (is_connected AND seen_at < $1))
     ORDER BY join_order`,
    [leaseCutoff, dropCutoff, sessionId],
  );
  return rows;
}
