import { startSession } from '../support/sessions.js';
import { getCardStack } from './support/cardStack.js';
import { openFeed, pressKeyRepeatedly } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
} from './support/locators.js';

/** Sam and Noor share 7 loves and 2 hates, and clash on one film. */
async function createMatchedPair(server) {
  const filmIds = await server.listFilmIds(10);
  const sam = await server.signUp({ handle: 'sam' });
  const noor = await server.signUp({ handle: 'noor' });
  for (const [user, loveCount] of [
    [sam, 8],
    [noor, 7],
  ]) {
    await user.swipeFilms(filmIds.slice(0, loveCount), 'love');
    await user.swipeFilms(filmIds.slice(loveCount), 'hate');
    await user.get('/matches');
  }
  return { sam, noor, pairPath: `/app/matches/${noor.id}` };
}

test('Matches counts the swipes that are still needed', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await pressKeyRepeatedly(page, 'ArrowRight', 4);
  await openTab(page, 'Matches');
  await expect(getHeading(page, 'Swipe 10 films to find matches')).toBeVisible();
  await expect(getVisibleText(page, '4 of 10 so far')).toBeVisible();
});

test('someone without a match is offered a session', async ({ server, openApp }) => {
  const user = await server.signUp();
  await user.swipeFilms(await server.listFilmIds(10), 'love');
  const page = await openApp({ user, path: '/app/matches' });
  await expect(getHeading(page, 'No matches yet')).toBeVisible();
  await expect(getButton(page, 'Start a session')).toBeVisible();
});

test.describe('a new match', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    const noor = await server.signUp({ handle: 'noor' });
    await noor.swipeFilms(await server.listFilmIds(10), 'love');
    ({ page } = await openFeed({ server, openApp }));
    await pressKeyRepeatedly(page, 'ArrowRight', 10);
    await getButton(page, 'See who').waitFor();
  });

  test('shows a notice and a badge until it is seen', async () => {
    await expect(page.getByRole('tab', { name: 'Matches, 1 new' })).toBeVisible();
    await getButton(page, 'See who').tap();
    await expect(getButton(page, /^@noor, score 100/)).toBeVisible();
    await expect(page.getByRole('tab', { name: 'Matches', exact: true })).toBeVisible();
  });

  test('is announced above the card, not on it', async () => {
    const notice = await page.getByRole('status').filter({ hasText: 'See who' }).boundingBox();
    const card = await getCardStack(page).boundingBox();
    expect(notice.y + notice.height).toBeLessThanOrEqual(card.y);
  });

  test('is no longer announced on the Matches tab', async () => {
    await openTab(page, 'Matches');
    await getButton(page, /^@noor/).waitFor();
    expect(await getButton(page, 'See who').isVisible()).toBe(false);
  });
});

test("a pair's page has the new score on return from a session", async ({ server, openApp }) => {
  const [sam, noor] = [await server.signUp(), await server.signUp()];
  const { players, filmIds } = await startSession([sam, noor]);
  const page = await openApp({ user: sam, path: `/app/matches/${noor.id}` });
  await getButton(page, 'Start session').tap();
  await players[0].voteOnAll(filmIds, 'love');
  await players[1].voteOnAll(filmIds.slice(0, 10), 'love');
  await players[1].voteOnAll(filmIds.slice(10), 'hate');

  await getButton(page, 'Back').tap();
  await expect(page.getByRole('img', { name: 'Score 50' })).toBeVisible();
});

test("a free user sees a match's suggestions, and what Premium would add", async ({
  server,
  openApp,
}) => {
  const { sam, pairPath } = await createMatchedPair(server);
  const page = await openApp({ user: sam, path: pairPath });
  await expect(page.getByRole('img', { name: 'Score 90' })).toBeVisible();
  await expect(getHeading(page, 'Watch together')).toBeVisible();
  await expect(getButton(page, 'See Premium')).toBeVisible();
});

test('a premium member sees the insights', async ({ server, openApp }) => {
  const { sam, pairPath } = await createMatchedPair(server);
  await server.grantProduct(sam, 'premium');
  const page = await openApp({ user: sam, path: pairPath });
  for (const title of ['7 shared loves', '2 shared hates', 'Genre overlap']) {
    await expect(getHeading(page, title)).toBeVisible();
  }
  await expect(getVisibleText(page, 'You love it. @noor hates it.')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('blocking someone removes the match', async ({ server, openApp }) => {
  const { sam } = await createMatchedPair(server);
  const page = await openApp({ user: sam, path: '/app/matches' });
  await getButton(page, /^@noor/).tap();
  await getButton(page, 'More about @noor').tap();
  await getButton(page, 'Block').tap();
  await expect(getHeading(page, 'Block @noor?')).toBeVisible();
  await getButton(page, 'Block').tap();
  await expect(getHeading(page, 'No matches yet')).toBeVisible();
});

test('unblocking someone restores the match', async ({ server, openApp }) => {
  const { sam, noor } = await createMatchedPair(server);
  await sam.put(`/blocks/${noor.id}`);
  const page = await openApp({ user: sam, path: '/app/blocked' });
  await getButton(page, 'Unblock @noor').tap();
  await expect(getHeading(page, 'You haven’t blocked anyone')).toBeVisible();
  await getButton(page, 'Back').tap();
  await openTab(page, 'Matches');
  await expect(getButton(page, /^@noor, score 90/)).toBeVisible();
});
