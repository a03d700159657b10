import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { buildSwipe, buildUndo } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const unusedFilmIds = await server.listFilmIds(80);
let user;
let filmId;

beforeEach(async () => {
  user = await server.signUp();
  filmId = unusedFilmIds.pop();
});

const sendSwipes = (...swipes) => user.post('/swipes', { swipes });
const getTimeFromNow = (milliseconds) => addMilliseconds(server.clock.now(), milliseconds);

async function getVerdicts() {
  const { loves, hates, myVerdict } = await user.get(`/films/${filmId}`);
  return { loves, hates, myVerdict };
}

async function listWatchlistIds() {
  return (await user.get('/watchlist')).items.map((film) => film.id);
}

describe('POST /swipes', () => {
  it('counts a swipe that is sent twice once', async () => {
    const swipe = buildSwipe(filmId, 'love');
    await Promise.all([sendSwipes(swipe), sendSwipes(swipe, swipe)]);
    assert.deepEqual(await getVerdicts(), { loves: 1, hates: 0, myVerdict: 'love' });
  });

  it('keeps the counts exact across the folding job', async () => {
    await sendSwipes(buildSwipe(filmId, 'love'));
    await server.runJobs();
    await sendSwipes(buildSwipe(filmId, 'hate'));
    assert.deepEqual(await getVerdicts(), { loves: 0, hates: 1, myVerdict: 'hate' });
  });

  it('prefers the swipe made later to the one that arrives later', async () => {
    await sendSwipes(buildSwipe(filmId, 'love'));
    await sendSwipes(buildSwipe(filmId, 'hate', getTimeFromNow(-DAY_MS)));
    assert.equal((await getVerdicts()).myVerdict, 'love');
  });

  it('treats a time in the future as now', async () => {
    await sendSwipes(buildSwipe(filmId, 'love', getTimeFromNow(DAY_MS)));
    await sendSwipes(buildSwipe(filmId, 'hate', getTimeFromNow(0)));
    assert.equal((await getVerdicts()).myVerdict, 'hate');
  });

  it("corrects a phone's slow clock by sentAt", async () => {
    await sendSwipes(buildSwipe(filmId, 'hate', getTimeFromNow(-MINUTE_MS)));
    const sentAt = getTimeFromNow(-2 * MINUTE_MS);
    await user.post('/swipes', { swipes: [buildSwipe(filmId, 'love', sentAt)], sentAt });
    assert.equal((await getVerdicts()).myVerdict, 'love');
  });

  it("corrects a phone's fast clock by sentAt", async () => {
    await sendSwipes(buildSwipe(filmId, 'hate'));
    const olderLove = buildSwipe(filmId, 'love', getTimeFromNow(DAY_MS - MINUTE_MS));
    await user.post('/swipes', { swipes: [olderLove], sentAt: getTimeFromNow(DAY_MS) });
    assert.equal((await getVerdicts()).myVerdict, 'hate');
  });

  it('never dates a swipe before the one that it names in after', async () => {
    const love = buildSwipe(filmId, 'love');
    await sendSwipes(love);
    await sendSwipes({ ...buildSwipe(filmId, 'hate', getTimeFromNow(-MINUTE_MS)), after: love.id });
    assert.equal((await getVerdicts()).myVerdict, 'hate');
  });

  it('takes a cleared verdict out of the counts', async () => {
    await sendSwipes(buildSwipe(filmId, 'love'));
    await sendSwipes(buildSwipe(filmId, 'clear'));
    assert.deepEqual(await getVerdicts(), { loves: 0, hates: 0, myVerdict: null });
  });

  it('refuses bad entries and applies the rest', async () => {
    const malformed = { id: randomUUID(), action: 'adore' };
    const unknownFilm = buildSwipe('no-such-film', 'love');
    const unknownUndo = buildUndo(buildSwipe(filmId, 'hate'));
    const valid = buildSwipe(filmId, 'love');
    const { refused } = await sendSwipes(malformed, unknownFilm, unknownUndo, valid);
    assert.deepEqual(refused, [
      { id: malformed.id, code: 'invalid_input' },
      { id: unknownFilm.id, code: 'not_found' },
      { id: unknownUndo.id, code: 'not_found' },
    ]);
    assert.equal((await getVerdicts()).myVerdict, 'love');
  });

  it('refuses more than 200 entries', async () => {
    const swipes = Array.from({ length: 201 }, () => buildSwipe(filmId, 'love'));
    await assert.rejects(sendSwipes(...swipes), { status: 400, message: /^swipes: .*200/ });
  });
});

describe('undo', () => {
  it('restores the verdict that the swipe had replaced', async () => {
    const hate = buildSwipe(filmId, 'hate');
    await sendSwipes(buildSwipe(filmId, 'love', getTimeFromNow(-MINUTE_MS)), hate);
    await sendSwipes(buildUndo(hate));
    assert.deepEqual(await getVerdicts(), { loves: 1, hates: 0, myVerdict: 'love' });
  });

  it('leaves a newer verdict alone when it arrives late', async () => {
    const love = buildSwipe(filmId, 'love', getTimeFromNow(-MINUTE_MS));
    await sendSwipes(love, buildSwipe(filmId, 'hate'));
    await sendSwipes(buildUndo(love));
    assert.equal((await getVerdicts()).myVerdict, 'hate');
  });

  it('stays undone when the swipe is sent again', async () => {
    const love = buildSwipe(filmId, 'love');
    await sendSwipes(love, buildUndo(love));
    await sendSwipes(love);
    assert.deepEqual(await getVerdicts(), { loves: 0, hates: 0, myVerdict: null });
  });

  it("cannot reach another user's swipe", async () => {
    const love = buildSwipe(filmId, 'love');
    await sendSwipes(love);
    const stranger = await server.signUp();
    await stranger.post('/swipes', { swipes: [buildUndo(love)] });
    assert.equal((await getVerdicts()).myVerdict, 'love');
  });
});

describe('the watchlist', () => {
  it('gains a saved film without a change of verdict', async () => {
    await sendSwipes(buildSwipe(filmId, 'love'), buildSwipe(filmId, 'save'));
    assert.deepEqual(await listWatchlistIds(), [filmId]);
    assert.equal((await getVerdicts()).myVerdict, 'love');
  });

  it('loses a film when its save is undone', async () => {
    const save = buildSwipe(filmId, 'save');
    await sendSwipes(save, buildUndo(save));
    assert.deepEqual(await listWatchlistIds(), []);
  });

  it('keeps a film when a second save of it is undone', async () => {
    const secondSave = buildSwipe(filmId, 'save');
    await sendSwipes(buildSwipe(filmId, 'save'), secondSave, buildUndo(secondSave));
    assert.deepEqual(await listWatchlistIds(), [filmId]);
  });

  it('does not regain a removed film when its save is sent again', async () => {
    const save = buildSwipe(filmId, 'save');
    await sendSwipes(save);
    await user.delete(`/watchlist/${filmId}`);
    await sendSwipes(save);
    assert.deepEqual(await listWatchlistIds(), []);
  });

  it('loses a film that is marked as watched', async () => {
    await sendSwipes(buildSwipe(filmId, 'save'));
    await user.put(`/watched/${filmId}`);
    assert.deepEqual(await listWatchlistIds(), []);
  });

  it('does not regain a watched film from an older save that arrives late', async () => {
    await user.put(`/watched/${filmId}`);
    await sendSwipes(buildSwipe(filmId, 'save', getTimeFromNow(-MINUTE_MS)));
    assert.deepEqual(await listWatchlistIds(), []);
  });

  it('is paged, the latest first', async () => {
    const savedIds = unusedFilmIds.slice(0, 3);
    await user.swipeFilms(savedIds, 'save');
    const firstPage = await user.get('/watchlist?limit=2');
    const lastPage = await user.get(`/watchlist?limit=2&cursor=${firstPage.nextCursor}`);
    const listedIds = [...firstPage.items, ...lastPage.items].map((film) => film.id);
    assert.deepEqual(listedIds, savedIds.toReversed());
    assert.equal(lastPage.nextCursor, null);
  });
});
