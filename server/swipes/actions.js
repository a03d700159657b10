import { AppError } from '../../rules/errors.js';
import { swipeEntrySchema } from '../../rules/schemas/swipes.js';
import { runTransaction } from '../database/pool.js';
import { getEventTimes } from './eventQueries.js';
import { appendSwipes } from './swipeLog.js';
import { convertSwipeTimes } from './swipeTimes.js';

function getRefusalCode(entry, notFoundIds) {
  if (!entry) return 'invalid_input';
  return notFoundIds.includes(entry.undoes ?? entry.id) ? 'not_found' : null;
}

/** Stores a batch from a device's queue in one transaction, and returns the refused entries. */
export async function applySwipeBatch({ db: pool, clock }, userId, batch) {
  const now = clock.now();
  const entries = batch.swipes.map((rawEntry) => swipeEntrySchema.safeParse(rawEntry).data);
  const deviceSwipes = entries.filter((entry) => entry && entry.action !== 'undo');
  const undoIds = entries.flatMap((entry) => entry?.undoes ?? []);

  const earlierIds = deviceSwipes.flatMap((swipe) => swipe.after ?? []);
  const storedTimes = await getEventTimes(pool, userId, earlierIds);
  const swipes = convertSwipeTimes(deviceSwipes, { sentAt: batch.sentAt, now, storedTimes });
  const notFoundIds = await runTransaction(pool, (db) => appendSwipes(db, userId, swipes, undoIds));

  return batch.swipes
    .map(({ id }, index) => ({ id, code: getRefusalCode(entries[index], notFoundIds) }))
    .filter((refusal) => refusal.code);
}

/** Applies `actions` to one film, as if the user had swiped them now. */
export async function applyFilmActions({ db: pool, clock }, userId, filmId, actions) {
  const swipes = actions.map((action) => ({ filmId, action, at: clock.now() }));
  const notFoundIds = await runTransaction(pool, (db) => appendSwipes(db, userId, swipes));
  if (notFoundIds.length > 0) throw new AppError('not_found', "We couldn't find that film.");
}
