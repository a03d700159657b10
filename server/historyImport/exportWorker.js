import { Piscina } from 'piscina';
import { AppError } from '../../rules/errors.js';
import { SECOND_MS } from '../../rules/time.js';

const IDLE_TIMEOUT_MS = 20 * SECOND_MS;

/** Runs analyzeExport in a worker thread, because parsing and matching block the event loop. */
export function createExportWorker() {
  const pool = new Piscina({
    filename: new URL('analyzeExport.js', import.meta.url).href,
    name: 'analyzeExport',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  return {
    async analyzeExport(task) {
      const { error, ...analysis } = await pool.run(task);
      if (error) throw AppError.fromJSON(error);
      return analysis;
    },
    close: () => pool.close(),
  };
}
