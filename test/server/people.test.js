import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { linkPartners, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

describe('profiles', () => {
  it('are found by handle in any letter case', async () => {
    const [viewer, person] = await signUpUsers(server, 2);
    assert.equal((await viewer.get(`/handles/${person.handle.toUpperCase()}`)).id, person.id);
  });

  it('never contain the email address', async () => {
    const [viewer, person] = await signUpUsers(server, 2);
    assert.doesNotMatch(JSON.stringify(await viewer.get(`/handles/${person.handle}`)), /@/);
  });

  it('are hidden from someone who is blocked', async () => {
    const [viewer, person] = await signUpUsers(server, 2);
    await person.put(`/blocks/${viewer.id}`);
    await assert.rejects(viewer.get(`/handles/${person.handle}`), { status: 404 });
  });
});

describe('GET /contacts', () => {
  it('lists the partner before people from sessions, and no stranger', async () => {
    const [viewer, friend, partner] = await signUpUsers(server, 3);
    await startSession([viewer, friend]);
    await linkPartners(server, viewer, partner);
    const { items } = await viewer.get('/contacts');
    assert.deepEqual(
      items.map(({ user, relation }) => [user.id, relation]),
      [
        [partner.id, 'partner'],
        [friend.id, 'session'],
      ],
    );
  });
});
