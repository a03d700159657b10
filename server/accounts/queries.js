export async function upsertSignInCode(db, { email, codeHash, expiresAt }) {
  await db.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (email, code_hash) DO UPDATE SET expires_at = $3, attempt_count = 0`,
    [email, codeHash, expiresAt],
  );
}

/** Counts one attempt on each of the address's live codes, and returns whether one matches. */
export async function attemptSignInCode(db, { email, codeHash, maxAttempts, now }) {
  const { rows } = await db.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND attempt_count < $3 AND expires_at > $4
     RETURNING code_hash = $2 AS "isCorrect", attempt_count < $3 AS "canRetry"`,
    [email, codeHash, maxAttempts, now],
  );
  return {
    isCorrect: rows.some((row) => row.isCorrect),
    canRetry: rows.some((row) => row.canRetry),
  };
}

/** Returns the number of attempts that were made on the code. */
export async function deleteSignInCode(db, email, codeHash) {
  const { rows } = await db.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2 RETURNING attempt_count',
    [email, codeHash],
  );
  return rows[0]?.attempt_count;
}

/** Returns the id of the user with `email`. Creates one if there is none, or `email` is null. */
export async function upsertUserByEmail(db, email, now) {
  const { rows } = await db.query(
    `INSERT INTO users (email, created_at) VALUES ($1, $2)
     ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
     RETURNING id`,
    [email, now],
  );
  return rows[0].id;
}

export async function findUser(db, userId) {
  const { rows } = await db.query(
    `SELECT id, email, handle, genres, status, photo_url AS "photoUrl", banner_url AS "bannerUrl",
       pinned_take_id AS "pinnedTakeId", is_moderator AS "isModerator", created_at AS "createdAt",
       is_guest AS "isGuest", guest_name AS name
     FROM users WHERE id = $1`,
    [userId],
  );
  return rows[0];
}

/** An undefined field keeps its value, and null clears a photo. */
export async function updateUser(db, userId, { handle, genres, photoUrl, bannerUrl }) {
  await db.query(
    `UPDATE users SET
       handle = coalesce($2, handle),
       guest_name = CASE WHEN $2 IS NULL THEN guest_name END,
       genres = coalesce($3, genres),
       photo_url = CASE WHEN $4 THEN $5 ELSE photo_url END,
       banner_url = CASE WHEN $6 THEN $7 ELSE banner_url END
     WHERE id = $1`,
    [userId, handle, genres, photoUrl !== undefined, photoUrl, bannerUrl !== undefined, bannerUrl],
  );
}

export async function findPurgeTime(db, userId) {
  const { rows } = await db.query(
    'SELECT purge_at AS "purgeAt" FROM deletion_requests WHERE user_id = $1',
    [userId],
  );
  return rows[0]?.purgeAt;
}

export async function insertToken(db, { userId, tokenHash, expiresAt }) {
  await db.query('INSERT INTO tokens (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
    userId,
    tokenHash,
    expiresAt,
  ]);
}

export async function findUserByToken(db, tokenHash, now) {
  const { rows } = await db.query({
    name: 'find-user-by-token',
    text: `
      SELECT users.id, users.handle, users.is_moderator AS "isModerator",
        users.is_guest AS "isGuest", tokens.id AS "tokenId"
      FROM tokens JOIN users ON users.id = tokens.user_id
      WHERE token_hash = $1 AND expires_at > $2 AND users.status = 'active'`,
    values: [tokenHash, now],
  });
  return rows[0];
}

export async function listExistingTokenIds(db, tokenIds) {
  const { rows } = await db.query('SELECT id FROM tokens WHERE id = ANY($1)', [tokenIds]);
  return rows.map((row) => row.id);
}

/** Deletes one token of a user, or all of them if `tokenId` is null. */
export async function deleteTokens(db, userId, tokenId) {
  await db.query('DELETE FROM tokens WHERE user_id = $1 AND ($2::bigint IS NULL OR id = $2)', [
    userId,
    tokenId,
  ]);
}

export async function deleteExpiredCredentials(db, now) {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM sign_in_nonces WHERE expires_at <= $1', [now]);
  await db.query('DELETE FROM tokens WHERE expires_at <= $1', [now]);
}
