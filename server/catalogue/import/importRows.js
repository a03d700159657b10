import { runTransaction } from '../../database/pool.js';
import {
  ensureOrigin,
  insertFilms,
  listCatalogueFilms,
  lockCatalogue,
  updateFilms,
} from '../queries.js';
import { planImport } from './planImport.js';

const BATCH_SIZE = 2000;

function selectFilms(results, status) {
  return results.filter((result) => result.status === status).map((result) => result.film);
}

/**
 * Applies `rows` in one transaction, and calls `onProgress(writtenCount, totalCount)` per batch.
 * @returns {Promise<import('./planImport.js').RowResult[]>}
 */
export function importRows(pool, rows, onProgress) {
  return runTransaction(pool, async (db) => {
    await lockCatalogue(db);
    const results = planImport(rows, await listCatalogueFilms(db));
    const changes = results.filter(({ status }) => status === 'added' || status === 'updated');
    if (changes.length > 0) await ensureOrigin(db, 'import');

    for (let start = 0; start < changes.length; start += BATCH_SIZE) {
      const batch = changes.slice(start, start + BATCH_SIZE);
      await insertFilms(db, selectFilms(batch, 'added'));
      await updateFilms(db, selectFilms(batch, 'updated'));
      onProgress?.(start + batch.length, changes.length);
    }
    return results;
  });
}
