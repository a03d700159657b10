/** Writes the status alone, without the side effects of a suspension or a deletion request. */
export function setUserStatus(db, user, status) {
  return db.query('UPDATE users SET status = $2 WHERE id = $1', [user.id, status]);
}
