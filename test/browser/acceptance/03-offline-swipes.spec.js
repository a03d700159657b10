import { dragCard } from '../support/cardStack.js';
import { listStoredSwipes, openFeed } from '../support/feed.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance check 3: five offline swipes are stored after reconnecting', async ({
  server,
  openApp,
}) => {
  const { page, user, films } = await openFeed({ server, openApp });

  await page.context().setOffline(true);
  for (let count = 0; count < 5; count += 1) await dragCard(page, { x: 180 });
  await expect(page.getByRole('alert')).toContainText('5 swipes waiting');
  expect(await listStoredSwipes(server, user)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByRole('alert')).toBeHidden();
  const expected = films.slice(0, 5).map(({ title }) => ({ title, verdict: 'love' }));
  expect(await listStoredSwipes(server, user)).toEqual(expected);
});
