import { openLobby } from '../support/sessions.js';
import { getCardStack } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';

const FIRST_SCRIPT_URL = '**/index-*.js';
const SECOND_SCRIPT_URL = '**/SignedInApp-*.js';

/** Opens `path` while requests for `url` stay pending. Returns a function that lets them through. */
async function openWithPendingRequest(page, path, url) {
  let releaseRequest;
  const released = new Promise((resolve) => (releaseRequest = resolve));
  await page.route(url, (route) => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'commit' });
  return releaseRequest;
}

async function openWithFailedScript({ server, openApp }) {
  const page = await openApp({ user: await server.signUp(), path: null });
  await page.route(SECOND_SCRIPT_URL, (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await expect(getVisibleText(page, "Couldn't load Thumbwar")).toBeVisible();
  return page;
}

test('the name is shown in its font before any script has loaded', async ({ openApp }) => {
  const page = await openApp({ path: null });
  await openWithPendingRequest(page, '/', FIRST_SCRIPT_URL);
  await expect(getVisibleText(page, 'Thumbwar')).toBeVisible();
  const listFontStatuses = () =>
    page.evaluate(() => [...document.fonts].map((font) => font.status));
  await expect.poll(listFontStatuses).toEqual(['loaded']);
});

test('the form at a join link does not wait for the second script', async ({ server, openApp }) => {
  const { session } = await openLobby([await server.signUp()]);
  const page = await openApp({ path: null });
  await openWithPendingRequest(page, `/join/${session.code}`, SECOND_SCRIPT_URL);
  await page.getByRole('textbox').tap();
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('the feed shows the cards that loaded beside the second script', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.signUp(), path: null });
  const posterResponse = page.waitForResponse('**/posters/**');
  const releaseScript = await openWithPendingRequest(page, '/', SECOND_SCRIPT_URL);
  await posterResponse;
  await page.route('**/films?*', (route) => route.abort());
  releaseScript();
  await expect(getCardStack(page)).toBeVisible();
});

test('Retry loads a second script that has failed', async ({ server, openApp }) => {
  const page = await openWithFailedScript({ server, openApp });
  await getButton(page, 'Retry').tap();
  await expect(getCardStack(page)).toBeVisible();
});

test('a failed second script loads when the connection returns', async ({ server, openApp }) => {
  const page = await openWithFailedScript({ server, openApp });
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await page.context().setOffline(false);
  await expect(getCardStack(page)).toBeVisible();
});
