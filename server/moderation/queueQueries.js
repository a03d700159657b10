import { buildUserSummarySql } from '../people/visibility.js';

const MAX_LISTED_REASONS = 10;

// A deleted take is read from its latest snapshot. `earlierTexts` are those of the deleted takes
// whose reports this one inherited.
const TAKE_CONTENT_SQL = `
  SELECT json_strip_nulls(json_build_object(
    'text', take -> 'text', 'photoUrls', '[]'::json, 'filmTitle', films.title,
    'spoiler', take -> 'spoiler', 'isHidden', takes.status = 'hidden',
    'isDeleted', CASE WHEN takes.id IS NULL THEN true END,
    'earlierTexts', (
      SELECT json_agg(DISTINCT earlier ->> 'text') FROM unnest(snapshots) earlier
      WHERE earlier -> 'text' <> take -> 'text'
    )
  ))
  FROM coalesce((SELECT snapshot FROM take_snapshots WHERE take_id = target_id), snapshots[1]) take
  JOIN films ON films.id = take ->> 'filmId'
  LEFT JOIN takes ON takes.id = target_id`;

// NULL when the target has been deleted and no snapshot of it is stored.
const CONTENT_SQL = `CASE target_type
  WHEN 'take' THEN (${TAKE_CONTENT_SQL})
  WHEN 'message' THEN (
    SELECT json_build_object('text', text, 'photoUrls', array_remove(ARRAY[photo_url], NULL))
    FROM messages WHERE messages.id = target_id
  )
  WHEN 'user' THEN json_build_object(
    'text', '@' || users.handle,
    'photoUrls', array_remove(ARRAY[users.photo_url, users.banner_url], NULL)
  )
END`;

/**
 * Returns one entry for each target with open reports, longest waiting first. Blocks do not apply,
 * or blocking the moderators would escape them.
 */
export async function listQueueEntries(db, moderatorId, { afterId, limit }) {
  const { rows } = await db.query(
    `SELECT entries.id, target_type AS "targetType", target_id AS "targetId",
       report_count AS "reportCount", reasons[1:$4] AS reasons,
       ${buildUserSummarySql('users')} AS user, ${CONTENT_SQL} AS content
     FROM (
       SELECT min(id) AS id, target_type, target_id, reported_user_id,
         count(*)::integer AS report_count,
         array_remove(array_agg(DISTINCT reason), '') AS reasons,
         array_agg(take_snapshot ORDER BY id DESC) AS snapshots
       FROM reports WHERE state = 'open' AND reported_user_id <> $1
       GROUP BY target_type, target_id, reported_user_id
     ) entries
     JOIN users ON users.id = reported_user_id
     WHERE users.status = 'active' AND ($2::bigint IS NULL OR entries.id > $2)
     ORDER BY entries.id LIMIT $3`,
    [moderatorId, afterId, limit, MAX_LISTED_REASONS],
  );
  return rows;
}
