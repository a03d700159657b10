import { AppError } from '../../rules/errors.js';
import { applyPick, isLovedByAnyone } from '../../rules/sessionResults.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireFinishedSession, requireParticipant } from './guards.js';
import { markPickChosen } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

/** Stores `filmId` as the chosen pick of a locked, finished session, and returns that session. */
export async function storeChosenPick(db, session, filmId, now) {
  const results = applyPick(session, session.results, filmId);
  await markPickChosen(db, session.id, results, now);
  return { ...session, results, chosenAt: now };
}

/** "Let's watch": makes a film that someone loved tonight's film for every participant. */
export function choosePick(context, sessionId, userId, filmId) {
  return changeSession(context, sessionId, async (db, session) => {
    requireParticipant(session, userId);
    requireFinishedSession(session);
    if (!isLovedByAnyone(session, filmId)) {
      const message = 'Choose a film that someone loved in this session.';
      throw new AppError('invalid_input', message, { field: 'filmId' });
    }
    const chosen = await storeChosenPick(db, session, filmId, context.clock.now());
    const userIds = session.participants.map((participant) => participant.id);
    await notifyUsers(db, userIds, SESSION_LIST_CHANGED);
    return { events: [SESSION_CHANGED], session: chosen };
  });
}
