// Everything that a guest may do. Any other route or frame answers `forbidden`.
import { Router } from 'express';
import { AppError } from '../../rules/errors.js';
import { idSchema } from '../../rules/schemas/common.js';

export const GUEST_ROUTES = [
  'GET /me',
  'POST /auth/logout',
  'GET /films/:filmId',
  'GET /sessions',
  'POST /sessions/join',
  'GET /sessions/:sessionId',
  'GET /sessions/:sessionId/deck-preview',
  'POST /sessions/:sessionId/pick',
  'POST /sessions/:sessionId/next',
  'GET /session-invitations',
  'DELETE /session-invitations/:sessionId',
  // A guest is the host of a room in which no member remains.
  'POST /sessions/:sessionId/start',
  'POST /sessions/:sessionId/end',
  'PUT /sessions/:sessionId/setup',
  'DELETE /sessions/:sessionId/participants/:userId',
];

export const GUEST_FRAME_TYPES = ['ping', 'join', 'vote', 'unvote', 'away', 'leave'];

const createRefusal = () => new AppError('forbidden', 'Sign up to do that.');

/** Middleware that lets a guest's request pass only if it is in GUEST_ROUTES. */
export function createGuestGate() {
  const router = Router();
  router.use((request, _response, next) => (request.user.isGuest ? next() : next('router')));
  // Keeps a route such as GET /sessions/recent from passing as GET /sessions/:sessionId.
  router.param('sessionId', (_request, _response, next, sessionId) =>
    idSchema.safeParse(sessionId).success ? next() : next('route'),
  );
  for (const [method, path] of GUEST_ROUTES.map((route) => route.split(' '))) {
    router[method.toLowerCase()](path, (_request, _response, next) => next('router'));
  }
  router.use(() => {
    throw createRefusal();
  });
  return router;
}

export function requireFrameAccess({ isGuest }, frameType) {
  if (isGuest && !GUEST_FRAME_TYPES.includes(frameType)) throw createRefusal();
}
