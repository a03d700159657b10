import { findPosterImage, findPosterSource, insertPosterImage } from './queries.js';

/** Keeps posters in PostgreSQL, and calls `renderPoster` for those that are not there yet. */
export function createPosterStore(db, renderPoster) {
  const pendingLoads = new Map();
  let activeRenderCount = 0;

  async function renderImage(source) {
    activeRenderCount += 1;
    try {
      return await renderPoster(source);
    } finally {
      activeRenderCount -= 1;
    }
  }

  async function loadPoster(key) {
    const storedImage = await findPosterImage(db, key);
    if (storedImage) return storedImage;

    const source = await findPosterSource(db, key);
    if (!source) return undefined;
    const image = await renderImage(source);
    await insertPosterImage(db, key, image);
    return image;
  }

  /** Resolves to the image, or undefined for an unknown `key`. Concurrent calls share a load. */
  function getPoster(key) {
    if (!pendingLoads.has(key)) {
      const load = loadPoster(key).finally(() => pendingLoads.delete(key));
      pendingLoads.set(key, load);
    }
    return pendingLoads.get(key);
  }

  return { getPoster, isRendering: () => activeRenderCount > 0 };
}
