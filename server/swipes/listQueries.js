import { buildFilmSql, FILM_STATE_SQL } from '../films/queries.js';

// The lists of FILM_LIST_FILTERS, each with the time at which a film joined it.
const LISTS = {
  watchlist: {
    filterSql: 'saved_at IS NOT NULL',
    timeSql: 'saved_at',
    sequenceSql: 'save_sequence',
  },
  loved: { filterSql: `verdict = 'love'`, timeSql: 'judged_at' },
  hated: { filterSql: `verdict = 'hate'`, timeSql: 'judged_at' },
  seen: { filterSql: 'seen_at IS NOT NULL', timeSql: 'seen_at' },
};

export async function listFilmStates(db, userId, filmIds) {
  const { rows } = await db.query(
    `SELECT film_id AS "filmId", verdict, coalesce(source, 'feed') AS source,
       coalesce(judged_at, saved_at, seen_at) AS "createdAt", revision, ${FILM_STATE_SQL}
     FROM user_films WHERE user_id = $1 AND film_id = ANY($2)`,
    [userId, filmIds],
  );
  return rows;
}

/**
 * Returns Films with their state and `listedAt`, the latest first. `cursor` is the
 * `[listedAt, sequence]` of the film before the first.
 */
export async function listUserFilms(db, userId, listName, { cursor = [], limit }) {
  const { filterSql, timeSql, sequenceSql = 'revision' } = LISTS[listName];
  const { rows } = await db.query(
    `SELECT (SELECT ${buildFilmSql('films')} FROM films WHERE id = film_id) AS film,
       ${FILM_STATE_SQL}, ${timeSql} AS "listedAt", ${sequenceSql} AS sequence
     FROM (
       SELECT * FROM user_films
       WHERE user_id = $1 AND ${filterSql}
         AND ($2::timestamptz IS NULL OR (${timeSql}, ${sequenceSql}) < ($2, $3))
       ORDER BY ${timeSql} DESC, ${sequenceSql} DESC LIMIT $4
     ) user_films
     ORDER BY ${timeSql} DESC, ${sequenceSql} DESC`,
    [userId, cursor[0], cursor[1], limit],
  );
  return rows.map(({ film, ...state }) => ({ ...film, ...state }));
}

/** Returns the length of each list, by name. */
export async function countUserFilms(db, userId) {
  const countsSql = Object.entries(LISTS).map(
    ([name, { filterSql }]) => `count(*) FILTER (WHERE ${filterSql})::integer AS ${name}`,
  );
  const { rows } = await db.query(
    `SELECT ${countsSql.join(', ')} FROM user_films WHERE user_id = $1`,
    [userId],
  );
  return rows[0];
}
