import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function searchTitles(text) {
  const { items } = await user.get(`/search?title=${encodeURIComponent(text)}`);
  return items.map((film) => film.title);
}

describe('GET /search', () => {
  const expectedFirstTitles = {
    AMELIE: 'Amélie',
    'mamma mia': 'Mamma Mia!',
    spiderman: 'Spider-Man',
    'thelma and louise': 'Thelma & Louise',
    matrix: 'The Matrix',
    up: 'Up',
  };
  for (const [text, title] of Object.entries(expectedFirstTitles)) {
    it(`ranks "${title}" first for "${text}"`, async () => {
      assert.equal((await searchTitles(text))[0], title);
    });
  }

  it('gives SQL wildcards no meaning', async () => {
    assert.deepEqual(await searchTitles('%_'), []);
  });
});
