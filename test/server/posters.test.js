import assert from 'node:assert/strict';
import { after, beforeEach, describe, it, mock } from 'node:test';
import sharp from 'sharp';
import { createPosterStore } from '../../server/posters/posterStore.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const IMAGE = Buffer.from('image');
const unusedFilms = await server.listFilms(40);
let film;

beforeEach(() => {
  film = unusedFilms.pop();
});

const getPosterKey = ({ posterUrl }) => posterUrl.match(/(\w+)\.webp$/)[1];

describe('GET /posters/:key.webp', () => {
  it('sends a WebP image without a token', async () => {
    const response = await fetch(server.url + film.posterUrl);
    assert.equal(response.headers.get('content-type'), 'image/webp');
    assert.equal((await sharp(await response.arrayBuffer()).metadata()).format, 'webp');
  });

  it('allows any cache to keep the image', async () => {
    const { headers } = await fetch(server.url + film.posterUrl, { method: 'HEAD' });
    assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
  });

  it('answers 404 for a key that no film has', async () => {
    await assert.rejects(server.anonymousClient.get(`/posters/${'0'.repeat(32)}.webp`), {
      status: 404,
    });
  });

  it('answers 404 for a malformed key', async () => {
    await assert.rejects(server.anonymousClient.get('/posters/%00.webp'), { status: 404 });
  });

  it('still serves a rendered poster after its film is renamed', async () => {
    await fetch(server.url + film.posterUrl, { method: 'HEAD' });
    await server.db.query("UPDATE films SET title = 'Renamed' WHERE id = $1", [film.id]);
    assert.equal((await fetch(server.url + film.posterUrl, { method: 'HEAD' })).status, 200);
  });
});

describe('the poster store', () => {
  it('shares one render between concurrent requests', async () => {
    const renderPoster = mock.fn(async () => IMAGE);
    const store = createPosterStore(server.db, renderPoster);
    await Promise.all(Array.from({ length: 10 }, () => store.getPoster(getPosterKey(film))));
    assert.equal(renderPoster.mock.callCount(), 1);
  });

  it('reuses the image that another server rendered', async () => {
    await createPosterStore(server.db, async () => IMAGE).getPoster(getPosterKey(film));
    const otherStore = createPosterStore(server.db, async () => Buffer.from('second image'));
    assert.deepEqual(await otherStore.getPoster(getPosterKey(film)), IMAGE);
  });

  it('renders again after a failure', async () => {
    const renderPoster = mock.fn(async () => IMAGE);
    renderPoster.mock.mockImplementationOnce(() => Promise.reject(new Error('Worker exited')));
    const store = createPosterStore(server.db, renderPoster);
    await assert.rejects(store.getPoster(getPosterKey(film)), /Worker exited/);
    assert.deepEqual(await store.getPoster(getPosterKey(film)), IMAGE);
  });
});
