import { AppError } from '../../../rules/errors.js';
import { runTransaction } from '../../database/pool.js';
import { buildPage } from '../../http/pagination.js';
import { filterAvailableUserIds } from '../../people/queries.js';
import { isCoupleWithPass } from '../groups.js';
import { clearOrphanedChoices, listViewings, recordViewing } from './actions.js';
import { isFilmWanted, listWantedFilms, listWatchedFilms } from './sharedFilmQueries.js';

/** Returns `{ userIds, sharesWatchlists }`, or throws if a companion is hidden from `userId`. */
async function requireGroup({ db, clock }, userId, companionIds) {
  const availableIds = await filterAvailableUserIds(db, userId, companionIds);
  if (availableIds.length < companionIds.length || companionIds.includes(userId)) {
    throw new AppError('not_found', "We couldn't find that person.");
  }
  return {
    userIds: [userId, ...companionIds],
    sharesWatchlists: await isCoupleWithPass(db, userId, companionIds, clock.now()),
  };
}

function buildFilmPage(rows, limit) {
  const { items, nextCursor } = buildPage(rows, limit, ({ film, listedAt }) => [listedAt, film.id]);
  return { items: items.map((row) => row.film), nextCursor };
}

export async function getWantedPage(context, userId, { companionIds, cursor, limit }) {
  const group = await requireGroup(context, userId, companionIds);
  const page = { after: cursor, limit: limit + 1 };
  return buildFilmPage(await listWantedFilms(context.db, group, page), limit);
}

export async function getWatchedPage(context, userId, { companionIds, cursor, limit }) {
  const group = await requireGroup(context, userId, companionIds);
  const page = { after: cursor, limit: limit + 1 };
  return buildFilmPage(await listWatchedFilms(context.db, group, context.clock.now(), page), limit);
}

/** Makes a film from the shelf tonight's film, and returns the Viewing. A repeat changes nothing. */
export async function chooseWantedFilm(context, userId, { filmId, companionIds }) {
  const group = await requireGroup(context, userId, companionIds);
  if (await isFilmWanted(context.db, group, filmId)) {
    const choice = { filmId, chooserId: userId, userIds: group.userIds };
    await runTransaction(context.db, (db) => recordViewing(db, choice, context.clock.now()));
    await clearOrphanedChoices(context, userId);
  }
  const viewings = await listViewings(context, userId);
  const viewing = viewings.find(({ film, hasEnded }) => film.id === filmId && !hasEnded);
  if (!viewing) throw new AppError('conflict', 'That film is no longer on your shelf.');
  return viewing;
}
