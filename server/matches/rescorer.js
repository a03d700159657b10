import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { runTransaction } from '../database/pool.js';
import { rescoreUser } from './rescoreUser.js';
import { findNextQueuedUserId, hasStaleMatches, lockMatches } from './rescoringQueries.js';

// A backlog is processed in batches with pauses, which leaves time for live votes.
const MAX_USERS_PER_BATCH = 25;
const RETRY_DELAY_MS = MINUTE_MS;

/** Decides when users are rescored, and runs one rescoring at a time. */
export function createRescorer(context) {
  const { db: pool, clock, logger } = context;
  const retryTimesByUserId = new Map();
  let previousRun = Promise.resolve();

  // Callers queue here, so that at most one of this process's connections waits for the lock.
  function enqueueRescoring(userId) {
    const run = previousRun.then(() =>
      runTransaction(pool, async (db) => {
        await lockMatches(db);
        if (await hasStaleMatches(db, userId)) await rescoreUser(db, context, userId);
      }),
    );
    previousRun = Promise.allSettled([run]);
    return run;
  }

  /** A user whose rescoring fails stays queued, and is passed over until the retry. */
  async function rescoreOrPostpone(userId) {
    try {
      await enqueueRescoring(userId);
    } catch (error) {
      logger.error({ err: error, userId }, 'Rescoring failed; it is retried later');
      retryTimesByUserId.set(userId, addMilliseconds(clock.now(), RETRY_DELAY_MS));
    }
  }

  function releaseDueRetries() {
    for (const [userId, retryAt] of retryTimesByUserId) {
      if (retryAt <= clock.now()) retryTimesByUserId.delete(userId);
    }
  }

  return {
    async rescoreIfStale(userId) {
      if (await hasStaleMatches(pool, userId)) await enqueueRescoring(userId);
    },

    async rescoreQueuedUsers() {
      releaseDueRetries();
      for (let userCount = 0; userCount < MAX_USERS_PER_BATCH; userCount += 1) {
        const userId = await findNextQueuedUserId(pool, [...retryTimesByUserId.keys()]);
        if (!userId) return;
        await rescoreOrPostpone(userId);
      }
    },
  };
}
