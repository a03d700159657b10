import { createFilmMatcher } from '../filmMatcher.js';

/** Finds films by id, or by title and year, while an import is planned. */
export function createFilmIndex(films) {
  const filmsById = new Map();
  const matcher = createFilmMatcher();

  function setFilm(film) {
    if (filmsById.has(film.id)) matcher.removeFilm(filmsById.get(film.id));
    matcher.addFilm(film);
    filmsById.set(film.id, film);
  }

  films.forEach(setFilm);
  return {
    setFilm,
    hasFilm: (id) => filmsById.has(id),
    getFilm: (id) => filmsById.get(id),
    matchFilm: matcher.matchFilm,
  };
}
