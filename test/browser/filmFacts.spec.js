import { getCardStack } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getVisibleText, SMALL_PHONE } from './support/locators.js';

test('a card shows two leads, its genres and its language on a small phone', async ({
  server,
  openApp,
}) => {
  const [{ id, cast, genres }] = await server.listFilms(1);
  await server.db.query(`UPDATE films SET language = 'Portuguese' WHERE id = $1`, [id]);
  const page = await openApp({ user: await server.signUp(), viewport: SMALL_PHONE });
  for (const text of [`${cast[0]}, ${cast[1]}`, genres.join(' · '), 'Portuguese']) {
    await expect(getCardStack(page).getByText(text).first()).toBeInViewport({
      ratio: 1,
    });
  }
});

test('Film detail names the director, the leads and the other titles', async ({
  server,
  openApp,
}) => {
  const user = await server.signUp();
  const { director, cast, otherTitles } = await user.get('/films/amelie-2001');
  const page = await openApp({ user, path: '/app/film/amelie-2001' });
  for (const text of [director, ...cast, ...otherTitles]) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('Back returns to a sequel from the film that it follows', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/film/aliens-1986' });
  await getButton(page, /^Alien 1979/).tap();
  await expect(getHeading(page, 'Alien')).toBeVisible();
  await getButton(page, 'Back').tap();
  await expect(getHeading(page, 'Aliens')).toBeVisible();
});

test("Film detail opens the operator's link", async ({ server, openApp }) => {
  const url = `${server.url}/health?q={title}+{year}`;
  server.context.settings.FILM_LINKS = [{ label: 'Trailer', url }];
  const page = await openApp({ user: await server.signUp(), path: '/app/film/jaws-1975' });
  const newPage = page.context().waitForEvent('page');
  await getButton(page, 'Trailer').tap();
  await expect(await newPage).toHaveURL(`${server.url}/health?q=Jaws+1975`);
});

test('a search without results says that the catalogue lacks the film', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await server.signUp() });
  await getButton(page, 'Search films').tap();
  await page.getByLabel('Film title').fill('qwertyuiop');
  await expect(getHeading(page, 'That film isn’t in the catalogue')).toBeVisible();
});
