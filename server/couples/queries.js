import { buildFilmSql } from '../films/queries.js';
import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

const MAX_COMPARED_FILMS = 200;

export async function findPartner(db, userId) {
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS partner
     FROM partners JOIN users ON users.id = partner_id WHERE user_id = $1`,
    [userId],
  );
  return rows[0]?.partner ?? null;
}

export async function insertLink(db, userId, partnerId, now) {
  await db.query(
    'INSERT INTO partners (user_id, partner_id, linked_at) VALUES ($1, $2, $3), ($2, $1, $3)',
    [userId, partnerId, now],
  );
}

/** Deletes the user's link (only one to `partnerId`, if given) and returns the unlinked ids. */
export async function deleteLink(db, userId, partnerId) {
  const { rows } = await db.query(
    `DELETE FROM partners
     WHERE $1 IN (user_id, partner_id) AND ($2::bigint IS NULL OR $2 IN (user_id, partner_id))
     RETURNING user_id`,
    [userId, partnerId],
  );
  return rows.map((row) => row.user_id);
}

/** Returns undefined if `code` is taken. */
export async function insertLinkCode(db, { userId, code, expiresAt }) {
  const { rows } = await db.query(
    `INSERT INTO couple_codes (user_id, code, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (code) DO NOTHING RETURNING code, expires_at AS "expiresAt"`,
    [userId, code, expiresAt],
  );
  return rows[0];
}

export async function deleteLinkCodes(db, userIds) {
  await db.query('DELETE FROM couple_codes WHERE user_id = ANY($1)', [userIds]);
}

export async function findLinkCode(db, userId, now) {
  const { rows } = await db.query(
    `SELECT code, expires_at AS "expiresAt" FROM couple_codes
     WHERE user_id = $1 AND expires_at > $2`,
    [userId, now],
  );
  return rows[0] ?? null;
}

export async function findCodeOwnerId(db, viewerId, code, now) {
  const { rows } = await db.query(
    `SELECT user_id FROM couple_codes JOIN users ON users.id = user_id
     WHERE code = $2 AND expires_at > $3 AND ${buildVisibleSql('users', '$1')}`,
    [viewerId, code, now],
  );
  return rows[0]?.user_id;
}

export async function findLatestPick(db, userId, partnerId) {
  const { rows } = await db.query(
    `SELECT sessions.id AS "sessionId", coalesce(chosen_at, ended_at) AS "pickedAt",
       ${buildFilmSql('films')} AS film
     FROM session_participants mine
     JOIN session_participants theirs USING (session_id)
     JOIN sessions ON sessions.id = session_id
     JOIN films ON films.id = pick_film_id
     WHERE mine.user_id = $1 AND theirs.user_id = $2 AND kind = 'couple'
     ORDER BY "pickedAt" DESC LIMIT 1`,
    [userId, partnerId],
  );
  return rows[0] ?? null;
}

/** Returns the owner's watchlist, with the films that `otherId` has also saved first. */
export async function getComparedWatchlist(db, ownerId, otherId) {
  const { rows } = await db.query(
    `SELECT ${buildFilmSql('films')} AS film, other.user_id IS NOT NULL AS "isCommon",
       count(*) OVER ()::integer AS "filmCount",
       count(other.user_id) OVER ()::integer AS "commonCount"
     FROM user_films item
     JOIN films ON films.id = item.film_id
     LEFT JOIN user_films other
       ON other.user_id = $2 AND other.film_id = item.film_id AND other.saved_at IS NOT NULL
     WHERE item.user_id = $1 AND item.saved_at IS NOT NULL
     ORDER BY "isCommon" DESC, greatest(item.saved_at, other.saved_at) DESC,
       greatest(item.save_sequence, other.save_sequence) DESC
     LIMIT $3`,
    [ownerId, otherId, MAX_COMPARED_FILMS],
  );
  return {
    films: rows.map(({ film, isCommon }) => ({ ...film, isCommon })),
    filmCount: rows[0]?.filmCount ?? 0,
    commonCount: rows[0]?.commonCount ?? 0,
  };
}
