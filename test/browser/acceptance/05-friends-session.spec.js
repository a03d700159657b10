import { expect, test } from '../support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
} from '../support/locators.js';
import { enterSessionCode, pressButtonRepeatedly, readShownCode } from '../support/sessions.js';

test('acceptance check 5: two friends vote on 20 films and get their results', async ({
  server,
  openApp,
}) => {
  test.slow();
  const sam = await server.signUp({ handle: 'sam' });
  const noor = await server.signUp({ handle: 'noor' });
  const hostPage = await openApp({ user: sam, path: '/app/sessions' });
  const guestPage = await openApp({ user: noor, path: '/app/sessions' });

  await getButton(hostPage, 'New session').tap();
  await getButton(hostPage, 'Create session').tap();
  await enterSessionCode(guestPage, (await readShownCode(hostPage)).toLowerCase());
  await expect(getVisibleText(guestPage, 'Waiting for @sam to start')).toBeVisible();
  await getButton(hostPage, 'Start swiping').tap();

  await pressButtonRepeatedly(hostPage, 'Love', 7);
  await pressButtonRepeatedly(hostPage, 'Hate', 13);
  await expect(getVisibleText(hostPage, 'Waiting for @noor.')).toBeVisible();
  await expectNoSeriousAxeFindings(hostPage);
  const [{ id }] = (await sam.get('/sessions?state=open')).items;
  const { films } = await sam.get(`/sessions/${id}`);
  await pressButtonRepeatedly(guestPage, 'Love', 2);
  await pressButtonRepeatedly(guestPage, 'Hate', 18);

  for (const page of [hostPage, guestPage]) {
    await expect(getVisibleText(page, 'You both loved it')).toBeVisible();
    await expect(getHeading(page, 'You both also loved')).toBeVisible();
    for (const { title } of films.slice(0, 2)) {
      await expect(getVisibleText(page, title, { exact: true })).toBeVisible();
    }
    await expect(page.getByRole('button', { name: /^You & @\w+ 75%$/ })).toBeVisible();
  }
  await expectNoSeriousAxeFindings(hostPage);
});
