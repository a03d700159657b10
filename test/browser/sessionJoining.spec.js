import { INSECURE_HOSTNAME } from '../support/chromium.js';
import { joinAsPlayer, linkPartners, openLobby } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { getCardStack } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
} from './support/locators.js';
import { readShownCode } from './support/sessions.js';

test('a link opened signed out survives a reload and ends in that lobby', async ({
  server,
  openApp,
}) => {
  const email = 'new@example.com';
  const { session } = await openLobby([await server.signUp({ handle: 'sam' })]);
  const page = await openApp({ path: `/join/${session.code}` });
  await getButton(page, 'Sign in instead').tap();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a code').tap();
  await expect(page.getByLabel('Six-digit code')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, email)).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.mailbox.readCode(email));
  await page.getByLabel('Handle').fill('newcomer');
  for (const name of ['Drama', 'Comedy', 'Action']) {
    await page.getByRole('checkbox', { name }).tap();
  }
  await getButton(page, 'Start swiping').tap();

  await expect(getVisibleText(page, 'Waiting for @sam to start')).toBeVisible();
  expect(await readShownCode(page)).toBe(session.code);
});

test('a link with an unknown code says so and leads to the Sessions tab', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.signUp(), path: '/join/ZZZZZZ' });
  await expect(getHeading(page, 'Session not found')).toBeVisible();
  await getButton(page, 'Go to Sessions').tap();
  await expect(getButton(page, 'New session')).toBeVisible();
});

test("a session runs from a link to tonight's film over plain http", async ({
  server,
  openApp,
}) => {
  const origin = server.url.replace('127.0.0.1', INSECURE_HOSTNAME);
  const [host, guest] = await signUpUsers(server, 2);
  const hostPage = await openApp({ user: host, origin, path: '/app/new-session' });
  expect(await hostPage.evaluate(() => globalThis.isSecureContext)).toBe(false);
  await getButton(hostPage, 'Create session').tap();

  const link = `${origin}/join/${await readShownCode(hostPage)}`;
  await expect(hostPage.getByRole('img', { name: `QR code for ${link}` })).toBeVisible();
  await getButton(hostPage, 'Share link').tap();
  await expect(getVisibleText(hostPage, 'Copied.')).toBeVisible();

  const guestPage = await openApp({ user: guest, origin, path: link });
  await getButton(hostPage, 'Start swiping').tap();
  const poster = getCardStack(guestPage).locator(`img[src^="${origin}/posters/"]`).first();
  await expect(poster).toHaveJSProperty('naturalWidth', 600);
  for (const page of [hostPage, guestPage]) await getButton(page, 'Love').tap();
  await getButton(hostPage, 'Watch this').tap();

  const countSavedFilms = async () => (await guest.get('/watchlist')).items.length;
  await getButton(guestPage, 'Save for later').tap();
  await expect.poll(countSavedFilms).toBe(1);
  await expect(getVisibleText(guestPage, 'Chosen for tonight')).toBeVisible();
});

test('an invitation by handle drops in over the Feed', async ({ server, openApp }) => {
  const sam = await server.signUp({ handle: 'sam' });
  const noor = await server.signUp({ handle: 'noor' });
  const guestPage = await openApp({ user: noor });
  const hostPage = await openApp({ user: sam, path: '/app/new-session' });
  await expect.poll(() => server.context.connections.listForUser(noor.id)).toHaveLength(1);

  await hostPage.getByLabel('Handle').fill('@Noor');
  await getButton(hostPage, 'Add').tap();
  await expect(hostPage.getByRole('checkbox', { name: '@noor' })).toBeChecked();
  await expectNoSeriousAxeFindings(hostPage);
  await getButton(hostPage, 'Create and invite 1').tap();

  await getButton(guestPage, 'Accept').tap();
  await expect(getVisibleText(guestPage, 'Waiting for @sam to start')).toBeVisible();
  await expect(getButton(guestPage, 'Accept')).toBeHidden();
  await expect(getButton(hostPage, 'Start swiping')).toBeEnabled();
  await expectNoSeriousAxeFindings(hostPage);
});

test('"20 more" leads from the results into a new round', async ({ server, openApp }) => {
  const [host, guest] = await signUpUsers(server, 2);
  const { session } = await openLobby([host, guest]);
  for (const action of ['start', 'end']) await host.post(`/sessions/${session.id}/${action}`);

  const page = await openApp({ user: host, path: `/app/session/${session.id}` });
  await getButton(page, '20 more').tap();
  await expect(getVisibleText(page, 'Invited')).toBeVisible();
  await joinAsPlayer(guest, await readShownCode(page));
  await getButton(page, 'Start swiping').tap();
  await expect(getButton(page, 'Love')).toBeEnabled();
});

test("an unlink changes both partners' screens without a reload", async ({ server, openApp }) => {
  const partners = await signUpUsers(server, 2);
  await linkPartners(server, ...partners);
  const pages = await Promise.all(partners.map((user) => openApp({ user, path: '/app/couple' })));
  await expect(getButton(pages[1], 'Unlink')).toBeVisible();

  await getButton(pages[0], 'Unlink').tap();
  await getButton(pages[0], 'Unlink us').tap();
  await expect(getButton(pages[0], 'Get a link code')).toBeVisible();
  await expect(getButton(pages[1], 'See Couple Pass')).toBeVisible();
});
