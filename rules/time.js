export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(date, milliseconds) {
  return new Date(date.getTime() + milliseconds);
}

/**
 * Converts a time on a device's clock to the server's, given that the device read `sentAt` when
 * the server reads `now`. The result lies between the Unix epoch and `now`.
 */
export function convertDeviceTime(deviceTime, { now, sentAt = now }) {
  const ageMs = Math.max(sentAt - deviceTime, 0);
  return new Date(Math.max(now - ageMs, 0));
}

/** Returns a duration such as "2 h 5 min", rounded up. */
export function formatWait(waitMs) {
  const totalMinutes = Math.ceil(waitMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
