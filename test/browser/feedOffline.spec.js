import { signIn } from '../support/signUp.js';
import { expectTopCard, getCardStack } from './support/cardStack.js';
import { listStoredSwipes, openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading } from './support/locators.js';

const SWIPES_ROUTE = '**/swipes';

function blockSwipeRequests(page) {
  return page.context().route(SWIPES_ROUTE, (route) => route.abort());
}

async function reloadAs(page, server, email) {
  const login = JSON.stringify(await signIn(server, email));
  await page.evaluate((value) => localStorage.setItem('login', value), login);
  await page.reload();
  await expect(getCardStack(page)).toBeVisible();
}

test('a failing feed with nothing cached offers a retry', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: null });
  await page.route('**/films?*', (route) => route.fulfill({ status: 500 }));
  await page.goto('/');
  await expect(getHeading(page, "Couldn't load films")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Retry').tap();
  await expect(getCardStack(page)).toBeVisible();
});

test('queued swipes of two tabs survive a restart', async ({ server, openApp }) => {
  const { page, user } = await openFeed({ server, openApp });
  await blockSwipeRequests(page);
  await pressKeyRepeatedly(page, 'ArrowRight', 2);
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(getCardStack(secondTab)).toBeVisible();
  await pressKeyRepeatedly(secondTab, 'ArrowLeft', 3);
  await page.keyboard.press('ArrowUp');
  await secondTab.close();

  await page.goto('about:blank');
  await page.context().unroute(SWIPES_ROUTE);
  await page.goto('/');
  await expect.poll(() => listStoredSwipes(server, user)).toHaveLength(5);
  await expect.poll(async () => (await user.get('/watchlist')).items).toHaveLength(1);
});

test("a 401 keeps the queue for that account's next sign-in only", async ({ server, openApp }) => {
  const { page, user } = await openFeed({ server, openApp });
  const otherUser = await server.signUp();
  await blockSwipeRequests(page);
  await pressKeyRepeatedly(page, 'ArrowRight', 3);
  await user.post('/auth/logout');
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await page.context().unroute(SWIPES_ROUTE);

  await reloadAs(page, server, otherUser.email);
  expect(await listStoredSwipes(server, otherUser)).toEqual([]);
  await reloadAs(page, server, user.email);
  await expect.poll(() => listStoredSwipes(server, user)).toHaveLength(3);
});

test('cached cards that were swiped elsewhere are dropped on opening', async ({
  server,
  openApp,
}) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await user.swipeFilms([films[0].id, films[1].id], 'love');
  await page.reload();
  await expectTopCard(page, films[2].title);
});

test('undo works offline, for several swipes in a row', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await page.context().setOffline(true);
  await pressKeyRepeatedly(page, 'ArrowRight', 8);
  await pressKeyRepeatedly(page, 'Backspace', 7);
  await expectTopCard(page, films[1].title);

  await page.context().setOffline(false);
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toEqual([{ title: films[0].title, verdict: 'love' }]);
});

test('a feed that ran dry offline goes on when the connection returns', async ({
  server,
  openApp,
}) => {
  const { page } = await openFeed({ server, openApp });
  await page.context().setOffline(true);
  await pressKeyRepeatedly(page, 'ArrowRight', 21);
  await expect(getHeading(page, "Couldn't load films")).toBeVisible();

  await page.context().setOffline(false);
  await expect(getCardStack(page)).toBeVisible();
});
