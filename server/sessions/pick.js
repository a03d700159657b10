import { AppError } from '../../rules/errors.js';
import { applyPick, isLovedByAnyone } from '../../rules/sessionResults.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireFinishedSession, requireParticipant } from './guards.js';
import { markPickChosen } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';
import { clearOrphanedChoices, recordViewing } from './viewings/actions.js';

/** Stores `filmId` as the chosen pick of a locked, finished session, and returns that session. */
export async function storeChosenPick(db, session, { filmId, chooserId }, now) {
  const results = applyPick(session, session.results, filmId);
  await markPickChosen(db, session.id, results, now);
  const userIds = session.participants.map((participant) => participant.id);
  await recordViewing(db, { sessionId: session.id, filmId, chooserId, userIds }, now);
  return { ...session, results, chosenAt: now };
}

/** "Let's watch": makes a film that someone loved tonight's film for every participant. */
export async function choosePick(context, sessionId, userId, filmId) {
  const changed = await changeSession(context, sessionId, async (db, session) => {
    requireParticipant(session, userId);
    requireFinishedSession(session);
    if (!isLovedByAnyone(session, filmId)) {
      const message = 'Choose a film that someone loved in this session.';
      throw new AppError('invalid_input', message, { field: 'filmId' });
    }
    const choice = { filmId, chooserId: userId };
    const chosen = await storeChosenPick(db, session, choice, context.clock.now());
    const userIds = session.participants.map((participant) => participant.id);
    await notifyUsers(db, userIds, SESSION_LIST_CHANGED);
    return { events: [SESSION_CHANGED], session: chosen };
  });
  await clearOrphanedChoices(context, userId);
  return changed;
}
