// The anonymous users row stays, with its participant rows and votes, so that no results change.
const PURGE_STATEMENTS = [
  'DELETE FROM tokens WHERE user_id = ANY($1)',
  'DELETE FROM swipe_events WHERE user_id = ANY($1)',
  'DELETE FROM user_films WHERE user_id = ANY($1)',
  'DELETE FROM blocks WHERE blocked_id = ANY($1)',
  'DELETE FROM session_invitations WHERE user_id = ANY($1) OR inviter_id = ANY($1)',
  'DELETE FROM invitation_counts WHERE inviter_id = ANY($1) OR invitee_id = ANY($1)',
];

/** Returns the new guest's id. */
export async function insertGuest(db, name, now) {
  const { rows } = await db.query(
    'INSERT INTO users (is_guest, guest_name, created_at) VALUES (true, $1, $2) RETURNING id',
    [name, now],
  );
  return rows[0].id;
}

/** Gives the guest's name to the account `userId`, unless that has a handle. */
export async function copyGuestName(db, guestId, userId) {
  await db.query(
    `UPDATE users SET guest_name = (SELECT guest_name FROM users WHERE id = $1)
     WHERE id = $2 AND handle IS NULL`,
    [guestId, userId],
  );
}

/** Anonymises the guests who have joined no session after `cutoff`, and returns their ids. */
export async function markIdleGuestsDeleted(db, cutoff) {
  const { rows } = await db.query(
    `UPDATE users SET status = 'deleted', guest_name = NULL
     WHERE is_guest AND status = 'active' AND created_at <= $1
       AND NOT EXISTS (SELECT FROM session_participants WHERE user_id = users.id AND joined_at > $1)
     RETURNING id`,
    [cutoff],
  );
  return rows.map((row) => row.id);
}

export async function purgeGuestRows(db, guestIds) {
  for (const statement of PURGE_STATEMENTS) await db.query(statement, [guestIds]);
}
