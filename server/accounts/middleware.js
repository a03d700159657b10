import { needsProfile } from '../../rules/accounts.js';
import { AppError } from '../../rules/errors.js';
import { authenticateToken } from './tokens.js';

export function readBearerToken(request) {
  return request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
}

/** Sets `request.user` from the bearer token. */
export function createAuthenticator(context) {
  return async (request, _response, next) => {
    request.user = await authenticateToken(context, readBearerToken(request));
    next();
  };
}

export function requireProfile(request, _response, next) {
  if (needsProfile(request.user)) throw new AppError('profile_required');
  next();
}
