import { AppError } from '../../rules/errors.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { authenticateToken } from './tokens.js';

const ACCOUNT_REQUEST_LIMIT = { limit: 3000, windowMs: MINUTE_MS };

/** Sets `request.user` from the bearer token, and applies the account's request limit. */
export function createAuthenticator(context) {
  const requestLimit = createLocalRateLimit(ACCOUNT_REQUEST_LIMIT);
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    request.user = await authenticateToken(context, token);
    await requestLimit.consume(request.user.id);
    next();
  };
}

export function requireProfile(request, _response, next) {
  if (!request.user.handle) throw new AppError('profile_required');
  next();
}
