import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Applies pending migrations. Servers that start together wait for each other. */
export async function migrateDatabase(pool, logger) {
  const client = await pool.connect().catch((error) => {
    const reason = error.message || error.code;
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}`, { cause: error });
  });
  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
