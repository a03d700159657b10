// Anyone can be invited by handle, so each pair of users has a limit for each `kind` of invitation:
// 'session' or 'tribe'.
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../rules/time.js';

/** For one account's requests that invite anyone. */
export const INVITATION_REQUEST_LIMIT = { limit: 30, windowMs: 10 * MINUTE_MS };

const MAX_INVITATIONS_PER_WINDOW = 3;
const WINDOW_MS = 12 * HOUR_MS;

/**
 * Counts one invitation to each of `inviteeIds`, and returns the ids that are within the limit.
 * The inviter's partner and those who have played a session with them always are.
 */
export async function consumeInvitationLimit(db, { kind, inviterId, inviteeIds }, now) {
  await db.query('DELETE FROM invitation_counts WHERE inviter_id = $1 AND expires_at <= $2', [
    inviterId,
    now,
  ]);
  const { rows } = await db.query(
    `WITH counts AS (
       INSERT INTO invitation_counts (inviter_id, invitee_id, sent_count, expires_at, kind)
       SELECT $1, id, 1, $3, $5 FROM users WHERE id = ANY($2) AND id <> $1
       ON CONFLICT (inviter_id, invitee_id, kind)
       DO UPDATE SET sent_count = invitation_counts.sent_count + 1
       RETURNING invitee_id, sent_count
     )
     SELECT invitee_id FROM counts
     WHERE sent_count <= $4
       OR EXISTS (SELECT FROM partners WHERE user_id = $1 AND partner_id = invitee_id)
       OR EXISTS (SELECT FROM session_pairs WHERE user_id = $1 AND other_id = invitee_id)`,
    [inviterId, inviteeIds, addMilliseconds(now, WINDOW_MS), MAX_INVITATIONS_PER_WINDOW, kind],
  );
  return rows.map((row) => row.invitee_id);
}

/** Records a decline: the inviter's limit for this invitee is used up for a whole new window. */
export async function exhaustInvitationLimit(db, { kind, inviterId, inviteeId }, now) {
  await db.query(
    `INSERT INTO invitation_counts (inviter_id, invitee_id, sent_count, expires_at, kind)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (inviter_id, invitee_id, kind) DO UPDATE SET sent_count = $3, expires_at = $4`,
    [inviterId, inviteeId, MAX_INVITATIONS_PER_WINDOW, addMilliseconds(now, WINDOW_MS), kind],
  );
}
