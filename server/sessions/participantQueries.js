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

export async function updatePresence(db, sessionId, userId, presence) {
  const { dropped = false, hasTimedOut = false, isConnected = false, seenAt } = presence;
  await db.query(
    `UPDATE session_participants
     SET is_dropped = $3, has_timed_out = $4, is_connected = $5, seen_at = $6
     WHERE session_id = $1 AND user_id = $2`,
    [sessionId, userId, dropped, hasTimedOut, isConnected, seenAt],
  );
}

/** Returns when the user began to play each session after `since`, the latest first. */
export async function listPlayTimes(db, userId, since) {
  const { rows } = await db.query(
    `SELECT greatest(joined_at, started_at) AS played_at
     FROM session_participants JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1 AND started_at IS NOT NULL AND greatest(joined_at, started_at) > $2
     ORDER BY played_at DESC`,
    [userId, since],
  );
  return rows.map((row) => row.played_at);
}
