/**
 * Stores first votes, raises their sessions' versions and sends their notifications in one
 * statement. Each row is a Vote with `expectedVersion`, `channel` and `payload`, for a different
 * session. It skips a session that is locked or at another version, and returns the others' ids.
 */
export async function insertVotesAtVersions(db, voteRows) {
  const { rows } = await db.query({
    name: 'insert-session-votes-at-versions',
    text: `
      WITH accepted AS MATERIALIZED (
        SELECT vote.* FROM json_to_recordset($1) AS vote (
          "sessionId" bigint, "userId" bigint, "filmId" text, verdict text, "isSeen" boolean,
          "castAt" timestamptz, "expectedVersion" integer, channel text, payload text
        )
        CROSS JOIN LATERAL (
          SELECT FROM sessions WHERE id = "sessionId" AND version = "expectedVersion"
          FOR NO KEY UPDATE SKIP LOCKED
        ) locked
      ), updated AS (
        UPDATE sessions SET version = version + 1
        WHERE id = ANY(ARRAY(SELECT "sessionId" FROM accepted))
      ), inserted AS (
        INSERT INTO session_votes (session_id, user_id, film_id, verdict, is_seen, cast_at)
        SELECT "sessionId", "userId", "filmId", verdict, "isSeen", "castAt" FROM accepted
      )
      SELECT "sessionId", pg_notify(channel, payload) FROM accepted`,
    values: [JSON.stringify(voteRows)],
  });
  return new Set(rows.map((row) => row.sessionId));
}

export async function saveVote(db, { sessionId, userId, filmId, verdict, isSeen, castAt }) {
  await db.query({
    name: 'save-session-vote',
    text: `
      INSERT INTO session_votes (session_id, user_id, film_id, verdict, is_seen, cast_at)
      VALUES ($1, $2, $3, $4, $5, $6)
      ON CONFLICT (session_id, user_id, film_id) DO UPDATE
      SET verdict = excluded.verdict, is_seen = excluded.is_seen, cast_at = excluded.cast_at`,
    values: [sessionId, userId, filmId, verdict, isSeen, castAt],
  });
}

export async function deleteVote(db, { sessionId, userId, filmId }) {
  await db.query(
    'DELETE FROM session_votes WHERE session_id = $1 AND user_id = $2 AND film_id = $3',
    [sessionId, userId, filmId],
  );
}

export async function saveQueuePosition(db, { sessionId, userId, queue }) {
  await db.query(
    `UPDATE session_participants SET queue_id = $3, queue_sequence = $4
     WHERE session_id = $1 AND user_id = $2`,
    [sessionId, userId, queue.id, queue.sequence],
  );
}

/** Returns a session's votes, the earliest first. */
export async function listVotes(db, sessionId) {
  const { rows } = await db.query({
    name: 'list-session-votes',
    text: `
      SELECT user_id AS "userId", film_id AS "filmId", verdict, is_seen AS "isSeen",
        cast_at AS "castAt"
      FROM session_votes WHERE session_id = $1 ORDER BY cast_at`,
    values: [sessionId],
  });
  return rows;
}
