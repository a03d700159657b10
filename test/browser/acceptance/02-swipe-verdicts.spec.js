import { dragCard, expectTopCard, getCardStack } from '../support/cardStack.js';
import { openFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';
import { getButton, getVisibleText } from '../support/locators.js';

test('acceptance check 2: a love raises the count, and undo restores it', async ({
  server,
  openApp,
}) => {
  const earlierUser = await server.signUp();
  await earlierUser.swipeFilms(await server.listFilmIds(1), 'love');
  const { page, films } = await openFeed({ server, openApp });

  await dragCard(page, { x: 180 });
  await getButton(page, /^Last swiped/).tap();
  await expect(getVisibleText(page, '2 loves')).toBeVisible();

  await getButton(page, 'Back').tap();
  await getButton(page, 'Undo').tap();
  await expectTopCard(page, films[0].title);
  await getCardStack(page).tap();
  await expect(getVisibleText(page, /^1 love$/)).toBeVisible();
  await expect.poll(async () => (await earlierUser.get(`/films/${films[0].id}`)).loves).toBe(1);
});
