import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { linkPartners, openLobby } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

let user;
let friend;
let other;

const listCompanions = async () => (await user.get('/companions')).items;
const listCompanionIds = async () => (await listCompanions()).map((companion) => companion.user.id);

beforeEach(async () => {
  [user, friend, other] = await signUpUsers(server, 3);
  await insertSharedSession(server, [user, friend]);
  await insertSharedSession(server, [user, friend]);
});

describe('the companions', () => {
  it('include someone from shared sessions who has no score', async () => {
    const [{ sessionCount, score }] = await listCompanions();
    assert.deepEqual({ sessionCount, score }, { sessionCount: 2, score: null });
  });

  it('have a score that is too low for a match', async () => {
    const filmIds = (await user.get('/films?limit=10')).items.map((film) => film.id);
    await user.swipeFilms(filmIds, 'love');
    await friend.swipeFilms(filmIds.slice(0, 3), 'love');
    await friend.swipeFilms(filmIds.slice(3), 'hate');
    const [{ score, overlap, isMatch }] = await listCompanions();
    assert.deepEqual({ score, overlap, isMatch }, { score: 30, overlap: 10, isMatch: false });
  });

  it('start with the partner, even before their first session', async () => {
    await linkPartners(server, user, other);
    assert.deepEqual(await listCompanionIds(), [other.id, friend.id]);
  });

  it('are ordered by the number of shared sessions', async () => {
    await insertSharedSession(server, [user, other]);
    assert.deepEqual(await listCompanionIds(), [friend.id, other.id]);
  });

  it('leave out someone who only shared a lobby', async () => {
    await openLobby([user, other]);
    assert.deepEqual(await listCompanionIds(), [friend.id]);
  });

  it('leave out someone who has blocked the user', async () => {
    await friend.put(`/blocks/${user.id}`);
    assert.deepEqual(await listCompanionIds(), []);
  });
});
