import { findParticipant, isSessionOpen } from '../../rules/sessions.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { deleteParticipant, updatePresence } from './participantQueries.js';
import { touchSession } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

/** Deletes a participant from a locked lobby, or drops one from a locked, active session. */
export async function withdrawParticipant(db, session, userId, now) {
  if (session.state === 'lobby') {
    await deleteParticipant(db, session.id, userId);
  } else {
    await updatePresence(db, session.id, userId, { dropped: true, seenAt: now });
  }
}

export function leaveSession(context, sessionId, userId) {
  return changeSession(context, sessionId, async (db, session) => {
    const participant = findParticipant(session, userId);
    if (!participant || participant.dropped || !isSessionOpen(session)) return null;
    await withdrawParticipant(db, session, userId, context.clock.now());
    await touchSession(db, sessionId, context.clock.now());
    await notifyUsers(db, [userId], SESSION_LIST_CHANGED);
    return { events: [SESSION_CHANGED] };
  });
}

/** Marks a participant as here or away. The drop timeout runs from `seenAt`. */
export function setConnected(context, { sessionId, userId }, { isConnected, seenAt }) {
  return changeSession(context, sessionId, async (db, session) => {
    const participant = findParticipant(session, userId);
    if (!participant || participant.dropped || !isSessionOpen(session)) return null;
    if (participant.isConnected === isConnected) return null;
    // A socket may have come or gone while this transaction waited for the lock.
    if (context.rooms.hasUser(sessionId, userId) !== isConnected) return null;
    await updatePresence(db, sessionId, userId, { isConnected, seenAt });
    return { events: [SESSION_CHANGED] };
  });
}
