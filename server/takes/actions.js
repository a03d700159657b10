import { AppError } from '../../rules/errors.js';
import { TOP_TAKE_COUNT } from '../../rules/takes.js';
import { runTransaction } from '../database/pool.js';
import { listFilmsByIds } from '../films/queries.js';
import { buildSinglePage } from '../http/pagination.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { getPlanLimits, requirePremium } from '../people/plans.js';
import { lockUser } from '../people/queries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import {
  clearPinnedTake,
  deleteTake,
  findTake,
  insertTake,
  listOwnTakeIds,
  listTakesByIds,
  listTopTakeIds,
  lockTake,
  setPinnedTake,
} from './queries.js';
import { inheritReports } from './reports.js';

const MAX_LISTED_OWN_TAKES = 20;

async function requireFilm(db, filmId) {
  const [film] = await listFilmsByIds(db, [filmId]);
  if (!film) throw new AppError('not_found', "We couldn't find that film.");
}

export async function getTake(db, viewerId, takeId) {
  const take = await findTake(db, viewerId, takeId);
  if (!take) throw new AppError('not_found', 'That take is no longer here.');
  return take;
}

export async function lockAndGetTake(db, viewerId, takeId) {
  await lockTake(db, takeId);
  return getTake(db, viewerId, takeId);
}

/** Returns a film's top takes, the viewer's other takes on it, and whether they may add one. */
export async function getFilmTakes({ db, clock }, viewerId, filmId) {
  await requireFilm(db, filmId);
  const { takesPerFilm } = await getPlanLimits(db, viewerId, clock.now());
  const topIds = await listTopTakeIds(db, viewerId, filmId, TOP_TAKE_COUNT);
  const ownIds = await listOwnTakeIds(db, viewerId, filmId);
  const takeIds = new Set([...topIds, ...ownIds.slice(0, MAX_LISTED_OWN_TAKES)]);
  const takes = await listTakesByIds(db, viewerId, [...takeIds]);
  return {
    ...buildSinglePage(takes.filter((take) => topIds.includes(take.id))),
    ownTakes: takes.filter((take) => !topIds.includes(take.id)),
    canWrite: ownIds.length < takesPerFilm,
  };
}

export function postTake(context, userId, { filmId, ...fields }, idempotencyKey) {
  const now = context.clock.now();
  return runIdempotentTransaction(context, idempotencyKey, async (db) => {
    await requireFilm(db, filmId);
    await lockUser(db, userId);
    const { takesPerFilm } = await getPlanLimits(db, userId, now);
    const ownIds = await listOwnTakeIds(db, userId, filmId);
    if (ownIds.length >= takesPerFilm) {
      throw new AppError(
        'limit_reached',
        'Free accounts get one take per film. Delete yours, or get Premium to write more.',
      );
    }
    const takeId = await insertTake(db, { ...fields, userId, filmId, createdAt: now });
    await inheritReports(db, { id: takeId, userId, filmId, text: fields.text });
    return getTake(db, userId, takeId);
  });
}

/** Runs `change(db, take)` in a transaction, if the user wrote the take. */
function changeOwnTake(context, userId, takeId, change) {
  return runTransaction(context.db, async (db) => {
    const take = await lockAndGetTake(db, userId, takeId);
    if (take.userId !== userId) throw new AppError('forbidden', "That isn't your take.");
    await change(db, take);
    // Each change can move the pin, which the user's other devices show on the profile.
    await notifyUsers(db, [userId], { type: 'resync' });
  });
}

export function deleteOwnTake(context, userId, takeId) {
  return changeOwnTake(context, userId, takeId, (db) => deleteTake(db, takeId));
}

export function pinTake(context, userId, takeId) {
  return changeOwnTake(context, userId, takeId, async (db, take) => {
    await requirePremium(db, userId, context.clock.now());
    if (take.status === 'hidden') throw new AppError('forbidden', "A hidden take can't be pinned.");
    await setPinnedTake(db, userId, takeId);
  });
}

export function unpinTake(context, userId, takeId) {
  return changeOwnTake(context, userId, takeId, (db) => clearPinnedTake(db, userId, takeId));
}
