import { Router } from 'express';
import { z } from 'zod';
import { GENRES } from '../../rules/genres.js';
import { filmIdSchema, idSchema } from '../../rules/schemas/common.js';
import { PERIOD_DAYS } from '../../rules/vault.js';
import { createPageQuerySchema } from '../http/pagination.js';
import { parseInput } from '../platform/parseInput.js';
import { listControversialFilms, listRankedTakes } from './actions.js';

function createVaultQuerySchema(positionSchemas) {
  return createPageQuerySchema(z.tuple(positionSchemas)).extend({
    genre: z.enum(GENRES).optional(),
    period: z.enum(Object.keys(PERIOD_DAYS)).optional(),
  });
}

const filmsQuerySchema = createVaultQuerySchema([
  z.number().min(0).max(1),
  z.int32(),
  filmIdSchema,
]);
const takesQuerySchema = createVaultQuerySchema([z.int32(), idSchema]);

export function createVaultRoutes(context) {
  const router = Router();

  router.get('/vault/controversial', async (request, response) => {
    const query = parseInput(filmsQuerySchema, request.query);
    response.json(await listControversialFilms(context, request.user.id, query));
  });

  for (const list of ['top-rated', 'most-debated']) {
    router.get(`/vault/${list}`, async (request, response) => {
      const query = parseInput(takesQuerySchema, request.query);
      response.json(await listRankedTakes(context, request.user.id, list, query));
    });
  }

  return router;
}
