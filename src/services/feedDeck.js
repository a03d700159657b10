import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { isEmptyState } from '../../rules/filmState.js';
import { MAX_SWIPES_PER_REQUEST } from '../../rules/swipes.js';
import { fetchFeedPage, lookUpSwipes } from '../api/films';
import { applyEntriesToFilm, getFilmState } from '../utils/queuedSwipes';
import { readStoredValue, writeStoredValue } from './storage';

export const PREFETCH_COUNT = 20;

const getStorageKey = (userId) => `feed:${userId}`;

/**
 * Resolves to the films that createFeedDeck() will start with, storing a first page if there are
 * none. Abort `signal` when the deck is created, because the stored state is then the deck's.
 */
export async function preloadFeedDeck({ api, userId, signal }) {
  const storedState = await readStoredValue(getStorageKey(userId));
  if (storedState) return storedState.films;
  const { items: films, nextCursor: cursor } = await fetchFeedPage(api, null);
  if (!signal.aborted) await writeStoredValue(getStorageKey(userId), { films, cursor });
  return films;
}

/** One account's feed: its films and the position in them. It follows the recorder's changes. */
export function createFeedDeck({ api, queue, recorder, userId }) {
  const storageKey = getStorageKey(userId);
  const store = createStore(() => ({
    // Only appended to, except when `generation` rises.
    films: [],
    generation: 0,
    position: 0,
    cursor: null,
    // The number of film cards that were shown before films[0], which places the ads.
    earlierFilmCount: 0,
    // Ads up to this film count have been swiped away.
    dismissedAdFilmCount: 0,
    isLoading: true,
    error: null,
  }));
  const { getState, setState } = store;
  const topCardChanges = new WeakSet();
  // A pending lookup may have seen a swipe on these that has since been undone.
  const restoredFilmIds = new Set();

  const listUpcomingFilms = () => getState().films.slice(getState().position);

  function updateAndPersist(changes) {
    setState(changes);
    const { cursor, position, earlierFilmCount, dismissedAdFilmCount } = getState();
    writeStoredValue(storageKey, {
      films: listUpcomingFilms(),
      cursor,
      earlierFilmCount: earlierFilmCount + position,
      dismissedAdFilmCount,
    });
  }

  function isChangedByQueue(film) {
    const currentFilm = applyEntriesToFilm(film, queue.store.getState().entries);
    return !shallow(getFilmState(film), getFilmState(currentFilm));
  }

  function appendFilms(films, changes) {
    const upcomingIds = new Set(listUpcomingFilms().map((film) => film.id));
    const newFilms = films.filter((film) => !upcomingIds.has(film.id));
    updateAndPersist({ films: [...getState().films, ...newFilms], ...changes });
  }

  function removeUpcomingFilms(shouldRemove) {
    const { films, position, generation } = getState();
    const remaining = films.filter((film, index) => index < position || !shouldRemove(film));
    if (remaining.length < films.length) {
      updateAndPersist({ films: remaining, generation: generation + 1 });
    }
  }

  async function loadMoreFilms() {
    if (getState().isLoading || listUpcomingFilms().length >= PREFETCH_COUNT) return;
    setState({ isLoading: true });
    try {
      const { items, nextCursor } = await fetchFeedPage(api, getState().cursor);
      const films = items.filter((film) => !isChangedByQueue(film));
      appendFilms(films, { cursor: nextCursor, isLoading: false, error: null });
    } catch (error) {
      // A cursor that the server rejects would fail every retry.
      const cursor = error.code === 'invalid_input' ? null : getState().cursor;
      setState({ cursor, error, isLoading: false });
    }
  }

  /** Sends the queue, then drops the cards whose film has changed since they were dealt. */
  async function removeOutdatedFilms() {
    const sendError = await queue.flushInBackground();
    if (sendError) return removeUpcomingFilms(isChangedByQueue);
    const films = listUpcomingFilms().slice(0, MAX_SWIPES_PER_REQUEST);
    if (films.length === 0) return;
    restoredFilmIds.clear();
    const { items } = await lookUpSwipes(
      api,
      films.map((film) => film.id),
    );
    const revisions = new Map(items.map((state) => [state.filmId, state.revision]));
    removeUpcomingFilms(
      ({ id, revision }) =>
        revisions.has(id) && revisions.get(id) !== revision && !restoredFilmIds.has(id),
    );
  }

  // A change takes its film's card away, whichever screen made it.
  function handleRecorded(change) {
    const { films, position } = getState();
    if (films[position]?.id === change.film.id) {
      topCardChanges.add(change);
      updateAndPersist({ position: position + 1 });
    } else {
      removeUpcomingFilms((film) => film.id === change.film.id);
    }
    if (isEmptyState(change.film)) appendFilms([change.film]);
    loadMoreFilms();
  }

  function handleUndone(change) {
    restoredFilmIds.add(change.film.id);
    if (topCardChanges.has(change)) updateAndPersist({ position: getState().position - 1 });
    else if (isEmptyState(change.previousFilm)) appendFilms([change.previousFilm]);
    else removeUpcomingFilms((film) => film.id === change.film.id);
  }

  // The cursor lists the films dealt so far, and an undone import makes some of them new again.
  function handleReset() {
    removeUpcomingFilms(() => true);
    updateAndPersist({ cursor: null });
    loadMoreFilms();
  }

  const restored = readStoredValue(storageKey).then((storedState) => {
    setState({ ...storedState, isLoading: false });
    recorder.events.on('recorded', handleRecorded);
    recorder.events.on('undone', handleUndone);
    recorder.events.on('reset', handleReset);
  });

  return {
    store,

    /** Brings the deck up to date with the server, as far as the connection allows. */
    async synchronize() {
      await restored;
      await removeOutdatedFilms().catch((error) => setState({ error }));
      await loadMoreFilms();
    },

    swipeFilm(film, action) {
      // On a film that comes round again, down keeps the earlier verdict.
      if (action === 'skip' && film.myVerdict) recorder.recordChange(film);
      else recorder.recordChange(film, action);
    },

    dismissAd(filmCount) {
      updateAndPersist({ dismissedAdFilmCount: filmCount });
    },
  };
}
