import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../../rules/errors.js';
import { MINUTE_MS, SECOND_MS } from '../../rules/time.js';

function createRateLimitError(waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  const message = minutes > 1 ? `Too many tries. Try again in ${minutes} minutes.` : undefined;
  const retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  return new AppError('rate_limited', message, { retryAfterSeconds });
}

function wrapLimiter(limiter) {
  return {
    /** Counts one use by `key`, and throws `rate_limited` past the limit. */
    async consume(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw createRateLimitError(rejection.msBeforeNext);
      }
    },

    /** Takes one use back, for limits that count only failures. */
    async refund(key) {
      await limiter.reward(key);
    },
  };
}

/** A limit that each server process counts by itself, against floods. */
export function createLocalRateLimit({ limit, windowMs }) {
  return wrapLimiter(new RateLimiterMemory({ points: limit, duration: windowMs / SECOND_MS }));
}

/** A limit that all servers count together, against guessing. Use it outside transactions. */
export function createSharedRateLimit(pool, { name, limit, windowMs }) {
  return wrapLimiter(
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: name,
      points: limit,
      duration: windowMs / SECOND_MS,
    }),
  );
}
