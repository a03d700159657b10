import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import pg from 'pg';
import { runAdminQuery } from '../../dev/server/databases.js';
import { createApiClient } from '../support/apiClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { joinAsPlayer, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const database = await createTestDatabase();
const startedServers = [];

async function startServer() {
  const server = await startServerProcess({ databaseUrl: database.url });
  startedServers.push(server);
  return server;
}

const servers = [await startServer(), await startServer()];

after(async () => {
  await Promise.all(startedServers.map((server) => server.close()));
  await database.drop();
});

/** Signs up users who alternate between the two server processes. */
function signUpAcrossServers(userCount) {
  return Promise.all(Array.from({ length: userCount }, (_, index) => servers[index % 2].signUp()));
}

function listEvents(player, type) {
  return player.socket.events.filter((event) => event.type === type);
}

/** Sends loves without waiting for their replies. */
function sendLoves(player, sessionId, filmIds) {
  for (const filmId of filmIds) {
    player.socket.send({ type: 'vote', sessionId, filmId, verdict: 'love' });
  }
}

/**
 * Forces `requests` to overlap: it holds the session's lock until a transaction of each server
 * waits for it. Resolves to their settled outcomes.
 */
async function raceForSessionLock(sessionId, requests) {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('BEGIN');
  await client.query('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE', [sessionId]);
  const outcomes = Promise.allSettled(requests.map((sendRequest) => sendRequest()));
  const areAllWaiting = async () => {
    await client.query('SELECT pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `SELECT FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event IN ('tuple', 'transactionid')`,
    );
    return rowCount >= servers.length;
  };
  await waitUntil(areAllWaiting, 'both servers to wait for the lock').finally(() => client.end());
  return outcomes;
}

function cutDatabaseConnections() {
  return runAdminQuery(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
    [database.name],
  );
}

function retryWhileUnavailable(sendRequest) {
  return waitUntil(async () => {
    try {
      await sendRequest();
      return true;
    } catch (error) {
      if (error.code !== 'unavailable') throw error;
      return false;
    }
  }, 'the database to be available');
}

describe('with the room spread over two server processes', () => {
  it('a vote reaches the partner on the other server', async () => {
    const { players, filmIds } = await startSession(await signUpAcrossServers(2));
    await players[0].vote(filmIds[0], 'love');
    const { session } = await players[1].socket.waitForEvent('tally');
    assert.equal(session.participants[0].votedCount, 1);
  });

  it('eight last votes at the same instant finish the session once', async () => {
    const { session: started, players, filmIds } = await startSession(await signUpAcrossServers(8));
    await Promise.all(players.map((player) => player.voteOnAll(filmIds.slice(1), 'hate')));
    await raceForSessionLock(
      started.id,
      players.map((player) => () => player.vote(filmIds[0], 'love')),
    );

    for (const player of players) {
      const { session } = await player.socket.waitForEvent('sessionFinished');
      assert.deepEqual(session, await player.getSession());
      assert.deepEqual(session.results.loved, [filmIds[0]]);
      assert.equal(listEvents(player, 'sessionFinished').length, 1);
    }
  });

  it('no socket is sent an older version after a newer one', async () => {
    const { players, filmIds } = await startSession(await signUpAcrossServers(4));
    await Promise.all(players.map((player) => player.voteOnAll(filmIds, 'love')));
    for (const player of players) {
      await player.socket.waitForEvent('sessionFinished');
      const versions = player.socket.events.flatMap((event) => event.session?.version ?? []);
      assert.deepEqual(
        versions,
        versions.toSorted((a, b) => a - b),
      );
    }
  });

  it('one of two concurrent joins of a room of seven succeeds', async () => {
    const { session, players } = await openLobby(await signUpAcrossServers(7));
    const racers = await signUpAcrossServers(2);
    const outcomes = await raceForSessionLock(
      session.id,
      racers.map((user) => () => joinAsPlayer(user, session.code)),
    );
    assert.deepEqual(
      outcomes.flatMap((outcome) => outcome.reason?.code ?? []),
      ['session_full'],
    );
    assert.equal((await players[0].getSession()).participants.length, 8);
  });
});

describe('after kill -9 and a restart', () => {
  async function restartAndRejoin(server, players, code) {
    await server.close('SIGKILL');
    const { url } = await startServer();
    return Promise.all(players.map(({ token }) => joinAsPlayer(createApiClient(url, token), code)));
  }

  it('both go on at card 11 with the same deck and tally', async () => {
    const server = await startServer();
    const { session, players, filmIds } = await startSession(await signUpUsers(server, 2));
    await players[0].voteOnAll(filmIds.slice(0, 10), 'love');
    await players[1].voteOnAll(filmIds.slice(0, 7), 'love');
    await players[1].voteOnAll(filmIds.slice(7, 10), 'hate');

    const returned = await restartAndRejoin(server, players, session.code);
    for (const { joinedSession } of returned) {
      assert.deepEqual(joinedSession.filmIds, filmIds);
      assert.deepEqual(joinedSession.tally, { agreements: 7, clashes: 3 });
      assert.equal(
        filmIds.findIndex((filmId) => !joinedSession.myVotes[filmId]),
        10,
      );
    }
    await Promise.all(returned.map((player) => player.voteOnAll(filmIds.slice(10), 'skip')));
    assert.equal((await returned[0].getSession()).state, 'finished');
  });

  it('every vote that was acknowledged in a burst is still there', async () => {
    const server = await startServer();
    const { session, players, filmIds } = await startSession(await signUpUsers(server, 2));
    sendLoves(players[0], session.id, filmIds);
    await players[0].socket.waitForEvent('tally');

    const [returned] = await restartAndRejoin(server, players, session.code);
    const acknowledgedIds = Object.keys(listEvents(players[0], 'tally').at(-1).session.myVotes);
    assert.deepEqual(
      acknowledgedIds.filter((id) => !returned.joinedSession.myVotes[id]),
      [],
    );
  });
});

describe('a bad frame', () => {
  async function assertRoomStillWorks(player, filmId) {
    await player.vote(filmId, 'love');
    assert.equal((await player.getSession()).myVotes[filmId], 'love');
  }

  for (const frame of [
    '{',
    'null',
    '[]',
    '{"type":"constructor"}',
    '{"type":"join","code":7}',
    '{"type":"vote","sessionId":"99999999999999999999","filmId":"\\u0000","verdict":"love"}',
  ]) {
    it(`such as ${frame} gets an error and harms nobody`, async () => {
      const { players, filmIds } = await startSession(await signUpUsers(servers[0], 2));
      players[0].socket.webSocket.send(frame);
      assert.equal((await players[0].socket.waitForEvent('error')).code, 'invalid_input');
      await assertRoomStillWorks(players[0], filmIds[0]);
    });
  }

  it('that is oversized closes only its own socket', async () => {
    const { players, filmIds } = await startSession(await signUpUsers(servers[0], 2));
    players[0].socket.webSocket.send('x'.repeat(100_000));
    assert.equal(await players[0].socket.closed, 1009);
    await assertRoomStillWorks(players[1], filmIds[0]);
  });

  it('in a flood closes only its own socket', async () => {
    const { session, players, filmIds } = await startSession(await signUpUsers(servers[0], 2));
    sendLoves(players[0], session.id, Array(2000).fill(filmIds[0]));
    assert.equal(await players[0].socket.closed, 1008);
    await assertRoomStillWorks(players[1], filmIds[0]);
  });
});

describe("after the database's connections are cut, the listening ones too", () => {
  it('a finish during the outage reaches the other server', async () => {
    const { players } = await startSession(await signUpAcrossServers(2));
    await cutDatabaseConnections();
    await retryWhileUnavailable(() => players[0].endSession());
    const event = await players[1].socket.waitForEvent('sessionFinished');
    assert.equal(event.session.state, 'finished');
  });

  it('no acknowledged vote is lost, and the session finishes once', async () => {
    const { players, filmIds } = await startSession(await signUpAcrossServers(2));
    for (const [index, filmId] of filmIds.entries()) {
      await Promise.all([
        ...players.map((player) => retryWhileUnavailable(() => player.vote(filmId, 'love'))),
        index % 5 === 2 && cutDatabaseConnections(),
      ]);
    }
    for (const player of players) {
      const { session } = await player.socket.waitForEvent('sessionFinished');
      assert.equal(session.results.loved.length, 20);
      assert.equal(listEvents(player, 'sessionFinished').length, 1);
    }
  });
});
