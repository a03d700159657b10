// Applies queue entries to what the server last said, so that screens show unsent changes.
import {
  applySwipe,
  EMPTY_FILM_STATE,
  FILM_LIST_FILTERS,
  getCountChanges,
} from '../../rules/filmState.js';

export function getFilmState({ myVerdict = null, isSaved = false, isSeen = false }) {
  return { myVerdict, isSaved, isSeen };
}

function applyEntry(state, entry) {
  return entry.action === 'undo' ? (entry.restores ?? EMPTY_FILM_STATE) : applySwipe(state, entry);
}

/** Returns `film` after those of `entries` that name it. Counts, if it has them, follow. */
export function applyEntriesToFilm(film, entries) {
  const ownEntries = entries.filter((entry) => entry.filmId === film.id);
  if (ownEntries.length === 0) return film;
  const state = getFilmState(ownEntries.reduce(applyEntry, getFilmState(film)));
  if (film.loves === undefined) return { ...film, ...state };
  const { loves, hates } = getCountChanges(film.myVerdict, state.myVerdict);
  return { ...film, ...state, loves: film.loves + loves, hates: film.hates + hates };
}

/** Returns each film of `entries` as it was before its first entry, the latest film first. */
export function listEntryFilms(entries) {
  const films = entries.flatMap((entry) => entry.film ?? []).reverse();
  return [...new Map(films.map((film) => [film.id, film])).values()];
}

/** Returns the pages of the list `listName` after `entries`. New films join the first page. */
export function applyEntriesToPages(pages, listName, entries) {
  const listedIds = new Set(pages.flatMap((page) => page.items.map((film) => film.id)));
  const unlistedFilms = listEntryFilms(entries).filter((film) => !listedIds.has(film.id));
  return pages.map((page, index) => ({
    ...page,
    items: [...(index === 0 ? unlistedFilms : []), ...page.items]
      .map((film) => applyEntriesToFilm(film, entries))
      .filter(FILM_LIST_FILTERS[listName]),
  }));
}

/** Returns the lengths of the lists, by name, after `entries`. */
export function applyEntriesToCounts(counts, entries) {
  const filmsBefore = listEntryFilms(entries);
  const filmsAfter = filmsBefore.map((film) => applyEntriesToFilm(film, entries));
  return Object.fromEntries(
    Object.entries(FILM_LIST_FILTERS).map(([listName, isListed]) => [
      listName,
      counts[listName] + filmsAfter.filter(isListed).length - filmsBefore.filter(isListed).length,
    ]),
  );
}
