import { SECOND_MS } from '../../rules/time.js';
import { createTasteIndexLoader } from './tasteIndexLoader.js';

export function createTasteFeature({ db }) {
  const taste = createTasteIndexLoader();
  return {
    services: { taste },
    start: () => taste.loadAll(db),
    // Keeps a request that follows an idle period from loading a large backlog.
    jobs: [
      { name: 'load taste changes', intervalMs: SECOND_MS, run: () => taste.getCurrentIndex(db) },
    ],
  };
}
