import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { runTransaction } from '../database/pool.js';
import { ensureOrigin, insertFilms, listFilmIdentities, lockCatalogue } from './queries.js';
import { getTitleYearKey } from './titleYearKey.js';

const CATALOGUE_URL = new URL('../../catalogue/', import.meta.url);

async function readCatalogueFile(path) {
  return JSON.parse(await readFile(new URL(path, CATALOGUE_URL), 'utf8'));
}

/** Returns the films of catalogue/films, with those of opening.json first. */
export async function loadStarterFilms() {
  const openingIds = await readCatalogueFile('opening.json');
  const fileNames = await readdir(new URL('films', CATALOGUE_URL));
  const files = await Promise.all(
    fileNames
      .filter((name) => name.endsWith('.json'))
      .map((name) => readCatalogueFile(`films/${name}`)),
  );
  // Films that rank equally keep this order, which a hash mixes across the decades.
  const films = files.flat().sort((a, b) => hash('md5', a.id).localeCompare(hash('md5', b.id)));
  return [
    ...openingIds.flatMap((id) => films.filter((film) => film.id === id)),
    ...films.filter((film) => !openingIds.includes(film.id)),
  ];
}

/** Adds the starter films that the database lacks, unless it began with an import. */
export function seedStarterFilms(pool) {
  return runTransaction(pool, async (db) => {
    await lockCatalogue(db);
    if ((await ensureOrigin(db, 'starter')) === 'import') return;

    const storedFilms = await listFilmIdentities(db);
    const storedIds = new Set(storedFilms.map((film) => film.id));
    const storedKeys = new Set(storedFilms.map(getTitleYearKey));
    const missingFilms = (await loadStarterFilms()).filter(
      (film) => !storedIds.has(film.id) && !storedKeys.has(getTitleYearKey(film)),
    );
    await insertFilms(db, missingFilms);
  });
}
