// The only writers of swipe_events and of the rows that derive from it. `db` is in a transaction.
import { getCountChanges, isEmptyState, resolveFilmState } from '../../rules/filmState.js';
import { applyVerdictDeltas, replaceFilmStates } from './derivedQueries.js';
import {
  deleteSourceEvents,
  insertSwipeEvents,
  listLiveEvents,
  lockSwipeLog,
  undoSwipeEvents,
} from './eventQueries.js';

/** Brings user_films, the films' totals and the taste profile into line with the log. */
async function deriveFilmStates(db, userId, changedFilmIds) {
  const filmIds = [...new Set(changedFilmIds)];
  if (filmIds.length === 0) return;
  const eventsByFilmId = new Map(filmIds.map((filmId) => [filmId, []]));
  for (const event of await listLiveEvents(db, userId, filmIds)) {
    eventsByFilmId.get(event.filmId).push(event);
  }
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

/** Makes `swipes` the user's only swipes from `origin`, which is `{ source, sourceId }`. */
export async function replaceSwipes(db, userId, origin, swipes) {
  await lockSwipeLog(db, userId);
  const previousFilmIds = await deleteSourceEvents(db, userId, origin);
  await insertSwipeEvents(db, userId, origin, swipes);
  await deriveFilmStates(db, userId, [...previousFilmIds, ...swipes.map((swipe) => swipe.filmId)]);
}
