// Each function returns the best `count` of `films`, best first.
import { estimateLoveShare, estimateSeenShare } from '../taste/baselines.js';
import { compareByScore, diversifyRanking } from '../taste/diversify.js';
import { listJudgedFilms } from '../taste/judgedFilms.js';
import { selectTop } from '../taste/selectTop.js';

// A ranking is diversified among this many times its length of the best films.
const SHORTLIST_FACTOR = 5;
// Rewards a film that this person is likelier to have seen than others are. Without it, the same
// few hundred famous films fill every feed.
const PERSONAL_GAIN_WEIGHT = 1.5;
// For a sequel to a film that the person is not known to have seen.
const OUT_OF_SEQUENCE_FACTOR = 0.6;
// Two loves of little-known films reach this, or four of famous ones.
const MIN_DIRECTOR_AFFINITY = 1.15;

function selectVariedFilms(items, count) {
  const shortlist = selectTop(items, SHORTLIST_FACTOR * count, compareByScore);
  return diversifyRanking(shortlist)
    .slice(0, count)
    .map(({ film }) => film);
}

/** Ranks by how likely the swiper is to have seen and loved a film. */
export function selectPersonalFilms(
  { tasteIndex, swiper, predictLove, predictSeen },
  films,
  count,
) {
  const items = films.map((film) => {
    const seenChance = predictSeen(film);
    const personalGain = Math.max(seenChance - estimateSeenShare(tasteIndex, film), 0);
    const score = (seenChance + PERSONAL_GAIN_WEIGHT * personalGain) * predictLove(film);
    const isOutOfSequence = film.follows && !swiper.films.get(film.follows)?.isSeen;
    return { film, score: isOutOfSequence ? score * OUT_OF_SEQUENCE_FACTOR : score };
  });
  return selectVariedFilms(items, count);
}

/** Returns loves less hates by director. A verdict on a famous film says little about its director. */
function sumDirectorAffinities(tasteIndex, swiper) {
  const affinities = new Map();
  for (const { film, isLoved } of listJudgedFilms(tasteIndex, swiper)) {
    const change = (isLoved ? 1 : -1) * (1 - estimateSeenShare(tasteIndex, film));
    for (const name of film.directors) affinities.set(name, (affinities.get(name) ?? 0) + change);
  }
  return affinities;
}

/** Ranks the films of the swiper's favourite directors, however little known. There may be none. */
export function selectDirectorFilms(
  { tasteIndex, swiper, predictLove, predictSeen },
  films,
  count,
) {
  const affinities = sumDirectorAffinities(tasteIndex, swiper);
  const getAffinity = (film) => affinities.get(film.directors[0]) ?? 0;
  const items = films
    .filter((film) => getAffinity(film) >= MIN_DIRECTOR_AFFINITY && predictLove(film) > 0.5)
    .map((film) => ({ film, score: getAffinity(film) * predictLove(film) * predictSeen(film) }));
  return selectVariedFilms(items, count);
}

/** Ranks by how widely seen a film is and how evenly it divides people, the same for every user. */
export function selectDivisiveFilms({ tasteIndex }, films, count) {
  const items = films.map((film) => {
    // The crowd's correction would reorder labelled films between one person's feed and the next.
    const loveShare = film.labelledLoveShare ?? estimateLoveShare(tasteIndex, film);
    const controversy = Math.min(loveShare, 1 - loveShare) / Math.max(loveShare, 1 - loveShare);
    // A verdict on a sequel mostly repeats the verdict on the film before it.
    return { film, score: film.follows ? 0 : estimateSeenShare(tasteIndex, film) * controversy };
  });
  return selectTop(items, count, compareByScore).map(({ film }) => film);
}
