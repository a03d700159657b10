import { AppError } from '../../rules/errors.js';
import { findParticipant, isVotingComplete } from '../../rules/sessions.js';
import { broadcastAfterCommit, changeSession } from './changeSession.js';
import { requireOpenSession, requireParticipant } from './guards.js';
import { TALLY } from './rooms.js';
import { deleteVote, insertVoteAtVersion, saveVote } from './voteQueries.js';

function requireVoter(session, { userId, filmId, now }) {
  const voter = requireParticipant(session, userId);
  requireOpenSession(session, now);
  if (session.state === 'lobby') throw new AppError('conflict', "The session hasn't started yet.");
  if (voter.dropped) throw new AppError('conflict', 'Rejoin the session to go on voting.');
  if (!session.filmIds.includes(filmId)) {
    throw new AppError('invalid_input', "That film isn't in this session.", { field: 'filmId' });
  }
}

function isValidFirstVote(session, { userId, filmId }) {
  if (session?.state !== 'active' || !session.filmIds.includes(filmId)) return false;
  const voter = findParticipant(session, userId);
  return voter?.dropped === false && !Object.hasOwn(voter.votes, filmId);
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
 * Commits an ordinary vote in one round trip, by optimistic locking on the version of
 * `knownSession`. Resolves to an empty object for a vote that needs the session's lock instead.
 */
async function commitVoteOptimistically({ db, voteNotifier }, knownSession, vote) {
  if (!isValidFirstVote(knownSession, vote)) return {};
  const session = addVote(knownSession, vote);
  if (isVotingComplete(session)) return {};
  if (!(await insertVoteAtVersion(db, vote, knownSession.version))) return {};
  voteNotifier.announceVote(session.id);
  return { session, events: [TALLY] };
}

function changeVote(context, vote, writeVote) {
  return changeSession(context, vote.sessionId, async (db, session) => {
    requireVoter(session, vote);
    await writeVote(db, vote);
    return { events: [TALLY] };
  });
}

/** `vote` is `{ sessionId, userId, filmId, verdict, now }`. */
export function castVote(context, vote) {
  const { rooms } = context;
  // Queueing keeps the votes of one room on this server from invalidating each other's version.
  return rooms.enqueueTask(vote.sessionId, async (knownSession) => {
    const commit = commitVoteOptimistically(context, knownSession, vote);
    const session = await broadcastAfterCommit(rooms, vote.sessionId, commit);
    return session ?? changeVote(context, vote, saveVote);
  });
}

export function withdrawVote(context, vote) {
  return changeVote(context, vote, deleteVote);
}
