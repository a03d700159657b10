/**
 * Returns `{ filmId, saverIds, isVotedOnTogether }` for each film on these users' watchlists. A
 * film is voted on together if all of them voted on it in one session.
 */
export async function listSavedFilms(db, userIds) {
  const { rows } = await db.query(
    `WITH voted_together AS (
       SELECT vote.film_id
       FROM session_participants participant
       JOIN session_votes vote USING (session_id, user_id)
       WHERE participant.user_id = ANY($1::bigint[])
       GROUP BY session_id, vote.film_id
       HAVING count(*) = cardinality($1)
     )
     SELECT film_id AS "filmId", array_agg(user_id) AS "saverIds",
       film_id IN (TABLE voted_together) AS "isVotedOnTogether"
     FROM user_films WHERE user_id = ANY($1) AND saved_at IS NOT NULL
     GROUP BY film_id`,
    [userIds],
  );
  return rows;
}

export async function listWatchedFilmIds(db, userIds) {
  const { rows } = await db.query(
    `SELECT film_id FROM swipe_events WHERE user_id = ANY($1) AND action = 'seen' AND NOT is_undone`,
    [userIds],
  );
  return rows.map((row) => row.film_id);
}
