import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { resolveFilmState } from '../../rules/filmState.js';
import { buildImportSwipes } from '../../rules/historyImport.js';

const TIME = new Date('2020-01-15');
const LIKED = { likedAt: TIME };
const WATCHED = { watchedAt: TIME };
const SAVED = { savedAt: TIME };
const buildRated = (rating) => ({ rating, ratedAt: TIME });

/** Returns one film's log after an import of each of `histories`. */
function importHistories(histories) {
  return histories.reduce((log, history) => [...log, ...buildImportSwipes(history, log)], []);
}

function describeState(histories) {
  const { myVerdict, isSaved, isSeen } = resolveFilmState(importHistories(histories));
  return [myVerdict, isSaved && 'saved', isSeen && 'seen'].filter(Boolean);
}

describe('buildImportSwipes', () => {
  const cases = [
    ['a rating of 8', [buildRated(8)], ['love', 'seen']],
    ['a rating of 7', [buildRated(7)], ['seen']],
    ['a rating of 6', [buildRated(6)], ['seen']],
    ['a rating of 5', [buildRated(5)], ['hate', 'seen']],
    ['a like without a rating', [LIKED], ['love', 'seen']],
    ['a like with a rating of 6', [{ ...LIKED, ...buildRated(6) }], ['seen']],
    ['a watched film on the watchlist', [{ ...WATCHED, ...SAVED }], ['saved', 'seen']],
    ['a rating of 9, then of 2', [buildRated(9), buildRated(2)], ['hate', 'seen']],
    ['a rating of 9, then of 6', [buildRated(9), buildRated(6)], ['seen']],
    ['a rating of 9, then no rating', [buildRated(9), WATCHED], ['love', 'seen']],
    ['a rating of 6, then a like', [buildRated(6), LIKED], ['seen']],
    ['a like, then a rating of 6', [LIKED, buildRated(6)], ['seen']],
  ];
  for (const [description, histories, expected] of cases) {
    it(`gives [${expected}] for ${description}`, () => {
      assert.deepEqual(describeState(histories), expected);
    });
  }

  it('adds nothing when the last import is repeated', () => {
    const parts = [LIKED, WATCHED, SAVED, ...[2, 6, 9].map(buildRated)];
    const history = fc.subarray(parts).map((chosenParts) => Object.assign({}, ...chosenParts));
    const property = fc.property(fc.array(history, { minLength: 1 }), (histories) =>
      assert.deepEqual(buildImportSwipes(histories.at(-1), importHistories(histories)), []),
    );
    fc.assert(property, { seed: 1 });
  });
});
