import { splitDirectors } from '../../rules/films.js';
import { convertAcclaim } from './baselines.js';

const SAMPLE_SIZE = 300;

/** Returns a Map from the id of each film in a series to the id of that series' first film. */
function findSeriesIds(films) {
  const previousIds = new Map(films.map((film) => [film.id, film.follows]));
  const seriesIds = new Map();
  for (const sequel of films.filter((film) => film.follows)) {
    // A Set ends the walk even if an import has made `follows` a cycle.
    const chain = new Set([sequel.id]);
    for (const id of chain) chain.add(previousIds.get(id) ?? id);
    const firstId = [...chain].at(-1);
    for (const id of chain) seriesIds.set(id, firstId);
  }
  return seriesIds;
}

/** Returns a function that maps "Bong Joon Ho" and "Bong Joon-ho" to whichever it saw first. */
function createNameUnifier() {
  const namesByKey = new Map();
  return function unifyName(name) {
    const key = name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{Diacritic}\p{P}\s]/gu, '');
    if (!namesByKey.has(key)) namesByKey.set(key, name);
    return namesByKey.get(key);
  };
}

/** Returns the `rows` of listFilmFacts() with the derived fields that the models read. */
export function buildIndexedFilms(rows, featureTable) {
  const seriesIds = findSeriesIds(rows);
  const unifyName = createNameUnifier();
  return rows.map((row) => {
    const film = {
      ...row,
      cast: row.cast.map(unifyName),
      directors: splitDirectors(row.director).map(unifyName),
      seriesId: seriesIds.get(row.id),
      labelledLoveShare: convertAcclaim(row.acclaim),
    };
    return { ...film, vector: featureTable.encodeFilm(film) };
  });
}

/** Returns an even sample of `films`. Each stands for many others, so its vector names nobody. */
export function buildSampleFilms(films, featureTable) {
  const step = Math.ceil(films.length / SAMPLE_SIZE);
  return films
    .filter((_, index) => index % step === 0)
    .map((film) => ({
      ...film,
      vector: featureTable.encodeFilm({ ...film, directors: [], cast: [], seriesId: null }),
    }));
}
