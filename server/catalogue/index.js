import { readdir, readFile } from 'node:fs/promises';
import { normalizeTitle } from '../../rules/titles.js';

const CATALOGUE_URL = new URL('../../catalogue/', import.meta.url);

async function readCatalogueFile(path) {
  return JSON.parse(await readFile(new URL(path, CATALOGUE_URL), 'utf8'));
}

async function loadStarterFilms() {
  const openingIds = await readCatalogueFile('opening.json');
  const fileNames = await readdir(new URL('films', CATALOGUE_URL));
  const files = await Promise.all(fileNames.map((name) => readCatalogueFile(`films/${name}`)));
  const films = files.flat();
  return [
    ...openingIds.flatMap((id) => films.filter((film) => film.id === id)),
    ...films.filter((film) => !openingIds.includes(film.id)),
  ];
}

async function seedStarterFilms(db) {
  const films = await loadStarterFilms();
  await db.query(
    `INSERT INTO films
       (id, title, search_title, year, genres, synopsis, director, runtime, rating, fame, poster_design)
     SELECT * FROM json_to_recordset($1) starter (id text, title text, "searchTitle" text, year int,
       genres text[], synopsis text, director text, runtime int, rating text, fame int, poster jsonb)
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(films.map((film) => ({ ...film, searchTitle: normalizeTitle(film.title) })))],
  );
}

export function createCatalogueFeature({ db }) {
  return { start: () => seedStarterFilms(db) };
}
