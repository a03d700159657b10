import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe } from '../support/tribes.js';

const TRIBE = { name: 'Night Owls', visibility: 'public' };

const server = await startTestServer();
after(() => server.close());
const [filmId] = await server.listFilmIds(1);

let user;
let headers;

beforeEach(async () => {
  user = await server.signUp();
  headers = { 'Idempotency-Key': randomUUID() };
});

// A GET of each path lists what a POST to it creates.
const REQUEST_BUILDERS = {
  'a session': () => ({ path: '/sessions', body: { kind: 'friends', source: 'feed' } }),
  'a take': () => ({
    path: `/films/${filmId}/takes`,
    body: { verdict: 'love', text: 'Better every time.' },
  }),
  'a Tribe': () => ({ path: '/tribes', body: TRIBE }),
  'a watch party': async () => ({
    path: `/tribes/${(await createTribe(user)).id}/parties`,
    body: { filmId, startsAt: addMilliseconds(server.clock.now(), DAY_MS) },
  }),
};

for (const [subject, buildRequest] of Object.entries(REQUEST_BUILDERS)) {
  describe(`creating ${subject} with one Idempotency-Key`, () => {
    it('answers a retry like the first request', async () => {
      const { path, body } = await buildRequest();
      const expected = await user.post(path, body, headers);
      assert.deepEqual(await user.post(path, body, headers), expected);
    });

    it('creates one from concurrent requests', async () => {
      const { path, body } = await buildRequest();
      const countItems = async () => (await user.get(path)).items.length;
      const initialCount = await countItems();
      await Promise.all(Array.from({ length: 3 }, () => user.post(path, body, headers)));
      assert.equal(await countItems(), initialCount + 1);
    });
  });
}

describe('an Idempotency-Key', () => {
  it('is refused with another body', async () => {
    await user.post('/tribes', TRIBE, headers);
    await assert.rejects(user.post('/tribes', { ...TRIBE, name: 'Early Birds' }, headers), {
      status: 422,
      code: 'idempotency_key_reused',
    });
  });

  it('is not used up by a failed request', async () => {
    const [tribe] = await Promise.all(Array.from({ length: 3 }, () => createTribe(user)));
    await assert.rejects(user.post('/tribes', TRIBE, headers), { code: 'limit_reached' });
    await user.post(`/tribes/${tribe.id}/leave`);
    assert.equal((await user.post('/tribes', TRIBE, headers)).name, TRIBE.name);
  });

  it("does not return another user's result", async () => {
    const otherUser = await server.signUp();
    await otherUser.post('/tribes', TRIBE, headers);
    assert.equal((await user.post('/tribes', TRIBE, headers)).ownerId, user.id);
  });

  it('expires after 24 hours', async () => {
    const { id } = await user.post('/tribes', TRIBE, headers);
    await server.advanceTime(DAY_MS);
    assert.notEqual((await user.post('/tribes', TRIBE, headers)).id, id);
  });

  it('must be a UUID', async () => {
    await assert.rejects(user.post('/tribes', TRIBE, { 'Idempotency-Key': 'one' }), {
      code: 'invalid_input',
    });
  });
});
