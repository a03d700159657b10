import { Router } from 'express';
import { idSchema } from '../../rules/schemas/common.js';
import {
  partySchema,
  rsvpSchema,
  tribeInvitationSchema,
  tribeSchema,
  tribeSearchSchema,
} from '../../rules/schemas/tribes.js';
import { buildSinglePage, createPageQuerySchema } from '../http/pagination.js';
import { readIdempotencyKey } from '../idempotency/actions.js';
import { INVITATION_REQUEST_LIMIT } from '../people/invitationLimit.js';
import { parseInput, parsePathParameter } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { declineTribeInvitation, inviteToTribe } from './invitations.js';
import { createTribe, joinTribe, leaveTribe, removeMember } from './membership.js';
import { cancelParty, getParties, scheduleParty, setRsvp } from './parties.js';
import { searchPublicTribes } from './search.js';
import { listInvitingTribes, listJoinedTribes } from './tribeQueries.js';
import { getTribe } from './view.js';

const searchQuerySchema = createPageQuerySchema(idSchema).extend({ search: tribeSearchSchema });

const parseTribeId = (request) => parsePathParameter(idSchema, request.params.tribeId);

function parsePartyKey(request) {
  const partyId = parsePathParameter(idSchema, request.params.partyId);
  return { tribeId: parseTribeId(request), partyId };
}

export function createTribeRoutes(context) {
  const { db } = context;
  const invitationLimit = createLocalRateLimit(INVITATION_REQUEST_LIMIT);
  const router = Router();

  router.get('/tribes', async (request, response) => {
    response.json(buildSinglePage(await listJoinedTribes(db, request.user.id)));
  });

  router.post('/tribes', async (request, response) => {
    const details = parseInput(tribeSchema, request.body);
    const tribe = await createTribe(context, request.user.id, details, readIdempotencyKey(request));
    response.status(201).json(tribe);
  });

  router.get('/tribes/public', async (request, response) => {
    const query = parseInput(searchQuerySchema, request.query);
    response.json(await searchPublicTribes(db, request.user.id, query));
  });

  router.get('/tribes/invitations', async (request, response) => {
    response.json(buildSinglePage(await listInvitingTribes(db, request.user.id)));
  });

  router.get('/tribes/:tribeId', async (request, response) => {
    response.json(await getTribe(db, request.user.id, parseTribeId(request)));
  });

  router.post('/tribes/:tribeId/join', async (request, response) => {
    response.json(await joinTribe(context, request.user.id, parseTribeId(request)));
  });

  router.post('/tribes/:tribeId/leave', async (request, response) => {
    await leaveTribe(context, request.user.id, parseTribeId(request));
    response.status(204).end();
  });

  router.post('/tribes/:tribeId/invitations', async (request, response) => {
    const { inviteeIds } = parseInput(tribeInvitationSchema, request.body);
    await invitationLimit.consume(request.user.id);
    await inviteToTribe(context, request.user.id, parseTribeId(request), inviteeIds);
    response.status(204).end();
  });

  router.post('/tribes/:tribeId/decline', async (request, response) => {
    await declineTribeInvitation(context, request.user.id, parseTribeId(request));
    response.status(204).end();
  });

  router.delete('/tribes/:tribeId/members/:userId', async (request, response) => {
    const memberId = parsePathParameter(idSchema, request.params.userId);
    await removeMember(context, request.user.id, parseTribeId(request), memberId);
    response.status(204).end();
  });

  router.get('/tribes/:tribeId/parties', async (request, response) => {
    const parties = await getParties(context, request.user.id, parseTribeId(request));
    response.json(buildSinglePage(parties));
  });

  router.post('/tribes/:tribeId/parties', async (request, response) => {
    const details = { ...parseInput(partySchema, request.body), tribeId: parseTribeId(request) };
    const party = await scheduleParty(
      context,
      request.user.id,
      details,
      readIdempotencyKey(request),
    );
    response.status(201).json(party);
  });

  router.delete('/tribes/:tribeId/parties/:partyId', async (request, response) => {
    await cancelParty(context, request.user.id, parsePartyKey(request));
    response.status(204).end();
  });

  router.put('/tribes/:tribeId/parties/:partyId/rsvp', async (request, response) => {
    const { answer } = parseInput(rsvpSchema, request.body);
    response.json(await setRsvp(context, request.user.id, parsePartyKey(request), answer));
  });

  return router;
}
