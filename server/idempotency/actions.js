import { createHash } from 'node:crypto';
import { z } from 'zod';
import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { runTransaction } from '../database/pool.js';
import { parseInput } from '../platform/parseInput.js';
import { claimKey, saveResult } from './queries.js';

const KEY_LIFETIME_MS = DAY_MS;

const keySchema = z.guid('The Idempotency-Key header must be a UUID.').optional();

/** Returns `{ userId, key, fingerprint }`, or null if the request has no Idempotency-Key header. */
export function readIdempotencyKey(request) {
  const key = parseInput(keySchema, request.get('Idempotency-Key'));
  if (!key) return null;
  const content = JSON.stringify([request.path, request.body]);
  const fingerprint = createHash('sha256').update(content).digest();
  return { userId: request.user.id, key, fingerprint };
}

/**
 * Runs `create(db)` in a transaction, at most once for each `idempotencyKey`. A retry resolves to
 * the first result, as JSON. A failure stores nothing, so its retry runs `create` again.
 */
export function runIdempotentTransaction({ db: pool, clock }, idempotencyKey, create) {
  if (!idempotencyKey) return runTransaction(pool, create);

  return runTransaction(pool, async (db) => {
    const expiresAt = addMilliseconds(clock.now(), KEY_LIFETIME_MS);
    const stored = await claimKey(db, idempotencyKey, expiresAt);
    if (!stored.fingerprint.equals(idempotencyKey.fingerprint)) {
      throw new AppError('idempotency_key_reused');
    }
    if (stored.result) return stored.result;

    const result = await create(db);
    await saveResult(db, idempotencyKey, result);
    return result;
  });
}
