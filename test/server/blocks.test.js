import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { linkPartners } from '../support/sessions.js';
import { deleteAllSwipes, getIds, swipeInCommon } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let ana;
let ben;

beforeEach(async () => {
  await deleteAllSwipes(server.db);
  [ana, ben] = [await server.signUp(), await server.signUp()];
  await swipeInCommon(server, [ana, ben], { agreementCount: 10 });
  await server.runJobs();
});

async function listMatchIds(user) {
  return (await user.get('/matches')).items.map((match) => match.user.id);
}

describe('a block', () => {
  it('is listed once, and only for the blocker', async () => {
    await ana.put(`/blocks/${ben.id}`);
    await ana.put(`/blocks/${ben.id}`);
    assert.deepEqual(getIds((await ana.get('/blocks')).items), [ben.id]);
    assert.deepEqual((await ben.get('/blocks')).items, []);
  });

  it('ends the match for both, also after more swipes', async () => {
    await ana.put(`/blocks/${ben.id}`);
    await swipeInCommon(server, [ana, ben], { agreementCount: 20 });
    assert.deepEqual([await listMatchIds(ana), await listMatchIds(ben)], [[], []]);
  });

  it("closes the pair's page for the blocked person", async () => {
    await ana.put(`/blocks/${ben.id}`);
    await assert.rejects(ben.get(`/matches/${ana.id}`), { status: 404 });
  });

  it('unlinks a couple', async () => {
    await linkPartners(server, ana, ben);
    await ben.put(`/blocks/${ana.id}`);
    assert.equal((await ana.get('/me')).partnerId, null);
  });

  it('of someone else leaves a couple linked', async () => {
    await linkPartners(server, ana, ben);
    await ana.put(`/blocks/${(await server.signUp()).id}`);
    assert.equal((await ana.get('/me')).partnerId, ben.id);
  });

  it('tells the sockets of both people to refetch', async () => {
    const sockets = [await ana.openSocket(), await ben.openSocket()];
    await ana.put(`/blocks/${ben.id}`);
    for (const socket of sockets) {
      assert.deepEqual(await socket.waitForEvent('resync'), { type: 'resync' });
    }
  });

  it('of oneself is refused', async () => {
    await assert.rejects(ana.put(`/blocks/${ana.id}`), { status: 400 });
  });

  it('of an unknown user is refused', async () => {
    await assert.rejects(ana.put('/blocks/999999'), { status: 404 });
  });
});

describe('an unblock', () => {
  it('brings the match back for both', async () => {
    await ana.put(`/blocks/${ben.id}`);
    await ana.delete(`/blocks/${ben.id}`);
    assert.deepEqual([await listMatchIds(ben), await listMatchIds(ana)], [[ana.id], [ben.id]]);
  });

  it("leaves the other person's block in force", async () => {
    await ana.put(`/blocks/${ben.id}`);
    await ben.put(`/blocks/${ana.id}`);
    await ana.delete(`/blocks/${ben.id}`);
    assert.deepEqual(await listMatchIds(ana), []);
  });
});
