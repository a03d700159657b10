import { DAY_MS } from '../../rules/time.js';
import { INSECURE_HOSTNAME } from '../support/chromium.js';
import { joinAsGuest, startGuestSession } from '../support/guests.js';
import { openLobby } from '../support/sessions.js';
import { fillProfile, signInByEmail } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  SMALL_PHONE,
} from './support/locators.js';
import {
  enterSessionCode,
  expectCardNumber,
  openRoom,
  pressButtonRepeatedly,
} from './support/sessions.js';

const getInsecureOrigin = ({ url }) => url.replace('127.0.0.1', INSECURE_HOSTNAME);

/** Opens the link of a new lobby of @robin, signed out and over plain http. */
async function openJoinLink(server, openApp) {
  const { session, players } = await openLobby([await server.signUp({ handle: 'robin' })]);
  const origin = getInsecureOrigin(server);
  const page = await openApp({ origin, path: session.joinUrl, viewport: SMALL_PHONE });
  return { session, host: players[0], page };
}

/** Opens the results of a session as its guest. */
async function openResults(server, openApp) {
  const { session, host, guest } = await startGuestSession(server);
  for (const player of [host, guest]) await player.voteOnAll(session.filmIds, 'love');
  return {
    session,
    host,
    page: await openApp({ user: guest, path: `/app/session/${session.id}` }),
  };
}

async function submitName(page, name = 'Zoë') {
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Join').tap();
}

const expectLobby = (page) => expect(getVisibleText(page, 'In the room · 2 of 8')).toBeVisible();

test('a guest gets from the link to the lobby with one field and one tap', async ({
  server,
  openApp,
}) => {
  const { page } = await openJoinLink(server, openApp);
  await expect(getHeading(page, '@robin invited you')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(1);
  await expect(getButton(page, 'Join')).toBeInViewport({ ratio: 1 });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });

  await page.keyboard.type('Zoë');
  await getButton(page, 'Join').tap();

  await expect(getVisibleText(page, 'Waiting for @robin to start')).toBeVisible();
  await expect(getVisibleText(page, 'Zoë')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBe(1);
});

test('the join form is accessible', async ({ server, openApp }) => {
  const { page } = await openJoinLink(server, openApp);
  await expect(getHeading(page, '@robin invited you')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('a code typed on Welcome leads to the lobby', async ({ server, openApp }) => {
  const { session } = await openLobby([await server.signUp({ handle: 'robin' })]);
  const page = await openApp();
  await getButton(page, 'Join with a session code').tap();
  await page.getByLabel('Session code').fill(session.code.toLowerCase());
  await getButton(page, 'Next').tap();
  await expect(getHeading(page, '@robin invited you')).toBeVisible();
  await submitName(page);
  await expectLobby(page);
});

test('a link with an unknown code asks for another', async ({ openApp }) => {
  const page = await openApp({ path: '/join/ZZZZZZ' });
  await expect(getHeading(page, 'Session not found')).toBeVisible();
  await getButton(page, 'Enter another code').tap();
  await expect(page.getByLabel('Session code')).toBeFocused();
});

test('a name that was sent offline can be sent again', async ({ server, openApp }) => {
  const { page } = await openJoinLink(server, openApp);
  await expect(getHeading(page, '@robin invited you')).toBeVisible();
  await page.context().setOffline(true);
  await submitName(page);
  await expect(getVisibleText(page, 'Check your connection')).toBeVisible();
  await page.context().setOffline(false);
  await getButton(page, 'Join').tap();
  await expectLobby(page);
});

test('the lobby tells apart a member and two guests of one name', async ({ server, openApp }) => {
  const { session, players } = await openLobby([await server.signUp({ handle: 'Sam' })]);
  for (const name of ['Sam', '@Sam']) await joinAsGuest(server, session.code, name);
  const page = await openApp({ user: players[0], path: session.joinUrl });
  await expect(getVisibleText(page, /Sam/)).toHaveText(['@Sam', 'Sam', 'Sam 2']);
});

test('a guest plays a whole session without a refused request', async ({ server, openApp }) => {
  const { host, page } = await openJoinLink(server, openApp);
  const refusedUrls = [];
  page.on('response', (response) => response.status() === 403 && refusedUrls.push(response.url()));
  await submitName(page);
  await expectLobby(page);
  const { filmIds } = await host.startSession();
  await host.voteOnAll(filmIds, 'love');

  await page.getByRole('button', { name: /^About / }).tap();
  await expect(getVisibleText(page, 'Everyone’s verdict')).toBeVisible();
  await getButton(page, 'Back').tap();
  await pressButtonRepeatedly(page, 'Love', filmIds.length);
  await getButton(page, 'Let’s watch').tap();
  await getButton(page, 'Done').tap();

  await expect(getVisibleText(page, 'With @robin')).toBeVisible();
  expect(refusedUrls).toEqual([]);
});

test('a guest goes on at the same card after a reload', async ({ server, openApp }) => {
  const { host, page } = await openJoinLink(server, openApp);
  await submitName(page);
  await expectLobby(page);
  await host.startSession();
  await pressButtonRepeatedly(page, 'Love', 2);
  await expectCardNumber(page, 3);
  await page.reload();
  await expectCardNumber(page, 3);
});

test('a removed guest does not get back in by the link', async ({ server, openApp }) => {
  const { session, host, page } = await openJoinLink(server, openApp);
  await submitName(page);
  await expectLobby(page);
  const [, guest] = (await host.getSession()).participants;
  await host.delete(`/sessions/${session.id}/participants/${guest.id}`);
  await getButton(page, 'Go to Sessions').tap();
  await expect(getVisibleText(page, 'Playing as a guest')).toBeVisible();
  await page.goto(session.joinUrl);
  await expect(getHeading(page, 'Session not found')).toBeVisible();
});

test('a guest accepts "20 more"', async ({ server, openApp }) => {
  const { session, host, guest } = await startGuestSession(server);
  const page = await openRoom(openApp, session, guest);
  await host.endSession();
  await host.post(`/sessions/${session.id}/next`);
  await getButton(page, 'Accept').tap();
  await expectLobby(page);
});

test("a guest opens next week's link without a form", async ({ server, openApp }) => {
  const { host, page } = await openResults(server, openApp);
  await page.goto((await host.post('/sessions', {})).joinUrl);
  await expectLobby(page);
});

test('a purged guest is asked for a name again', async ({ server, openApp }) => {
  const { host, page } = await openResults(server, openApp);
  await server.advanceTime(30 * DAY_MS);
  await page.goto((await host.post('/sessions', {})).joinUrl);
  await submitName(page);
  await expectLobby(page);
});

test("a guest types next week's code on their home screen", async ({ server, openApp }) => {
  const { host, page } = await openResults(server, openApp);
  await getButton(page, 'Back').tap();
  await enterSessionCode(page, (await host.post('/sessions', {})).code);
  await expectLobby(page);
});

test("a member's address shows a guest an accessible home screen", async ({ server, openApp }) => {
  const { page } = await openResults(server, openApp);
  await page.goto('/app/tribes');
  await expect(getVisibleText(page, 'Playing as a guest')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('a guest who declines to sign up is not asked again', async ({ server, openApp }) => {
  const { page } = await openResults(server, openApp);
  await getButton(page, 'Not now').tap();
  await expect(getHeading(page, 'Keep your films')).toBeHidden();
  await page.reload();
  await expect(getVisibleText(page, 'You both loved it')).toBeVisible();
  await expect(getHeading(page, 'Keep your films')).toBeHidden();
});

test('a guest who signs up returns to the results as a member', async ({ server, openApp }) => {
  const { page } = await openResults(server, openApp);
  await getButton(page, 'Sign up').tap();
  await signInByEmail(page, server, 'zoe@example.com');
  await fillProfile(page, 'zoe');
  await getButton(page, 'Start swiping').tap();
  await expect(getVisibleText(page, 'You both loved it')).toBeVisible();
  await expect(getButton(page, 'Save for later')).toBeVisible();
});

test("a sign-in mid-session carries on in the guest's other tab", async ({ server, openApp }) => {
  const { session, guest } = await startGuestSession(server);
  const member = await server.signUp();
  const roomPage = await openRoom(openApp, session, guest);
  await pressButtonRepeatedly(roomPage, 'Love', 2);

  const signInPage = await roomPage.context().newPage();
  await signInPage.goto('/app/keep-films');
  await signInByEmail(signInPage, server, member.email);
  await expect(getVisibleText(signInPage, 'Film 3 of 20')).toBeVisible();

  await expectCardNumber(roomPage, 3);
  await getButton(roomPage, 'Hate').tap();
  await expect
    .poll(async () => Object.values((await member.get(`/sessions/${session.id}`)).myVotes).sort())
    .toEqual(['hate', 'love', 'love']);
});
