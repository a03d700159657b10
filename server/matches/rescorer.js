import { runTransaction } from '../database/pool.js';
import { rescoreUser } from './rescoreUser.js';
import { findNextQueuedUserId, hasStaleMatches, lockMatches } from './rescoringQueries.js';

// A backlog is processed in batches with pauses, which leaves time for live votes.
const MAX_USERS_PER_BATCH = 25;

/** Decides when users are rescored, and runs one rescoring at a time. */
export function createRescorer(context) {
  const pool = context.db;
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

  return {
    async rescoreIfStale(userId) {
      if (await hasStaleMatches(pool, userId)) await enqueueRescoring(userId);
    },

    async rescoreQueuedUsers() {
      for (let userCount = 0; userCount < MAX_USERS_PER_BATCH; userCount += 1) {
        const userId = await findNextQueuedUserId(pool);
        if (!userId) return;
        await enqueueRescoring(userId);
      }
    },
  };
}
