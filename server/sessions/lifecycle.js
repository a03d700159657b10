import { AppError } from '../../rules/errors.js';
import {
  findParticipant,
  getDeckSetup,
  isSessionOpen,
  MIN_PARTICIPANTS,
} from '../../rules/sessions.js';
import { requirePartnerId } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { dealDeck } from '../decks/dealDeck.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { insertWithUniqueCode } from '../platform/codes.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, finishSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireSessionAllowance } from './dailyLimit.js';
import {
  requireFinishedSession,
  requireHost,
  requireOpenSession,
  requireParticipant,
} from './guards.js';
import { sendInvitations } from './invitations.js';
import { joinSession } from './joining.js';
import { insertParticipant } from './participantQueries.js';
import { storeChosenPick } from './pick.js';
import {
  findOpenNextSessionId,
  findSession,
  insertSession,
  lockSession,
  markSessionActive,
  markSessionExpired,
  touchSession,
  updateDeckSetup,
} from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

/** Returns the new session's id. */
async function openLobby(db, hostId, setup, now) {
  const inviteeIds =
    setup.kind === 'couple' ? [await requirePartnerId(db, hostId, now)] : setup.inviteeIds;
  await requireSessionAllowance(db, hostId, now);

  const { id } = await insertWithUniqueCode((code) =>
    insertSession(db, { code, hostId, setup, now }),
  );
  await insertParticipant(db, id, hostId, { isConnected: false, now });
  await sendInvitations(db, await findSession(db, id), hostId, inviteeIds, now);
  await notifyUsers(db, [hostId], SESSION_LIST_CHANGED);
  return id;
}

export async function createSession(context, hostId, setup, idempotencyKey) {
  const sessionId = await runIdempotentTransaction(context, idempotencyKey, (db) =>
    openLobby(db, hostId, setup, context.clock.now()),
  );
  return findSession(context.db, sessionId);
}

/** "20 more": the first participant to ask opens the next lobby, and the others join it. */
export async function continueSession(context, sessionId, userId) {
  const nextSessionId = await runTransaction(context.db, async (db) => {
    const previous = await lockSession(db, sessionId);
    requireParticipant(previous, userId);
    requireFinishedSession(previous);
    const openSessionId = await findOpenNextSessionId(db, sessionId);
    if (openSessionId) return openSessionId;

    const inviteeIds = previous.participants.map((participant) => participant.id);
    const setup = { ...previous, previousSessionId: sessionId, inviteeIds };
    return openLobby(db, userId, setup, context.clock.now());
  });
  return joinSession(context, nextSessionId, { userId, isConnected: false });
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

async function requireStartingParticipants(db, session, now) {
  if (session.kind === 'couple') {
    const partnerId = await requirePartnerId(db, session.hostId, now);
    if (!findParticipant(session, partnerId)) {
      throw new AppError('conflict', 'Wait for your partner to join.');
    }
  }
  if (session.participants.length < MIN_PARTICIPANTS) {
    throw new AppError('conflict', 'A session needs at least two people.');
  }
}

async function dealSessionDeck(db, context, session) {
  const { previousSessionId } = session;
  const previous = previousSessionId && (await findSession(db, previousSessionId));
  const deck = await dealDeck(db, context, {
    userIds: session.participants.map((participant) => participant.id),
    ...getDeckSetup(session),
    excludedFilmIds: previous?.filmIds ?? [],
  });
  if (deck.filmIds.length === 0) {
    throw new AppError('conflict', 'No films are left that fit. Change the setup to wider limits.');
  }
  return deck;
}

export function startSession(context, sessionId, userId) {
  return changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    requireHost(session, userId);
    requireOpenSession(session, now);
    if (session.state === 'active') return null;
    await requireStartingParticipants(db, session, now);
    await markSessionActive(db, sessionId, await dealSessionDeck(db, context, session), now);

    // Someone who is elsewhere in the app has 60 seconds to come back to the room.
    const awayIds = session.participants
      .filter(({ isConnected }) => !isConnected)
      .map(({ id }) => id);
    await notifyUsers(db, awayIds, { type: 'sessionStarted', sessionId, code: session.code });
    return { events: [SESSION_CHANGED] };
  });
}

/** Finishes an active session, with any `preferredFilmId` as its chosen pick, or cancels a lobby. */
export function endSession(context, sessionId, userId, preferredFilmId) {
  return changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    requireHost(session, userId);
    if (!isSessionOpen(session)) return null;
    if (session.state === 'lobby') {
      await markSessionExpired(db, sessionId, now);
      return { events: [SESSION_CHANGED] };
    }
    const finished = await finishSession(db, session, now, preferredFilmId);
    const isChosen = finished.results.pick === preferredFilmId;
    // Rooms add sessionFinished to the events of whichever change finishes a session.
    return {
      events: [],
      session: isChosen ? await storeChosenPick(db, finished, preferredFilmId, now) : finished,
    };
  });
}
