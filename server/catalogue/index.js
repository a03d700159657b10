import { seedStarterFilms } from './starterFilms.js';

export function createCatalogueFeature({ db }) {
  return { start: () => seedStarterFilms(db) };
}
