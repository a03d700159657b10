import { AppError } from '../../rules/errors.js';
import { authenticateToken } from './tokens.js';

/** Sets `request.user` from the bearer token. */
export function createAuthenticator(context) {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    request.user = await authenticateToken(context, token);
    next();
  };
}

export function requireProfile(request, _response, next) {
  if (!request.user.handle) throw new AppError('profile_required');
  next();
}
