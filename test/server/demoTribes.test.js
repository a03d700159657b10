import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { seedDemoTribes } from '../../dev/server/demoTribes.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const testUsers = await signUpUsers(server, 4);
await seedDemoTribes({ testUsers, people: await signUpUsers(server, 24) });

describe('the demo Tribes', () => {
  it('give each test login one Tribe with an upcoming watch party', async () => {
    for (const user of testUsers) {
      const { items: tribes } = await user.get('/tribes');
      const { items: parties } = await user.get(`/tribes/${tribes[0].id}/parties`);
      assert.deepEqual([tribes.length, parties.length], [1, 1]);
    }
  });

  it('give each test login an unread direct chat and an unread Tribe chat', async () => {
    for (const user of testUsers) assert.deepEqual(await user.get('/threads/unread'), { count: 2 });
  });
});
