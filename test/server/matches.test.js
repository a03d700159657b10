import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { runTransaction } from '../../server/database/pool.js';
import { rescoreUser } from '../../server/matches/rescoreUser.js';
import { lockMatches, requestRescoring } from '../../server/matches/rescoringQueries.js';
import { buildSwipe, buildUndo } from '../support/apiClient.js';
import { setUserStatus } from '../support/people.js';
import { deleteAllSwipes, swipeInCommon } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(() => server.close());

const filmIds = await server.listFilmIds(30);
let ana;
let ben;

beforeEach(async () => {
  await deleteAllSwipes(server.db);
  [ana, ben] = [await server.signUp(), await server.signUp()];
});

async function listScores(user) {
  const { items } = await user.get('/matches');
  return items.map((match) => [match.user.id, match.score]);
}

async function createMatch(counts = { agreementCount: 10 }) {
  await swipeInCommon(server, [ana, ben], counts);
  await server.runJobs();
}

async function isWaitingForLock() {
  const { rowCount } = await server.db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
  );
  return rowCount > 0;
}

describe('match scores', () => {
  it('shows both people 80 for 8 agreements in 10', async () => {
    await createMatch({ agreementCount: 8, clashCount: 2 });
    assert.deepEqual(await listScores(ana), [[ben.id, 80]]);
    assert.deepEqual(await listScores(ben), [[ana.id, 80]]);
  });

  it('matches at exactly 70', async () => {
    await createMatch({ agreementCount: 7, clashCount: 3 });
    assert.deepEqual(await listScores(ana), [[ben.id, 70]]);
  });

  it('does not match at 16 of 23, which rounds to 70', async () => {
    await createMatch({ agreementCount: 16, clashCount: 7 });
    assert.deepEqual(await listScores(ana), []);
  });

  it('matches on shared hates alone', async () => {
    for (const user of [ana, ben]) await user.swipeFilms(filmIds.slice(0, 10), 'hate');
    assert.deepEqual(await listScores(ana), [[ben.id, 100]]);
  });

  it('counts neither skips nor saves towards the overlap', async () => {
    await createMatch({ agreementCount: 9 });
    for (const user of [ana, ben]) {
      await user.swipeFilms([filmIds[20]], 'skip');
      await user.swipeFilms([filmIds[21]], 'save');
    }
    assert.deepEqual(await ana.get('/matches'), { items: [], nextCursor: null, verdictCount: 9 });
  });

  it('ends the match for both when a changed verdict takes it under 70', async () => {
    await createMatch({ agreementCount: 7, clashCount: 3 });
    await ana.swipeFilms([filmIds[0]], 'hate');
    assert.deepEqual([await listScores(ana), await listScores(ben)], [[], []]);
  });

  it('restores the score after an undo', async () => {
    await createMatch();
    const swipe = buildSwipe(filmIds[0], 'hate');
    await ana.post('/swipes', { swipes: [swipe] });
    assert.deepEqual(await listScores(ana), [[ben.id, 90]]);
    await ana.post('/swipes', { swipes: [buildUndo(swipe)] });
    assert.deepEqual(await listScores(ana), [[ben.id, 100]]);
  });

  it('hides a suspended person', async () => {
    await createMatch();
    await setUserStatus(server.db, ben, 'suspended');
    assert.deepEqual(await listScores(ana), []);
  });

  it('matches a reinstated person again', async () => {
    await createMatch();
    await setUserStatus(server.db, ben, 'suspended');
    await requestRescoring(server.db, [ana.id]);
    await server.runJobs();
    await setUserStatus(server.db, ben, 'active');
    await server.runJobs();
    assert.deepEqual(await listScores(ana), [[ben.id, 100]]);
  });
});

describe('rescoring', () => {
  it("follows the other person's tenth swipe", async () => {
    await createMatch();
    await ben.swipeFilms([filmIds[0], ...filmIds.slice(10, 18)], 'hate');
    await server.runJobs();
    assert.deepEqual(await listScores(ana), [[ben.id, 100]]);
    await ben.swipeFilms([filmIds[18]], 'hate');
    await server.runJobs();
    assert.deepEqual(await listScores(ana), [[ben.id, 90]]);
  });

  it('follows requestRescoring()', async () => {
    await createMatch();
    await ben.swipeFilms([filmIds[0]], 'hate');
    await requestRescoring(server.db, [ben.id]);
    await server.runJobs();
    assert.deepEqual(await listScores(ana), [[ben.id, 90]]);
  });

  it('is picked up by a server that starts after it fell due', async (t) => {
    await createMatch();
    await ben.swipeFilms([filmIds[0], ...filmIds.slice(10, 19)], 'hate');
    const laterServer = await startTestServer({ databaseUrl: server.databaseUrl });
    t.after(() => laterServer.close());
    await laterServer.runJobs();
    assert.deepEqual(await listScores(ana), [[ben.id, 90]]);
  });

  it("corrects the older score that the other person's rescoring is about to commit", async () => {
    await swipeInCommon(server, [ana, ben], { agreementCount: 10 });
    let pendingScores;
    await runTransaction(server.db, async (db) => {
      await lockMatches(db);
      await rescoreUser(db, server.context, ana.id);
      await ben.swipeFilms(filmIds.slice(0, 4), 'hate');
      pendingScores = listScores(ben);
      await waitUntil(isWaitingForLock, 'the second rescoring to wait for the lock');
    });
    assert.deepEqual([await pendingScores, await listScores(ana)], [[], []]);
  });

  it('neither blocks nor loses a swipe that arrives before it commits', async () => {
    await createMatch();
    await runTransaction(server.db, async (db) => {
      await lockMatches(db);
      await rescoreUser(db, server.context, ana.id);
      await ana.swipeFilms([filmIds[0]], 'hate');
    });
    assert.deepEqual(await listScores(ana), [[ben.id, 90]]);
  });
});

describe('GET /matches', () => {
  it('pages by score, then by overlap', async () => {
    const [cal, dee] = [await server.signUp(), await server.signUp()];
    await swipeInCommon(server, [ana, ben], { agreementCount: 12 });
    await swipeInCommon(server, [ana, cal], { agreementCount: 20, clashCount: 1 });
    await swipeInCommon(server, [ana, dee], { agreementCount: 10 });

    const first = await ana.get('/matches?limit=1');
    const rest = await ana.get(`/matches?cursor=${first.nextCursor}`);
    const userIds = [...first.items, ...rest.items].map((match) => match.user.id);
    assert.deepEqual(userIds, [ben.id, dee.id, cal.id]);
    assert.equal(rest.nextCursor, null);
  });

  it('refuses a malformed cursor', async () => {
    await assert.rejects(ana.get('/matches?cursor=WzEsMl0'), { status: 400 });
  });
});

describe('new matches', () => {
  async function getNewState(user) {
    const { items } = await user.get('/matches');
    return { isNew: items[0].isNew, ...(await user.get('/matches/unseen')) };
  }

  it('stay new for each person until that person has seen them', async () => {
    await createMatch();
    await ana.post('/matches/seen');
    assert.deepEqual(await getNewState(ana), { isNew: false, count: 0 });
    assert.deepEqual(await getNewState(ben), { isNew: true, count: 1 });
  });

  it('do not become new again when the score changes', async () => {
    await createMatch();
    await ana.post('/matches/seen');
    await ana.swipeFilms([filmIds[0]], 'hate');
    assert.deepEqual(await getNewState(ana), { isNew: false, count: 0 });
  });

  it('are announced on the sockets of both people', async () => {
    const sockets = [await ana.openSocket(), await ben.openSocket()];
    await createMatch();
    for (const socket of sockets) {
      assert.deepEqual(await socket.waitForEvent('matchesChanged'), { type: 'matchesChanged' });
    }
  });
});
