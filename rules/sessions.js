import { DAY_MS, HOUR_MS, SECOND_MS } from './time.js';

export const SESSION_KINDS = ['friends', 'couple'];
export const SESSION_SOURCES = ['feed', 'watchlists', 'genre'];
export const VOTE_VERDICTS = ['love', 'hate', 'skip'];
export const MIN_PARTICIPANTS = 2;
export const MAX_PARTICIPANTS = 8;
export const DROP_TIMEOUT_MS = 60 * SECOND_MS;
export const LOBBY_TIMEOUT_MS = 2 * HOUR_MS;
/** How long an active session waits when all of its participants are dropped. */
export const ABANDONED_TIMEOUT_MS = 2 * HOUR_MS;
export const SESSION_LIMIT_WINDOW_MS = DAY_MS;

/**
 * What the rules read of a session.
 *
 * @typedef {object} VotedSession
 * @property {string[]} filmIds The deck, in order.
 * @property {Participant[]} participants In order of joining.
 *
 * @typedef {object} Participant
 * @property {string} id
 * @property {boolean} dropped
 * @property {boolean} hasTimedOut Away for longer than DROP_TIMEOUT_MS.
 * @property {Record<string, string>} votes Verdicts by film id.
 */

export function isSessionOpen({ state }) {
  return state === 'lobby' || state === 'active';
}

/** Returns the fields of a session that decide its deck. */
export function getDeckSetup({ source, genre, maxRuntime, maxRating, rewatches }) {
  return { source, genre, maxRuntime, maxRating, rewatches };
}

export function findParticipant({ participants }, userId) {
  return participants.find((participant) => participant.id === userId);
}

/** Returns the fields of a participant that say who it is. A member has no `name` or `isGuest`. */
export function getUserSummary({ id, handle, photoUrl, name, isGuest }) {
  return { id, handle, photoUrl, name, isGuest };
}

export function listRemainingParticipants({ participants }) {
  return participants.filter((participant) => !participant.dropped);
}

export function countVotes({ votes }) {
  return Object.keys(votes).length;
}

export function hasVotesLeft(session, participant) {
  return countVotes(participant) < session.filmIds.length;
}

/** True when everyone still in has voted on the whole deck, or everyone has chosen to leave. */
export function isVotingComplete(session) {
  const remaining = listRemainingParticipants(session);
  if (remaining.length === 0) return !session.participants.some(({ hasTimedOut }) => hasTimedOut);
  return !remaining.some((participant) => hasVotesLeft(session, participant));
}

/** Returns 'dropped', 'done', 'here' or 'away'. */
export function getParticipantStatus(session, participant) {
  if (participant.dropped) return 'dropped';
  if (session.filmIds.length > 0 && !hasVotesLeft(session, participant)) return 'done';
  return participant.isConnected ? 'here' : 'away';
}

/**
 * Keeps the host if still in; otherwise the earliest to have joined takes over. A participant without
 * a handle, such as a guest, is the host only while nobody with one remains.
 */
export function chooseHostId(session) {
  const remaining = listRemainingParticipants(session);
  const members = remaining.filter((participant) => participant.handle);
  const candidateIds = (members.length > 0 ? members : remaining).map(({ id }) => id);
  if (candidateIds.length === 0 || candidateIds.includes(session.hostId)) return session.hostId;
  return candidateIds[0];
}

/** Only a host can, and a couple session needs both partners. */
export function canRemoveOthers({ kind, hostId }, userId) {
  return kind === 'friends' && userId === hostId;
}
