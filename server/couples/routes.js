import { Router } from 'express';
import { codeEntrySchema } from '../../rules/schemas/codes.js';
import { runTransaction } from '../database/pool.js';
import { createGuessLimit } from '../platform/codes.js';
import { parseInput } from '../platform/parseInput.js';
import {
  compareWatchlists,
  getCouple,
  issueLinkCode,
  linkCouple,
  unlinkCouple,
} from './actions.js';

export function createCoupleRoutes(context) {
  const { db: pool, clock } = context;
  const limitGuesses = createGuessLimit(pool, 'couple-code');
  const router = Router();

  router.get('/couple', async (request, response) => {
    response.json(await getCouple(pool, request.user.id, clock.now()));
  });

  router.get('/couple/watchlists', async (request, response) => {
    response.json(await compareWatchlists(pool, request.user.id, clock.now()));
  });

  router.post('/couple/code', async (request, response) => {
    response.json(await issueLinkCode(context, request.user.id));
  });

  router.post('/couple/link', async (request, response) => {
    const { code } = parseInput(codeEntrySchema, request.body);
    const userId = request.user.id;
    response.json(await limitGuesses(userId, () => linkCouple(context, userId, code)));
  });

  router.delete('/couple/link', async (request, response) => {
    await runTransaction(pool, (db) => unlinkCouple(db, request.user.id));
    response.status(204).end();
  });

  return router;
}
