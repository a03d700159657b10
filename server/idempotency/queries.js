/**
 * Inserts the key, or waits for the transaction that holds it. Returns its stored
 * `{ fingerprint, result }`, in which `result` is null for a new key.
 */
export async function claimKey(db, { userId, key, fingerprint }, expiresAt) {
  const { rows } = await db.query(
    `INSERT INTO idempotency_keys (user_id, key, fingerprint, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, key) DO UPDATE SET expires_at = $4
     RETURNING fingerprint, result`,
    [userId, key, fingerprint, expiresAt],
  );
  return rows[0];
}

export async function saveResult(db, { userId, key }, result) {
  await db.query('UPDATE idempotency_keys SET result = $3 WHERE user_id = $1 AND key = $2', [
    userId,
    key,
    JSON.stringify(result),
  ]);
}

export async function deleteExpiredKeys(db, now) {
  await db.query('DELETE FROM idempotency_keys WHERE expires_at <= $1', [now]);
}
