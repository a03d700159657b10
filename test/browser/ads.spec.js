import { dragCard, expectTopCard, getCardStack } from './support/cardStack.js';
import { listStoredSwipes, openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getVisibleText } from './support/locators.js';

async function swipeToFirstAd(fixtures) {
  const feed = await openFeed(fixtures);
  await pressKeyRepeatedly(feed.page, 'ArrowRight', 15);
  await expectTopCard(feed.page, 'Ad');
  return feed;
}

test('the count towards an ad survives a restart', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await pressKeyRepeatedly(page, 'ArrowDown', 9);
  await page.reload();
  await expectTopCard(page, films[9].title);
  await pressKeyRepeatedly(page, 'ArrowDown', 6);
  await expectTopCard(page, 'Ad');
});

test('an ad records nothing, and undo passes over it', async ({ server, openApp }) => {
  const { page, user, films } = await swipeToFirstAd({ server, openApp });
  await dragCard(page, { y: -180 });
  await getButton(page, 'Undo').tap();
  await expectTopCard(page, films[14].title);
  await expect.poll(() => listStoredSwipes(server, user)).toHaveLength(14);
});

test('where no plan is sold, the first ad leads to a free session', async ({ server, openApp }) => {
  const { page } = await swipeToFirstAd({ server, openApp });
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Start a session').tap();
  await expect(getButton(page, 'Create session')).toBeEnabled();
});

test.describe('with a billing service', () => {
  test.use({ build: 'dev' });

  test('a purchase removes the ad that is on top', async ({ server, openApp }) => {
    const { page, user } = await swipeToFirstAd({ server, openApp });
    await getButton(page, 'See Couple Pass').tap();
    await getButton(page, 'Get Couple Pass').tap();
    await expect(getVisibleText(page, 'Couple Pass is active')).toBeVisible();
    await getButton(page, 'Back').tap();

    await expect(getCardStack(page)).not.toHaveAccessibleName(/^Ad\. /);
    await dragCard(page, { x: 180 });
    await expect.poll(() => listStoredSwipes(server, user)).toHaveLength(16);
  });

  test('a purchase can be restored on a second device', async ({ server, openApp }) => {
    const device = { user: await server.signUp(), path: '/app/subscription' };
    const firstPage = await openApp(device);
    await getButton(firstPage, 'Get Premium').tap();
    await expect(getVisibleText(firstPage, 'Premium is active')).toBeVisible();

    const secondPage = await openApp(device);
    await getButton(secondPage, 'Restore purchases').tap();
    await expect(getVisibleText(secondPage, 'Your purchases are restored.')).toBeVisible();
  });
});
