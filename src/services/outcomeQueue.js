import { createStore } from 'zustand/vanilla';
import { isAccessError } from '../../rules/errors.js';
import { SECOND_MS } from '../../rules/time.js';
import { saveOutcome } from '../api/viewings';
import { getBackoffDelay } from '../utils/backoff';
import { readStoredValues, writeStoredValue } from './storage';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/**
 * One account's stored queue of `{ viewingId, outcome }` entries, at most one for each viewing. An
 * entry leaves it only when the server has accepted or refused it.
 */
export function createOutcomeQueue({ api, userId, onSent }) {
  const keyPrefix = `outcomeQueue:${userId}:`;
  const store = createStore(() => ({ entries: [] }));
  const getEntries = () => store.getState().entries;
  let isRunning = false;
  let isSending = false;
  let failureCount = 0;
  let retryTimer;

  /** Replaces the entry of `viewingId`. A null `entry` removes it. */
  function replaceEntry(viewingId, entry) {
    const otherEntries = getEntries().filter((other) => other.viewingId !== viewingId);
    store.setState({ entries: entry ? [...otherEntries, entry] : otherEntries });
    writeStoredValue(`${keyPrefix}${viewingId}`, entry);
  }

  async function sendEntry(entry) {
    try {
      await saveOutcome(api, entry);
    } catch (error) {
      if (!isAccessError(error)) throw error;
    }
    // The user may have undone the answer during the request.
    if (!getEntries().includes(entry)) return;
    onSent(entry);
    replaceEntry(entry.viewingId, null);
  }

  async function flushInBackground() {
    if (isSending) return;
    isSending = true;
    clearTimeout(retryTimer);
    try {
      while (isRunning && getEntries().length > 0) await sendEntry(getEntries()[0]);
      failureCount = 0;
    } catch {
      const delayMs = getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS);
      failureCount += 1;
      if (isRunning) retryTimer = setTimeout(flushInBackground, delayMs);
    } finally {
      isSending = false;
    }
  }

  return {
    store,
    flushInBackground,

    add(entry) {
      replaceEntry(entry.viewingId, entry);
      flushInBackground();
    },

    async start() {
      isRunning = true;
      const storedEntries = await readStoredValues(keyPrefix);
      const isQueued = ({ viewingId }) =>
        getEntries().some((entry) => entry.viewingId === viewingId);
      store.setState({
        entries: [...storedEntries.filter((entry) => !isQueued(entry)), ...getEntries()],
      });
      flushInBackground();
    },

    stop() {
      isRunning = false;
      clearTimeout(retryTimer);
    },
  };
}
