import { DAY_MS } from '../../rules/time.js';
import { createTribe } from '../support/tribes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';

test('a plan that runs out stops reading as active in the open app', async ({
  server,
  openApp,
}) => {
  const user = await server.signUp();
  await server.grantProduct(user, 'premium', 1);
  const page = await openApp({ user, path: '/app/subscription' });
  await getVisibleText(page, 'Premium is active').waitFor();
  await server.advanceTime(DAY_MS);
  await expect(getVisibleText(page, 'Premium is active')).toBeHidden();
});

test.describe("a limit's error goes away", () => {
  let user;
  let tribes;
  let limitError;

  test.beforeEach(async ({ server, openApp }) => {
    user = await server.signUp();
    tribes = await Promise.all(Array.from({ length: 3 }, () => createTribe(user)));
    const fourthTribe = await createTribe(await server.signUp());
    const page = await openApp({ user, path: `/app/tribes/${fourthTribe.id}` });
    await getButton(page, 'Join Tribe').tap();
    limitError = getVisibleText(page, 'the limit of 3 Tribes');
    await limitError.waitFor();
  });

  test('when Premium raises the limit', async ({ server }) => {
    await server.grantProduct(user, 'premium');
    await expect(limitError).toBeHidden();
  });

  test('when the user is below the limit again', async () => {
    await user.post(`/tribes/${tribes[0].id}/leave`);
    await expect(limitError).toBeHidden();
  });
});
