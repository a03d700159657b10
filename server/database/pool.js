import pg from 'pg';
import { isDeadlock } from './errors.js';

const POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

export function createPool(connectionString, logger) {
  const pool = new pg.Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
  });
  // The pool listens for errors only on idle clients, and an unhandled 'error' ends the process.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Removed a broken idle connection from the pool'));
  return pool;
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
    // Releasing with an error destroys a client that cannot roll back.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError) => client.release(rollbackError),
    );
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
