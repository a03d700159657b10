import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

/** Returns every member's id, longest-standing first. Accounts that are not active come last. */
export async function listMemberIds(db, tribeId) {
  const { rows } = await db.query(
    `SELECT user_id FROM tribe_members JOIN users ON users.id = user_id
     WHERE tribe_id = $1 ORDER BY users.status <> 'active', join_order`,
    [tribeId],
  );
  return rows.map((row) => row.user_id);
}

/** Returns the ids of the members and the invited: everyone whose screens show the Tribe. */
export async function listAudienceIds(db, tribeId) {
  const { rows } = await db.query(
    `SELECT user_id FROM tribe_members WHERE tribe_id = $1
     UNION SELECT user_id FROM tribe_invitations WHERE tribe_id = $1`,
    [tribeId],
  );
  return rows.map((row) => row.user_id);
}

/** The owner sees every member, or a member could escape removal by blocking the owner. */
export async function listVisibleMembers(db, viewerId, tribeId) {
  const { rows } = await db.query(
    `SELECT ${buildUserSummarySql('users')} AS user
     FROM tribe_members JOIN users ON users.id = user_id JOIN tribes ON tribes.id = tribe_id
     WHERE tribe_id = $2 AND (tribes.owner_id = $1 OR ${buildVisibleSql('users', '$1')})
     ORDER BY join_order`,
    [viewerId, tribeId],
  );
  return rows.map((row) => row.user);
}

/** Adds a member, which uses up their invitation and clears an earlier removal. */
export async function insertMember(db, tribeId, userId) {
  await db.query(
    `WITH used_invitation AS (DELETE FROM tribe_invitations WHERE tribe_id = $1 AND user_id = $2),
       cleared_removal AS (DELETE FROM tribe_removals WHERE tribe_id = $1 AND user_id = $2)
     INSERT INTO tribe_members (tribe_id, user_id) VALUES ($1, $2)`,
    [tribeId, userId],
  );
}

export async function deleteMember(db, tribeId, userId) {
  await db.query('DELETE FROM tribe_members WHERE tribe_id = $1 AND user_id = $2', [
    tribeId,
    userId,
  ]);
}

export async function insertRemoval(db, tribeId, userId) {
  await db.query('INSERT INTO tribe_removals (tribe_id, user_id) VALUES ($1, $2)', [
    tribeId,
    userId,
  ]);
}

export async function hasRemoval(db, tribeId, userId) {
  const { rowCount } = await db.query(
    'SELECT FROM tribe_removals WHERE tribe_id = $1 AND user_id = $2',
    [tribeId, userId],
  );
  return rowCount === 1;
}
