import { splitDirectors } from '../../rules/films.js';
import { buildTitleKey, moveArticleToStart, removeArticle, splitWords } from './titleWords.js';

/**
 * @typedef {object} FilmName
 * @property {string} title
 * @property {number} [year]
 * @property {string[]} [otherTitles]
 * @property {string} [director] With `cast`, confirms a match that title and year leave doubtful.
 * @property {string[]} [cast]
 *
 * @typedef {object} FilmMatch
 * @property {object} [film] The film that is named. It is set only if it is the one candidate.
 * @property {object[]} candidates The films that fit equally well.
 * @property {boolean} isExact Whether year and title are the same, but for case and typography.
 */

// From strict to lenient. The first rule that any film satisfies decides. A year is often one off,
// because one source dates a film by its festival premiere and another by its release.
const RULES = [
  { keyType: 'exactTitle', yearOffsets: [0] },
  { keyType: 'mainTitle', yearOffsets: [0] },
  { keyType: 'anyTitle', yearOffsets: [0] },
  { keyType: 'anyTitle', yearOffsets: [-1, 1] },
  { keyType: 'withoutArticle', yearOffsets: [0] },
  { keyType: 'withoutArticle', yearOffsets: [-2, -1, 1, 2], needsSharedPerson: true },
];

function foldTypography(title) {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/["‘’“”]/g, "'")
    .replace(/\p{Dash}/gu, '-');
}

function buildKeys({ title, otherTitles = [] }) {
  const wordLists = [title, ...otherTitles].map(moveArticleToStart).map(splitWords);
  const keys = wordLists.map(buildTitleKey);
  return {
    exactTitle: [foldTypography(title)],
    mainTitle: keys.slice(0, 1),
    anyTitle: keys,
    withoutArticle: wordLists.map(removeArticle).map(buildTitleKey),
  };
}

function listPersonKeys({ cast = [], director }) {
  const names = [...cast, ...splitDirectors(director)];
  return names.map((name) => splitWords(name).join(''));
}

export function hasSharedPerson(film, otherFilm) {
  const otherKeys = listPersonKeys(otherFilm);
  return listPersonKeys(film).some((key) => otherKeys.includes(key));
}

function listIndexKeys(film) {
  return Object.entries(buildKeys(film)).flatMap(([keyType, keys]) =>
    keys.filter(Boolean).map((key) => `${keyType} ${film.year} ${key}`),
  );
}

/**
 * Decides which of `films` a title and year from another source name.
 * @param {FilmName[]} films
 */
export function createFilmMatcher(films = []) {
  const filmsByKey = new Map();

  function addFilm(film) {
    for (const key of listIndexKeys(film)) {
      filmsByKey.set(key, (filmsByKey.get(key) ?? new Set()).add(film));
    }
  }

  function removeFilm(film) {
    for (const key of listIndexKeys(film)) filmsByKey.get(key).delete(film);
  }

  function listFilms(keyType, year, keys) {
    return keys.flatMap((key) => [...(filmsByKey.get(`${keyType} ${year} ${key}`) ?? [])]);
  }

  /**
   * A name without a year matches nothing, because sources omit the year of an announced remake.
   * @param {FilmName} name
   * @returns {FilmMatch}
   */
  function matchFilm(name) {
    const keys = buildKeys(name);
    for (const { keyType, yearOffsets, needsSharedPerson } of RULES) {
      const matchingFilms = yearOffsets.flatMap((offset) =>
        listFilms(keyType, name.year + offset, keys[keyType]),
      );
      const candidates = [...new Set(matchingFilms)].filter(
        (film) => !needsSharedPerson || hasSharedPerson(film, name),
      );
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
