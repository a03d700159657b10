import { fileURLToPath } from 'node:url';
import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider.js';
import { openGuestLobby } from '../support/guests.js';
import { startTestServer } from '../support/testServer.js';
import { test as base, expect } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getHeading, openTab } from './support/locators.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here.
  async server({}, provide) {
    const provider = await startLocalIdentityProvider();
    const webDirectory = fileURLToPath(new URL('../../dist', import.meta.url));
    const server = await startTestServer({ environment: provider.environment, webDirectory });
    await provide(server);
    await Promise.all([server.close(), provider.close()]);
  },
});

async function openProviderPopup(page) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Continue with Local ID').tap(),
  ]);
  return popup;
}

test('a provider signs someone in to the account of their address', async ({ server, openApp }) => {
  const user = await server.signUp({ handle: 'sam' });
  const page = await openApp();
  await getButton(page, 'Continue with Local ID').waitFor();
  await expectNoSeriousAxeFindings(page);

  const popup = await openProviderPopup(page);
  await popup.getByLabel('Email').fill(user.email);
  await getButton(popup, 'Continue').tap();

  await openTab(page, 'Profile');
  await expect(getHeading(page, '@sam')).toBeVisible();
});

test('a provider signs a guest in with their session', async ({ server, openApp }) => {
  const user = await server.signUp();
  const { session, guest } = await openGuestLobby(server);
  const page = await openApp({ user: guest, path: '/app/keep-films' });

  const popup = await openProviderPopup(page);
  await popup.getByLabel('Email').fill(user.email);
  await getButton(popup, 'Continue').tap();

  await openTab(page, 'Profile');
  expect((await user.get('/sessions')).items).toMatchObject([{ id: session.id }]);
});

test('cancelling at the provider returns to the Welcome screen without an error', async ({
  openApp,
}) => {
  const page = await openApp();
  const popup = await openProviderPopup(page);
  await Promise.all([popup.waitForEvent('close'), getButton(popup, 'Cancel').tap()]);

  await expect(getButton(page, 'Continue with Local ID')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("a provider's button appears after /config and its retry have failed", async ({ openApp }) => {
  const page = await openApp({ path: null });
  await page.route('/config', (route) => route.fulfill({ status: 503 }), { times: 2 });
  await page.goto('/');
  await expect(getButton(page, 'Continue with Local ID')).toBeVisible();
});
