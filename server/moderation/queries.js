export async function makeModerator(db, userId) {
  await db.query('UPDATE users SET is_moderator = true WHERE id = $1', [userId]);
}
