import { MAX_UNREAD_COUNT } from '../../rules/chat.js';
import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';
import { buildVisibleMessagesSql } from './messageQueries.js';

// The threads that user $1 may read: a direct thread is hidden while its other user is.
const READABLE_THREADS_SQL = `
  FROM thread_members members
  JOIN threads ON threads.id = members.thread_id
  LEFT JOIN users others
    ON others.id = CASE WHEN threads.user_a = $1 THEN threads.user_b ELSE threads.user_a END
  WHERE members.user_id = $1 AND (others.id IS NULL OR ${buildVisibleSql('others', '$1')})`;

const UNREAD_COUNT_SQL = `(
  SELECT count(*)::integer FROM (
    SELECT ${buildVisibleMessagesSql('$1')}
      AND messages.thread_id = threads.id AND messages.id > members.last_read_message_id
    ORDER BY messages.id LIMIT ${MAX_UNREAD_COUNT}
  ) unread
)`;

const THREAD_COLUMNS_SQL = `
  threads.id,
  threads.last_message_id AS "lastMessageId",
  CASE WHEN others.id IS NOT NULL THEN ${buildUserSummarySql('others')} END AS user,
  (
    SELECT json_build_object('id', tribes.id::text, 'name', tribes.name)
    FROM tribes WHERE tribes.thread_id = threads.id
  ) AS tribe,
  ${UNREAD_COUNT_SQL} AS "unreadCount"`;

/** Returns the threads whose last message has an id below `beforeMessageId`, newest first. */
export async function listThreads(db, viewerId, { beforeMessageId, limit }) {
  const { rows } = await db.query(
    `SELECT ${THREAD_COLUMNS_SQL} ${READABLE_THREADS_SQL}
       AND threads.last_message_id > 0 AND ($2::bigint IS NULL OR threads.last_message_id < $2)
     ORDER BY threads.last_message_id DESC LIMIT $3`,
    [viewerId, beforeMessageId, limit],
  );
  return rows;
}

export async function findReadableThread(db, viewerId, threadId) {
  const { rows } = await db.query({
    name: 'find-readable-thread',
    text: `SELECT ${THREAD_COLUMNS_SQL} ${READABLE_THREADS_SQL} AND threads.id = $2`,
    values: [viewerId, threadId],
  });
  return rows[0];
}

export async function countUnreadThreads(db, viewerId) {
  const { rows } = await db.query(
    `WITH changed AS MATERIALIZED (
       SELECT ${UNREAD_COUNT_SQL} AS unread_count ${READABLE_THREADS_SQL}
         AND threads.last_message_id > members.last_read_message_id
     )
     SELECT count(*)::integer FROM (SELECT FROM changed WHERE unread_count > 0 LIMIT $2) unread`,
    [viewerId, MAX_UNREAD_COUNT],
  );
  return rows[0].count;
}

export async function findDirectThreadId(db, userId, otherId) {
  const { rows } = await db.query(
    `SELECT id FROM threads
     WHERE user_a = least($1::bigint, $2::bigint) AND user_b = greatest($1, $2)`,
    [userId, otherId],
  );
  return rows[0]?.id;
}

/** Returns the id of the two users' thread, which it creates if there is none. */
export async function upsertDirectThread(db, userId, otherId) {
  const { rows } = await db.query(
    `INSERT INTO threads (user_a, user_b) VALUES (least($1::bigint, $2::bigint), greatest($1, $2))
     ON CONFLICT (user_a, user_b) DO UPDATE SET last_message_id = threads.last_message_id
     RETURNING id`,
    [userId, otherId],
  );
  return rows[0].id;
}

export async function insertGroupThread(db) {
  const { rows } = await db.query('INSERT INTO threads DEFAULT VALUES RETURNING id');
  return rows[0].id;
}

export async function deleteThread(db, threadId) {
  await db.query('DELETE FROM threads WHERE id = $1', [threadId]);
}

/** Serialises a thread's new messages with each other and with the removal of its members. */
export async function lockThread(db, threadId) {
  await db.query('SELECT FROM threads WHERE id = $1 FOR NO KEY UPDATE', [threadId]);
}

export async function listThreadMemberIds(db, threadId) {
  const { rows } = await db.query('SELECT user_id FROM thread_members WHERE thread_id = $1', [
    threadId,
  ]);
  return rows.map((row) => row.user_id);
}

/** A new member can read the earlier messages, but none of them counts as unread. */
export async function insertThreadMember(db, threadId, userId) {
  await db.query(
    `INSERT INTO thread_members (thread_id, user_id, last_read_message_id)
     SELECT id, $2, last_message_id FROM threads WHERE id = $1
     ON CONFLICT DO NOTHING`,
    [threadId, userId],
  );
}

export async function deleteThreadMember(db, threadId, userId) {
  await lockThread(db, threadId);
  await db.query('DELETE FROM thread_members WHERE thread_id = $1 AND user_id = $2', [
    threadId,
    userId,
  ]);
}

/** The read mark never moves back, nor past the thread's last message. */
export async function advanceReadMark(db, userId, threadId, messageId) {
  await db.query(
    `UPDATE thread_members
     SET last_read_message_id = greatest(last_read_message_id, least($3, threads.last_message_id))
     FROM threads WHERE threads.id = $2 AND thread_id = $2 AND user_id = $1`,
    [userId, threadId, messageId],
  );
}
