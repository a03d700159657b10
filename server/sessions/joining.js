import { parseCode } from '../../rules/codes.js';
import { AppError } from '../../rules/errors.js';
import { chooseUniqueName } from '../../rules/guests.js';
import { findParticipant, isSessionOpen, MAX_PARTICIPANTS } from '../../rules/sessions.js';
import { findCodeOwnerId, findPartner } from '../couples/queries.js';
import { findGuestName, updateGuestName } from '../people/queries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeSession, SESSION_LIST_CHANGED } from './changeSession.js';
import { requireSessionAllowance } from './dailyLimit.js';
import { createNotFoundError, isExpired, requireOpenSession } from './guards.js';
import { deleteInvitation } from './invitationQueries.js';
import { insertParticipant, isBlockedInSession, updatePresence } from './participantQueries.js';
import { findSessionByCode, touchSession } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

async function isVisibleToNewcomer(db, session, userId) {
  if (session.removedUserIds.includes(userId)) return false;
  if (await isBlockedInSession(db, session.id, userId)) return false;
  if (session.kind !== 'couple') return true;
  // Checking every participant keeps a later partner out of a former couple's session.
  const partner = await findPartner(db, userId);
  return session.participants.every((participant) => participant.id === partner?.id);
}

/** Throws unless `session` is open to `userId` and has room for them. */
export async function requireAdmission(db, session, userId, now) {
  if (!(await isVisibleToNewcomer(db, session, userId))) throw createNotFoundError();
  requireOpenSession(session, now);
  // Dropped participants count towards the limit, because they can come back.
  if (session.participants.length >= MAX_PARTICIPANTS) throw new AppError('session_full');
}

/** Renames a guest whose name someone in the room already has. */
async function ensureUniqueName(db, { participants }, userId) {
  const name = await findGuestName(db, userId);
  if (!name) return;
  const takenNames = participants.flatMap((participant) => participant.name ?? []);
  const uniqueName = chooseUniqueName(name, takenNames);
  if (uniqueName !== name) await updateGuestName(db, userId, uniqueName);
}

async function addParticipant(db, session, userId, { isConnected, now }) {
  await requireAdmission(db, session, userId, now);
  await requireSessionAllowance(db, userId, now);

  await ensureUniqueName(db, session, userId);
  await insertParticipant(db, session.id, userId, { isConnected, now });
  await deleteInvitation(db, session.id, userId);
  await touchSession(db, session.id, now);
  await notifyUsers(db, [userId], SESSION_LIST_CHANGED);
  return { events: [SESSION_CHANGED] };
}

async function restoreParticipant(db, session, participant, { isConnected, now }) {
  const hasChanged = participant.dropped || (isConnected && !participant.isConnected);
  if (!isSessionOpen(session) || !hasChanged) return null;
  if (participant.dropped && (await isBlockedInSession(db, session.id, participant.id))) {
    throw createNotFoundError();
  }
  await updatePresence(db, session.id, participant.id, { isConnected, seenAt: now });
  if (participant.dropped) await notifyUsers(db, [participant.id], SESSION_LIST_CHANGED);
  return { events: [SESSION_CHANGED] };
}

/** Adds a new participant or restores an existing one. `isConnected` is true for a join by socket. */
export function joinSession(context, sessionId, { userId, isConnected }) {
  return changeSession(context, sessionId, (db, session) => {
    const now = context.clock.now();
    if (isExpired(session, now)) throw createNotFoundError();
    const participant = findParticipant(session, userId);
    return participant
      ? restoreParticipant(db, session, participant, { isConnected, now })
      : addParticipant(db, session, userId, { isConnected, now });
  });
}

/** Couple codes look like session codes, so the error names `code` as `coupleCode` if it is one. */
async function createUnknownCodeError({ db, clock }, { userId, isGuest }, code) {
  if (isGuest) return createNotFoundError();
  const ownerId = await findCodeOwnerId(db, userId, code, clock.now());
  return createNotFoundError(ownerId && { coupleCode: code });
}

/** @param {{ userId: string, isConnected: boolean, isGuest: boolean, address: string }} joiner */
export async function joinSessionByCode(context, codeText, joiner) {
  const code = parseCode(codeText);
  const found = await findSessionByCode(context.db, joiner.userId, code);
  // A participant's reconnect is no guess, so wrong codes never lock anyone out of their own room.
  if (found?.isParticipant) return joinSession(context, found.id, joiner);

  const guessCode = () =>
    context.limitGuesses(joiner.userId, async () => {
      if (!found) throw await createUnknownCodeError(context, joiner, code);
      return joinSession(context, found.id, joiner);
    });
  // One person can create many guests, so a limit per guest alone would not stop guessing.
  return joiner.isGuest ? context.limitAddressGuesses(joiner.address, guessCode) : guessCode();
}
