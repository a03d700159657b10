import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { AppError } from '../../rules/errors.js';
import { formatWait, MINUTE_MS, SECOND_MS } from '../../rules/time.js';

function createRateLimitError(waitMs) {
  const message =
    waitMs > MINUTE_MS ? `Too many tries. Try again in ${formatWait(waitMs)}.` : undefined;
  const retryAfterSeconds = Math.ceil(waitMs / SECOND_MS);
  return new AppError('rate_limited', message, { retryAfterSeconds });
}

function wrapLimiter(limiter) {
  return {
    /** Counts `useCount` uses by `key`, and throws `rate_limited` past the limit. */
    async consume(key, useCount = 1) {
      try {
        await limiter.consume(key, useCount);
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
