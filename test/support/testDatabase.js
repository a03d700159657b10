import { randomBytes } from 'node:crypto';
import path from 'node:path';
import pg from 'pg';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';
import { seedStarterFilms } from '../../server/catalogue/seeding.js';
import { copyTemplateDatabase } from './templateDatabase.js';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

const STARTER_TEMPLATE = {
  prefix: 'thumbwar_test_template_',
  sourcePaths: ['catalogue', 'server/catalogue'].map((name) => path.join(ROOT_DIRECTORY, name)),
  // Checkouts of different commits can share one PostgreSQL server.
  maxVersionCount: 12,
  fill(databaseUrl) {
    const pool = new pg.Pool({ connectionString: databaseUrl });
    return seedStarterFilms(pool).finally(() => pool.end());
  },
};

function generateDatabaseName() {
  return `thumbwar_test_${randomBytes(6).toString('hex')}`;
}

/** Creates an empty database with a name of its own. */
export async function createTestDatabase() {
  const name = generateDatabaseName();
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}

/** Creates a migrated database with the starter films, on which a server starts quickly. */
export function createSeededDatabase() {
  return copyTemplateDatabase(STARTER_TEMPLATE, generateDatabaseName());
}
