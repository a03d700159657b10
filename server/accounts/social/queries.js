export async function insertNonce(db, nonceHash, expiresAt) {
  await db.query('INSERT INTO sign_in_nonces (nonce_hash, expires_at) VALUES ($1, $2)', [
    nonceHash,
    expiresAt,
  ]);
}

/** Deletes a live nonce, and returns whether there was one. */
export async function consumeNonce(db, nonceHash, now) {
  const { rowCount } = await db.query(
    'DELETE FROM sign_in_nonces WHERE nonce_hash = $1 AND expires_at > $2',
    [nonceHash, now],
  );
  return rowCount > 0;
}

/** Serialises the sign-ins of an identity, which before the first one has no row to lock. */
export async function lockIdentity(db, { subject }) {
  await db.query(`SELECT pg_advisory_xact_lock('identities'::regclass::integer, hashtext($1))`, [
    subject,
  ]);
}

export async function findUserIdByIdentity(db, { issuer, subject }) {
  const { rows } = await db.query(
    'SELECT user_id AS "userId" FROM identities WHERE issuer = $1 AND subject = $2',
    [issuer, subject],
  );
  return rows[0]?.userId;
}

export async function insertIdentity(db, { issuer, subject }, userId) {
  await db.query('INSERT INTO identities (issuer, subject, user_id) VALUES ($1, $2, $3)', [
    issuer,
    subject,
    userId,
  ]);
}
