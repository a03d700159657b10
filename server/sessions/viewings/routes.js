import { Router } from 'express';
import { z } from 'zod';
import { filmIdSchema, idSchema, instantSchema } from '../../../rules/schemas/common.js';
import {
  companionIdsSchema,
  outcomeSchema,
  viewingSchema,
} from '../../../rules/schemas/viewings.js';
import { buildSinglePage, createPageQuerySchema } from '../../http/pagination.js';
import { parseInput, parsePathParameter } from '../../platform/parseInput.js';
import { cancelViewing, listViewings, saveOutcome } from './actions.js';
import { chooseWantedFilm, getWantedPage, getWatchedPage } from './sharedFilms.js';

const sharedFilmsQuerySchema = createPageQuerySchema(z.tuple([instantSchema, filmIdSchema])).extend(
  {
    companionIds: z
      .string()
      .transform((text) => text.split(','))
      .pipe(companionIdsSchema),
  },
);

const parseViewingId = (request) => parsePathParameter(idSchema, request.params.viewingId);

export function createViewingRoutes(context) {
  const router = Router();

  router.get('/viewings', async (request, response) => {
    response.json(buildSinglePage(await listViewings(context, request.user.id)));
  });

  router.post('/viewings', async (request, response) => {
    const choice = parseInput(viewingSchema, request.body);
    response.json(await chooseWantedFilm(context, request.user.id, choice));
  });

  router.delete('/viewings/:viewingId', async (request, response) => {
    await cancelViewing(context, request.user.id, parseViewingId(request));
    response.status(204).end();
  });

  router.put('/viewings/:viewingId/outcome', async (request, response) => {
    const { outcome } = parseInput(outcomeSchema, request.body);
    await saveOutcome(context, request.user.id, parseViewingId(request), outcome);
    response.status(204).end();
  });

  router.get('/shared-films/wanted', async (request, response) => {
    const query = parseInput(sharedFilmsQuerySchema, request.query);
    response.json(await getWantedPage(context, request.user.id, query));
  });

  router.get('/shared-films/watched', async (request, response) => {
    const query = parseInput(sharedFilmsQuerySchema, request.query);
    response.json(await getWatchedPage(context, request.user.id, query));
  });

  return router;
}
