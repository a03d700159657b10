import { dropDatabase, ensureDatabase, runAdminQuery } from './databases.js';

const DATABASE_NAME = 'thumbwar_dev';

function setSeedingState(state) {
  return runAdminQuery(`COMMENT ON DATABASE ${DATABASE_NAME} IS '${state}'`);
}

/** Creates the dev database if need be. One whose seeding was interrupted starts again. */
export async function openDemoDatabase() {
  const { rows } = await runAdminQuery(
    `SELECT shobj_description(oid, 'pg_database') AS state FROM pg_database WHERE datname = $1`,
    [DATABASE_NAME],
  );
  const wasInterrupted = rows[0]?.state === 'seeding';
  const isSeeded = rows.length === 1 && !wasInterrupted;

  if (wasInterrupted) await dropDatabase(DATABASE_NAME);
  const url = await ensureDatabase(DATABASE_NAME);
  if (!isSeeded) await setSeedingState('seeding');
  return { url, isSeeded, markSeeded: () => setSeedingState('seeded') };
}
