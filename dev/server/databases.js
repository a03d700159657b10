import pg from 'pg';
import { z } from 'zod';
import { loadSettings } from '../../server/settings.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 10_000;

function getAdminUrl() {
  const schema = z.object({ DATABASE_URL: z.url().default(DEFAULT_DATABASE_URL) });
  return new URL(loadSettings(schema).DATABASE_URL);
}

function describeConnectionFailure(url, error) {
  return [
    `Cannot sign in to PostgreSQL at ${url.host} as "${url.username}": ${error.message || error.code}`,
    'Start PostgreSQL, and set DATABASE_URL (in the environment or in .env) to a login that may',
    `create databases, such as DATABASE_URL=${DEFAULT_DATABASE_URL}`,
  ].join('\n');
}

/** Runs one statement on the database that DATABASE_URL names. */
export async function runAdminQuery(text, values) {
  const url = getAdminUrl();
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error) => {
    throw new Error(describeConnectionFailure(url, error), { cause: error });
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Returns the address of the database `name` on the server that DATABASE_URL names. */
export function getDatabaseUrl(name) {
  const url = getAdminUrl();
  url.pathname = `/${name}`;
  return url.href;
}

/** Creates the database `name` unless it exists, and returns its address. */
export async function ensureDatabase(name) {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runAdminQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name) {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
