import { signUpUsers } from '../../support/signUp.js';
import { insertFilmTotals, postTake, voteOnTake } from '../../support/takes.js';
import { expect, test } from '../support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getVisibleText } from '../support/locators.js';

const LIST_NAMES = ['Controversial', 'Top rated', 'Most debated'];
const ENTRY_COUNT = 7;

test.use({ build: 'dev' });

test('acceptance check 9: a free user sees five Vault entries, and all after buying Premium', async ({
  server,
  openApp,
}) => {
  const [user, author] = await signUpUsers(server, 2);
  for (const filmId of await server.listFilmIds(ENTRY_COUNT)) {
    await insertFilmTotals(server, { [filmId]: [12, 8] });
    await voteOnTake(user, await postTake(author, { filmId }), 1);
  }
  const page = await openApp({ user });
  const entries = getButton(page, /^Number \d/);

  await getButton(page, 'Vault').tap();
  for (const name of LIST_NAMES) {
    await page.getByRole('radio', { name }).tap();
    await expect(entries).toHaveCount(5);
    await expect(getButton(page, 'See Premium')).toBeVisible();
  }
  await expectNoSeriousAxeFindings(page);

  await getButton(page, 'See Premium').tap();
  await getButton(page, 'Get Premium').tap();
  await expect(getVisibleText(page, 'Premium is active')).toBeVisible();
  await getButton(page, 'Back').tap();

  for (const name of LIST_NAMES.toReversed()) {
    await page.getByRole('radio', { name }).tap();
    await expect(entries).toHaveCount(ENTRY_COUNT);
    await expect(getButton(page, 'See Premium')).toHaveCount(0);
  }
});
