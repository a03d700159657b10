/** A Clock that runs in real time and can jump forward. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
  };
}

/** A Clock that moves only by advance(), so that real elapsed time counts towards no timeout. */
export function createFrozenClock() {
  let timeMs = Date.now();
  return {
    now: () => new Date(timeMs),
    advance(milliseconds) {
      timeMs += milliseconds;
    },
  };
}
