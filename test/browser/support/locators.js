import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Covered screens stay in the page, so a text alone can match more than the one that is shown. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).tap();
}

export async function expectNoSeriousAxeFindings(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect(findings).toEqual([]);
}
