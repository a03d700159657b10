import { buildFilmSql } from '../films/queries.js';
import { buildUserSummarySql } from '../people/visibility.js';

/** Returns summaries of the user's sessions in the given `states`, the latest first. */
export async function listSessionSummaries(db, userId, { states, beforeId = null, limit }) {
  const { rows } = await db.query(
    `SELECT sessions.id, code, kind, state, ended_at AS "endedAt", chosen_at AS "chosenAt",
       cardinality(film_ids) AS "filmCount", is_dropped AND NOT has_timed_out AS "hasLeft",
       (SELECT count(*)::integer FROM session_votes
        WHERE session_id = sessions.id AND user_id = $1) AS "votedCount",
       (SELECT json_agg(${buildUserSummarySql('users')} ORDER BY other.join_order)
        FROM session_participants other JOIN users ON users.id = other.user_id
        WHERE other.session_id = sessions.id) AS participants,
       (SELECT ${buildFilmSql('films')} FROM films WHERE films.id = pick_film_id) AS pick
     FROM session_participants mine JOIN sessions ON sessions.id = mine.session_id
     WHERE mine.user_id = $1 AND state = ANY($2) AND ($3::bigint IS NULL OR mine.session_id < $3)
     ORDER BY mine.session_id DESC LIMIT $4`,
    [userId, states, beforeId, limit],
  );
  return rows;
}

/** Returns the ids of the participants and invitees, whose Sessions tab lists this session. */
export async function listInvolvedUserIds(db, sessionId) {
  const { rows } = await db.query({
    name: 'list-involved-user-ids',
    text: `
      SELECT user_id FROM session_participants WHERE session_id = $1
      UNION SELECT user_id FROM session_invitations WHERE session_id = $1 AND NOT is_declined`,
    values: [sessionId],
  });
  return rows.map((row) => row.user_id);
}
