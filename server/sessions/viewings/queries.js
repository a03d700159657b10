import { buildFilmSql } from '../../films/queries.js';
import { buildNotBlockedSql, buildUserSummarySql } from '../../people/visibility.js';

// True when user $1 has no block, either way, with anyone in the `viewings` row.
const HAS_NO_BLOCK_SQL = `NOT EXISTS (
  SELECT FROM viewers other
  WHERE other.viewing_id = viewings.id AND NOT ${buildNotBlockedSql('other.user_id', '$1')}
)`;

/** Serialises the choices of one set of users until the transaction ends. */
export async function lockGroup(db, userIds) {
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('viewings'), hashtext($1))`, [
    userIds.toSorted().join(),
  ]);
}

/** Deletes the viewings that have only `userIds` as viewers and are less than half over at `now`. */
export async function deleteReplacedViewings(db, userIds, now) {
  await db.query(
    `DELETE FROM viewings
     WHERE id = ANY(ARRAY(SELECT viewing_id FROM viewers WHERE user_id = ANY($1) AND outcome IS NULL))
       AND chosen_at + (ends_at - chosen_at) / 2 > $2
       AND NOT EXISTS (SELECT FROM viewers WHERE viewing_id = viewings.id AND user_id <> ALL($1))`,
    [userIds, now],
  );
}

/** Returns the new viewing's id. */
export async function insertViewing(db, viewing) {
  const { sessionId, filmId, chooserId, chosenAt, endsAt, userIds } = viewing;
  const { rows } = await db.query(
    `WITH viewing AS (
       INSERT INTO viewings (session_id, film_id, chooser_id, chosen_at, ends_at)
       VALUES ($1, $2, $3, $4, $5) RETURNING id
     )
     INSERT INTO viewers (viewing_id, user_id) SELECT id, unnest($6::bigint[]) FROM viewing
     RETURNING viewing_id`,
    [sessionId, filmId, chooserId, chosenAt, endsAt, userIds],
  );
  return rows[0].viewing_id;
}

/** Deletes a viewing of `userId` that has not ended at `now`, and returns its viewers' ids. */
export async function deleteRunningViewing(db, userId, viewingId, now) {
  const { rows } = await db.query(
    `DELETE FROM viewings
     WHERE id = $2 AND ends_at > $3 AND ${HAS_NO_BLOCK_SQL}
       AND EXISTS (SELECT FROM viewers WHERE viewing_id = $2 AND user_id = $1)
     RETURNING ARRAY(SELECT user_id FROM viewers WHERE viewing_id = $2) AS "userIds"`,
    [userId, viewingId, now],
  );
  return rows[0]?.userIds ?? [];
}

/** Returns the user's latest viewing of each film, if it has no outcome yet. The latest is first. */
export async function listOpenViewings(db, userId, { now, limit }) {
  const { rows } = await db.query(
    `SELECT viewings.id, session_id AS "sessionId", chosen_at AS "chosenAt", ends_at AS "endsAt",
       ends_at <= $2 AS "hasEnded",
       (SELECT ${buildFilmSql('films')} FROM films WHERE films.id = film_id) AS film,
       (SELECT ${buildUserSummarySql('users')} FROM users WHERE users.id = chooser_id) AS chooser,
       (SELECT coalesce(json_agg(${buildUserSummarySql('users')} ORDER BY users.id), '[]')
        FROM viewers other JOIN users ON users.id = other.user_id
        WHERE other.viewing_id = viewings.id AND other.user_id <> $1) AS companions
     FROM (
       SELECT DISTINCT ON (film_id) viewings.*, outcome
       FROM viewers JOIN viewings ON viewings.id = viewing_id
       WHERE user_id = $1 ORDER BY film_id, viewings.id DESC
     ) viewings
     WHERE outcome IS NULL AND ${HAS_NO_BLOCK_SQL}
     ORDER BY viewings.id DESC LIMIT $3`,
    [userId, now, limit],
  );
  return rows;
}

/** Returns false if `userId` is not one of the viewing's viewers. */
export async function updateOutcome(db, userId, viewingId, outcome) {
  const { rowCount } = await db.query(
    'UPDATE viewers SET outcome = $3 WHERE user_id = $1 AND viewing_id = $2',
    [userId, viewingId, outcome],
  );
  return rowCount > 0;
}

/** Returns `{ id, chosenAt }` for the user's sessions whose chosen pick has lost its viewing. */
export async function listOrphanedChoices(db, userId) {
  const { rows } = await db.query(
    `SELECT id, chosen_at AS "chosenAt"
     FROM session_participants mine JOIN sessions ON sessions.id = mine.session_id
     WHERE mine.user_id = $1 AND chosen_at IS NOT NULL
       AND chosen_at <> ALL(SELECT chosen_at FROM viewings WHERE session_id = sessions.id)`,
    [userId],
  );
  return rows;
}
