import { createStore } from 'zustand/vanilla';
import { getBackoffDelay } from '../utils/backoff';
import { createUuid } from '../utils/createUuid';
import { readStoredValues, writeStoredValue } from './storage';

export const HOLD_DURATION_MS = 3000;
const MAX_RETRY_DELAY_MS = 8000;

/**
 * @typedef {object} VoteEntry
 * @property {object} frame A `vote` or `unvote` frame.
 * @property {boolean} [isHeld] It is not sent yet, so that it can still be discarded.
 * @property {number} [version] Once it is acknowledged, the session's first version with it.
 */

const getKeyPrefix = (userId) => `voteQueue:${userId}:`;
const getStorageKey = (userId, { queue }) => `${getKeyPrefix(userId)}${queue.id}:${queue.sequence}`;
const isUnacknowledged = (entry) => entry.version === undefined;

/** True unless sending the frame again can succeed. */
function isRefusal({ status }) {
  return status >= 400 && status < 500 && status !== 429;
}

/** Gives a guest's unsent votes to the account that they have signed in to. */
export async function transferStoredVotes(guestId, userId) {
  for (const frame of await readStoredValues(getKeyPrefix(guestId))) {
    await writeStoredValue(getStorageKey(userId, frame), frame);
    await writeStoredValue(getStorageKey(guestId, frame), null);
  }
}

/**
 * One account's stored queue of session votes. It sends one frame at a time, in order, until the
 * server acknowledges or refuses it. Each frame has a storage key of its own, so browser tabs
 * cannot overwrite each other.
 */
export function createVoteQueue({ realtime, userId }) {
  const getKey = (frame) => getStorageKey(userId, frame);
  const queueId = createUuid();
  const store = createStore(() => ({ entries: [], error: null }));
  let sequence = 0;
  let latestFlush = Promise.resolve();
  let failureCount = 0;
  let retryTimer;
  let holdTimer;

  function updateEntries(update) {
    store.setState(({ entries }) => ({ entries: update(entries) }));
  }

  function replaceEntry(newEntry) {
    updateEntries((entries) =>
      entries.map((entry) => (entry.frame === newEntry.frame ? newEntry : entry)),
    );
  }

  function discardEntry({ frame }) {
    updateEntries((entries) => entries.filter((entry) => entry.frame !== frame));
    writeStoredValue(getKey(frame), null);
  }

  async function sendEntry({ frame }) {
    try {
      const { version } = await realtime.request({ ...frame, sentAt: new Date().toISOString() });
      replaceEntry({ frame, version });
      writeStoredValue(getKey(frame), null);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The host has removed the user, which the session's screen shows.
      discardEntry({ frame });
    }
  }

  async function sendDueEntries() {
    clearTimeout(retryTimer);
    try {
      for (;;) {
        const entry = store.getState().entries.find(isUnacknowledged);
        if (!entry || entry.isHeld) break;
        await sendEntry(entry);
      }
      failureCount = 0;
      store.setState({ error: null });
    } catch (error) {
      store.setState({ error });
      // Without a socket, the next flush comes with the reconnect.
      if (error.code === 'offline') return;
      retryTimer = setTimeout(flushEntries, getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
    }
  }

  /** Resolves when all entries that are not held are sent, or sending has failed. */
  function flushEntries() {
    latestFlush = latestFlush.then(sendDueEntries);
    return latestFlush;
  }

  /** Ends any hold, and flushes. */
  function releaseEntries() {
    clearTimeout(holdTimer);
    const heldEntry = store.getState().entries.find((entry) => entry.isHeld);
    if (heldEntry) replaceEntry({ frame: heldEntry.frame });
    return flushEntries();
  }

  /** Puts the frames that an earlier run of the app left in storage before those of this run. */
  async function loadStoredEntries() {
    const frames = await readStoredValues(getKeyPrefix(userId));
    frames.sort((a, b) =>
      a.queue.id === b.queue.id ? a.queue.sequence - b.queue.sequence : a.at.localeCompare(b.at),
    );
    const knownKeys = new Set(store.getState().entries.map((entry) => getKey(entry.frame)));
    const newFrames = frames.filter((frame) => !knownKeys.has(getKey(frame)));
    updateEntries((entries) => [...newFrames.map((frame) => ({ frame })), ...entries]);
  }

  return {
    store,
    discardEntry,
    flushEntries,
    releaseEntries,

    /** With `isHeld`, the frame is sent only after HOLD_DURATION_MS, or by releaseEntries(). */
    addFrame(fields, { isHeld = false } = {}) {
      sequence += 1;
      const frame = { ...fields, at: new Date().toISOString(), queue: { id: queueId, sequence } };
      const isNeeded = (entry) =>
        isUnacknowledged(entry) || entry.frame.sessionId === frame.sessionId;
      updateEntries((entries) => [...entries.filter(isNeeded), { frame, isHeld }]);
      writeStoredValue(getKey(frame), frame);
      if (isHeld) {
        clearTimeout(holdTimer);
        holdTimer = setTimeout(releaseEntries, HOLD_DURATION_MS);
      }
      flushEntries();
    },

    start() {
      latestFlush = latestFlush.then(loadStoredEntries);
      flushEntries();
    },

    stop() {
      clearTimeout(retryTimer);
      clearTimeout(holdTimer);
    },
  };
}
