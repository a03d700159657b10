import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, joinTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

const runConcurrently = (count, task) => Array.from({ length: count }, () => task());

async function listErrorCodes(attempts) {
  const outcomes = await Promise.allSettled(attempts);
  return outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.code);
}

async function insertAnonymousMembers(tribe, count) {
  await server.db.query(
    `WITH created AS (
       INSERT INTO users (created_at) SELECT $3 FROM generate_series(1, $2) RETURNING id
     )
     INSERT INTO tribe_members (tribe_id, user_id) SELECT $1, id FROM created`,
    [tribe.id, count, server.clock.now()],
  );
}

describe('the limit on Tribes', () => {
  it('is 3 for a free user, also when joins and creations race', async () => {
    const [owner, user] = [await server.signUp(), await server.signUp()];
    const tribes = await Promise.all(runConcurrently(3, () => createTribe(owner)));
    const errorCodes = await listErrorCodes([
      ...tribes.map((tribe) => joinTribe(user, tribe)),
      ...runConcurrently(2, () => createTribe(user)),
    ]);
    assert.deepEqual(errorCodes, ['limit_reached', 'limit_reached']);
  });

  it('is 20 for a premium member', async () => {
    const user = await server.signUp();
    await server.grantProduct(user, 'premium');
    const errorCodes = await listErrorCodes(runConcurrently(21, () => createTribe(user)));
    assert.deepEqual(errorCodes, ['limit_reached']);
  });

  it('no longer counts a Tribe that the user has left', async () => {
    const user = await server.signUp();
    const [tribe] = await Promise.all(runConcurrently(3, () => createTribe(user)));
    await user.post(`/tribes/${tribe.id}/leave`);
    await assert.doesNotReject(createTribe(user));
  });

  it('keeps the memberships of an expired Premium plan, and refuses more', async () => {
    const user = await server.signUp();
    await server.grantProduct(user, 'premium', 1);
    await Promise.all(runConcurrently(4, () => createTribe(user)));
    await server.advanceTime(2 * DAY_MS);
    await assert.rejects(createTribe(user), { code: 'limit_reached' });
    assert.equal((await user.get('/tribes')).items.length, 4);
  });
});

describe('the limit of 100 members', () => {
  it('admits one of three users who join a Tribe of 99 at once', async () => {
    const tribe = await createTribe(await server.signUp());
    await insertAnonymousMembers(tribe, 98);
    const users = await Promise.all(runConcurrently(3, () => server.signUp()));
    const errorCodes = await listErrorCodes(users.map((user) => joinTribe(user, tribe)));
    assert.deepEqual(errorCodes, ['conflict', 'conflict']);
  });
});
