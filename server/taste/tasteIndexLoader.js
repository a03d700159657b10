import { listFilmFacts, readProfileChanges, readProfilePage } from './queries.js';
import { TasteIndex } from './tasteIndex.js';

const PROFILES_PER_PAGE = 500;

/** Copies films and taste profiles from PostgreSQL into this process's TasteIndex. */
export function createTasteIndexLoader() {
  const tasteIndex = new TasteIndex();
  // The index has every change that is visible in this PostgreSQL snapshot.
  let loadedSnapshot;
  // Callers share a load only if they share `db`. A transaction that waited for a load on the pool
  // could hold the connection that the load needs.
  const filmLoadsByDb = new Map();

  function loadFilms(db, catalogueVersion) {
    if (!filmLoadsByDb.has(db)) {
      const load = listFilmFacts(db)
        .then((rows) => tasteIndex.setFilms(rows, catalogueVersion))
        .finally(() => filmLoadsByDb.delete(db));
      filmLoadsByDb.set(db, load);
    }
    return filmLoadsByDb.get(db);
  }

  async function applyBatch(db, { catalogueVersion, profiles }) {
    // Films come first, because the profiles may have verdicts on new ones. A load that is already
    // running may be of an older version.
    while (catalogueVersion > tasteIndex.catalogueVersion) await loadFilms(db, catalogueVersion);
    for (const profile of profiles) tasteIndex.setProfile(profile);
  }

  return {
    async loadAll(db) {
      let page = await readProfilePage(db, 0, PROFILES_PER_PAGE);
      loadedSnapshot = page.snapshot;
      await applyBatch(db, page);
      while (page.profiles.length === PROFILES_PER_PAGE) {
        page = await readProfilePage(db, page.profiles.at(-1).userId, PROFILES_PER_PAGE);
        await applyBatch(db, page);
      }
    },

    /**
     * Resolves to the index with everything committed so far, by any process. `db` may be in a
     * transaction, but not in one that writes swipes or films: the index cannot roll back.
     */
    async getCurrentIndex(db) {
      const changes = await readProfileChanges(db, loadedSnapshot);
      await applyBatch(db, changes);
      loadedSnapshot = changes.snapshot;
      return tasteIndex;
    },
  };
}
