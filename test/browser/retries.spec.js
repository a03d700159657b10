import { DEFAULT_FILM_ID } from '../support/takes.js';
import { createTribe, scheduleParty } from '../support/tribes.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';

let ana;

test.beforeEach(async ({ server }) => {
  ana = await server.signUp({ handle: 'ana' });
  await server.grantProduct(ana, 'premium');
});

const countItems = async (path) => (await ana.get(path)).items.length;

/** Taps the button. The server handles its POST to `path`, but the app gets no reply. */
async function tapAndLoseReply(page, buttonName, path) {
  await page.route(path, async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    return route.abort();
  });
  await getButton(page, buttonName).tap();
  await expect(getVisibleText(page, "Can't reach Thumbwar")).toBeVisible();
  await page.unroute(path);
}

async function tapAgainAfterLostReply(page, buttonName, path) {
  await tapAndLoseReply(page, buttonName, path);
  await getButton(page, buttonName).tap();
  await expect(getButton(page, buttonName)).toBeHidden();
}

test('a retried take is posted once', async ({ openApp }) => {
  const path = `/films/${DEFAULT_FILM_ID}/takes`;
  const page = await openApp({ user: ana, path: `/app/film/${DEFAULT_FILM_ID}/take` });
  await page.getByRole('radio', { name: 'Love it' }).tap();
  await page.getByRole('textbox', { name: 'Your take' }).fill('Better every time.');
  await tapAgainAfterLostReply(page, 'Post take', path);
  expect(await countItems(path)).toBe(1);
});

test('a retried Tribe is created once', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: '/app/tribes/new' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Night Owls');
  await tapAgainAfterLostReply(page, 'Create Tribe', '/tribes');
  expect(await countItems('/tribes')).toBe(1);
});

test('a retried watch party is planned once', async ({ openApp }) => {
  const path = `/tribes/${(await createTribe(ana)).id}/parties`;
  const page = await openApp({ user: ana, path: `/app${path}/new` });
  await page.getByRole('textbox').fill('Jaws');
  await page.getByRole('button', { name: 'Jaws 1975' }).tap();
  await tapAgainAfterLostReply(page, 'Plan watch party', path);
  expect(await countItems(path)).toBe(1);
});

test('a retried session is created once', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: '/app/new-session' });
  await tapAgainAfterLostReply(page, 'Create session', '/sessions');
  expect(await countItems('/sessions')).toBe(1);
});

test('an edited retry says that the first try went through', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: '/app/tribes/new' });
  await page.getByRole('textbox', { name: 'Name' }).fill('Night Owls');
  await tapAndLoseReply(page, 'Create Tribe', '/tribes');
  await page.getByRole('textbox', { name: 'Name' }).fill('Early Birds');
  await getButton(page, 'Create Tribe').tap();
  await expect(page.getByRole('alert')).toContainText('Your first try went through');
});

test('the later of two quick RSVPs wins, also when the earlier is slow', async ({
  server,
  openApp,
}) => {
  const tribe = await createTribe(ana);
  await scheduleParty(server, ana, tribe);
  const page = await openApp({ user: ana, path: `/app/tribes/${tribe.id}` });
  const pendingRoutes = [];
  await page.route('**/rsvp', (route) => pendingRoutes.push(route));
  await page.getByRole('radio', { name: 'Yes' }).tap();
  await page.getByRole('radio', { name: 'No' }).tap();
  await expect(page.getByRole('radio', { name: 'No' })).toBeChecked();

  // Of the pending requests, the latest always reaches the server first.
  for (let count = 0; count < 2; count += 1) {
    await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
    const route = pendingRoutes.pop();
    await route.fulfill({ response: await route.fetch() });
  }

  const [party] = (await ana.get(`/tribes/${tribe.id}/parties`)).items;
  expect(party.rsvps).toEqual({ [ana.id]: 'no' });
});
