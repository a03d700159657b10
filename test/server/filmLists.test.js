import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const [loved, alsoLoved, hated, seen, saved, skipped] = await server.listFilmIds(6);
const user = await server.signUp();
await user.swipeFilms([loved, alsoLoved], 'love');
await user.swipeFilms([hated], 'hate');
await user.swipeFilms([seen], 'seen');
await user.swipeFilms([saved], 'save');
await user.swipeFilms([skipped], 'skip');

describe('GET /me/films', () => {
  it('counts each list', async () => {
    assert.deepEqual(await user.get('/me/films'), { watchlist: 1, loved: 2, hated: 1, seen: 4 });
  });
});

describe('GET /me/films/:listName', () => {
  const expectedLists = {
    watchlist: [saved],
    loved: [alsoLoved, loved],
    hated: [hated],
    seen: [seen, hated, alsoLoved, loved],
  };
  for (const [listName, expectedIds] of Object.entries(expectedLists)) {
    it(`lists ${listName}, the latest first`, async () => {
      assert.deepEqual(getIds((await user.get(`/me/films/${listName}`)).items), expectedIds);
    });
  }

  it('is paged', async () => {
    const { nextCursor } = await user.get('/me/films/seen?limit=3');
    const lastPage = await user.get(`/me/films/seen?limit=3&cursor=${nextCursor}`);
    assert.deepEqual([getIds(lastPage.items), lastPage.nextCursor], [[loved], null]);
  });

  it("has none of another user's films", async () => {
    const stranger = await server.signUp();
    assert.deepEqual((await stranger.get('/me/films/loved')).items, []);
  });

  it('answers 404 for an unknown list', async () => {
    await assert.rejects(user.get('/me/films/skipped'), { status: 404 });
  });
});
