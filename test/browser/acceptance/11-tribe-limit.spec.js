import { createTribe } from '../../support/tribes.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, openTab } from '../support/locators.js';

test('acceptance check 11: a free user in 3 Tribes cannot join a 4th', async ({
  server,
  openApp,
}) => {
  const [user, owner] = [await server.signUp(), await server.signUp()];
  await server.grantProduct(owner, 'premium');
  for (const name of ['First Row', 'Second Reel', 'Third Act']) {
    await createTribe(owner, { name, members: [user] });
  }
  await createTribe(owner, { name: 'Fourth Wall' });

  const page = await openApp({ user });
  await openTab(page, 'Tribes');
  await getButton(page, 'Search Tribes').tap();
  await page.getByRole('button', { name: 'Fourth Wall' }).tap();
  await getButton(page, 'Join Tribe').tap();

  await expect(page.getByRole('alert')).toContainText('limit of 3 Tribes');
  expect((await user.get('/tribes')).items).toHaveLength(3);
});
