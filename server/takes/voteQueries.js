/** Repeating a vote changes nothing, so it does not make the vote recent again. */
export async function upsertTakeVote(db, { takeId, userId, value, votedAt }) {
  await db.query(
    `INSERT INTO take_votes (take_id, user_id, value, voted_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (take_id, user_id) DO UPDATE SET value = $3, voted_at = $4, is_recent = true
     WHERE take_votes.value <> $3`,
    [takeId, userId, value, votedAt],
  );
}

export async function deleteTakeVote(db, takeId, userId) {
  await db.query('DELETE FROM take_votes WHERE take_id = $1 AND user_id = $2', [takeId, userId]);
}

/** Clears `is_recent` on up to `limit` votes from before `cutoff`, and returns their count. */
export async function clearRecentVotes(db, cutoff, limit) {
  const { rowCount } = await db.query(
    `UPDATE take_votes SET is_recent = false
     WHERE (take_id, user_id) IN (
       SELECT take_id, user_id FROM take_votes WHERE is_recent AND voted_at < $1
       ORDER BY voted_at LIMIT $2 FOR UPDATE SKIP LOCKED
     )`,
    [cutoff, limit],
  );
  return rowCount;
}
