export async function makeModerator(db, userId) {
  await db.query('UPDATE users SET is_moderator = true WHERE id = $1', [userId]);
}

/** Serialises the reports and decisions about one target until the transaction ends. */
export async function lockTarget(db, { targetType, targetId }) {
  await db.query('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    `reported ${targetType}`,
    targetId,
  ]);
}

/** Does nothing if the reporter already has an open report on the target. */
export async function insertReport(db, report) {
  const { reporterId, targetType, targetId, reportedUserId, reason, createdAt } = report;
  await db.query(
    `INSERT INTO reports (
       reporter_id, target_type, target_id, reported_user_id, reason, created_at, take_snapshot
     ) VALUES (
       $1, $2, $3, $4, $5, $6,
       (SELECT snapshot FROM take_snapshots WHERE $2 = 'take' AND take_id = $3)
     ) ON CONFLICT DO NOTHING`,
    [reporterId, targetType, targetId, reportedUserId, reason, createdAt],
  );
}

/** Moves a target's open reports to `state`. Returns the reported user's id, if there were any. */
export async function closeReports(db, { targetType, targetId }, state) {
  const { rows } = await db.query(
    `UPDATE reports SET state = $3 WHERE target_type = $1 AND target_id = $2 AND state = 'open'
     RETURNING reported_user_id AS "reportedUserId"`,
    [targetType, targetId, state],
  );
  return rows[0]?.reportedUserId;
}

/** Leaves an account that awaits deletion as it is, so that its purge still runs. */
export async function markUserSuspended(db, userId) {
  await db.query(`UPDATE users SET status = 'suspended' WHERE id = $1 AND status = 'active'`, [
    userId,
  ]);
}
