import { getCatalogueVersion, listSearchableFilms } from '../queries.js';
import { createSearchIndex } from './searchIndex.js';

// Indexing a page blocks the event loop for about 2 ms. Votes are handled between pages.
const FILMS_PER_PAGE = 25;

async function buildIndex(db) {
  const index = createSearchIndex();
  let films = await listSearchableFilms(db, 0, FILMS_PER_PAGE);
  while (films.length > 0) {
    films.forEach(index.addFilm);
    films = await listSearchableFilms(db, films.at(-1).ordinal, FILMS_PER_PAGE);
  }
  return index;
}

/** Keeps this process's search index in step with the `films` table. */
export function createSearchIndexLoader(db) {
  let indexVersion = 0;
  let indexPromise;

  /** Resolves to an index of every committed film. Concurrent calls share one build. */
  async function getCurrentIndex() {
    const version = await getCatalogueVersion(db);
    if (version > indexVersion) {
      indexVersion = version;
      indexPromise = buildIndex(db).catch((error) => {
        indexVersion = 0;
        throw error;
      });
    }
    return indexPromise;
  }

  return { getCurrentIndex };
}
