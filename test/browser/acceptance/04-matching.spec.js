import { listStoredSwipes, openFeed, pressKeyRepeatedly } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, openTab } from '../support/locators.js';

test('acceptance check 4: agreeing on 8 of 10 films is a match of 80 for both', async ({
  server,
  openApp,
}) => {
  const sam = await openFeed({ server, openApp }, { user: await server.signUp({ handle: 'sam' }) });
  const noor = await openFeed(
    { server, openApp },
    { user: await server.signUp({ handle: 'noor' }) },
  );

  await pressKeyRepeatedly(sam.page, 'ArrowRight', 6);
  await pressKeyRepeatedly(sam.page, 'ArrowLeft', 4);
  await pressKeyRepeatedly(noor.page, 'ArrowRight', 4);
  await pressKeyRepeatedly(noor.page, 'ArrowLeft', 6);
  await expect.poll(() => listStoredSwipes(server, noor.user)).toHaveLength(10);

  await openTab(sam.page, 'Matches');
  await expect(getButton(sam.page, /^@noor, score 80, 10 films in common/)).toBeVisible();
  await openTab(noor.page, 'Matches');
  await expect(getButton(noor.page, /^@sam, score 80, 10 films in common/)).toBeVisible();
});
