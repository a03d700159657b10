import { buildFilmSql } from '../films/queries.js';

/**
 * Appends `{ id, filmId, action, at }` entries to the swipe log, in order. It ignores an entry that
 * is already there, and returns the ids of the entries whose film does not exist.
 */
export async function insertSwipeEvents(db, userId, source, entries) {
  const { rows } = await db.query({
    name: 'insert-swipe-events',
    text: `
      WITH entries AS (
        SELECT *, EXISTS (SELECT FROM films WHERE films.id = film_id) AS has_film
        FROM unnest($3::text[], $4::text[], $5::text[], $6::timestamptz[])
          WITH ORDINALITY entry (id, film_id, action, swiped_at, position)
      ), inserted AS (
        INSERT INTO swipe_events (user_id, source, id, film_id, action, swiped_at)
        SELECT $1, $2, id::uuid, film_id, action, swiped_at
        FROM entries WHERE has_film ORDER BY position
        ON CONFLICT DO NOTHING
      )
      SELECT id FROM entries WHERE NOT has_film`,
    values: [
      userId,
      source,
      entries.map((entry) => entry.id),
      entries.map((entry) => entry.filmId),
      entries.map((entry) => entry.action),
      entries.map((entry) => entry.at),
    ],
  });
  return rows.map((row) => row.id);
}

/** Marks swipe events as undone, and returns the ids of those that exist. */
export async function undoSwipeEvents(db, userId, eventIds) {
  const { rows } = await db.query(
    'UPDATE swipe_events SET is_undone = true WHERE user_id = $1 AND id = ANY($2) RETURNING id',
    [userId, eventIds],
  );
  return rows.map((row) => row.id);
}

export async function listSwipesOfFilms(db, userId, filmIds) {
  const { rows } = await db.query(
    `SELECT film_id AS "filmId", verdict, source, swiped_at AS "createdAt"
     FROM swipes WHERE user_id = $1 AND film_id = ANY($2)`,
    [userId, filmIds],
  );
  return rows;
}

/** Returns `{ film, sequence }` rows, the latest saved first. */
export async function listWatchlistItems(db, userId, { beforeSequence = null, limit }) {
  const { rows } = await db.query(
    `SELECT ${buildFilmSql('films')} AS film, item.sequence
     FROM watchlist_items item JOIN films ON films.id = item.film_id
     WHERE item.user_id = $1 AND ($2::bigint IS NULL OR item.sequence < $2)
     ORDER BY item.sequence DESC LIMIT $3`,
    [userId, beforeSequence, limit],
  );
  return rows;
}

export async function deleteWatchlistItem(db, userId, filmId) {
  await db.query('DELETE FROM watchlist_items WHERE user_id = $1 AND film_id = $2', [
    userId,
    filmId,
  ]);
}

/** Returns false if the film does not exist. */
export async function insertWatchedFilm(db, userId, filmId) {
  const { rowCount } = await db.query(
    `WITH film AS (SELECT id FROM films WHERE id = $2),
     inserted AS (
       INSERT INTO watched_films (user_id, film_id) SELECT $1, id FROM film ON CONFLICT DO NOTHING
     )
     SELECT FROM film`,
    [userId, filmId],
  );
  return rowCount === 1;
}

export async function foldFilmTotalDeltas(db) {
  await db.query(`
    WITH deltas AS (DELETE FROM film_total_deltas RETURNING *)
    INSERT INTO film_totals (film_id, loves, hates)
    SELECT film_id, sum(loves), sum(hates) FROM deltas GROUP BY film_id ORDER BY film_id
    ON CONFLICT (film_id) DO UPDATE
    SET loves = film_totals.loves + excluded.loves, hates = film_totals.hates + excluded.hates`);
}
