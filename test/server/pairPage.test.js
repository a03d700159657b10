import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { dealDeck } from '../../server/decks/dealDeck.js';
import { startSession } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { buildFilms, getIds, replaceCatalogue, swipeInCommon } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const FILMS = [
  ...buildFilms('horror', 8, { genres: ['Horror'] }),
  ...buildFilms('drama', 30, { genres: ['Drama'] }),
];
let ana;
let ben;

beforeEach(async () => {
  await replaceCatalogue(server.db, FILMS);
  [ana, ben] = [await server.signUp(), await server.signUp()];
  await insertSharedSession(server, [ana, ben]);
});

const getPair = (viewer, other) => viewer.get(`/matches/${other.id}`);

async function getFirstSuggestion(viewer, other) {
  const [{ film, reason }] = (await getPair(viewer, other)).watchTogether;
  return [film.id, reason];
}

describe('GET /matches/:userId', () => {
  it('opens for a match', async () => {
    const cal = await server.signUp();
    await swipeInCommon(server, [ana, cal], { agreementCount: 9, clashCount: 1 });
    await server.runJobs();
    const { user, score, overlap, isMatch } = await getPair(ana, cal);
    assert.deepEqual([user.handle, score, overlap, isMatch], [cal.handle, 90, 10, true]);
  });

  it('opens at a low score for someone from a shared session', async () => {
    await swipeInCommon(server, [ana, ben], { agreementCount: 4, clashCount: 8 });
    const { score, isMatch } = await getPair(ana, ben);
    assert.deepEqual({ score, isMatch }, { score: 33, isMatch: false });
  });

  it('has no score with 9 films in common', async () => {
    await swipeInCommon(server, [ana, ben], { agreementCount: 9 });
    const { score, overlap } = await getPair(ana, ben);
    assert.deepEqual({ score, overlap }, { score: null, overlap: 9 });
  });

  it('does not open for a stranger', async () => {
    await assert.rejects(getPair(ana, await server.signUp()), { status: 404 });
  });

  it("brings the list's score up to date with its own", async () => {
    await swipeInCommon(server, [ana, ben], { agreementCount: 10 });
    await server.runJobs();
    await ben.swipeFilms(['horror-1'], 'hate');
    assert.equal((await getPair(ana, ben)).score, 90);
    assert.equal((await ana.get('/matches')).items[0].score, 90);
  });
});

describe('Watch together', () => {
  it("is the first three films of the pair's deck, from either side", async () => {
    await ana.swipeFilms(['horror-3'], 'love');
    const request = { userIds: [ben.id, ana.id], source: 'feed' };
    const { filmIds } = await dealDeck(server.db, server.context, request);
    for (const { watchTogether } of [await getPair(ana, ben), await getPair(ben, ana)]) {
      assert.deepEqual(
        watchTogether.map(({ film }) => film.id),
        filmIds.slice(0, 3),
      );
    }
  });

  it("names the viewer's own love", async () => {
    await ana.swipeFilms(['drama-7'], 'love');
    assert.deepEqual(await getFirstSuggestion(ana, ben), ['drama-7', 'A love of yours to share']);
  });

  it("does not name the other's love", async () => {
    await ana.swipeFilms(['drama-7'], 'love');
    assert.deepEqual(await getFirstSuggestion(ben, ana), ['drama-7', 'You both like Drama']);
  });

  it("does not reveal the other's vote in a running session", async () => {
    const { players, filmIds } = await startSession([ana, ben]);
    const votedFilmId = filmIds.at(-1);
    await players[0].vote(votedFilmId, 'love');
    const { watchTogether } = await getPair(ben, ana);
    assert.equal(watchTogether.length, 3);
    assert.ok(watchTogether.every(({ film }) => film.id !== votedFilmId));
  });

  it('names a shared favourite genre while there are no verdicts', async () => {
    assert.deepEqual(await getFirstSuggestion(ana, ben), ['drama-1', 'You both like Drama']);
  });

  it('names like-minded people when they are the reason', async () => {
    const others = [await server.signUp(), await server.signUp()];
    for (const user of [ana, ben, ...others]) await user.swipeFilms(['horror-1'], 'hate');
    for (const user of others) await user.swipeFilms(['drama-9'], 'love');
    assert.deepEqual(await getFirstSuggestion(ana, ben), [
      'drama-9',
      'Loved by people with your taste',
    ]);
  });

  it("does not depend on the other's watchlist", async () => {
    const before = await getPair(ana, ben);
    await ben.swipeFilms(['drama-1', 'drama-20'], 'save');
    assert.deepEqual(await getPair(ana, ben), before);
  });

  it('does not reveal a shared love', async () => {
    for (const user of [ana, ben]) await user.swipeFilms(getIds(FILMS), 'love');
    assert.deepEqual(await getFirstSuggestion(ana, ben), ['horror-1', 'A love of yours to share']);
  });
});

describe('insights', () => {
  beforeEach(async () => {
    await server.grantProduct(ana, 'premium');
    await ana.swipeFilms(['horror-1', 'horror-2', 'drama-1'], 'love');
    await ana.swipeFilms(['drama-2', 'drama-3'], 'hate');
    await ben.swipeFilms(['horror-1', 'horror-2', 'drama-2'], 'love');
    await ben.swipeFilms(['drama-1', 'drama-3'], 'hate');
  });

  it('are withheld from a free user, even about a premium one', async () => {
    assert.equal((await getPair(ben, ana)).insights, null);
  });

  it('list shared loves and shared hates', async () => {
    const { insights } = await getPair(ana, ben);
    assert.deepEqual(getIds(insights.sharedLoves), ['horror-2', 'horror-1']);
    assert.deepEqual(getIds(insights.sharedHates), ['drama-3']);
    assert.deepEqual([insights.sharedLoveCount, insights.sharedHateCount], [2, 1]);
  });

  it('give the agreement in each genre', async () => {
    assert.deepEqual((await getPair(ana, ben)).insights.genreOverlap, [
      { genre: 'Drama', agreement: 33, overlap: 3 },
      { genre: 'Horror', agreement: 100, overlap: 2 },
    ]);
  });

  it('name the clash on which everyone else is most one-sided', async () => {
    for (const verdict of ['love', 'love', 'hate']) {
      const other = await server.signUp();
      await other.swipeFilms(['drama-1'], verdict);
      await other.swipeFilms(['drama-2'], 'hate');
    }
    const { film, myVerdict } = (await getPair(ana, ben)).insights.biggestClash;
    assert.deepEqual([film.id, myVerdict], ['drama-2', 'hate']);
  });

  it('have no biggest clash when the two always agree', async () => {
    for (const user of [ana, ben]) await user.swipeFilms(['drama-1', 'drama-2'], 'love');
    assert.equal((await getPair(ana, ben)).insights.biggestClash, null);
  });
});
