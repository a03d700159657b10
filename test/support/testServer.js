import { instantReceiptChecker } from '../../dev/server/instantReceiptChecker.js';
import { createMailbox } from '../../dev/server/mailbox.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { grantEntitlement } from '../../server/billing/actions.js';
import { createServer } from '../../server/createServer.js';
import { listFilmsByIds } from '../../server/films/queries.js';
import { createLogger } from '../../server/platform/logger.js';
import { optionalSettingsSchema } from '../../server/settings.js';
import { createApiClient } from './apiClient.js';
import { signUp } from './signUp.js';
import { createTestClock } from './testClock.js';
import { createSeededDatabase } from './testDatabase.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

/**
 * Starts the real server in this process, on a new database with the starter films. Its jobs run
 * only through runJobs() and advanceTime(), unless a test calls `jobs.start()`.
 *
 * @param {object} [options] Overrides of createServer's parts, and:
 * @param {string} [options.databaseUrl] An existing database, which close() leaves in place.
 * @param {object} [options.environment] Settings, as environment variables would give them.
 */
export async function startTestServer({ databaseUrl, environment = {}, ...parts } = {}) {
  const ownDatabase = databaseUrl ? null : await createSeededDatabase();
  const DATABASE_URL = databaseUrl ?? ownDatabase.url;
  const { clock = createTestClock(), mailer = createMailbox() } = parts;
  const server = await createServer({
    settings: {
      ...optionalSettingsSchema.parse({ ...TEST_ENVIRONMENT, ...environment }),
      DATABASE_URL,
    },
    logger: createLogger('error'),
    receiptChecker: instantReceiptChecker,
    ...parts,
    clock,
    mailer,
  });
  const url = `http://127.0.0.1:${await server.listen(0, '127.0.0.1')}`;
  const { context, jobs } = server;

  /** Returns the ids of the catalogue's first `count` films; the opening films come first. */
  async function listFilmIds(count) {
    const { rows } = await context.db.query('SELECT id FROM films ORDER BY ordinal LIMIT $1', [
      count,
    ]);
    return rows.map((row) => row.id);
  }

  return {
    url,
    databaseUrl: DATABASE_URL,
    context,
    features: server.features,
    db: context.db,
    clock,
    jobs,
    mailbox: mailer,
    anonymousClient: createApiClient(url),
    signUp: (profile) => signUp({ url, mailbox: mailer }, profile),
    runJobs: jobs.runOnce,
    listFilmIds,
    listFilms: async (count) => listFilmsByIds(context.db, await listFilmIds(count)),

    grantProduct(user, productId, days = 30) {
      const expiresAt = addMilliseconds(clock.now(), days * DAY_MS);
      return grantEntitlement(context, user.id, { productId, expiresAt });
    },

    async advanceTime(milliseconds) {
      clock.advance(milliseconds);
      await jobs.runOnce();
    },

    async close() {
      await server.close();
      await ownDatabase?.drop();
    },
  };
}
