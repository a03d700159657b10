import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export const SMALL_PHONE = { width: 320, height: 568 };

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores covered screens, which stay in the page, and the title on a poster's placeholder. */
export function getVisibleText(page, text, options) {
  const outsidePlaceholders = page.locator(':not([data-testid=poster-placeholder] *)');
  return page.getByText(text, options).filter({ visible: true }).and(outsidePlaceholders);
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
