import { addMilliseconds, DAY_MS, HOUR_MS } from '../../rules/time.js';
import { deleteUnusedPhotos } from './queries.js';
import { createPhotoRoutes, createUploadRoutes } from './routes.js';

// How long a draft can hold a photo before it is sent.
const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

export function createPhotosFeature(context) {
  const { db, clock } = context;
  return {
    publicRoutes: createPhotoRoutes(context),
    accountRoutes: createUploadRoutes(context),
    jobs: [
      {
        name: 'delete unused photos',
        intervalMs: HOUR_MS,
        run: () => deleteUnusedPhotos(db, addMilliseconds(clock.now(), -UNUSED_PHOTO_LIFETIME_MS)),
      },
    ],
  };
}
