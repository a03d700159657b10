import { AppError } from '../../rules/errors.js';
import { SESSION_LIMIT_WINDOW_MS } from '../../rules/sessions.js';
import { addMilliseconds, formatWait } from '../../rules/time.js';
import { getPlanLimits } from '../people/plans.js';
import { lockUser } from '../people/queries.js';
import { listPlayTimes } from './participantQueries.js';

/** Locks the user. Returns `{ sessionsPerDay, nextFreeAt }` if they are at their limit, or null. */
async function findReachedLimit(db, userId, now) {
  await lockUser(db, userId);
  const { sessionsPerDay } = await getPlanLimits(db, userId, now);
  const playTimes = await listPlayTimes(db, userId, addMilliseconds(now, -SESSION_LIMIT_WINDOW_MS));
  if (playTimes.length < sessionsPerDay) return null;
  const nextFreeAt = addMilliseconds(playTimes[sessionsPerDay - 1], SESSION_LIMIT_WINDOW_MS);
  return { sessionsPerDay, nextFreeAt };
}

/**
 * Throws `limit_reached` unless `userId` may play one more session. The message is for `callerId`,
 * and if that is someone else, the error's details include `userId`.
 */
export async function requireSessionAllowance(db, userId, now, callerId = userId) {
  const limit = await findReachedLimit(db, userId, now);
  if (!limit) return;
  const { sessionsPerDay, nextFreeAt } = limit;
  const isCaller = userId === callerId;
  const message =
    `${isCaller ? "You've had your" : 'Someone here has had their'} ` +
    `${sessionsPerDay} free sessions for the day. ` +
    `The next one is free in ${formatWait(nextFreeAt - now)}.`;
  throw new AppError('limit_reached', message, isCaller ? { nextFreeAt } : { nextFreeAt, userId });
}
