import { createPosterStore } from './posterStore.js';
import { createPrerenderJobs } from './prerenderJobs.js';
import { createRenderWorker } from './renderWorker.js';
import { createPosterRoutes } from './routes.js';

const BUSY_UTILIZATION = 0.25;

/** Returns a function that tells whether the event loop has been busy since its previous call. */
function createBusyCheck() {
  let previousSample = performance.eventLoopUtilization();
  return function isServerBusy() {
    const { utilization } = performance.eventLoopUtilization(previousSample);
    previousSample = performance.eventLoopUtilization();
    return utilization > BUSY_UTILIZATION;
  };
}

export function createPostersFeature({ db, settings }) {
  const worker = createRenderWorker();
  const store = createPosterStore(db, worker.renderPoster);
  const filmCount = settings.PRERENDERED_POSTERS;
  return {
    publicRoutes: createPosterRoutes(store),
    jobs: createPrerenderJobs({ db, store, filmCount, isServerBusy: createBusyCheck() }),
    stop: worker.close,
  };
}
