import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { getDeckSetup, LOBBY_TIMEOUT_MS } from '../../rules/sessions.js';
import { DAY_MS } from '../../rules/time.js';
import { linkPartners } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import { playSession } from '../support/viewings.js';

const SETUP = {
  source: 'genre',
  genre: 'Comedy',
  maxRuntime: 120,
  maxRating: 'R',
  rewatches: true,
};

const server = await startTestServer();
after(() => server.close());

let user;
let friend;
let other;
let session;

const listIds = (users) => users.map(({ id }) => id);
const repeatSession = (caller, sessionId = session.id) =>
  caller.post(`/sessions/${sessionId}/repeat`);
const listGroups = async () => (await user.get('/session-groups')).items;

beforeEach(async () => {
  [user, friend, other] = await signUpUsers(server, 3);
  ({ session } = await playSession([friend, user], SETUP));
});

describe('the recent groups', () => {
  it('give the latest session of each set of people, the latest first', async () => {
    const groupSessionId = await insertSharedSession(server, [user, friend, other]);
    const pairSessionId = await insertSharedSession(server, [user, friend]);
    const sessionIds = (await listGroups()).map((group) => group.sessionId);
    assert.deepEqual(sessionIds, [pairSessionId, groupSessionId]);
  });

  it('have the setup of that session', async () => {
    assert.deepEqual((await listGroups()).map(getDeckSetup), [SETUP]);
  });

  it('leave out someone who has blocked the user', async () => {
    await insertSharedSession(server, [user, friend, other]);
    await friend.put(`/blocks/${user.id}`);
    const groupIds = (await listGroups()).map((group) => listIds(group.companions));
    assert.deepEqual(groupIds, [[other.id]]);
  });
});

describe('repeating a session', () => {
  it('opens a lobby with the same setup', async () => {
    assert.deepEqual(getDeckSetup(await repeatSession(user)), SETUP);
  });

  it('invites the whole group', async () => {
    const sessionId = await insertSharedSession(server, [user, friend, other]);
    const { invitees } = await repeatSession(user, sessionId);
    assert.deepEqual(listIds(invitees).sort(), [friend.id, other.id].sort());
  });

  it('puts two who ask at once in one lobby', async () => {
    const lobbies = await Promise.all([repeatSession(user), repeatSession(friend)]);
    assert.equal(lobbies[0].id, lobbies[1].id);
  });

  it('joins the lobby that "20 more" has opened', async () => {
    const lobby = await friend.post(`/sessions/${session.id}/next`);
    assert.equal((await repeatSession(user)).id, lobby.id);
  });

  it('opens the lobby that "20 more" then joins', async () => {
    const lobby = await repeatSession(user);
    assert.equal((await friend.post(`/sessions/${session.id}/next`)).id, lobby.id);
  });

  it('opens a new lobby once the first has expired', async () => {
    const expiredLobby = await repeatSession(user);
    server.clock.advance(LOBBY_TIMEOUT_MS);
    assert.notEqual((await repeatSession(user)).id, expiredLobby.id);
  });

  it('opens a couple session for partners who have linked since', async () => {
    await linkPartners(server, user, friend);
    assert.equal((await repeatSession(user)).kind, 'couple');
  });

  it('opens a friends session for partners whose pass has run out', async () => {
    await linkPartners(server, user, friend);
    const played = await playSession([user, friend], { kind: 'couple' });
    server.clock.advance(31 * DAY_MS);
    assert.equal((await repeatSession(user, played.session.id)).kind, 'friends');
  });

  it('is refused to someone who was not in it', async () => {
    await assert.rejects(repeatSession(other), { status: 404 });
  });
});
