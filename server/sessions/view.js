import { buildJoinPath } from '../../rules/codes.js';
import {
  countVotes,
  findParticipant,
  getParticipantStatus,
  getUserSummary,
} from '../../rules/sessions.js';
import { computeTally, countVerdictsByFilm, rankByVerdicts } from '../../rules/tally.js';

function buildParticipantView(session, participant) {
  return {
    ...getUserSummary(participant),
    dropped: participant.dropped,
    status: getParticipantStatus(session, participant),
    votedCount: countVotes(participant),
  };
}

/** Returns everyone's verdicts, by user id and then by film id. */
function getVotesByUser({ participants }) {
  return Object.fromEntries(participants.map(({ id, votes }) => [id, votes]));
}

/**
 * Returns the API's Session as `viewerId` may see it. Until voting is over, it holds nobody else's
 * verdict on a film that the viewer has not voted on. Views for a whole room can share `filmCounts`.
 */
export function buildSessionView(session, viewerId, options) {
  const { films, publicUrl = '', filmCounts = countVerdictsByFilm(session) } = options;
  const viewer = findParticipant(session, viewerId);
  const myVotes = viewer?.votes ?? {};
  const visibleCounts = filmCounts.filter(({ filmId }) => Object.hasOwn(myVotes, filmId));
  const [leader] = rankByVerdicts(visibleCounts);
  return {
    id: session.id,
    code: session.code,
    joinUrl: `${publicUrl}${buildJoinPath(session.code)}`,
    hostId: session.hostId,
    canAnyoneStart:
      session.state === 'lobby' && findParticipant(session, session.hostId).hasTimedOut,
    kind: session.kind,
    state: session.state,
    version: session.version,
    source: session.source,
    genre: session.genre,
    maxRuntime: session.maxRuntime,
    maxRating: session.maxRating,
    rewatches: session.rewatches,
    createdAt: session.createdAt,
    endedAt: session.endedAt,
    chosenAt: session.chosenAt,
    filmIds: session.filmIds,
    films,
    toppedUpCount: session.toppedUpCount,
    participants: session.participants.map((participant) =>
      buildParticipantView(session, participant),
    ),
    invitees: session.invitees,
    isRemoved: session.removedUserIds.includes(viewerId),
    myVotes,
    tally: computeTally(filmCounts),
    everyoneLoves: visibleCounts
      .filter((counts) => counts.isLovedByAll)
      .map(({ filmId }) => filmId),
    leader: leader ? { filmId: leader.filmId, loves: leader.loves } : null,
    results:
      viewer && session.results ? { ...session.results, votes: getVotesByUser(session) } : null,
  };
}
