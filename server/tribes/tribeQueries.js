import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

const MAX_LISTED_INVITATIONS = 50;

// The Tribes that user $1 may see: their own, and those that they could join.
const VISIBLE_TRIBES_SQL = `
  SELECT tribes.id, tribes.name, tribes.description, tribes.visibility,
    tribes.owner_id AS "ownerId", tribes.thread_id AS "threadId", tribes.created_at AS "createdAt",
    (SELECT count(*)::integer FROM tribe_members WHERE tribe_id = tribes.id) AS "memberCount",
    membership.user_id IS NOT NULL AS "isMember",
    invitation.user_id IS NOT NULL AS "isInvited",
    CASE WHEN inviters.id IS NOT NULL THEN ${buildUserSummarySql('inviters')} END AS inviter
  FROM tribes
  JOIN users owners ON owners.id = tribes.owner_id
  LEFT JOIN tribe_members membership ON membership.tribe_id = tribes.id AND membership.user_id = $1
  LEFT JOIN (tribe_invitations invitation JOIN users inviters ON inviters.id = inviter_id)
    ON invitation.tribe_id = tribes.id AND invitation.user_id = $1
      AND ${buildVisibleSql('inviters', '$1')}
  LEFT JOIN tribe_removals removal ON removal.tribe_id = tribes.id AND removal.user_id = $1
  WHERE (
    membership.user_id IS NOT NULL
    OR (
      ${buildVisibleSql('owners', '$1')}
      AND (invitation.user_id IS NOT NULL OR (visibility = 'public' AND removal.user_id IS NULL))
    )
  )`;

export async function findVisibleTribe(db, viewerId, tribeId) {
  const { rows } = await db.query(`${VISIBLE_TRIBES_SQL} AND tribes.id = $2`, [viewerId, tribeId]);
  return rows[0];
}

export async function listJoinedTribes(db, userId) {
  const { rows } = await db.query(
    `${VISIBLE_TRIBES_SQL} AND membership.user_id IS NOT NULL ORDER BY membership.join_order`,
    [userId],
  );
  return rows;
}

export async function listInvitingTribes(db, userId) {
  const { rows } = await db.query(
    `${VISIBLE_TRIBES_SQL} AND invitation.user_id IS NOT NULL
     ORDER BY invitation.created_at DESC LIMIT $2`,
    [userId, MAX_LISTED_INVITATIONS],
  );
  return rows;
}

/** Returns public Tribes with `term` in their name or description, newest first. */
export async function listPublicTribes(db, viewerId, { term, beforeId, limit }) {
  const { rows } = await db.query(
    `${VISIBLE_TRIBES_SQL} AND visibility = 'public'
       AND strpos(concat_ws(' ', search_text, tribes.name, tribes.description), $2) > 0
       AND ($3::bigint IS NULL OR tribes.id < $3)
     ORDER BY tribes.id DESC LIMIT $4`,
    [viewerId, term, beforeId, limit],
  );
  return rows;
}

export async function listTribesWithoutSearchText(db) {
  const { rows } = await db.query(
    'SELECT id, name, description FROM tribes WHERE search_text IS NULL',
  );
  return rows;
}

export async function updateSearchText(db, tribeId, searchText) {
  await db.query('UPDATE tribes SET search_text = $2 WHERE id = $1', [tribeId, searchText]);
}

export async function lockTribe(db, tribeId) {
  await db.query('SELECT FROM tribes WHERE id = $1 FOR NO KEY UPDATE', [tribeId]);
}

/** Locks in id order, so that two users who leave the same Tribes cannot deadlock. */
export async function lockJoinedTribes(db, userId) {
  await db.query(
    `SELECT FROM tribes WHERE id IN (SELECT tribe_id FROM tribe_members WHERE user_id = $1)
     ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}

export async function insertTribe(db, tribe, now) {
  const { name, description, searchText, visibility, ownerId, threadId } = tribe;
  const { rows } = await db.query(
    `INSERT INTO tribes (name, description, search_text, visibility, owner_id, thread_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id, thread_id AS "threadId"`,
    [name, description, searchText, visibility, ownerId, threadId, now],
  );
  return rows[0];
}

export async function updateTribeOwner(db, tribeId, ownerId) {
  await db.query('UPDATE tribes SET owner_id = $2 WHERE id = $1', [tribeId, ownerId]);
}

export async function deleteTribe(db, tribeId) {
  await db.query('DELETE FROM tribes WHERE id = $1', [tribeId]);
}
