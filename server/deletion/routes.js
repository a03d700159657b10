import { Router } from 'express';
import { z } from 'zod';
import { createDeletionSchema } from '../../rules/schemas/accounts.js';
import { parseInput } from '../platform/parseInput.js';
import { authenticateDeletionToken, requestDeletion } from './actions.js';

const deletionTokenSchema = z.object({ deletionToken: z.string() });

export function createDeletionRoutes(context) {
  const router = Router();

  router.post('/me/deletion', async ({ user, body }, response) => {
    parseInput(createDeletionSchema(user.handle), body);
    response.json(await requestDeletion(context, user.id));
  });

  return router;
}

export function createSuspendedDeletionRoutes(context) {
  const router = Router();

  router.post('/auth/deletion', async ({ body }, response) => {
    const { deletionToken } = parseInput(deletionTokenSchema, body);
    const user = await authenticateDeletionToken(context, deletionToken);
    parseInput(createDeletionSchema(user.handle), body);
    response.json(await requestDeletion(context, user.id));
  });

  return router;
}
