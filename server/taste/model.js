// The parts that the love, seen and choice models share. docs/taste.md explains them.
import { CONSTANT_FEATURE_ID } from './filmFeatures.js';
import { shiftProbability, toLogit } from './probability.js';
import { fitWeights, multiplyVector } from './regression.js';

/**
 * @typedef {object} ModelDefinition
 * @property {(tasteIndex: object, film: object, ownVerdict?: string) => number} estimateBaseline
 *   The probability before any weight applies.
 * @property {(state: import('./queries.js').SwipedFilm) => { label: 0 | 1, weight: number } | null} getEvidence
 * @property {Record<string, number>} variances The prior variance of a weight, by feature kind.
 * @property {Record<string, number>} [means] The prior mean of a weight, by feature key.
 * @property {number} favouriteGenreMean The prior mean of the weight of a favourite genre.
 * @property {number} maxEvidenceCount Only this many of the latest swipes count.
 * @property {boolean} [isRelative] Whether the labels say which films the person prefers, but not how
 *   many. Unswiped films then count as weak negatives, and the fitted constant is discarded.
 */

// The unswiped films together weigh this much for each unit of weight in the positive examples.
const UNSWIPED_WEIGHT_RATIO = 2;

function buildPrior({ featureTable }, { variances, means, favouriteGenreMean }, favouriteGenres) {
  const genreMeans = favouriteGenres.map((genre) => [`genre:${genre}`, favouriteGenreMean]);
  return {
    means: featureTable.buildWeights({ ...means, ...Object.fromEntries(genreMeans) }),
    getVariance: (featureId) => variances[featureTable.kinds[featureId]],
  };
}

function listEvidence(tasteIndex, swiper, { getEvidence, maxEvidenceCount }) {
  const evidence = [];
  for (const [filmId, state] of swiper.films) {
    const { label, weight } = getEvidence(state) ?? {};
    const film = tasteIndex.getFilmById(filmId);
    if (weight && film) evidence.push({ film, label, weight, ownVerdict: state.verdict });
  }
  return evidence.slice(-maxEvidenceCount);
}

/** Returns the index's sample films that the swiper has not swiped, as negative evidence. */
function sampleUnswipedFilms({ sampleFilms }, swiper, evidence) {
  const films = sampleFilms.filter((film) => !swiper.films.has(film.id));
  const positiveWeight = evidence.reduce((sum, { label, weight }) => sum + label * weight, 0);
  const weight = (UNSWIPED_WEIGHT_RATIO * positiveWeight) / films.length;
  return films.map((film) => ({ film, label: 0, weight }));
}

/**
 * Fits a model to one person, and returns a function from a film of the index to a probability.
 *
 * @param {import('./tasteIndex.js').TasteIndex} tasteIndex
 * @param {import('./queries.js').Swiper} swiper
 * @param {ModelDefinition} definition
 */
export function fitModel(tasteIndex, swiper, definition) {
  const { estimateBaseline, isRelative } = definition;
  const evidence = listEvidence(tasteIndex, swiper, definition);
  if (isRelative) evidence.push(...sampleUnswipedFilms(tasteIndex, swiper, evidence));

  const examples = evidence.map(({ film, label, weight, ownVerdict }) => ({
    vector: film.vector,
    offset: toLogit(estimateBaseline(tasteIndex, film, ownVerdict)),
    label,
    weight,
  }));
  const weights = fitWeights(examples, buildPrior(tasteIndex, definition, swiper.genres));
  if (isRelative) weights[CONSTANT_FEATURE_ID] = 0;

  return function predictProbability(film) {
    return shiftProbability(
      estimateBaseline(tasteIndex, film),
      multiplyVector(film.vector, weights),
    );
  };
}
