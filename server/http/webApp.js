import path from 'node:path';
import express from 'express';
import serveCompressed from 'express-static-gzip';
import { AppError } from '../../rules/errors.js';

// Every page of the app is under one of these paths, so none collides with an API route.
const PAGE_PATHS = ['/', '/app{/*rest}', '/join/:code'];

/** Serves the web export in `directory`. */
export function createWebAppRoutes(directory) {
  const router = express.Router();

  // Metro puts a content hash in the name of each file under these two paths.
  const serveHashedFile = serveCompressed(directory, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: { immutable: true, maxAge: '1y' },
  });
  router.get(['/_expo/*file', '/assets/*file'], serveHashedFile, () => {
    throw new AppError('not_found');
  });
  router.get('/favicon.ico', express.static(directory, { maxAge: '1d' }));

  // The files that let /join links open the phone app. Apple's has no extension.
  const setHeaders = (response) => response.type('json');
  router.use('/.well-known', express.static(path.join(directory, '.well-known'), { setHeaders }));

  router.get(PAGE_PATHS, (_request, response, next) => {
    response.sendFile('index.html', { root: directory }, (error) => {
      if (error?.code === 'ENOENT') {
        next(new AppError('not_found', 'The web app is not built. Run `npm run build`.'));
      } else if (error && error.code !== 'ECONNABORTED') {
        next(error);
      }
    });
  });

  return router;
}
