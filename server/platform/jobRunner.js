/**
 * Periodic work. Every server process runs every job, so a job must tolerate concurrent runs.
 *
 * @typedef {object} Job
 * @property {string} name
 * @property {number} intervalMs The pause between the end of one run and the start of the next.
 * @property {() => Promise<void>} run
 */

/** @param {Job[]} jobs */
export function createJobRunner(jobs, logger) {
  const timers = new Map();
  const latestRuns = new Map();
  let isStopped = false;

  async function runAndReschedule(job) {
    try {
      await job.run();
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'Job failed');
    }
    if (!isStopped) timers.set(job, setTimeout(startRun, job.intervalMs, job));
  }

  function startRun(job) {
    latestRuns.set(job, runAndReschedule(job));
  }

  return {
    start() {
      jobs.forEach(startRun);
    },

    /** Runs each job once, in order, and rejects on the first failure. */
    async runOnce() {
      for (const job of jobs) await job.run();
    },

    async stop() {
      isStopped = true;
      timers.forEach(clearTimeout);
      await Promise.all(latestRuns.values());
    },
  };
}
