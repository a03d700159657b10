import { Router } from 'express';
import { idSchema } from '../../rules/schemas/common.js';
import { buildSinglePage } from '../http/pagination.js';
import { parsePathParameter } from '../platform/parseInput.js';
import { blockUser, unblockUser } from './actions.js';
import { listBlockedUsers } from './queries.js';

export function createBlockRoutes(context) {
  const router = Router();

  router.get('/blocks', async (request, response) => {
    response.json(buildSinglePage(await listBlockedUsers(context.db, request.user.id)));
  });

  router.put('/blocks/:userId', async (request, response) => {
    const blockedId = parsePathParameter(idSchema, request.params.userId);
    await blockUser(context, request.user.id, blockedId);
    response.status(204).end();
  });

  router.delete('/blocks/:userId', async (request, response) => {
    const blockedId = parsePathParameter(idSchema, request.params.userId);
    await unblockUser(context, request.user.id, blockedId);
    response.status(204).end();
  });

  return router;
}
