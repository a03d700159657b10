import { openFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
} from './support/locators.js';

test('search forgives letter case and accents', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await getButton(page, 'Search films').tap();
  await page.getByLabel('Film title').fill('AMELIE');
  await getButton(page, /^Amélie/).tap();
  await expect(getHeading(page, 'Amélie')).toBeVisible();
});

test('Film detail changes a verdict', async ({ server, openApp }) => {
  const user = await server.signUp();
  await user.swipeFilms(['jaws-1975'], 'love');
  const page = await openApp({ user, path: '/app/film/jaws-1975' });
  await expect(page.getByRole('checkbox', { name: 'Love' })).toBeChecked();
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('checkbox', { name: 'Hate' }).tap();
  await expect(getVisibleText(page, /^1 hate$/)).toBeVisible();
  await expect.poll(() => user.get('/films/jaws-1975')).toMatchObject({ loves: 0, hates: 1 });
});

test('a saved film is on the watchlist until it is removed', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await getButton(page, 'Save').tap();
  await openTab(page, 'Profile');
  await getButton(page, `Remove ${films[0].title}`).tap();
  await expect(getHeading(page, 'Swipe up to save films')).toBeVisible();
  await expect.poll(async () => (await user.get('/watchlist')).items).toEqual([]);
});
