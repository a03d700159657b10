import { Router } from 'express';
import {
  codeLoginSchema,
  codeRequestSchema,
  socialLoginSchema,
} from '../../rules/schemas/accounts.js';
import { MINUTE_MS } from '../../rules/time.js';
import { parseInput } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { getContactEmail } from '../settings.js';
import { createEmailSignIn } from './emailSignIn.js';
import { readBearerToken } from './middleware.js';
import { createSocialSignInRoutes } from './social/routes.js';
import { createSocialSignIn } from './social/socialSignIn.js';

// Leaves room for a crowd behind one network address. The tight limits are per email address.
const NETWORK_ADDRESS_LIMIT = { limit: 1000, windowMs: 10 * MINUTE_MS };

/**
 * A sign-in is answered after each of `signInHooks` has run with `{ userId, previousToken }`, where
 * `previousToken` is the bearer token of the request, if it has one.
 */
export function createSignInRoutes(context, signInHooks) {
  const router = Router();
  const emailSignIn = createEmailSignIn(context);
  const socialSignIn = createSocialSignIn(context);
  const addressLimit = createLocalRateLimit(NETWORK_ADDRESS_LIMIT);

  router.get('/config', (_request, response) => {
    const { settings } = context;
    response.json({
      publicUrl: settings.PUBLIC_URL ?? null,
      contactEmail: getContactEmail(settings),
      privacyUrl: settings.PRIVACY_URL ?? null,
      termsUrl: settings.TERMS_URL ?? null,
      providers: socialSignIn.listProviders(),
    });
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
    const { body } = request;
    const login = body?.provider
      ? await socialSignIn.signInWithIdToken(parseInput(socialLoginSchema, body))
      : await emailSignIn.signInWithCode(parseInput(codeLoginSchema, body));
    const signIn = { userId: login.user.id, previousToken: readBearerToken(request) };
    for (const runHook of signInHooks) await runHook(signIn);
    response.json(login);
  });

  router.use(createSocialSignInRoutes(socialSignIn));

  return router;
}
