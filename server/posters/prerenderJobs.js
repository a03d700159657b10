import { MINUTE_MS } from '../../rules/time.js';
import { listUnrenderedPosterKeys } from './queries.js';

// A render takes about 70 ms, so this pause keeps the job under half of one core.
const RENDER_INTERVAL_MS = 100;

/**
 * Returns the jobs that render the posters of the `filmCount` best-known films before any request.
 * They start no render while a request waits for one, or while `isServerBusy()`.
 * @returns {import('../platform/jobRunner.js').Job[]}
 */
export function createPrerenderJobs({ db, store, filmCount, isServerBusy }) {
  let pendingKeys = [];

  async function loadPendingKeys() {
    pendingKeys = await listUnrenderedPosterKeys(db, filmCount);
  }

  async function renderNextPoster() {
    if (pendingKeys.length === 0 || store.isRendering() || isServerBusy()) return;
    await store.getPoster(pendingKeys.shift());
  }

  return [
    { name: 'list unrendered posters', intervalMs: MINUTE_MS, run: loadPendingKeys },
    { name: 'render next poster', intervalMs: RENDER_INTERVAL_MS, run: renderNextPoster },
  ];
}
