import { buildUserSummarySql, buildVisibleSql } from '../people/visibility.js';

const MESSAGES_WITH_SENDERS_SQL = 'messages JOIN users senders ON senders.id = messages.sender_id';

const MESSAGE_COLUMNS_SQL = `
  messages.id, messages.thread_id AS "threadId", messages.sender_id AS "senderId",
  ${buildUserSummarySql('senders')} AS sender, messages.text, messages.photo_url AS "photoUrl",
  messages.sent_at AS "sentAt"`;

/** The FROM and WHERE clauses of the messages that are neither hidden nor from a hidden sender. */
export function buildVisibleMessagesSql(viewerId) {
  return `FROM ${MESSAGES_WITH_SENDERS_SQL}
    WHERE NOT messages.is_hidden AND ${buildVisibleSql('senders', viewerId)}`;
}

/** Returns a thread's messages with an id below `beforeId`, newest first. */
export async function listMessages(db, viewerId, threadId, { beforeId, limit }) {
  const { rows } = await db.query(
    `SELECT ${MESSAGE_COLUMNS_SQL} ${buildVisibleMessagesSql('$1')}
       AND messages.thread_id = $2 AND ($3::bigint IS NULL OR messages.id < $3)
     ORDER BY messages.id DESC LIMIT $4`,
    [viewerId, threadId, beforeId, limit],
  );
  return rows;
}

/** Returns the newest visible message of each of the threads that has one. */
export async function listLastMessages(db, viewerId, threadIds) {
  const { rows } = await db.query(
    `SELECT newest.* FROM unnest($2::bigint[]) requested (id), LATERAL (
       SELECT ${MESSAGE_COLUMNS_SQL} ${buildVisibleMessagesSql('$1')}
         AND messages.thread_id = requested.id
       ORDER BY messages.id DESC LIMIT 1
     ) newest`,
    [viewerId, threadIds],
  );
  return rows;
}

/** Returns a message if the viewer is in its thread and may see it. */
export async function findReadableMessage(db, viewerId, messageId) {
  const { rows } = await db.query(
    `SELECT ${MESSAGE_COLUMNS_SQL} ${buildVisibleMessagesSql('$1')}
       AND messages.id = $2
       AND EXISTS (SELECT FROM thread_members WHERE thread_id = messages.thread_id AND user_id = $1)`,
    [viewerId, messageId],
  );
  return rows[0];
}

/** Returns `{ message, recipientIds }`: the thread's members who may see the message. */
export async function findDelivery(db, messageId) {
  const { rows } = await db.query({
    name: 'find-message-delivery',
    text: `
      SELECT ${MESSAGE_COLUMNS_SQL}, ARRAY(
        SELECT members.user_id FROM thread_members members
        WHERE members.thread_id = messages.thread_id
          AND ${buildVisibleSql('senders', 'members.user_id')}
      ) AS "recipientIds"
      FROM ${MESSAGES_WITH_SENDERS_SQL}
      WHERE messages.id = $1 AND NOT messages.is_hidden`,
    values: [messageId],
  });
  return rows.map(({ recipientIds, ...message }) => ({ message, recipientIds }))[0];
}

export async function findMessageIdByClientId(db, senderId, { threadId, clientId }) {
  const { rows } = await db.query(
    'SELECT id FROM messages WHERE sender_id = $1 AND thread_id = $2 AND client_id = $3',
    [senderId, threadId, clientId],
  );
  return rows[0]?.id;
}

/** Stores a message as the last of its thread, which the caller has locked. Returns its id. */
export async function insertMessage(db, senderId, { threadId, clientId, text, photoUrl }, now) {
  const { rows } = await db.query(
    `WITH inserted AS (
       INSERT INTO messages (thread_id, sender_id, client_id, text, photo_url, sent_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id
     )
     UPDATE threads SET last_message_id = inserted.id FROM inserted WHERE threads.id = $1
     RETURNING inserted.id`,
    [threadId, senderId, clientId, text, photoUrl, now],
  );
  return rows[0].id;
}

/** Returns the message's `{ threadId, photoUrl }`, or undefined if it no longer exists. */
export async function markMessageHidden(db, messageId) {
  const { rows } = await db.query(
    `UPDATE messages SET is_hidden = true WHERE id = $1
     RETURNING thread_id AS "threadId", photo_url AS "photoUrl"`,
    [messageId],
  );
  return rows[0];
}

/** Returns the message's `{ threadId, photoUrl }`, or undefined if it was not hidden. */
export async function markMessageVisible(db, messageId) {
  const { rows } = await db.query(
    `UPDATE messages SET is_hidden = false WHERE id = $1 AND is_hidden
     RETURNING thread_id AS "threadId", photo_url AS "photoUrl"`,
    [messageId],
  );
  return rows[0];
}
