import { AppError } from '../../rules/errors.js';
import { changeSession } from './changeSession.js';
import { requireOpenSession, requireParticipant } from './guards.js';
import { TALLY } from './rooms.js';
import { deleteVote, saveVote } from './voteQueries.js';

function requireVoter(session, userId, filmId, now) {
  const voter = requireParticipant(session, userId);
  requireOpenSession(session, now);
  if (session.state === 'lobby') throw new AppError('conflict', "The session hasn't started yet.");
  if (voter.dropped) throw new AppError('conflict', 'Rejoin the session to go on voting.');
  if (!session.filmIds.includes(filmId)) {
    throw new AppError('invalid_input', "That film isn't in this session.", { field: 'filmId' });
  }
  return voter;
}

// Building the changed session here, instead of loading it again, saves each vote a round trip.
function buildVoteChange(session, voter, votes) {
  const participants = session.participants.map((it) => (it === voter ? { ...it, votes } : it));
  return { events: [TALLY], session: { ...session, participants } };
}

export function castVote(context, userId, { sessionId, filmId, verdict }) {
  return changeSession(context, sessionId, async (db, session) => {
    const now = context.clock.now();
    const voter = requireVoter(session, userId, filmId, now);
    const isRepeat = voter.votes[filmId] === verdict;
    if (!isRepeat) await saveVote(db, { sessionId, userId, filmId, verdict, now });
    return buildVoteChange(session, voter, { ...voter.votes, [filmId]: verdict });
  });
}

export function withdrawVote(context, userId, { sessionId, filmId }) {
  return changeSession(context, sessionId, async (db, session) => {
    const voter = requireVoter(session, userId, filmId, context.clock.now());
    await deleteVote(db, { sessionId, userId, filmId });
    const { [filmId]: withdrawnVerdict, ...remainingVotes } = voter.votes;
    return buildVoteChange(session, voter, remainingVotes);
  });
}
