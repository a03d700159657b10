import { AppError } from '../../rules/errors.js';
import { isConnectionError } from '../database/errors.js';

/** Returns the error that the client may see, and logs `error` if it was unexpected. */
export function toAppError(error, logger) {
  if (error instanceof AppError) return error;
  // Express and its body parser mark a malformed request with a 4xx status.
  if (error.status === 413) return new AppError('too_large');
  if (error.status >= 400 && error.status < 500) {
    return new AppError('invalid_input', "The request's URL, headers or JSON body is malformed.");
  }
  logger.error({ err: error }, 'Request failed');
  return new AppError(isConnectionError(error) ? 'unavailable' : 'internal');
}
