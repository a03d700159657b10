/**
 * Returns `{ filmId, isGroupVote, castAt, hasSkip }` for each film that any of `userIds` has voted on
 * after `since`. It describes the last session in which all of them did, if there is one.
 */
export async function listRecentVotes(db, userIds, since) {
  const { rows } = await db.query({
    name: 'list-recent-votes',
    text: `
      SELECT DISTINCT ON (film_id) film_id AS "filmId", count(*) = cardinality($1::bigint[]) AS "isGroupVote",
        max(cast_at) AS "castAt", bool_or(verdict = 'skip') AS "hasSkip"
      FROM session_participants JOIN session_votes USING (session_id, user_id)
      WHERE user_id = ANY($1)
      GROUP BY session_id, film_id
      HAVING max(cast_at) > $2
      ORDER BY film_id, "isGroupVote" DESC, "castAt" DESC`,
    values: [userIds, since],
  });
  return rows;
}

/** Returns the film ids of the decks that any of `userIds` was dealt after `since`. */
export async function listDealtFilmIds(db, userIds, since) {
  const { rows } = await db.query({
    name: 'list-dealt-film-ids',
    text: `
      SELECT DISTINCT unnest(film_ids) AS id
      FROM session_participants JOIN sessions ON sessions.id = session_id
      WHERE user_id = ANY($1) AND started_at > $2`,
    values: [userIds, since],
  });
  return rows.map((row) => row.id);
}
