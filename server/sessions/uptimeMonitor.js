import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../rules/time.js';

const PROBE_INTERVAL_MS = SECOND_MS;
export const MIN_OUTAGE_MS = 5 * SECOND_MS;

/**
 * Measures how long this process has been able to serve sessions. A gap between two successful
 * probes is an outage, whether the database was down, the database stalled or this process stalled.
 */
export function createUptimeMonitor({ db, clock, logger }) {
  let availableSince = clock.now();
  let lastProbeTime = performance.now();
  let isStopped = false;

  const isInOutage = () => performance.now() - lastProbeTime > MIN_OUTAGE_MS;

  async function probeDatabase() {
    try {
      await db.query('SELECT 1');
      if (isInOutage()) availableSince = clock.now();
      lastProbeTime = performance.now();
    } catch (error) {
      logger.warn({ err: error }, 'Database probe failed; session timeouts are suspended');
    }
  }

  async function probeUntilStopped() {
    while (!isStopped) {
      await probeDatabase();
      await sleep(PROBE_INTERVAL_MS, undefined, { ref: false });
    }
  }

  return {
    /** Returns the milliseconds from the process's start, or its latest outage, until `now`. */
    getUptimeMs: (now) => (isInOutage() ? 0 : now - availableSince),

    start() {
      probeUntilStopped();
    },

    stop() {
      isStopped = true;
    },
  };
}
