import { AppError } from '../../../rules/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../../rules/time.js';
import { runTransaction } from '../../database/pool.js';
import { completeSignIn } from '../account.js';
import { upsertUserByEmail } from '../queries.js';
import { generateSecret, hashSecret } from '../tokens.js';
import { createProvider } from './provider.js';
import {
  consumeNonce,
  findUserIdByIdentity,
  insertIdentity,
  insertNonce,
  lockIdentity,
} from './queries.js';
import { getVerifiedEmail } from './verifiedEmail.js';

const NONCE_LIFETIME_MS = 20 * MINUTE_MS;

// The ID token holds only this hash, so someone who intercepts it still lacks the nonce.
function hashNonce(nonce) {
  return hashSecret(nonce).toString('hex');
}

function createRefusal(provider) {
  return new AppError('invalid_code', `Signing in with ${provider.name} didn't work. Try again.`);
}

async function findOrCreateUser(db, identity, now) {
  await lockIdentity(db, identity);
  const knownUserId = await findUserIdByIdentity(db, identity);
  if (knownUserId) return knownUserId;

  const userId = await upsertUserByEmail(db, identity.email, now);
  await insertIdentity(db, identity, userId);
  return userId;
}

export function createSocialSignIn({ db: pool, clock, settings, logger }) {
  const providers = settings.OIDC_PROVIDERS.map((entry) => createProvider(entry, logger));

  function getProvider(providerId) {
    const provider = providers.find(({ id }) => id === providerId);
    if (provider) return provider;
    throw new AppError('invalid_input', "That way of signing in isn't available.", {
      field: 'provider',
    });
  }

  function listProviders() {
    return providers.map(({ id, name }) => ({ id, name }));
  }

  /** Returns a new nonce, with what else the app needs for its authorization request. */
  async function issueNonce(providerId) {
    const { clientId, prompt, getMetadata } = getProvider(providerId);
    const { authorizationEndpoint } = await getMetadata();
    const nonce = generateSecret();
    const nonceHash = hashNonce(nonce);
    await insertNonce(pool, nonceHash, addMilliseconds(clock.now(), NONCE_LIFETIME_MS));
    return { nonce, nonceHash, authorizationEndpoint, clientId, prompt };
  }

  async function signInWithIdToken({ provider: providerId, idToken, nonce }) {
    const provider = getProvider(providerId);
    const now = clock.now();
    const claims = await provider.verifyIdToken(idToken, now);
    if (claims?.nonce !== hashNonce(nonce)) throw createRefusal(provider);

    const { issuer } = provider;
    const identity = { issuer, subject: claims.sub, email: getVerifiedEmail(issuer, claims) };
    const userId = await runTransaction(pool, async (db) => {
      if (!(await consumeNonce(db, claims.nonce, now))) throw createRefusal(provider);
      return findOrCreateUser(db, identity, now);
    });
    return completeSignIn(pool, userId, now);
  }

  return { listProviders, issueNonce, signInWithIdToken };
}
