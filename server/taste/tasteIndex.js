import { FeatureTable } from './filmFeatures.js';
import { buildIndexedFilms, buildSampleFilms } from './indexedFilms.js';
import { PostingList } from './postingList.js';
import { getHateCode, getLoveCode } from './verdictCodes.js';

/**
 * @typedef {object} TasteProfile A row of taste_profiles. It is replaced, never mutated.
 * @property {string} userId
 * @property {number} changeCount
 * @property {boolean} isActive Whether the user is counted and can be matched.
 * @property {Int32Array} verdictCodes See verdictCodes.js.
 */

function createProfile({ userId, changeCount = 0, isActive = false, verdictCodes = [] }) {
  return { userId, changeCount, isActive, verdictCodes: new Int32Array(verdictCodes) };
}

/** Returns the verdict codes that count for `profile` and not for `other`. */
function subtractCodes(profile, other) {
  if (!profile.isActive) return [];
  if (!other.isActive) return profile.verdictCodes;
  const otherCodes = new Set(other.verdictCodes);
  return profile.verdictCodes.filter((code) => !otherCodes.has(code));
}

/** Every film and everyone's verdicts, in memory. tasteIndexLoader.js keeps it current. */
export class TasteIndex {
  /** The result of buildIndexedFilms(), in order of ordinal. */
  films = [];
  sampleFilms = [];
  /** @type {TasteProfile[]} */
  profiles = [];
  catalogueVersion = 0;
  featureTable = new FeatureTable();

  #filmsById = new Map();
  #filmsByOrdinal = new Map();
  #profileIndexes = new Map();
  // An inverted index: for each verdict code, the indexes in `profiles` of active users who gave it.
  #postingLists = [];

  getFilmById(filmId) {
    return this.#filmsById.get(filmId);
  }

  getFilmByOrdinal(ordinal) {
    return this.#filmsByOrdinal.get(ordinal);
  }

  /** Returns the user's index in `profiles`, or undefined if they have never swiped. */
  getProfileIndex(userId) {
    return this.#profileIndexes.get(userId);
  }

  /** Returns an empty profile for a user who has never swiped. */
  getProfile(userId) {
    const index = this.#profileIndexes.get(userId);
    return index === undefined ? createProfile({ userId }) : this.profiles[index];
  }

  /** Returns the indexes in `profiles` of the active users who gave this verdict. */
  listProfileIndexes(code) {
    return this.#postingLists[code].getValues();
  }

  countLoves(ordinal) {
    return this.#postingLists[getLoveCode(ordinal)].length;
  }

  countVerdicts(ordinal) {
    return this.countLoves(ordinal) + this.#postingLists[getHateCode(ordinal)].length;
  }

  /** Ignores an older version, so that concurrent reads may arrive in any order. */
  setFilms(rows, catalogueVersion) {
    if (catalogueVersion <= this.catalogueVersion) return;
    this.catalogueVersion = catalogueVersion;
    const films = buildIndexedFilms(rows, this.featureTable);
    this.films = films;
    this.sampleFilms = buildSampleFilms(films, this.featureTable);
    this.#filmsById = new Map(films.map((film) => [film.id, film]));
    this.#filmsByOrdinal = new Map(films.map((film) => [film.ordinal, film]));
    const maxCode = getLoveCode(films.at(-1)?.ordinal ?? 0);
    while (this.#postingLists.length <= maxCode) this.#postingLists.push(new PostingList());
  }

  /** Ignores an older `row`, so that concurrent reads may arrive in any order. */
  setProfile(row) {
    const previous = this.getProfile(row.userId);
    if (row.changeCount <= previous.changeCount) return;
    const profile = createProfile(row);
    const index = this.#profileIndexes.get(row.userId) ?? this.profiles.length;
    this.#profileIndexes.set(row.userId, index);
    this.profiles[index] = profile;

    for (const code of subtractCodes(previous, profile)) this.#postingLists[code].remove(index);
    for (const code of subtractCodes(profile, previous)) this.#postingLists[code].add(index);
  }
}
