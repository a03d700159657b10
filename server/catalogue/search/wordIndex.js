import MiniSearch from 'minisearch';
import { getCanonicalWord, removeArticle, splitWords } from '../titleWords.js';
import { getEditLimit, hasSameStart, listTranspositions } from './spelling.js';

const MIN_PHONETIC_LENGTH = 7;

// Joined pairs make "spiderman" find Spider-Man, and "deniro" Robert De Niro.
function joinAdjacentWords(words) {
  return words.slice(1).map((word, index) => words[index] + word);
}

function listTitleTerms(title) {
  const words = splitWords(title);
  return [...words, ...words.map(getCanonicalWord), ...joinAdjacentWords(removeArticle(words))];
}

function listNameTerms(name) {
  const words = splitWords(name);
  const camelCaseWords = splitWords(name.replace(/(?<=\p{Ll})(?=\p{Lu})/gu, ' '));
  return [...words, ...camelCaseWords, ...joinAdjacentWords(words.slice(1))];
}

function joinTerms(terms) {
  return [...new Set(terms)].join(' ');
}

function buildExactQueries(word, isPrefix) {
  return [
    { queries: [word], fields: ['titles', 'people'], prefix: isPrefix },
    { queries: [word], fields: ['numbers'] },
    { queries: [getCanonicalWord(word)], fields: ['titles'] },
  ];
}

function buildTypoQueries(word) {
  const fuzzy = getEditLimit(word);
  return fuzzy > 0 ? [{ queries: [word], fuzzy }, ...listTranspositions(word)] : [];
}

function buildPhoneticQueries(word) {
  if (word.length < MIN_PHONETIC_LENGTH) return buildTypoQueries(word);
  const boostDocument = (_id, term) => Number(hasSameStart(word, term));
  const query = { queries: [word], fuzzy: getEditLimit(word) + 1, boostDocument };
  return [...buildTypoQueries(word), query];
}

/** Finds films that have every given word in a title, a name, their year or their series position. */
export function createWordIndex() {
  const miniSearch = new MiniSearch({ fields: ['titles', 'people', 'numbers'] });

  function addFilm(film) {
    miniSearch.add({
      id: film.id,
      titles: joinTerms([film.title, ...film.otherTitles].flatMap(listTitleTerms)),
      people: joinTerms([film.director ?? '', ...film.cast].flatMap(listNameTerms)),
      numbers: joinTerms([film.year, film.seriesPosition]),
    });
  }

  // The last word may be unfinished. A number is never misspelled.
  function findMatches(words, buildFuzzyQueries) {
    const queries = words.map((word, index) => ({
      combineWith: 'OR',
      queries: [
        ...buildExactQueries(word, index === words.length - 1),
        ...(/\d/.test(word) ? [] : buildFuzzyQueries(word)),
      ],
    }));
    return miniSearch.search({ combineWith: 'AND', queries });
  }

  return {
    addFilm,
    findExactMatches: (words) => findMatches(words, () => []),
    findTypoMatches: (words) => findMatches(words, buildTypoQueries),
    findPhoneticMatches: (words) => findMatches(words, buildPhoneticQueries),
  };
}
