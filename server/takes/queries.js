import { buildFilmSql } from '../films/queries.js';
import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

/** True when the `takes` row is not hidden and the viewer may see its author. */
export function buildListedTakeSql(viewerId) {
  // A scalar subquery checks authors one by one until a page is full; a join could hash them all.
  return `takes.status = 'visible' AND (
    SELECT ${buildVisibleSql('author', viewerId)} FROM users author WHERE author.id = takes.user_id
  )`;
}

/**
 * Returns the API's Takes in the order of `takeIds`, without those that the viewer may not see.
 * An author still sees their own hidden take.
 */
export async function listTakesByIds(db, viewerId, takeIds) {
  const { rows } = await db.query({
    name: 'list-takes-by-ids',
    text: `
      SELECT takes.id, takes.user_id AS "userId", takes.film_id AS "filmId", verdict, text, spoiler,
        upvotes, downvotes, recent_vote_count AS "recentVoteCount", takes.status,
        takes.created_at AS "createdAt", coalesce(vote.value, 0) AS "myVote",
        ${buildUserSummarySql('users')} AS user, ${buildFilmSql('films')} AS film
      FROM unnest($2::bigint[]) WITH ORDINALITY requested (id, position)
      JOIN takes ON takes.id = requested.id
      JOIN users ON users.id = takes.user_id
      JOIN films ON films.id = takes.film_id
      LEFT JOIN take_votes vote ON vote.take_id = takes.id AND vote.user_id = $1
      WHERE takes.user_id = $1 OR (${buildListedTakeSql('$1')})
      ORDER BY position`,
    values: [viewerId, takeIds],
  });
  return rows;
}

export async function findTake(db, viewerId, takeId) {
  const [take] = await listTakesByIds(db, viewerId, [takeId]);
  return take;
}

export async function listTopTakeIds(db, viewerId, filmId, limit) {
  const { rows } = await db.query(
    `SELECT id FROM takes WHERE film_id = $2 AND ${buildListedTakeSql('$1')}
     ORDER BY score DESC, id DESC LIMIT $3`,
    [viewerId, filmId, limit],
  );
  return rows.map((row) => row.id);
}

/** Includes hidden takes. The newest comes first. */
export async function listOwnTakeIds(db, userId, filmId) {
  const { rows } = await db.query(
    'SELECT id FROM takes WHERE user_id = $1 AND film_id = $2 ORDER BY id DESC',
    [userId, filmId],
  );
  return rows.map((row) => row.id);
}

export async function insertTake(db, { userId, filmId, verdict, text, spoiler, createdAt }) {
  const { rows } = await db.query(
    `INSERT INTO takes (user_id, film_id, verdict, text, spoiler, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [userId, filmId, verdict, text, spoiler, createdAt],
  );
  return rows[0].id;
}

/** Keeps a take from being deleted or hidden until the transaction ends. */
export async function lockTake(db, takeId) {
  await db.query('SELECT FROM takes WHERE id = $1 FOR NO KEY UPDATE', [takeId]);
}

export async function deleteTake(db, takeId) {
  await db.query('DELETE FROM takes WHERE id = $1', [takeId]);
}

export async function setTakeStatus(db, takeId, status) {
  await db.query('UPDATE takes SET status = $2 WHERE id = $1', [takeId, status]);
}

export async function setPinnedTake(db, userId, takeId) {
  await db.query('UPDATE users SET pinned_take_id = $2 WHERE id = $1', [userId, takeId]);
}

/** Leaves the pin alone if it is on another take. */
export async function clearPinnedTake(db, userId, takeId) {
  await db.query('UPDATE users SET pinned_take_id = NULL WHERE id = $1 AND pinned_take_id = $2', [
    userId,
    takeId,
  ]);
}
