import { Router } from 'express';
import { createDeletionSchema } from '../../rules/schemas/accounts.js';
import { parseInput } from '../platform/parseInput.js';
import { requestDeletion } from './actions.js';

export function createDeletionRoutes(context) {
  const router = Router();

  router.post('/me/deletion', async ({ user, body }, response) => {
    parseInput(createDeletionSchema(user.handle), body);
    response.json(await requestDeletion(context, user.id));
  });

  return router;
}
