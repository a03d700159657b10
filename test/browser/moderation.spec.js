import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { DEFAULT_FILM_ID, postTake, sendReport, signUpModerator } from '../support/takes.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
} from './support/locators.js';

test('the third report hides a take until a moderator dismisses it', async ({
  server,
  openApp,
}) => {
  const [user, author, ...earlierReporters] = await signUpUsers(server, 4);
  const take = await postTake(author);
  for (const reporter of earlierReporters) await sendReport(reporter, 'take', take);

  const page = await openApp({ user, path: `/app/film/${DEFAULT_FILM_ID}` });
  await getButton(page, `More about @${author.handle}’s take`).tap();
  await getButton(page, 'Report take').tap();
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(getVisibleText(page, 'A moderator will take a look')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'No takes yet')).toBeVisible();

  const moderatorPage = await openApp({
    user: await signUpModerator(server),
    path: '/app/settings',
  });
  await getButton(moderatorPage, 'Moderation').tap();
  await expect(moderatorPage.getByRole('article')).toContainText(/3 reports.*Abuse · Spam/);
  await expectNoSeriousAxeFindings(moderatorPage);
  await getButton(moderatorPage, 'Dismiss').tap();
  await expect(getHeading(moderatorPage, 'No open reports')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, take.text)).toBeVisible();
});

test('a moderator hides a take, and its author is told', async ({ server, openApp }) => {
  const [author, moderator] = [await server.signUp(), await signUpModerator(server)];
  await sendReport(moderator, 'take', await postTake(author));
  const moderatorPage = await openApp({ user: moderator, path: '/app/moderation' });
  await getButton(moderatorPage, 'Hide').tap();
  await expect(getHeading(moderatorPage, 'No open reports')).toBeVisible();

  const authorPage = await openApp({ user: author, path: `/app/film/${DEFAULT_FILM_ID}` });
  await expect(getVisibleText(authorPage, 'Reported: only you can see it')).toBeVisible();
});

test("a suspension signs the person's open app out", async ({ server, openApp }) => {
  const [user, moderator] = [await server.signUp(), await signUpModerator(server)];
  await sendReport(moderator, 'user', user);
  const page = await openApp({ user, path: '/app/vault' });
  await expect(getHeading(page, 'Nothing in here yet')).toBeVisible();

  const moderatorPage = await openApp({ user: moderator, path: '/app/moderation' });
  await getButton(moderatorPage, 'Suspend').tap();
  await getButton(moderatorPage, 'Suspend account').tap();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
});

test('a person is reported from their page', async ({ server, openApp }) => {
  const [person, moderator] = [await server.signUp(), await signUpModerator(server)];
  await insertSharedSession(server, [person, moderator]);
  const page = await openApp({ user: moderator, path: `/app/matches/${person.id}` });
  await getButton(page, `More about @${person.handle}`).tap();
  await getButton(page, 'Report').tap();
  await page.getByRole('radio', { name: 'Offensive handle' }).tap();
  await getButton(page, 'Send report').tap();
  await expect
    .poll(() => moderator.get('/moderation/queue'))
    .toMatchObject({ items: [{ targetType: 'user', targetId: person.id }] });
});

test('a moderator reads a reported take that was deleted', async ({ server, openApp }) => {
  const [author, moderator] = [await server.signUp(), await signUpModerator(server)];
  const take = await postTake(author);
  await sendReport(moderator, 'take', take);
  await author.delete(`/takes/${take.id}`);
  const page = await openApp({ user: moderator, path: '/app/moderation' });
  await expect(page.getByRole('article')).toContainText(`${take.text}Its author has since deleted`);
});
