/** Returns the films' FilmNames and ids as JSON text, which only the worker thread parses. */
export async function getCatalogueJson(db) {
  const { rows } = await db.query(
    `SELECT coalesce(json_agg(film), '[]')::text AS json
     FROM (SELECT id, title, year, other_titles AS "otherTitles", director FROM films) film`,
  );
  return rows[0].json;
}

export async function findLastImport(db, userId) {
  const { rows } = await db.query(
    'SELECT id, created_at AS "createdAt", summary FROM history_imports WHERE user_id = $1',
    [userId],
  );
  return rows.map(({ summary, ...fields }) => ({ ...fields, ...summary }))[0];
}

/** Replaces the user's last import, and returns the new id. */
export async function saveLastImport(db, userId, { summary, now }) {
  const { rows } = await db.query(
    `INSERT INTO history_imports (user_id, created_at, summary) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET id = DEFAULT, created_at = $2, summary = $3
     RETURNING id`,
    [userId, now, JSON.stringify(summary)],
  );
  return rows[0].id;
}

/** Returns whether `importId` was the user's last import. */
export async function deleteLastImport(db, userId, importId) {
  const { rowCount } = await db.query(
    'DELETE FROM history_imports WHERE user_id = $1 AND id = $2',
    [userId, importId],
  );
  return rowCount > 0;
}
