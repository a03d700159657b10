import { makeModerator } from '../../server/moderation/queries.js';

export const DEFAULT_FILM_ID = 'titanic-1997';

export function postTake(author, { filmId = DEFAULT_FILM_ID, ...fields } = {}) {
  const take = { verdict: 'love', text: 'There was room on that door.', ...fields };
  return author.post(`/films/${filmId}/takes`, take);
}

export function voteOnTake(voter, take, value) {
  return voter.put(`/takes/${take.id}/vote`, { value });
}

export function sendReport(reporter, targetType, target, reason = 'Abuse') {
  return reporter.post('/reports', { targetType, targetId: target.id, reason });
}

export async function signUpPremium(server, profile) {
  const user = await server.signUp(profile);
  await server.grantProduct(user, 'premium', 300);
  return user;
}

export async function signUpModerator(server) {
  const user = await server.signUp();
  await makeModerator(server.db, user.id);
  return user;
}

/** Sets films' verdict counts without any swipes. `totals` maps a film id to `[loves, hates]`. */
export async function insertFilmTotals(server, totals) {
  for (const [filmId, [loves, hates]] of Object.entries(totals)) {
    await server.db.query('INSERT INTO film_totals (film_id, loves, hates) VALUES ($1, $2, $3)', [
      filmId,
      loves,
      hates,
    ]);
  }
}
