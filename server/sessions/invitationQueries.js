import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';
import { buildBlockedInSessionSql } from './participantQueries.js';

/** Like buildVisibleSql(), but also true for a signed-in guest who has played with the viewer. */
function buildReachableSql(user, viewerId) {
  return `(${buildVisibleSql(user, viewerId)} OR (
    ${user}.is_guest
    AND EXISTS (SELECT FROM tokens WHERE user_id = ${user}.id)
    AND EXISTS (SELECT FROM session_pairs WHERE user_id = ${user}.id AND other_id = ${viewerId})
  ))`;
}

/**
 * Invites those of `inviteeIds` who could join and have no pending or declined invitation, and
 * returns their ids. It skips the others silently, so that a block is not revealed.
 */
export async function insertInvitations(db, sessionId, inviterId, inviteeIds) {
  const { rows } = await db.query(
    `INSERT INTO session_invitations (session_id, inviter_id, user_id)
     SELECT $1, $2, id FROM users
     WHERE id = ANY($3) AND ${buildReachableSql('users', '$2')}
       AND NOT ${buildBlockedInSessionSql('$1', 'users.id')}
       AND id NOT IN (SELECT user_id FROM session_participants WHERE session_id = $1)
       AND id NOT IN (SELECT unnest(removed_user_ids) FROM sessions WHERE sessions.id = $1)
     ON CONFLICT (session_id, user_id) DO NOTHING
     RETURNING user_id`,
    [sessionId, inviterId, inviteeIds],
  );
  return rows.map((row) => row.user_id);
}

export async function deleteInvitation(db, sessionId, userId) {
  await db.query('DELETE FROM session_invitations WHERE session_id = $1 AND user_id = $2', [
    sessionId,
    userId,
  ]);
}

/** Returns the inviter's id, or undefined if no invitation was pending. */
export async function markInvitationDeclined(db, sessionId, userId) {
  const { rows } = await db.query(
    `UPDATE session_invitations SET is_declined = true
     WHERE session_id = $1 AND user_id = $2 AND NOT is_declined RETURNING inviter_id`,
    [sessionId, userId],
  );
  return rows[0]?.inviter_id;
}

/** Returns the invitations that the user can still accept, the latest first. */
export async function listInvitations(db, userId, limit) {
  const { rows } = await db.query(
    `SELECT sessions.id AS "sessionId", code, kind, ${buildUserSummarySql('inviter')} AS inviter
     FROM session_invitations invitation
     JOIN sessions ON sessions.id = invitation.session_id
     JOIN users inviter ON inviter.id = invitation.inviter_id
     WHERE invitation.user_id = $1 AND NOT is_declined AND state IN ('lobby', 'active')
       AND ${buildReachableSql('inviter', '$1')}
       AND NOT ${buildBlockedInSessionSql('sessions.id', '$1')}
       AND (kind = 'friends' OR inviter.id = (SELECT partner_id FROM partners WHERE user_id = $1))
     ORDER BY sessions.id DESC LIMIT $2`,
    [userId, limit],
  );
  return rows;
}
