// The query cache's copies of the user's films: each film's detail, the lists and their counts.
import { FILM_LIST_FILTERS } from '../../rules/filmState.js';
import {
  applyEntriesToCounts,
  applyEntriesToFilm,
  applyEntriesToPages,
  listEntryFilms,
} from '../utils/queuedSwipes';

export const FILM_COUNTS_KEY = ['myFilms', 'counts'];
export const getFilmListKey = (listName) => ['myFilms', listName];
const FILMS_KEY = ['films'];
export const getFilmKey = (filmId) => [...FILMS_KEY, filmId];

export function keepFirstPage({ pages, pageParams }) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Moves the effect of `entries`, which the server has just stored, into the cache. */
export function cacheSentEntries(queryClient, entries) {
  function updateQuery(queryKey, update) {
    if (!queryClient.getQueryState(queryKey)) return;
    queryClient.setQueryData(queryKey, (data) => data && update(data), { updatedAt: 0 });
    // A response that is on its way may not have these entries yet.
    if (queryClient.getQueryState(queryKey).fetchStatus === 'fetching') {
      queryClient.cancelQueries({ queryKey }).then(() => queryClient.refetchQueries({ queryKey }));
    }
  }

  for (const { id } of listEntryFilms(entries)) {
    updateQuery(getFilmKey(id), (film) => applyEntriesToFilm(film, entries));
  }
  for (const listName of Object.keys(FILM_LIST_FILTERS)) {
    updateQuery(getFilmListKey(listName), (list) => ({
      ...list,
      pages: applyEntriesToPages(list.pages, listName, entries),
    }));
  }
  updateQuery(FILM_COUNTS_KEY, (counts) => applyEntriesToCounts(counts, entries));
}

/** Drops the cached details, which a change would take as its starting state, and refetches the rest. */
export function resetFilmCache(queryClient) {
  queryClient.removeQueries({ queryKey: FILMS_KEY, type: 'inactive' });
  queryClient.invalidateQueries();
}
