import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { createUuid } from '../utils/createUuid';
import { applyEntriesToFilm, getFilmState } from '../utils/queuedSwipes';
import { getFilmKey, resetFilmCache } from './filmCache';

const MAX_UNDO_COUNT = 20;

/**
 * One thing that the user did to a film, on any screen. Undo reverses it as a whole.
 *
 * @typedef {object} FilmChange
 * @property {object} film The film with its state after the change.
 * @property {object} previousFilm
 * @property {string} [action] The first of its actions.
 * @property {string[]} entryIds
 */

/** The one way in which screens change a film's state. It queues changes and keeps their history. */
export function createSwipeRecorder({ queue, queryClient }) {
  const store = createStore(() => ({ history: [] }));
  const events = mitt();

  function getCurrentFilm(film) {
    const cachedFilm = queryClient.getQueryData(getFilmKey(film.id));
    return applyEntriesToFilm({ ...film, ...cachedFilm }, queue.store.getState().entries);
  }

  function addEntry(film, fields) {
    const id = createUuid();
    queue.add({ id, filmId: film.id, film: getCurrentFilm(film), ...fields });
    return id;
  }

  return {
    store,
    /** Emits 'recorded' and 'undone', each with a FilmChange, and 'reset'. */
    events,

    /** Takes FILM_ACTIONS, and returns the FilmChange. Without any, it only enters the history. */
    recordChange(film, ...actions) {
      queryClient.setQueryData(getFilmKey(film.id), (cached) => cached ?? film, { updatedAt: 0 });
      const previousFilm = getCurrentFilm(film);
      const entryIds = actions.map((action) => addEntry(film, { action }));
      const change = { film: getCurrentFilm(film), previousFilm, action: actions[0], entryIds };
      store.setState(({ history }) => ({ history: [...history, change].slice(-MAX_UNDO_COUNT) }));
      events.emit('recorded', change);
      return change;
    },

    undoLastChange() {
      const change = store.getState().history.at(-1);
      if (!change) return;
      const restores = getFilmState(change.previousFilm);
      for (const undoes of change.entryIds) {
        addEntry(change.film, { action: 'undo', undoes, restores });
      }
      store.setState(({ history }) => ({ history: history.slice(0, -1) }));
      events.emit('undone', change);
    },

    /** Forgets what this device knows of the films' states, after the server has changed many. */
    resetFilmStates() {
      store.setState({ history: [] });
      resetFilmCache(queryClient);
      events.emit('reset');
    },
  };
}
