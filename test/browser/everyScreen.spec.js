import { seedDemoData } from '../../dev/server/demoData.js';
import { makeModerator } from '../../server/moderation/queries.js';
import { createApiClient } from '../support/apiClient.js';
import { startSession } from '../support/sessions.js';
import { signIn } from '../support/signUp.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getVisibleText, SMALL_PHONE } from './support/locators.js';

const DISPLAYS = [
  { viewport: SMALL_PHONE, appearance: 'Light' },
  { viewport: { width: 1280, height: 800 }, appearance: 'Dark' },
];

/** Returns the demo user who has a partner, with access to every screen. */
async function seedDemoUser(server) {
  await seedDemoData(server.context, server.url);
  const { token, user } = await signIn(server, 'robin@example.com');
  await server.grantProduct(user, 'premium');
  await makeModerator(server.db, user.id);
  return { ...createApiClient(server.url, token), id: user.id };
}

async function createSessionInEachState(server, user) {
  const friend = await server.signUp();
  const { session: finished, players, filmIds } = await startSession([user, friend]);
  for (const player of players) await player.voteOnAll(filmIds, 'love');
  const { session: active } = await startSession([user, friend]);
  const lobby = await user.post('/sessions', { kind: 'friends', source: 'feed' });
  return { lobby, active, finished };
}

/** Returns `[path, expectedText]` for each route of src/navigation/routes.js. */
async function listScreens(server, user) {
  const [film] = await server.listFilms(1);
  const [{ user: contact }] = (await user.get('/contacts')).items;
  const [tribe] = (await user.get('/tribes')).items;
  const { lobby, active, finished } = await createSessionInEachState(server, user);
  return [
    ['/', 'Vault'],
    ['/app/matches', 'films in common'],
    ['/app/sessions', 'Go back to'],
    ['/app/tribes', tribe.name],
    ['/app/profile', 'Watchlist'],
    [`/app/film/${film.id}`, film.title],
    [`/app/film/${film.id}/take`, film.title],
    ['/app/search', 'Find a film'],
    ['/app/vault', 'Controversial'],
    [`/app/matches/${contact.id}`, 'Genre overlap'],
    ['/app/messages', tribe.name],
    [`/app/messages/${contact.id}`, contact.handle],
    ['/app/new-session', contact.handle],
    [`/app/session/${active.id}`, 'Film 1 of 20'],
    [`/app/session/${finished.id}`, 'You both loved it'],
    [`/join/${lobby.code}`, 'In the room'],
    [`/app/session/${lobby.id}/setup`, 'Rewatches too'],
    [`/app/session/${lobby.id}/invite`, contact.handle],
    ['/app/couple', contact.handle],
    ['/app/tribes/find', 'members'],
    ['/app/tribes/new', 'Description'],
    [`/app/tribes/${tribe.id}`, tribe.name],
    [`/app/tribes/${tribe.id}/invite`, tribe.name],
    [`/app/tribes/${tribe.id}/chat`, tribe.name],
    [`/app/tribes/${tribe.id}/parties/new`, 'Find a film'],
    ['/app/edit-profile', 'Handle'],
    ['/app/import', 'Get your file'],
    ['/app/settings', 'Sign out'],
    ['/app/subscription', 'Premium is active'],
    ['/app/blocked', 'blocked anyone'],
    ['/app/moderation', 'Moderation'],
    ['/app/credits', 'Credits'],
    ['/app/delete-account', 'Delete my data'],
  ];
}

/** Runs in the page. Returns the texts that cross the app's edges outside a horizontal list. */
function listOverflowingTexts(main) {
  const bounds = main.getBoundingClientRect();
  const isInHorizontalList = (element) =>
    element !== main &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalList(element.parentElement));

  return [...main.querySelectorAll('[dir="auto"], button')]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      const isOutside = width > 0 && (left < bounds.left - 1 || right > bounds.right + 1);
      return isOutside && !isInHorizontalList(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const { viewport, appearance } of DISPLAYS) {
  test(`every screen opens by its address at ${viewport.width}x${viewport.height}, ${appearance}`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const user = await seedDemoUser(server);
    const page = await openApp({ user, path: '/app/settings', viewport, reducedMotion: 'reduce' });
    await page.getByRole('radio', { name: appearance }).tap();

    for (const [path, expectedText] of await listScreens(server, user)) {
      await test.step(path, async () => {
        await page.goto(path);
        await expect(getVisibleText(page, expectedText).first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
        await expect(getVisibleText(page, "Couldn't load")).toHaveCount(0);
        expect(await page.getByRole('main').evaluate(listOverflowingTexts)).toEqual([]);
        await expectNoSeriousAxeFindings(page);
      });
    }
  });
}
