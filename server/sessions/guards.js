import { AppError } from '../../rules/errors.js';
import { findParticipant, LOBBY_TIMEOUT_MS } from '../../rules/sessions.js';

/** One error for unknown, expired and forbidden sessions, so that it reveals nothing. */
export function createNotFoundError(details) {
  return new AppError('not_found', 'Session not found', { field: 'code', ...details });
}

/** True from the deadline on, also before the job has stored the state. */
export function isExpired({ state, touchedAt }, now) {
  return state === 'expired' || (state === 'lobby' && now - touchedAt >= LOBBY_TIMEOUT_MS);
}

export function requireParticipant(session, userId) {
  const participant = session && findParticipant(session, userId);
  if (!participant) throw createNotFoundError();
  return participant;
}

export function requireHost(session, userId) {
  requireParticipant(session, userId);
  if (session.hostId !== userId) throw new AppError('forbidden', 'Only the host can do that.');
}

export function requireOpenSession(session, now) {
  if (isExpired(session, now)) throw createNotFoundError();
  if (session.state === 'finished') throw new AppError('session_finished');
}

export function requireFinishedSession({ state }) {
  if (state !== 'finished') throw new AppError('conflict', 'Finish this round first.');
}
