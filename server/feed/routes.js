import { Router } from 'express';
import { z } from 'zod';
import { createPageQuerySchema } from '../http/pagination.js';
import { parseInput } from '../platform/parseInput.js';
import { getFeedPage } from './actions.js';
import { feedCursorSchema } from './cursor.js';

// The usual `limit`, with the feed's compressed cursor in place of the usual one.
const feedQuerySchema = createPageQuerySchema(z.never()).extend({ cursor: feedCursorSchema });

export function createFeedRoutes(context) {
  const router = Router();

  router.get('/films', async (request, response) => {
    const { cursor, limit } = parseInput(feedQuerySchema, request.query);
    response.json(await getFeedPage(context, request.user.id, cursor, limit));
  });

  return router;
}
