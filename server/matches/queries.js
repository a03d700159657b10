import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

const IS_NEW_SQL = `
  pair.sequence > coalesce((SELECT seen_sequence FROM match_states WHERE user_id = $1), 0)`;

/** Returns matches with unrounded scores, best first. `after` is `[score, overlap, userId]`. */
export async function listMatches(db, userId, { after = [null, null, null], limit }) {
  // Sorting before the join looks up only the users of this page.
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS user, score, overlap, ${IS_NEW_SQL} AS "isNew"
     FROM (
       SELECT * FROM match_pairs
       WHERE user_id = $1
         AND ($2::double precision IS NULL OR (score, overlap, other_id) < ($2, $3, $4))
       ORDER BY score DESC, overlap DESC, other_id DESC
     ) pair
     JOIN users ON users.id = other_id
     WHERE ${buildVisibleSql('users', '$1')}
     ORDER BY score DESC, overlap DESC, other_id DESC
     LIMIT $5`,
    [userId, ...after, limit],
  );
  return rows;
}

/** Returns the partner, then the others from the user's finished sessions, the most frequent first. */
export async function listCompanions(db, userId, limit) {
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS user, "isPartner", "sessionCount"
     FROM (
       SELECT other_id, bool_or(session_id IS NULL) AS "isPartner",
         count(session_id)::integer AS "sessionCount", max(session_id) AS latest_session_id
       FROM (
         SELECT theirs.user_id AS other_id, session_id
         FROM session_participants mine JOIN session_participants theirs USING (session_id)
         JOIN sessions ON sessions.id = session_id
         WHERE mine.user_id = $1 AND theirs.user_id <> $1 AND state = 'finished'
         UNION ALL SELECT partner_id, NULL FROM partners WHERE user_id = $1
       ) relations
       GROUP BY other_id
     ) companions
     JOIN users ON users.id = other_id
     WHERE ${buildVisibleSql('users', '$1')}
     ORDER BY "isPartner" DESC, "sessionCount" DESC, latest_session_id DESC, other_id
     LIMIT $2`,
    [userId, limit],
  );
  return rows;
}

export async function countUnseenMatches(db, userId) {
  // With a join in place of the subquery, the planner scans all users.
  const { rows } = await db.query(
    `SELECT count(*)::integer FROM match_pairs pair
     WHERE user_id = $1 AND ${IS_NEW_SQL}
       AND (SELECT ${buildVisibleSql('users', '$1')} FROM users WHERE users.id = other_id)`,
    [userId],
  );
  return rows[0].count;
}

export async function markMatchesSeen(db, userId) {
  await db.query(
    `INSERT INTO match_states (user_id, seen_sequence)
     SELECT $1, coalesce(max(sequence), 0) FROM match_pairs WHERE user_id = $1
     ON CONFLICT (user_id) DO UPDATE
     SET seen_sequence = greatest(match_states.seen_sequence, excluded.seen_sequence)`,
    [userId],
  );
}

export async function countVerdicts(db, userId) {
  const { rows } = await db.query(
    'SELECT cardinality(verdict_codes) AS count FROM taste_profiles WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.count ?? 0;
}
