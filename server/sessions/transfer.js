import { replaceUserInResults } from '../../rules/sessionResults.js';
import { findParticipant, isSessionOpen } from '../../rules/sessions.js';
import { changeSession } from './changeSession.js';
import { deleteInvitation } from './invitationQueries.js';
import { deleteParticipant } from './participantQueries.js';
import { updateHost, updateRemovedUsers } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';
import {
  copyParticipant,
  listReferencingSessionIds,
  transferInvitations,
  transferViewings,
  updateResults,
} from './transferQueries.js';

async function transferParticipant(db, session, { guestId, userId }, now) {
  // Merging two participants of a finished session would change the others' results.
  if (findParticipant(session, userId) && !isSessionOpen(session)) return;

  await copyParticipant(db, session.id, { guestId, userId }, now);
  await deleteParticipant(db, session.id, guestId);
  await deleteInvitation(db, session.id, userId);
  if (session.hostId === guestId) await updateHost(db, session.id, userId);
  if (session.results) {
    await updateResults(db, session.id, replaceUserInResults(session.results, guestId, userId));
  }
}

/** A guest's removal holds for the account, unless either of the two is a participant. */
async function transferRemoval(db, session, { guestId, userId }) {
  const isParticipant = [guestId, userId].some((id) => findParticipant(session, id));
  const removedIds = session.removedUserIds
    .map((id) => (id === guestId ? userId : id))
    .filter((id) => id !== userId || !isParticipant);
  await updateRemovedUsers(db, session.id, removedIds);
}

/** Puts the account `userId` in the place of the guest, in one session after another. */
export async function transferSessions(context, guestId, userId) {
  const ids = { guestId, userId };
  for (const sessionId of await listReferencingSessionIds(context.db, guestId)) {
    await changeSession(context, sessionId, async (db, session) => {
      if (findParticipant(session, guestId)) {
        await transferParticipant(db, session, ids, context.clock.now());
      }
      await transferInvitations(db, sessionId, ids);
      await transferRemoval(db, session, ids);
      return { events: [SESSION_CHANGED] };
    });
  }
  await transferViewings(context.db, ids);
}
