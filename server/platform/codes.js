import { randomInt } from 'node:crypto';
import { generateCode } from '../../rules/codes.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createSharedRateLimit } from './rateLimits.js';

const WRONG_CODE_LIMIT = { limit: 10, windowMs: 10 * MINUTE_MS };

/** Calls `insert(code)` with random codes until it returns a row, and returns that row. */
export async function insertWithUniqueCode(insert) {
  for (;;) {
    const row = await insert(generateCode(randomInt));
    if (row) return row;
  }
}

/** Returns `limitGuesses(userId, redeemCode)`, which counts each `not_found` against the user. */
export function createGuessLimit(pool, name) {
  const rateLimit = createSharedRateLimit(pool, { name, ...WRONG_CODE_LIMIT });

  return async function limitGuesses(userId, redeemCode) {
    // Counting first and refunding later keeps concurrent guesses within the limit.
    await rateLimit.consume(userId);
    let isWrongCode = false;
    try {
      return await redeemCode();
    } catch (error) {
      isWrongCode = error.code === 'not_found';
      throw error;
    } finally {
      if (!isWrongCode) await rateLimit.refund(userId);
    }
  };
}
