import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { joinAsPlayer, linkPartners, openLobby, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let session;
let host;
let second;
let third;

async function prepareSession(createSession, setup) {
  const created = await createSession(await signUpUsers(server, 3), setup);
  ({ session } = created);
  [host, second, third] = created.players;
}

const changeSetup = (user, setup) => user.put(`/sessions/${session.id}/setup`, setup);
const removeUser = (user, { id }) => user.delete(`/sessions/${session.id}/participants/${id}`);
const inviteUser = (user, { id }) =>
  user.post(`/sessions/${session.id}/invitations`, { inviteeIds: [id] });

describe("a lobby's setup", () => {
  beforeEach(() => prepareSession(openLobby));

  it('has no rewatches by default', () => {
    assert.equal(session.rewatches, false);
  });

  it('is sent to the room when the host changes it', async () => {
    await changeSetup(host, { source: 'genre', genre: 'Comedy', rewatches: true });
    const event = await second.socket.waitForEvent(
      'sessionChanged',
      (pushed) => pushed.session.rewatches,
    );
    assert.equal(event.session.genre, 'Comedy');
  });

  it('decides the deck as last changed', async () => {
    await changeSetup(host, { source: 'feed', maxRuntime: 95 });
    const { films } = await host.startSession();
    assert.equal(films.filter(({ runtime }) => runtime <= 95).length, 20);
  });

  it('is repeated by "20 more"', async () => {
    await changeSetup(host, { source: 'feed', rewatches: true });
    await host.startSession();
    await host.endSession();
    assert.equal((await second.post(`/sessions/${session.id}/next`)).rewatches, true);
  });

  it('can be changed only by the host', async () => {
    await assert.rejects(changeSetup(second, { source: 'feed' }), { status: 403 });
  });

  it('cannot be changed after the start', async () => {
    await host.startSession();
    await assert.rejects(changeSetup(host, { source: 'feed' }), { status: 409 });
  });
});

describe('someone whom the host removed from a lobby', () => {
  beforeEach(async () => {
    await prepareSession(openLobby);
    await removeUser(host, third);
  });

  it('is told so', async () => {
    const event = await third.socket.waitForEvent(
      'sessionChanged',
      (pushed) => pushed.session.isRemoved,
    );
    assert.deepEqual(getIds(event.session.participants), [host.id, second.id]);
  });

  it('is sent no later change', async () => {
    await host.startSession();
    await third.socket.request({ type: 'ping' });
    assert.equal(third.socket.events.findLast((event) => event.session).session.state, 'lobby');
  });

  it('cannot join again', async () => {
    await assert.rejects(joinAsPlayer(third, session.code), { code: 'not_found' });
  });

  it('cannot be invited by another participant', async () => {
    assert.deepEqual((await inviteUser(second, third)).invitees, []);
  });

  it("can join again on the host's invitation", async () => {
    await inviteUser(host, third);
    const { joinedSession } = await joinAsPlayer(third, session.code);
    assert.equal(joinedSession.participants.length, 3);
  });
});

describe('removing someone from an active session', () => {
  beforeEach(() => prepareSession(startSession));

  it('removes their votes', async () => {
    const [filmId] = session.filmIds;
    await third.vote(filmId, 'hate');
    for (const player of [host, second]) await player.vote(filmId, 'love');
    assert.deepEqual((await removeUser(host, third)).everyoneLoves, [filmId]);
  });

  it('finishes it if the others are done', async () => {
    for (const player of [host, second]) await player.voteOnAll(session.filmIds, 'love');
    assert.equal((await removeUser(host, third)).state, 'finished');
  });

  it('sends them no results', async () => {
    for (const player of [host, second]) await player.voteOnAll(session.filmIds, 'love');
    await removeUser(host, third);
    const event = await third.socket.waitForEvent(
      'sessionChanged',
      (pushed) => pushed.session.isRemoved,
    );
    assert.equal(event.session.results, null);
  });

  it('is for the host only', async () => {
    await assert.rejects(removeUser(second, third), { status: 403 });
  });

  it('is refused for the host', async () => {
    await assert.rejects(removeUser(host, host), { status: 403 });
  });
});

describe('a couple session', () => {
  it('keeps both partners', async () => {
    const partners = await signUpUsers(server, 2);
    await linkPartners(server, ...partners);
    ({ session } = await startSession(partners, { kind: 'couple' }));
    await assert.rejects(removeUser(...partners), { status: 403 });
  });
});
