/**
 * Serialises the writers of `matches` across servers until the transaction ends. Two rescorings
 * that overlapped could commit a pair's older score last.
 */
export async function lockMatches(db) {
  // The two-key form cannot collide with the locks that swipes take by user id.
  await db.query(`SELECT pg_advisory_xact_lock('matches'::regclass::integer, 0)`);
}

/** Queues a rescoring of each user, which runs after `db` commits. */
export async function requestRescoring(db, userIds) {
  await db.query('INSERT INTO rescoring_requests (user_id) SELECT unnest($1::bigint[])', [userIds]);
}

export async function findNextQueuedUserId(db, excludedIds) {
  const { rows } = await db.query(
    'SELECT user_id FROM rescoring_requests WHERE user_id <> ALL($1) ORDER BY id LIMIT 1',
    [excludedIds],
  );
  return rows[0]?.user_id;
}

export async function deleteRescoringRequests(db, userId) {
  await db.query('DELETE FROM rescoring_requests WHERE user_id = $1', [userId]);
}

/** True if the user is queued, or has swiped since their last rescoring. */
export async function hasStaleMatches(db, userId) {
  const { rows } = await db.query({
    name: 'has-stale-matches',
    text: `
      SELECT EXISTS (SELECT FROM rescoring_requests WHERE user_id = $1) OR EXISTS (
        SELECT FROM taste_profiles LEFT JOIN match_states USING (user_id)
        WHERE user_id = $1 AND change_count > coalesce(scored_change_count, 0)
      ) AS "isStale"`,
    values: [userId],
  });
  return rows[0].isStale;
}

export async function saveScoredChangeCount(db, userId, changeCount) {
  await db.query(
    `INSERT INTO match_states (user_id, scored_change_count) VALUES ($1, $2)
     ON CONFLICT (user_id) DO UPDATE SET scored_change_count = $2`,
    [userId, changeCount],
  );
}

/** Returns the users whom `userId` has blocked or is blocked by. */
export async function listBlockedIds(db, userId) {
  const { rows } = await db.query(
    `SELECT blocked_id AS id FROM blocks WHERE blocker_id = $1
     UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = $1`,
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function listStoredMatches(db, userId) {
  const { rows } = await db.query(
    `SELECT other_id AS "otherId", score, overlap,
       is_kept_by_user AS "isKeptByUser", is_kept_by_other AS "isKeptByOther"
     FROM match_pairs WHERE user_id = $1`,
    [userId],
  );
  return rows;
}

/** Takes matches in the shape that listStoredMatches() returns. */
export async function upsertMatches(db, userId, matches) {
  await db.query(
    `INSERT INTO matches (user_a, user_b, score, overlap, is_kept_by_a, is_kept_by_b)
     SELECT least($1, "otherId"), greatest($1, "otherId"), score, overlap,
       CASE WHEN $1 < "otherId" THEN "isKeptByUser" ELSE "isKeptByOther" END,
       CASE WHEN $1 < "otherId" THEN "isKeptByOther" ELSE "isKeptByUser" END
     FROM json_to_recordset($2) AS pair ("otherId" bigint, score double precision, overlap integer,
       "isKeptByUser" boolean, "isKeptByOther" boolean)
     ON CONFLICT (user_a, user_b) DO UPDATE
     SET score = excluded.score, overlap = excluded.overlap,
       is_kept_by_a = excluded.is_kept_by_a, is_kept_by_b = excluded.is_kept_by_b`,
    [userId, JSON.stringify(matches)],
  );
}

export async function deleteMatches(db, userId, otherIds) {
  await db.query(
    `DELETE FROM matches USING unnest($2::bigint[]) other_id
     WHERE user_a = least($1, other_id) AND user_b = greatest($1, other_id)`,
    [userId, otherIds],
  );
}
