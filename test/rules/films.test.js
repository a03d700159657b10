import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { splitDirectors } from '../../rules/films.js';

describe('splitDirectors', () => {
  for (const separator of [', ', ',', ' & ', ' and ']) {
    it(`splits at "${separator}"`, () => {
      const names = ['Joel Coen', 'Ethan Coen'];
      assert.deepEqual(splitDirectors(names.join(separator)), names);
    });
  }

  it('keeps a suffix with its name', () => {
    assert.deepEqual(splitDirectors('Robert Downey, Sr.'), ['Robert Downey, Sr.']);
  });
});
