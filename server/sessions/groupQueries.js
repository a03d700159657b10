import { buildNotBlockedSql, buildUserSummarySql } from '../people/visibility.js';
import { buildBlockedInSessionSql } from './participantQueries.js';

/**
 * Returns the user's finished sessions, the latest first, each with its setup and `companions`: the
 * other participants who are active and not blocked.
 */
export async function listPlayedGroups(db, userId, limit) {
  const { rows } = await db.query(
    `SELECT id AS "sessionId", ended_at AS "endedAt", source, genre, max_runtime AS "maxRuntime",
       max_rating AS "maxRating", rewatches,
       (SELECT coalesce(json_agg(${buildUserSummarySql('users')} ORDER BY other.join_order), '[]')
        FROM session_participants other JOIN users ON users.id = other.user_id
        WHERE other.session_id = played.id AND users.id <> $1 AND users.status = 'active'
          AND ${buildNotBlockedSql('users.id', '$1')}) AS companions
     FROM (
       SELECT sessions.* FROM session_participants mine JOIN sessions ON sessions.id = mine.session_id
       WHERE mine.user_id = $1 AND state = 'finished'
       ORDER BY mine.session_id DESC LIMIT $2
     ) played
     ORDER BY id DESC`,
    [userId, limit],
  );
  return rows;
}

/** Returns the open sessions that follow `sessionId` and that `userId` may join, the latest first. */
export async function listOpenNextSessions(db, userId, sessionId) {
  const { rows } = await db.query(
    `SELECT id, state, touched_at AS "touchedAt" FROM sessions
     WHERE previous_session_id = $2 AND state IN ('lobby', 'active')
       AND $1 <> ALL(removed_user_ids) AND NOT ${buildBlockedInSessionSql('sessions.id', '$1')}
     ORDER BY id DESC`,
    [userId, sessionId],
  );
  return rows;
}
