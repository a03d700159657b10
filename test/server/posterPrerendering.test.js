import assert from 'node:assert/strict';
import { after, beforeEach, describe, it, mock } from 'node:test';
import { OPENING_FILM_COUNT } from '../../rules/feed.js';
import { createPosterStore } from '../../server/posters/posterStore.js';
import { createPrerenderJobs } from '../../server/posters/prerenderJobs.js';
import { listUnrenderedPosterKeys } from '../../server/posters/queries.js';
import { buildFilms, getIds, replaceCatalogue } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const IMAGE = Buffer.from('image');
const OPENING_FILMS = buildFilms('opening', OPENING_FILM_COUNT);
const FILMS = [
  ...OPENING_FILMS,
  { id: 'unlabelled' },
  { id: 'obscure', fame: 1 },
  { id: 'own-poster', fame: 5, posterUrl: 'https://example.com/poster.jpg' },
  { id: 'famous', fame: 5 },
];

const server = await startTestServer({ environment: { PRERENDERED_POSTERS: '2' } });
after(() => server.close());
const { db } = server;
await replaceCatalogue(db, FILMS);

let renderPoster;
let store;

beforeEach(async () => {
  await db.query('DELETE FROM posters');
  renderPoster = mock.fn(async () => IMAGE);
  store = createPosterStore(db, renderPoster);
});

/** Runs the jobs until they are done, and returns the titles rendered so far. */
async function runPrerenderJobs(options) {
  const defaults = { db, store, filmCount: FILMS.length, isServerBusy: () => false };
  const [listJob, renderJob] = createPrerenderJobs({ ...defaults, ...options });
  await listJob.run();
  for (let runCount = 0; runCount < FILMS.length; runCount += 1) await renderJob.run();
  return renderPoster.mock.calls.map((call) => call.arguments[0].title);
}

describe('the prerender jobs', () => {
  it('render the opening films first, and then the others by fame', async () => {
    const expectedTitles = [...getIds(OPENING_FILMS), 'famous', 'obscure', 'unlabelled'];
    assert.deepEqual(await runPrerenderJobs(), expectedTitles);
  });

  it('render no more than filmCount posters, also after a restart', async () => {
    await runPrerenderJobs({ filmCount: 2 });
    assert.deepEqual(await runPrerenderJobs({ filmCount: 2 }), ['opening-1', 'opening-2']);
  });

  it('render nothing while the server is busy', async () => {
    assert.deepEqual(await runPrerenderJobs({ isServerBusy: () => true }), []);
  });

  it('render nothing while a request waits for its poster', async () => {
    renderPoster.mock.mockImplementationOnce(() => new Promise(() => {}));
    store.getPoster((await listUnrenderedPosterKeys(db, FILMS.length)).at(-1));
    await waitUntil(store.isRendering, 'the requested render');
    assert.deepEqual(await runPrerenderJobs(), ['unlabelled']);
  });

  it('run in a server that receives no request', async () => {
    server.jobs.start();
    const countPosters = async () => (await db.query('SELECT FROM posters')).rowCount;
    await waitUntil(async () => (await countPosters()) === 2, 'two stored posters');
    assert.deepEqual(await listUnrenderedPosterKeys(db, 2), []);
  });
});
