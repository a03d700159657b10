import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { requestRescoring } from '../../server/matches/rescoringQueries.js';
import { createLogger } from '../../server/platform/logger.js';
import { refuseWrites } from '../support/failingWrites.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ logger: createLogger('silent') });
after(() => server.close());

async function listQueuedUserIds() {
  const { rows } = await server.db.query('SELECT DISTINCT user_id FROM rescoring_requests');
  return rows.map((row) => row.user_id);
}

describe('a user whose rescoring fails', () => {
  let failingUser;
  let allowWrites;

  beforeEach(async () => {
    const users = await signUpUsers(server, 2);
    [failingUser] = users;
    await server.runJobs();
    allowWrites = await refuseWrites(server.db, 'match_states', `user_id = ${failingUser.id}`);
    await requestRescoring(
      server.db,
      users.map((user) => user.id),
    );
    await server.runJobs();
  });

  afterEach(async () => {
    await allowWrites();
    await server.advanceTime(MINUTE_MS);
  });

  it('does not block the users behind them', async () => {
    assert.deepEqual(await listQueuedUserIds(), [failingUser.id]);
  });

  it('is tried again after a minute', async () => {
    await allowWrites();
    await server.advanceTime(MINUTE_MS);
    assert.deepEqual(await listQueuedUserIds(), []);
  });
});
