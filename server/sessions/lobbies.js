import { AppError } from '../../rules/errors.js';
import { getDeckSetup } from '../../rules/sessions.js';
import { requirePartnerId } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { filterAvailableUserIds, lockUser } from '../people/queries.js';
import { insertWithUniqueCode } from '../platform/codes.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireSessionAllowance } from './dailyLimit.js';
import { listOpenNextSessions } from './groupQueries.js';
import { isCoupleWithPass } from './groups.js';
import {
  isExpired,
  requireFinishedSession,
  requireHost,
  requireOpenSession,
  requireParticipant,
} from './guards.js';
import { sendInvitations } from './invitations.js';
import { joinSession } from './joining.js';
import { insertParticipant } from './participantQueries.js';
import {
  findSession,
  insertSession,
  listOpenCoupleSessions,
  lockSession,
  touchSession,
  updateDeckSetup,
} from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

async function insertLobby(db, hostId, setup, now) {
  await requireSessionAllowance(db, hostId, now);
  const { id } = await insertWithUniqueCode((code) =>
    insertSession(db, { code, hostId, setup, now }),
  );
  await insertParticipant(db, id, hostId, { isConnected: false, now });
  await sendInvitations(db, await findSession(db, id), hostId, setup.inviteeIds, now);
  await notifyUsers(db, [hostId], SESSION_LIST_CHANGED);
  return id;
}

/** Returns the id of a new lobby. A couple has one open session, so it may return that one's. */
async function openLobby(db, userId, setup, now) {
  if (setup.kind !== 'couple') return insertLobby(db, userId, setup, now);

  const partnerId = await requirePartnerId(db, userId, now);
  for (const id of [userId, partnerId].sort()) await lockUser(db, id);
  const sessions = await listOpenCoupleSessions(db, userId);
  const openSession = sessions.find((session) => !isExpired(session, now));
  return openSession?.id ?? insertLobby(db, userId, { ...setup, inviteeIds: [partnerId] }, now);
}

export async function createSession(context, userId, setup, idempotencyKey) {
  const sessionId = await runIdempotentTransaction(context, idempotencyKey, (db) =>
    openLobby(db, userId, setup, context.clock.now()),
  );
  return setup.kind === 'couple'
    ? joinSession(context, sessionId, { userId, isConnected: false })
    : findSession(context.db, sessionId);
}

/**
 * The first participant of a finished session to ask opens a lobby with its setup and people, and
 * the others join that one. `chooseKind(db, previous, inviteeIds)` returns a new lobby's kind.
 */
async function joinNextSession(context, sessionId, userId, chooseKind) {
  const nextSessionId = await runTransaction(context.db, async (db) => {
    const now = context.clock.now();
    const previous = await lockSession(db, sessionId);
    requireParticipant(previous, userId);
    requireFinishedSession(previous);
    const sessions = await listOpenNextSessions(db, userId, sessionId);
    const openSession = sessions.find((session) => !isExpired(session, now));
    if (openSession) return openSession.id;

    const otherIds = previous.participants.map(({ id }) => id).filter((id) => id !== userId);
    const inviteeIds = await filterAvailableUserIds(db, userId, otherIds);
    const kind = await chooseKind(db, previous, inviteeIds);
    const setup = { ...getDeckSetup(previous), kind, inviteeIds, previousSessionId: sessionId };
    return openLobby(db, userId, setup, now);
  });
  return joinSession(context, nextSessionId, { userId, isConnected: false });
}

/** "20 more" keeps the session's kind. */
export function continueSession(context, sessionId, userId) {
  return joinNextSession(context, sessionId, userId, (_db, previous) => previous.kind);
}

/** "Again" can come weeks later, so its kind follows the current link and Couple Pass. */
export function repeatSession(context, sessionId, userId) {
  return joinNextSession(context, sessionId, userId, async (db, _previous, inviteeIds) =>
    (await isCoupleWithPass(db, userId, inviteeIds, context.clock.now())) ? 'couple' : 'friends',
  );
}

export function changeDeckSetup(context, sessionId, userId, setup) {
  return changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    requireHost(session, userId);
    requireOpenSession(session, now);
    if (session.state !== 'lobby') throw new AppError('conflict', 'The films are already dealt.');
    await updateDeckSetup(db, sessionId, setup);
    await touchSession(db, sessionId, now);
    return { events: [SESSION_CHANGED] };
  });
}
