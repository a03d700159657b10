// The reports on deleted takes that user $1 wrote about film $2.
const ORPHANED_REPORTS_SQL = `
  FROM reports
  WHERE reported_user_id = $1 AND take_snapshot ->> 'filmId' = $2
    AND NOT EXISTS (SELECT FROM takes WHERE takes.id = target_id)`;

/** Leaves out people with a dismissed report on the take, who could otherwise undo the dismissal. */
export async function countOpenReporters(db, { id, userId }) {
  const { rowCount } = await db.query(
    `SELECT FROM reports WHERE reported_user_id = $1 AND target_type = 'take' AND target_id = $2
     GROUP BY reporter_id HAVING bool_and(state = 'open')`,
    [userId, id],
  );
  return rowCount;
}

/** True if a moderator hid an identical take, which its author has since deleted. */
export async function hasActionedCopy(db, { userId, filmId, text }) {
  const { rowCount } = await db.query(
    `SELECT ${ORPHANED_REPORTS_SQL} AND state = 'actioned' AND take_snapshot ->> 'text' = $3`,
    [userId, filmId, text],
  );
  return rowCount > 0;
}

/** Moves the open reports on the author's deleted takes to this one, at most one per reporter. */
export async function moveOrphanedReports(db, { id, userId, filmId }) {
  await db.query(
    `UPDATE reports SET target_id = $3 WHERE state = 'open' AND id IN (
       SELECT min(id) ${ORPHANED_REPORTS_SQL} AND state = 'open' GROUP BY reporter_id
     )`,
    [userId, filmId, id],
  );
}
