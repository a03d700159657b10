import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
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
