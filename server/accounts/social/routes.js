import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { SIGN_IN_RETURN_URLS } from '../../../rules/accounts.js';
import { nonceRequestSchema } from '../../../rules/schemas/accounts.js';
import { parseInput, parsePathParameter } from '../../platform/parseInput.js';

const clientSchema = z.enum(Object.keys(SIGN_IN_RETURN_URLS));
const authorizationResponseSchema = z
  .object({ state: z.string(), id_token: z.string(), error: z.string() })
  .partial();

export function createSocialSignInRoutes(socialSignIn) {
  const router = Router();

  router.post('/auth/nonce', async (request, response) => {
    const { provider } = parseInput(nonceRequestSchema, request.body);
    response.json(await socialSignIn.issueNonce(provider));
  });

  // A provider posts its answer to an https address, which only the server has. The fragment
  // carries it on to the app without putting the ID token in any request log.
  router.post('/auth/callback/:client', urlencoded({ limit: '16kb' }), (request, response) => {
    const client = parsePathParameter(clientSchema, request.params.client);
    const fields = new URLSearchParams(parseInput(authorizationResponseSchema, request.body));
    response.redirect(303, `${SIGN_IN_RETURN_URLS[client]}#${fields}`);
  });

  return router;
}
