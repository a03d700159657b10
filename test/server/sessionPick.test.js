import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { linkPartners, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let host;
let friend;
let sharedLoveId;
let clashId;
let unlovedId;

/** Starts a session with one film that both love and one that only the host loves. */
async function startVotedSession(users, setup) {
  const { players, filmIds } = await startSession(users, setup);
  [host, friend] = players;
  [sharedLoveId, clashId, unlovedId] = filmIds;
  await host.voteOnAll([sharedLoveId, clashId], 'love');
  await friend.vote(sharedLoveId, 'love');
  await friend.vote(clashId, 'hate');
}

describe('in an active session', () => {
  beforeEach(async () => startVotedSession(await signUpUsers(server, 2)));

  it('no pick can be chosen', async () => {
    await assert.rejects(host.choosePick(sharedLoveId), { status: 409 });
  });

  it('ending with a film that someone loved chooses it', async () => {
    const { results, chosenAt, endedAt } = await host.endSession({ filmId: clashId });
    assert.deepEqual([results.pick, chosenAt], [clashId, endedAt]);
  });

  it('ending with a film that nobody loved chooses nothing', async () => {
    const { results, chosenAt } = await host.endSession({ filmId: unlovedId });
    assert.deepEqual([results.pick, chosenAt], [sharedLoveId, null]);
  });
});

describe('the pick of a finished session', () => {
  beforeEach(async () => {
    await startVotedSession(await signUpUsers(server, 2));
    await host.endSession();
  });

  it('is not chosen at first', async () => {
    assert.equal((await host.getSession()).chosenAt, null);
  });

  it('can be changed by any participant to a film that someone loved', async () => {
    await friend.choosePick(clashId);
    assert.equal((await host.getSession()).results.pick, clashId);
  });

  it('is stored with the time of the choice', async () => {
    const { id, chosenAt } = await host.choosePick(clashId);
    const { rows } = await server.db.query(
      'SELECT pick_film_id, chosen_at FROM sessions WHERE id = $1',
      [id],
    );
    assert.deepEqual(rows, [{ pick_film_id: clashId, chosen_at: new Date(chosenAt) }]);
  });

  it('is sent to the room as a state that equals a fresh fetch', async () => {
    await host.choosePick(clashId);
    const event = await friend.socket.waitForEvent(
      'sessionChanged',
      ({ session }) => session.chosenAt,
    );
    assert.deepEqual(event.session, await friend.getSession());
  });

  it('changes without a second sessionFinished', async () => {
    await host.choosePick(clashId);
    await friend.socket.request({ type: 'ping' });
    assert.equal(friend.socket.events.filter(({ type }) => type === 'sessionFinished').length, 1);
  });

  it('shows as changed in the past results', async () => {
    await host.choosePick(clashId);
    assert.equal((await friend.get('/sessions?state=finished')).items[0].pick.id, clashId);
  });

  it('is not marked as seen by the choice', async () => {
    await host.choosePick(clashId);
    assert.equal((await host.get(`/films/${clashId}`)).isSeen, false);
  });

  it('cannot be a film that nobody loved', async () => {
    await assert.rejects(host.choosePick(unlovedId), { status: 400 });
  });

  it('cannot be changed by an outsider', async () => {
    const outsider = await server.signUp();
    const path = `/sessions/${host.joinedSession.id}/pick`;
    await assert.rejects(outsider.post(path, { filmId: clashId }), { status: 404 });
  });
});

describe("a couple's changed pick", () => {
  beforeEach(async () => {
    const partners = await signUpUsers(server, 2);
    await linkPartners(server, ...partners);
    await startVotedSession(partners, { kind: 'couple' });
    await host.endSession();
    await friend.choosePick(clashId);
  });

  it('has its own reason and winner', async () => {
    const { pickReason, winnerId } = (await host.getSession()).results;
    assert.deepEqual([pickReason, winnerId], ['loveAndHate', host.id]);
  });

  it('is on the Couple screen', async () => {
    assert.equal((await host.get('/couple')).latestPick.film.id, clashId);
  });
});
