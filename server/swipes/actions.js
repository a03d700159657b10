import { AppError } from '../../rules/errors.js';
import { swipeEntrySchema } from '../../rules/schemas/swipes.js';
import { runTransaction } from '../database/pool.js';
import { lockUser } from '../people/queries.js';
import {
  deleteWatchlistItem,
  insertSwipeEvents,
  insertWatchedFilm,
  undoSwipeEvents,
} from './queries.js';

function classifyEntries(rawEntries, now) {
  const swipes = [];
  const undos = [];
  const malformedIds = [];
  for (const rawEntry of rawEntries) {
    const { data: entry } = swipeEntrySchema.safeParse(rawEntry);
    if (!entry) malformedIds.push(rawEntry.id);
    else if (entry.action === 'undo') undos.push(entry);
    else swipes.push({ ...entry, at: entry.at > now ? now : entry.at });
  }
  return { swipes, undos, malformedIds };
}

/** Returns the ids of the undo entries whose swipe does not exist. */
async function applyUndos(db, userId, undos) {
  if (undos.length === 0) return [];
  const undoneIds = await undoSwipeEvents(
    db,
    userId,
    undos.map((undo) => undo.undoes),
  );
  return undos.filter((undo) => !undoneIds.includes(undo.undoes)).map((undo) => undo.id);
}

/** Stores a batch from a device's queue in one transaction, and returns the refused entries. */
export async function applySwipeBatch({ db: pool, clock }, userId, rawEntries) {
  const { swipes, undos, malformedIds } = classifyEntries(rawEntries, clock.now());
  const notFoundIds = await runTransaction(pool, async (db) => {
    // Two overlapping batches, such as a request and its retry, would otherwise deadlock.
    await lockUser(db, userId);
    const idsWithoutFilm = await insertSwipeEvents(db, userId, 'feed', swipes);
    return [...idsWithoutFilm, ...(await applyUndos(db, userId, undos))];
  });
  return [
    ...malformedIds.map((id) => ({ id, code: 'invalid_input' })),
    ...notFoundIds.map((id) => ({ id, code: 'not_found' })),
  ];
}

/** Takes a film off the user's watchlist and out of their later decks. */
export function markFilmWatched(pool, userId, filmId) {
  return runTransaction(pool, async (db) => {
    if (!(await insertWatchedFilm(db, userId, filmId))) throw new AppError('not_found');
    await deleteWatchlistItem(db, userId, filmId);
  });
}
