import { randomBytes } from 'node:crypto';
import { insertFilms } from '../../server/catalogue/queries.js';
import { createFallbackDesign } from '../../server/posters/fallbackDesign.js';

/** Inserts films, which need only an `id`. */
export async function insertTestFilms(db, partialFilms) {
  const films = partialFilms
    .map((film) => ({ title: film.id, year: 2000, genres: [], synopsis: '', ...film }))
    .map((film) => ({ ...film, poster: createFallbackDesign(film) }));
  await insertFilms(db, films);
}

/** Builds `count` films with the ids `PREFIX-1`, `PREFIX-2` and so on. */
export function buildFilms(prefix, count, fields = {}) {
  return Array.from({ length: count }, (_, index) => ({ id: `${prefix}-${index + 1}`, ...fields }));
}

/** Deletes every swipe and match, so that the users of earlier tests have no influence. */
export async function deleteAllSwipes(db) {
  await db.query(`
    DELETE FROM session_votes; DELETE FROM swipe_events; DELETE FROM user_films;
    UPDATE taste_profiles
    SET verdict_codes = '{}', changed_in = DEFAULT, change_count = change_count + 1;
    DELETE FROM film_total_deltas; DELETE FROM film_totals;
    DELETE FROM matches; DELETE FROM rescoring_requests`);
}

export async function replaceCatalogue(db, films) {
  await deleteAllSwipes(db);
  await db.query('DELETE FROM films');
  await insertTestFilms(db, films);
}

export function getIds(items) {
  return items.map((item) => item.id);
}

/** Has two users judge the catalogue's first films. The first user loves all of them. */
export async function swipeInCommon(server, [first, second], { agreementCount, clashCount = 0 }) {
  const filmIds = await server.listFilmIds(agreementCount + clashCount);
  await first.swipeFilms(filmIds, 'love');
  await second.swipeFilms(filmIds.slice(0, agreementCount), 'love');
  await second.swipeFilms(filmIds.slice(agreementCount), 'hate');
  return filmIds;
}

/** Inserts a user who cannot sign in, and returns the id. */
export async function insertUser(db, { hasHandle = true } = {}) {
  const { rows } = await db.query(
    'INSERT INTO users (handle, created_at) VALUES ($1, now()) RETURNING id',
    [hasHandle ? randomBytes(10).toString('hex') : null],
  );
  return rows[0].id;
}
