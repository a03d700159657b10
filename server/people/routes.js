import { Router } from 'express';
import { handleSchema } from '../../rules/schemas/accounts.js';
import { idSchema } from '../../rules/schemas/common.js';
import { buildSinglePage } from '../http/pagination.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { getProfile, getProfileByHandle } from './actions.js';
import { listContacts, listRelations } from './queries.js';

export function createPeopleRoutes({ db, clock }) {
  const router = Router();

  router.get('/contacts', async (request, response) => {
    response.json(buildSinglePage(await listContacts(db, request.user.id)));
  });

  router.get('/handles/:handle', async (request, response) => {
    const handle = parseInput(handleSchema, request.params.handle);
    response.json(await getProfileByHandle(db, request.user.id, handle, clock.now()));
  });

  router.get('/people/:userId', async (request, response) => {
    const userId = parsePathParameter(idSchema, request.params.userId);
    const profile = await getProfile(db, request.user.id, userId, clock.now());
    response.json({ ...profile, relations: await listRelations(db, request.user.id, userId) });
  });

  return router;
}
