// In the order that the foreign keys need. Verdicts, session votes and take votes stay under the
// anonymous users row, so that totals and other people's results do not change.
const PURGE_STATEMENTS = [
  'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
  `UPDATE users SET status = 'deleted', email = NULL, handle = NULL, genres = '{}',
     photo_url = NULL, banner_url = NULL, guest_name = NULL, is_moderator = false
   WHERE id = $1`,
  'DELETE FROM tokens WHERE user_id = $1',
  'DELETE FROM identities WHERE user_id = $1',
  'DELETE FROM entitlements WHERE user_id = $1',
  'DELETE FROM blocks WHERE $1 IN (blocker_id, blocked_id)',

  'DELETE FROM history_imports WHERE user_id = $1',
  `DELETE FROM swipe_events WHERE user_id = $1 AND action IN ('save', 'unsave', 'seen', 'unseen')`,
  'DELETE FROM user_films WHERE user_id = $1 AND verdict IS NULL',
  'UPDATE user_films SET saved_at = NULL, seen_at = NULL WHERE user_id = $1',
  'DELETE FROM matches WHERE $1 IN (user_a, user_b)',

  'DELETE FROM couple_codes WHERE user_id = $1',
  'DELETE FROM partners WHERE $1 IN (user_id, partner_id)',
  'DELETE FROM session_invitations WHERE $1 IN (user_id, inviter_id)',
  'DELETE FROM viewers WHERE user_id = $1',
  'DELETE FROM invitation_counts WHERE $1 IN (inviter_id, invitee_id)',
  'DELETE FROM tribe_invitations WHERE $1 IN (user_id, inviter_id)',
  'DELETE FROM tribe_declines WHERE user_id = $1',
  'DELETE FROM tribe_removals WHERE user_id = $1',

  'DELETE FROM takes WHERE user_id = $1',
  'DELETE FROM messages WHERE sender_id = $1',
  'DELETE FROM thread_members WHERE user_id = $1',
  'DELETE FROM photos WHERE user_id = $1',

  'DELETE FROM reports WHERE reported_user_id = $1',
  // The row stays, so that a take which it helped to hide stays in the moderators' queue.
  `UPDATE reports SET reason = '' WHERE reporter_id = $1`,
];

export async function purgeUserRows(db, userId) {
  for (const statement of PURGE_STATEMENTS) await db.query(statement, [userId]);
}
