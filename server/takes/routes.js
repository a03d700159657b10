import { Router } from 'express';
import { filmIdSchema, idSchema } from '../../rules/schemas/common.js';
import { takeSchema, takeVoteSchema } from '../../rules/schemas/takes.js';
import { MINUTE_MS } from '../../rules/time.js';
import { readIdempotencyKey } from '../idempotency/actions.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { deleteOwnTake, getFilmTakes, getTake, pinTake, postTake, unpinTake } from './actions.js';
import { voteOnTake } from './voting.js';

const POSTING_LIMIT = { limit: 30, windowMs: 10 * MINUTE_MS };

const parseFilmId = (request) => parsePathParameter(filmIdSchema, request.params.filmId);
const parseTakeId = (request) => parsePathParameter(idSchema, request.params.takeId);

export function createTakeRoutes(context) {
  const router = Router();
  const postingLimit = createLocalRateLimit(POSTING_LIMIT);

  router.get('/films/:filmId/takes', async (request, response) => {
    response.json(await getFilmTakes(context, request.user.id, parseFilmId(request)));
  });

  router.post('/films/:filmId/takes', async (request, response) => {
    const filmId = parseFilmId(request);
    const fields = parseInput(takeSchema, request.body);
    await postingLimit.consume(request.user.id);
    const draft = { ...fields, filmId };
    const take = await postTake(context, request.user.id, draft, readIdempotencyKey(request));
    response.status(201).json(take);
  });

  router.get('/takes/:takeId', async (request, response) => {
    response.json(await getTake(context.db, request.user.id, parseTakeId(request)));
  });

  router.delete('/takes/:takeId', async (request, response) => {
    await deleteOwnTake(context, request.user.id, parseTakeId(request));
    response.status(204).end();
  });

  router.put('/takes/:takeId/vote', async (request, response) => {
    const { value } = parseInput(takeVoteSchema, request.body);
    response.json(await voteOnTake(context, request.user.id, parseTakeId(request), value));
  });

  router.put('/takes/:takeId/pin', async (request, response) => {
    await pinTake(context, request.user.id, parseTakeId(request));
    response.status(204).end();
  });

  router.delete('/takes/:takeId/pin', async (request, response) => {
    await unpinTake(context, request.user.id, parseTakeId(request));
    response.status(204).end();
  });

  return router;
}
