const FILM_COLUMNS_SQL = `
  title, year, other_titles, genres, synopsis, director, cast_names, language,
  runtime, rating, follows_id, fame, acclaim, tones, poster_url, poster_design`;

const FILM_VALUES_SQL = `
  film.title, film.year, coalesce(film."otherTitles", '{}'), film.genres,
  film.synopsis, film.director, coalesce(film.cast, '{}'), film.language, film.runtime, film.rating,
  film.follows, film.fame, film.acclaim, film.tones, film."posterUrl", film.poster`;

const FILM_RECORDS_SQL = `
  ROWS FROM (json_to_recordset($1) AS (
    id text, title text, year integer, "otherTitles" text[], genres text[],
    synopsis text, director text, "cast" text[], language text, runtime integer, rating text,
    follows text, fame integer, acclaim integer, tones jsonb, "posterUrl" text, poster jsonb
  )) WITH ORDINALITY film`;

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

/** Returns a number that rises with every statement that writes to `films`. */
export async function getCatalogueVersion(db) {
  const { rows } = await db.query('SELECT version FROM catalogue_version');
  return rows[0].version;
}

/** Returns every film in the shape of catalogue/films, in insertion order. */
export async function listCatalogueFilms(db) {
  const { rows } = await db.query(
    `SELECT row_to_json(film) AS film FROM (
       SELECT id, title, year, other_titles AS "otherTitles", genres, synopsis, director,
         cast_names AS "cast", language, runtime, rating, follows_id AS follows, fame, acclaim,
         tones, poster_url AS "posterUrl", poster_design AS poster
       FROM films ORDER BY ordinal
     ) film`,
  );
  return rows.map((row) => row.film);
}

/** Returns the next films. `seriesPosition` counts from 1, and is null outside a series. */
export async function listSearchableFilms(db, afterOrdinal, limit) {
  const { rows } = await db.query(
    `SELECT id, ordinal, title, year, other_titles AS "otherTitles", director, cast_names AS "cast",
       fame, (
         WITH RECURSIVE series AS (
           SELECT films.id, films.follows_id
           UNION
           SELECT previous.id, previous.follows_id
           FROM series JOIN films previous ON previous.id = series.follows_id
         )
         SELECT count(*)::integer FROM series
         HAVING count(*) > 1 OR EXISTS (SELECT FROM films sequel WHERE sequel.follows_id = films.id)
       ) AS "seriesPosition"
     FROM films WHERE ordinal > $1 ORDER BY ordinal LIMIT $2`,
    [afterOrdinal, limit],
  );
  return rows;
}

/** The order of `films` becomes the order of their ordinals. */
export async function insertFilms(db, films) {
  // Even a statement that writes no row raises the catalogue version.
  if (films.length === 0) return;
  await db.query(
    `INSERT INTO films (id, ${FILM_COLUMNS_SQL})
     SELECT film.id, ${FILM_VALUES_SQL} FROM ${FILM_RECORDS_SQL} ORDER BY ordinality`,
    [JSON.stringify(films)],
  );
}

export async function updateFilms(db, films) {
  if (films.length === 0) return;
  await db.query(
    `UPDATE films SET (${FILM_COLUMNS_SQL}) = (${FILM_VALUES_SQL})
     FROM ${FILM_RECORDS_SQL} WHERE films.id = film.id`,
    [JSON.stringify(films)],
  );
}
