import { Piscina } from 'piscina';
import sharp from 'sharp';
import { SECOND_MS } from '../../rules/time.js';

// sharp shares libuv's four threads with compression and file reads, so two stay free.
const MAX_CONCURRENT_RENDERS = 2;
const IDLE_TIMEOUT_MS = 20 * SECOND_MS;

// V8 collects garbage earlier under these limits, which lowers the server's peak memory.
const RESOURCE_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 256 };

// sharp must load in the main thread first, so that its libraries outlive a worker. Its cache only
// costs memory here, because no image is processed twice.
sharp.cache(false);

/** Runs renderPoster in a worker thread, because satori's text layout blocks the event loop. */
export function createRenderWorker() {
  const pool = new Piscina({
    filename: new URL('renderPoster.js', import.meta.url).href,
    name: 'renderPoster',
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: MAX_CONCURRENT_RENDERS,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: RESOURCE_LIMITS,
    // A worker that waits on Atomics cannot finish its other asynchronous task.
    atomics: 'disabled',
  });
  return {
    // A Buffer crosses threads as a plain Uint8Array.
    renderPoster: async (source) => Buffer.from(await pool.run(source)),
    close: () => pool.close(),
  };
}
