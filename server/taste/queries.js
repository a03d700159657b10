// One statement reads all three fields, so they describe the same instant. JSON parses several
// times faster than PostgreSQL's array syntax does.
function buildProfileBatchSql(filterSql) {
  return `
    SELECT
      pg_current_snapshot()::text AS snapshot,
      (SELECT version FROM catalogue_version) AS "catalogueVersion",
      coalesce(json_agg(profile), '[]') AS profiles
    FROM (
      SELECT user_id::text AS "userId", change_count AS "changeCount",
        verdict_codes AS "verdictCodes",
        (SELECT status = 'active' AND handle IS NOT NULL FROM users WHERE id = user_id) AS "isActive"
      FROM taste_profiles ${filterSql}
    ) profile`;
}

/** Returns `{ snapshot, catalogueVersion, profiles }` with the next profiles by user id. */
export async function readProfilePage(db, afterUserId, limit) {
  const { rows } = await db.query(
    buildProfileBatchSql('WHERE user_id > $1 ORDER BY user_id LIMIT $2'),
    [afterUserId, limit],
  );
  return rows[0];
}

/**
 * Returns `{ snapshot, catalogueVersion, profiles }` with the profiles committed since `snapshot`:
 * by transactions that started after it, or that were still running. A counter or a timestamp
 * would miss the second kind.
 */
export async function readProfileChanges(db, snapshot) {
  const { rows } = await db.query({
    name: 'read-profile-changes',
    text: buildProfileBatchSql(`
      WHERE changed_in BETWEEN pg_snapshot_xmax($1) AND pg_snapshot_xmax(pg_current_snapshot())
        OR changed_in = ANY (ARRAY(SELECT pg_snapshot_xip($1)))`),
    values: [snapshot],
  });
  return rows[0];
}

export async function listFilmFacts(db) {
  const { rows } = await db.query(
    'SELECT id, ordinal, genres, fame, runtime, rating FROM films ORDER BY ordinal',
  );
  return rows;
}

/**
 * Returns `{ id, genres, swipes }` for each user, by id. `swipes` maps a film id to 'love', 'hate',
 * 'skip' or 'save', oldest first.
 */
export async function listSwipers(db, userIds) {
  const { rows } = await db.query({
    name: 'list-swipers',
    text: `
      SELECT id, genres, (
        SELECT json_agg(
          ARRAY[film_id, coalesce(verdict, 'save')]
          ORDER BY coalesce(judged_at, saved_at, seen_at), film_id
        )
        FROM user_films WHERE user_id = users.id
      ) AS swipes
      FROM users WHERE id = ANY($1) ORDER BY id`,
    values: [userIds],
  });
  return rows.map((row) => ({ ...row, swipes: new Map(row.swipes) }));
}
