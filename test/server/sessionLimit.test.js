import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { signUpUsers } from '../support/signUp.js';
import { createFrozenClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ clock: createFrozenClock() });
after(() => server.close());

let freeUser;
let premiumUser;

beforeEach(async () => {
  [freeUser, premiumUser] = await signUpUsers(server, 2);
  await server.grantProduct(premiumUser, 'premium');
});

const createLobby = (user) => user.post('/sessions', { kind: 'friends', source: 'feed' });
const startLobby = (user, { id }) => user.post(`/sessions/${id}/start`);

function openLobbies(lobbyCount, host, friend) {
  return Promise.all(
    Array.from({ length: lobbyCount }, async () => {
      const { code } = await createLobby(host);
      return friend.post('/sessions/join', { code });
    }),
  );
}

describe('the free limit', () => {
  it('does not count lobbies that have not started', async () => {
    const lobbies = await openLobbies(6, freeUser, premiumUser);
    assert.equal((await startLobby(freeUser, lobbies[5])).state, 'active');
  });

  it('allows five of six concurrent starts', async () => {
    const lobbies = await openLobbies(6, freeUser, premiumUser);
    const outcomes = await Promise.allSettled(lobbies.map((lobby) => startLobby(freeUser, lobby)));
    assert.deepEqual(
      outcomes.flatMap((outcome) => outcome.reason?.code ?? []),
      ['limit_reached'],
    );
  });

  it('tells a host which participant has reached it', async () => {
    const [lastLobby, ...lobbies] = await openLobbies(6, premiumUser, freeUser);
    for (const lobby of lobbies) await startLobby(premiumUser, lobby);
    const nextFreeAt = new Date(server.clock.now().getTime() + DAY_MS).toISOString();
    await assert.rejects(startLobby(premiumUser, lastLobby), {
      message: /Someone here has had their 5 free sessions/,
      details: { userId: freeUser.id, nextFreeAt },
    });
  });
});

describe('after five sessions that started an hour after their lobbies opened', () => {
  beforeEach(async () => {
    const lobbies = await openLobbies(5, freeUser, premiumUser);
    server.clock.advance(HOUR_MS);
    for (const lobby of lobbies) await startLobby(freeUser, lobby);
  });

  it('a join is refused with the time until the next free session', async () => {
    server.clock.advance(30 * MINUTE_MS);
    const { code } = await createLobby(premiumUser);
    await assert.rejects(freeUser.post('/sessions/join', { code }), {
      code: 'limit_reached',
      message: /23 h 30 min/,
    });
  });

  it('a new lobby is refused until 24 hours after the first start', async () => {
    server.clock.advance(DAY_MS - MINUTE_MS);
    await assert.rejects(createLobby(freeUser), { code: 'limit_reached' });
    server.clock.advance(MINUTE_MS);
    assert.equal((await createLobby(freeUser)).state, 'lobby');
  });

  it('a Premium member can open another', async () => {
    assert.equal((await createLobby(premiumUser)).state, 'lobby');
  });
});
