import { AppError } from '../../rules/errors.js';
import { runTransaction } from '../database/pool.js';
import { buildPage } from '../http/pagination.js';
import { hidePhotos, requireOwnPhoto, restorePhoto } from '../photos/actions.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { publishMessage } from './delivery.js';
import {
  findMessageIdByClientId,
  findReadableMessage,
  insertMessage,
  listMessages,
  markMessageHidden,
  markMessageVisible,
} from './messageQueries.js';
import { advanceReadMark, listThreadMemberIds, lockThread } from './threadQueries.js';
import { requireContact, requireReadableThread } from './threads.js';

export async function getMessagePage(db, viewerId, threadId, { cursor, limit }) {
  await requireReadableThread(db, viewerId, threadId);
  const rows = await listMessages(db, viewerId, threadId, { beforeId: cursor, limit: limit + 1 });
  return buildPage(rows, limit, (message) => message.id);
}

async function storeMessage(db, senderId, thread, draft, now) {
  const isFirstDirectMessage = thread.user !== null && thread.lastMessageId === '0';
  if (isFirstDirectMessage) await requireContact(db, senderId, thread.user.id);
  if (draft.photoUrl) await requireOwnPhoto(db, senderId, draft.photoUrl);
  const messageId = await insertMessage(db, senderId, draft, now);
  await advanceReadMark(db, senderId, thread.id, messageId);
  await publishMessage(db, messageId);
  return messageId;
}

/** Returns the stored message. A draft whose `clientId` is already stored changes nothing. */
export function sendMessage({ db: pool, clock }, senderId, draft) {
  return runTransaction(pool, async (db) => {
    await lockThread(db, draft.threadId);
    const thread = await requireReadableThread(db, senderId, draft.threadId);
    const messageId =
      (await findMessageIdByClientId(db, senderId, draft)) ??
      (await storeMessage(db, senderId, thread, draft, clock.now()));
    const message = await findReadableMessage(db, senderId, messageId);
    if (!message) throw new AppError('forbidden', 'That message has been removed.');
    return message;
  });
}

/** Hides a message and its photo from everyone, and takes it out of open chats. */
export async function hideMessage(db, messageId) {
  const message = await markMessageHidden(db, messageId);
  if (!message) return;
  const { threadId, photoUrl } = message;
  if (photoUrl) await hidePhotos(db, [photoUrl]);
  const memberIds = await listThreadMemberIds(db, threadId);
  await notifyUsers(db, memberIds, { type: 'messageHidden', threadId, messageId });
}

/** Reverses hideMessage(). Returns false if the message was not hidden. */
export async function restoreMessage(db, messageId) {
  const message = await markMessageVisible(db, messageId);
  if (!message) return false;
  if (message.photoUrl) await restorePhoto(db, message.photoUrl);
  await notifyUsers(db, await listThreadMemberIds(db, message.threadId), { type: 'resync' });
  return true;
}
