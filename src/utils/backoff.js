const FIRST_DELAY_MS = 500;

/** Exponential backoff. The jitter keeps clients from all returning at the same moment. */
export function getBackoffDelay(failureCount, maxDelayMs) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** failureCount, maxDelayMs);
  return delayMs * (0.5 + Math.random() / 2);
}
