import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { seedDemoEvenings } from '../../dev/server/demoEvenings.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import { listSharedFilmIds, listViewings } from '../support/viewings.js';

const server = await startTestServer();
after(() => server.close());

const [user, friend] = await signUpUsers(server, 2);
await seedDemoEvenings(server.clock, [[user, friend]]);

describe('the demo evenings', () => {
  it('leave one "How was it?" open', async () => {
    assert.deepEqual(
      (await listViewings(user)).map((viewing) => viewing.hasEnded),
      [true],
    );
  });

  it('leave six films on the shelf', async () => {
    assert.equal((await listSharedFilmIds('wanted', user, friend)).length, 6);
  });

  it('leave two films watched together', async () => {
    assert.equal((await listSharedFilmIds('watched', user, friend)).length, 2);
  });
});
