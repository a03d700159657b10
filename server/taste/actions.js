import { fitModel } from './model.js';
import { LOVE_MODEL } from './modelDefinitions.js';
import { listSwipers } from './queries.js';
import { findReason } from './reasons.js';

/** Returns the user's `{ loveChance, reason, myVerdictCount }` for a film that exists. */
export async function predictFilm({ db, taste }, userId, filmId) {
  // Swipes are read first, so that the index has every film that they name.
  const [swiper] = await listSwipers(db, [userId]);
  const tasteIndex = await taste.getCurrentIndex(db);
  const film = tasteIndex.getFilmById(filmId);
  const predictLove = fitModel(tasteIndex, swiper, LOVE_MODEL);
  return {
    // An estimate is never a certainty.
    loveChance: Math.min(Math.max(Math.round(100 * predictLove(film)), 1), 99),
    reason: findReason(tasteIndex, swiper, film),
    myVerdictCount: tasteIndex.getProfile(userId).verdictCodes.length,
  };
}
