import { expect } from '@playwright/test';

/** The stack's label is its top card's description, which starts with the title. */
export function getCardStack(page) {
  return page.getByRole('group').and(page.getByTestId('card-stack'));
}

/** Returns the top card's title, or "Ad". */
export async function readTopTitle(page) {
  const description = await getCardStack(page).getAttribute('aria-label');
  return description.match(/^(Ad(?=\. )|.*?(?=\. \d{4}[,.]))/)[0];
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
    async moveTo({ x = 0, y = 0, durationMs = 200, eventCount = 8 }) {
      for (let step = 1; step <= eventCount; step += 1) {
        const progress = step / eventCount;
        timestamp += durationMs / 1000 / eventCount;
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
