import { Router } from 'express';
import { z } from 'zod';
import { idSchema } from '../../rules/schemas/common.js';
import { buildSinglePage, createPageQuerySchema } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { getMatchesPage, getPairPage } from './actions.js';
import { listScoredCompanions } from './companions.js';
import { countUnseenMatches, markMatchesSeen } from './queries.js';

const matchesQuerySchema = createPageQuerySchema(z.tuple([z.number(), z.int32(), idSchema]));

export function createMatchRoutes(context) {
  const { db } = context;
  const router = Router();

  router.get('/matches', async (request, response) => {
    const query = parseInput(matchesQuerySchema, request.query);
    response.json(await getMatchesPage(context, request.user.id, query));
  });

  router.get('/matches/unseen', async (request, response) => {
    response.json({ count: await countUnseenMatches(db, request.user.id) });
  });

  router.post('/matches/seen', async (request, response) => {
    await markMatchesSeen(db, request.user.id);
    response.status(204).end();
  });

  router.get('/matches/:userId', async (request, response) => {
    const otherId = parsePathParameter(idSchema, request.params.userId);
    response.json(await getPairPage(context, request.user.id, otherId));
  });

  router.get('/companions', async (request, response) => {
    response.json(buildSinglePage(await listScoredCompanions(context, request.user.id)));
  });

  return router;
}
