import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { DEBATE_WINDOW_DAYS } from '../../rules/vault.js';
import { runTransaction } from '../database/pool.js';
import { getTake, lockAndGetTake } from './actions.js';
import { clearRecentVotes, deleteTakeVote, upsertTakeVote } from './voteQueries.js';

// A batch locks its takes against voters, so it stays small.
const EXPIRY_BATCH_SIZE = 200;

/** Sets the user's vote to `value`, where 0 withdraws it, and returns the updated Take. */
export function voteOnTake(context, userId, takeId, value) {
  return runTransaction(context.db, async (db) => {
    const take = await lockAndGetTake(db, userId, takeId);
    if (take.userId === userId) throw new AppError('forbidden', "You can't vote on your own take.");
    if (value === 0) await deleteTakeVote(db, takeId, userId);
    else await upsertTakeVote(db, { takeId, userId, value, votedAt: context.clock.now() });
    return getTake(db, userId, takeId);
  });
}

/** Removes the votes that have left the Most debated window from their takes' recent counts. */
export async function expireRecentVotes(context) {
  const cutoff = addMilliseconds(context.clock.now(), -DEBATE_WINDOW_DAYS * DAY_MS);
  let expiredCount;
  do {
    expiredCount = await runTransaction(context.db, (db) =>
      clearRecentVotes(db, cutoff, EXPIRY_BATCH_SIZE),
    );
  } while (expiredCount === EXPIRY_BATCH_SIZE);
}
