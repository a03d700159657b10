import {
  ALIEN,
  buildFile,
  buildListFile,
  buildRatingsFile,
  buildZipFile,
  DUNE,
  importFile,
  JAWS,
  UNKNOWN_FILM,
} from '../support/exportFiles.js';
import { expectTopCard } from './support/cardStack.js';
import { openFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  openTab,
} from './support/locators.js';

const EXPORT = buildZipFile([
  buildRatingsFile([
    { ...JAWS, rating: 5 },
    { ...ALIEN, rating: 4 },
  ]),
  buildListFile('watchlist.csv', [DUNE, UNKNOWN_FILM]),
]);

async function openImportScreen(page) {
  await openTab(page, 'Profile');
  await getButton(page, /^Bring your films/).tap();
}

async function chooseFile(page, { name, bytes }) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).tap();
  await (await fileChooser).setFiles({ name, mimeType: '', buffer: bytes });
}

async function undoImport(page) {
  await getButton(page, 'Undo last import').tap();
  await getButton(page, 'Undo import').tap();
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
}

async function returnToFeed(page) {
  await getButton(page, 'Back').tap();
  await openTab(page, 'Feed');
}

test('an import shows its counts and the titles that are missing', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/import' });
  await chooseFile(page, EXPORT);
  await expect(page.getByRole('listitem')).toHaveText([/Loved.*2$/, /0$/, /0$/, /Saved.*1$/]);
  await expect(getVisibleText(page, UNKNOWN_FILM.title)).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});

test('Profile follows an import', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await openImportScreen(page);
  await chooseFile(page, EXPORT);
  await getButton(page, 'Back').tap();
  await expect(page.getByRole('radio', { name: 'Loved, 2 films' })).toBeVisible();
  await expect(getButton(page, /^Dune/)).toBeVisible();
});

test("an import takes its films out of the feed's cached cards", async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await openImportScreen(page);
  await chooseFile(page, buildListFile('watched.csv', films.slice(0, 2)));
  await expect(getHeading(page, 'Your films are in')).toBeVisible();
  await returnToFeed(page);
  await expectTopCard(page, films[2].title);
});

test('undoing an earlier import brings its films back to the feed', async ({ server, openApp }) => {
  const user = await server.signUp();
  await importFile(user, buildListFile('watched.csv', await server.listFilms(2)));
  const { page, films } = await openFeed({ server, openApp }, { user });
  await openImportScreen(page);
  await undoImport(page);
  await returnToFeed(page);
  await expectTopCard(page, films[0].title);
});

test('Undo still works after the same file is sent again', async ({ server, openApp }) => {
  const user = await server.signUp();
  await importFile(user, EXPORT);
  const page = await openApp({ user, path: '/app/import' });
  await chooseFile(page, EXPORT);
  await expect(getHeading(page, 'Nothing new')).toBeVisible();
  await undoImport(page);
  expect((await user.get('/me/films')).loved).toBe(0);
});

test('a wrong file gets a message that names the cause', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/import' });
  await chooseFile(page, buildFile('shopping.csv', 'Item,Price\nMilk,1'));
  await expect(page.getByRole('alert')).toContainText("doesn't have the columns");
});

test('no file can be chosen while offline', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/import' });
  await expect(getButton(page, 'Choose a file')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Choose a file')).toBeDisabled();
});

test('queued swipes are sent before the file', async ({ server, openApp }) => {
  const { page, films } = await openFeed({ server, openApp });
  await page.route('**/swipes', (route) => route.abort());
  await getButton(page, 'Hate').tap();
  await openImportScreen(page);
  await page.unroute('**/swipes');
  await chooseFile(page, buildRatingsFile([{ ...films[0], rating: 5 }]));
  await expect(getVisibleText(page, 'On 1 film, we kept what you said')).toBeVisible();
});
