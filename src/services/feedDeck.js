import { createStore } from 'zustand/vanilla';
import { fetchFeedPage, lookUpSwipes } from '../api/films';
import { readStoredValue, writeStoredValue } from './storage';

export const PREFETCH_COUNT = 20;
const MAX_UNDO_COUNT = 20;

/** A card is outdated once the server has another swipe of its film than the card shows. */
function isOutdated(film, swipe) {
  return swipe !== undefined && (!film.myVerdict || film.myVerdict !== swipe.verdict);
}

/** One account's feed: its films, the position in them and the undo history. */
export function createFeedDeck({ api, queue, recorder, userId }) {
  const storageKey = `feed:${userId}`;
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
    history: [],
    isLoading: true,
    error: null,
  }));
  const { getState, setState } = store;
  const filmIdsSwipedHere = new Set();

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

  async function loadMoreFilms() {
    if (getState().isLoading || listUpcomingFilms().length >= PREFETCH_COUNT) return;
    setState({ isLoading: true, error: null });
    try {
      const { items, nextCursor } = await fetchFeedPage(api, getState().cursor);
      const upcomingIds = new Set(listUpcomingFilms().map((film) => film.id));
      const newFilms = items.filter((film) => !upcomingIds.has(film.id));
      const films = [...getState().films, ...newFilms];
      updateAndPersist({ films, cursor: nextCursor, isLoading: false });
    } catch (error) {
      // A cursor that the server rejects would fail every retry.
      const cursor = error.code === 'invalid_input' ? null : getState().cursor;
      setState({ cursor, error, isLoading: false });
    }
  }

  function removeUpcomingFilms(shouldRemove) {
    const { films, position, generation } = getState();
    const remaining = films.filter(
      (film, index) => index < position || filmIdsSwipedHere.has(film.id) || !shouldRemove(film),
    );
    if (remaining.length < films.length) {
      updateAndPersist({ films: remaining, generation: generation + 1 });
    }
  }

  /** Sends the queue, then drops the cards that were swiped elsewhere. */
  async function removeOutdatedFilms() {
    const filmIds = listUpcomingFilms().map((film) => film.id);
    const sendError = await queue.flushInBackground();
    if (sendError || filmIds.length === 0) return;
    try {
      const { items } = await lookUpSwipes(api, filmIds);
      const swipesByFilmId = new Map(items.map((swipe) => [swipe.filmId, swipe]));
      removeUpcomingFilms((film) => isOutdated(film, swipesByFilmId.get(film.id)));
    } catch (error) {
      setState({ error });
    }
  }

  const restored = readStoredValue(storageKey).then((storedState) => {
    setState({ ...storedState, isLoading: false });
  });

  return {
    store,

    /** Brings the deck up to date with the server, as far as the connection allows. */
    async synchronize() {
      await restored;
      await removeOutdatedFilms();
      await loadMoreFilms();
    },

    swipeFilm(film, action) {
      const { films, position, history } = getState();
      // On a film that comes round again, down keeps the earlier verdict.
      const isKept = action === 'skip' && Boolean(film.myVerdict);
      const record = isKept ? null : recorder.recordSwipe(film, action);
      if (films[position] !== film) return;
      filmIdsSwipedHere.add(film.id);
      const step = { film, action: isKept ? film.myVerdict : action, record };
      updateAndPersist({
        position: position + 1,
        history: [...history, step].slice(-MAX_UNDO_COUNT),
      });
      loadMoreFilms();
    },

    dismissAd(filmCount) {
      updateAndPersist({ dismissedAdFilmCount: filmCount });
    },

    undo() {
      const { position, history } = getState();
      if (history.length === 0) return;
      const { record } = history.at(-1);
      if (record) recorder.undoSwipe(record);
      updateAndPersist({ position: position - 1, history: history.slice(0, -1) });
    },
  };
}
