import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { composeDeck } from '../../rules/deckComposition.js';
import { DAY_MS } from '../../rules/time.js';

const FEED = { source: 'feed' };
const HORROR = { source: 'genre', genre: 'Horror' };
const WATCHLISTS = { source: 'watchlists' };

/**
 * Builds `count` candidates, by default from different decades. All have `label` as their film id,
 * so a deck reads as its labels.
 */
function buildCandidates(label, count, { genres = [], directors = [], year, ...fields } = {}) {
  return Array.from({ length: count }, (_, index) => ({
    film: { id: label, genres, directors, year: year ?? 2000 + 10 * index },
    saverIds: [],
    loveChance: 0,
    ...fields,
  }));
}

function countLabels({ filmIds }) {
  const counts = {};
  for (const label of filmIds) counts[label] = (counts[label] ?? 0) + 1;
  return counts;
}

/** Returns how many of 20 best-ranked films with `fields` are dealt, when 20 others follow them. */
function countDealt(fields, settings = FEED) {
  const candidates = [...buildCandidates('best', 20, fields), ...buildCandidates('other', 20)];
  return countLabels(composeDeck(candidates, settings)).best ?? 0;
}

describe('the variety of a deck', () => {
  it('allows two films of a director', () => {
    assert.equal(countDealt({ directors: ['Agnès Varda'] }), 2);
  });

  it('allows half of the cards to one main genre', () => {
    assert.equal(countDealt({ genres: ['Horror'] }), 10);
  });

  it('allows all of the cards to the genre of the setup', () => {
    const candidates = [
      ...buildCandidates('horror', 20, { genres: ['Horror'] }),
      ...buildCandidates('comedy', 20, { genres: ['Comedy', 'Horror'] }),
    ];
    assert.deepEqual(countLabels(composeDeck(candidates, HORROR)), { horror: 20 });
  });

  it('allows half of the cards to one decade', () => {
    assert.equal(countDealt({ year: 1985 }), 10);
  });

  it('allows half of the cards to saved films', () => {
    assert.equal(countDealt({ saverIds: ['a'] }), 10);
  });

  it('allows no unfamiliar sequel', () => {
    assert.equal(countDealt({ isUnfamiliarSequel: true }), 0);
  });

  it('gives way on directors before it does on sequels', () => {
    const candidates = [
      ...buildCandidates('sequel', 20, { isUnfamiliarSequel: true }),
      ...buildCandidates('varda', 18, { directors: ['Agnès Varda'] }),
    ];
    assert.deepEqual(countLabels(composeDeck(candidates, FEED)), { varda: 18, sequel: 2 });
  });

  it('gives way before a source is topped up', () => {
    assert.equal(countDealt({ genres: ['Horror'], isUnfamiliarSequel: true }, HORROR), 20);
  });
});

describe('composeDeck', () => {
  it('deals a short deck rather than more than ten rewatches', () => {
    const candidates = [
      ...buildCandidates('seen', 20, { isSeenByAny: true }),
      ...buildCandidates('new', 5),
    ];
    const deck = composeDeck(candidates, { ...FEED, rewatches: true });
    assert.deepEqual(countLabels(deck), { seen: 10, new: 5 });
  });

  it('opens with the film that all are likeliest to love', () => {
    const candidates = [
      ...buildCandidates('risky', 1, { loveChance: 0.5 }),
      ...buildCandidates('safe', 1, { loveChance: 0.9 }),
    ];
    assert.deepEqual(composeDeck(candidates, FEED).filmIds, ['safe', 'risky']);
  });

  it('puts the topped-up films last', () => {
    const candidates = [
      ...buildCandidates('other', 2, { loveChance: 0.9 }),
      ...buildCandidates('horror', 1, { genres: ['Horror'], loveChance: 0.1 }),
    ];
    assert.deepEqual(composeDeck(candidates, HORROR), {
      filmIds: ['horror', 'other', 'other'],
      toppedUpCount: 2,
    });
  });
});

describe('composeDeck from watchlists', () => {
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

  it('takes as many from a list of one director as from a varied list', () => {
    const candidates = [
      ...buildCandidates('a', 20, { saverIds: ['a'], directors: ['Agnès Varda'] }),
      ...buildCandidates('b', 20, { saverIds: ['b'] }),
    ];
    assert.deepEqual(countLabels(composeDeck(candidates, WATCHLISTS)), { a: 10, b: 10 });
  });

  it('allows half of the cards to films that return after a skip', () => {
    const groupVote = { ageMs: 7 * DAY_MS, hasSkip: true };
    assert.equal(countDealt({ saverIds: ['a'], groupVote }, WATCHLISTS), 10);
  });
});
