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

/** Returns the ids of the guests who have joined no session after `cutoff`. */
export async function listIdleGuestIds(db, cutoff) {
  const { rows } = await db.query(
    `SELECT id FROM users
     WHERE is_guest AND status = 'active' AND created_at <= $1
       AND NOT EXISTS (SELECT FROM session_participants WHERE user_id = users.id AND joined_at > $1)`,
    [cutoff],
  );
  return rows.map((row) => row.id);
}

/** A guest's verdicts are in no total, so unlike a member's they need not outlive the purge. */
export async function deleteGuestSwipes(db, guestId) {
  await db.query('DELETE FROM swipe_events WHERE user_id = $1', [guestId]);
  await db.query('DELETE FROM user_films WHERE user_id = $1', [guestId]);
}
