import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { HOUR_MS } from '../../rules/time.js';
import { linkPartners } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let inviter;
let invitee;

beforeEach(async () => {
  [inviter, invitee] = await signUpUsers(server, 2);
});

const inviteToNewSession = () => inviter.post('/sessions', { inviteeIds: [invitee.id] });
const countSessionInvitations = async () =>
  (await invitee.get('/session-invitations')).items.length;

async function declineNewSession() {
  const session = await inviteToNewSession();
  await invitee.delete(`/session-invitations/${session.id}`);
  return session;
}

describe('after a declined session invitation', () => {
  it('the same session cannot invite again', async () => {
    await insertSharedSession(server, [inviter, invitee]);
    const { id } = await declineNewSession();
    await inviter.post(`/sessions/${id}/invitations`, { inviteeIds: [invitee.id] });
    assert.equal(await countSessionInvitations(), 0);
  });

  it('a stranger cannot invite to another session', async () => {
    await declineNewSession();
    await inviteToNewSession();
    assert.equal(await countSessionInvitations(), 0);
  });

  it('a stranger can invite again 12 hours later', async () => {
    await declineNewSession();
    server.clock.advance(12 * HOUR_MS);
    await inviteToNewSession();
    assert.equal(await countSessionInvitations(), 1);
  });

  it('someone from an earlier session can invite to another', async () => {
    await insertSharedSession(server, [inviter, invitee]);
    await declineNewSession();
    await inviteToNewSession();
    assert.equal(await countSessionInvitations(), 1);
  });

  it('a partner can invite to another session', async () => {
    await linkPartners(server, inviter, invitee);
    await declineNewSession();
    await inviteToNewSession();
    assert.equal(await countSessionInvitations(), 1);
  });

  it('the invitee can still join by code', async () => {
    const { code } = await declineNewSession();
    const { participants } = await invitee.post('/sessions/join', { code });
    assert.equal(participants.length, 2);
  });
});

describe("a stranger's session invitations", () => {
  it('stop at three, also when they are concurrent', async () => {
    await Promise.all(Array.from({ length: 5 }, inviteToNewSession));
    assert.equal(await countSessionInvitations(), 3);
  });
});
