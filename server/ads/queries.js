import { buildFilmSql } from '../films/queries.js';

/** Returns which features the user has tried, and the film that they last loved or hated. */
export async function findFeatureUse(db, userId) {
  const { rows } = await db.query({
    name: 'find-feature-use',
    text: `
      SELECT
        EXISTS (SELECT FROM session_pairs WHERE user_id = $1) AS "hasPlayedSession",
        EXISTS (SELECT FROM history_imports WHERE user_id = $1) AS "hasImportedHistory",
        EXISTS (SELECT FROM match_pairs WHERE user_id = $1) AS "hasMatches",
        EXISTS (SELECT FROM match_states WHERE user_id = $1 AND seen_sequence > 0) AS "hasSeenMatches",
        EXISTS (SELECT FROM swipe_events WHERE user_id = $1 AND action = 'save') AS "hasSavedFilm",
        EXISTS (SELECT FROM takes WHERE user_id = $1) AS "hasWrittenTake",
        EXISTS (SELECT FROM tribe_members WHERE user_id = $1) AS "hasJoinedTribe",
        has_opened_vault AS "hasOpenedVault",
        (
          SELECT ${buildFilmSql('films')} FROM films WHERE id = (
            SELECT film_id FROM user_films
            WHERE user_id = $1 AND verdict IN ('love', 'hate') AND seen_at IS NOT NULL
            ORDER BY judged_at DESC, revision DESC LIMIT 1
          )
        ) AS "lastJudgedFilm"
      FROM users WHERE id = $1`,
    values: [userId],
  });
  return rows[0];
}
