import { AppError } from '../../rules/errors.js';
import { canRemoveOthers, findParticipant } from '../../rules/sessions.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireHost, requireOpenSession } from './guards.js';
import { deleteInvitation } from './invitationQueries.js';
import { deleteParticipant } from './participantQueries.js';
import { updateRemovedUsers } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

/** Has the host remove a participant, with their votes, or an invitee. */
export function removeFromSession(context, sessionId, hostId, userId) {
  return changeSession(context, sessionId, async (db, session) => {
    requireHost(session, hostId);
    requireOpenSession(session, context.clock.now());
    if (userId === hostId || !canRemoveOthers(session, hostId)) {
      throw new AppError('forbidden', 'Leave or end the session instead.');
    }
    const isInvitee = session.invitees.some((invitee) => invitee.id === userId);
    if (!isInvitee && !findParticipant(session, userId)) return null;

    await deleteInvitation(db, sessionId, userId);
    await deleteParticipant(db, sessionId, userId);
    await updateRemovedUsers(db, sessionId, [...session.removedUserIds, userId]);
    await notifyUsers(db, [userId], SESSION_LIST_CHANGED);
    return { events: [SESSION_CHANGED] };
  });
}
