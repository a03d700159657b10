import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { linkPartners } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, inviteToTribe } from '../support/tribes.js';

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

describe('after a declined Tribe invitation', () => {
  let tribe;

  beforeEach(async () => {
    tribe = await createTribe(inviter);
    await inviteToTribe(inviter, tribe, [invitee]);
    await invitee.post(`/tribes/${tribe.id}/decline`);
  });

  it('the same Tribe cannot invite again within a week', async () => {
    server.clock.advance(6 * DAY_MS);
    await assert.rejects(inviteToTribe(inviter, tribe, [invitee]), { message: /has declined/ });
  });

  it('the same Tribe can invite again after a week', async () => {
    server.clock.advance(7 * DAY_MS);
    await inviteToTribe(inviter, tribe, [invitee]);
    assert.equal((await invitee.get(`/tribes/${tribe.id}`)).isInvited, true);
  });

  it('a stranger cannot invite to another Tribe', async () => {
    const otherTribe = await createTribe(inviter);
    await assert.rejects(inviteToTribe(inviter, otherTribe, [invitee]), { status: 429 });
  });

  it('the same person can still invite to a session', async () => {
    await inviteToNewSession();
    assert.equal(await countSessionInvitations(), 1);
  });
});

describe("a stranger's Tribe invitations", () => {
  async function inviteToTemporaryTribe() {
    const tribe = await createTribe(inviter);
    await inviteToTribe(inviter, tribe, [invitee]);
    await inviter.post(`/tribes/${tribe.id}/leave`);
  }

  it('stop at three, also when each Tribe is deleted', async () => {
    for (let count = 0; count < 3; count += 1) await inviteToTemporaryTribe();
    await assert.rejects(inviteToTemporaryTribe(), { status: 429 });
  });

  it('count a repeated request once', async () => {
    const tribe = await createTribe(inviter);
    for (let count = 0; count < 4; count += 1) await inviteToTribe(inviter, tribe, [invitee]);
    await assert.doesNotReject(inviteToTemporaryTribe());
  });
});
