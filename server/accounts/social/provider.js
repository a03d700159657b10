import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { AppError } from '../../../rules/errors.js';

export const GOOGLE_ISSUER = 'https://accounts.google.com';

const DISCOVERY_TIMEOUT_MS = 5000;
const CLOCK_TOLERANCE_SECONDS = 60;
const INVALID_TOKEN_ERRORS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

async function fetchMetadata(issuer) {
  const url = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  const response = await fetch(url, { signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const metadata = await response.json();
  if (metadata.issuer !== issuer) {
    throw new Error(`Expected the issuer "${issuer}" at ${url}, but got "${metadata.issuer}".`);
  }
  return {
    authorizationEndpoint: metadata.authorization_endpoint,
    keySet: createRemoteJWKSet(new URL(metadata.jwks_uri)),
  };
}

/** A client of one entry of OIDC_PROVIDERS. It first contacts the provider when it is used. */
export function createProvider({ id, name, issuer, clientId }, logger) {
  // Google otherwise reuses the browser's account without asking. Apple has no such parameter.
  const prompt = issuer === GOOGLE_ISSUER ? 'select_account' : null;
  let metadata;

  function reportOutage(error) {
    logger.error({ err: error, provider: id }, 'Identity provider request failed');
    return new AppError('unavailable', `${name} isn't answering. Try again in a moment.`);
  }

  async function getMetadata() {
    try {
      metadata ??= await fetchMetadata(issuer);
      return metadata;
    } catch (error) {
      throw reportOutage(error);
    }
  }

  /** Returns the token's claims, or null if its signature, issuer, audience or expiry is wrong. */
  async function verifyIdToken(idToken, now) {
    const { keySet } = await getMetadata();
    try {
      const { payload } = await jwtVerify(idToken, keySet, {
        algorithms: ['RS256', 'ES256'],
        // Google also writes its issuer without the scheme.
        issuer: [issuer, issuer.replace('https://', '')],
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
        currentDate: now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
      throw reportOutage(error);
    }
  }

  return { id, name, issuer, clientId, prompt, getMetadata, verifyIdToken };
}
