/**
 * Stores an entitlement, or renews the one with the same `transactionId`.
 * Returns false if that transaction belongs to another user.
 */
export async function saveEntitlement(db, userId, { productId, transactionId, expiresAt }) {
  const { rowCount } = await db.query(
    `INSERT INTO entitlements (user_id, product_id, transaction_id, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO UPDATE SET expires_at = excluded.expires_at
     WHERE entitlements.user_id = excluded.user_id`,
    [userId, productId, transactionId, expiresAt],
  );
  return rowCount === 1;
}
