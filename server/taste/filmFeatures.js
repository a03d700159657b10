import { TONES } from '../../rules/films.js';
import { toLogit } from './probability.js';

export const CONSTANT_FEATURE_ID = 0;

// Films from before this year count as equally old.
const MIN_YEAR = 1960;
const LAST_CLASSIC_YEAR = 1974;
const MAX_RUNTIME = 200;

/**
 * Returns the film's nonzero features as `{ kind, name?, value }`. A measured value is about 0 for a
 * typical film and about ±1 for an unusual one, so an unknown value counts as typical.
 */
function listFilmFeatures(film) {
  const listFlags = (kind, names) =>
    names.filter(Boolean).map((name) => ({ kind, name, value: 1 }));
  return [
    { kind: 'constant', value: 1 },
    { kind: 'year', value: (Math.max(film.year, MIN_YEAR) - 2000) / 20 },
    { kind: 'classic', value: Number(film.year <= LAST_CLASSIC_YEAR) },
    { kind: 'fame', value: film.fame && film.fame - 3 },
    { kind: 'acclaim', value: film.acclaim && toLogit(film.acclaim / 100) },
    { kind: 'runtime', value: film.runtime && (Math.min(film.runtime, MAX_RUNTIME) - 110) / 40 },
    { kind: 'subtitles', value: film.language && 1 },
    ...TONES.map((name) => ({ kind: 'tone', name, value: (film.tones?.[name] - 4) / 3 })),
    ...listFlags('genre', film.genres),
    ...listFlags('language', [film.language]),
    ...listFlags('director', film.directors),
    ...listFlags('lead', film.cast),
    ...listFlags('series', [film.seriesId]),
  ].filter((feature) => feature.value);
}

/**
 * Numbers the features of all films. A feature has a key, such as `year` or `genre:Drama`, and keeps
 * its id when the catalogue changes.
 */
export class FeatureTable {
  /** The kind of each feature, by id. */
  kinds = ['constant'];
  #idsByKey = new Map([['constant', CONSTANT_FEATURE_ID]]);

  #ensureId({ kind, name }) {
    const key = name ? `${kind}:${name}` : kind;
    if (!this.#idsByKey.has(key)) {
      this.#idsByKey.set(key, this.kinds.length);
      this.kinds.push(kind);
    }
    return this.#idsByKey.get(key);
  }

  /** @returns {import('./regression.js').SparseVector} */
  encodeFilm(film) {
    const features = listFilmFeatures(film);
    return {
      ids: features.map((feature) => this.#ensureId(feature)),
      values: features.map((feature) => feature.value),
    };
  }

  /** Returns an array by feature id with the values of `weightsByKey`, and 0 elsewhere. */
  buildWeights(weightsByKey) {
    const weights = new Float64Array(this.kinds.length);
    for (const [key, weight] of Object.entries(weightsByKey)) {
      if (this.#idsByKey.has(key)) weights[this.#idsByKey.get(key)] = weight;
    }
    return weights;
  }
}
