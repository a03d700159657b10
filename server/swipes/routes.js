import { Router } from 'express';
import { z } from 'zod';
import { filmIdSchema, idSchema } from '../../rules/schemas/common.js';
import { swipeBatchSchema } from '../../rules/schemas/swipes.js';
import { MAX_SWIPES_PER_REQUEST } from '../../rules/swipes.js';
import { buildPage, buildSinglePage, createPageQuerySchema } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { applySwipeBatch, markFilmWatched } from './actions.js';
import { deleteWatchlistItem, listSwipesOfFilms, listWatchlistItems } from './queries.js';

const lookupSchema = z.object({ filmIds: z.array(filmIdSchema).max(MAX_SWIPES_PER_REQUEST) });
const watchlistQuerySchema = createPageQuerySchema(idSchema);

export function createSwipeRoutes(context) {
  const { db } = context;
  const router = Router();

  router.post('/swipes', async (request, response) => {
    const { swipes } = parseInput(swipeBatchSchema, request.body);
    response.json({ refused: await applySwipeBatch(context, request.user.id, swipes) });
  });

  router.post('/swipes/lookup', async (request, response) => {
    const { filmIds } = parseInput(lookupSchema, request.body);
    response.json(buildSinglePage(await listSwipesOfFilms(db, request.user.id, filmIds)));
  });

  router.get('/watchlist', async (request, response) => {
    const { cursor, limit } = parseInput(watchlistQuerySchema, request.query);
    const range = { beforeSequence: cursor, limit: limit + 1 };
    const rows = await listWatchlistItems(db, request.user.id, range);
    const { items, nextCursor } = buildPage(rows, limit, (row) => row.sequence);
    response.json({ items: items.map((item) => item.film), nextCursor });
  });

  router.delete('/watchlist/:filmId', async (request, response) => {
    const filmId = parsePathParameter(filmIdSchema, request.params.filmId);
    await deleteWatchlistItem(db, request.user.id, filmId);
    response.status(204).end();
  });

  router.put('/watched/:filmId', async (request, response) => {
    const filmId = parsePathParameter(filmIdSchema, request.params.filmId);
    await markFilmWatched(db, request.user.id, filmId);
    response.status(204).end();
  });

  return router;
}
