import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import * as fc from 'fast-check';
import { runTransaction } from '../../server/database/pool.js';
import { appendSwipes } from '../../server/swipes/swipeLog.js';
import { selectTop } from '../../server/taste/selectTop.js';
import { createTasteIndexLoader } from '../../server/taste/tasteIndexLoader.js';
import { buildSwipe } from '../support/apiClient.js';
import { insertTestFilms, insertUser, replaceCatalogue } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let userId;

beforeEach(async () => {
  await replaceCatalogue(server.db, [
    { id: 'famous', fame: 5 },
    { id: 'obscure', fame: 2 },
    { id: 'unrated' },
  ]);
  userId = await insertUser(server.db);
});

const getIndex = () => server.context.taste.getCurrentIndex(server.db);

function insertSwipe(swiperId, filmId, action, db = server.db) {
  return appendSwipes(db, swiperId, [buildSwipe(filmId, action)]);
}

function insertSwipers(count, filmId, action) {
  return runTransaction(server.db, async (db) => {
    for (let index = 0; index < count; index += 1) {
      await insertSwipe(await insertUser(db), filmId, action, db);
    }
  });
}

function countLoves(tasteIndex, filmId) {
  return tasteIndex.countLoves(tasteIndex.getFilmById(filmId).ordinal);
}

describe('the taste index', () => {
  it('loads a swipe that commits after a later swipe was loaded', async () => {
    await runTransaction(server.db, async (db) => {
      await insertSwipe(userId, 'famous', 'love', db);
      await insertSwipers(1, 'famous', 'love');
      assert.equal(countLoves(await getIndex(), 'famous'), 1);
    });
    assert.equal(countLoves(await getIndex(), 'famous'), 2);
  });

  it('counts a change once when two readers load it together', async () => {
    await insertSwipe(userId, 'famous', 'love');
    const [tasteIndex] = await Promise.all([getIndex(), getIndex()]);
    assert.equal(countLoves(tasteIndex, 'famous'), 1);
  });

  it('ignores an older profile that arrives late', async () => {
    await insertSwipe(userId, 'famous', 'love');
    const olderProfile = (await getIndex()).getProfile(userId);
    await insertSwipe(userId, 'famous', 'hate');
    const tasteIndex = await getIndex();
    tasteIndex.setProfile(olderProfile);
    assert.equal(countLoves(tasteIndex, 'famous'), 0);
  });

  it('loads a new film together with a verdict on it', async () => {
    await getIndex();
    await insertTestFilms(server.db, [{ id: 'imported' }]);
    await insertSwipe(userId, 'imported', 'love');
    assert.equal(countLoves(await getIndex(), 'imported'), 1);
  });

  it('loads an edit of a film', async () => {
    await getIndex();
    await server.db.query(`UPDATE films SET runtime = 95 WHERE id = 'famous'`);
    assert.equal((await getIndex()).getFilmById('famous').runtime, 95);
  });

  it('shares one load of the films among concurrent readers', async (t) => {
    await insertTestFilms(server.db, [{ id: 'imported' }]);
    const query = t.mock.method(server.db, 'query');
    await Promise.all([getIndex(), getIndex(), getIndex()]);
    const filmLoads = query.mock.calls.filter(({ arguments: [sql] }) => /FROM films/.test(sql));
    assert.equal(filmLoads.length, 1);
  });

  it('loads the films again after a load has failed', async (t) => {
    const db = { query: t.mock.fn((...args) => server.db.query(...args)) };
    db.query.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')), 1);
    await assert.rejects(server.context.taste.getCurrentIndex(db), /Connection lost/);
    assert.equal((await server.context.taste.getCurrentIndex(db)).films.length, 3);
  });

  it('does not count the verdict of a user without a handle', async () => {
    await insertSwipe(await insertUser(server.db, { hasHandle: false }), 'famous', 'love');
    assert.equal(countLoves(await getIndex(), 'famous'), 0);
  });

  it('stops counting the verdicts of a suspended user', async () => {
    await insertSwipe(userId, 'famous', 'love');
    await getIndex();
    await server.db.query(`UPDATE users SET status = 'suspended' WHERE id = $1`, [userId]);
    assert.equal(countLoves(await getIndex(), 'famous'), 0);
  });

  it('loads more than one page of profiles at start-up', async () => {
    await insertSwipers(501, 'famous', 'love');
    const loader = createTasteIndexLoader();
    await loader.loadAll(server.db);
    assert.equal(countLoves(await loader.getCurrentIndex(server.db), 'famous'), 501);
  });
});

describe('selectTop', () => {
  it('equals the start of a stable sort', () => {
    const compareByKey = (a, b) => a.key - b.key;
    const keysArbitrary = fc.array(fc.nat(5), { size: 'medium' });
    const property = fc.property(keysArbitrary, fc.integer({ min: 1, max: 8 }), (keys, count) => {
      const items = keys.map((key, index) => ({ key, index }));
      assert.deepEqual(
        selectTop(items, count, compareByKey),
        items.toSorted(compareByKey).slice(0, count),
      );
    });
    fc.assert(property, { seed: 1 });
  });
});
