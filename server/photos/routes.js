import { Router } from 'express';
import { AppError } from '../../rules/errors.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_MEGABYTES } from '../../rules/photos.js';
import { photoUrlSchema } from '../../rules/schemas/photos.js';
import { HOUR_MS } from '../../rules/time.js';
import { createUploadReader } from '../http/uploads.js';
import { parsePathParameter } from '../platform/parseInput.js';
import { createSharedRateLimit } from '../platform/rateLimits.js';
import { createWorkQueue } from '../platform/workQueue.js';
import { storePhoto } from './actions.js';
import { findVisibleImage } from './queries.js';

const UPLOAD_LIMIT = { name: 'uploads', limit: 60, windowMs: HOUR_MS };
// sharp shares libuv's four threads with response compression and file reads.
const MAX_CONCURRENT_ENCODINGS = 2;

const readUpload = createUploadReader({
  fieldName: 'photo',
  maxBytes: MAX_PHOTO_BYTES,
  tooLargeMessage: `A photo can be at most ${MAX_PHOTO_MEGABYTES} MB.`,
});

export function createPhotoRoutes({ db }) {
  const router = Router();

  router.get('/photos/:name', async (request, response) => {
    const image = await findVisibleImage(db, parsePathParameter(photoUrlSchema, request.path));
    if (!image) throw new AppError('not_found');
    // A shared cache would go on serving a photo after it is hidden.
    response.set('Cache-Control', 'private, max-age=3600').type('webp').send(image);
  });

  return router;
}

export function createUploadRoutes(context) {
  const router = Router();
  const uploadLimit = createSharedRateLimit(context.db, UPLOAD_LIMIT);
  const encodingQueue = createWorkQueue({ concurrency: MAX_CONCURRENT_ENCODINGS });

  router.post('/uploads', async (request, response) => {
    const userId = request.user.id;
    await uploadLimit.consume(userId);
    const { bytes } = await readUpload(request, response);
    const url = await encodingQueue.runTask(userId, () => storePhoto(context, userId, bytes));
    response.json({ url });
  });

  return router;
}
