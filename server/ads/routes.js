import { Router } from 'express';
import { getActivity } from './actions.js';

export function createAdRoutes(context) {
  const router = Router();

  router.get('/me/activity', async (request, response) => {
    response.json(await getActivity(context, request.user.id));
  });

  return router;
}
