import { createTribe } from '../support/tribes.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getVisibleText } from './support/locators.js';

const CHANCE_LABEL = 'Chance you’ll love it';

/** Opens the detail of Aliens for someone with `verdictCount` loves, one of which is Alien. */
async function openSequel({ server, openApp }, verdictCount) {
  const user = await server.signUp();
  await user.swipeFilms(['alien-1979', ...(await server.listFilmIds(verdictCount - 1))], 'love');
  const page = await openApp({ user, path: '/app/film/aliens-1986' });
  await getVisibleText(page, /^0 loves$/).waitFor();
  return page;
}

test('Film detail has no love chance after nine verdicts', async ({ server, openApp }) => {
  const page = await openSequel({ server, openApp }, 9);
  await expect(getVisibleText(page, CHANCE_LABEL)).toBeHidden();
});

test('Film detail has a love chance and its reason after ten', async ({ server, openApp }) => {
  const page = await openSequel({ server, openApp }, 10);
  await expect(getVisibleText(page, CHANCE_LABEL)).toBeVisible();
  await expect(getVisibleText(page, 'It follows Alien, which you loved')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('a verdict removes the love chance', async ({ server, openApp }) => {
  const page = await openSequel({ server, openApp }, 10);
  await page.getByRole('checkbox', { name: 'Love' }).tap();
  await expect(getVisibleText(page, CHANCE_LABEL)).toBeHidden();
});

test("a Tribe mate's page offers a session in place of Premium", async ({ server, openApp }) => {
  const [user, mate] = [await server.signUp(), await server.signUp()];
  await createTribe(mate, { members: [user] });
  const page = await openApp({ user, path: `/app/matches/${mate.id}` });
  await expect(getVisibleText(page, /^Play a session together/)).toBeVisible();
  await expect(getButton(page, 'See Premium')).toBeHidden();
});
