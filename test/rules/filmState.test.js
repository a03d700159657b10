import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import * as fc from 'fast-check';
import { resolveFilmState } from '../../rules/filmState.js';
import { FILM_ACTIONS } from '../../rules/swipes.js';

/** Takes swipes such as "love" or "session skip", oldest first. */
function resolveActions(descriptions) {
  const swipes = descriptions.map((description, at) => {
    const [action, source] = description.split(' ').toReversed();
    return { action, source, at };
  });
  const { myVerdict, isSaved, isSeen } = resolveFilmState(swipes);
  return [myVerdict, isSaved && 'saved', isSeen && 'seen'].filter(Boolean);
}

describe('resolveFilmState', () => {
  const cases = [
    { actions: ['love'], expected: ['love', 'seen'] },
    { actions: ['love', 'hate'], expected: ['hate', 'seen'] },
    { actions: ['love', 'save'], expected: ['love', 'saved', 'seen'] },
    { actions: ['love', 'clear'], expected: ['seen'] },
    { actions: ['love', 'unseen'], expected: ['love'] },
    { actions: ['save', 'unsave'], expected: [] },
    { actions: ['session love'], expected: ['love'] },
    { actions: ['session skip'], expected: ['skip'] },
    { actions: ['love', 'session skip'], expected: ['love', 'seen'] },
    { actions: ['love', 'session hate'], expected: ['hate', 'seen'] },
    { actions: ['import love'], expected: ['love', 'seen'] },
    { actions: ['import love', 'import hate'], expected: ['hate', 'seen'] },
    { actions: ['hate', 'import love'], expected: ['hate', 'seen'] },
    { actions: ['session hate', 'import love'], expected: ['hate', 'seen'] },
    { actions: ['hate', 'clear', 'import love'], expected: ['seen'] },
    { actions: ['save', 'unsave', 'import save'], expected: [] },
    { actions: ['unseen', 'import seen'], expected: [] },
    { actions: ['skip', 'import love'], expected: ['love', 'seen'] },
  ];
  for (const { actions, expected } of cases) {
    it(`gives [${expected}] after [${actions}]`, () => {
      assert.deepEqual(resolveActions(actions), expected);
    });
  }

  it('does not depend on the order or the number of arrivals', () => {
    const arrivals = fc
      .array(fc.constantFrom(...FILM_ACTIONS))
      .map((actions) => actions.map((action, at) => ({ action, at })))
      .chain((swipes) =>
        fc.tuple(
          fc.constant(swipes),
          fc.shuffledSubarray([...swipes, ...swipes], { minLength: 2 * swipes.length }),
        ),
      );
    const property = fc.property(arrivals, ([swipes, shuffledSwipes]) =>
      assert.deepEqual(resolveFilmState(shuffledSwipes), resolveFilmState(swipes)),
    );
    fc.assert(property, { seed: 1 });
  });
});
