import { buildTitleKey, removeArticle, splitWords } from './titleWords.js';

/**
 * @typedef {object} FilmName
 * @property {string} title
 * @property {number} [year]
 * @property {string[]} [otherTitles]
 *
 * @typedef {object} FilmMatch
 * @property {object} [film] The film that is named. It is set only if it is the one candidate.
 * @property {object[]} candidates The films that fit equally well.
 * @property {boolean} isExact Whether the year is the same, and the title but for its letter case.
 */

function foldCase(title) {
  return title.normalize('NFKC').toLowerCase();
}

function buildKeys({ title, otherTitles = [] }) {
  const wordLists = [title, ...otherTitles].map(splitWords);
  const keys = wordLists.map(buildTitleKey);
  return {
    exactTitle: [foldCase(title)],
    mainTitle: keys.slice(0, 1),
    anyTitle: keys,
    withoutArticle: wordLists.map(removeArticle).map(buildTitleKey),
  };
}

// From strict to lenient. The first rule that any film satisfies decides. A year is often one off,
// because one source dates a film by its festival premiere and another by its release.
const RULES = [
  { keyType: 'exactTitle', yearOffsets: [0] },
  { keyType: 'mainTitle', yearOffsets: [0] },
  { keyType: 'anyTitle', yearOffsets: [0] },
  { keyType: 'anyTitle', yearOffsets: [-1, 1] },
  { keyType: 'withoutArticle', yearOffsets: [0] },
];

function listIndexKeys(film) {
  return Object.entries(buildKeys(film)).flatMap(([keyType, keys]) =>
    keys.filter(Boolean).map((key) => `${keyType} ${key}`),
  );
}

/**
 * Decides which of `films` a title and year from another source name.
 * @param {FilmName[]} films
 */
export function createFilmMatcher(films = []) {
  const filmsByKey = new Map();
  const listFilms = (key) => filmsByKey.get(key) ?? [];

  function addFilm(film) {
    for (const key of listIndexKeys(film)) filmsByKey.set(key, [...listFilms(key), film]);
  }

  function removeFilm(film) {
    for (const key of listIndexKeys(film)) {
      const remainingFilms = listFilms(key).filter((other) => other !== film);
      filmsByKey.set(key, remainingFilms);
    }
  }

  /**
   * A name without a year matches nothing, because sources omit the year of an announced remake.
   * @param {FilmName} name
   * @returns {FilmMatch}
   */
  function matchFilm(name) {
    const keys = buildKeys(name);
    for (const { keyType, yearOffsets } of RULES) {
      const matchingFilms = keys[keyType]
        .flatMap((key) => listFilms(`${keyType} ${key}`))
        .filter((film) => yearOffsets.includes(film.year - name.year));
      const candidates = [...new Set(matchingFilms)];
      if (candidates.length > 0) {
        const film = candidates.length === 1 ? candidates[0] : undefined;
        return { film, candidates, isExact: keyType === 'exactTitle' };
      }
    }
    return { candidates: [], isExact: false };
  }

  films.forEach(addFilm);
  return { matchFilm, addFilm, removeFilm };
}
