import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startDemoPlayers } from '../../dev/server/demoPlayers.js';
import { joinAsPlayer, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await startTestServer();
after(() => server.close());

async function startDemoPlayer(test, { token }) {
  const players = [{ token, decideVerdict: () => 'love' }];
  const demoPlayers = startDemoPlayers({ serverUrl: server.url, players, delayMs: 2 });
  test.after(demoPlayers.close);
  await demoPlayers.ready;
}

async function openLobbyWithDemoPlayer(test) {
  const [person, demoUser] = await signUpUsers(server, 2);
  await startDemoPlayer(test, demoUser);
  const { session, players } = await openLobby([person], { inviteeIds: [demoUser.id] });
  const [host] = players;
  await waitUntil(async () => (await host.getSession()).participants.length === 2, 'the join');
  return { session, host };
}

describe('a demo player', () => {
  it('accepts an invitation and votes on the whole deck', async (test) => {
    const { session, host } = await openLobbyWithDemoPlayer(test);
    const { filmIds } = await host.post(`/sessions/${session.id}/start`);
    await host.voteOnAll(filmIds, 'love');
    const event = await host.socket.waitForEvent('sessionFinished');
    assert.equal(event.session.results.loved.length, 20);
  });

  it('sends each vote once while the other participant votes', async (test) => {
    const { session, host } = await openLobbyWithDemoPlayer(test);
    const { filmIds, version } = await host.post(`/sessions/${session.id}/start`);
    await host.voteOnAll(filmIds, 'love');
    const event = await host.socket.waitForEvent('sessionFinished');
    assert.equal(event.session.version, version + 2 * filmIds.length);
  });

  it("passes the host's role to a person and stays in the lobby", async (test) => {
    const { session, host } = await openLobbyWithDemoPlayer(test);
    const friend = await joinAsPlayer(await server.signUp(), session.code);
    await host.socket.request({ type: 'leave' });
    const isSettled = (event) =>
      event.session.hostId === friend.id && event.session.participants[1];
    const event = await friend.socket.waitForEvent('sessionChanged', isSettled);
    assert.equal(event.session.participants[1].status, 'here');
  });

  it('goes on with a session that was open before it started', async (test) => {
    const { players, filmIds } = await startSession(await signUpUsers(server, 2));
    await startDemoPlayer(test, players[1]);
    await players[0].voteOnAll(filmIds, 'hate');
    const event = await players[0].socket.waitForEvent('sessionFinished');
    assert.equal(event.session.tally.clashes, 20);
  });
});
