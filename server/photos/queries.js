export async function insertPhoto(db, { url, userId, image, now }) {
  await db.query('INSERT INTO photos (url, user_id, image, created_at) VALUES ($1, $2, $3, $4)', [
    url,
    userId,
    image,
    now,
  ]);
}

export async function findVisibleImage(db, url) {
  const { rows } = await db.query(
    `SELECT image FROM photos JOIN users ON users.id = photos.user_id
     WHERE url = $1 AND NOT is_hidden AND users.status = 'active'`,
    [url],
  );
  return rows[0]?.image;
}

/** Returns whether the user has this photo, which can then be neither hidden nor deleted. */
export async function lockOwnPhoto(db, userId, url) {
  const { rowCount } = await db.query(
    'SELECT FROM photos WHERE url = $2 AND user_id = $1 AND NOT is_hidden FOR SHARE',
    [userId, url],
  );
  return rowCount > 0;
}

export async function markPhotosHidden(db, urls) {
  await db.query(
    `UPDATE photos SET is_hidden = true,
       was_avatar = EXISTS (SELECT FROM users WHERE photo_url = url),
       was_banner = EXISTS (SELECT FROM users WHERE banner_url = url)
     WHERE url = ANY($1) AND NOT is_hidden`,
    [urls],
  );
}

/**
 * Unhides a photo, and puts it back on the profile unless a newer one has replaced it. Returns the
 * owner's id, or undefined if the photo was not hidden.
 */
export async function markPhotoVisible(db, url) {
  const { rows } = await db.query(
    `WITH photo AS (
       UPDATE photos SET is_hidden = false WHERE url = $1 AND is_hidden
       RETURNING user_id, was_avatar, was_banner
     )
     UPDATE users SET
       photo_url = coalesce(photo_url, CASE WHEN was_avatar THEN $1 END),
       banner_url = coalesce(banner_url, CASE WHEN was_banner THEN $1 END)
     FROM photo WHERE users.id = photo.user_id
     RETURNING users.id`,
    [url],
  );
  return rows[0]?.id;
}

/** Clears each avatar and banner that is one of `urls`, and returns the ids of those users. */
export async function clearProfilePhotos(db, urls) {
  const { rows } = await db.query(
    `UPDATE users SET
       photo_url = CASE WHEN photo_url = ANY($1) THEN NULL ELSE photo_url END,
       banner_url = CASE WHEN banner_url = ANY($1) THEN NULL ELSE banner_url END
     WHERE photo_url = ANY($1) OR banner_url = ANY($1)
     RETURNING id`,
    [urls],
  );
  return rows.map((row) => row.id);
}

/** Skips a hidden photo, which can be restored, and one that a running request has locked. */
export async function deleteUnusedPhotos(db, uploadedBefore) {
  await db.query(
    `DELETE FROM photos WHERE url IN (
       SELECT url FROM photos
       WHERE created_at < $1 AND NOT is_hidden
         AND NOT EXISTS (SELECT FROM users WHERE photo_url = photos.url)
         AND NOT EXISTS (SELECT FROM users WHERE banner_url = photos.url)
         AND NOT EXISTS (SELECT FROM messages WHERE photo_url = photos.url)
       FOR UPDATE SKIP LOCKED
     )`,
    [uploadedBefore],
  );
}
