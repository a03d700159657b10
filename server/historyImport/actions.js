import { AppError } from '../../rules/errors.js';
import { IMPORT_SOURCE, isImportOverridden } from '../../rules/filmState.js';
import { buildImportSwipes } from '../../rules/historyImport.js';
import { runTransaction } from '../database/pool.js';
import { lockSwipeLog } from '../swipes/eventQueries.js';
import { compactImportedSwipes, readEventBatches, replaceSwipes } from '../swipes/swipeLog.js';
import { deleteLastImport, getCatalogueJson, saveLastImport } from './queries.js';

/** Returns the `swipes` that earlier imports lack, and how many films the user's own override. */
async function planImport(db, userId, films) {
  const historiesByFilmId = new Map(films.map(({ filmId, history }) => [filmId, history]));
  const swipes = [];
  let overriddenCount = 0;
  for await (const batch of readEventBatches(db, userId, [...historiesByFilmId.keys()])) {
    for (const [filmId, events] of batch) {
      const newSwipes = buildImportSwipes(historiesByFilmId.get(filmId), events);
      swipes.push(...newSwipes.map((swipe) => ({ ...swipe, filmId })));
      if (isImportOverridden([...events, ...newSwipes])) overriddenCount += 1;
    }
  }
  return { swipes, overriddenCount };
}

/** Imports a `{ name, bytes }` export. A file that adds nothing is not stored, and its id is null. */
export async function importHistory({ db: pool, clock, exportWorker }, userId, file) {
  const now = clock.now();
  const catalogueJson = await getCatalogueJson(pool);
  const analysis = await exportWorker.analyzeExport({ file, catalogueJson, now });

  return runTransaction(pool, async (db) => {
    await lockSwipeLog(db, userId);
    const { swipes, overriddenCount } = await planImport(db, userId, analysis.films);
    const summary = { ...analysis.summary, overriddenCount };
    if (swipes.length === 0) return { id: null, createdAt: now, ...summary };

    await compactImportedSwipes(db, userId);
    const id = await saveLastImport(db, userId, { summary, now });
    await replaceSwipes(db, userId, { source: IMPORT_SOURCE, sourceId: id }, swipes);
    return { id, createdAt: now, ...summary };
  });
}

export function undoImport({ db: pool }, userId, importId) {
  return runTransaction(pool, async (db) => {
    await lockSwipeLog(db, userId);
    if (!(await deleteLastImport(db, userId, importId))) {
      throw new AppError('not_found', "That import is already undone, or it isn't your last one.");
    }
    await replaceSwipes(db, userId, { source: IMPORT_SOURCE, sourceId: importId }, []);
  });
}
