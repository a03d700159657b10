import { setTimeout } from 'node:timers/promises';

const TAP_DURATION_MS = 30;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/**
 * Puts a finger down at `start`. The events carry timestamps of their own, so a gesture's speed
 * does not depend on how busy the machine is.
 */
export async function startTouch(page, start) {
  const devtools = await page.context().newCDPSession(page);
  let offset = { x: 0, y: 0 };
  let timestamp = Date.now() / 1000;

  const dispatchTouch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  await dispatchTouch('touchStart', [start]);

  return {
    /** Moves on to the offset `x`, `y` from `start`. */
    async moveTo({ x = 0, y = 0, durationMs = 200, eventCount = 8 }) {
      for (let step = 1; step <= eventCount; step += 1) {
        const progress = step / eventCount;
        timestamp += durationMs / 1000 / eventCount;
        await dispatchTouch('touchMove', [
          {
            x: start.x + offset.x + (x - offset.x) * progress,
            y: start.y + offset.y + (y - offset.y) * progress,
          },
        ]);
      }
      offset = { x, y };
    },

    async release() {
      await dispatchTouch('touchEnd', []);
      await devtools.detach();
    },
  };
}

/**
 * Sends each of `events` (`{ type, point, timeMs }`) at its time. Like a real finger, it does not
 * wait for the page to handle the one before.
 */
export async function playTouchEvents(page, events) {
  const devtools = await page.context().newCDPSession(page);
  const startTime = Date.now();
  const deliveries = [];
  for (const { type, point, timeMs } of events) {
    await setTimeout(Math.max(0, startTime + timeMs - Date.now()));
    const timestamp = (startTime + timeMs) / 1000;
    const touchPoints = type === 'touchEnd' ? [] : [point];
    deliveries.push(devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp }));
  }
  await Promise.all(deliveries);
  await devtools.detach();
}

/** Taps `points` in turn, `intervalMs` apart, whatever is there by then. */
export function tapPoints(page, points, intervalMs) {
  const events = points.flatMap((point, index) => [
    { type: 'touchStart', point, timeMs: index * intervalMs },
    { type: 'touchEnd', timeMs: index * intervalMs + TAP_DURATION_MS },
  ]);
  return playTouchEvents(page, events);
}
