import { openLobby } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { getCardStack } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';
import { expectCardNumber } from './support/sessions.js';

async function openLobbyAsHost(server, openApp, setup) {
  const { session, players } = await openLobby(await signUpUsers(server, 2), setup);
  const [host, friend] = players;
  return { host, friend, page: await openApp({ user: host, path: `/app/session/${session.id}` }) };
}

test('the host changes the setup', async ({ server, openApp }) => {
  const { page, friend } = await openLobbyAsHost(server, openApp);
  await getButton(page, 'Change setup').tap();
  for (const name of ['Rewatches too', '1h 30m']) await page.getByRole('radio', { name }).tap();
  await getButton(page, 'Save setup').tap();

  await expect(getVisibleText(page, 'Up to 1h 30m')).toBeVisible();
  expect(await friend.getSession()).toMatchObject({ rewatches: true, maxRuntime: 90 });
});

test('the host removes someone', async ({ server, openApp }) => {
  const { page, friend } = await openLobbyAsHost(server, openApp);
  await getButton(page, `Remove @${friend.handle}`).tap();
  await getButton(page, 'Remove').tap();
  await expect(getVisibleText(page, 'In the room · 1 of 8')).toBeVisible();
});

test.describe('with 12 fitting films of the genre', () => {
  const setup = { source: 'genre', genre: 'Western', maxRuntime: 120, maxRating: 'PG' };

  test.beforeEach(async ({ server }) => {
    await server.db.query(`
      UPDATE films SET genres = CASE
        WHEN rating = 'R' OR id IN (SELECT id FROM films WHERE runtime <= 120 AND rating = 'PG' LIMIT 12)
        THEN '{Western}'::text[] ELSE '{Drama}'
      END`);
  });

  test('the lobby says that 8 will come from other genres', async ({ server, openApp }) => {
    const { page } = await openLobbyAsHost(server, openApp, setup);
    await expect(getVisibleText(page, '8 films will come from other genres.')).toBeVisible();
  });

  test('the cards from the 13th on are marked', async ({ server, openApp }) => {
    const { page, host } = await openLobbyAsHost(server, openApp, setup);
    const { filmIds } = await host.startSession();
    await host.voteOnAll(filmIds.slice(0, 11), 'hate');
    await expectCardNumber(page, 12);
    await expect(getCardStack(page)).not.toHaveAccessibleName(/From another genre/);
    await getButton(page, 'Hate').tap();
    await expect(getCardStack(page)).toHaveAccessibleName(/From another genre/);
  });

  test('the top-up keeps to the limits', async ({ server }) => {
    const { players } = await openLobby(await signUpUsers(server, 2), setup);
    const { films } = await players[0].startSession();
    const isWithinLimits = ({ runtime, rating }) => runtime <= 120 && ['G', 'PG'].includes(rating);
    expect(films.filter(isWithinLimits)).toHaveLength(20);
  });
});
