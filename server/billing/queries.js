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

/** Returns the ids of those whom an entitlement covered that expired in the given interval. */
export async function listUserIdsWithExpiredPlan(db, { after, until }) {
  const { rows } = await db.query(
    `WITH expired AS (SELECT * FROM entitlements WHERE expires_at > $1 AND expires_at <= $2)
     SELECT user_id FROM expired
     UNION SELECT partner_id FROM expired JOIN partners USING (user_id) WHERE product_id = 'couple'`,
    [after, until],
  );
  return rows.map((row) => row.user_id);
}
