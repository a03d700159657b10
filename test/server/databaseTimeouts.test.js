import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createPool, runTransaction } from '../../server/database/pool.js';
import { createLogger } from '../../server/platform/logger.js';
import { createImportDirectory } from '../support/importFiles.js';
import { runAdminCommand } from '../support/serverProcess.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createSeededDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const TIMEOUT_MS = 1500;
const UNAVAILABLE = { status: 503, code: 'unavailable' };

const logger = createLogger('silent');
const database = await createSeededDatabase();
const directPool = createPool(database.url, logger);
const proxy = await startTcpProxy(database.url);
const environment = { DATABASE_TIMEOUT_MS: String(TIMEOUT_MS) };
const server = await startTestServer({ databaseUrl: proxy.url, environment, logger });
after(async () => {
  await server.close();
  await Promise.all([proxy.close(), directPool.end()]);
  await database.drop();
});
const user = await server.signUp();

async function runDuringStall(work) {
  proxy.holdBytes();
  try {
    return await work();
  } finally {
    proxy.resume();
  }
}

async function countBackends(conditionSql) {
  const { rowCount } = await directPool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND ${conditionSql}`,
  );
  return rowCount;
}

/** Makes `work()` wait for a lock on `table` for longer than the timeout, and returns its result. */
async function runBehindLock(table, work) {
  let result;
  await runTransaction(directPool, async (db) => {
    await db.query(`LOCK TABLE ${table}`);
    result = work();
    const conditionSql = `wait_event_type = 'Lock' AND now() - query_start > '${TIMEOUT_MS + 100} ms'`;
    await waitUntil(() => countBackends(conditionSql), 'a query that outlasts the timeout');
  });
  return result;
}

describe('a stalled database', () => {
  it('fails /health without waiting for the query timeout', async (t) => {
    const serverWithLongTimeout = await startTestServer({ databaseUrl: proxy.url, logger });
    t.after(() => serverWithLongTimeout.close());
    const checkHealth = () => serverWithLongTimeout.anonymousClient.get('/health');
    await assert.rejects(runDuringStall(checkHealth), UNAVAILABLE);
  });

  it('gets each request a 503, also past the size of the pool', async () => {
    const expectRefusal = () => assert.rejects(user.get('/me'), UNAVAILABLE);
    await runDuringStall(() => Promise.all(Array.from({ length: 40 }, expectRefusal)));
  });

  it('is used again once it answers', async () => {
    await assert.rejects(runDuringStall(() => user.get('/me')));
    assert.equal((await user.get('/me')).id, user.id);
  });

  it('leaves no lock behind of a transaction that it interrupted', async (t) => {
    t.after(() => proxy.resume());
    const transaction = runTransaction(server.db, async (db) => {
      await db.query('SELECT FROM users FOR UPDATE');
      proxy.holdBytes();
    });
    await assert.rejects(transaction, /Query read timeout/);
    const { rowCount } = await directPool.query('SELECT FROM users FOR UPDATE');
    assert.equal(rowCount, 1);
  });
});

describe('the query timeout', () => {
  it('ends a slow query in PostgreSQL too', async () => {
    await assert.rejects(server.db.query('SELECT pg_sleep(600)'), /timeout/);
    const conditionSql = `state = 'active' AND query = 'SELECT pg_sleep(600)'`;
    await waitUntil(async () => (await countBackends(conditionSql)) === 0, 'the end of the query');
  });

  for (const [step, table] of [
    ['migrations', 'migrations'],
    ['seeding', 'catalogue_origin'],
  ]) {
    it(`does not apply to ${step}`, async (t) => {
      const secondServer = await runBehindLock(table, () =>
        startTestServer({ databaseUrl: database.url, environment }),
      );
      t.after(() => secondServer.close());
      assert.deepEqual(await secondServer.anonymousClient.get('/health'), { status: 'ok' });
    });
  }

  it("does not apply to the operator's import", async (t) => {
    const directory = await createImportDirectory();
    t.after(() => directory.remove());
    const filePath = await directory.writeCsv('title,year\nA Slow Import,2001\n');
    const { stdout } = await runBehindLock('catalogue_origin', () =>
      runAdminCommand(database.url, ['import', filePath], environment),
    );
    assert.match(stdout, /1 added/);
  });
});

describe('a pooled connection', () => {
  it('sends no start-up parameter that PgBouncer refuses', async () => {
    const { rows } = await server.db.query(`SELECT name FROM pg_settings WHERE source = 'client'`);
    assert.deepEqual(rows, [{ name: 'client_encoding' }]);
  });

  it('has JIT compilation off', async () => {
    const { rows } = await server.db.query('SHOW jit');
    assert.deepEqual(rows, [{ jit: 'off' }]);
  });
});
