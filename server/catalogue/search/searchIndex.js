import { extractSharedTitle } from '../../../rules/films.js';
import {
  ARTICLES,
  buildTitleKey,
  getCanonicalWord,
  PART_WORDS,
  splitWords,
} from '../titleWords.js';
import { rankResults } from './ranking.js';
import { createTitleIndex } from './titleIndex.js';
import { createWordIndex } from './wordIndex.js';

const MAX_RESULT_COUNT = 30;
const SUFFICIENT_RESULT_COUNT = 3;
const MAX_WORD_COUNT = 12;

// People add and omit these words freely.
const STOP_WORDS = [...ARTICLES, ...PART_WORDS, 'and', 'of', 'in', 'on', 'to', 'movie', 'film'];

// A single letter other than a Roman numeral would match thousands of words.
function isSignificant(word) {
  return !STOP_WORDS.includes(word) && !/^[a-z]$/.test(getCanonicalWord(word));
}

/** Returns a title key without any article, unless `words` has nothing else. */
function buildShortKey(words) {
  const otherWords = words.filter((word) => !ARTICLES.includes(word));
  return buildTitleKey(otherWords.length > 0 ? otherWords : words);
}

function buildSearch(words) {
  const significantWords = words.filter(isSignificant);
  return {
    words: (significantWords.length > 0 ? significantWords : words).slice(0, MAX_WORD_COUNT),
    key: buildTitleKey(words),
    shortKey: buildShortKey(words),
  };
}

/** An in-memory index of the films that listSearchableFilms returns. */
export function createSearchIndex() {
  const filmsById = new Map();
  const titleIndex = createTitleIndex();
  const wordIndex = createWordIndex();

  function addFilm(film) {
    const titles = [film.title, ...film.otherTitles].map(splitWords);
    const keys = titles.map(buildTitleKey);
    const shortKeys = titles.map(buildShortKey);
    filmsById.set(film.id, { keys, shortKeys, year: film.year, fame: film.fame ?? 0 });
    for (const key of new Set([...keys, ...shortKeys])) titleIndex.addKey(key, film.id);
    wordIndex.addFilm(film);
  }

  /** Returns lists of results, from the strictest kind of match to the most lenient one needed. */
  function findResultLists({ words, key, shortKey }) {
    const equalTitles = titleIndex.findEqual(shortKey);
    // These occur somewhere in most films, so they can only start a title.
    if (/^([a-z]{1,2}|the)$/.test(shortKey)) return [equalTitles, titleIndex.findByPrefix(key)];

    const exactMatches = wordIndex.findExactMatches(words);
    const partialTitles = titleIndex.findBySubstring(shortKey);
    if (equalTitles.length > 0 || exactMatches.length >= SUFFICIENT_RESULT_COUNT) {
      return [equalTitles, exactMatches, partialTitles];
    }

    const typoMatches = exactMatches.length > 0 ? [] : wordIndex.findTypoMatches(words);
    const nearMatches = [
      ...partialTitles,
      ...titleIndex.findSimilar(shortKey),
      ...typoMatches.map((match) => ({ ...match, editCount: 1 })),
    ];
    const hasMatch = exactMatches.length + nearMatches.length > 0;
    return hasMatch ? [exactMatches, nearMatches] : [wordIndex.findPhoneticMatches(words)];
  }

  function findRankedIds(words) {
    if (words.length === 0) return [];
    const search = buildSearch(words);
    const ids = findResultLists(search).flatMap((list) => rankResults(search, list, filmsById));
    return [...new Set(ids)].slice(0, MAX_RESULT_COUNT);
  }

  /** Returns the ids of the films that best fit `text`. A year that fits no film is ignored. */
  function findFilmIds(text) {
    const words = splitWords(extractSharedTitle(text));
    const ids = findRankedIds(words);
    const hasWrongYear = ids.length === 0 && /^(19|20)\d\d$/.test(words.at(-1));
    return hasWrongYear ? findRankedIds(words.slice(0, -1)) : ids;
  }

  return { addFilm, findFilmIds };
}
