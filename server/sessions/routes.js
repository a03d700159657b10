import { Router } from 'express';
import { z } from 'zod';
import { codeEntrySchema } from '../../rules/schemas/codes.js';
import { idSchema } from '../../rules/schemas/common.js';
import {
  deckSetupSchema,
  invitationSchema,
  pickSchema,
  sessionEndSchema,
  sessionSetupSchema,
} from '../../rules/schemas/sessions.js';
import { listFilmsByIds } from '../films/queries.js';
import { buildPage, buildSinglePage, createPageQuerySchema } from '../http/pagination.js';
import { readIdempotencyKey } from '../idempotency/actions.js';
import { INVITATION_REQUEST_LIMIT } from '../people/invitationLimit.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { listRecentGroups } from './groups.js';
import { requireParticipant } from './guards.js';
import { listInvitations } from './invitationQueries.js';
import { declineInvitation, inviteToSession } from './invitations.js';
import { joinSessionByCode } from './joining.js';
import { endSession, previewSessionDeck, startSession } from './lifecycle.js';
import { listSessionSummaries } from './listQueries.js';
import { changeDeckSetup, continueSession, createSession, repeatSession } from './lobbies.js';
import { choosePick } from './pick.js';
import { findSession } from './queries.js';
import { removeFromSession } from './removal.js';
import { buildSessionView } from './view.js';

const MAX_LISTED_INVITATIONS = 20;
const STATES_BY_FILTER = { open: ['lobby', 'active'], finished: ['finished'] };

const listQuerySchema = createPageQuerySchema(idSchema).extend({
  state: z.enum(Object.keys(STATES_BY_FILTER)).default('open'),
});

const parseSessionId = (request) => parsePathParameter(idSchema, request.params.sessionId);

export function createSessionRoutes(context) {
  const { db, settings } = context;
  const invitationLimit = createLocalRateLimit(INVITATION_REQUEST_LIMIT);
  const router = Router();

  /** Returns a handler that responds with the user's view of what `getSession` resolves to. */
  function respondWithSession(getSession) {
    return async (request, response) => {
      const userId = request.user.id;
      const session = await getSession(request, userId);
      requireParticipant(session, userId);
      const films = await listFilmsByIds(db, session.filmIds);
      response.json(buildSessionView(session, userId, { films, publicUrl: settings.PUBLIC_URL }));
    };
  }

  router.get('/sessions', async (request, response) => {
    const { state, cursor, limit } = parseInput(listQuerySchema, request.query);
    const filter = { states: STATES_BY_FILTER[state], beforeId: cursor, limit: limit + 1 };
    const rows = await listSessionSummaries(db, request.user.id, filter);
    response.json(buildPage(rows, limit, (row) => row.id));
  });

  router.post(
    '/sessions',
    respondWithSession(async (request, userId) => {
      const setup = parseInput(sessionSetupSchema, request.body);
      if (setup.inviteeIds.length > 0) await invitationLimit.consume(userId);
      return createSession(context, userId, setup, readIdempotencyKey(request));
    }),
  );

  router.post(
    '/sessions/join',
    respondWithSession((request, userId) => {
      const { code } = parseInput(codeEntrySchema, request.body);
      const { isGuest } = request.user;
      const joiner = { userId, isGuest, address: request.ip, isConnected: false };
      return joinSessionByCode(context, code, joiner);
    }),
  );

  router.get(
    '/sessions/:sessionId',
    respondWithSession((request) => findSession(db, parseSessionId(request))),
  );

  router.get('/sessions/:sessionId/deck-preview', async (request, response) => {
    response.json(await previewSessionDeck(context, parseSessionId(request), request.user.id));
  });

  router.put(
    '/sessions/:sessionId/setup',
    respondWithSession((request, userId) => {
      const setup = parseInput(deckSetupSchema, request.body);
      return changeDeckSetup(context, parseSessionId(request), userId, setup);
    }),
  );

  router.delete(
    '/sessions/:sessionId/participants/:userId',
    respondWithSession((request, userId) => {
      const removedId = parsePathParameter(idSchema, request.params.userId);
      return removeFromSession(context, parseSessionId(request), userId, removedId);
    }),
  );

  router.post(
    '/sessions/:sessionId/start',
    respondWithSession((request, userId) => startSession(context, parseSessionId(request), userId)),
  );

  router.post(
    '/sessions/:sessionId/end',
    respondWithSession((request, userId) => {
      const { filmId } = parseInput(sessionEndSchema, request.body);
      return endSession(context, parseSessionId(request), userId, filmId);
    }),
  );

  router.post(
    '/sessions/:sessionId/pick',
    respondWithSession((request, userId) => {
      const { filmId } = parseInput(pickSchema, request.body);
      return choosePick(context, parseSessionId(request), userId, filmId);
    }),
  );

  router.post(
    '/sessions/:sessionId/next',
    respondWithSession(async (request, userId) => {
      await invitationLimit.consume(userId);
      return continueSession(context, parseSessionId(request), userId);
    }),
  );

  router.post(
    '/sessions/:sessionId/repeat',
    respondWithSession(async (request, userId) => {
      await invitationLimit.consume(userId);
      return repeatSession(context, parseSessionId(request), userId);
    }),
  );

  router.post(
    '/sessions/:sessionId/invitations',
    respondWithSession(async (request, userId) => {
      const { inviteeIds } = parseInput(invitationSchema, request.body);
      await invitationLimit.consume(userId);
      return inviteToSession(context, parseSessionId(request), userId, inviteeIds);
    }),
  );

  router.get('/session-groups', async (request, response) => {
    response.json(buildSinglePage(await listRecentGroups(db, request.user.id)));
  });

  router.get('/session-invitations', async (request, response) => {
    const invitations = await listInvitations(db, request.user.id, MAX_LISTED_INVITATIONS);
    response.json(buildSinglePage(invitations));
  });

  router.delete('/session-invitations/:sessionId', async (request, response) => {
    await declineInvitation(context, parseSessionId(request), request.user.id);
    response.status(204).end();
  });

  return router;
}
