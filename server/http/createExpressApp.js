import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { AppError } from '../../rules/errors.js';
import { createAuthenticator, requireProfile } from '../accounts/middleware.js';
import { createGuestGate } from '../guests/access.js';
import { raceTimeout, TIMED_OUT } from '../platform/timeouts.js';
import { toAppError } from '../platform/toAppError.js';
import { createAccountLimits } from './accountLimits.js';
import { createProxyWarning } from './proxyWarning.js';
import { createSecurityHeaders } from './securityHeaders.js';
import { createWebAppRoutes } from './webApp.js';

const MAX_BODY_SIZE = '256kb';
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
const HEALTH_TIMEOUT_MS = 2000;

// Logs the route's pattern, not the URL, which can hold a photo's key or a session's code.
function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, route } = request;
      logger.info({ method, route: route?.path, status: response.statusCode, durationMs });
    });
    next();
  };
}

function createErrorHandler(logger) {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const appError = toAppError(error, logger);
    const { retryAfterSeconds } = appError.details;
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    response.status(appError.status).type('json').json({ error: appError });
  };
}

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createExpressApp(context, features, webDirectory) {
  const app = express();
  const mountRouters = (kind) =>
    features.forEach((feature) => feature[kind] && app.use(feature[kind]));

  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), createProxyWarning(context));
  app.use(createSecurityHeaders(), compression());
  // Any origin may call the API, because it authenticates by bearer token and sets no cookies.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  if (webDirectory) app.use(createWebAppRoutes(webDirectory));

  app.use(disableCaching, express.json({ limit: MAX_BODY_SIZE }));
  app.get('/health', async (_request, response) => {
    const result = await raceTimeout(context.db.query('SELECT 1'), HEALTH_TIMEOUT_MS);
    if (result === TIMED_OUT) throw new AppError('unavailable');
    response.json({ status: 'ok' });
  });
  mountRouters('publicRoutes');
  app.use(createAuthenticator(context), createAccountLimits(), createGuestGate());
  mountRouters('accountRoutes');
  app.use(requireProfile);
  mountRouters('routes');

  app.use(() => {
    throw new AppError('not_found');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
