import { signUpUsers } from '../support/signUp.js';
import { DEFAULT_FILM_ID, insertFilmTotals, postTake, signUpPremium } from '../support/takes.js';
import { swipeInCommon } from '../support/tasteFixtures.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  SMALL_PHONE,
} from './support/locators.js';

const FILM_PATH = `/app/film/${DEFAULT_FILM_ID}`;

test('a free user writes one take, and can write again after deleting it', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    user: await server.signUp(),
    path: FILM_PATH,
    viewport: SMALL_PHONE,
  });
  await getButton(page, 'Write take').tap();
  await page.getByRole('radio', { name: 'Hate it' }).tap();
  await page.getByRole('textbox', { name: 'Your take' }).fill('Three hours, one iceberg.');
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Post take').tap();
  await expect(page.getByRole('article')).toContainText(/Hates it.*Three hours, one iceberg/);
  await expect(getButton(page, 'Write take')).toBeDisabled();

  await getButton(page, 'More about your take').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete take').tap();
  await expect(getVisibleText(page, 'No takes yet')).toBeVisible();
  await expect(getButton(page, 'Write take')).toBeEnabled();
});

test('a spoiler is not in the page until it is tapped', async ({ server, openApp }) => {
  const [user, author] = await signUpUsers(server, 2);
  await postTake(author, { text: 'The ship goes down.', spoiler: true });
  const page = await openApp({ user, path: FILM_PATH });
  await expect(getButton(page, 'Show spoiler')).toBeVisible();
  expect(await page.content()).not.toContain('The ship goes down.');
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Show spoiler').tap();
  await expect(getVisibleText(page, 'The ship goes down.')).toBeVisible();
});

test('the last of two quick votes counts, also after a reload', async ({ server, openApp }) => {
  const [user, author] = await signUpUsers(server, 2);
  const take = await postTake(author);
  const page = await openApp({ user, path: FILM_PATH });
  await page.getByRole('checkbox', { name: 'Upvote' }).tap();
  await page.getByRole('checkbox', { name: 'Downvote' }).tap();
  await expect
    .poll(() => user.get(`/takes/${take.id}`))
    .toMatchObject({ upvotes: 0, downvotes: 1 });
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Downvote, 1' })).toBeChecked();
});

test("a pinned take shows on the member's page for a match", async ({ server, openApp }) => {
  const [member, match] = [await signUpPremium(server), await server.signUp()];
  await swipeInCommon(server, [member, match], { agreementCount: 10 });
  await match.get('/matches');
  const take = await postTake(member);
  const memberPage = await openApp({ user: member, path: FILM_PATH });
  await getButton(memberPage, 'More about your take').tap();
  await getButton(memberPage, 'Pin to profile').tap();
  await expect(getVisibleText(memberPage, 'Pinned to your profile')).toBeVisible();

  const matchPage = await openApp({ user: match, path: `/app/matches/${member.id}` });
  await expect(getHeading(matchPage, 'Pinned take')).toBeVisible();
  await expect(getVisibleText(matchPage, take.text)).toBeVisible();
});

test('a premium member narrows the Vault by genre and period', async ({ server, openApp }) => {
  const user = await signUpPremium(server);
  await insertFilmTotals(server, { [DEFAULT_FILM_ID]: [10, 10], 'alien-1979': [15, 5] });
  await postTake(user);
  const page = await openApp({ user, path: '/app/vault' });
  await expect(getButton(page, /^Number 2, Alien/)).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await getButton(page, 'Genre: All genres').tap();
  await page.getByRole('radio', { name: 'Horror' }).tap();
  await expect(getButton(page, /^Number 1, Alien/)).toBeVisible();
  await getButton(page, 'Takes from: All time').tap();
  await page.getByRole('radio', { name: 'Past week' }).tap();
  await expect(getHeading(page, 'Nothing fits those filters')).toBeVisible();
});
