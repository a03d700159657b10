import { openDirectThread, sendMessage } from '../support/chat.js';
import { createPicture, uploadPhoto } from '../support/photos.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getVisibleText } from './support/locators.js';

let ana;
let chatPath;

test.beforeEach(async ({ server }) => {
  ana = await server.signUp({ handle: 'ana' });
  const ben = await server.signUp({ handle: 'ben' });
  const tallPicture = await createPicture({ width: 300, height: 1200 }).jpeg().toBuffer();
  const photoUrl = await uploadPhoto(ben, tallPicture);
  await sendMessage(ben, await openDirectThread(server, ana, ben), { photoUrl });
  chatPath = `/app/messages/${ben.id}`;
});

const getBubble = (page) => getButton(page, '@ben: Photo');

test('a tall photo is not cropped', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: chatPath });
  await expect(getBubble(page).locator('img')).toHaveCSS('object-fit', 'contain');
});

test('a tap opens a photo', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: chatPath });
  await getBubble(page).tap();
  await expect(page.getByRole('img', { name: 'Photo' })).toHaveJSProperty('naturalHeight', 1200);
  await expectNoSeriousAxeFindings(page);
});

test('an opened photo can be reported', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: chatPath });
  await getBubble(page).tap();
  await getButton(page, 'Report').tap();
  await page.getByRole('radio', { name: 'Offensive photo' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(getVisibleText(page, 'A moderator will take a look')).toBeVisible();
});

test('a photo that failed to load says so until a retry succeeds', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: null });
  await page.route('**/photos/*', (route) => route.abort());
  await page.goto(chatPath);
  await expect(getBubble(page)).toContainText("Couldn't load this photo");

  await page.unroute('**/photos/*');
  await expect(getBubble(page).locator('img')).toHaveJSProperty('naturalHeight', 1200);
  await expect(getBubble(page)).not.toContainText("Couldn't load this photo");
});
