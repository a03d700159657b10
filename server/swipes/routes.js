import { Router } from 'express';
import { z } from 'zod';
import { FILM_LIST_FILTERS } from '../../rules/filmState.js';
import { filmIdSchema, idSchema, instantSchema } from '../../rules/schemas/common.js';
import { swipeBatchSchema } from '../../rules/schemas/swipes.js';
import { MAX_SWIPES_PER_DAY, MAX_SWIPES_PER_REQUEST } from '../../rules/swipes.js';
import { DAY_MS } from '../../rules/time.js';
import { buildPage, buildSinglePage, createPageQuerySchema } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { createWorkQueue } from '../platform/workQueue.js';
import { applyFilmActions, applySwipeBatch } from './actions.js';
import { countUserFilms, listFilmStates, listUserFilms } from './listQueries.js';

// Half of the database pool.
const MAX_CONCURRENT_WRITES = 8;

const lookupSchema = z.object({ filmIds: z.array(filmIdSchema).max(MAX_SWIPES_PER_REQUEST) });
const listNameSchema = z.enum(Object.keys(FILM_LIST_FILTERS));
const listQuerySchema = createPageQuerySchema(z.tuple([instantSchema, idSchema]));

export function createSwipeRoutes(context) {
  const { db } = context;
  const router = Router();
  const swipeLimit = createLocalRateLimit({ limit: MAX_SWIPES_PER_DAY, windowMs: DAY_MS });
  // One user's writes lock each other out, so they wait here, without a database connection.
  const writeQueue = createWorkQueue({ concurrency: MAX_CONCURRENT_WRITES });

  async function writeSwipes(userId, swipeCount, write) {
    await swipeLimit.consume(userId, swipeCount);
    return writeQueue.runTask(userId, write);
  }

  async function getListPage(request, listName) {
    const { cursor, limit } = parseInput(listQuerySchema, request.query);
    const films = await listUserFilms(db, request.user.id, listName, { cursor, limit: limit + 1 });
    return buildPage(films, limit, (film) => [film.listedAt, film.sequence]);
  }

  function createActionHandler(actions) {
    return async ({ user, params }, response) => {
      const filmId = parsePathParameter(filmIdSchema, params.filmId);
      await writeSwipes(user.id, actions.length, () =>
        applyFilmActions(context, user.id, filmId, actions),
      );
      response.status(204).end();
    };
  }

  router.post('/swipes', async ({ user, body }, response) => {
    const batch = parseInput(swipeBatchSchema, body);
    const refused = await writeSwipes(user.id, batch.swipes.length, () =>
      applySwipeBatch(context, user.id, batch),
    );
    response.json({ refused });
  });

  router.post('/swipes/lookup', async (request, response) => {
    const { filmIds } = parseInput(lookupSchema, request.body);
    response.json(buildSinglePage(await listFilmStates(db, request.user.id, filmIds)));
  });

  router.get('/me/films', async (request, response) => {
    response.json(await countUserFilms(db, request.user.id));
  });

  router.get('/me/films/:listName', async (request, response) => {
    const listName = parsePathParameter(listNameSchema, request.params.listName);
    response.json(await getListPage(request, listName));
  });

  router.get('/watchlist', async (request, response) => {
    response.json(await getListPage(request, 'watchlist'));
  });

  router.delete('/watchlist/:filmId', createActionHandler(['unsave']));
  router.put('/watched/:filmId', createActionHandler(['seen', 'unsave']));

  return router;
}
