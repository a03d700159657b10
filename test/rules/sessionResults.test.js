import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { computeResults } from '../../rules/sessionResults.js';
import { computeTally, countVerdictsByFilm } from '../../rules/tally.js';

const VERDICTS_BY_LETTER = { L: 'love', H: 'hate', S: 'skip' };
const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

/** Each row is one participant's votes on films f0, f1, ...: L, H, S, or a dot for no vote. */
function buildSession(rows, { kind = 'friends', droppedIds = [] } = {}) {
  const filmIds = [...rows[0]].map((_letter, index) => `f${index}`);
  const participants = rows.map((row, index) => {
    const entries = filmIds.map((filmId, column) => [filmId, VERDICTS_BY_LETTER[row[column]]]);
    const votes = Object.fromEntries(entries.filter(([, verdict]) => verdict));
    return { id: `u${index}`, dropped: droppedIds.includes(`u${index}`), votes };
  });
  return { kind, filmIds, participants };
}

function getResults(rows, { standings = {}, preferredFilmId, ...options } = {}) {
  const session = buildSession(rows, options);
  const entries = session.filmIds.map((id) => [
    id,
    { savedCount: 0, loveShare: 0, ...standings[id] },
  ]);
  return computeResults(session, new Map(entries), preferredFilmId);
}

const getTally = (rows) => computeTally(countVerdictsByFilm(buildSession(rows)));
const getCoupleResults = (rows, options) => getResults(rows, { kind: 'couple', ...options });

describe('the tally', () => {
  it('counts shared loves and shared hates as agreements', () => {
    assert.deepEqual(getTally(['LH', 'LH', 'S.']), { agreements: 2, clashes: 0 });
  });

  it('counts a film with a love and a hate as a clash only', () => {
    assert.deepEqual(getTally(['L', 'L', 'H']), { agreements: 0, clashes: 1 });
  });

  it('counts neither a lone verdict nor skips', () => {
    assert.deepEqual(getTally(['LHS', 'S.S']), { agreements: 0, clashes: 0 });
  });
});

describe('"everyone loved"', () => {
  it('needs a love from each participant still in', () => {
    assert.deepEqual(getResults(['LLL', 'LLL', 'LS.']).loved, ['f0']);
  });

  it("is blocked by a dropped participant's hate, but not by their skip or missing vote", () => {
    assert.deepEqual(getResults(['LLL', 'LLL', 'HS.'], { droppedIds: ['u2'] }).loved, ['f1', 'f2']);
  });

  it('needs two loves when one participant is left', () => {
    assert.deepEqual(getResults(['LL', 'L.'], { droppedIds: ['u1'] }).loved, ['f0']);
  });

  it('ranks a film that a dropped participant also loved above a saved one', () => {
    const options = { droppedIds: ['u3'], standings: { f0: { savedCount: 3, loveShare: 1 } } };
    assert.deepEqual(getResults(['LL', 'LL', 'LL', '.L'], options).loved, ['f1', 'f0']);
  });

  it('ranks by watchlists, then by share of love, then by deck order', () => {
    const standings = { f2: { loveShare: 0.9 }, f3: { savedCount: 1 } };
    assert.deepEqual(getResults(['LLLL', 'LLLL'], { standings }).loved, ['f3', 'f2', 'f0', 'f1']);
  });

  it('ranks the film on which the host ended first', () => {
    const options = { standings: { f0: { savedCount: 2 } }, preferredFilmId: 'f1' };
    assert.equal(getResults(['LL', 'LL'], options).pick, 'f1');
  });
});

describe('without a film that everyone loved', () => {
  it('the three closest calls have the most loves, then the fewest hates', () => {
    const { closestCalls, pick } = getResults(['LLLL', 'HLLS', 'HHSS']);
    assert.deepEqual({ closestCalls, pick }, { closestCalls: ['f2', 'f1', 'f3'], pick: 'f2' });
  });

  it('the film on which the host ended is the first closest call', () => {
    const { closestCalls } = getResults(['LL', 'LS', 'HH'], { preferredFilmId: 'f1' });
    assert.deepEqual(closestCalls, ['f1', 'f0']);
  });

  it('a film that nobody loved is never the pick', () => {
    assert.equal(getResults(['HS', 'SS']).pick, null);
  });
});

describe('clashes', () => {
  it('list the most evenly split film first', () => {
    assert.deepEqual(getResults(['LLLL', 'LHLL', 'LSHL', 'HSHL']).clashes, ['f2', 'f1', 'f0']);
  });
});

describe("a pair's agreement", () => {
  it('covers only the films that both loved or hated', () => {
    const expectedPairs = [{ userA: 'u0', userB: 'u1', agreement: 75 }];
    assert.deepEqual(getResults(['LHLLSL', 'LHLHL.']).pairs, expectedPairs);
  });

  it('is null without such a film', () => {
    assert.equal(getResults(['LS', 'SH']).pairs[0].agreement, null);
  });
});

describe('the couple pick', () => {
  for (const [rows, pick, pickReason] of [
    [['LLL', 'HSL'], 'f2', 'loveAndLove'],
    [['LLH', 'HSH'], 'f1', 'loveAndSkip'],
    [['L.', 'HL'], 'f1', 'loveAndSkip'],
    [['SL', 'SH'], 'f1', 'loveAndHate'],
    [['SH', 'HH'], null, null],
  ]) {
    it(`of ${rows.join(' and ')} is ${pick}, as ${pickReason}`, () => {
      const results = getCoupleResults(rows);
      assert.deepEqual([results.pick, results.pickReason], [pick, pickReason]);
    });
  }

  it('is the best-ranked film of its group', () => {
    assert.equal(
      getCoupleResults(['LS', 'SL'], { standings: { f1: { savedCount: 1 } } }).pick,
      'f1',
    );
  });

  it("scores each partner's taste by the share of their loves that the other also loved", () => {
    assert.deepEqual(getCoupleResults(['LLLL', 'LHS.']).tasteScores, { u0: 25, u1: 100 });
  });

  it('gives no taste score to a partner without loves', () => {
    assert.deepEqual(getCoupleResults(['L', 'H']).tasteScores, { u0: 0, u1: null });
  });

  it('is won by the only partner who loved it', () => {
    assert.equal(getCoupleResults(['LS', 'HL']).winnerId, 'u1');
  });

  it('is won by the higher taste score when both loved it', () => {
    assert.equal(getCoupleResults(['LL', 'LH']).winnerId, 'u1');
  });

  it('is a draw on equal taste scores', () => {
    assert.equal(getCoupleResults(['LLH', 'LHL']).winnerId, null);
  });
});

describe('for any votes', () => {
  const rowsArbitrary = fc.array(fc.stringMatching(/^[LHS.]{6}$/), { minLength: 2, maxLength: 8 });

  it('there is a pick exactly when someone loved a film', () => {
    const property = fc.property(rowsArbitrary, (rows) => {
      assert.equal(getResults(rows).pick !== null, rows.join('').includes('L'));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('the films do not depend on the order of joining', () => {
    const property = fc.property(rowsArbitrary, (rows) => {
      assert.deepEqual(
        { ...getResults(rows.toReversed()), pairs: [] },
        { ...getResults(rows), pairs: [] },
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
