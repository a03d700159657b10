import { AppError } from '../../rules/errors.js';
import { SESSION_LIMIT_WINDOW_MS } from '../../rules/sessions.js';
import { addMilliseconds, MINUTE_MS } from '../../rules/time.js';
import { getPlanLimits } from '../people/plans.js';
import { lockUser } from '../people/queries.js';
import { listJoinTimes } from './participantQueries.js';

// The server does not know the user's time zone, so the message gives a duration.
function formatWait(waitMs) {
  const totalMinutes = Math.ceil(waitMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** Throws `limit_reached` unless the user may enter one more session. It locks the user. */
export async function requireSessionAllowance(db, userId, now) {
  await lockUser(db, userId);
  const { sessionsPerDay } = await getPlanLimits(db, userId, now);
  const joinTimes = await listJoinTimes(db, userId, addMilliseconds(now, -SESSION_LIMIT_WINDOW_MS));
  if (joinTimes.length < sessionsPerDay) return;

  const nextFreeAt = addMilliseconds(joinTimes[sessionsPerDay - 1], SESSION_LIMIT_WINDOW_MS);
  const message =
    `You've had your ${sessionsPerDay} free sessions for the day. ` +
    `The next one is free in ${formatWait(nextFreeAt - now)}.`;
  throw new AppError('limit_reached', message, { nextFreeAt });
}
