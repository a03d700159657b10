import { AppError } from '../../rules/errors.js';
import {
  DROP_TIMEOUT_MS,
  findParticipant,
  getDeckSetup,
  isSessionOpen,
  MIN_PARTICIPANTS,
} from '../../rules/sessions.js';
import { requirePartnerId } from '../couples/actions.js';
import { dealDeck, previewDeck } from '../decks/dealDeck.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, finishSession } from './changeSession.js';
import { requireSessionAllowance } from './dailyLimit.js';
import { requireHost, requireOpenSession, requireParticipant } from './guards.js';
import { storeChosenPick } from './pick.js';
import { findSession, markSessionActive, markSessionExpired } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';
import { clearOrphanedChoices } from './viewings/actions.js';

/** Only the host may start, unless the host has been away for DROP_TIMEOUT_MS of uptime. */
function requireStarter({ uptimeMonitor }, session, userId, now) {
  requireParticipant(session, userId);
  const { hasTimedOut, isConnected, seenAt } = findParticipant(session, session.hostId);
  const awayMs = isConnected ? 0 : Math.min(now - new Date(seenAt), uptimeMonitor.getUptimeMs(now));
  if (!hasTimedOut && awayMs < DROP_TIMEOUT_MS) requireHost(session, userId);
}

async function requireStartingParticipants(db, session, starterId, now) {
  if (session.kind === 'couple') {
    const partnerId = await requirePartnerId(db, session.hostId, now);
    if (!findParticipant(session, partnerId)) {
      throw new AppError('conflict', 'Wait for your partner to join.');
    }
  }
  if (session.participants.length < MIN_PARTICIPANTS) {
    throw new AppError('conflict', 'A session needs at least two people.');
  }
  // A fixed order keeps two starts with the same users from deadlocking.
  for (const id of session.participants.map((participant) => participant.id).sort()) {
    await requireSessionAllowance(db, id, now, starterId);
  }
}

function buildDeckRequest(session) {
  const userIds = session.participants.map((participant) => participant.id);
  return { ...getDeckSetup(session), userIds };
}

/** Returns `{ filmCount, toppedUpCount }` for the deck that a start would deal now, or has dealt. */
export async function previewSessionDeck(context, sessionId, userId) {
  const session = await findSession(context.db, sessionId);
  requireParticipant(session, userId);
  if (session.state === 'lobby') return previewDeck(context.db, context, buildDeckRequest(session));
  return { filmCount: session.filmIds.length, toppedUpCount: session.toppedUpCount };
}

async function dealSessionDeck(db, context, session) {
  const deck = await dealDeck(db, context, buildDeckRequest(session));
  if (deck.filmIds.length === 0) {
    throw new AppError('conflict', 'No films are left that fit. Change the setup to wider limits.');
  }
  return deck;
}

export function startSession(context, sessionId, userId) {
  return changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    requireStarter(context, session, userId, now);
    requireOpenSession(session, now);
    if (session.state === 'active') return null;
    await requireStartingParticipants(db, session, userId, now);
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
export async function endSession(context, sessionId, userId, preferredFilmId) {
  const ended = await changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    requireHost(session, userId);
    if (!isSessionOpen(session)) return null;
    if (session.state === 'lobby') {
      await markSessionExpired(db, sessionId, now);
      return { events: [SESSION_CHANGED] };
    }
    const finished = await finishSession(db, session, now, preferredFilmId);
    const isChosen = finished.results.pick === preferredFilmId;
    const choice = { filmId: preferredFilmId, chooserId: userId };
    // Rooms add sessionFinished to the events of whichever change finishes a session.
    return {
      events: [],
      session: isChosen ? await storeChosenPick(db, finished, choice, now) : finished,
    };
  });
  if (ended.chosenAt) await clearOrphanedChoices(context, userId);
  return ended;
}
