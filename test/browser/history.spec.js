import { getCardStack } from './support/cardStack.js';
import { openFeed } from './support/feed.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, openTab } from './support/locators.js';

const DRAFT_TEXT = 'Half a thought';

async function openTakeWithDraft({ server, openApp }) {
  const [film] = await server.listFilms(1);
  const page = await openApp({ user: await server.signUp(), path: `/app/film/${film.id}` });
  await getButton(page, 'Write take').tap();
  await page.getByRole('textbox').fill(DRAFT_TEXT);
  return page;
}

test('the back button returns to the previous tab', async ({ server, openApp }) => {
  const { page } = await openFeed({ server, openApp });
  await openTab(page, 'Matches');
  await expect(page).toHaveURL('/app/matches');
  await openTab(page, 'Tribes');
  await expect(page).toHaveURL('/app/tribes');
  await page.goBack();
  await expect(getHeading(page, 'Matches')).toBeVisible();
});

test('the back button asks before it drops a draft', async ({ server, openApp }) => {
  const page = await openTakeWithDraft({ server, openApp });
  await page.goBack();
  await getButton(page, 'Keep editing').tap();
  await expect(page.getByRole('textbox')).toHaveValue(DRAFT_TEXT);
});

test('a tap outside the question keeps the draft', async ({ server, openApp }) => {
  const page = await openTakeWithDraft({ server, openApp });
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.touchscreen.tap(300, 20);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('textbox')).toHaveValue(DRAFT_TEXT);
});

test('a reload asks before it drops a draft', async ({ server, openApp }) => {
  const page = await openTakeWithDraft({ server, openApp });
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => location.reload());
  await dismissal;
  await expect(page.getByRole('textbox')).toHaveValue(DRAFT_TEXT);
});

test('an unknown address opens the Feed', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/unknown' });
  await expect(getCardStack(page)).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('the address of a take on an unknown film shows an error', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/app/film/unknown/take' });
  await expect(getHeading(page, "Couldn't load this film")).toBeVisible();
});
