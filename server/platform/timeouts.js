export const TIMED_OUT = Symbol('timed out');

/** Settles as `promise` does, or resolves to TIMED_OUT after `timeoutMs`. It cancels nothing. */
export function raceTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs, TIMED_OUT);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
