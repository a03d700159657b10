// These tests run against what `npm start` runs, with mail over SMTP.
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { fillProfile, signInByEmail } from './support/account.js';
import { getCardStack } from './support/cardStack.js';
import { pressKeyRepeatedly } from './support/feed.js';
import { test as base, expect } from './support/fixtures.js';
import { getButton, getVisibleText, openTab } from './support/locators.js';
import { enterSessionCode, expectCardNumber, readShownCode } from './support/sessions.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
  async server({}, provide) {
    const database = await createTestDatabase();
    const server = await startServerProcess({ databaseUrl: database.url });
    await provide(server);
    await server.close();
    await database.drop();
  },
});

/** Runs in the page. openApp fails the test on the console error. */
function logPolicyViolations() {
  document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
    console.error(`Content-Security-Policy ${effectiveDirective} blocked ${blockedURI}`),
  );
}

async function signUpAndSwipe({ server, openApp }, handle) {
  const page = await openApp({ path: null });
  await page.addInitScript(logPolicyViolations);
  await page.goto('/');
  await signInByEmail(page, server, `${handle}@example.com`);
  await fillProfile(page, handle);
  await getButton(page, 'Start swiping').tap();
  const poster = getCardStack(page).locator('img').first();
  await expect.poll(() => poster.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await pressKeyRepeatedly(page, 'ArrowRight', 6);
  await pressKeyRepeatedly(page, 'ArrowLeft', 4);
  return page;
}

async function voteOnDeck(page, { loveCount, hateCount }) {
  await expectCardNumber(page, 1);
  await expect(getButton(page, 'Love')).toBeEnabled();
  await pressKeyRepeatedly(page, 'ArrowRight', loveCount);
  await pressKeyRepeatedly(page, 'ArrowLeft', hateCount);
}

test('two people sign up, match and pick a film', async ({ server, openApp }) => {
  const samPage = await signUpAndSwipe({ server, openApp }, 'sam');
  const noorPage = await signUpAndSwipe({ server, openApp }, 'noor');

  await openTab(samPage, 'Matches');
  await expect(getButton(samPage, /^@noor, score 100/)).toBeVisible();
  await openTab(noorPage, 'Matches');
  await expect(getButton(noorPage, /^@sam, score 100/)).toBeVisible();

  await openTab(samPage, 'Sessions');
  await getButton(samPage, 'New session').tap();
  await getButton(samPage, 'Create session').tap();
  await openTab(noorPage, 'Sessions');
  await enterSessionCode(noorPage, await readShownCode(samPage));
  await getButton(samPage, 'Start swiping').tap();
  await voteOnDeck(samPage, { loveCount: 6, hateCount: 14 });
  await voteOnDeck(noorPage, { loveCount: 2, hateCount: 18 });

  for (const page of [samPage, noorPage]) {
    await expect(getVisibleText(page, 'You both loved it')).toBeVisible();
    await expect(getButton(page, /^You & @\w+ 80%$/)).toBeVisible();
  }
});

test('the page has a Content-Security-Policy', async ({ server }) => {
  const { headers } = await fetch(server.url);
  expect(headers.get('Content-Security-Policy')).toContain("script-src 'self'");
});

test('there is no test login', async ({ server, openApp }) => {
  const page = await openApp();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect(page.getByText('Test logins')).toHaveCount(0);

  const user = await server.signUp({ handle: 'sam' });
  await expect(user.post('/dev/login', { handle: 'sam' })).rejects.toMatchObject({ status: 404 });
});

test('there is no free purchase', async ({ server, openApp }) => {
  const user = await server.signUp();
  const page = await openApp({ user, path: '/app/subscription' });
  await expect(getVisibleText(page, 'Plans aren’t sold here.')).toBeVisible();
  await expect(getButton(page, 'Get Premium')).toHaveCount(0);

  const purchase = user.post('/billing/receipts', { receipt: `premium:${user.id}` });
  await expect(purchase).rejects.toMatchObject({ code: 'billing_unavailable' });
});
