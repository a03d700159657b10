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
    `SELECT id, ordinal, title, year, genres, director, cast_names AS cast, language, runtime, rating,
       follows_id AS follows, fame, acclaim, tones
     FROM films ORDER BY ordinal`,
  );
  return rows;
}

/**
 * @typedef {object} SwipedFilm
 * @property {'love' | 'hate' | 'skip' | null} verdict
 * @property {boolean} isVote Whether the verdict was given in a session.
 * @property {boolean} isSeen
 * @property {boolean} isSaved
 * @property {boolean} isSavedSinceVerdict
 *
 * @typedef {object} Swiper
 * @property {string} id
 * @property {string[]} genres The user's favourite genres.
 * @property {Map<string, SwipedFilm>} films By film id, oldest first.
 */

function parseSwipedFilm([filmId, verdict, source, isSeen, isSaved, isSavedSinceVerdict]) {
  return [filmId, { verdict, isVote: source === 'session', isSeen, isSaved, isSavedSinceVerdict }];
}

/** @returns {Promise<Swiper[]>} In order of id. */
export async function listSwipers(db, userIds) {
  const { rows } = await db.query({
    name: 'list-swipers',
    text: `
      SELECT id, genres, (
        SELECT coalesce(json_agg(
          json_build_array(film_id, verdict, source, seen_at IS NOT NULL, saved_at IS NOT NULL,
            ((saved_at, save_sequence) >= (judged_at, revision)) IS TRUE)
          ORDER BY coalesce(judged_at, saved_at, seen_at), film_id
        ), '[]')
        FROM user_films WHERE user_id = users.id
      ) AS films
      FROM users WHERE id = ANY($1) ORDER BY id`,
    values: [userIds],
  });
  return rows.map((row) => ({ ...row, films: new Map(row.films.map(parseSwipedFilm)) }));
}
