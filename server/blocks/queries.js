import { buildUserSummarySql } from '../people/visibility.js';

export async function hasUser(db, userId) {
  const { rowCount } = await db.query('SELECT FROM users WHERE id = $1', [userId]);
  return rowCount === 1;
}

/** Returns false if the block already exists. */
export async function insertBlock(db, blockerId, blockedId) {
  const { rowCount } = await db.query(
    'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [blockerId, blockedId],
  );
  return rowCount === 1;
}

/** Returns false if there is no such block. */
export async function deleteBlock(db, blockerId, blockedId) {
  const { rowCount } = await db.query(
    'DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2',
    [blockerId, blockedId],
  );
  return rowCount === 1;
}

export async function listBlockerIds(db, blockedId) {
  const { rows } = await db.query('SELECT blocker_id FROM blocks WHERE blocked_id = $1', [
    blockedId,
  ]);
  return rows.map((row) => row.blocker_id);
}

export async function listBlockedUsers(db, blockerId) {
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS user
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND users.status = 'active'
     ORDER BY lower(users.handle)`,
    [blockerId],
  );
  return rows.map((row) => row.user);
}
