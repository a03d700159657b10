import { createHash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from '../../dev/server/databases.js';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../../server/database/migrate.js';
import { createLogger } from '../../server/platform/logger.js';

/**
 * A migrated and filled database, which is built once for each version of its sources.
 *
 * @typedef {object} Template
 * @property {string} prefix Starts the database name of every version.
 * @property {string[]} sourcePaths The files and directories that determine what `fill` writes.
 * @property {number} maxVersionCount Older versions are dropped.
 * @property {(databaseUrl: string) => Promise<void>} fill
 * @property {string} [copyOptions] More options of CREATE DATABASE.
 */

async function hashPath(hash, sourcePath) {
  if ((await stat(sourcePath)).isDirectory()) {
    for (const name of await readdir(sourcePath)) await hashPath(hash, path.join(sourcePath, name));
  } else {
    hash.update(path.basename(sourcePath)).update(await readFile(sourcePath));
  }
}

async function getVersionName({ prefix, sourcePaths }) {
  const hash = createHash('sha256');
  for (const sourcePath of [MIGRATIONS_DIRECTORY, ...sourcePaths]) await hashPath(hash, sourcePath);
  return prefix + hash.digest('hex').slice(0, 12);
}

// Building under another name keeps an interrupted build from being copied.
async function buildVersion(client, { prefix, fill }, versionName) {
  const partialName = `${prefix}partial`;
  await dropDatabase(partialName);
  const databaseUrl = await ensureDatabase(partialName);
  const pool = new pg.Pool({ connectionString: databaseUrl });
  await migrateDatabase(pool, createLogger('error')).finally(() => pool.end());
  await fill(databaseUrl);
  await client.query(`ALTER DATABASE ${partialName} RENAME TO ${versionName}`);
}

async function ensureVersion(client, template, versionName) {
  const { rows } = await client.query(
    'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1) ORDER BY oid DESC',
    [template.prefix],
  );
  if (rows.some((row) => row.name === versionName)) return;
  for (const row of rows.slice(template.maxVersionCount - 1)) await dropDatabase(row.name);
  await buildVersion(client, template, versionName);
}

/**
 * Creates the database `name` as a copy of `template`, and returns `{ name, url, drop }`.
 * @param {Template} template
 */
export async function copyTemplateDatabase(template, name) {
  const { prefix, copyOptions = '' } = template;
  const versionName = await getVersionName(template);
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    // Processes that start together wait for one build, and none drops what another is copying.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [prefix]);
    await ensureVersion(client, template, versionName);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${versionName} ${copyOptions}`);
  } finally {
    await client.end();
  }
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
