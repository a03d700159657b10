import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../rules/time.js';
import { createLogger } from '../../server/platform/logger.js';
import { MIN_OUTAGE_MS } from '../../server/sessions/uptimeMonitor.js';
import { createApiClient } from '../support/apiClient.js';
import { refuseWrites } from '../support/failingWrites.js';
import {
  disconnectPlayer,
  getStatus,
  joinAsPlayer,
  openLobby,
  startSession,
} from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createFrozenClock } from '../support/testClock.js';
import { startTestServer } from '../support/testServer.js';

const clock = createFrozenClock();
const logger = createLogger('silent');
const server = await startTestServer({ clock, logger });
after(() => server.close());
// No timeout runs out before the server has been up for as long.
clock.advance(3 * HOUR_MS);

let session;
let host;
let friend;

beforeEach(async () => {
  const started = await startSession(await signUpUsers(server, 2));
  ({ session } = started);
  [host, friend] = started.players;
});

const getState = async () => (await host.getSession()).state;

async function startOtherServer(test, databaseUrl = server.databaseUrl) {
  const otherServer = await startTestServer({ databaseUrl, clock, logger });
  test.after(() => otherServer.close());
  return otherServer;
}

describe('when everyone was dropped for being away, the session', () => {
  beforeEach(async () => {
    for (const player of [host, friend]) {
      await player.vote(session.filmIds[0], 'love');
      await disconnectPlayer(player);
    }
    await server.advanceTime(72 * SECOND_MS);
  });

  it('waits for them for two hours', async () => {
    await server.advanceTime(119 * MINUTE_MS);
    assert.deepEqual([await getStatus(friend), await getState()], ['dropped', 'active']);
  });

  it('can be played to its finish when they come back', async () => {
    const players = await Promise.all(
      [host, friend].map((user) => joinAsPlayer(user, session.code)),
    );
    for (const player of players) await player.voteOnAll(session.filmIds.slice(1), 'hate');
    assert.deepEqual((await host.getSession()).results.loved, [session.filmIds[0]]);
  });

  it('is hosted by the first to come back', async () => {
    assert.equal((await joinAsPlayer(friend, session.code)).joinedSession.hostId, friend.id);
  });

  it('finishes after two hours, with the votes so far', async () => {
    await server.advanceTime(2 * HOUR_MS);
    assert.equal((await host.getSession()).results.pick, session.filmIds[0]);
  });

  it('does not count the downtime of the server towards the two hours', async (test) => {
    clock.advance(3 * HOUR_MS);
    const restarted = await startOtherServer(test);
    await restarted.advanceTime(HOUR_MS);
    assert.equal(await getState(), 'active');
  });
});

describe('when one participant was dropped for being away and the other leaves', () => {
  it('the session waits', async () => {
    await disconnectPlayer(friend);
    await server.advanceTime(2 * MINUTE_MS);
    await host.socket.request({ type: 'leave' });
    assert.equal(await getState(), 'active');
  });
});

describe('the 60 seconds of a disconnected participant', () => {
  beforeEach(() => disconnectPlayer(friend));

  async function assertWholeTimeoutLeft(jobServer) {
    await jobServer.advanceTime(59 * SECOND_MS);
    assert.equal(await getStatus(friend), 'away');
    await jobServer.advanceTime(2 * SECOND_MS);
    assert.equal(await getStatus(friend), 'dropped');
  }

  it('begin again when a server starts after downtime', async (test) => {
    clock.advance(10 * MINUTE_MS);
    await assertWholeTimeoutLeft(await startOtherServer(test));
  });

  it('do not run while the database is stalled', async (test) => {
    const proxy = await startTcpProxy(server.databaseUrl);
    const stalledServer = await startOtherServer(test, proxy.url);
    test.after(() => proxy.close());

    proxy.holdBytes();
    await sleep(MIN_OUTAGE_MS + SECOND_MS);
    clock.advance(65 * SECOND_MS);
    proxy.resume();
    await stalledServer.runJobs();
    assert.equal(await getStatus(friend), 'away');
  });

  it('run out on time although the check of an earlier session fails', async (test) => {
    const { players } = await startSession(await signUpUsers(server, 2));
    await disconnectPlayer(players[1]);
    test.after(await refuseWrites(server.db, 'sessions', `id = ${session.id}`));
    await server.advanceTime(61 * SECOND_MS);
    assert.deepEqual([await getStatus(friend), await getStatus(players[1])], ['away', 'dropped']);
  });
});

describe("the 60 seconds of a lobby's absent host", () => {
  it('begin again when a server starts after downtime', async (test) => {
    const { session: lobby, players } = await openLobby(await signUpUsers(server, 2));
    await disconnectPlayer(players[0]);
    clock.advance(10 * MINUTE_MS);
    const client = createApiClient((await startOtherServer(test)).url, players[1].token);
    await assert.rejects(client.post(`/sessions/${lobby.id}/start`), { status: 403 });
  });
});
