import { convertDeviceTime } from '../../rules/time.js';

/**
 * Returns `swipes` with their times on the server's clock.
 *
 * The conversion adds the request's travel time, which differs from batch to batch. So a swipe is
 * never dated before the one that its `after` names, whose time is in `storedTimes` or this batch.
 */
export function convertSwipeTimes(swipes, { sentAt, now, storedTimes }) {
  const times = new Map(storedTimes);
  for (const { id, at, after } of swipes) {
    if (times.has(id)) continue;
    const convertedTime = convertDeviceTime(at, { sentAt, now });
    const earliestTime = times.get(after) ?? convertedTime;
    times.set(id, convertedTime < earliestTime ? earliestTime : convertedTime);
  }
  return swipes.map((swipe) => ({ ...swipe, at: times.get(swipe.id) }));
}
