import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';

const CATALOGUE_URL = new URL('../../catalogue/', import.meta.url);

async function readCatalogueFile(path) {
  return JSON.parse(await readFile(new URL(path, CATALOGUE_URL), 'utf8'));
}

// Films that rank equally keep this order, which a hash mixes across the decades.
function sortByIdHash(films) {
  return films
    .map((film) => ({ film, idHash: hash('md5', film.id) }))
    .sort((a, b) => (a.idHash < b.idHash ? -1 : 1))
    .map(({ film }) => film);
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
  const films = sortByIdHash(files.flat());
  return [
    ...openingIds.flatMap((id) => films.filter((film) => film.id === id)),
    ...films.filter((film) => !openingIds.includes(film.id)),
  ];
}
