import { normalizeTitle } from '../../rules/titles.js';

const FILM_RECORDS_SQL = `
  ROWS FROM (json_to_recordset($1) AS (
    id text, title text, "searchTitle" text, year integer, genres text[], synopsis text,
    director text, runtime integer, rating text, fame integer, "posterUrl" text, poster jsonb
  )) WITH ORDINALITY record`;

function serializeFilms(films) {
  return JSON.stringify(
    films.map((film) => ({ ...film, searchTitle: normalizeTitle(film.title) })),
  );
}

/** Makes other imports and starting servers wait for this transaction. Readers of films do not. */
export async function lockCatalogue(db) {
  await db.query('LOCK TABLE catalogue_origin IN EXCLUSIVE MODE');
}

/** Records `origin` ('starter' or 'import') if none is recorded. Returns the recorded one. */
export async function ensureOrigin(db, origin) {
  await db.query('INSERT INTO catalogue_origin VALUES ($1) ON CONFLICT DO NOTHING', [origin]);
  const { rows } = await db.query('SELECT origin FROM catalogue_origin');
  return rows[0].origin;
}

export async function listFilmIdentities(db) {
  const { rows } = await db.query('SELECT id, title, year FROM films');
  return rows;
}

/** Returns every film with the fields that an import can change, in insertion order. */
export async function listCatalogueFilms(db) {
  const { rows } = await db.query(
    `SELECT id, title, year, genres, synopsis, director, runtime, rating,
       poster_url AS "posterUrl", poster_design AS poster
     FROM films ORDER BY ordinal`,
  );
  return rows;
}

/** The order of `films` becomes the order of their ordinals. */
export async function insertFilms(db, films) {
  await db.query(
    `INSERT INTO films (id, title, search_title, year, genres, synopsis, director, runtime, rating,
       fame, poster_url, poster_design)
     SELECT id, title, "searchTitle", year, genres, synopsis, director, runtime, rating,
       fame, "posterUrl", poster
     FROM ${FILM_RECORDS_SQL}
     ORDER BY ordinality`,
    [serializeFilms(films)],
  );
}

export async function updateFilms(db, films) {
  await db.query(
    `UPDATE films
     SET title = record.title, search_title = record."searchTitle", year = record.year,
       genres = record.genres, synopsis = record.synopsis, director = record.director,
       runtime = record.runtime, rating = record.rating, poster_url = record."posterUrl",
       poster_design = record.poster
     FROM ${FILM_RECORDS_SQL}
     WHERE films.id = record.id`,
    [serializeFilms(films)],
  );
}
