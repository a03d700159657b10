import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, it } from 'node:test';
import { MAX_PARTICIPANTS } from '../../rules/sessions.js';
import { DAY_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { createGuest, joinAsGuest, openGuestLobby, startGuestSession } from '../support/guests.js';
import { joinAsPlayer, linkPartners } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const visitor = createApiClient(server.url);
let session;
let host;
let guest;

const listNames = (users) => users.map(({ handle, name }) => handle ?? name);

async function prepareLobby() {
  ({ session, host, guest } = await openGuestLobby(server));
}

async function prepareResults() {
  ({ session, host, guest } = await startGuestSession(server));
  await guest.voteOnAll(session.filmIds, 'love');
  await host.voteOnAll(session.filmIds, 'love');
}

describe('becoming a guest', () => {
  beforeEach(prepareLobby);

  it('starts from an invitation that names only the host', async () => {
    assert.deepEqual(await visitor.get(`/guest-invitation?code=${session.code.toLowerCase()}`), {
      code: session.code,
      host: { id: host.id, handle: host.handle, photoUrl: null },
    });
  });

  it('gives a user with a name and no handle', async () => {
    const { isGuest, name, handle } = await guest.get('/me');
    assert.deepEqual({ isGuest, name, handle }, { isGuest: true, name: 'Sam', handle: null });
  });

  it('shows the name to the room', async () => {
    const { participants } = await host.getSession();
    const { isGuest, name, handle } = participants[1];
    assert.deepEqual({ isGuest, name, handle }, { isGuest: true, name: 'Sam', handle: null });
  });

  it('numbers guests who join under one name at the same time', async () => {
    await Promise.all([joinAsGuest(server, session.code), joinAsGuest(server, session.code)]);
    const { participants } = await host.getSession();
    assert.deepEqual(listNames(participants), [host.handle, 'Sam', 'Sam 2', 'Sam 3']);
  });

  it('is refused for an unknown code', async () => {
    await assert.rejects(createGuest(server, 'ZZZZZZ'), { status: 404 });
  });

  it('is refused for a cancelled lobby', async () => {
    await host.endSession();
    await assert.rejects(createGuest(server, session.code), { message: 'Session not found' });
  });

  it('is refused for a couple session', async () => {
    const [buyer, partner] = await signUpUsers(server, 2);
    await linkPartners(server, buyer, partner);
    const { code } = await buyer.post('/sessions', { kind: 'couple' });
    await assert.rejects(createGuest(server, code), { status: 404 });
    await assert.rejects(guest.post('/sessions/join', { code }), { status: 404 });
  });

  it('says that a session is full', async () => {
    for (let count = 2; count < MAX_PARTICIPANTS; count += 1) {
      await joinAsGuest(server, session.code);
    }
    await assert.rejects(createGuest(server, session.code), { status: 404, message: /full/ });
  });

  it('says that a session has finished', async () => {
    await host.startSession();
    await host.endSession();
    await assert.rejects(createGuest(server, session.code), { status: 404, message: /finished/ });
  });
});

describe('a removed guest', () => {
  before(async () => {
    await prepareLobby();
    await host.delete(`/sessions/${session.id}/participants/${guest.id}`);
  });

  it('cannot join again', async () => {
    await assert.rejects(guest.post('/sessions/join', { code: session.code }), { status: 404 });
  });

  it('cannot exchange the token for a new guest', async () => {
    const body = { code: session.code, name: 'Not Sam' };
    await assert.rejects(guest.post('/auth/guest', body), { status: 404 });
  });
});

describe("the host's role", () => {
  beforeEach(prepareLobby);

  it('passes over a guest to a member who joined later', async () => {
    const member = await joinAsPlayer(await server.signUp(), session.code);
    await host.socket.request({ type: 'leave' });
    assert.equal((await guest.getSession()).hostId, member.id);
  });

  it('lets a guest start when no member remains', async () => {
    await joinAsGuest(server, session.code, 'Alex');
    await host.socket.request({ type: 'leave' });
    assert.equal((await guest.startSession()).state, 'active');
  });

  it('returns from a guest to a member who comes back', async () => {
    await host.startSession();
    await host.socket.request({ type: 'leave' });
    assert.equal((await host.post('/sessions/join', { code: session.code })).hostId, host.id);
  });
});

describe('a guest who has loved the same 20 films as the host', () => {
  before(async () => {
    await prepareResults();
    await server.runJobs();
  });

  it("is in no film's count", async () => {
    assert.equal((await host.get(`/films/${session.filmIds[0]}`)).loves, 1);
  });

  it('has no taste profile', async () => {
    const { rowCount } = await server.db.query('SELECT FROM taste_profiles WHERE user_id = $1', [
      guest.id,
    ]);
    assert.equal(rowCount, 0);
  });

  it('keeps the verdicts, which later decks respect', async () => {
    assert.equal((await guest.get(`/films/${session.filmIds[0]}`)).myVerdict, 'love');
  });

  for (const path of ['/matches', '/contacts']) {
    it(`is not in GET ${path}`, async () => {
      assert.deepEqual((await host.get(path)).items, []);
    });
  }

  for (const path of ['/matches', '/people']) {
    it(`has no page under ${path}`, async () => {
      await assert.rejects(host.get(`${path}/${guest.id}`), { status: 404 });
    });
  }

  it('cannot be messaged', async () => {
    await assert.rejects(host.put(`/threads/direct/${guest.id}`), { status: 404 });
  });
});

describe('"20 more"', () => {
  beforeEach(prepareResults);

  it('invites a guest', async () => {
    const { code } = await host.post(`/sessions/${session.id}/next`);
    assert.equal((await guest.socket.waitForEvent('sessionInvitation')).invitation.code, code);
  });

  it('from a guest invites the members under that name', async () => {
    await guest.post(`/sessions/${session.id}/next`);
    const { items } = await host.get('/session-invitations');
    assert.deepEqual(listNames(items.map(({ inviter }) => inviter)), ['Sam']);
  });

  it('from a guest is hosted by the first member to join', async () => {
    await guest.post(`/sessions/${session.id}/next`);
    assert.equal((await host.post(`/sessions/${session.id}/next`)).hostId, host.id);
  });

  it('does not let a stranger invite a guest', async () => {
    const stranger = await server.signUp();
    assert.deepEqual((await stranger.post('/sessions', { inviteeIds: [guest.id] })).invitees, []);
  });
});

describe('the purge of guests', () => {
  beforeEach(prepareResults);

  it('ends the token after 30 days', async () => {
    await server.advanceTime(30 * DAY_MS);
    await assert.rejects(guest.get('/me'), { status: 401 });
  });

  it('counts from the latest session', async () => {
    await server.advanceTime(29 * DAY_MS);
    await guest.post('/sessions/join', { code: (await host.post('/sessions', {})).code });
    await server.advanceTime(29 * DAY_MS);
    assert.equal((await guest.get('/me')).name, 'Sam');
  });

  it("changes nothing in the host's results but the name", async () => {
    const expected = await host.getSession();
    expected.participants[1].name = null;
    await server.advanceTime(30 * DAY_MS);
    assert.deepEqual(await host.getSession(), expected);
  });

  it("removes the guest from the host's viewings", async () => {
    await host.choosePick(session.filmIds[0]);
    await server.advanceTime(30 * DAY_MS);
    assert.deepEqual((await host.get('/viewings')).items[0].companions, []);
  });

  it("changes no film's count", async () => {
    const path = `/films/${session.filmIds[0]}`;
    const { loves } = await host.get(path);
    await server.advanceTime(30 * DAY_MS);
    assert.equal((await host.get(path)).loves, loves);
  });
});
