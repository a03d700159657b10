// A change to a film counts once and shows everywhere, whichever screen made it.
import { buildFilms, replaceCatalogue } from '../support/tasteFixtures.js';
import { expectTopCard, getCardStack, readTopTitle } from './support/cardStack.js';
import { listStoredSwipes, openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getVisibleText, openTab } from './support/locators.js';

const getToggle = (page, name) => page.getByRole('checkbox', { name });

async function changeOnDetail(page, opener, toggleName) {
  await opener.tap();
  await getToggle(page, toggleName).tap();
  await getButton(page, 'Back').tap();
}

test('a love on Film detail takes the top card away, also offline', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await getCardStack(page).tap();
  await expect(getHeading(page, films[0].title)).toBeVisible();
  await page.context().setOffline(true);
  await getToggle(page, 'Love').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Skip').tap();

  await page.context().setOffline(false);
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toEqual([
      { title: films[0].title, verdict: 'love' },
      { title: films[1].title, verdict: 'skip' },
    ]);
});

test('undo reverses a change on Film detail before the swipe', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await getButton(page, 'Love').tap();
  await changeOnDetail(page, getButton(page, /^Last swiped/), 'Hate');

  await getButton(page, 'Undo').tap();
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toEqual([{ title: films[0].title, verdict: 'love' }]);
  await expectTopCard(page, films[1].title);
});

test('a tap on a lit Love clears it', async ({ server, openApp }) => {
  const user = await server.signUp();
  await user.swipeFilms(['jaws-1975'], 'love');
  const page = await openApp({ user, path: '/app/film/jaws-1975' });
  await getToggle(page, 'Love').tap();
  await expect(getToggle(page, 'Love')).not.toBeChecked();
  await expect
    .poll(() => user.get('/films/jaws-1975'))
    .toMatchObject({ myVerdict: null, loves: 0 });
});

test('a film that is saved and then unsaved returns to the feed', async ({ server, openApp }) => {
  const user = await server.signUp();
  await server.grantProduct(user, 'premium');
  const { page, films } = await openFeed({ server, openApp }, { user });
  await page.route('**/films?*', (route) => route.abort());
  await getButton(page, 'Save').tap();
  await changeOnDetail(page, getButton(page, /^Last swiped/), 'Save');
  await expectTopCard(page, films[1].title);
  await pressKeyRepeatedly(page, 'ArrowRight', 19);
  await expectTopCard(page, films[0].title);
});

test('skipped films that have come round stay on returning to the Feed', async ({
  server,
  openApp,
}) => {
  await replaceCatalogue(server.db, buildFilms('film', 60));
  const user = await server.signUp();
  await user.swipeFilms(await server.listFilmIds(60), 'skip');
  const { page } = await openFeed({ server, openApp }, { user });
  const title = await readTopTitle(page);

  await openTab(page, 'Profile');
  const lookup = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('lookup'),
  );
  await openTab(page, 'Feed');
  await lookup;
  await getButton(page, 'Love').tap();
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toContainEqual({ title, verdict: 'love' });
});

test('an empty feed recovers from an outage without a tap', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: null });
  await page.route('**/films?*', (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(getHeading(page, "Couldn't load films")).toBeVisible();
  await page.unrouteAll();
  await expect(getCardStack(page)).toBeVisible();
});

test('a server error is not called being offline', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await page.route('**/swipes', (route) => route.fulfill({ status: 500 }));
  await getButton(page, 'Love').tap();
  await expect(getVisibleText(page, 'Thumbwar is having trouble · 1 swipe waiting')).toBeVisible();
});
