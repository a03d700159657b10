import { openFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, openTab } from './support/locators.js';
import { openRoomAsFriend } from './support/sessions.js';

for (const key of ['Space', 'Enter']) {
  test(`${key} toggles a checkbox`, async ({ server, openApp }) => {
    const page = await openApp({ user: await server.signUp(), path: '/app/edit-profile' });
    const checkbox = page.getByRole('checkbox', { name: 'Horror' });
    await checkbox.press(key);
    await expect(checkbox).toBeChecked();
  });

  test(`${key} opens a tab`, async ({ server, openApp }) => {
    const { page } = await openFeed({ server, openApp });
    await page.getByRole('tab', { name: 'Tribes' }).press(key);
    await expect(getHeading(page, 'Tribes')).toBeVisible();
  });
}

test('focus skips the controls of a covered tab', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/sessions' });
  await expect(getButton(page, 'New session')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(getButton(page, 'Save')).toBeEnabled();

  await getButton(page, 'Save').press('Tab');
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeFocused();
});

test('Escape closes a dialog and returns focus to its button', async ({ server, openApp }) => {
  const { page } = await openRoomAsFriend(server, openApp);
  await getButton(page, 'Back').press('Enter');
  await getButton(page, 'Keep swiping').press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Back')).toBeFocused();
});
