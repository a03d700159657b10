import sharp from 'sharp';
import { createPicture } from '../support/photos.js';
import { fillProfile, signInByEmail } from './support/account.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getHeading, openTab } from './support/locators.js';
import { choosePhoto } from './support/photos.js';

test('profile setup shows a taken handle inline, and keeps the photo and genres', async ({
  server,
  openApp,
}) => {
  const viewer = await server.signUp({ handle: 'Ripley' });
  const page = await openApp();
  await signInByEmail(page, server, 'newt@example.com');
  await choosePhoto(getButton(page, 'Add photo'));
  await getButton(page, 'Change photo').waitFor();
  await fillProfile(page, 'rIPLEY');
  await getButton(page, 'Start swiping').tap();
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');

  await fillProfile(page, 'newt', []);
  await getButton(page, 'Start swiping').tap();
  await openTab(page, 'Profile');
  const { photoUrl } = await viewer.get('/handles/newt');
  await expect(page.locator(`img[src$="${photoUrl}"]`)).toBeVisible();
});

test('a premium member changes handle, genres and banner', async ({ server, openApp }) => {
  const user = await server.signUp();
  await server.grantProduct(user, 'premium');
  const page = await openApp({ user, path: '/app/profile' });
  await getButton(page, 'Edit profile').tap();
  await fillProfile(page, 'renamed', ['Action', 'Western']);
  await choosePhoto(getButton(page, 'Add banner'));
  await getButton(page, 'Change banner').waitFor();
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Save').tap();

  await expect(getHeading(page, '@renamed')).toBeVisible();
  await expect(page.getByText('Drama · Comedy · Western')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Banner', exact: true })).toBeVisible();
});

test("a phone's portrait photo stays upright through compression", async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/edit-profile' });
  const sidewaysPicture = createPicture({ width: 2000, height: 1000 }).withMetadata({
    orientation: 6,
  });
  const preview = page.waitForResponse('**/photos/*');
  await choosePhoto(getButton(page, 'Add photo'), await sidewaysPicture.jpeg().toBuffer());

  const storedImage = await (await preview).body();
  expect(await sharp(storedImage).metadata()).toMatchObject({ width: 800, height: 1600 });
});

test('a file that is no picture is refused inline', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/edit-profile' });
  await choosePhoto(getButton(page, 'Add photo'), Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toHaveText("That file isn't a picture we can read.");
});

test('a transparent PNG stays transparent', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/edit-profile' });
  const transparentPicture = await createPicture().ensureAlpha(0).png().toBuffer();
  const preview = page.waitForResponse('**/photos/*');
  await choosePhoto(getButton(page, 'Add photo'), transparentPicture, 'png');

  const storedImage = await (await preview).body();
  expect(await sharp(storedImage).stats()).toMatchObject({ isOpaque: false });
});

test("saving a handle keeps another device's change of genres", async ({ server, openApp }) => {
  const user = await server.signUp();
  const genres = ['Horror', 'Western', 'Crime'];
  const page = await openApp({ user, path: null });
  // Without a connection to the server's socket, this device does not learn of the change.
  await page.routeWebSocket('**/ws', () => {});
  await page.goto('/app/edit-profile');
  await fillProfile(page, 'renamed', []);
  await user.patch('/me', { genres });
  await getButton(page, 'Save').tap();

  await expect.poll(() => user.get('/me')).toMatchObject({ handle: 'renamed', genres });
});

test("an open form shows another device's change, and keeps its own edit", async ({
  server,
  openApp,
}) => {
  const user = await server.signUp();
  const page = await openApp({ user, path: '/app/edit-profile' });
  await fillProfile(page, 'renamed', []);
  await user.patch('/me', { genres: ['Horror', 'Western', 'Crime'] });
  await expect(page.getByRole('checkbox', { name: 'Western' })).toBeChecked();

  await getButton(page, 'Save').tap();
  await expect.poll(() => user.get('/me')).toMatchObject({ handle: 'renamed' });
});
