import { signInByEmail } from '../support/account.js';
import { expect, test } from '../support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getHeading } from '../support/locators.js';

test('acceptance check 12: deleting with the typed handle leads to a notice at sign-in', async ({
  server,
  openApp,
}) => {
  const user = await server.signUp({ handle: 'leaver' });
  const page = await openApp({ user, path: '/app/settings', locale: 'en-US' });
  await getButton(page, 'Delete my data').tap();
  await getHeading(page, 'What happens').waitFor();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Delete my data').tap();

  await page.getByLabel('Your handle').fill('someone');
  await getButton(page, 'Delete for good').tap();
  await expect(page.getByRole('alert')).toHaveText("That isn't your handle.");
  await page.getByLabel('Your handle').fill('leaver');
  await getButton(page, 'Delete for good').tap();

  await signInByEmail(page, server, user.email);
  await expect(getHeading(page, 'This account is being deleted')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  const { rows } = await server.db.query(
    'SELECT status, purge_at AS "purgeAt" FROM users JOIN deletion_requests ON user_id = id',
  );
  const [{ status, purgeAt }] = rows;
  expect(status).toBe('deletionPending');
  const expectedDate = purgeAt.toLocaleDateString('en-US', { dateStyle: 'medium' });
  await expect(page.getByText(`will be removed on ${expectedDate}`)).toBeVisible();
});
