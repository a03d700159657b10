import { Router } from 'express';
import { z } from 'zod';
import { AppError } from '../../rules/errors.js';
import { parsePathParameter } from '../platform/parseInput.js';

const posterKeySchema = z.hash('md5');

export function createPosterRoutes(store) {
  const router = Router();

  router.get('/posters/:key.webp', async (request, response) => {
    const image = await store.getPoster(parsePathParameter(posterKeySchema, request.params.key));
    if (!image) throw new AppError('not_found');
    // The key is a hash of the title and the design, so a changed poster has a new URL.
    response.set('Cache-Control', 'public, max-age=31536000, immutable').type('webp').send(image);
  });

  return router;
}
