import { randomBytes } from 'node:crypto';
import { dropDatabase, ensureDatabase } from '../../dev/server/databases.js';

/** Creates an empty database with a name of its own. */
export async function createTestDatabase() {
  const name = `thumbwar_test_${randomBytes(6).toString('hex')}`;
  return { name, url: await ensureDatabase(name), drop: () => dropDatabase(name) };
}
