import { expect } from '@playwright/test';

const MOVE_EVENT_COUNT = 8;

/** The stack's label is its top card's description, which starts with the title. */
export function getCardStack(page) {
  return page.getByRole('group').and(page.getByTestId('card-stack'));
}

export async function expectTopCard(page, title) {
  await expect.poll(() => getCardStack(page).getAttribute('aria-label')).toContain(`${title}. `);
}

/**
 * Puts a finger on the middle of the top card. The events carry timestamps of their own, so a
 * gesture's speed does not depend on how busy the machine is.
 */
export async function touchCard(page) {
  const box = await getCardStack(page).boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devtools = await page.context().newCDPSession(page);
  let offset = { x: 0, y: 0 };
  let timestamp = Date.now() / 1000;

  const dispatch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  await dispatch('touchStart', [start]);

  return {
    /** Moves on to `x` and `y` from where the finger went down. */
    async moveTo({ x = 0, y = 0, durationMs = 200 }) {
      for (let step = 1; step <= MOVE_EVENT_COUNT; step += 1) {
        const progress = step / MOVE_EVENT_COUNT;
        timestamp += durationMs / 1000 / MOVE_EVENT_COUNT;
        await dispatch('touchMove', [
          {
            x: start.x + offset.x + (x - offset.x) * progress,
            y: start.y + offset.y + (y - offset.y) * progress,
          },
        ]);
      }
      offset = { x, y };
    },

    async release() {
      await dispatch('touchEnd', []);
      await devtools.detach();
    },
  };
}

export async function dragCard(page, movement) {
  const finger = await touchCard(page);
  await finger.moveTo(movement);
  await finger.release();
}
