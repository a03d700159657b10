import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { seedDemoTakes } from '../../dev/server/demoTakes.js';
import { signUpUsers } from '../support/signUp.js';
import { signUpModerator } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

await seedDemoTakes(await signUpUsers(server, 4));
const moderator = await signUpModerator(server);

describe('the demo takes', () => {
  it('fill Most debated', async () => {
    assert.equal((await moderator.get('/vault/most-debated')).items.length, 5);
  });

  it('leave one report in the queue', async () => {
    assert.equal((await moderator.get('/moderation/queue')).items.length, 1);
  });
});
