import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { isEligible, isWithinLimits } from '../../rules/decks.js';
import { DAY_MS } from '../../rules/time.js';

const FEED = { source: 'feed' };
const REWATCHES = { source: 'feed', rewatches: true };
const WATCHLISTS = { source: 'watchlists' };
const SAVED = { saverIds: ['1'] };
const SEEN = { isSeenByAny: true };

function buildGroupVote(ageDays, hasSkip = false) {
  return { groupVote: { ageMs: ageDays * DAY_MS, hasSkip } };
}

describe('isEligible', () => {
  const cases = [
    ['refuses a seen film by default', SEEN, FEED, false],
    ['accepts a seen film with rewatches', SEEN, REWATCHES, true],
    [
      'accepts a seen film on a watchlist, in a watchlist deck',
      { ...SEEN, ...SAVED },
      WATCHLISTS,
      true,
    ],
    ['refuses a seen film on a watchlist, in another deck', { ...SEEN, ...SAVED }, FEED, false],
    ['refuses a seen film as a top-up of a watchlist deck', SEEN, WATCHLISTS, false],
    [
      "refuses a hated film on someone else's watchlist",
      { ...SAVED, isHatedByAny: true },
      WATCHLISTS,
      false,
    ],
    ['refuses a film 29 days after a group vote', buildGroupVote(29, true), FEED, false],
    ['accepts a film 30 days after a group vote', buildGroupVote(30), FEED, true],
    [
      'refuses a saved film five days after a skip',
      { ...SAVED, ...buildGroupVote(5, true) },
      WATCHLISTS,
      false,
    ],
    [
      'accepts a saved film six days after a skip',
      { ...SAVED, ...buildGroupVote(6, true) },
      WATCHLISTS,
      true,
    ],
    [
      'refuses a saved film six days after a vote without a skip',
      { ...SAVED, ...buildGroupVote(6) },
      WATCHLISTS,
      false,
    ],
  ];
  for (const [name, fields, settings, expected] of cases) {
    it(name, () => {
      assert.equal(isEligible({ film: {}, saverIds: [], ...fields }, settings), expected);
    });
  }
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
