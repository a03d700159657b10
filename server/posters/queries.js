import { OPENING_FILM_COUNT } from '../../rules/feed.js';

export async function findPosterImage(db, key) {
  const { rows } = await db.query('SELECT image FROM posters WHERE key = $1', [key]);
  return rows[0]?.image;
}

/** Returns the `{ title, design }` that `key` is a hash of, or undefined. */
export async function findPosterSource(db, key) {
  const { rows } = await db.query(
    'SELECT title, poster_design AS design FROM films WHERE poster_key = $1 LIMIT 1',
    [key],
  );
  return rows[0];
}

export async function insertPosterImage(db, key, image) {
  await db.query('INSERT INTO posters (key, image) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    key,
    image,
  ]);
}

/** Returns the keys that lack an image, of `filmCount` films: the opening ones, then by fame. */
export async function listUnrenderedPosterKeys(db, filmCount) {
  const { rows } = await db.query(
    `SELECT poster_key AS key
     FROM (
       SELECT poster_key, row_number() OVER (
         ORDER BY ordinal IN (SELECT ordinal FROM films ORDER BY ordinal LIMIT $2) DESC,
           fame DESC NULLS LAST, ordinal
       ) AS rank
       FROM films WHERE poster_url IS NULL
     ) ranked_films
     WHERE rank <= $1 AND NOT EXISTS (SELECT FROM posters WHERE key = poster_key)
     ORDER BY rank`,
    [filmCount, OPENING_FILM_COUNT],
  );
  return rows.map((row) => row.key);
}
