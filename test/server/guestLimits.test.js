import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { NEW_GUEST_LIMIT } from '../../server/guests/routes.js';
import { ADDRESS_WRONG_CODE_LIMIT } from '../../server/platform/codes.js';
import { createApiClient } from '../support/apiClient.js';
import { createGuest, openGuestLobby } from '../support/guests.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
after(() => server.close());

const visitor = createApiClient(server.url);
const { session, guest } = await openGuestLobby(server);
const { code } = session;

const createGuestFrom = (address) =>
  visitor.post('/auth/guest', { code, name: 'Sam' }, { 'X-Forwarded-For': address });

describe('new guests', () => {
  it('are limited by network address', async () => {
    for (let count = 0; count < NEW_GUEST_LIMIT.limit; count += 1) {
      await createGuestFrom('192.0.2.1');
    }
    await assert.rejects(createGuestFrom('192.0.2.1'), { status: 429 });
  });
});

describe('a network address at its limit of wrong codes', () => {
  before(async () => {
    for (let count = 0; count < ADDRESS_WRONG_CODE_LIMIT.limit; count += 1) {
      await assert.rejects(createGuest(server, 'ZZZZZZ'), { status: 404 });
    }
  });

  for (const [description, tryCode] of Object.entries({
    'create a guest': () => createGuest(server, code),
    'read an invitation': () => visitor.get(`/guest-invitation?code=${code}`),
    'guess as a guest by REST': () => guest.post('/sessions/join', { code: 'ZZZZZZ' }),
    'guess as a guest by socket': () => guest.socket.request({ type: 'join', code: 'ZZZZZZ' }),
  })) {
    it(`cannot ${description}`, () => assert.rejects(tryCode, { code: 'rate_limited' }));
  }

  it('still lets a guest back into their own room', async () => {
    assert.equal((await guest.post('/sessions/join', { code })).id, session.id);
  });

  it('does not affect another address', async () => {
    assert.equal((await createGuestFrom('192.0.2.2')).user.name, 'Sam');
  });
});
