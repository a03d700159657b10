import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../rules/photos.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { runTransaction } from '../../server/database/pool.js';
import { hidePhotos, requireOwnPhoto } from '../../server/photos/actions.js';
import { openDirectThread, sendMessage } from '../support/chat.js';
import { createPicture, fetchPhotoStatus, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function readStoredMetadata(picture) {
  const url = await uploadPhoto(user, await picture.toBuffer());
  const response = await fetch(`${server.url}${url}`);
  return sharp(await response.arrayBuffer()).metadata();
}

/** Returns a valid JPEG that is padded to `byteCount` bytes. */
async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createPicture().jpeg().toBuffer()], byteCount);
}

describe('POST /uploads', () => {
  for (const format of ['jpeg', 'png', 'gif', 'webp']) {
    it(`stores a ${format} as WebP`, async () => {
      const metadata = await readStoredMetadata(createPicture().toFormat(format));
      assert.deepEqual([metadata.format, metadata.width, metadata.height], ['webp', 64, 48]);
    });
  }

  it('scales a large picture down to 1,600 pixels', async () => {
    const metadata = await readStoredMetadata(createPicture({ width: 3200, height: 800 }).jpeg());
    assert.deepEqual([metadata.width, metadata.height], [1600, 400]);
  });

  it("keeps a phone's portrait photo upright", async () => {
    const sidewaysPicture = createPicture().withMetadata({ orientation: 6 }).jpeg();
    const { width, height, orientation } = await readStoredMetadata(sidewaysPicture);
    assert.deepEqual([width, height, orientation], [48, 64, undefined]);
  });

  it('removes the location data', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
    const metadata = await readStoredMetadata(createPicture().withExif({ IFD3: gpsTags }).jpeg());
    assert.equal(metadata.exif, undefined);
  });

  it('accepts a file of exactly 10 MB', async () => {
    const url = await uploadPhoto(user, await createPaddedJpeg(MAX_PHOTO_BYTES));
    assert.equal(await fetchPhotoStatus(server, url), 200);
  });

  it('refuses a file over 10 MB', async () => {
    const file = await createPaddedJpeg(MAX_PHOTO_BYTES + 1);
    await assert.rejects(uploadPhoto(user, file), { status: 413, message: /10 MB/ });
  });

  it('refuses too many pixels from the header alone', async () => {
    const file = await createPicture().jpeg().toBuffer();
    const heightOffset = file.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    file.writeUInt16BE(60_000, heightOffset);
    file.writeUInt16BE(60_000, heightOffset + 2);
    await assert.rejects(uploadPhoto(user, file), { status: 413, message: /too many pixels/ });
  });

  for (const [name, content] of [
    ['text', 'not a picture'],
    ['an empty file', ''],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a signature without a picture', 'GIF89a'],
  ]) {
    it(`refuses ${name}`, async () => {
      await assert.rejects(uploadPhoto(user, Buffer.from(content)), { status: 415 });
    });
  }

  it('refuses a truncated picture', async () => {
    const file = await createPicture({ width: 800, height: 800 }).jpeg().toBuffer();
    await assert.rejects(uploadPhoto(user, file.subarray(0, file.length / 2)), { status: 415 });
  });

  it('refuses a request that is not multipart', async () => {
    await assert.rejects(user.post('/uploads', { photo: 'x' }), { status: 400 });
  });

  it('refuses a file in another field', async () => {
    const form = new FormData();
    form.append('picture', new Blob(['x']));
    await assert.rejects(user.post('/uploads', form), { status: 400 });
  });

  it('refuses a guest', async () => {
    await assert.rejects(uploadPhoto(server.anonymousClient), { status: 401 });
  });

  it("encodes one account's concurrent uploads one at a time", async (t) => {
    const uploader = await server.signUp();
    const file = await createPicture({ width: 1600, height: 1200 }).jpeg().toBuffer();
    const { toBuffer } = sharp.prototype;
    const taskCounts = [];
    let runningCount = 0;
    t.mock.method(sharp.prototype, 'toBuffer', function countEncoding() {
      runningCount += 1;
      taskCounts.push(runningCount);
      return toBuffer.call(this).finally(() => (runningCount -= 1));
    });
    await Promise.all(Array.from({ length: 8 }, () => uploadPhoto(uploader, file)));
    assert.equal(Math.max(...taskCounts), 1);
  });

  it('allows an account 60 uploads an hour, also when they race', async () => {
    const uploader = await server.signUp();
    const uploads = Array.from({ length: 61 }, () => uploadPhoto(uploader));
    const refusals = (await Promise.allSettled(uploads)).flatMap((result) => result.reason ?? []);
    assert.deepEqual(
      refusals.map((error) => error.status),
      [429],
    );
  });
});

describe('GET /photos/:name', () => {
  it('answers 404 for an unknown key', async () => {
    assert.equal(await fetchPhotoStatus(server, `/photos/${'0'.repeat(32)}.webp`), 404);
  });

  it('answers 404 for a malformed key', async () => {
    assert.equal(await fetchPhotoStatus(server, '/photos/%00.webp'), 404);
  });

  it('answers 404 for a hidden photo', async () => {
    const url = await uploadPhoto(user);
    await hidePhotos(server.db, [url]);
    assert.equal(await fetchPhotoStatus(server, url), 404);
  });
});

describe('the cleanup of uploads', () => {
  it('keeps an unused upload for a day', async () => {
    const url = await uploadPhoto(user);
    await server.advanceTime(23 * HOUR_MS);
    assert.equal(await fetchPhotoStatus(server, url), 200);
    await server.advanceTime(HOUR_MS);
    assert.equal(await fetchPhotoStatus(server, url), 404);
  });

  it('keeps an avatar, a banner and the photo of a message', async () => {
    const urls = [await uploadPhoto(user), await uploadPhoto(user), await uploadPhoto(user)];
    await server.grantProduct(user, 'premium');
    await user.patch('/me', { photoUrl: urls[0], bannerUrl: urls[1] });
    const threadId = await openDirectThread(server, user, await server.signUp());
    await sendMessage(user, threadId, { photoUrl: urls[2] });

    await server.advanceTime(DAY_MS);
    for (const url of urls) assert.equal(await fetchPhotoStatus(server, url), 200);
  });

  it('deletes an avatar that was replaced', async () => {
    const { photoUrl } = await user.patch('/me', { photoUrl: await uploadPhoto(user) });
    await user.patch('/me', { photoUrl: await uploadPhoto(user) });
    await server.advanceTime(DAY_MS);
    assert.equal(await fetchPhotoStatus(server, photoUrl), 404);
  });

  it('keeps a photo that a running request is about to use', async () => {
    const url = await uploadPhoto(user);
    await runTransaction(server.db, async (db) => {
      await requireOwnPhoto(db, user.id, url);
      await server.advanceTime(DAY_MS);
    });
    assert.equal(await fetchPhotoStatus(server, url), 200);
  });
});
