import { runTransaction } from '../database/pool.js';
import { hasFallbackDesign } from '../posters/fallbackDesign.js';
import { createFilmMatcher } from './filmMatcher.js';
import {
  ensureOrigin,
  insertFilms,
  listCatalogueFilms,
  lockCatalogue,
  updateFilms,
} from './queries.js';
import { loadStarterFilms } from './starterFilms.js';

function isEmpty(value) {
  return value === null || value === undefined || value.length === 0;
}

/** Returns each starter film's stored copy by starter id. An import may have used another id. */
function findStoredCopies(starterFilms, storedFilms) {
  const starterIds = new Set(starterFilms.map((film) => film.id));
  const copies = new Map(
    storedFilms.filter((film) => starterIds.has(film.id)).map((film) => [film.id, film]),
  );
  if (copies.size === starterIds.size) return copies;

  const { matchFilm } = createFilmMatcher(starterFilms);
  const matches = storedFilms
    .filter((film) => !starterIds.has(film.id))
    .map((importedFilm) => ({ importedFilm, ...matchFilm(importedFilm) }))
    .sort((a, b) => b.isExact - a.isExact);
  for (const { film, importedFilm } of matches) {
    if (film && !copies.has(film.id)) copies.set(film.id, importedFilm);
  }
  return copies;
}

/** Returns `storedFilm` with its empty fields taken from `starterFilm`, or null if none is. */
function fillEmptyFields(storedFilm, starterFilm) {
  const entries = Object.entries(starterFilm).filter(
    ([field, value]) => isEmpty(storedFilm[field]) && !isEmpty(value),
  );
  if (entries.length === 0) return null;
  const { poster } = hasFallbackDesign(storedFilm) ? starterFilm : storedFilm;
  return { ...storedFilm, ...Object.fromEntries(entries), poster };
}

function planSeeding(starterFilms, storedFilms) {
  const copies = findStoredCopies(starterFilms, storedFilms);
  const films = starterFilms.map((film) => ({
    ...film,
    follows: copies.get(film.follows)?.id ?? film.follows,
  }));
  return {
    newFilms: films.filter((film) => !copies.has(film.id)),
    changedFilms: films
      .filter((film) => copies.has(film.id))
      .map((film) => fillEmptyFields(copies.get(film.id), film))
      .filter(Boolean),
  };
}

/**
 * Adds the starter films and fields that the database lacks, unless it began with an import. It
 * overwrites no stored value, because that may be the operator's.
 */
export function seedStarterFilms(pool) {
  return runTransaction(pool, async (db) => {
    await lockCatalogue(db);
    if ((await ensureOrigin(db, 'starter')) === 'import') return;

    const [starterFilms, storedFilms] = await Promise.all([
      loadStarterFilms(),
      listCatalogueFilms(db),
    ]);
    const { newFilms, changedFilms } = planSeeding(starterFilms, storedFilms);
    await insertFilms(db, newFilms);
    await updateFilms(db, changedFilms);
  });
}
