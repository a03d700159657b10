import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, it } from 'node:test';
import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider.js';
import { createApiClient } from '../support/apiClient.js';
import { refuseWrites } from '../support/failingWrites.js';
import { openGuestLobby, startGuestSession } from '../support/guests.js';
import { joinAsPlayer } from '../support/sessions.js';
import { buildSocialCredentials } from '../support/socialSignIn.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const provider = await startLocalIdentityProvider();
const server = await startTestServer({ environment: provider.environment });
after(() => Promise.all([server.close(), provider.close()]));

let session;
let host;
let guest;
let account;

async function submitLogin(client, credentials) {
  const { token, user } = await client.post('/auth/login', credentials);
  return { ...createApiClient(server.url, token), id: user.id };
}

async function signInFrom(client, email = `${randomUUID()}@example.com`) {
  await client.post('/auth/code', { email });
  return submitLogin(client, { email, code: server.mailbox.readCode(email) });
}

const finishProfile = (user) =>
  user.patch('/me', { handle: `sam_${user.id}`, genres: ['Drama', 'Comedy', 'War'] });
const getSession = (user) => user.get(`/sessions/${session.id}`);
const listIds = async (user, path) => getIds((await user.get(path)).items);
const voteSeen = ({ socket }, filmId) =>
  socket.request({ type: 'vote', sessionId: session.id, filmId, verdict: 'skip', isSeen: true });

async function prepareRoom() {
  ({ session, host, guest } = await startGuestSession(server));
}

/** The guest has seen the first film, and both love all the others. */
async function prepareResults() {
  await prepareRoom();
  await voteSeen(guest, session.filmIds[0]);
  await guest.voteOnAll(session.filmIds.slice(1), 'love');
  await host.voteOnAll(session.filmIds, 'love');
}

const SIGN_INS = {
  'signs up by email': () => signInFrom(guest),
  'signs in to an existing account': async () => signInFrom(guest, (await server.signUp()).email),
  'signs up with a provider': async () =>
    submitLogin(guest, await buildSocialCredentials(server, provider)),
};

for (const [description, signIn] of Object.entries(SIGN_INS)) {
  describe(`a guest who ${description} after the results`, () => {
    const getLoveCount = async () => (await host.get(`/films/${session.filmIds[1]}`)).loves;
    let previousLoveCount;

    before(async () => {
      await prepareResults();
      previousLoveCount = await getLoveCount();
      account = await signIn();
      await finishProfile(account);
      await server.runJobs();
    });

    it('keeps the session', async () => {
      assert.deepEqual(await listIds(account, '/sessions?state=finished'), [session.id]);
    });

    it('keeps the votes as verdicts', async () => {
      const lovedIds = await listIds(account, '/me/films/loved');
      assert.deepEqual(lovedIds.sort(), session.filmIds.slice(1).sort());
    });

    it('keeps "Seen it"', async () => {
      assert.deepEqual(await listIds(account, '/me/films/seen'), [session.filmIds[0]]);
    });

    it("enters the films' counts", async () => {
      assert.equal(await getLoveCount(), previousLoveCount + 1);
    });

    it("replaces the guest in the host's results", async () => {
      const { pairs } = (await getSession(host)).results;
      assert.deepEqual(pairs, [{ userA: host.id, userB: account.id, agreement: 100 }]);
    });

    it('is matched with the host', async () => {
      const { items } = await host.get('/matches');
      assert.equal(items.find(({ user }) => user.id === account.id)?.score, 100);
    });

    it("loses the guest's token", async () => {
      await assert.rejects(guest.get('/me'), { status: 401 });
    });
  });
}

describe('a guest who signs up mid-session', () => {
  beforeEach(async () => {
    await prepareRoom();
    await voteSeen(guest, session.filmIds[0]);
    account = await signInFrom(guest);
  });

  it('keeps the name in the room until there is a handle', async () => {
    const isTransferred = (event) => event.session.participants[1]?.id === account.id;
    const event = await host.socket.waitForEvent('sessionChanged', isTransferred);
    assert.equal(event.session.participants[1].name, 'Sam');
  });

  it('finishes the session with the earlier votes', async () => {
    await finishProfile(account);
    const player = await joinAsPlayer(account, session.code);
    await player.voteOnAll(session.filmIds.slice(1), 'hate');
    await host.voteOnAll(session.filmIds, 'hate');
    assert.deepEqual(await listIds(account, '/me/films/seen'), [session.filmIds[0]]);
  });
});

describe('a guest who signs in to an account in the same session', () => {
  it('gives it the votes of both, and the later of two on one film', async () => {
    await prepareRoom();
    const [first, second, third] = session.filmIds;
    await guest.vote(first, 'hate');
    await host.voteOnAll([first, second], 'love');
    await guest.voteOnAll([second, third], 'hate');
    const { myVotes } = await getSession(await signInFrom(guest, host.email));
    assert.deepEqual(myVotes, { [first]: 'love', [second]: 'hate', [third]: 'hate' });
  });

  it('stays in the room if the account had left it', async () => {
    await prepareRoom();
    await host.socket.request({ type: 'leave' });
    const { participants } = await getSession(await signInFrom(guest, host.email));
    assert.deepEqual(
      participants.map(({ id, dropped }) => ({ id, dropped })),
      [{ id: host.id, dropped: false }],
    );
  });

  it('leaves finished results unchanged', async () => {
    await prepareResults();
    const { results } = await getSession(host);
    await signInFrom(guest, host.email);
    assert.deepEqual((await getSession(host)).results, results);
  });

  it('brings "Seen it" from a finished session', async () => {
    await prepareResults();
    await signInFrom(guest, host.email);
    assert.deepEqual(await listIds(host, '/me/films/seen'), [session.filmIds[0]]);
  });
});

describe("signing in with a guest's token", () => {
  it('brings a pending invitation', async () => {
    await prepareResults();
    const { code } = await host.post(`/sessions/${session.id}/next`);
    account = await signInFrom(guest, (await server.signUp()).email);
    assert.equal((await account.get('/session-invitations')).items[0].code, code);
  });

  it('brings a removal', async () => {
    ({ session, host, guest } = await openGuestLobby(server));
    await host.delete(`/sessions/${session.id}/participants/${guest.id}`);
    account = await signInFrom(guest, (await server.signUp()).email);
    await assert.rejects(account.post('/sessions/join', { code: session.code }), { status: 404 });
  });

  it('completes a transfer that failed partway', async (t) => {
    t.mock.method(server.context.logger, 'error', () => {});
    await prepareResults();
    const member = await server.signUp();
    const allowWrites = await refuseWrites(server.db, 'swipe_events', `user_id = ${member.id}`);
    await assert.rejects(signInFrom(guest, member.email), { status: 500 });
    await allowWrites();
    await signInFrom(guest, member.email);
    assert.deepEqual(await listIds(member, '/me/films/seen'), [session.filmIds[0]]);
  });
});

describe("signing in with a member's token", () => {
  it('transfers nothing', async () => {
    await prepareResults();
    await signInFrom(host);
    assert.deepEqual(await listIds(host, '/sessions?state=finished'), [session.id]);
  });
});

describe('a block on a guest who then signs up', () => {
  beforeEach(async () => {
    await prepareResults();
    await host.put(`/blocks/${guest.id}`);
    account = await signInFrom(guest);
    await finishProfile(account);
  });

  it('keeps the account from messaging the blocker', async () => {
    await assert.rejects(account.put(`/threads/direct/${host.id}`), { status: 404 });
  });

  it('is listed once, with the account', async () => {
    assert.deepEqual(await listIds(host, '/blocks'), [account.id]);
  });
});

describe('a block on a guest who then signs in as the blocker', () => {
  it('is dropped', async () => {
    await prepareResults();
    await host.put(`/blocks/${guest.id}`);
    assert.deepEqual(await listIds(await signInFrom(guest, host.email), '/blocks'), []);
  });
});
