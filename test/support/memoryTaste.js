// The inputs of the taste models, built without a database.
import { resolveFilmState } from '../../rules/filmState.js';
import { isLoveOrHate } from '../../rules/swipes.js';
import { TasteIndex } from '../../server/taste/tasteIndex.js';
import { getHateCode, getLoveCode } from '../../server/taste/verdictCodes.js';

/** Returns a Swiper with one `[filmId, action, source?]` swipe for each film. */
export function buildSwiper(swipes, { id = '1', genres = [] } = {}) {
  const entries = swipes.map(([filmId, action, source]) => {
    const { myVerdict, isSeen, isSaved } = resolveFilmState([{ action, source }]);
    return [filmId, { verdict: myVerdict, isVote: source === 'session', isSeen, isSaved }];
  });
  return { id, genres, films: new Map(entries) };
}

/** Returns an index of `films`, which need only an `id`, and of the verdicts of `swipers`. */
export function buildTasteIndex(films, swipers = []) {
  const tasteIndex = new TasteIndex();
  const defaults = { year: 2000, genres: [], cast: [] };
  tasteIndex.setFilms(
    films.map((film, index) => ({ ...defaults, title: film.id, ordinal: index + 1, ...film })),
    1,
  );
  for (const swiper of swipers) {
    const verdictCodes = [...swiper.films]
      .filter(([, { verdict }]) => isLoveOrHate(verdict))
      .map(([filmId, { verdict }]) => {
        const { ordinal } = tasteIndex.getFilmById(filmId);
        return verdict === 'love' ? getLoveCode(ordinal) : getHateCode(ordinal);
      });
    tasteIndex.setProfile({ userId: swiper.id, changeCount: 1, isActive: true, verdictCodes });
  }
  return tasteIndex;
}
