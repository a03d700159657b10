import { AppError } from '../../rules/errors.js';
import { findParticipant, getUserSummary, MAX_PARTICIPANTS } from '../../rules/sessions.js';
import { consumeInvitationLimit, exhaustInvitationLimit } from '../people/invitationLimit.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { createNotFoundError, requireOpenSession, requireParticipant } from './guards.js';
import { insertInvitations, markInvitationDeclined } from './invitationQueries.js';
import { touchSession, updateRemovedUsers } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

/** Stores invitations from the participant `inviterId`, and tells the invitees at the commit. */
export async function sendInvitations(db, session, inviterId, inviteeIds, now) {
  const allowedIds = await consumeInvitationLimit(
    db,
    { kind: 'session', inviterId, inviteeIds },
    now,
  );
  const invitedIds = await insertInvitations(db, session.id, inviterId, allowedIds);
  const inviter = getUserSummary(findParticipant(session, inviterId));
  const { id: sessionId, code, kind } = session;
  const invitation = { sessionId, code, kind, inviter };
  await notifyUsers(db, invitedIds, { type: 'sessionInvitation', invitation });
}

export function inviteToSession(context, sessionId, inviterId, inviteeIds) {
  return changeSession(context, sessionId, async (db, session) => {
    requireParticipant(session, inviterId);
    requireOpenSession(session, context.clock.now());
    if (session.kind === 'couple') {
      throw new AppError('forbidden', 'A couple session is just for the two of you.');
    }
    if (session.participants.length >= MAX_PARTICIPANTS) throw new AppError('session_full');
    if (inviterId === session.hostId) {
      const removedIds = session.removedUserIds.filter((id) => !inviteeIds.includes(id));
      await updateRemovedUsers(db, sessionId, removedIds);
    }
    await sendInvitations(db, session, inviterId, inviteeIds, context.clock.now());
    await touchSession(db, sessionId, context.clock.now());
    return { events: [SESSION_CHANGED] };
  });
}

export function declineInvitation(context, sessionId, userId) {
  return changeSession(context, sessionId, async (db) => {
    const inviterId = await markInvitationDeclined(db, sessionId, userId);
    if (!inviterId) throw createNotFoundError();
    await exhaustInvitationLimit(
      db,
      { kind: 'session', inviterId, inviteeId: userId },
      context.clock.now(),
    );
    await notifyUsers(db, [userId], SESSION_LIST_CHANGED);
    return { events: [SESSION_CHANGED] };
  });
}
