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

/** Responses and events can cross, so the higher version wins. A tally has no `films`. */
export function mergeSessions(current, incoming) {
  if (current && current.version > incoming.version) return current;
  const films = current?.films.length > 0 ? current.films : incoming.films;
  return films ? { ...incoming, films } : current;
}
