import { expect } from '@playwright/test';
import { getCenter, startTouch } from './touch.js';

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

/** Puts a finger on the middle of the top card. */
export async function touchCard(page) {
  return startTouch(page, await getCenter(getCardStack(page)));
}

export async function dragCard(page, movement) {
  const finger = await touchCard(page);
  await finger.moveTo(movement);
  await finger.release();
}
