/** The API's Film, as JSON, from the `films` row with the alias `film`. */
export function buildFilmSql(film) {
  return `json_build_object(
    'id', ${film}.id,
    'title', ${film}.title,
    'year', ${film}.year,
    'genre', coalesce(${film}.genres[1], ''),
    'genres', ${film}.genres,
    'synopsis', ${film}.synopsis,
    'director', ${film}.director,
    'cast', ${film}.cast_names,
    'language', ${film}.language,
    'runtime', ${film}.runtime,
    'rating', ${film}.rating,
    'posterUrl', coalesce(${film}.poster_url, '/posters/' || ${film}.poster_key || '.webp'),
    'posterColors', ${film}.poster_design - '{motif,layout,font}'::text[]
  )`;
}

/** The API's fields for the caller's state of a film, from a row of `user_films`. */
export const FILM_STATE_SQL = `user_films.verdict AS "myVerdict",
  user_films.saved_at IS NOT NULL AS "isSaved", user_films.seen_at IS NOT NULL AS "isSeen"`;

/** Returns the films in the order of `filmIds`, without any that do not exist. */
export async function listFilmsByIds(db, filmIds) {
  const { rows } = await db.query({
    name: 'list-films-by-ids',
    text: `
      SELECT ${buildFilmSql('films')} AS film
      FROM unnest($1::text[]) WITH ORDINALITY requested (id, position)
      JOIN films ON films.id = requested.id
      ORDER BY position`,
    values: [filmIds],
  });
  return rows.map((row) => row.film);
}

export async function findFilmDetail(db, userId, filmId) {
  const { rows } = await db.query({
    name: 'find-film-detail',
    text: `
      SELECT ${buildFilmSql('films')} AS film,
        films.other_titles AS "otherTitles",
        (SELECT ${buildFilmSql('previous')} FROM films previous WHERE id = films.follows_id) AS follows,
        coalesce(counts.loves, 0) AS loves,
        coalesce(counts.hates, 0) AS hates,
        ${FILM_STATE_SQL}
      FROM films LEFT JOIN film_counts counts ON counts.film_id = $2
      LEFT JOIN user_films ON user_films.user_id = $1 AND user_films.film_id = $2
      WHERE films.id = $2`,
    values: [userId, filmId],
  });
  return rows.map(({ film, ...detail }) => ({ ...film, ...detail }))[0];
}
