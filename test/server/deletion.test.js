import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { listMessageTexts, sendMessage } from '../support/chat.js';
import { fetchPhotoStatus, uploadPhoto } from '../support/photos.js';
import { linkPartners, startSession } from '../support/sessions.js';
import { signIn, signUpUsers } from '../support/signUp.js';
import { postTake } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, joinTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

function requestDeletion(user, handle = user.handle) {
  return user.post('/me/deletion', { handle });
}

describe('POST /me/deletion', () => {
  it('refuses a guest', async () => {
    const { handle } = await server.signUp();
    await assert.rejects(requestDeletion(server.anonymousClient, handle), { status: 401 });
  });

  it("refuses someone else's handle", async () => {
    const users = await signUpUsers(server, 2);
    await assert.rejects(requestDeletion(users[0], users[1].handle), {
      status: 400,
      details: { field: 'handle' },
    });
    for (const user of users) assert.equal((await user.get('/me')).status, 'active');
  });

  it('accepts the handle in any letter case', async () => {
    const user = await server.signUp({ handle: 'Leaver' });
    assert.equal((await requestDeletion(user, ' @lEAVER ')).status, 'deletionPending');
  });

  it('accepts one of two requests that race', async () => {
    const user = await server.signUp();
    const results = await Promise.allSettled([requestDeletion(user), requestDeletion(user)]);
    assert.deepEqual(
      results.flatMap((result) => result.reason?.status ?? []),
      [401],
    );
  });

  it('signs out every device', async () => {
    const user = await server.signUp();
    const otherDevice = createApiClient(server.url, (await signIn(server, user.email)).token);
    const socket = await otherDevice.openSocket();
    await requestDeletion(user);
    assert.equal(await socket.closed, UNAUTHORIZED_CLOSE_CODE);
    await assert.rejects(otherDevice.get('/me'), { status: 401 });
  });

  it('hides the profile, takes, messages and photos at once', async () => {
    const [user, friend] = await signUpUsers(server, 2);
    const { threadId } = await createTribe(friend, { members: [user] });
    const take = await postTake(user);
    const photoUrl = await uploadPhoto(user);
    await sendMessage(user, threadId, { text: 'Goodbye', photoUrl });

    await requestDeletion(user);
    await assert.rejects(friend.get(`/people/${user.id}`), { status: 404 });
    await assert.rejects(friend.get(`/takes/${take.id}`), { status: 404 });
    assert.deepEqual(await listMessageTexts(friend, threadId), []);
    assert.equal(await fetchPhotoStatus(server, photoUrl), 404);
  });

  it('ends matches at once', async () => {
    const [user, friend] = await signUpUsers(server, 2);
    const filmIds = await server.listFilmIds(10);
    for (const swiper of [user, friend]) await swiper.swipeFilms(filmIds, 'love');
    assert.equal((await friend.get('/matches')).items.length, 1);
    await requestDeletion(user);
    assert.deepEqual((await friend.get('/matches')).items, []);
  });

  it('unlinks the partner, who loses the pass', async () => {
    const [user, partner] = await signUpUsers(server, 2);
    await linkPartners(server, user, partner);
    await requestDeletion(user);
    const { partnerId, couplePass } = await partner.get('/me');
    assert.deepEqual([partnerId, couplePass], [null, false]);
  });

  it('ends an unused partner code', async () => {
    const [user, partner] = await signUpUsers(server, 2);
    await server.grantProduct(user, 'couple');
    const { code } = await user.post('/couple/code');
    await requestDeletion(user);
    await assert.rejects(partner.post('/couple/link', { code }), { status: 404 });
  });

  it('passes a Tribe to its longest-standing member', async () => {
    const [owner, laterMember, firstMember] = await signUpUsers(server, 3);
    const tribe = await createTribe(owner, { members: [firstMember, laterMember] });
    await requestDeletion(owner);
    assert.equal((await laterMember.get(`/tribes/${tribe.id}`)).ownerId, firstMember.id);
  });

  it('leaves no membership behind when a join races it', async () => {
    const [owner, ...users] = await signUpUsers(server, 6);
    const tribe = await createTribe(owner);
    await Promise.allSettled(
      users.flatMap((user) => [requestDeletion(user), joinTribe(user, tribe)]),
    );
    const { rows } = await server.db.query(
      'SELECT user_id AS id FROM tribe_members WHERE tribe_id = $1',
      [tribe.id],
    );
    assert.deepEqual(rows, [{ id: owner.id }]);
  });

  it('passes a live room on to the next host', async () => {
    const { players } = await startSession(await signUpUsers(server, 3));
    await requestDeletion(players[0]);
    await server.runJobs();
    const { hostId, participants } = await players[2].getSession();
    assert.deepEqual([hostId, participants[0].dropped], [players[1].id, true]);
  });
});

describe('sign-in after a deletion request', () => {
  it('answers 403 with the date of the purge', async () => {
    const user = await server.signUp();
    const { purgeAt } = await requestDeletion(user);
    const expected = { status: 403, code: 'deletion_pending', details: { purgeAt } };
    await assert.rejects(signIn(server, user.email), expected);
  });

  it('reveals nothing without the right code', async () => {
    const user = await server.signUp();
    await requestDeletion(user);
    const credentials = { email: user.email, code: '123456' };
    await assert.rejects(server.anonymousClient.post('/auth/login', credentials), {
      code: 'invalid_code',
    });
  });

  it('starts a new account once 7 days have passed', async () => {
    const user = await server.signUp();
    await requestDeletion(user);
    await server.advanceTime(7 * DAY_MS - 10 * MINUTE_MS);
    await assert.rejects(signIn(server, user.email), { code: 'deletion_pending' });
    await server.advanceTime(10 * MINUTE_MS);
    assert.notEqual((await server.signUp({ handle: user.handle })).id, user.id);
  });
});
