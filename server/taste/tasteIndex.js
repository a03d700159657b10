import { getHateCode, getLoveCode } from './verdictCodes.js';

/**
 * @typedef {object} TasteProfile A row of taste_profiles. It is replaced, never mutated.
 * @property {string} userId
 * @property {number} changeCount
 * @property {boolean} isActive Whether the user can be matched.
 * @property {Int32Array} verdictCodes See verdictCodes.js.
 */

function createProfile({ userId, changeCount = 0, isActive = false, verdictCodes = [] }) {
  return { userId, changeCount, isActive, verdictCodes: new Int32Array(verdictCodes) };
}

/** Every film and everyone's verdicts, in memory. tasteIndexLoader.js keeps it current. */
export class TasteIndex {
  /** `{ id, ordinal, genres, fame, runtime, rating }`, in order of ordinal. */
  films = [];
  /** @type {TasteProfile[]} */
  profiles = [];
  catalogueVersion = 0;
  /** The length of an array that is indexed by film ordinal. */
  ordinalCount = 0;

  #filmsById = new Map();
  #filmsByOrdinal = new Map();
  #profileIndexes = new Map();
  #countsByCode = new Int32Array(0);

  /** The length of an array that is indexed by verdict code. */
  get codeCount() {
    return 2 * this.ordinalCount;
  }

  getFilmById(filmId) {
    return this.#filmsById.get(filmId);
  }

  getFilmByOrdinal(ordinal) {
    return this.#filmsByOrdinal.get(ordinal);
  }

  /** Returns an empty profile for a user who has never swiped. */
  getProfile(userId) {
    const index = this.#profileIndexes.get(userId);
    return index === undefined ? createProfile({ userId }) : this.profiles[index];
  }

  countLoves(ordinal) {
    return this.#countsByCode[getLoveCode(ordinal)];
  }

  countVerdicts(ordinal) {
    return this.countLoves(ordinal) + this.#countsByCode[getHateCode(ordinal)];
  }

  /** Ignores an older version, so that concurrent reads may arrive in any order. */
  setFilms(films, catalogueVersion) {
    if (catalogueVersion <= this.catalogueVersion) return;
    this.catalogueVersion = catalogueVersion;
    this.films = films;
    this.#filmsById = new Map(films.map((film) => [film.id, film]));
    this.#filmsByOrdinal = new Map(films.map((film) => [film.ordinal, film]));
    this.ordinalCount = Math.max(this.ordinalCount, (films.at(-1)?.ordinal ?? 0) + 1);

    const countsByCode = new Int32Array(this.codeCount);
    countsByCode.set(this.#countsByCode);
    this.#countsByCode = countsByCode;
  }

  /** Ignores an older `row`, so that concurrent reads may arrive in any order. */
  setProfile(row) {
    const previous = this.getProfile(row.userId);
    if (row.changeCount <= previous.changeCount) return;
    const profile = createProfile(row);
    for (const code of previous.verdictCodes) this.#countsByCode[code] -= 1;
    for (const code of profile.verdictCodes) this.#countsByCode[code] += 1;

    const index = this.#profileIndexes.get(row.userId) ?? this.profiles.length;
    this.#profileIndexes.set(row.userId, index);
    this.profiles[index] = profile;
  }
}
