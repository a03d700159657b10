import { getOrdinal, isLoveCode } from './verdictCodes.js';

// The pseudo-count of loves, and of hates, in every genre.
const GENRE_PRIOR_COUNT = 3;
const NEUTRAL_LOVE_SHARE = 0.5;
// A film in a favourite genre starts with this bonus, which has halved after so many verdicts.
const FAVOURITE_BONUS = 3;
const BONUS_HALVING_VERDICT_COUNT = 100;

/** Returns a Map from genre to the smoothed share of the user's verdicts in it that are loves. */
function calculateLoveShares(tasteIndex, profile) {
  const tallies = new Map();
  for (const code of profile.verdictCodes) {
    for (const genre of tasteIndex.getFilmByOrdinal(getOrdinal(code)).genres) {
      const tally = tallies.get(genre) ?? { loves: GENRE_PRIOR_COUNT, hates: GENRE_PRIOR_COUNT };
      if (isLoveCode(code)) tally.loves += 1;
      else tally.hates += 1;
      tallies.set(genre, tally);
    }
  }
  return new Map([...tallies].map(([genre, { loves, hates }]) => [genre, loves / (loves + hates)]));
}

/** Returns a function that gives a film a relative weight for how well its genres suit the user. */
export function createGenreAffinity(tasteIndex, profile, favouriteGenres) {
  const loveShares = calculateLoveShares(tasteIndex, profile);
  const favourites = new Set(favouriteGenres);
  const bonus = FAVOURITE_BONUS / (1 + profile.verdictCodes.length / BONUS_HALVING_VERDICT_COUNT);

  return function getGenreAffinity({ genres }) {
    if (genres.length === 0) return NEUTRAL_LOVE_SHARE;
    let totalShare = 0;
    let isFavourite = false;
    for (const genre of genres) {
      totalShare += loveShares.get(genre) ?? NEUTRAL_LOVE_SHARE;
      isFavourite ||= favourites.has(genre);
    }
    return (totalShare / genres.length) * (isFavourite ? 1 + bonus : 1);
  };
}
