import { createStore } from 'zustand/vanilla';
import { AppError } from '../../rules/errors.js';
import { MAX_SWIPES_PER_REQUEST } from '../../rules/swipes.js';
import { SECOND_MS } from '../../rules/time.js';
import { sendSwipes } from '../api/films.js';
import { getBackoffDelay } from '../utils/backoff.js';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

// The queue goes on from memory, and the server ignores an entry that it is sent again.
function reportStorageFailure(error) {
  console.warn('The swipe queue cannot use storage.', error);
}

/**
 * An entry of POST /swipes, with two fields that let screens show it before it is sent.
 *
 * @typedef {object} QueueEntry
 * @property {object} [film] The film, with its state before this entry.
 * @property {object} [restores] For an undo, the state that it returns to.
 */

function omitLocalFields({ film, restores, ...swipe }) {
  return swipe;
}

/**
 * One account's stored queue of swipes. An entry leaves it only when the server has accepted or
 * refused it. Each entry has a storage key of its own, so browser tabs cannot overwrite each other.
 */
export function createSwipeQueue({ api, storage, userId, onSent }) {
  const keyPrefix = `swipeQueue:${userId}:`;
  const getKey = (entry) => `${keyPrefix}${entry.id}`;
  const store = createStore(() => ({ entries: [], error: null }));
  let latestWrite = Promise.resolve();
  let latestTime = 0;
  let runningFlush = null;
  let retryTimer;
  let failureCount = 0;
  let isStopped = false;

  /** Adds the entries that an earlier run of the app, or another tab, left in storage. */
  async function loadStoredEntries() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const pairs = await storage.multiGet(keys);
    const storedEntries = pairs.map(([, json]) => JSON.parse(json)).filter(Boolean);
    store.setState(({ entries }) => {
      const entriesById = new Map([...storedEntries, ...entries].map((entry) => [entry.id, entry]));
      return { entries: [...entriesById.values()].sort((a, b) => a.at.localeCompare(b.at)) };
    });
  }

  async function sendBatch() {
    const batch = store.getState().entries.slice(0, MAX_SWIPES_PER_REQUEST);
    await latestWrite;
    const response = await sendSwipes(api, batch.map(omitLocalFields));
    // A captive portal answers 200 with a page of its own.
    if (!Array.isArray(response?.refused)) throw new AppError('offline');
    await storage.multiRemove(batch.map(getKey)).catch(reportStorageFailure);
    const refusedIds = new Set(response.refused.map((refusal) => refusal.id));
    onSent(batch.filter((entry) => !refusedIds.has(entry.id)));
    const sentIds = new Set(batch.map((entry) => entry.id));
    store.setState(({ entries }) => ({
      entries: entries.filter((entry) => !sentIds.has(entry.id)),
    }));
    failureCount = 0;
  }

  function scheduleRetry(error) {
    const requestedDelayMs = (error.details?.retryAfterSeconds ?? 0) * SECOND_MS;
    const delayMs = Math.max(requestedDelayMs, getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS));
    failureCount += 1;
    if (!isStopped) retryTimer = setTimeout(flushInBackground, delayMs);
  }

  /** Resolves to the error that stopped it, or to null. */
  async function sendAllEntries() {
    clearTimeout(retryTimer);
    try {
      await loadStoredEntries().catch(reportStorageFailure);
      while (store.getState().entries.length > 0 && !isStopped) await sendBatch();
      store.setState({ error: null });
      return null;
    } catch (error) {
      store.setState({ error });
      scheduleRetry(error);
      return error;
    } finally {
      runningFlush = null;
    }
  }

  function flushInBackground() {
    runningFlush ??= sendAllEntries();
    return runningFlush;
  }

  return {
    store,
    flushInBackground,

    /** Queues a QueueEntry, and gives it its `at` and `after`. */
    add(swipe) {
      const { entries } = store.getState();
      // Strictly rising times keep the order within a millisecond, and when the clock is set back.
      const previousTime = Math.max(latestTime, new Date(entries.at(-1)?.at ?? 0));
      latestTime = Math.max(previousTime + 1, Date.now());
      const after = entries.findLast(
        ({ filmId, action }) => filmId === swipe.filmId && action !== 'undo',
      )?.id;
      const entry = { ...swipe, at: new Date(latestTime).toISOString(), after };
      store.setState({ entries: [...entries, entry] });
      latestWrite = storage
        .setItem(getKey(entry), JSON.stringify(entry))
        .catch(reportStorageFailure);
      if (!store.getState().error) flushInBackground();
    },

    /** Resolves once the queue is empty, and rejects if sending fails. */
    async flush() {
      const error = await flushInBackground();
      if (error) throw error;
    },

    start() {
      isStopped = false;
      flushInBackground();
    },

    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}
