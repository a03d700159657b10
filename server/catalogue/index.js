import { MINUTE_MS } from '../../rules/time.js';
import { createSearchIndexLoader } from './search/searchIndexLoader.js';
import { seedStarterFilms } from './seeding.js';

export function createCatalogueFeature({ db }) {
  const filmSearch = createSearchIndexLoader(db);
  return {
    services: { filmSearch },
    start: seedStarterFilms,
    // Keeps the first search after a start or an import from waiting for the index.
    jobs: [{ name: 'load search index', intervalMs: MINUTE_MS, run: filmSearch.getCurrentIndex }],
  };
}
