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
