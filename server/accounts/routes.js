import { Router } from 'express';
import { profileSchema } from '../../rules/schemas/accounts.js';
import { runTransaction } from '../database/pool.js';
import { parseInput } from '../platform/parseInput.js';
import { getAccount } from './account.js';
import { updateProfile } from './profile.js';
import { revokeTokens } from './tokens.js';

const profileChangesSchema = profileSchema.partial();

export function createAccountRoutes(context) {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getAccount(context.db, request.user.id, context.clock.now()));
  });

  router.patch('/me', async (request, response) => {
    const changes = parseInput(profileChangesSchema, request.body);
    response.json(await updateProfile(context, request.user.id, changes));
  });

  router.post('/auth/logout', async ({ user }, response) => {
    await runTransaction(context.db, (db) => revokeTokens(db, user.id, user.tokenId));
    response.status(204).end();
  });

  return router;
}
