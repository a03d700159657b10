import { HOUR_MS } from '../../rules/time.js';
import { startSession } from './sessions.js';

/** Longer than any film. */
export const NIGHT_MS = 12 * HOUR_MS;

/** Plays a session in which all of `users` love the first `loveCount` films, and ends it. */
export async function playSession(users, { loveCount = 3, ...setup } = {}) {
  const { session, players, filmIds } = await startSession(users, setup);
  const lovedIds = filmIds.slice(0, loveCount);
  for (const player of players) await player.voteOnAll(lovedIds, 'love');
  await players[0].endSession();
  await Promise.all(players.map((player) => player.socket.close()));
  return { session, lovedIds, lovedFilms: session.films.slice(0, loveCount) };
}

/** Plays a session, and has the first of `users` choose its first film. */
export async function playAndChoose(users, options) {
  const played = await playSession(users, options);
  const [film] = played.lovedFilms;
  await users[0].post(`/sessions/${played.session.id}/pick`, { filmId: film.id });
  return { ...played, film };
}

export async function listViewings(user) {
  return (await user.get('/viewings')).items;
}

export function chooseFromShelf(user, companions, filmId) {
  return user.post('/viewings', { filmId, companionIds: companions.map(({ id }) => id) });
}

/** Stores `outcome` for the user's latest open viewing. */
export async function saveOutcome(user, outcome) {
  const [viewing] = await listViewings(user);
  await user.put(`/viewings/${viewing.id}/outcome`, { outcome });
}

/** Returns the sorted film ids of the shared list `listName`, which is 'wanted' or 'watched'. */
export async function listSharedFilmIds(listName, user, ...companions) {
  const companionIds = companions.map(({ id }) => id).join();
  const { items } = await user.get(`/shared-films/${listName}?companionIds=${companionIds}`);
  return items.map((film) => film.id).sort();
}
