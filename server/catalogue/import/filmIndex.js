import { getTitleYearKey } from '../titleYearKey.js';

/** Finds films by id, or by title and year, while an import is planned. */
export function createFilmIndex(films) {
  const filmsById = new Map();
  const idsByKey = new Map();

  function setFilm(film) {
    const previousFilm = filmsById.get(film.id);
    if (previousFilm) idsByKey.get(getTitleYearKey(previousFilm)).delete(film.id);
    const key = getTitleYearKey(film);
    idsByKey.set(key, (idsByKey.get(key) ?? new Set()).add(film.id));
    filmsById.set(film.id, film);
  }

  films.forEach(setFilm);
  return {
    setFilm,
    hasFilm: (id) => filmsById.has(id),
    getFilm: (id) => filmsById.get(id),
    listIdsByTitleAndYear: (film) => [...(idsByKey.get(getTitleYearKey(film)) ?? [])],
  };
}
