import { buildNotBlockedSql, buildUserSummarySql, buildVisibleSql } from './visibility.js';

const MAX_CONTACTS = 200;

// The people whom user $1 knows, closest relation first.
const RELATIONS_SQL = `
  SELECT partner_id AS other_id, 'partner' AS relation, 1 AS rank, 0 AS score
  FROM partners WHERE user_id = $1
  UNION ALL SELECT other_id, 'session', 2, 0 FROM session_pairs WHERE user_id = $1
  UNION ALL SELECT other_id, 'tribe', 3, 0 FROM tribe_pairs WHERE user_id = $1
  UNION ALL SELECT other_id, 'match', 4, score FROM match_pairs WHERE user_id = $1`;

/** Locks a user's row, so that a limit which is checked and then used up holds under a race. */
export async function lockUser(db, userId) {
  await db.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export async function findUserIdByHandle(db, handle) {
  const { rows } = await db.query('SELECT id FROM users WHERE lower(handle) = lower($1)', [handle]);
  return rows[0]?.id;
}

/** Returns null for a member. */
export async function findGuestName(db, userId) {
  const { rows } = await db.query('SELECT guest_name FROM users WHERE id = $1', [userId]);
  return rows[0].guest_name;
}

export async function updateGuestName(db, userId, name) {
  await db.query('UPDATE users SET guest_name = $2 WHERE id = $1', [userId, name]);
}

export async function findVisibleUser(db, viewerId, userId) {
  const { rows } = await db.query(
    `SELECT id, handle, genres, photo_url AS "photoUrl", banner_url AS "bannerUrl",
       pinned_take_id AS "pinnedTakeId"
     FROM users WHERE id = $2 AND ${buildVisibleSql('users', '$1')}`,
    [viewerId, userId],
  );
  return rows[0];
}

/** Returns those of `userIds` that are active and have no block, either way, with `userId`. */
export async function filterAvailableUserIds(db, userId, userIds) {
  const { rows } = await db.query(
    `SELECT id FROM users
     WHERE id = ANY($2) AND status = 'active' AND ${buildNotBlockedSql('users.id', '$1')}`,
    [userId, userIds],
  );
  return rows.map((row) => row.id);
}

/**
 * Returns how the viewer knows another user: any of 'partner', 'session', 'tribe' and 'match'.
 * It is empty for a stranger and for someone whom the viewer may not see.
 */
export async function listRelations(db, viewerId, otherId) {
  const { rows } = await db.query(
    `SELECT DISTINCT relation
     FROM (${RELATIONS_SQL}) relations JOIN users ON users.id = other_id
     WHERE other_id = $2 AND ${buildVisibleSql('users', '$1')}`,
    [viewerId, otherId],
  );
  return rows.map((row) => row.relation);
}

export async function listContacts(db, viewerId) {
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS user, relation
     FROM (
       SELECT DISTINCT ON (other_id) * FROM (${RELATIONS_SQL}) relations ORDER BY other_id, rank
     ) closest
     JOIN users ON users.id = other_id
     WHERE ${buildVisibleSql('users', '$1')}
     ORDER BY rank, score DESC, lower(users.handle)
     LIMIT $2`,
    [viewerId, MAX_CONTACTS],
  );
  return rows;
}
