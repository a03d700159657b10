import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';

const EMAIL = 'newt@example.com';

test('Resend clears the error of a wrong code', async ({ server, openApp }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
  await getButton(page, 'Email me a code').tap();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(server.mailbox.readCode(EMAIL) === '000000' ? '000001' : '000000');
  await getVisibleText(page, 'That code is wrong').waitFor();

  await getButton(page, 'Resend code').tap();
  await expect(getVisibleText(page, 'We sent a new one')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});
