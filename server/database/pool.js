import pg from 'pg';
import { isConnectionError, isDeadlock } from './errors.js';

const POOL_SIZE = 16;
const DEFAULT_CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

// PgBouncer refuses these as start-up parameters, which is how pg's own options send them.
function configureConnection(client, timeoutMs) {
  // JIT compilation takes longer than any of this server's queries runs.
  return client.query(
    `SELECT set_config('jit', 'off', false),
       set_config('statement_timeout', $1, false),
       set_config('idle_in_transaction_session_timeout', $1, false)`,
    [timeoutMs],
  );
}

/**
 * `timeoutMs` limits each query and each wait for a connection; 0 lets a query run for any time.
 * Both ends enforce it, because either may be the one that has stalled.
 */
export function createPool(connectionString, logger, { timeoutMs = 0 } = {}) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: timeoutMs || DEFAULT_CONNECTION_TIMEOUT_MS,
    query_timeout: timeoutMs,
    keepAlive: true,
    onConnect(client) {
      // The pool listens for errors only on idle clients, and an unhandled 'error' ends the process.
      client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
      return configureConnection(client, timeoutMs);
    },
  });
  pool.on('error', () => logger.debug('Removed a broken idle connection from the pool'));
  return pool;
}

/** Rolls back after `error`, and returns whether the client can be used again. */
async function rollBack(client, error) {
  // A stalled connection would let ROLLBACK time out too. Closing it has the same effect.
  if (isConnectionError(error)) return false;
  return client.query('ROLLBACK').then(
    () => true,
    () => false,
  );
}

async function attemptTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    const shouldDestroy = !(await rollBack(client, error));
    client.release(shouldDestroy);
    throw error;
  }
}

/**
 * Runs `work(db)` in a transaction and resolves to its result after the commit. A deadlock runs
 * `work` again, so it must have no effect outside the database.
 */
export async function runTransaction(pool, work) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await attemptTransaction(pool, work);
    } catch (error) {
      if (!isDeadlock(error) || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
    }
  }
}
