// What one account may ask of the server, and that it cannot hold up another.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { MAX_MESSAGES_PER_HOUR } from '../../rules/chat.js';
import { MAX_SWIPES_PER_DAY, MAX_SWIPES_PER_REQUEST } from '../../rules/swipes.js';
import { runTransaction } from '../../server/database/pool.js';
import { MAX_CONCURRENT_REQUESTS } from '../../server/http/accountLimits.js';
import { lockSwipeLog } from '../../server/swipes/eventQueries.js';
import { buildSwipe } from '../support/apiClient.js';
import { openDirectThread, sendMessage } from '../support/chat.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const BATCH_COUNT = 40;

const server = await startTestServer();
after(() => server.close());
const filmIds = await server.listFilmIds(MAX_SWIPES_PER_REQUEST);

function sendConcurrentBatches(user, batchFilmIds = [filmIds[0]]) {
  const sendBatch = () => user.swipeFilms(batchFilmIds, 'love');
  return Promise.all(Array.from({ length: BATCH_COUNT }, sendBatch));
}

async function countLockWaiters() {
  const { rowCount } = await server.db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'`,
  );
  return rowCount;
}

/** Blocks the user's swipes that `sendRequests()` sends, and returns the result of `inspect()`. */
async function runWhileSwipesBlock(user, sendRequests, inspect) {
  let requests;
  const result = await runTransaction(server.db, async (db) => {
    await lockSwipeLog(db, user.id);
    requests = sendRequests(user);
    await waitUntil(countLockWaiters, 'a batch that waits for the lock');
    return inspect();
  });
  await requests;
  return result;
}

describe("one account's concurrent swipe batches", () => {
  it('are all stored', async () => {
    const user = await server.signUp();
    await sendConcurrentBatches(user, filmIds);
    const { rowCount } = await server.db.query('SELECT FROM swipe_events WHERE user_id = $1', [
      user.id,
    ]);
    assert.equal(rowCount, 8000);
  });

  it("hold one database connection, and let another account's swipe pass", async () => {
    const [user, otherUser] = await signUpUsers(server, 2);
    const connectionCount = await runWhileSwipesBlock(user, sendConcurrentBatches, async () => {
      await otherUser.swipeFilms([filmIds[0]], 'hate');
      return countLockWaiters();
    });
    assert.equal(connectionCount, 1);
  });

  it("do not block the account's later requests once they are aborted", async () => {
    const user = await server.signUp();
    const controller = new AbortController();
    const sendBatch = () =>
      fetch(`${server.url}/swipes`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${user.token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ swipes: [buildSwipe(filmIds[0], 'love')] }),
        signal: controller.signal,
      });
    await runWhileSwipesBlock(
      user,
      () => Promise.allSettled(Array.from({ length: 3 * MAX_CONCURRENT_REQUESTS }, sendBatch)),
      () => controller.abort(),
    );
    assert.equal((await user.get('/me')).id, user.id);
  });
});

describe('limits by count', () => {
  it('refuses a whole batch past 50,000 swipes a day, and says when to send it again', async () => {
    const user = await server.signUp();
    // Invalid entries count too, and are quicker to handle.
    const swipes = filmIds.map((filmId) => buildSwipe(filmId, 'invalid'));
    for (let count = 0; count < MAX_SWIPES_PER_DAY; count += swipes.length) {
      await user.post('/swipes', { swipes });
    }
    await assert.rejects(user.swipeFilms([filmIds[0]], 'love'), {
      status: 429,
      message: 'Too many tries. Try again in 24 h.',
    });
  });

  it('refuses a message past 1,000 an hour', async () => {
    const [user, otherUser] = await signUpUsers(server, 2);
    const threadId = await openDirectThread(server, user, otherUser);
    // The socket's own limit on frames would stretch these over 15 seconds.
    const { frames } = server.features.find((feature) => feature.frames?.message);
    for (let count = 0; count < MAX_MESSAGES_PER_HOUR; count += 1) {
      await frames.message({ userId: user.id }, { threadId, text: 'Hello' });
    }
    await assert.rejects(sendMessage(user, threadId, 'One more'), { code: 'rate_limited' });
  });
});
