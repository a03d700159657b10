import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { setTakeStatus } from '../../server/takes/queries.js';
import { setUserStatus } from '../support/people.js';
import { signUpUsers } from '../support/signUp.js';
import { DEFAULT_FILM_ID, postTake, signUpPremium, voteOnTake } from '../support/takes.js';
import { getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const FILM_TAKES_PATH = `/films/${DEFAULT_FILM_ID}/takes`;

const server = await startTestServer();
after(() => server.close());

let author;
let reader;
let member;

beforeEach(async () => {
  await server.db.query('DELETE FROM takes; DELETE FROM rate_limits');
  [author, reader] = await signUpUsers(server, 2);
  member = await signUpPremium(server);
});

const getCounts = ({ upvotes, downvotes, myVote }) => ({ upvotes, downvotes, myVote });

describe('writing a take', () => {
  it('shows it on the film, trimmed, with its author', async () => {
    await postTake(author, { verdict: 'hate', text: '  The boat sinks.  ', spoiler: true });
    const [{ verdict, text, spoiler, user }] = (await reader.get(FILM_TAKES_PATH)).items;
    assert.deepEqual([verdict, text, spoiler], ['hate', 'The boat sinks.', true]);
    assert.deepEqual(user, { id: author.id, handle: author.handle, photoUrl: null });
  });

  for (const [description, text] of [
    ['10 characters', 'x'.repeat(10)],
    ['1,000 emoji', '👨‍👩‍👧'.repeat(1000)],
  ]) {
    it(`accepts ${description}`, async () => {
      assert.equal((await postTake(author, { text })).text, text);
    });
  }

  for (const [description, fields] of [
    ['9 characters', { text: 'x'.repeat(9) }],
    ['9 emoji', { text: '👍'.repeat(9) }],
    ['1,001 characters', { text: 'x'.repeat(1001) }],
    ['a NUL character', { text: 'long enough\0text' }],
    ['the verdict skip', { verdict: 'skip' }],
    ['a spoiler flag that is not a boolean', { spoiler: 'yes' }],
  ]) {
    it(`refuses ${description}`, async () => {
      await assert.rejects(postTake(author, fields), { status: 400 });
    });
  }

  it('needs a film that exists', async () => {
    await assert.rejects(postTake(author, { filmId: 'no-such-film' }), { status: 404 });
  });

  it('allows a free user one per film, also when requests race', async () => {
    const results = await Promise.allSettled(Array.from({ length: 5 }, () => postTake(author)));
    const codes = results.flatMap((result) => result.reason?.code ?? []);
    assert.deepEqual(codes, Array(4).fill('limit_reached'));
    assert.equal((await author.get(FILM_TAKES_PATH)).canWrite, false);
  });

  it('counts the limit for each film separately', async () => {
    await postTake(author, { filmId: 'barbie-2023' });
    assert.equal((await postTake(author)).filmId, DEFAULT_FILM_ID);
  });

  it('counts a hidden take towards the limit', async () => {
    await setTakeStatus(server.db, (await postTake(author)).id, 'hidden');
    await assert.rejects(postTake(author), { code: 'limit_reached' });
  });

  it('limits a premium member only against a flood', async () => {
    for (let count = 0; count < 30; count += 1) await postTake(member);
    await assert.rejects(postTake(member), { status: 429 });
  });
});

describe("a film's takes", () => {
  it('are the top three by score, and then the newest', async () => {
    const [best, older, newer, worst] = [
      await postTake(member),
      await postTake(member),
      await postTake(member),
      await postTake(member),
    ];
    await voteOnTake(reader, best, 1);
    await voteOnTake(reader, worst, -1);
    const { items } = await reader.get(FILM_TAKES_PATH);
    assert.deepEqual(getIds(items), getIds([best, newer, older]));
  });

  it("list the viewer's own take apart once it leaves the top three", async () => {
    const take = await postTake(author);
    assert.deepEqual((await author.get(FILM_TAKES_PATH)).ownTakes, []);
    for (let count = 0; count < 3; count += 1) await postTake(member);
    assert.deepEqual((await author.get(FILM_TAKES_PATH)).ownTakes, [take]);
  });

  it('show a hidden take to its author, marked as hidden', async () => {
    const take = await postTake(author);
    await setTakeStatus(server.db, take.id, 'hidden');
    assert.deepEqual((await author.get(FILM_TAKES_PATH)).ownTakes, [{ ...take, status: 'hidden' }]);
  });
});

describe('a take is out of reach', () => {
  const setAuthorStatus = (status) => setUserStatus(server.db, author, status);

  for (const [description, removeAccess] of [
    ['it is hidden', (take) => setTakeStatus(server.db, take.id, 'hidden')],
    ['the reader has blocked the author', () => reader.put(`/blocks/${author.id}`)],
    ['the author has blocked the reader', () => author.put(`/blocks/${reader.id}`)],
    ['the author is suspended', () => setAuthorStatus('suspended')],
    ['the author has asked for deletion', () => setAuthorStatus('deletionPending')],
  ]) {
    it(`when ${description}`, async () => {
      const take = await postTake(author);
      await removeAccess(take);
      assert.deepEqual((await reader.get(FILM_TAKES_PATH)).items, []);
      await assert.rejects(reader.get(`/takes/${take.id}`), { status: 404 });
      await assert.rejects(voteOnTake(reader, take, 1), { status: 404 });
    });
  }

  it('without a token, on every route', async () => {
    const takePath = `/takes/${(await postTake(author)).id}`;
    for (const [method, path] of [
      ['GET', FILM_TAKES_PATH],
      ['POST', FILM_TAKES_PATH],
      ['GET', takePath],
      ['DELETE', takePath],
      ['PUT', `${takePath}/vote`],
      ['PUT', `${takePath}/pin`],
      ['DELETE', `${takePath}/pin`],
    ]) {
      await assert.rejects(server.anonymousClient.request(method, path), { status: 401 });
    }
  });

  it('under a malformed id', async () => {
    await assert.rejects(reader.get('/takes/99999999999999999999'), { status: 404 });
  });
});

describe('a vote on a take', () => {
  let take;

  beforeEach(async () => {
    take = await postTake(author);
  });

  it('counts once when it is sent several times at once', async () => {
    await Promise.all([reader, reader, member, member].map((user) => voteOnTake(user, take, 1)));
    const counts = getCounts(await reader.get(`/takes/${take.id}`));
    assert.deepEqual(counts, { upvotes: 2, downvotes: 0, myVote: 1 });
  });

  it("replaces the voter's earlier vote", async () => {
    await voteOnTake(reader, take, 1);
    const counts = getCounts(await voteOnTake(reader, take, -1));
    assert.deepEqual(counts, { upvotes: 0, downvotes: 1, myVote: -1 });
  });

  it('is withdrawn by the value 0', async () => {
    await voteOnTake(reader, take, -1);
    assert.deepEqual(await voteOnTake(reader, take, 0), take);
  });

  it('is refused from the author', async () => {
    await assert.rejects(voteOnTake(author, take, 1), { status: 403 });
  });

  it('is refused with any other value', async () => {
    await assert.rejects(voteOnTake(reader, take, 2), { status: 400 });
  });
});

describe('deleting a take', () => {
  it('removes it, votes and all, and lets the author write again', async () => {
    const take = await postTake(author);
    await voteOnTake(reader, take, 1);
    await author.delete(`/takes/${take.id}`);
    const { items, canWrite } = await author.get(FILM_TAKES_PATH);
    assert.deepEqual({ items, canWrite }, { items: [], canWrite: true });
  });

  it('is refused to anyone but the author', async () => {
    const take = await postTake(author);
    await assert.rejects(reader.delete(`/takes/${take.id}`), { status: 403 });
  });
});

describe('a pin', () => {
  let take;

  beforeEach(async () => {
    take = await postTake(member);
    await member.put(`/takes/${take.id}/pin`);
  });

  const fetchPinnedId = async () => (await reader.get(`/people/${member.id}`)).pinnedTakeId;

  it("shows on a premium member's profile", async () => {
    assert.equal(await fetchPinnedId(), take.id);
  });

  it('is removed by unpinning', async () => {
    await member.delete(`/takes/${take.id}/pin`);
    assert.equal(await fetchPinnedId(), null);
  });

  it('stays when another take is unpinned', async () => {
    await member.delete(`/takes/${(await postTake(member)).id}/pin`);
    assert.equal(await fetchPinnedId(), take.id);
  });

  it('is removed with its take', async () => {
    await member.delete(`/takes/${take.id}`);
    assert.equal(await fetchPinnedId(), null);
  });

  it('is refused to a free user', async () => {
    const { id } = await postTake(author);
    await assert.rejects(author.put(`/takes/${id}/pin`), { code: 'premium_required' });
  });

  it("is refused on someone else's take", async () => {
    const { id } = await postTake(author);
    await assert.rejects(member.put(`/takes/${id}/pin`), { code: 'forbidden' });
  });

  it('is refused on a hidden take', async () => {
    const { id } = await postTake(member);
    await setTakeStatus(server.db, id, 'hidden');
    await assert.rejects(member.put(`/takes/${id}/pin`), { code: 'forbidden' });
  });

  it('cannot be removed by someone else', async () => {
    await assert.rejects(reader.delete(`/takes/${take.id}/pin`), { code: 'forbidden' });
  });
});
