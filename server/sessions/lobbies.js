import { AppError } from '../../rules/errors.js';
import { getDeckSetup } from '../../rules/sessions.js';
import { requirePartnerId } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { lockUser } from '../people/queries.js';
import { insertWithUniqueCode } from '../platform/codes.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireSessionAllowance } from './dailyLimit.js';
import { listOpenRepeats, listPlayedGroups } from './groupQueries.js';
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
  findOpenNextSessionId,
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

async function lockFinishedSession(db, sessionId, participantId) {
  const session = await lockSession(db, sessionId);
  requireParticipant(session, participantId);
  requireFinishedSession(session);
  return session;
}

/** "20 more": the first participant to ask opens the next lobby, and the others join it. */
export async function continueSession(context, sessionId, userId) {
  const nextSessionId = await runTransaction(context.db, async (db) => {
    const previous = await lockFinishedSession(db, sessionId, userId);
    const openSessionId = await findOpenNextSessionId(db, sessionId);
    if (openSessionId) return openSessionId;

    const inviteeIds = previous.participants.map((participant) => participant.id);
    const setup = { ...previous, previousSessionId: sessionId, inviteeIds };
    return openLobby(db, userId, setup, context.clock.now());
  });
  return joinSession(context, nextSessionId, { userId, isConnected: false });
}

/** "Again": a lobby with a finished session's setup and people. Whoever asks second joins it. */
export async function repeatSession(context, sessionId, userId) {
  const lobbyId = await runTransaction(context.db, async (db) => {
    const now = context.clock.now();
    const previous = await lockFinishedSession(db, sessionId, userId);
    const repeats = await listOpenRepeats(db, userId, sessionId);
    const openRepeat = repeats.find((session) => !isExpired(session, now));
    if (openRepeat) return openRepeat.id;

    const [{ companions }] = await listPlayedGroups(db, userId, { sessionId, limit: 1 });
    const inviteeIds = companions.map((companion) => companion.id);
    const kind = (await isCoupleWithPass(db, userId, inviteeIds, now)) ? 'couple' : 'friends';
    const setup = { ...getDeckSetup(previous), kind, inviteeIds, repeatedSessionId: sessionId };
    return openLobby(db, userId, setup, now);
  });
  return joinSession(context, lobbyId, { userId, isConnected: false });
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
