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
    const response = await sendSwipes(api, batch);
    // A captive portal answers 200 with a page of its own.
    if (!Array.isArray(response?.refused)) throw new AppError('offline');
    await storage.multiRemove(batch.map(getKey)).catch(reportStorageFailure);
    const sentIds = new Set(batch.map((entry) => entry.id));
    store.setState(({ entries }) => ({
      entries: entries.filter((entry) => !sentIds.has(entry.id)),
    }));
    failureCount = 0;
    onSent(batch);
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

    /** Queues `{ id, filmId, action, undoes? }`. */
    add(swipe) {
      // Strictly rising times keep two swipes of the same millisecond in order.
      latestTime = Math.max(latestTime + 1, Date.now());
      const entry = { ...swipe, at: new Date(latestTime).toISOString() };
      store.setState(({ entries }) => ({ entries: [...entries, entry] }));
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
