import { Router } from 'express';
import { codeLoginSchema, codeRequestSchema } from '../../rules/schemas/accounts.js';
import { MINUTE_MS } from '../../rules/time.js';
import { parseInput } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { createEmailSignIn } from './emailSignIn.js';

// Leaves room for a crowd behind one network address. The tight limits are per email address.
const NETWORK_ADDRESS_LIMIT = { limit: 1000, windowMs: 10 * MINUTE_MS };

export function createSignInRoutes(context) {
  const router = Router();
  const emailSignIn = createEmailSignIn(context);
  const addressLimit = createLocalRateLimit(NETWORK_ADDRESS_LIMIT);

  router.get('/config', (_request, response) => {
    response.json({ publicUrl: context.settings.PUBLIC_URL ?? null });
  });

  router.use('/auth', async (request, _response, next) => {
    await addressLimit.consume(request.ip);
    next();
  });

  router.post('/auth/code', async (request, response) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    await emailSignIn.sendCode(email);
    response.json({ email });
  });

  router.post('/auth/login', async (request, response) => {
    response.json(await emailSignIn.signInWithCode(parseInput(codeLoginSchema, request.body)));
  });

  return router;
}
