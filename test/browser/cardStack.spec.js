import {
  dragCard,
  expectTopCard,
  getCardStack,
  readTopTitle,
  touchCard,
} from './support/cardStack.js';
import { listStoredSwipes, openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
} from './support/locators.js';
import { getCenter, playTouchEvents, startTouch } from './support/touch.js';

const FLICK_DURATION_MS = 64;

/** Holds back the feed's next page. The returned function delivers it. */
async function delayNextPage(page) {
  let holdRoute;
  const intercepted = new Promise((resolve) => (holdRoute = resolve));
  await page.route('**/films?cursor=*', holdRoute, { times: 1 });
  return async function deliverPage() {
    const route = await intercepted;
    await route.continue();
    await (await route.request().response()).finished();
  };
}

const RAPID_INPUTS = {
  'button presses': (page, verdict) => getButton(page, verdict === 'love' ? 'Love' : 'Hate').tap(),
  flicks: (page, verdict) =>
    dragCard(page, { x: verdict === 'love' ? 100 : -100, durationMs: FLICK_DURATION_MS }),
};

for (const [inputName, giveVerdict] of Object.entries(RAPID_INPUTS)) {
  test(`40 rapid ${inputName} each judge the film that was on top`, async ({ server, openApp }) => {
    const user = await server.signUp();
    await server.grantProduct(user, 'premium');
    const { page } = await openFeed({ server, openApp }, { user });

    const expected = [];
    for (let index = 0; index < 40; index += 1) {
      const verdict = index % 2 === 0 ? 'love' : 'hate';
      await expect
        .poll(() => readTopTitle(page), { intervals: [10] })
        .not.toBe(expected.at(-1)?.title);
      expected.push({ title: await readTopTitle(page), verdict });
      await giveVerdict(page, verdict);
    }
    await expect.poll(() => listStoredSwipes(server, user)).toEqual(expected);
  });
}

test('a slow 160 px drag that arrives as one move counts', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await dragCard(page, { x: 160, durationMs: 1000, eventCount: 1 });
  await expectTopCard(page, films[1].title);
});

test('a drag that arrives without a move counts, and is not a tap', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await page.evaluate(() =>
    window.addEventListener('pointermove', (event) => event.stopPropagation(), true),
  );
  await dragCard(page, { x: 160 });
  await expectTopCard(page, films[1].title);
  await expect(page).not.toHaveURL(/\/film\//);
});

test('a short flick counts when the main thread stalls during it', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await page.evaluate(() =>
    window.addEventListener('pointerdown', ({ timeStamp }) => {
      while (performance.now() < timeStamp + 600);
    }),
  );
  const { x, y } = await getCenter(getCardStack(page));
  await playTouchEvents(page, [
    { type: 'touchStart', point: { x, y }, timeMs: 0 },
    { type: 'touchMove', point: { x: x + 80, y }, timeMs: FLICK_DURATION_MS },
    { type: 'touchEnd', timeMs: FLICK_DURATION_MS },
  ]);
  await expectTopCard(page, films[1].title);
});

test("a drag that starts on an ad's button swipes the ad", async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await pressKeyRepeatedly(page, 'ArrowRight', 15);
  await expectTopCard(page, 'Ad');
  const adButton = getCardStack(page).locator('..').getByRole('button');
  const finger = await startTouch(page, await getCenter(adButton));
  await finger.moveTo({ x: 140 });
  await finger.release();
  await expect(getButton(page, /^About /)).toBeVisible();
});

test('a button that is tapped just after a flick counts', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  const { x, y } = await getCenter(getCardStack(page));
  const moves = [1, 2, 3, 4, 5].map((step) => ({
    type: 'touchMove',
    point: { x: x + 30 * step, y },
    timeMs: 16 * step,
  }));
  await playTouchEvents(page, [
    { type: 'touchStart', point: { x, y }, timeMs: 0 },
    ...moves,
    { type: 'touchEnd', timeMs: 85 },
    { type: 'touchStart', point: await getCenter(getButton(page, 'Hate')), timeMs: 300 },
    { type: 'touchEnd', timeMs: 340 },
  ]);
  await expectTopCard(page, films[2].title);
});

test('the mouse swipes in all four directions', async ({ server, openApp }) => {
  const { page, user } = await openFeed({ server, openApp }, { hasTouch: false });
  for (const [x, y] of [
    [160, 0],
    [-160, 0],
    [0, -160],
    [0, 160],
  ]) {
    await page.mouse.move(195, 350);
    await page.mouse.down();
    await page.mouse.move(195 + x, 350 + y, { steps: 8 });
    await page.mouse.up();
  }
  await expect
    .poll(async () => (await listStoredSwipes(server, user)).map((swipe) => swipe.verdict))
    .toEqual(['love', 'hate', null, 'skip']);
});

test('the card follows the finger and shows its stamp', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  const finger = await touchCard(page);
  await finger.moveTo({ x: 160 });
  const stamp = getCardStack(page).getByText('Love', { exact: true }).first().locator('..');
  await expect(stamp).toHaveCSS('opacity', '1');
});

test('a page that arrives in the middle of a drag leaves the top card alone', async ({
  server,
  openApp,
}) => {
  const { page, user, films } = await openFeed({ server, openApp });
  const deliverPage = await delayNextPage(page);
  await page.keyboard.press('ArrowRight');

  const finger = await touchCard(page);
  await finger.moveTo({ x: -60 });
  await deliverPage();
  await finger.moveTo({ x: -180 });
  await finger.release();

  await expectTopCard(page, films[2].title);
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toEqual([
      { title: films[0].title, verdict: 'love' },
      { title: films[1].title, verdict: 'hate' },
    ]);
});

test('a page that arrives just after an undo skips and repeats no film', async ({
  server,
  openApp,
}) => {
  const { page, films } = await openFeed({ server, openApp });
  const deliverPage = await delayNextPage(page);
  await page.keyboard.press('ArrowRight');
  await getButton(page, 'Undo').tap();
  await deliverPage();

  const titles = [];
  for (let index = 0; index < 30; index += 1) {
    titles.push(await readTopTitle(page));
    await page.keyboard.press('ArrowDown');
  }
  expect(titles.slice(0, 15)).toEqual(films.map((film) => film.title));
  expect(new Set(titles).size).toBe(30);
});

test('love, undo and a tap open the detail and store no verdict', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await getButton(page, 'Love').tap();
  await getButton(page, 'Undo').tap();
  await getCardStack(page).tap();
  await expect(getHeading(page, films[0].title)).toBeVisible();
  await expect(getVisibleText(page, '0 loves')).toBeVisible();
  expect(await listStoredSwipes(server, user)).toEqual([]);
});

test('a tap with 3 px of drift opens the detail', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await dragCard(page, { x: 3, durationMs: 40, eventCount: 1 });
  await expect(getHeading(page, films[0].title)).toBeVisible();
});

test('a slow 60 px drag springs back and opens nothing', async ({ server, openApp }) => {
  const { page, user, films } = await openFeed({ server, openApp });
  await dragCard(page, { x: 60, durationMs: 800 });
  await getButton(page, 'Hate').tap();
  await expect
    .poll(() => listStoredSwipes(server, user))
    .toEqual([{ title: films[0].title, verdict: 'hate' }]);
});

test('swiping works with reduced motion', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp }, { reducedMotion: 'reduce' });
  await dragCard(page, { x: 180 });
  await expectTopCard(page, films[1].title);
  await expect(page.getByText(films[0].synopsis)).not.toBeInViewport();
});

test('the first-run hint leaves with the first swipe', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  const hint = page.getByText('Skip if you haven’t seen it');
  await expect(hint).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await page.keyboard.press('ArrowDown');
  await expect(hint).toBeHidden();
});

test('arrow keys do nothing while another screen covers the feed', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await getButton(page, `About ${films[0].title}`).tap();
  await expect(getHeading(page, films[0].title)).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await page.goBack();
  await expectTopCard(page, films[0].title);
});
