import { startGuestSession } from '../support/guests.js';
import { linkPartners } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { NIGHT_MS, playAndChoose, playSession } from '../support/viewings.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
  SMALL_PHONE,
} from './support/locators.js';
import { expectCardNumber } from './support/sessions.js';

const signUpPair = (server) =>
  Promise.all(['sam', 'noor'].map((handle) => server.signUp({ handle })));

/** Fails if the button needs scrolling, which a count of taps would hide. */
async function tapVisibleButton(page, name) {
  await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
  await getButton(page, name).tap();
}

test('a returning pair reaches the first card in three taps and one', async ({
  server,
  openApp,
}) => {
  const [sam, noor] = await signUpPair(server);
  await playAndChoose([sam, noor]);
  server.clock.advance(NIGHT_MS);

  const samPage = await openApp({ user: sam, viewport: SMALL_PHONE });
  await openTab(samPage, 'Sessions');
  await tapVisibleButton(samPage, 'Again with @noor');
  await expect(getButton(samPage, 'Waiting for someone to join')).toBeVisible();
  // The invitation is older than this page.
  const noorPage = await openApp({ user: noor, viewport: SMALL_PHONE });
  await tapVisibleButton(noorPage, 'Accept');
  await tapVisibleButton(samPage, 'Start swiping');

  for (const page of [samPage, noorPage]) await expectCardNumber(page, 1);
});

test("a film that both wanted is tonight's within three taps", async ({ server, openApp }) => {
  const [sam, noor] = await signUpPair(server);
  const [{ title }] = (await playSession([sam, noor], { loveCount: 2 })).lovedFilms;
  const noorPage = await openApp({ user: noor, path: '/app/sessions' });
  await expect(getHeading(noorPage, 'You both wanted')).toBeVisible();

  const samPage = await openApp({ user: sam, viewport: SMALL_PHONE });
  await openTab(samPage, 'Sessions');
  await tapVisibleButton(samPage, `Let’s watch ${title}`);

  await expect(getVisibleText(noorPage, `@sam chose ${title} for tonight`)).toBeVisible();
  await expect(getButton(noorPage, `${title} @sam chose it`)).toBeVisible();
  await expect(getButton(samPage, `${title} With @noor`)).toBeVisible();
});

test('a cancelled choice returns to the shelf', async ({ server, openApp }) => {
  const users = await signUpPair(server);
  const { film } = await playAndChoose(users);
  const page = await openApp({ user: users[0], path: '/app/sessions' });
  await getButton(page, 'Not tonight after all').tap();
  await expect(getButton(page, `Let’s watch ${film.title}`)).toBeVisible();
});

test('"Again" invites a group of eight', async ({ server, openApp }) => {
  const users = await signUpUsers(server, 8);
  await playSession(users);
  const page = await openApp({ user: users[0], path: '/app/sessions', viewport: SMALL_PHONE });
  await tapVisibleButton(page, 'Again with this group');
  await expect(getVisibleText(page, 'Invited', { exact: true })).toHaveCount(7);
});

test('"Again" with a guest opens a lobby with its QR code', async ({ server, openApp }) => {
  const { host } = await startGuestSession(server);
  await host.endSession();
  const page = await openApp({ user: host, path: '/app/sessions', viewport: SMALL_PHONE });
  await tapVisibleButton(page, 'Again with Sam');
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeInViewport({ ratio: 1 });
});

test('the shelf loads its next page at its end', async ({ server, openApp }) => {
  const users = await signUpPair(server);
  const [oldestFilm] = (await playSession(users, { loveCount: 1 })).lovedFilms;
  for (const loveCount of [12, 12]) await playSession(users, { loveCount });
  const page = await openApp({ user: users[0], path: '/app/sessions' });
  await expect(async () => {
    await getButton(page, /^Let’s watch/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await getButton(page, `Let’s watch ${oldestFilm.title}`).count()).toBe(1);
  }).toPass();
});

test('"Your people" leads to what the two have watched, without a score', async ({
  server,
  openApp,
}) => {
  const [sam, noor] = await signUpPair(server);
  await linkPartners(server, sam, noor);
  const { film } = await playAndChoose([sam, noor]);
  server.clock.advance(NIGHT_MS);

  const page = await openApp({ user: sam, path: '/app/matches' });
  await tapVisibleButton(page, '@noor, no score yet, Partner · 1 session');
  await expect(getHeading(page, 'You’ve watched together')).toBeVisible();
  await expect(getButton(page, film.title)).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});
