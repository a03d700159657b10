import { OPENING_FILM_COUNT } from '../../rules/feed.js';
import { HOUR_MS } from '../../rules/time.js';
import { createPosterStore } from './posterStore.js';
import { listUnrenderedPosterKeys } from './queries.js';
import { createRenderWorker } from './renderWorker.js';
import { createPosterRoutes } from './routes.js';

export function createPostersFeature({ db }) {
  const worker = createRenderWorker();
  const store = createPosterStore(db, worker.renderPoster);

  // Only the opening films need this: the app requests every later poster well before its card.
  async function renderOpeningPosters() {
    const keys = await listUnrenderedPosterKeys(db, OPENING_FILM_COUNT);
    for (const key of keys) await store.getPoster(key);
  }

  return {
    publicRoutes: createPosterRoutes(store),
    jobs: [{ name: 'render opening posters', intervalMs: HOUR_MS, run: renderOpeningPosters }],
    stop: worker.close,
  };
}
