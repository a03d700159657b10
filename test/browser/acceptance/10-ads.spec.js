import { expectTopCard, getCardStack } from '../support/cardStack.js';
import { openFeed, pressKeyRepeatedly } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';

test('acceptance check 10: a free user gets an ad after 15 cards', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await pressKeyRepeatedly(page, 'ArrowRight', 15);
  await expectTopCard(page, 'Ad');
});

test('acceptance check 10: a premium member gets no ad after 15 cards', async ({
  server,
  openApp,
}) => {
  const user = await server.signUp();
  await server.grantProduct(user, 'premium');
  const { page, films } = await openFeed({ server, openApp }, { user });
  await pressKeyRepeatedly(page, 'ArrowRight', 15);
  await expect(getButton(page, /^Last swiped/)).toContainText(films[14].title);
  await expect(getCardStack(page)).not.toHaveAccessibleName(/^Ad\. /);
});
