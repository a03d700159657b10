import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { setUserStatus } from '../support/people.js';
import {
  disconnectPlayer,
  getStatus,
  joinAsPlayer,
  openLobby,
  startSession,
} from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { createFrozenClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer({ clock: createFrozenClock() });
after(() => server.close());
// Nobody is dropped in a server's first minute.
server.clock.advance(MINUTE_MS);

describe('in an active session', () => {
  let session;
  let host;
  let second;
  let third;

  beforeEach(async () => {
    const started = await startSession(await signUpUsers(server, 3));
    ({ session } = started);
    [host, second, third] = started.players;
  });

  it('a participant who is gone for under 60 seconds is away', async () => {
    await disconnectPlayer(third);
    await server.advanceTime(59 * SECOND_MS);
    assert.equal(await getStatus(third), 'away');
  });

  it('a participant who is gone for over 60 seconds is dropped, and their votes count', async () => {
    await third.vote(session.filmIds[0], 'hate');
    await host.vote(session.filmIds[0], 'love');
    await disconnectPlayer(third);
    await server.advanceTime(61 * SECOND_MS);
    const event = await host.socket.waitForEvent('participantDropped');
    assert.deepEqual([event.userId, event.session.tally.clashes], [third.id, 1]);
  });

  it('a connection that died without closing counts as gone since it fell silent', async () => {
    await server.advanceTime(30 * SECOND_MS);
    third.socket.webSocket.terminate();
    await waitUntil(async () => (await getStatus(third)) === 'away', 'the disconnect');
    await server.advanceTime(45 * SECOND_MS);
    assert.equal(await getStatus(third), 'dropped');
  });

  it('a connected participant may think for as long as they like', async () => {
    await server.advanceTime(30 * MINUTE_MS);
    assert.equal(await getStatus(third), 'here');
  });

  it('a participant stays while one of their two sockets is open', async () => {
    await joinAsPlayer(third, session.code);
    await third.socket.request({ type: 'away' });
    await server.advanceTime(2 * MINUTE_MS);
    assert.equal(await getStatus(third), 'here');
  });

  it('someone who has voted on every film is done, not dropped', async () => {
    await third.voteOnAll(session.filmIds, 'love');
    await third.socket.request({ type: 'away' });
    await server.advanceTime(2 * MINUTE_MS);
    assert.equal(await getStatus(third), 'done');
  });

  it('a dropped participant can come back and go on', async () => {
    await third.vote(session.filmIds[0], 'love');
    await disconnectPlayer(third);
    await server.advanceTime(2 * MINUTE_MS);
    const returned = await joinAsPlayer(third, session.code);
    await returned.vote(session.filmIds[1], 'love');
    const { dropped, votedCount } = (await host.getSession()).participants[2];
    assert.deepEqual({ dropped, votedCount }, { dropped: false, votedCount: 2 });
  });

  it('a dropped participant is not told what the others love', async () => {
    await third.socket.request({ type: 'leave' });
    for (const player of [host, second]) await player.vote(session.filmIds[0], 'love');
    assert.deepEqual((await host.getSession()).everyoneLoves, [session.filmIds[0]]);
    assert.deepEqual((await third.getSession()).everyoneLoves, []);
  });

  it('the open list tells someone who left from someone who timed out', async () => {
    await second.socket.request({ type: 'leave' });
    await disconnectPlayer(third);
    await server.advanceTime(2 * MINUTE_MS);
    const hasLeft = async (user) => (await user.get('/sessions?state=open')).items[0].hasLeft;
    assert.deepEqual([await hasLeft(second), await hasLeft(third)], [true, false]);
  });

  it('a dropped host hands over to the earliest to have joined', async () => {
    await disconnectPlayer(host);
    await server.advanceTime(2 * MINUTE_MS);
    assert.equal((await third.getSession()).hostId, second.id);
  });

  it('a host who leaves hands over at once', async () => {
    await host.socket.request({ type: 'leave' });
    assert.equal((await third.getSession()).hostId, second.id);
  });

  it('the drop of the last one with votes left finishes it', async () => {
    for (const player of [host, second]) await player.voteOnAll(session.filmIds, 'love');
    await disconnectPlayer(third);
    await server.advanceTime(2 * MINUTE_MS);
    assert.equal(
      (await host.socket.waitForEvent('sessionFinished')).session.results.loved.length,
      20,
    );
  });

  it('the leaving of everyone finishes it', async () => {
    for (const player of [host, second, third]) await player.socket.request({ type: 'leave' });
    assert.equal((await host.getSession()).state, 'finished');
  });

  it('a suspended account is dropped without the 60 seconds', async () => {
    await setUserStatus(server.db, third, 'suspended');
    await server.runJobs();
    assert.equal((await host.socket.waitForEvent('participantDropped')).userId, third.id);
  });

  it('a participant who has moved to another server outlasts their old socket', async (test) => {
    const other = await startTestServer({ databaseUrl: server.databaseUrl, clock: server.clock });
    test.after(() => other.close());
    await joinAsPlayer(createApiClient(other.url, third.token), session.code);
    await disconnectPlayer(third);
    await other.runJobs();
    assert.equal(await getStatus(third), 'here');
  });
});

describe('in a lobby', () => {
  let session;
  let host;
  let friend;

  beforeEach(async () => {
    const opened = await openLobby(await signUpUsers(server, 2));
    ({ session } = opened);
    [host, friend] = opened.players;
  });

  it('a host who is gone for ten minutes is away and still the host', async () => {
    await disconnectPlayer(host);
    await server.advanceTime(10 * MINUTE_MS);
    assert.deepEqual(
      [await getStatus(host), (await friend.getSession()).hostId],
      ['away', host.id],
    );
  });

  it('nobody else may start while the host has been away for under 60 seconds', async () => {
    await disconnectPlayer(host);
    await server.advanceTime(59 * SECOND_MS);
    await assert.rejects(friend.startSession(), { status: 403 });
  });

  it('anyone may start once the host has been away for 60 seconds', async () => {
    await disconnectPlayer(host);
    server.clock.advance(60 * SECOND_MS);
    assert.equal((await friend.startSession()).state, 'active');
  });

  it('the room is told when anyone may start', async () => {
    await disconnectPlayer(host);
    await server.advanceTime(61 * SECOND_MS);
    const event = await friend.socket.waitForEvent(
      'sessionChanged',
      (pushed) => pushed.session.canAnyoneStart,
    );
    assert.deepEqual(event.session, await friend.getSession());
  });

  it('a host who comes back is the only one who may start again', async () => {
    await disconnectPlayer(host);
    await server.advanceTime(61 * SECOND_MS);
    const { joinedSession } = await joinAsPlayer(host, session.code);
    assert.equal(joinedSession.canAnyoneStart, false);
    await assert.rejects(friend.startSession(), { status: 403 });
  });

  it('time away before the start does not count towards the 60 seconds', async () => {
    await disconnectPlayer(friend);
    await server.advanceTime(10 * MINUTE_MS);
    await host.post(`/sessions/${session.id}/start`);
    await server.advanceTime(30 * SECOND_MS);
    assert.equal(await getStatus(friend), 'away');
  });

  it('a suspended host is removed', async () => {
    await setUserStatus(server.db, host, 'suspended');
    await server.runJobs();
    const { hostId, participants } = await friend.getSession();
    assert.deepEqual([hostId, participants.length], [friend.id, 1]);
  });
});
