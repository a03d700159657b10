import { createPhotoRoutes, createUploadRoutes } from './routes.js';

export function createPhotosFeature(context) {
  return {
    publicRoutes: createPhotoRoutes(context),
    accountRoutes: createUploadRoutes(context),
  };
}
