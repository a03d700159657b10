import { AppError } from '../../rules/errors.js';
import { findParticipant, isVotingComplete } from '../../rules/sessions.js';
import { broadcastAfterCommit, changeSession } from './changeSession.js';
import { createNotFoundError } from './guards.js';
import { TALLY } from './rooms.js';
import { deleteVote, saveQueuePosition, saveVote } from './voteQueries.js';
import { storeLateVote } from './voteSwipes.js';

/**
 * @typedef {object} Vote
 * @property {string} sessionId
 * @property {string} userId
 * @property {string} filmId
 * @property {'love' | 'hate' | 'skip'} [verdict] Absent when the vote is withdrawn.
 * @property {boolean} [isSeen]
 * @property {Date} castAt
 * @property {{ id: string, sequence: number }} [queue] Its position in the queue of a device.
 */

/** Returns the AppError that refuses `vote`, or null if `session` accepts it. */
function findRefusal(session, { userId, filmId, queue }) {
  const voter = findParticipant(session, userId);
  if (!voter || session.state === 'expired') return createNotFoundError();
  if (session.state === 'lobby') return new AppError('conflict', "The session hasn't started yet.");
  // A queued vote was cast before its device knew of the finish or the drop.
  if (session.state === 'finished' && !queue) return new AppError('session_finished');
  if (voter.dropped && !queue) {
    return new AppError('conflict', 'Rejoin the session to go on voting.');
  }
  if (!session.filmIds.includes(filmId)) {
    return new AppError('invalid_input', "That film isn't in this session.", { field: 'filmId' });
  }
  return null;
}

/** A socket that its device has replaced can still deliver copies of entries that are applied. */
function isDuplicate(session, { userId, queue }) {
  const { queueId, queueSequence } = findParticipant(session, userId);
  return queue?.id === queueId && queue.sequence <= queueSequence;
}

function addVote(session, { userId, filmId, verdict }) {
  const participants = session.participants.map((participant) =>
    participant.id === userId
      ? { ...participant, votes: { ...participant.votes, [filmId]: verdict } }
      : participant,
  );
  return { ...session, participants, version: session.version + 1 };
}

/**
 * Commits a first vote by optimistic locking on the version of `knownSession`. Resolves to an empty
 * object for a vote that needs the session's lock instead. That includes every refusal, because
 * `knownSession` may be out of date.
 */
async function commitOptimistically({ voteBatcher }, knownSession, vote) {
  if (knownSession?.state !== 'active') return {};
  if (findRefusal(knownSession, vote) || isDuplicate(knownSession, vote)) return {};
  const session = addVote(knownSession, vote);
  const isReplacement = Object.hasOwn(
    findParticipant(knownSession, vote.userId).votes,
    vote.filmId,
  );
  if (isReplacement || isVotingComplete(session)) return {};
  const isStored = await voteBatcher.insertVote(vote, knownSession.version);
  return isStored ? { session, events: [TALLY] } : {};
}

function commitWithLock(context, vote, writeVote) {
  async function applyVote(db, session) {
    const refusal = findRefusal(session, vote);
    if (refusal) throw refusal;
    if (isDuplicate(session, vote)) return null;
    if (vote.queue) await saveQueuePosition(db, vote);
    if (session.state === 'finished') {
      await storeLateVote(db, vote);
      return null;
    }
    await writeVote(db, vote);
    return { events: [TALLY] };
  }

  return context.lockedVoteQueue.add(() => changeSession(context, vote.sessionId, applyVote));
}

/** @param {Vote} vote */
export function castVote(context, vote) {
  const { rooms } = context;
  // Queueing keeps the votes of one room on this server from invalidating each other's version.
  return rooms.enqueueTask(vote.sessionId, async (knownSession) => {
    const commit = commitOptimistically(context, knownSession, vote);
    const session = await broadcastAfterCommit(rooms, vote.sessionId, commit);
    return session ?? commitWithLock(context, vote, saveVote);
  });
}

/** @param {Vote} vote */
export function withdrawVote(context, vote) {
  return commitWithLock(context, vote, deleteVote);
}
