/**
 * Stores a first vote on a film, and raises the session's version, in one statement. Returns false,
 * having done nothing, unless the session is still at `expectedVersion`.
 */
export async function insertVoteAtVersion(db, vote, expectedVersion) {
  const { sessionId, userId, filmId, verdict, now } = vote;
  const { rowCount } = await db.query({
    name: 'insert-session-vote-at-version',
    text: `
      WITH session AS (
        UPDATE sessions SET version = version + 1 WHERE id = $1 AND version = $6 RETURNING id
      )
      INSERT INTO session_votes (session_id, user_id, film_id, verdict, cast_at)
      SELECT id, $2, $3, $4, $5 FROM session`,
    values: [sessionId, userId, filmId, verdict, now, expectedVersion],
  });
  return rowCount === 1;
}

export async function saveVote(db, { sessionId, userId, filmId, verdict, now }) {
  await db.query({
    name: 'save-session-vote',
    text: `
      INSERT INTO session_votes (session_id, user_id, film_id, verdict, cast_at)
      VALUES ($1, $2, $3, $4, $5)
      ON CONFLICT (session_id, user_id, film_id) DO UPDATE
      SET verdict = excluded.verdict, cast_at = excluded.cast_at`,
    values: [sessionId, userId, filmId, verdict, now],
  });
}

export async function deleteVote(db, { sessionId, userId, filmId }) {
  await db.query(
    'DELETE FROM session_votes WHERE session_id = $1 AND user_id = $2 AND film_id = $3',
    [sessionId, userId, filmId],
  );
}

/** Returns one participant's votes as `{ filmId, action, at }` swipes. */
export async function listVotesAsSwipes(db, sessionId, userId) {
  const { rows } = await db.query({
    name: 'list-votes-as-swipes',
    text: `
      SELECT film_id AS "filmId", verdict AS action, cast_at AS at
      FROM session_votes WHERE session_id = $1 AND user_id = $2 ORDER BY cast_at`,
    values: [sessionId, userId],
  });
  return rows;
}
