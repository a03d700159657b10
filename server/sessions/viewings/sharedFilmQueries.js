// In these queries, $1 holds the ids of a group of users, the caller included.
import { buildFilmSql } from '../../films/queries.js';

const RECENT_SESSION_COUNT = 20;
const EARLIEST_TIME = '-infinity';

// The viewings that the whole group shares, unless one of them did not watch the film.
const SHARED_VIEWINGS_SQL = `
  SELECT film_id, chosen_at, ends_at FROM viewings WHERE id = ANY(ARRAY(
    SELECT viewing_id FROM viewers
    WHERE user_id = ANY($1::bigint[]) AND outcome IS DISTINCT FROM 'unwatched'
    GROUP BY viewing_id HAVING count(*) = cardinality($1)
  ))`;

const SHARED_SESSIONS_SQL = `
  SELECT id, ended_at FROM sessions WHERE state = 'finished' AND id = ANY(ARRAY(
    SELECT session_id FROM session_participants WHERE user_id = ANY($1::bigint[])
    GROUP BY session_id HAVING count(*) = cardinality($1)
  ))`;

// Every later change of a user's own has the same effect, so a removal reveals no verdict.
const VOTED_FILMS_SQL = `
  SELECT film_id, max(cast_at) AS listed_at
  FROM session_votes vote JOIN user_films USING (user_id, film_id)
  WHERE user_id = ANY($1::bigint[]) AND vote.verdict = 'love' AND user_films.verdict = 'love'
    AND (seen_at IS NULL OR seen_at < cast_at)
    AND session_id = ANY(ARRAY(SELECT id FROM (${SHARED_SESSIONS_SQL}) shared WHERE ended_at >= $3))
  GROUP BY session_id, film_id HAVING count(*) = cardinality($1)`;

const SAVED_FILMS_SQL = `
  SELECT film_id, max(saved_at) AS listed_at FROM user_films
  WHERE user_id = ANY($1) AND saved_at IS NOT NULL
    AND (seen_at IS NULL OR seen_at < saved_at)
    AND (verdict IS DISTINCT FROM 'hate' OR judged_at < saved_at)
  GROUP BY film_id HAVING count(*) = cardinality($1)`;

// The films listed at or after the time $3. With $2, it includes those that the whole group has saved.
// With NOT EXISTS in place of the grouping, the planner reads every viewing again for each film.
const WANTED_FILMS_SQL = `
  SELECT film_id, max(listed_at) AS listed_at FROM (
    SELECT film_id, NULL AS listed_at, ends_at FROM (${SHARED_VIEWINGS_SQL}) viewing
    UNION ALL SELECT film_id, listed_at, NULL FROM (${VOTED_FILMS_SQL}) voted
    UNION ALL SELECT film_id, listed_at, NULL FROM (${SAVED_FILMS_SQL}) saved WHERE $2
  ) events
  GROUP BY film_id
  HAVING max(listed_at) >= $3 AND (max(ends_at) IS NULL OR max(ends_at) < max(listed_at))`;

// $2 is the current time.
const WATCHED_FILMS_SQL = `
  SELECT film_id, chosen_at AS listed_at FROM (${SHARED_VIEWINGS_SQL}) viewing WHERE ends_at <= $2`;

/**
 * Returns `{ film, listedAt }` rows of `filmsSql` with its `values`, the latest first. `after` is
 * `[listedAt, filmId]`.
 */
async function listFilmPage(db, filmsSql, values, { after = ['infinity', ''], limit }) {
  const [timeSql, filmIdSql, limitSql] = [1, 2, 3].map((offset) => `$${values.length + offset}`);
  const { rows } = await db.query(
    `SELECT (SELECT ${buildFilmSql('films')} FROM films WHERE id = film_id) AS film,
       listed_at AS "listedAt"
     FROM (
       SELECT film_id, max(listed_at) AS listed_at FROM (${filmsSql}) listed
       GROUP BY film_id HAVING (max(listed_at), film_id) < (${timeSql}, ${filmIdSql})
       ORDER BY listed_at DESC, film_id DESC LIMIT ${limitSql}
     ) page
     ORDER BY listed_at DESC, film_id DESC`,
    [...values, ...after, limit],
  );
  return rows;
}

/** Returns the end of the session before the group's RECENT_SESSION_COUNT latest, if there is one. */
async function findRecentCutoff(db, userIds) {
  const { rows } = await db.query(
    `${SHARED_SESSIONS_SQL} ORDER BY ended_at DESC OFFSET $2 LIMIT 1`,
    [userIds, RECENT_SESSION_COUNT],
  );
  return rows[0]?.ended_at;
}

/** Lists the films that a group said yes to, and has not chosen, seen or taken back since. */
export async function listWantedFilms(db, { userIds, sharesWatchlists }, page) {
  const listSince = (time) =>
    listFilmPage(db, WANTED_FILMS_SQL, [userIds, sharesWatchlists, time], page);
  // The recent sessions usually fill the page, and then the older ones' votes are never read.
  const cutoff = await findRecentCutoff(db, userIds);
  const recentRows = cutoff ? await listSince(cutoff) : [];
  return recentRows.length === page.limit ? recentRows : listSince(EARLIEST_TIME);
}

export async function isFilmWanted(db, { userIds, sharesWatchlists }, filmId) {
  const { rowCount } = await db.query(
    `SELECT FROM (${WANTED_FILMS_SQL}) listed WHERE film_id = $4`,
    [userIds, sharesWatchlists, EARLIEST_TIME, filmId],
  );
  return rowCount > 0;
}

export function listWatchedFilms(db, { userIds }, now, page) {
  return listFilmPage(db, WATCHED_FILMS_SQL, [userIds, now], page);
}
