import { openFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, openTab } from './support/locators.js';

const getCount = (page, name) => page.getByRole('radio', { name, exact: true });
const getFilmRow = (page, title) => getButton(page, new RegExp(`^${title}`));

async function openProfile({ server, openApp }) {
  const user = await server.signUp();
  await user.swipeFilms(['jaws-1975', 'alien-1979'], 'love');
  await user.swipeFilms(['up-2009'], 'hate');
  await user.swipeFilms(['dune-2021'], 'save');
  const { page, films } = await openFeed({ server, openApp }, { user });
  await openTab(page, 'Profile');
  await expect(getFilmRow(page, 'Dune')).toBeVisible();
  return { page, user, films };
}

test('a count opens its list', async ({ server, openApp }) => {
  const { page } = await openProfile({ server, openApp });
  await getCount(page, 'Seen, 3 films').tap();
  await expect(getButton(page, /\d{4} · /)).toHaveText([/Up/, /Alien/, /Jaws/]);
  await expectNoSeriousAxeFindings(page);
});

test('a change on Film detail moves the film to another list', async ({ server, openApp }) => {
  const { page } = await openProfile({ server, openApp });
  await getCount(page, 'Loved, 2 films').tap();
  await getFilmRow(page, 'Jaws').tap();
  await page.getByRole('checkbox', { name: 'Hate' }).tap();
  await getButton(page, 'Back').tap();

  await expect(getCount(page, 'Loved, 1 film')).toBeVisible();
  await expect(getFilmRow(page, 'Jaws')).toBeHidden();
  await getCount(page, 'Hated, 2 films').tap();
  await expect(getFilmRow(page, 'Jaws')).toBeVisible();
});

test('after a restart without a server, the watchlist has what is cached and queued', async ({
  server,
  openApp,
}) => {
  const { page, user, films } = await openProfile({ server, openApp });
  await page.waitForFunction((key) => localStorage.getItem(key), `myFilms:counts:${user.id}`);
  await page.waitForFunction((key) => localStorage.getItem(key), `myFilms:watchlist:${user.id}`);
  await page.route(/\/(swipes|me|films)\b/, (route) => route.abort());
  await openTab(page, 'Feed');
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Last swiped/)).toBeVisible();

  await page.reload();
  await openTab(page, 'Profile');
  await expect(getCount(page, 'Watchlist, 2 films')).toBeVisible();
  await expect(getButton(page, /\d{4} · /)).toContainText([films[0].title, 'Dune']);
});

test('a long list loads as it is scrolled', async ({ server, openApp }) => {
  const user = await server.signUp();
  await user.swipeFilms(await server.listFilmIds(130), 'save');
  const { page, films } = await openFeed({ server, openApp }, { user });
  await openTab(page, 'Profile');
  await expect(async () => {
    await getButton(page, /^Remove /)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(getButton(page, `Remove ${films[0].title}`)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [100] });
});
