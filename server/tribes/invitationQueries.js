/** Returns those of `userIds` who are neither members nor invited by `inviterId`. */
export async function listUninvitedIds(db, { tribeId, inviterId }, userIds) {
  const { rows } = await db.query(
    `SELECT unnest($3::bigint[]) AS user_id
     EXCEPT SELECT user_id FROM tribe_members WHERE tribe_id = $1
     EXCEPT SELECT user_id FROM tribe_invitations WHERE tribe_id = $1 AND inviter_id = $2`,
    [tribeId, inviterId, userIds],
  );
  return rows.map((row) => row.user_id);
}

/** Replaces an invitation from an earlier owner. */
export async function upsertInvitations(db, { tribeId, inviterId }, userIds, now) {
  await db.query(
    `INSERT INTO tribe_invitations (tribe_id, inviter_id, user_id, created_at)
     SELECT $1, $2, unnest($3::bigint[]), $4
     ON CONFLICT (tribe_id, user_id) DO UPDATE SET inviter_id = $2, created_at = $4`,
    [tribeId, inviterId, userIds, now],
  );
}

/** Deletes a user's invitation to one Tribe, or all of them if `tribeId` is null. */
export async function deleteInvitations(db, userId, tribeId) {
  await db.query(
    'DELETE FROM tribe_invitations WHERE user_id = $1 AND ($2::bigint IS NULL OR tribe_id = $2)',
    [userId, tribeId],
  );
}

export async function upsertDecline(db, tribeId, userId, now) {
  await db.query(
    `INSERT INTO tribe_declines (tribe_id, user_id, declined_at) VALUES ($1, $2, $3)
     ON CONFLICT (tribe_id, user_id) DO UPDATE SET declined_at = $3`,
    [tribeId, userId, now],
  );
}

export async function listDeclinerIds(db, tribeId, declinedAfter) {
  const { rows } = await db.query(
    'SELECT user_id FROM tribe_declines WHERE tribe_id = $1 AND declined_at > $2',
    [tribeId, declinedAfter],
  );
  return rows.map((row) => row.user_id);
}
