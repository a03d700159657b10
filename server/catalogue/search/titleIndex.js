import SearchableMap from 'minisearch/SearchableMap';
import { getEditLimit, hasSameStart, listTranspositions } from './spelling.js';

function hasSameDigits(key, otherKey) {
  return key.replace(/\D/g, '') === otherKey.replace(/\D/g, '');
}

/**
 * Finds films by title key. A key has no word boundaries, so it finds "god father", a typo in a
 * short word, and titles in scripts without spaces.
 */
export function createTitleIndex() {
  const entries = [];
  const entriesByKey = new SearchableMap();

  function addKey(key, id) {
    const entry = { key, id };
    entries.push(entry);
    entriesByKey.fetch(key, () => []).push(entry);
  }

  function findEqual(key) {
    return entriesByKey.get(key) ?? [];
  }

  function findSimilar(key) {
    const editLimit = getEditLimit(key);
    if (editLimit === 0) return [];
    const transpositions = listTranspositions(key).map((otherKey) => [findEqual(otherKey), 1]);
    return [...transpositions, ...entriesByKey.fuzzyGet(key, editLimit + 1).values()]
      .flatMap(([keyEntries, editCount]) =>
        keyEntries.map((entry) => ({ ...entry, editCount, isWholeTitle: true })),
      )
      .filter((entry) => entry.editCount <= editLimit || hasSameStart(key, entry.key))
      .filter((entry) => hasSameDigits(key, entry.key));
  }

  return {
    addKey,
    findEqual,
    findByPrefix: (key) => [...entriesByKey.atPrefix(key).values()].flat(),
    findBySubstring: (key) => entries.filter((entry) => entry.key.includes(key)),
    findSimilar,
  };
}
