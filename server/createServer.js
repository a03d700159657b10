import { once } from 'node:events';
import http from 'node:http';
import { migrateDatabase } from './database/migrate.js';
import { createPool } from './database/pool.js';
import { createFeatures } from './features.js';
import { createExpressApp } from './http/createExpressApp.js';
import { createJobRunner } from './platform/jobRunner.js';
import { createConnectionRegistry } from './realtime/connectionRegistry.js';
import { createNotificationListener } from './realtime/notificationListener.js';
import { attachSocketServer } from './realtime/socketServer.js';
import { relayUserEvents } from './realtime/userEvents.js';

const SHUTDOWN_TIMEOUT_MS = 5000;
// Longer than load balancers keep an idle connection, or they reuse one that is closing: a 502.
const KEEP_ALIVE_TIMEOUT_MS = 620_000;

/** Migrations and seeding can take minutes, so they use a pool without a query timeout. */
async function startFeatures({ settings, logger, notifications }, features) {
  const startupPool = createPool(settings.DATABASE_URL, logger);
  try {
    await migrateDatabase(startupPool, logger);
    await notifications.start();
    for (const feature of features) await feature.start?.(startupPool);
  } finally {
    await startupPool.end();
  }
}

/**
 * Migrates the database and assembles a server from the parts that an entry point hands in.
 *
 * @param {object} parts
 * @param {object} parts.settings See settings.js.
 * @param {import('./platform/clock.js').Clock} parts.clock
 * @param {import('pino').Logger} parts.logger
 * @param {import('./platform/smtpMailer.js').Mailer} parts.mailer
 * @param {import('./billing/actions.js').ReceiptChecker} [parts.receiptChecker]
 * @param {string} [parts.webDirectory] The exported web app, served if it exists.
 * @param {Function[]} [parts.extraFeatures] More feature factories; see features.js.
 */
export async function createServer({ webDirectory, extraFeatures = [], ...parts }) {
  const { settings, logger } = parts;
  const context = {
    ...parts,
    db: createPool(settings.DATABASE_URL, logger, { timeoutMs: settings.DATABASE_TIMEOUT_MS }),
    notifications: createNotificationListener(settings.DATABASE_URL, logger),
    connections: createConnectionRegistry(),
  };
  const features = createFeatures(context, extraFeatures);
  relayUserEvents(context);
  await startFeatures(context, features);

  const httpServer = http.createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createExpressApp(context, features, webDirectory),
  );
  const socketServer = attachSocketServer(httpServer, context, features);
  const jobs = createJobRunner(
    features.flatMap((feature) => feature.jobs ?? []),
    logger,
  );

  /** Resolves to the bound port. */
  async function listen(port, host) {
    await once(httpServer.listen(port, host), 'listening');
    logger.info({ port: httpServer.address().port }, 'Server is listening');
    return httpServer.address().port;
  }

  /** Lets running requests, frames and jobs finish, then releases everything. */
  async function close() {
    const httpClosed = once(httpServer.close(), 'close');
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([jobs.stop(), socketServer.close(), httpClosed]);
    clearTimeout(timeout);
    for (const feature of features.toReversed()) await feature.stop?.();
    await context.notifications.stop();
    await context.db.end();
  }

  return { context, features, jobs, listen, close };
}
