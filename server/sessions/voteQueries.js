/**
 * Stores a first vote on a film with its swipe, and raises the session's version, in one statement.
 * Returns false, having done nothing, unless the session is still at `expectedVersion`.
 */
export async function insertVoteAtVersion(db, vote, expectedVersion) {
  const { sessionId, userId, filmId, verdict, now } = vote;
  const { rowCount } = await db.query({
    name: 'insert-session-vote-at-version',
    text: `
      WITH session AS (
        UPDATE sessions SET version = version + 1 WHERE id = $1 AND version = $6 RETURNING id
      ), swipe AS (
        INSERT INTO swipe_events (user_id, id, film_id, action, source, swiped_at)
        SELECT $2, gen_random_uuid(), $3, $4, 'session', $5 FROM session RETURNING id
      )
      INSERT INTO session_votes (session_id, user_id, film_id, verdict, swipe_event_id)
      SELECT $1, $2, $3, $4, id FROM swipe`,
    values: [sessionId, userId, filmId, verdict, now, expectedVersion],
  });
  return rowCount === 1;
}

/** Stores a vote and its swipe, and undoes the swipe of the vote that it replaces. */
export async function saveVote(db, { sessionId, userId, filmId, verdict, now }) {
  await db.query({
    name: 'save-session-vote',
    text: `
      WITH replaced_swipe AS (
        UPDATE swipe_events SET is_undone = true
        WHERE user_id = $2 AND id = (
          SELECT swipe_event_id FROM session_votes
          WHERE session_id = $1 AND user_id = $2 AND film_id = $3
        )
      ), swipe AS (
        INSERT INTO swipe_events (user_id, id, film_id, action, source, swiped_at)
        VALUES ($2, gen_random_uuid(), $3, $4, 'session', $5) RETURNING id
      )
      INSERT INTO session_votes (session_id, user_id, film_id, verdict, swipe_event_id)
      SELECT $1, $2, $3, $4, id FROM swipe
      ON CONFLICT (session_id, user_id, film_id) DO UPDATE
      SET verdict = excluded.verdict, swipe_event_id = excluded.swipe_event_id`,
    values: [sessionId, userId, filmId, verdict, now],
  });
}

/** Deletes a vote, if there is one, and undoes its swipe. */
export async function deleteVote(db, { sessionId, userId, filmId }) {
  await db.query(
    `WITH vote AS (
       DELETE FROM session_votes WHERE session_id = $1 AND user_id = $2 AND film_id = $3
       RETURNING swipe_event_id
     )
     UPDATE swipe_events SET is_undone = true WHERE user_id = $2 AND id = (TABLE vote)`,
    [sessionId, userId, filmId],
  );
}
