import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { encodeCursor } from '../../server/http/pagination.js';
import { setTakeStatus } from '../../server/takes/queries.js';
import { signUpUsers } from '../support/signUp.js';
import {
  DEFAULT_FILM_ID,
  insertFilmTotals,
  postTake,
  signUpPremium,
  voteOnTake,
} from '../support/takes.js';
import { deleteAllSwipes, getIds } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const HORROR_FILM_ID = 'the-blair-witch-project-1999';

const server = await startTestServer();
after(() => server.close());

const filmIds = await server.listFilmIds(7);
const voters = await signUpUsers(server, 3);
const [freeUser] = voters;
let author;
let member;

beforeEach(async () => {
  await server.db.query('DELETE FROM takes');
  await deleteAllSwipes(server.db);
  [author, member] = [await signUpPremium(server), await signUpPremium(server)];
});

async function listEntryIds(pathInVault) {
  return getIds((await member.get(`/vault/${pathInVault}`)).items);
}

async function postVotedTake(values, fields) {
  const take = await postTake(author, fields);
  await Promise.all(values.map((value, index) => voteOnTake(voters[index], take, value)));
  return take;
}

describe('Controversial', () => {
  it('ranks films by the smaller side over the larger, then by verdicts', async () => {
    const [lopsided, even, mostlyHated, evenAndPopular] = filmIds;
    await insertFilmTotals(server, {
      [lopsided]: [90, 10],
      [even]: [10, 10],
      [mostlyHated]: [10, 20],
      [evenAndPopular]: [50, 50],
    });
    const expectedIds = [evenAndPopular, even, mostlyHated, lopsided];
    assert.deepEqual(await listEntryIds('controversial'), expectedIds);
  });

  it('admits a film at its 20th verdict', async () => {
    await insertFilmTotals(server, { [DEFAULT_FILM_ID]: [16, 3] });
    assert.deepEqual(await listEntryIds('controversial'), []);
    await member.swipeFilms([DEFAULT_FILM_ID], 'hate');
    await server.runJobs();
    const [{ loves, hates, controversy }] = (await member.get('/vault/controversial')).items;
    assert.deepEqual([loves, hates, controversy], [16, 4, 0.25]);
  });

  it('shows an older take for a side that has none in the period', async () => {
    await insertFilmTotals(server, { [DEFAULT_FILM_ID]: [10, 10] });
    const olderTake = await postTake(author);
    await server.advanceTime(8 * DAY_MS);
    await postTake(author, { verdict: 'hate' });
    const [{ takeFor }] = (await member.get('/vault/controversial?period=week')).items;
    assert.equal(takeFor.id, olderTake.id);
  });

  it('shows the top take for and against each film', async () => {
    await insertFilmTotals(server, { [DEFAULT_FILM_ID]: [10, 10] });
    const bestFor = await postVotedTake([1, 1]);
    const bestAgainst = await postVotedTake([], { verdict: 'hate' });
    await postVotedTake([1]);
    await postVotedTake([-1], { verdict: 'hate' });
    const [{ takeFor, takeAgainst }] = (await member.get('/vault/controversial')).items;
    assert.deepEqual(getIds([takeFor, takeAgainst]), getIds([bestFor, bestAgainst]));
  });

  it("passes over a blocked author's take for the next best", async () => {
    await insertFilmTotals(server, { [DEFAULT_FILM_ID]: [10, 10] });
    await postVotedTake([1, 1]);
    const nextBest = await postTake(freeUser);
    await author.put(`/blocks/${member.id}`);
    const [{ takeFor, takeAgainst }] = (await member.get('/vault/controversial')).items;
    assert.deepEqual([takeFor.id, takeAgainst], [nextBest.id, null]);
  });
});

describe('Top rated', () => {
  it('ranks takes by upvotes minus downvotes', async () => {
    const second = await postVotedTake([1, 1, -1]);
    const first = await postVotedTake([1, 1]);
    const third = await postVotedTake([-1]);
    assert.deepEqual(await listEntryIds('top-rated'), getIds([first, second, third]));
  });

  it('fills a page past hidden takes', async () => {
    const visible = await postVotedTake([1]);
    await setTakeStatus(server.db, (await postVotedTake([1, 1])).id, 'hidden');
    assert.deepEqual(await listEntryIds('top-rated?limit=1'), [visible.id]);
  });
});

describe('Most debated', () => {
  it('ranks the takes that have votes by their total, up or down', async () => {
    const first = await postVotedTake([1, -1, -1]);
    const second = await postVotedTake([1, 1]);
    await postVotedTake([]);
    assert.deepEqual(await listEntryIds('most-debated'), getIds([first, second]));
  });

  it('counts a vote for 30 days', async () => {
    const take = await postVotedTake([1]);
    await server.advanceTime(29 * DAY_MS);
    assert.deepEqual(await listEntryIds('most-debated'), [take.id]);
    await server.advanceTime(2 * DAY_MS);
    assert.deepEqual(await listEntryIds('most-debated'), []);
  });

  it('counts an old vote again only if it is changed', async () => {
    const take = await postVotedTake([1]);
    await server.advanceTime(31 * DAY_MS);
    assert.equal((await voteOnTake(voters[0], take, 1)).recentVoteCount, 0);
    assert.equal((await voteOnTake(voters[0], take, -1)).recentVoteCount, 1);
  });

  it('keeps the recent count when an old vote is withdrawn', async () => {
    const take = await postVotedTake([1]);
    await server.advanceTime(31 * DAY_MS);
    await voteOnTake(voters[1], take, 1);
    assert.equal((await voteOnTake(voters[0], take, 0)).recentVoteCount, 1);
  });
});

for (const list of ['controversial', 'top-rated', 'most-debated']) {
  describe(`GET /vault/${list}`, () => {
    const path = `/vault/${list}`;

    /** Puts the film, or a take on it, on all three lists. */
    async function addEntry(filmId) {
      await insertFilmTotals(server, { [filmId]: [10, 30] });
      await postVotedTake([1], { filmId });
    }

    async function listEntryFilmIds(query) {
      const { items } = await member.get(`${path}?${query}`);
      return items.map((entry) => entry.filmId ?? entry.id);
    }

    it('sends a free user the first five entries and no cursor', async () => {
      await Promise.all(filmIds.map(addEntry));
      const { items, nextCursor, isLimited } = await freeUser.get(`${path}?limit=100`);
      assert.deepEqual(getIds(items), (await listEntryIds(list)).slice(0, 5));
      assert.deepEqual([items.length, nextCursor, isLimited], [5, null, true]);
    });

    it('pages a premium member through every entry, ties included', async () => {
      await Promise.all(filmIds.map(addEntry));
      const firstPage = await member.get(`${path}?limit=4`);
      const lastPage = await member.get(`${path}?limit=4&cursor=${firstPage.nextCursor}`);
      assert.equal(new Set(getIds([...firstPage.items, ...lastPage.items])).size, filmIds.length);
      assert.equal(lastPage.nextCursor, null);
    });

    it('filters by genre', async () => {
      await Promise.all([DEFAULT_FILM_ID, HORROR_FILM_ID].map(addEntry));
      assert.deepEqual(await listEntryFilmIds('genre=Horror'), [HORROR_FILM_ID]);
    });

    it('filters by the period in which takes were written', async () => {
      await addEntry(DEFAULT_FILM_ID);
      await server.advanceTime(8 * DAY_MS);
      await addEntry(HORROR_FILM_ID);
      assert.deepEqual(await listEntryFilmIds('period=week'), [HORROR_FILM_ID]);
      assert.equal((await listEntryFilmIds('period=month')).length, 2);
    });

    it("refuses a free user the filters and a premium member's cursor", async () => {
      await Promise.all([DEFAULT_FILM_ID, HORROR_FILM_ID].map(addEntry));
      const { nextCursor } = await member.get(`${path}?limit=1`);
      for (const query of ['genre=Horror', 'period=week', `cursor=${nextCursor}`]) {
        await assert.rejects(freeUser.get(`${path}?${query}`), { code: 'premium_required' });
      }
    });

    it('refuses a request without a token', async () => {
      await assert.rejects(server.anonymousClient.get(path), { status: 401 });
    });

    it('refuses a malformed query', async () => {
      const cursor = encodeCursor([2 ** 40, '1']);
      for (const query of ['genre=Jazz', 'period=decade', 'limit=0', `cursor=${cursor}`]) {
        await assert.rejects(member.get(`${path}?${query}`), { status: 400 });
      }
    });
  });
}
