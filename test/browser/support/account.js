import { getButton } from './locators.js';

/** Signs in on the Welcome screen. The form submits the code by itself. */
export async function signInByEmail(page, server, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').tap();
  const codeField = page.getByLabel('Six-digit code');
  await codeField.waitFor();
  await codeField.fill(server.mailbox.readCode(email));
}

/** Types a handle and toggles `genres` in a profile form. */
export async function fillProfile(page, handle, genres = ['Drama', 'Comedy', 'Horror']) {
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
  for (const genre of genres) await page.getByRole('checkbox', { name: genre }).tap();
}
