import { signUpUsers } from '../support/signUp.js';
import { listViewings, NIGHT_MS, playAndChoose } from '../support/viewings.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  openTab,
  SMALL_PHONE,
} from './support/locators.js';

const getQuestion = (page) => page.getByRole('group', { name: 'How was it?' });

/** Returns a user and the film, saved by them, that they chose last night. */
async function prepareViewing(server) {
  const users = await signUpUsers(server, 2);
  const { film } = await playAndChoose(users);
  await users[1].swipeFilms([film.id], 'save');
  server.clock.advance(NIGHT_MS);
  return { user: users[1], film };
}

async function fetchFilmState(user, film) {
  const { myVerdict, isSeen, isSaved } = await user.get(`/films/${film.id}`);
  return { myVerdict, isSeen, isSaved };
}

function setVisibility(page, visibilityState) {
  return page.locator('body').evaluate(({ ownerDocument }, value) => {
    Object.defineProperty(ownerDocument, 'visibilityState', { value, configurable: true });
    ownerDocument.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

for (const [label, myVerdict] of [
  ['Loved it', 'love'],
  ['Hated it', 'hate'],
  ['It was fine', null],
]) {
  test(`"${label}" leaves the film seen and unsaved, with the verdict ${myVerdict}`, async ({
    server,
    openApp,
  }) => {
    const { user, film } = await prepareViewing(server);
    const page = await openApp({ user });
    await getButton(page, label).tap();
    const expected = { myVerdict, isSeen: true, isSaved: false };
    await expect.poll(() => fetchFilmState(user, film)).toEqual(expected);
  });
}

test('"Didn’t watch" puts the film back on the shelf', async ({ server, openApp }) => {
  const { user, film } = await prepareViewing(server);
  const page = await openApp({ user });
  await getButton(page, 'Didn’t watch').tap();
  await openTab(page, 'Sessions');
  await expect(getButton(page, `Let’s watch ${film.title}`)).toBeVisible();
});

test('the feed takes a swipe while the question is open', async ({ server, openApp }) => {
  const { user } = await prepareViewing(server);
  const page = await openApp({ user, viewport: SMALL_PHONE });
  await expect(getQuestion(page)).toBeInViewport({ ratio: 1 });
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Hate').tap();
  await expect.poll(async () => (await user.get('/me/films')).hated).toBe(1);
});

test('the question appears on the results when the app returns to the foreground', async ({
  server,
  openApp,
}) => {
  const users = await signUpUsers(server, 2);
  const { session, film } = await playAndChoose(users);
  const page = await openApp({ user: users[0], path: `/app/session/${session.id}` });
  await expect(getButton(page, 'Done')).toBeVisible();
  await expect(getQuestion(page)).toBeHidden();
  await setVisibility(page, 'hidden');
  server.clock.advance(NIGHT_MS);
  await setVisibility(page, 'visible');
  await expect(getHeading(page, `How was ${film.title}?`)).toBeVisible();
});

test('an answer closes the question on another device', async ({ server, openApp }) => {
  const { user } = await prepareViewing(server);
  const [page, otherPage] = [await openApp({ user }), await openApp({ user })];
  await expect(getQuestion(otherPage)).toBeVisible();
  await getButton(page, 'Don’t ask about this film').tap();
  await expect(getQuestion(otherPage)).toBeHidden();
});

test('an answer given offline reaches the server after a restart', async ({ server, openApp }) => {
  const { user, film } = await prepareViewing(server);
  const page = await openApp({ user });
  await expect(getQuestion(page)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'Hated it').tap();
  await expect(getQuestion(page)).toBeHidden();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await expect.poll(() => listViewings(user)).toEqual([]);
  await expect.poll(async () => (await fetchFilmState(user, film)).myVerdict).toBe('hate');
});

test('an answer given offline counts as one waiting swipe', async ({ server, openApp }) => {
  const { user } = await prepareViewing(server);
  const page = await openApp({ user });
  await expect(getQuestion(page)).toBeVisible();
  await page.context().setOffline(true);
  await getButton(page, 'It was fine').tap();
  await expect(page.getByText('1 swipe waiting')).toBeVisible();
});

test('the first-run hint waits while the question leaves it no room', async ({
  server,
  openApp,
}) => {
  const { user } = await prepareViewing(server);
  const page = await openApp({ user, viewport: SMALL_PHONE });
  await expect(page.getByTestId('swipe-hint')).toHaveCSS('opacity', '0');
  await getButton(page, 'Didn’t watch').tap();
  await expect(page.getByTestId('swipe-hint')).toHaveCSS('opacity', '1');
});

test('Undo asks the question again', async ({ server, openApp }) => {
  const { user } = await prepareViewing(server);
  const page = await openApp({ user });
  await getButton(page, 'Hated it').tap();
  await expect.poll(() => listViewings(user)).toEqual([]);
  await getButton(page, 'Undo').tap();
  await expect(getQuestion(page)).toBeVisible();
});

test('an answer offers a take with its verdict', async ({ server, openApp }) => {
  const { user, film } = await prepareViewing(server);
  const page = await openApp({ user });
  await getButton(page, 'Hated it').tap();
  await getButton(page, 'Write a take').tap();
  await page.getByRole('textbox').fill('Two hours that I will not get back.');
  await getButton(page, 'Post take').tap();
  const fetchVerdict = async () => (await user.get(`/films/${film.id}/takes`)).items[0]?.verdict;
  await expect.poll(fetchVerdict).toBe('hate');
});
