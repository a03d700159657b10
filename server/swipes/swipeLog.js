// The only writers of swipe_events and of the rows that derive from it. `db` is in a transaction.
import {
  getCountChanges,
  IMPORT_SOURCE,
  isEmptyState,
  resolveFilmState,
} from '../../rules/filmState.js';
import { applyVerdictDeltas, replaceFilmStates } from './derivedQueries.js';
import {
  deleteRepeatedEvents,
  deleteSourceEvents,
  insertSwipeEvents,
  listLiveEvents,
  listSourceIds,
  lockSwipeLog,
  reassignSwipeEvents,
  undoSwipeEvents,
} from './eventQueries.js';

// A batch blocks the event loop for a few milliseconds. Votes are handled between batches.
const FILMS_PER_BATCH = 1000;

/** Yields a Map from film id to live events, for one batch of `filmIds` at a time. */
export async function* readEventBatches(db, userId, filmIds) {
  for (let start = 0; start < filmIds.length; start += FILMS_PER_BATCH) {
    const batchIds = filmIds.slice(start, start + FILMS_PER_BATCH);
    const eventsByFilmId = new Map(batchIds.map((filmId) => [filmId, []]));
    for (const event of await listLiveEvents(db, userId, batchIds)) {
      eventsByFilmId.get(event.filmId).push(event);
    }
    yield eventsByFilmId;
  }
}

async function deriveBatch(db, userId, eventsByFilmId) {
  const filmIds = [...eventsByFilmId.keys()];
  const states = [...eventsByFilmId].map(([filmId, events]) => ({
    ...resolveFilmState(events),
    filmId,
    revision: events.at(-1)?.sequence,
    saveSequence: events.findLast((event) => event.action === 'save')?.sequence,
  }));

  const storedStates = states.filter((state) => !isEmptyState(state));
  const previousVerdicts = await replaceFilmStates(db, userId, filmIds, storedStates);
  const deltas = states.map(({ filmId, myVerdict }) => ({
    filmId,
    ...getCountChanges(previousVerdicts.get(filmId), myVerdict),
  }));
  await applyVerdictDeltas(db, userId, deltas);
}

/** Brings user_films, the films' totals and the taste profile into line with the log. */
async function deriveFilmStates(db, userId, changedFilmIds) {
  for await (const batch of readEventBatches(db, userId, [...new Set(changedFilmIds)])) {
    await deriveBatch(db, userId, batch);
  }
}

/**
 * Appends `{ id?, filmId, action, at }` swipes, then undoes the events `undoIds`. Returns the ids of
 * the swipes whose film does not exist, and those of `undoIds` that name no event.
 */
export async function appendSwipes(db, userId, swipes, undoIds = []) {
  await lockSwipeLog(db, userId);
  const idsWithoutFilm = await insertSwipeEvents(db, userId, { source: 'feed' }, swipes);
  const undoneEvents = await undoSwipeEvents(db, userId, undoIds);
  const filmIds = [...swipes, ...undoneEvents].map((swipe) => swipe.filmId);
  await deriveFilmStates(db, userId, filmIds);

  const undoneIds = undoneEvents.map((event) => event.id);
  return [...idsWithoutFilm, ...undoIds.filter((id) => !undoneIds.includes(id))];
}

/** Makes `swipes` the user's only swipes from `origin`, which is `{ source, sourceId, filmId? }`. */
export async function replaceSwipes(db, userId, origin, swipes) {
  await lockSwipeLog(db, userId);
  const previousFilmIds = await deleteSourceEvents(db, userId, origin);
  await insertSwipeEvents(db, userId, origin, swipes);
  await deriveFilmStates(db, userId, [...previousFilmIds, ...swipes.map((swipe) => swipe.filmId)]);
}

/** Merges the log of one user into that of another. */
export async function transferSwipes(db, fromUserId, toUserId) {
  const userIds = [fromUserId, toUserId].sort();
  for (const userId of userIds) await lockSwipeLog(db, userId);
  const filmIds = await reassignSwipeEvents(db, fromUserId, toUserId);
  for (const userId of userIds) await deriveFilmStates(db, userId, filmIds);
}

/**
 * Bounds the log by deleting the imported swipes that a later import repeats. No state changes, but
 * the imports so far can no longer be undone.
 */
export async function compactImportedSwipes(db, userId) {
  await lockSwipeLog(db, userId);
  await deleteRepeatedEvents(db, userId, IMPORT_SOURCE);
}

export async function deleteImportedSwipes(db, userId) {
  for (const sourceId of await listSourceIds(db, userId, IMPORT_SOURCE)) {
    await replaceSwipes(db, userId, { source: IMPORT_SOURCE, sourceId }, []);
  }
}
