import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { insertBlock } from '../../server/blocks/queries.js';
import { joinAsPlayer, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const NOT_FOUND = { code: 'not_found', message: 'Session not found' };

const server = await startTestServer();
after(() => server.close());

let host;
let guest;
let outsider;

beforeEach(async () => {
  [host, guest, outsider] = await signUpUsers(server, 3);
});

const createLobby = (user, setup) =>
  user.post('/sessions', { kind: 'friends', source: 'feed', ...setup });
const joinByCode = (user, code) => user.post('/sessions/join', { code });
const listInvitations = async (user) => (await user.get('/session-invitations')).items;

describe('creating a session', () => {
  it('makes the creator host of a lobby without a deck', async () => {
    const { state, hostId, participants, filmIds, results } = await createLobby(host);
    assert.deepEqual(
      [state, hostId, getIds(participants), filmIds, results],
      ['lobby', host.id, [host.id], [], null],
    );
  });

  for (const setup of [
    { source: 'genre' },
    { kind: 'enemies' },
    { maxRuntime: 1e12 },
    { maxRating: 'XXX' },
    { inviteeIds: ['abc'] },
    { inviteeIds: ['1', '2', '3', '4', '5', '6', '7', '8'] },
  ]) {
    it(`refuses ${JSON.stringify(setup)}`, async () => {
      await assert.rejects(createLobby(host, setup), { status: 400 });
    });
  }
});

describe('joining', () => {
  it('tells the room, with a higher version', async () => {
    const { session, players } = await openLobby([host]);
    await joinAsPlayer(guest, `http://example.com/join/${session.code.toLowerCase()}`);
    const event = await players[0].socket.waitForEvent('sessionChanged');
    assert.deepEqual(getIds(event.session.participants), [host.id, guest.id]);
    assert.ok(event.session.version > players[0].joinedSession.version);
  });

  for (const code of ['ZZZZZZ', 'no', '\0']) {
    it(`does not find the code ${JSON.stringify(code)}`, async () => {
      await assert.rejects(joinAsPlayer(guest, code), NOT_FOUND);
    });
  }

  it('does not find a room with someone whom the joiner has blocked', async () => {
    const { session } = await openLobby([host, guest]);
    await insertBlock(server.db, outsider.id, guest.id);
    await assert.rejects(joinByCode(outsider, session.code), NOT_FOUND);
  });

  it('does not find a room again after leaving it and being blocked', async () => {
    const { session, players } = await startSession([host, guest]);
    await players[1].socket.request({ type: 'leave' });
    await host.put(`/blocks/${guest.id}`);
    await assert.rejects(joinByCode(guest, session.code), NOT_FOUND);
  });

  it('does not find a room with someone who has blocked the joiner', async () => {
    const { session } = await openLobby([host, guest]);
    await insertBlock(server.db, guest.id, outsider.id);
    await assert.rejects(joinByCode(outsider, session.code), NOT_FOUND);
  });

  it('says that a room of eight is full', async () => {
    const { session } = await openLobby(await signUpUsers(server, 8));
    await assert.rejects(joinByCode(outsider, session.code), { code: 'session_full' });
  });

  it('says that a session has finished', async () => {
    const { session, players } = await startSession([host, guest]);
    await players[0].endSession();
    await assert.rejects(joinByCode(outsider, session.code), { code: 'session_finished' });
  });

  it('puts a late friend at the first card of the same deck', async () => {
    const { session } = await startSession([host, guest]);
    const { joinedSession } = await joinAsPlayer(outsider, session.code);
    assert.deepEqual([getIds(joinedSession.films), joinedSession.myVotes], [session.filmIds, {}]);
  });
});

describe('eight people behind one network address', () => {
  it('can each mistype the code twice, join and play', async () => {
    const users = await signUpUsers(server, 8);
    for (const user of [...users, ...users]) {
      await assert.rejects(joinByCode(user, 'ZZZZZZ'), NOT_FOUND);
    }
    const { players, filmIds } = await startSession(users);
    await Promise.all(players.map((player) => player.voteOnAll(filmIds, 'love')));
    assert.equal((await players[0].getSession()).state, 'finished');
  });
});

describe('after ten wrong codes', () => {
  beforeEach(async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await assert.rejects(joinByCode(guest, 'ZZZZZZ'), NOT_FOUND);
    }
  });

  it('a right code is refused too', async () => {
    const { code } = await createLobby(host);
    await assert.rejects(joinAsPlayer(guest, code), { code: 'rate_limited' });
  });

  it("the user's own room still opens", async () => {
    const { id, code } = await createLobby(guest);
    assert.equal((await joinByCode(guest, code)).id, id);
  });
});

describe('leaving a lobby', () => {
  it('hands it to the earliest to have joined', async () => {
    const { players } = await openLobby([host, outsider, guest]);
    await players[0].socket.request({ type: 'leave' });
    const { hostId, participants } = await players[1].getSession();
    assert.deepEqual([hostId, getIds(participants)], [outsider.id, [outsider.id, guest.id]]);
  });

  it('closes it when nobody is left', async () => {
    const { session, players } = await openLobby([host]);
    await players[0].socket.request({ type: 'leave' });
    await assert.rejects(joinByCode(guest, session.code), NOT_FOUND);
  });
});

describe('the expiry of a lobby', () => {
  it('comes after two untouched hours, and is sent to the room', async () => {
    const { session, players } = await openLobby([host]);
    await server.advanceTime(2 * HOUR_MS);
    await players[0].socket.waitForEvent(
      'sessionChanged',
      (pushed) => pushed.session.state === 'expired',
    );
    await assert.rejects(joinByCode(guest, session.code), NOT_FOUND);
  });

  it('holds before the job has run', async () => {
    const { code } = await createLobby(host);
    server.clock.advance(2 * HOUR_MS);
    await assert.rejects(joinByCode(guest, code), NOT_FOUND);
  });

  it('is put off by a join', async () => {
    const { id, code } = await createLobby(host);
    await server.advanceTime(110 * MINUTE_MS);
    await joinByCode(guest, code);
    await server.advanceTime(110 * MINUTE_MS);
    assert.equal((await host.get(`/sessions/${id}`)).state, 'lobby');
  });
});

describe('starting', () => {
  it('sends everyone the same 20 films', async () => {
    const { players, filmIds } = await startSession([host, guest]);
    const isActive = (event) => event.session.state === 'active';
    const event = await players[1].socket.waitForEvent('sessionChanged', isActive);
    assert.equal(new Set(filmIds).size, 20);
    assert.deepEqual(getIds(event.session.films), filmIds);
  });

  it('needs two people', async () => {
    await assert.rejects(startSession([host]), { status: 409 });
  });

  it('is for the host only', async () => {
    const { session } = await openLobby([host, guest]);
    await assert.rejects(guest.post(`/sessions/${session.id}/start`), { status: 403 });
  });

  it('changes nothing the second time', async () => {
    const { session } = await startSession([host, guest]);
    assert.deepEqual(await host.post(`/sessions/${session.id}/start`), session);
  });

  it('keeps to the limits on running time and certificate', async () => {
    const { session } = await startSession([host, guest], { maxRuntime: 110, maxRating: 'PG' });
    const isWithinLimits = ({ runtime, rating }) => runtime <= 110 && ['G', 'PG'].includes(rating);
    assert.equal(session.films.filter(isWithinLimits).length, 20);
  });

  it('is refused when no film fits the limits', async () => {
    await assert.rejects(startSession([host, guest], { maxRuntime: 1 }), /wider limits/);
  });

  it('calls back a participant who is elsewhere in the app', async () => {
    const { session, players } = await openLobby([host, guest]);
    await players[1].socket.request({ type: 'away' });
    await host.post(`/sessions/${session.id}/start`);
    assert.equal((await players[1].socket.waitForEvent('sessionStarted')).sessionId, session.id);
  });
});

describe('an invitation', () => {
  it('is pushed to the invitee and waits in their list', async () => {
    const socket = await guest.openSocket();
    const { code } = await createLobby(host, { inviteeIds: [guest.id] });
    const { invitation } = await socket.waitForEvent('sessionInvitation');
    assert.deepEqual([invitation.code, invitation.inviter.handle], [code, host.handle]);
    assert.deepEqual(await listInvitations(guest), [invitation]);
  });

  it('leaves the list once accepted', async () => {
    const { code } = await createLobby(host, { inviteeIds: [guest.id] });
    await joinByCode(guest, code);
    assert.deepEqual(await listInvitations(guest), []);
  });

  it('leaves the list when the host cancels', async () => {
    const { id } = await createLobby(host, { inviteeIds: [guest.id] });
    await host.post(`/sessions/${id}/end`);
    assert.deepEqual(await listInvitations(guest), []);
  });

  it('shows as declined in the lobby', async () => {
    const { id } = await createLobby(host, { inviteeIds: [guest.id] });
    await guest.delete(`/session-invitations/${id}`);
    assert.equal((await host.get(`/sessions/${id}`)).invitees[0].declined, true);
  });

  it('can be sent from the lobby by any participant', async () => {
    const { session } = await openLobby([host, guest]);
    await guest.post(`/sessions/${session.id}/invitations`, { inviteeIds: [outsider.id] });
    assert.equal((await listInvitations(outsider))[0].inviter.id, guest.id);
  });

  it('is not sent across a block', async () => {
    await insertBlock(server.db, guest.id, host.id);
    const { invitees } = await createLobby(host, { inviteeIds: [guest.id] });
    assert.deepEqual([invitees, await listInvitations(guest)], [[], []]);
  });
});

describe('the free limit', () => {
  const createLobbies = (count) => Array.from({ length: count }, () => createLobby(host));

  it('allows five of six concurrent sessions', async () => {
    const outcomes = await Promise.allSettled(createLobbies(6));
    assert.equal(outcomes.filter((outcome) => outcome.status === 'fulfilled').length, 5);
  });

  it('refuses a sixth join, and says when the next session is free', async () => {
    await Promise.all(createLobbies(5));
    server.clock.advance(30 * MINUTE_MS);
    const { code } = await createLobby(guest);
    await assert.rejects(joinByCode(host, code), { code: 'limit_reached', message: /23 h 30 min/ });
  });

  it('does not count a cancelled lobby', async () => {
    const [lobby] = await Promise.all(createLobbies(5));
    await host.post(`/sessions/${lobby.id}/end`);
    assert.equal((await createLobby(host)).state, 'lobby');
  });

  it('does not count a lobby that the user left', async () => {
    await Promise.all(createLobbies(4));
    const { players } = await openLobby([guest, host]);
    await players[1].socket.request({ type: 'leave' });
    assert.equal((await createLobby(host)).state, 'lobby');
  });

  it('counts a played session for 24 hours', async () => {
    for (let count = 0; count < 5; count += 1) await startSession([host, guest]);
    server.clock.advance(DAY_MS - HOUR_MS);
    await assert.rejects(createLobby(host), { code: 'limit_reached' });
    server.clock.advance(HOUR_MS);
    assert.equal((await createLobby(host)).state, 'lobby');
  });

  it('does not apply to Premium', async () => {
    await server.grantProduct(host, 'premium');
    assert.equal((await Promise.all(createLobbies(6))).length, 6);
  });
});
