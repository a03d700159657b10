import { CLOSEST_CALL_COUNT } from '../../rules/sessionResults.js';
import { MAX_PARTICIPANTS, MIN_PARTICIPANTS } from '../../rules/sessions.js';
import { countVerdictsByFilm, rankByVerdicts } from '../../rules/tally.js';

export function getCapacity({ kind }) {
  return kind === 'couple' ? MIN_PARTICIPANTS : MAX_PARTICIPANTS;
}

export function findFilm({ films }, filmId) {
  return films.find((film) => film.id === filmId);
}

export function findFilms(session, filmIds) {
  return filmIds.map((filmId) => findFilm(session, filmId));
}

/** Returns the participants of a finished session who gave `filmId` the `verdict`. */
export function listVoters({ participants, results }, filmId, verdict) {
  return participants.filter(({ id }) => results.votes[id][filmId] === verdict);
}

/** Returns the participants, other than `viewerId`, whose votes the session is waiting for. */
export function listAwaitedParticipants({ participants }, viewerId) {
  return participants.filter(
    ({ id, status }) => id !== viewerId && ['here', 'away'].includes(status),
  );
}

/** Returns the ids of the best films, other than the pick, that not everyone loved. */
export function listClosestCallIds({ filmIds, participants, results }) {
  const { loved, closestCalls, pick, votes } = results;
  if (closestCalls.length > 0) return closestCalls.filter((filmId) => filmId !== pick);
  const voters = participants.map(({ id }) => ({ votes: votes[id] }));
  return rankByVerdicts(countVerdictsByFilm({ filmIds, participants: voters }))
    .map((counts) => counts.filmId)
    .filter((filmId) => filmId !== pick && !loved.includes(filmId))
    .slice(0, CLOSEST_CALL_COUNT);
}

/** Responses and events can cross, so the higher version wins. A tally has no `films`. */
export function mergeSessions(current, incoming) {
  if (current && current.version > incoming.version) return current;
  const films = current?.films.length > 0 ? current.films : incoming.films;
  return films ? { ...incoming, films } : current;
}
