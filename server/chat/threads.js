import { AppError } from '../../rules/errors.js';
import { runTransaction } from '../database/pool.js';
import { buildPage } from '../http/pagination.js';
import { getProfile } from '../people/actions.js';
import { listRelations } from '../people/queries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { listLastMessages } from './messageQueries.js';
import {
  advanceReadMark,
  findDirectThreadId,
  findReadableThread,
  insertThreadMember,
  listThreads,
  upsertDirectThread,
} from './threadQueries.js';

export async function requireReadableThread(db, viewerId, threadId) {
  const thread = await findReadableThread(db, viewerId, threadId);
  if (!thread) throw new AppError('not_found', "We couldn't find that conversation.");
  return thread;
}

export async function requireContact(db, userId, otherId) {
  const relations = await listRelations(db, userId, otherId);
  if (relations.length > 0) return;
  throw new AppError(
    'forbidden',
    'You can only message matches, your partner, Tribe mates and people from your sessions.',
  );
}

export async function getThreadPage(db, viewerId, { cursor, limit }) {
  const threads = await listThreads(db, viewerId, { beforeMessageId: cursor, limit: limit + 1 });
  const threadIds = threads.map((thread) => thread.id);
  const lastMessages = await listLastMessages(db, viewerId, threadIds);
  const rows = threads.map((thread) => ({
    ...thread,
    lastMessage: lastMessages.find((message) => message.threadId === thread.id) ?? null,
  }));
  return buildPage(rows, limit, (thread) => thread.lastMessageId);
}

async function createDirectThread(db, userId, otherId) {
  await requireContact(db, userId, otherId);
  const threadId = await upsertDirectThread(db, userId, otherId);
  await insertThreadMember(db, threadId, userId);
  await insertThreadMember(db, threadId, otherId);
  return threadId;
}

/** An existing thread still opens after its users have stopped being contacts. */
export function openDirectThread({ db: pool, clock }, userId, otherId) {
  return runTransaction(pool, async (db) => {
    const other = await getProfile(db, userId, otherId, clock.now());
    const threadId =
      (await findDirectThreadId(db, userId, other.id)) ??
      (await createDirectThread(db, userId, other.id));
    return requireReadableThread(db, userId, threadId);
  });
}

export function markThreadRead({ db: pool }, userId, threadId, messageId) {
  return runTransaction(pool, async (db) => {
    await requireReadableThread(db, userId, threadId);
    await advanceReadMark(db, userId, threadId, messageId);
    await notifyUsers(db, [userId], { type: 'threadRead', threadId });
  });
}
