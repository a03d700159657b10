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

/** Returns the poster keys of the first `filmCount` films that have no stored image. */
export async function listUnrenderedPosterKeys(db, filmCount) {
  const { rows } = await db.query(
    `SELECT poster_key AS key
     FROM (SELECT * FROM films ORDER BY ordinal LIMIT $1) first_films
     WHERE poster_url IS NULL AND NOT EXISTS (SELECT FROM posters WHERE key = poster_key)
     ORDER BY ordinal`,
    [filmCount],
  );
  return rows.map((row) => row.key);
}
