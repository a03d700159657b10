import { buildJoinPath } from '../../rules/codes.js';
import { countVotes, findParticipant, getParticipantStatus } from '../../rules/sessions.js';
import { computeTally, countVerdictsByFilm } from '../../rules/tally.js';

function buildParticipantView(session, participant) {
  const { id, handle, photoUrl, dropped } = participant;
  return {
    id,
    handle,
    photoUrl,
    dropped,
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
 * verdict on a film that the viewer has not voted on.
 */
export function buildSessionView(session, viewerId, { films, publicUrl = '' }) {
  const viewer = findParticipant(session, viewerId);
  const myVotes = viewer?.votes ?? {};
  const filmCounts = countVerdictsByFilm(session);
  return {
    id: session.id,
    code: session.code,
    joinUrl: `${publicUrl}${buildJoinPath(session.code)}`,
    hostId: session.hostId,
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
    everyoneLoves: filmCounts
      .filter(({ filmId, isLovedByAll }) => isLovedByAll && Object.hasOwn(myVotes, filmId))
      .map(({ filmId }) => filmId),
    results:
      viewer && session.results ? { ...session.results, votes: getVotesByUser(session) } : null,
  };
}
