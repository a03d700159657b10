export async function findSuspendedUserByToken(db, tokenHash, now) {
  const { rows } = await db.query(
    `SELECT users.id, users.handle FROM tokens JOIN users ON users.id = tokens.user_id
     WHERE token_hash = $1 AND expires_at > $2 AND users.status = 'suspended'`,
    [tokenHash, now],
  );
  return rows[0];
}

/** Returns false if deletion was already requested, as from another device. */
export async function markDeletionPending(db, userId) {
  const { rowCount } = await db.query(
    `UPDATE users SET status = 'deletionPending'
     WHERE id = $1 AND status IN ('active', 'suspended')`,
    [userId],
  );
  return rowCount > 0;
}

export async function insertDeletionRequest(db, { userId, requestedAt, purgeAt }) {
  await db.query(
    'INSERT INTO deletion_requests (user_id, requested_at, purge_at) VALUES ($1, $2, $3)',
    [userId, requestedAt, purgeAt],
  );
}

export async function listDueUserIds(db, now) {
  const { rows } = await db.query(
    `SELECT user_id AS "userId" FROM deletion_requests WHERE state = 'pending' AND purge_at <= $1`,
    [now],
  );
  return rows.map((row) => row.userId);
}

/** Returns false if another server has already completed the request. */
export async function markRequestDone(db, userId) {
  const { rowCount } = await db.query(
    `UPDATE deletion_requests SET state = 'done' WHERE user_id = $1 AND state = 'pending'`,
    [userId],
  );
  return rowCount > 0;
}
