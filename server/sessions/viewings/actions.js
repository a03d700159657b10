import { AppError } from '../../../rules/errors.js';
import { getViewingEnd } from '../../../rules/viewings.js';
import { runTransaction } from '../../database/pool.js';
import { listFilmsByIds } from '../../films/queries.js';
import { filterAvailableUserIds } from '../../people/queries.js';
import { notifyUsers } from '../../realtime/userEvents.js';
import { changeSession } from '../changeSession.js';
import { markPickChosen } from '../queries.js';
import { SESSION_CHANGED } from '../rooms.js';
import {
  deleteReplacedViewings,
  deleteRunningViewing,
  insertViewing,
  listOpenViewings,
  listOrphanedChoices,
  lockGroup,
  updateOutcome,
} from './queries.js';

const MAX_LISTED_VIEWINGS = 10;
const VIEWINGS_CHANGED = { type: 'viewingsChanged' };

export function listViewings({ db, clock }, userId) {
  return listOpenViewings(db, userId, { now: clock.now(), limit: MAX_LISTED_VIEWINGS });
}

/**
 * Makes `filmId` tonight's film for `userIds`, who include `chooserId`. It may replace an earlier
 * choice, so call clearOrphanedChoices() after the commit.
 */
export async function recordViewing(db, { sessionId = null, filmId, chooserId, userIds }, now) {
  await lockGroup(db, userIds);
  const [film] = await listFilmsByIds(db, [filmId]);
  const viewerIds = await filterAvailableUserIds(db, chooserId, userIds);
  await deleteReplacedViewings(db, userIds, now);
  const chosenViewingId = await insertViewing(db, {
    sessionId,
    filmId,
    chooserId,
    chosenAt: now,
    endsAt: getViewingEnd(film, now),
    userIds: viewerIds,
  });
  await notifyUsers(db, viewerIds, { ...VIEWINGS_CHANGED, chosenViewingId });
}

/** Resets `chosenAt` in the user's sessions whose viewing was replaced or cancelled. */
export async function clearOrphanedChoices(context, userId) {
  for (const { id, chosenAt } of await listOrphanedChoices(context.db, userId)) {
    await changeSession(context, id, async (db, session) => {
      if (session.chosenAt?.getTime() !== chosenAt.getTime()) return null;
      await markPickChosen(db, id, session.results, null);
      return { events: [SESSION_CHANGED] };
    });
  }
}

/** Cancels a viewing for all of its viewers. It does nothing once the viewing has ended. */
export async function cancelViewing(context, userId, viewingId) {
  await runTransaction(context.db, async (db) => {
    const viewerIds = await deleteRunningViewing(db, userId, viewingId, context.clock.now());
    await notifyUsers(db, viewerIds, VIEWINGS_CHANGED);
  });
  await clearOrphanedChoices(context, userId);
}

export function saveOutcome({ db: pool }, userId, viewingId, outcome) {
  return runTransaction(pool, async (db) => {
    if (!(await updateOutcome(db, userId, viewingId, outcome))) throw new AppError('not_found');
    await notifyUsers(db, [userId], VIEWINGS_CHANGED);
  });
}
