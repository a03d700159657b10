// The app's swipe queue against the real server.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import * as fc from 'fast-check';
import { AppError } from '../../rules/errors.js';
import { FILM_ACTIONS } from '../../rules/swipes.js';
import { issueToken, revokeTokens } from '../../server/accounts/tokens.js';
import { createApiClient } from '../../src/api/client.js';
import { createSwipeQueue } from '../../src/services/swipeQueue.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const FILM_COUNT = 4;

const server = await startTestServer();
after(() => server.close());
const filmIds = await server.listFilmIds(FILM_COUNT);

function createMemoryStorage() {
  const values = new Map();
  return {
    values,
    getAllKeys: async () => [...values.keys()].sort(),
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    setItem: async (key, value) => values.set(key, value),
  };
}

const NETWORK_BEHAVIOURS = {
  working: (send) => send(),
  offline: () => Promise.reject(new AppError('offline')),
  lostReply: (send) => send().then(() => Promise.reject(new AppError('timeout'))),
  serverError: () => Promise.reject(new AppError('internal')),
  rateLimited: () => Promise.reject(new AppError('rate_limited')),
  captivePortal: async () => '<html>Welcome to the hotel</html>',
};

/** A phone: its storage outlasts the app, and its network can be made to fail. */
function createDevice(user) {
  const device = { storage: createMemoryStorage(), network: 'working', token: user.token };

  device.restart = () => {
    device.queue?.stop();
    const client = createApiClient({
      serverUrl: server.url,
      token: device.token,
      onUnauthorized() {},
    });
    const post = (...request) => NETWORK_BEHAVIOURS[device.network](() => client.post(...request));
    device.queue = createSwipeQueue({
      api: { post },
      storage: device.storage,
      userId: user.id,
      onSent() {},
    });
    device.queue.start();
  };

  device.signInAgain = async () => {
    device.token = await issueToken(server.db, user.id, server.clock.now());
    device.restart();
  };

  device.restart();
  return device;
}

/** The plain statement of the outcome: what the swipes that were not undone leave behind. */
function getExpectedState(swipes, filmId) {
  const actions = swipes.filter((swipe) => swipe.filmId === filmId).map((swipe) => swipe.action);
  const findLastOf = (...names) => actions.findLast((action) => names.includes(action));
  const lastVerdict = findLastOf('love', 'hate', 'skip', 'clear') ?? 'clear';
  const myVerdict = lastVerdict === 'clear' ? null : lastVerdict;
  return {
    myVerdict,
    isSaved: findLastOf('save', 'unsave') === 'save',
    isSeen: (findLastOf('love', 'hate', 'seen', 'unseen') ?? 'unseen') !== 'unseen',
    addedLoves: Number(myVerdict === 'love'),
    addedHates: Number(myVerdict === 'hate'),
  };
}

const swipeStep = fc.record({
  type: fc.constant('swipe'),
  filmId: fc.constantFrom(...filmIds),
  action: fc.constantFrom(...FILM_ACTIONS),
});
const networkStep = fc.record({
  type: fc.constant('network'),
  network: fc.constantFrom(...Object.keys(NETWORK_BEHAVIOURS)),
});
const otherStep = fc.record({
  type: fc.constantFrom('undo', 'undo', 'flush', 'flush', 'restart', 'revokeToken', 'signIn'),
});
const stepsArbitrary = fc.array(fc.oneof(swipeStep, swipeStep, networkStep, otherStep, otherStep), {
  minLength: 20,
  maxLength: 50,
});

async function runStep({ type, ...step }, { device, user, liveSwipes }) {
  if (type === 'swipe') {
    liveSwipes.push({ id: randomUUID(), ...step });
    device.queue.add(liveSwipes.at(-1));
  } else if (type === 'undo' && liveSwipes.length > 0) {
    const { id, filmId } = liveSwipes.pop();
    device.queue.add({ id: randomUUID(), filmId, action: 'undo', undoes: id });
  } else if (type === 'network') {
    device.network = step.network;
  } else if (type === 'flush') {
    await device.queue.flushInBackground();
  } else if (type === 'restart') {
    device.restart();
  } else if (type === 'revokeToken') {
    await revokeTokens(server.db, user.id);
  } else if (type === 'signIn') {
    await device.signInAgain();
  }
}

function fetchDetails(token) {
  const client = createApiClient({ serverUrl: server.url, token });
  return Promise.all(filmIds.map((filmId) => client.get(`/films/${filmId}`)));
}

describe('the swipe queue', () => {
  it('loses nothing and counts nothing twice, whatever fails', async (t) => {
    t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
      const user = await server.signUp();
      const detailsBefore = await fetchDetails(user.token);
      const device = createDevice(user);
      const liveSwipes = [];

      for (const step of steps) {
        t.mock.timers.tick(10);
        await runStep(step, { device, user, liveSwipes });
      }
      device.network = 'working';
      await device.signInAgain();
      await device.queue.flush();

      const actual = (await fetchDetails(device.token)).map((detail, index) => ({
        myVerdict: detail.myVerdict,
        isSaved: detail.isSaved,
        isSeen: detail.isSeen,
        addedLoves: detail.loves - detailsBefore[index].loves,
        addedHates: detail.hates - detailsBefore[index].hates,
      }));
      assert.deepEqual(
        actual,
        filmIds.map((filmId) => getExpectedState(liveSwipes, filmId)),
      );
      assert.equal(device.storage.values.size, 0);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('sends a backlog that is longer than one request may be', async () => {
    const user = await server.signUp();
    const device = createDevice(user);
    for (const filmId of await server.listFilmIds(450)) {
      device.queue.add({ id: randomUUID(), filmId, action: 'love' });
    }
    await device.queue.flush();
    assert.equal((await user.get('/matches')).verdictCount, 450);
  });

  it('is not held up by an entry that the server refuses', async () => {
    const user = await server.signUp();
    const device = createDevice(user);
    device.queue.add({ id: randomUUID(), filmId: 'no-such-film', action: 'love' });
    device.queue.add({ id: randomUUID(), filmId: filmIds[0], action: 'hate' });
    await device.queue.flush();
    assert.equal((await user.get(`/films/${filmIds[0]}`)).myVerdict, 'hate');
    assert.equal(device.storage.values.size, 0);
  });

  it('sends from memory when storage fails', async (t) => {
    const user = await server.signUp();
    const device = createDevice(user);
    await device.queue.flush();
    t.mock.method(console, 'warn', () => {});
    for (const method of ['getAllKeys', 'setItem', 'multiRemove']) {
      t.mock.method(device.storage, method, () => Promise.reject(new Error('The disk is full.')));
    }
    device.queue.add({ id: randomUUID(), filmId: filmIds[0], action: 'love' });
    await device.queue.flush();
    assert.equal((await user.get(`/films/${filmIds[0]}`)).myVerdict, 'love');
  });

  it('retries by itself after a failure', async () => {
    const user = await server.signUp();
    const device = createDevice(user);
    device.network = 'serverError';
    device.queue.add({ id: randomUUID(), filmId: filmIds[0], action: 'love' });
    await assert.rejects(device.queue.flush(), { code: 'internal' });
    device.network = 'working';
    await waitUntil(() => device.storage.values.size === 0, 'an empty queue');
    assert.equal((await user.get(`/films/${filmIds[0]}`)).myVerdict, 'love');
  });
});
