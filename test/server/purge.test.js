import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider.js';
import { DAY_MS } from '../../rules/time.js';
import { listMessageTexts, openDirectThread, sendMessage } from '../support/chat.js';
import { uploadPhoto } from '../support/photos.js';
import { startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { buildSocialCredentials } from '../support/socialSignIn.js';
import { postTake, sendReport, voteOnTake } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, inviteToTribe, scheduleParty } from '../support/tribes.js';

// It is in the user's address, handle and provider subject, and in every text that they write.
const MARKER = 'zyxwv';

const provider = await startLocalIdentityProvider();
const server = await startTestServer({ environment: provider.environment });
after(() => Promise.all([server.close(), provider.close()]));

const user = await server.signUp({ handle: `${MARKER}_fan` });
const [friend, rival] = await signUpUsers(server, 2);
const [savedFilmId, ...lovedFilmIds] = await server.listFilmIds(11);
const tribe = await createTribe(user, { members: [friend] });
const friendsTake = await postTake(friend);

async function fillAccount() {
  await server.grantProduct(user, 'premium');
  await server.grantProduct(user, 'couple');
  await user.post('/couple/code');
  await user.patch('/me', {
    photoUrl: await uploadPhoto(user),
    bannerUrl: await uploadPhoto(user),
  });
  const claims = { sub: MARKER, email: user.email, email_verified: true };
  await server.anonymousClient.post(
    '/auth/login',
    await buildSocialCredentials(server, provider, claims),
  );
  await user.swipeFilms([savedFilmId], 'save');
  for (const swiper of [user, friend]) await swiper.swipeFilms(lovedFilmIds, 'love');
  await user.get('/matches');
}

async function writeContent() {
  const take = await postTake(user, { text: `A take by ${MARKER}` });
  await user.put(`/takes/${take.id}/pin`);
  await voteOnTake(friend, take, 1);
  await voteOnTake(user, friendsTake, 1);
  await sendReport(user, 'take', friendsTake, `A report by ${MARKER}`);
  await sendReport(rival, 'user', user, `A report about ${user.handle}`);

  for (const threadId of [tribe.threadId, await openDirectThread(server, user, friend)]) {
    await sendMessage(friend, threadId, 'Hello');
    await sendMessage(user, threadId, {
      text: `From ${MARKER}`,
      photoUrl: await uploadPhoto(user),
    });
  }
}

async function addRelations() {
  const party = await scheduleParty(server, user, tribe);
  await user.put(`/tribes/${tribe.id}/parties/${party.id}/rsvp`, { answer: 'yes' });
  await createTribe(user, { name: `Only ${MARKER}` });
  await inviteToTribe(friend, await createTribe(friend), [user]);
  const rivalsTribe = await createTribe(rival, { members: [user] });
  await rival.delete(`/tribes/${rivalsTribe.id}/members/${user.id}`);
  await user.put(`/blocks/${rival.id}`);
  await friend.post('/sessions', { kind: 'friends', source: 'feed', inviteeIds: [user.id] });
}

async function playSession() {
  const { players, filmIds } = await startSession([user, friend]);
  for (const player of players) await player.voteOnAll(filmIds, 'love');
  return players[1].getSession();
}

/** Returns the sorted names of the `candidates` whose table has a row that meets the condition. */
async function listMatchingNames(candidates, value) {
  const names = [];
  for (const { name, table, condition } of candidates) {
    const { rowCount } = await server.db.query(
      `SELECT FROM ${table} entry WHERE ${condition} LIMIT 1`,
      [value],
    );
    if (rowCount > 0) names.push(name);
  }
  return names.sort();
}

async function listTablesContaining(text) {
  const { rows } = await server.db.query(
    `SELECT tablename AS name, tablename AS table, 'entry::text ILIKE $1' AS condition
     FROM pg_tables WHERE schemaname = 'public'`,
  );
  return listMatchingNames(rows, `%${text}%`);
}

async function listColumnsReferencing(userId) {
  const { rows } = await server.db.query(
    `SELECT conrelid::regclass || '.' || attname AS name, conrelid::regclass AS table,
       attname || ' = $1' AS condition
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE confrelid = 'users'::regclass`,
  );
  return listMatchingNames(rows, userId);
}

describe('the purge of an account that has used every feature', () => {
  let finishedSession;
  let markedTablesBeforePurge;

  before(async () => {
    await fillAccount();
    finishedSession = await playSession();
    await writeContent();
    await addRelations();

    await user.post('/me/deletion', { handle: user.handle });
    server.clock.advance(7 * DAY_MS);
    await server.anonymousClient.post('/auth/code', { email: user.email });
    markedTablesBeforePurge = await listTablesContaining(MARKER);
    await server.runJobs();
    // The purge queues a last rescoring.
    await server.runJobs();
  });

  it('leaves their address, handle and words in no table', async () => {
    const expectedTables = ['identities', 'messages', 'reports', 'sign_in_codes', 'takes', 'users'];
    assert.deepEqual(markedTablesBeforePurge, expectedTables);
    assert.deepEqual(await listTablesContaining(MARKER), []);
  });

  it('leaves their photos in no table', async () => {
    assert.deepEqual(await listTablesContaining('/photos/'), []);
  });

  it('keeps their anonymous id only in votes and in what other people share', async () => {
    assert.deepEqual(await listColumnsReferencing(user.id), [
      'deletion_requests.user_id',
      'match_states.user_id',
      'reports.reporter_id',
      'session_participants.user_id',
      'sessions.host_id',
      'swipe_events.user_id',
      'take_votes.user_id',
      'taste_profiles.user_id',
      'threads.user_a',
    ]);
  });

  it("keeps the films' counts", async () => {
    assert.equal((await friend.get(`/films/${lovedFilmIds[0]}`)).loves, 2);
  });

  it("keeps the votes on other people's takes", async () => {
    assert.equal((await friend.get(`/takes/${friendsTake.id}`)).upvotes, 1);
  });

  it("keeps other people's session results, without the handle", async () => {
    const { results, participants } = await friend.get(`/sessions/${finishedSession.id}`);
    assert.deepEqual(results, finishedSession.results);
    assert.deepEqual(
      participants.map(({ handle }) => handle),
      [null, friend.handle],
    );
  });

  it("keeps other people's messages", async () => {
    assert.deepEqual(await listMessageTexts(friend, tribe.threadId), ['Hello']);
  });

  it("takes the direct conversation off the other person's list", async () => {
    const { items } = await friend.get('/threads');
    assert.deepEqual(
      items.filter((thread) => thread.user),
      [],
    );
  });
});
