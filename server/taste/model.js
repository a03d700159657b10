// The taste model. docs/taste.md explains it and how its constants were chosen.
import { createGenreAffinity } from './genreAffinity.js';
import { findNeighbours } from './neighbours.js';
import { getHateCode, getLoveCode, getOrdinal, isLoveCode } from './verdictCodes.js';

// The share of people assumed to have seen a film, by its fame. Index 0 is for an unknown fame.
const SEEN_SHARES_BY_FAME = [0.05, 0.05, 0.12, 0.25, 0.45, 0.7];
const NEUTRAL_LOVE_SHARE = 0.5;

// Each estimate falls back on a broader one, which counts as this many people.
const FAME_WEIGHT = 20;
const NEUTRAL_LOVE_WEIGHT = 2;
const OVERALL_SEEN_WEIGHT = 40;
const OVERALL_LOVE_WEIGHT = 3;

// How many of the films that a user has not judged yet they are expected to love.
const BASE_EXPECTED_LOVES = 2;
const EXPECTED_LOVES_PER_KNOWN_LOVE = 0.75;

function smoothShare(count, total, priorShare, priorWeight) {
  return (count + priorShare * priorWeight) / (total + priorWeight);
}

/** Returns the neighbours' total weight behind each verdict code. */
function sumVerdictWeights(tasteIndex, neighbours) {
  const weights = new Float32Array(tasteIndex.codeCount);
  for (const { profile, weight } of neighbours) {
    for (const code of profile.verdictCodes) weights[code] += weight;
  }
  return weights;
}

/** Returns a function that estimates the share of people like these who saw and loved a film. */
function createAppealEstimator(tasteIndex, verdictWeights, neighbourCount) {
  const userCount = tasteIndex.profiles.length;

  return function estimateAppeal({ ordinal, fame }) {
    const loves = tasteIndex.countLoves(ordinal);
    const verdicts = tasteIndex.countVerdicts(ordinal);
    const seenByFame = SEEN_SHARES_BY_FAME[fame ?? 0];
    const seenOverall = smoothShare(verdicts, userCount, seenByFame, FAME_WEIGHT);
    const lovedOverall = smoothShare(loves, verdicts, NEUTRAL_LOVE_SHARE, NEUTRAL_LOVE_WEIGHT);

    const neighbourLoves = verdictWeights[getLoveCode(ordinal)];
    const neighbourVerdicts = neighbourLoves + verdictWeights[getHateCode(ordinal)];
    const seen = smoothShare(neighbourVerdicts, neighbourCount, seenOverall, OVERALL_SEEN_WEIGHT);
    const loved = smoothShare(neighbourLoves, neighbourVerdicts, lovedOverall, OVERALL_LOVE_WEIGHT);
    return seen * loved;
  };
}

/** Scales the weights of the unjudged films to the expected number of loves, each below 1. */
function convertToChances(filmWeights, { verdictCodes }) {
  const chances = filmWeights.slice();
  for (const code of verdictCodes) chances[getOrdinal(code)] = 0;

  const knownLoveCount = verdictCodes.filter(isLoveCode).length;
  const expectedLoveCount = BASE_EXPECTED_LOVES + EXPECTED_LOVES_PER_KNOWN_LOVE * knownLoveCount;
  const scale = expectedLoveCount / chances.reduce((total, weight) => total + weight, 0);
  for (let ordinal = 0; ordinal < chances.length; ordinal += 1) {
    chances[ordinal] = 1 - Math.exp(-scale * chances[ordinal]);
  }

  for (const code of verdictCodes) chances[getOrdinal(code)] = isLoveCode(code) ? 1 : 0;
  return chances;
}

/**
 * @typedef {object} TastePrediction
 * @property {(film: object) => number} getLoveChance 1 for a known love, 0 for a known hate.
 * @property {(film: object) => boolean} isLovedByNeighbours Whether people like the user favour it.
 */

/**
 * @param {import('./tasteIndex.js').TasteIndex} tasteIndex
 * @param {{ id: string, genres: string[] }} user
 * @returns {TastePrediction} Valid for the films that `tasteIndex` has at the time of the call.
 */
export function predictTaste(tasteIndex, user) {
  const profile = tasteIndex.getProfile(user.id);
  const neighbours = findNeighbours(tasteIndex, profile);
  const verdictWeights = sumVerdictWeights(tasteIndex, neighbours);
  const estimateAppeal = createAppealEstimator(tasteIndex, verdictWeights, neighbours.length);
  const getGenreAffinity = createGenreAffinity(tasteIndex, profile, user.genres);

  const filmWeights = new Float64Array(tasteIndex.ordinalCount);
  for (const film of tasteIndex.films) {
    filmWeights[film.ordinal] = estimateAppeal(film) * getGenreAffinity(film);
  }
  const loveChances = convertToChances(filmWeights, profile);

  return {
    getLoveChance: ({ ordinal }) => loveChances[ordinal],
    isLovedByNeighbours: ({ ordinal }) =>
      verdictWeights[getLoveCode(ordinal)] > verdictWeights[getHateCode(ordinal)] + 1,
  };
}
