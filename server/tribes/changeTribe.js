import { runTransaction } from '../database/pool.js';
import { lockUser } from '../people/queries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { requireVisibleTribe } from './guards.js';
import { listAudienceIds } from './memberQueries.js';
import { lockTribe } from './tribeQueries.js';

/**
 * Locks a Tribe, runs `applyChange(db, tribe)` with the Tribe as the user sees it, and notifies
 * everyone who is a member or invited, before or after. Returns what `applyChange` returns.
 */
export async function changeTribeInTransaction(db, userId, tribeId, applyChange) {
  // The lock order is user, Tribe, thread. The user's lock guards the plan's limit on Tribes.
  await lockUser(db, userId);
  await lockTribe(db, tribeId);
  const tribe = await requireVisibleTribe(db, userId, tribeId);
  const earlierAudienceIds = await listAudienceIds(db, tribeId);
  const result = await applyChange(db, tribe);
  const audienceIds = new Set([...earlierAudienceIds, ...(await listAudienceIds(db, tribeId))]);
  await notifyUsers(db, [...audienceIds], { type: 'tribeChanged', tribeId });
  return result;
}

/** Runs changeTribeInTransaction() in a transaction of its own. */
export function changeTribe(context, userId, tribeId, applyChange) {
  return runTransaction(context.db, (db) =>
    changeTribeInTransaction(db, userId, tribeId, applyChange),
  );
}
