import { SWIPES_PER_RESCORING } from '../../rules/matches.js';

/**
 * Replaces the user's rows for `filmIds` with `states`, which are FilmStates with `filmId`,
 * `revision` and `saveSequence`. Returns a Map from film id to the verdict that was stored before.
 */
export async function replaceFilmStates(db, userId, filmIds, states) {
  const { rows } = await db.query({
    name: 'delete-film-states',
    text: `DELETE FROM user_films WHERE user_id = $1 AND film_id = ANY($2)
           RETURNING film_id, verdict`,
    values: [userId, filmIds],
  });
  await db.query({
    name: 'insert-film-states',
    text: `
      INSERT INTO user_films
        (user_id, film_id, revision, verdict, source, judged_at, saved_at, save_sequence, seen_at)
      SELECT $1, * FROM json_to_recordset($2) AS state (
        "filmId" text, revision bigint, "myVerdict" text, source text,
        "judgedAt" timestamptz, "savedAt" timestamptz, "saveSequence" bigint, "seenAt" timestamptz
      )`,
    values: [userId, JSON.stringify(states)],
  });
  return new Map(rows.map((row) => [row.film_id, row.verdict]));
}

/**
 * Applies `{ filmId, loves, hates }` deltas, each -1, 0 or 1, to the films' totals and to the
 * user's taste profile. Every delta counts as one swipe towards the user's next rescoring. For a
 * guest it writes nothing, which keeps guests out of every count and match.
 */
export async function applyVerdictDeltas(db, userId, deltas) {
  await db.query({
    name: 'apply-verdict-deltas',
    text: `
      WITH member AS (
        SELECT id FROM users WHERE id = $1 AND NOT is_guest
      ), deltas AS (
        SELECT *, 2 * (SELECT ordinal FROM films WHERE id = "filmId") AS hate_code
        FROM json_to_recordset($2) AS delta ("filmId" text, loves integer, hates integer)
        WHERE loves <> 0 OR hates <> 0
      ), totals AS (
        INSERT INTO film_total_deltas (film_id, loves, hates)
        SELECT "filmId", loves, hates FROM deltas, member
      ), profile AS (
        INSERT INTO taste_profiles AS stored (user_id, change_count, verdict_codes)
        SELECT id, $3, ARRAY(
          SELECT hate_code + (loves = 1)::integer FROM deltas WHERE 1 IN (loves, hates)
        ) FROM member
        ON CONFLICT (user_id) DO UPDATE SET
          changed_in = excluded.changed_in,
          change_count = stored.change_count + $3,
          verdict_codes = excluded.verdict_codes || ARRAY(
            SELECT code FROM unnest(stored.verdict_codes) code
            WHERE code - code % 2 NOT IN (SELECT hate_code FROM deltas)
          )
        RETURNING change_count
      )
      INSERT INTO rescoring_requests (user_id)
      SELECT $1 FROM profile WHERE change_count / $4 > (change_count - $3) / $4`,
    values: [userId, JSON.stringify(deltas), deltas.length, SWIPES_PER_RESCORING],
  });
}

export async function foldFilmTotalDeltas(db) {
  await db.query(`
    WITH deltas AS (DELETE FROM film_total_deltas RETURNING *)
    INSERT INTO film_totals (film_id, loves, hates)
    SELECT film_id, sum(loves), sum(hates) FROM deltas GROUP BY film_id ORDER BY film_id
    ON CONFLICT (film_id) DO UPDATE
    SET loves = film_totals.loves + excluded.loves, hates = film_totals.hates + excluded.hates`);
}
