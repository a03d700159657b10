import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { composeDeck, isWithinLimits } from '../../rules/decks.js';

const FEED = { source: 'feed' };
const WATCHLISTS = { source: 'watchlists' };
const LOVED = { isLovedByAny: true };
const SWIPED = { isSwipedByAll: true };
const HATED = { isHatedByAny: true };

/** Builds `count` candidates. All have `label` as their film id, so a deck reads as its labels. */
function buildCandidates(label, count, { genres = [], ...fields } = {}) {
  return Array.from({ length: count }, () => ({
    film: { id: label, genres },
    saverIds: [],
    ...fields,
  }));
}

function countLabels({ filmIds }) {
  const counts = {};
  for (const label of filmIds) counts[label] = (counts[label] ?? 0) + 1;
  return counts;
}

describe('composeDeck', () => {
  function composeWithFreshFilms(freshCount) {
    const candidates = [
      ...buildCandidates('hated', 5, HATED),
      ...buildCandidates('swiped', 3, SWIPED),
      ...buildCandidates('loved', 12, LOVED),
      ...buildCandidates('fresh', freshCount),
    ];
    return countLabels(composeDeck(candidates, FEED));
  }

  it('keeps all three rules while enough films remain', () => {
    assert.deepEqual(composeWithFreshFilms(30), { loved: 10, fresh: 10 });
  });

  it('first drops the limit on loved films', () => {
    assert.deepEqual(composeWithFreshFilms(8), { loved: 12, fresh: 8 });
  });

  it('then allows films that everyone has swiped', () => {
    assert.deepEqual(composeWithFreshFilms(6), { loved: 12, fresh: 6, swiped: 2 });
  });

  it('allows hated films last', () => {
    assert.deepEqual(composeWithFreshFilms(4), { loved: 12, fresh: 4, swiped: 3, hated: 1 });
  });

  it('tops a genre up from other genres before it drops a rule', () => {
    const candidates = [
      ...buildCandidates('other', 30),
      ...buildCandidates('loved horror', 20, { ...LOVED, genres: ['Comedy', 'Horror'] }),
    ];
    const deck = composeDeck(candidates, { source: 'genre', genre: 'Horror' });
    assert.deepEqual(countLabels(deck), { 'loved horror': 10, other: 10 });
    assert.equal(deck.toppedUpCount, 10);
  });

  it('takes films on the most lists first, and then from each list in turn', () => {
    const candidates = [
      ...buildCandidates('a', 3, { saverIds: ['a'] }),
      ...buildCandidates('b', 2, { saverIds: ['b'] }),
      ...buildCandidates('ab', 1, { saverIds: ['a', 'b'] }),
      ...buildCandidates('abc', 1, { saverIds: ['a', 'b', 'c'] }),
    ];
    const { filmIds } = composeDeck(candidates, WATCHLISTS);
    assert.deepEqual(filmIds, ['abc', 'ab', 'a', 'b', 'a', 'b', 'a']);
  });

  it('keeps every saved love, but adds no more loves when it tops up', () => {
    const candidates = [
      ...buildCandidates('loved', 5, LOVED),
      ...buildCandidates('saved love', 12, { ...LOVED, saverIds: ['a'] }),
      ...buildCandidates('fresh', 20),
    ];
    assert.deepEqual(countLabels(composeDeck(candidates, WATCHLISTS)), {
      'saved love': 12,
      fresh: 8,
    });
  });
});

describe('isWithinLimits', () => {
  const cases = [
    ['accepts a film exactly at both limits', { runtime: 100, rating: 'PG-13' }, true],
    ['accepts the mildest certificate', { runtime: 90, rating: 'G' }, true],
    ['refuses a longer film', { runtime: 101, rating: 'G' }, false],
    ['refuses a higher certificate', { runtime: 90, rating: 'R' }, false],
    ['refuses an unknown running time', { runtime: null, rating: 'G' }, false],
    ['refuses an unknown certificate', { runtime: 90, rating: null }, false],
  ];
  for (const [name, film, expected] of cases) {
    it(name, () => {
      assert.equal(isWithinLimits(film, { maxRuntime: 100, maxRating: 'PG-13' }), expected);
    });
  }

  it('accepts unknown values when there is no limit', () => {
    assert.ok(
      isWithinLimits({ runtime: null, rating: null }, { maxRuntime: null, maxRating: null }),
    );
  });
});
