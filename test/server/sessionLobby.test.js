import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { insertBlock } from '../../server/blocks/queries.js';
import { joinAsPlayer, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const NOT_FOUND = { code: 'not_found', message: 'Session not found' };

const server = await startTestServer();
after(() => server.close());

let host;
let friend;
let outsider;

beforeEach(async () => {
  [host, friend, outsider] = await signUpUsers(server, 3);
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
    await joinAsPlayer(friend, `http://example.com/join/${session.code.toLowerCase()}`);
    const event = await players[0].socket.waitForEvent('sessionChanged');
    assert.deepEqual(getIds(event.session.participants), [host.id, friend.id]);
    assert.ok(event.session.version > players[0].joinedSession.version);
  });

  for (const code of ['ZZZZZZ', 'no', '\0']) {
    it(`does not find the code ${JSON.stringify(code)}`, async () => {
      await assert.rejects(joinAsPlayer(friend, code), NOT_FOUND);
    });
  }

  it('does not find a room with someone whom the joiner has blocked', async () => {
    const { session } = await openLobby([host, friend]);
    await insertBlock(server.db, outsider.id, friend.id);
    await assert.rejects(joinByCode(outsider, session.code), NOT_FOUND);
  });

  it('does not find a room again after leaving it and being blocked', async () => {
    const { session, players } = await startSession([host, friend]);
    await players[1].socket.request({ type: 'leave' });
    await host.put(`/blocks/${friend.id}`);
    await assert.rejects(joinByCode(friend, session.code), NOT_FOUND);
  });

  it('does not find a room with someone who has blocked the joiner', async () => {
    const { session } = await openLobby([host, friend]);
    await insertBlock(server.db, friend.id, outsider.id);
    await assert.rejects(joinByCode(outsider, session.code), NOT_FOUND);
  });

  it('says that a room of eight is full', async () => {
    const { session } = await openLobby(await signUpUsers(server, 8));
    await assert.rejects(joinByCode(outsider, session.code), { code: 'session_full' });
  });

  it('says that a session has finished', async () => {
    const { session, players } = await startSession([host, friend]);
    await players[0].endSession();
    await assert.rejects(joinByCode(outsider, session.code), { code: 'session_finished' });
  });

  it('puts a late friend at the first card of the same deck', async () => {
    const { session } = await startSession([host, friend]);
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
      await assert.rejects(joinByCode(friend, 'ZZZZZZ'), NOT_FOUND);
    }
  });

  it('a right code is refused too', async () => {
    const { code } = await createLobby(host);
    await assert.rejects(joinAsPlayer(friend, code), { code: 'rate_limited' });
  });

  it("the user's own room still opens", async () => {
    const { id, code } = await createLobby(friend);
    assert.equal((await joinByCode(friend, code)).id, id);
  });
});

describe('leaving a lobby', () => {
  it('hands it to the earliest to have joined', async () => {
    const { players } = await openLobby([host, outsider, friend]);
    await players[0].socket.request({ type: 'leave' });
    const { hostId, participants } = await players[1].getSession();
    assert.deepEqual([hostId, getIds(participants)], [outsider.id, [outsider.id, friend.id]]);
  });

  it('closes it when nobody is left', async () => {
    const { session, players } = await openLobby([host]);
    await players[0].socket.request({ type: 'leave' });
    await assert.rejects(joinByCode(friend, session.code), NOT_FOUND);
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
    await assert.rejects(joinByCode(friend, session.code), NOT_FOUND);
  });

  it('holds before the job has run', async () => {
    const { code } = await createLobby(host);
    server.clock.advance(2 * HOUR_MS);
    await assert.rejects(joinByCode(friend, code), NOT_FOUND);
  });

  it('is put off by a join', async () => {
    const { id, code } = await createLobby(host);
    await server.advanceTime(110 * MINUTE_MS);
    await joinByCode(friend, code);
    await server.advanceTime(110 * MINUTE_MS);
    assert.equal((await host.get(`/sessions/${id}`)).state, 'lobby');
  });
});

describe('starting', () => {
  it('sends everyone the same 20 films', async () => {
    const { players, filmIds } = await startSession([host, friend]);
    const isActive = (event) => event.session.state === 'active';
    const event = await players[1].socket.waitForEvent('sessionChanged', isActive);
    assert.equal(new Set(filmIds).size, 20);
    assert.deepEqual(getIds(event.session.films), filmIds);
  });

  it('needs two people', async () => {
    await assert.rejects(startSession([host]), { status: 409 });
  });

  it('is for the host only', async () => {
    const { session } = await openLobby([host, friend]);
    await assert.rejects(friend.post(`/sessions/${session.id}/start`), { status: 403 });
  });

  it('changes nothing the second time', async () => {
    const { session } = await startSession([host, friend]);
    assert.deepEqual(await host.post(`/sessions/${session.id}/start`), session);
  });

  it('keeps to the limits on running time and certificate', async () => {
    const { session } = await startSession([host, friend], { maxRuntime: 110, maxRating: 'PG' });
    const isWithinLimits = ({ runtime, rating }) => runtime <= 110 && ['G', 'PG'].includes(rating);
    assert.equal(session.films.filter(isWithinLimits).length, 20);
  });

  it('is refused when no film fits the limits', async () => {
    await assert.rejects(startSession([host, friend], { maxRuntime: 1 }), /wider limits/);
  });

  it('calls back a participant who is elsewhere in the app', async () => {
    const { session, players } = await openLobby([host, friend]);
    await players[1].socket.request({ type: 'away' });
    await host.post(`/sessions/${session.id}/start`);
    assert.equal((await players[1].socket.waitForEvent('sessionStarted')).sessionId, session.id);
  });
});

describe('the preview of a deck', () => {
  it('says before the start how many films will come from outside the source', async () => {
    await host.swipeFilms(await server.listFilmIds(12), 'save');
    const { session } = await openLobby([host, friend], { source: 'watchlists' });
    const preview = await friend.get(`/sessions/${session.id}/deck-preview`);
    assert.deepEqual(preview, { filmCount: 20, toppedUpCount: 8 });
  });

  it('is for participants only', async () => {
    const { id } = await createLobby(host);
    await assert.rejects(outsider.get(`/sessions/${id}/deck-preview`), NOT_FOUND);
  });
});

describe('an invitation', () => {
  it('is pushed to the invitee and waits in their list', async () => {
    const socket = await friend.openSocket();
    const { code } = await createLobby(host, { inviteeIds: [friend.id] });
    const { invitation } = await socket.waitForEvent('sessionInvitation');
    assert.deepEqual([invitation.code, invitation.inviter.handle], [code, host.handle]);
    assert.deepEqual(await listInvitations(friend), [invitation]);
  });

  it('leaves the list once accepted', async () => {
    const { code } = await createLobby(host, { inviteeIds: [friend.id] });
    await joinByCode(friend, code);
    assert.deepEqual(await listInvitations(friend), []);
  });

  it('leaves the list when the host cancels', async () => {
    const { id } = await createLobby(host, { inviteeIds: [friend.id] });
    await host.post(`/sessions/${id}/end`);
    assert.deepEqual(await listInvitations(friend), []);
  });

  it('shows as declined in the lobby', async () => {
    const { id } = await createLobby(host, { inviteeIds: [friend.id] });
    await friend.delete(`/session-invitations/${id}`);
    assert.equal((await host.get(`/sessions/${id}`)).invitees[0].declined, true);
  });

  it('can be sent from the lobby by any participant', async () => {
    const { session } = await openLobby([host, friend]);
    await friend.post(`/sessions/${session.id}/invitations`, { inviteeIds: [outsider.id] });
    assert.equal((await listInvitations(outsider))[0].inviter.id, friend.id);
  });

  it('is not sent across a block', async () => {
    await insertBlock(server.db, friend.id, host.id);
    const { invitees } = await createLobby(host, { inviteeIds: [friend.id] });
    assert.deepEqual([invitees, await listInvitations(friend)], [[], []]);
  });
});
