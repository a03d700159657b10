import { randomInt } from 'node:crypto';
import { generateCode } from '../../rules/codes.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createSharedRateLimit } from './rateLimits.js';

const WRONG_CODE_LIMIT = { limit: 10, windowMs: 10 * MINUTE_MS };
/** Leaves room for the typing errors of a party on one Wi-Fi. */
export const ADDRESS_WRONG_CODE_LIMIT = { limit: 50, windowMs: 10 * MINUTE_MS };

/** Calls `insert(code)` with random codes until it returns a row, and returns that row. */
export async function insertWithUniqueCode(insert) {
  for (;;) {
    const row = await insert(generateCode(randomInt));
    if (row) return row;
  }
}

/**
 * Returns `limitGuesses(key, redeemCode)`, which counts each `not_found` without a `reason` against
 * `key`: a user id or a network address.
 */
export function createGuessLimit(pool, name, limit = WRONG_CODE_LIMIT) {
  const rateLimit = createSharedRateLimit(pool, { name, ...limit });

  return async function limitGuesses(key, redeemCode) {
    // Counting first and refunding later keeps concurrent guesses within the limit.
    await rateLimit.consume(key);
    let isWrongCode = false;
    try {
      return await redeemCode();
    } catch (error) {
      isWrongCode = error.code === 'not_found' && !error.details.reason;
      throw error;
    } finally {
      if (!isWrongCode) await rateLimit.refund(key);
    }
  };
}
