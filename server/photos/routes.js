import { Router } from 'express';
import { AppError } from '../../rules/errors.js';
import { photoUrlSchema } from '../../rules/schemas/photos.js';
import { HOUR_MS } from '../../rules/time.js';
import { parsePathParameter } from '../platform/parseInput.js';
import { createSharedRateLimit } from '../platform/rateLimits.js';
import { storePhoto } from './actions.js';
import { findVisibleImage } from './queries.js';
import { readUpload } from './readUpload.js';

const UPLOAD_LIMIT = { name: 'uploads', limit: 60, windowMs: HOUR_MS };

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

  router.post('/uploads', async (request, response) => {
    await uploadLimit.consume(request.user.id);
    const file = await readUpload(request, response);
    response.json({ url: await storePhoto(context, request.user.id, file) });
  });

  return router;
}
