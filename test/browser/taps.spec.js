import { signUpUsers } from '../support/signUp.js';
import { postTake, sendReport, signUpModerator } from '../support/takes.js';
import { createTribe } from '../support/tribes.js';
import { expectTopCard, getCardStack } from './support/cardStack.js';
import { listStoredSwipes, openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading } from './support/locators.js';
import { openRoomAsFriend } from './support/sessions.js';
import { throttleCpu } from './support/throttling.js';
import { getCenter, tapPoints } from './support/touch.js';

const DOUBLE_TAP_INTERVALS_MS = [50, 200, 400];
const CONTROL_NAMES = ['Undo', 'Hate', 'Skip', 'Love', 'Save'];

const getTapGuard = (page) => page.getByTestId('tap-guard');

/** Once the guard has timed out, every tap has had its effect. */
function waitForGuardTimeout(page) {
  return expect(getTapGuard(page)).toHaveCount(0);
}

function getButtonCenters(page, names) {
  return Promise.all(names.map((name) => getCenter(getButton(page, name))));
}

async function tapTwice(locator, intervalMs) {
  const point = await getCenter(locator);
  await throttleCpu(locator.page());
  await tapPoints(locator.page(), [point, point], intervalMs);
  await waitForGuardTimeout(locator.page());
}

for (const intervalMs of DOUBLE_TAP_INTERVALS_MS) {
  test.describe(`two taps ${intervalMs} ms apart`, () => {
    test('remove one film from the watchlist', async ({ server, openApp }) => {
      const user = await server.signUp();
      await user.swipeFilms(await server.listFilmIds(3), 'save');
      const page = await openApp({ user, path: '/app/profile' });
      await tapTwice(getButton(page, /^Remove /).first(), intervalMs);
      await page.reload({ waitUntil: 'networkidle' });
      await expect(getButton(page, /^Remove /)).toHaveCount(2);
    });

    test('hide one take', async ({ server, openApp }) => {
      const moderator = await signUpModerator(server);
      for (const author of await signUpUsers(server, 2)) {
        await sendReport(moderator, 'take', await postTake(author));
      }
      const page = await openApp({ user: moderator, path: '/app/moderation' });
      await tapTwice(getButton(page, 'Hide').first(), intervalMs);
      await page.reload({ waitUntil: 'networkidle' });
      await expect(page.getByRole('article')).toHaveCount(1);
    });

    test('create one lobby', async ({ server, openApp }) => {
      const user = await server.signUp();
      const page = await openApp({ user, path: '/app/new-session' });
      await tapTwice(getButton(page, /^Create/), intervalMs);
      await expect(page).toHaveURL(/\/app\/session\//);
      expect((await user.get('/sessions')).items).toHaveLength(1);
    });

    test('plan one watch party', async ({ server, openApp }) => {
      const user = await server.signUp();
      const tribe = await createTribe(user);
      const page = await openApp({ user, path: `/app/tribes/${tribe.id}/parties/new` });
      await page.getByRole('textbox', { name: 'Film title' }).fill('Jaws');
      await page.getByRole('button', { name: 'Jaws 1975' }).tap();
      await tapTwice(getButton(page, 'Plan watch party'), intervalMs);
      await expect(getButton(page, 'Plan watch party')).toBeHidden();
      expect((await user.get(`/tribes/${tribe.id}/parties`)).items).toHaveLength(1);
    });

    test('leave the dialog that they open on screen', async ({ server, openApp }) => {
      const page = await openApp({ user: await server.signUp(), path: '/app/delete-account' });
      await tapTwice(getButton(page, 'Delete my data'), intervalMs);
      await expect(getHeading(page, 'Delete your data?')).toBeVisible();
    });
  });
}

test('a tap on a card presses none of the controls of Film detail', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await getCardStack(page).tap();
  await expect(page.getByRole('checkbox', { name: 'Hate' })).toBeEnabled();
  const points = await Promise.all((await page.getByRole('checkbox').all()).map(getCenter));

  for (const { x, y } of points) {
    await getButton(page, 'Back').tap();
    await expectTopCard(page, films[0].title);
    await page.touchscreen.tap(x, y);
    await expect(getHeading(page, films[0].title)).toBeVisible();
    await waitForGuardTimeout(page);
  }
  expect(await listStoredSwipes(server, user)).toEqual([]);
});

test('presses of the swipe controls 100 ms apart all count', async ({ server, openApp }) => {
  const { page, user } = await openFeed({ server, openApp });
  const names = ['Love', 'Love', 'Save', 'Save', 'Undo', 'Undo', 'Hate', 'Hate', 'Skip', 'Skip'];
  const points = await getButtonCenters(page, names);
  await throttleCpu(page);
  await tapPoints(page, points, 100);
  await expect
    .poll(async () => (await listStoredSwipes(server, user)).map((swipe) => swipe.verdict))
    .toEqual(['love', 'love', 'hate', 'hate', 'skip', 'skip']);
});

test('a quick tap on a neighbouring control counts', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/edit-profile' });
  const uncheckedGenres = page.getByRole('checkbox', { checked: false });
  const points = [await getCenter(uncheckedGenres.nth(0)), await getCenter(uncheckedGenres.nth(1))];
  const initialCount = await uncheckedGenres.count();
  await tapPoints(page, points, 100);
  await expect(uncheckedGenres).toHaveCount(initialCount - 2);
});

test('the swipe controls keep their positions on an ad', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  const expectedCenters = await getButtonCenters(page, CONTROL_NAMES);
  await pressKeyRepeatedly(page, 'ArrowRight', 15);
  await expectTopCard(page, 'Ad');
  expect(await getButtonCenters(page, CONTROL_NAMES)).toEqual(expectedCenters);
});

test.describe('results that replace the room', () => {
  async function openRoomWithSharedLove(server, openApp) {
    const room = await openRoomAsFriend(server, openApp);
    await room.host.voteOnAll(room.session.filmIds, 'love');
    await pressKeyRepeatedly(room.page, 'ArrowRight', room.session.filmIds.length - 1);
    return room;
  }

  test('ignore the taps that were meant for it', async ({ server, openApp }) => {
    const { page } = await openRoomWithSharedLove(server, openApp);
    const points = await getButtonCenters(page, ['Love', 'Hate']);
    const writeUrls = [];
    page.on('request', (request) => request.method() !== 'GET' && writeUrls.push(request.url()));
    while (await getButton(page, 'Love').isVisible()) await tapPoints(page, points, 200);
    await tapPoints(page, [...points, ...points, ...points], 200);
    await waitForGuardTimeout(page);
    await expect(getButton(page, '20 more')).toBeVisible();
    expect(writeUrls).toEqual([]);
  });

  test('take a tap after a pause', async ({ server, openApp }) => {
    const { page, session } = await openRoomWithSharedLove(server, openApp);
    await getButton(page, 'Love').tap();
    await getButton(page, '20 more').tap();
    await expect(page).not.toHaveURL(`/app/session/${session.id}`);
  });
});
