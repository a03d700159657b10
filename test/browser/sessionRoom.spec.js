import { joinAsPlayer, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { expectTopCard, getCardStack, touchCard } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
  SMALL_PHONE,
} from './support/locators.js';
import { expectCardNumber, getVotes, openRoom, openRoomAsFriend } from './support/sessions.js';

test("a drag goes on when the partner's vote arrives in the middle of it", async ({
  server,
  openApp,
}) => {
  const { page, session, host, friend } = await openRoomAsFriend(server, openApp);
  const [firstId, secondId] = session.filmIds;
  await getButton(page, 'Love').tap();
  await expectCardNumber(page, 2);

  const finger = await touchCard(page);
  await finger.moveTo({ x: -70, durationMs: 600 });
  await host.vote(firstId, 'love');
  await expect(getVisibleText(page, 'You both love')).toBeVisible();
  await finger.moveTo({ x: -160, durationMs: 600 });
  await finger.release();

  await expect.poll(() => getVotes(friend)).toEqual({ [firstId]: 'love', [secondId]: 'hate' });
});

test('rapid votes and undos each apply to the film on top', async ({ server, openApp }) => {
  const { page, session, friend } = await openRoomAsFriend(server, openApp);
  for (let round = 0; round < 5; round += 1) {
    for (const key of ['ArrowRight', 'ArrowDown', 'Backspace', 'ArrowLeft']) {
      await page.keyboard.press(key);
    }
  }
  const expectedVotes = session.filmIds
    .slice(0, 10)
    .map((id, index) => [id, index % 2 ? 'hate' : 'love']);
  await expect.poll(() => getVotes(friend)).toEqual(Object.fromEntries(expectedVotes));
  await expectTopCard(page, session.films[10].title);
});

test('reading Film detail for two minutes keeps the participant in the room', async ({
  server,
  openApp,
}) => {
  const { page, session, host } = await openRoomAsFriend(server, openApp);
  await getButton(page, `About ${session.films[0].title}`).tap();
  await expect(page).toHaveURL(/\/app\/film\//);
  await server.advanceTime(120_000);
  expect((await host.getSession()).participants[1].status).toBe('here');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Love').tap();
  await expectCardNumber(page, 2);
});

test('someone who leaves can go back from the Sessions tab', async ({ server, openApp }) => {
  const { page, host } = await openRoomAsFriend(server, openApp);
  const getStatus = async () => (await host.getSession()).participants[1].status;
  await getButton(page, 'Love').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Leave').tap();
  await expect.poll(getStatus).toBe('dropped');

  await page.getByRole('tab', { name: 'Sessions' }).tap();
  await page.getByRole('button', { name: 'Film 2 of 20' }).tap();
  await expectCardNumber(page, 2);
  await expect.poll(getStatus).toBe('here');
});

test('a long title with a broken poster fits a room of eight on a small phone', async ({
  server,
  openApp,
}) => {
  const title =
    'The Extraordinarily Long and Winding Tale of the Lighthouse Keeper Who Never Once Saw Land';
  const { session, players } = await startSession(await signUpUsers(server, 8));
  const { id, year, genre, synopsis } = session.films[1];
  await server.db.query(
    `UPDATE films SET title = $2, poster_url = '/posters/missing.webp' WHERE id = $1`,
    [id, title],
  );
  for (const player of players) await player.vote(session.filmIds[0], 'love');

  const page = await openRoom(openApp, session, players[0], { viewport: SMALL_PHONE });
  const cardTexts = getCardStack(page).getByText(synopsis).locator('..');
  for (const text of [title, String(year), genre, synopsis]) {
    const element = cardTexts.getByText(text).first();
    await expect(element).toBeInViewport({ ratio: 1 });
    expect(await element.evaluate((node) => node.scrollHeight - node.clientHeight)).toBeLessThan(2);
  }
  for (const name of [
    'Back',
    'End',
    'Watch this',
    'Undo',
    'Hate',
    'Not tonight',
    'Love',
    'Seen it',
  ]) {
    await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
    await getButton(page, name).tap({ trial: true });
  }
  await expect(page.getByRole('progressbar', { name: '1 of 20' })).toHaveCount(8);
  await expectNoSeriousAxeFindings(page);
});

test("Love on Film detail, opened from a card, is that card's vote", async ({
  server,
  openApp,
}) => {
  const { page, session, friend } = await openRoomAsFriend(server, openApp);
  const [film] = session.films;
  await getButton(page, `About ${film.title}`).tap();
  await expect(page).toHaveURL(/\/app\/film\//);
  await getButton(page, 'Love').tap();

  await expectTopCard(page, session.films[1].title);
  await expect.poll(() => getVotes(friend)).toEqual({ [film.id]: 'love' });
  expect((await friend.get(`/films/${film.id}`)).myVerdict).toBeNull();
});

test('the last to finish can undo a slip on the last card', async ({ server, openApp }) => {
  const { page, session, host, friend } = await openRoomAsFriend(server, openApp);
  const otherDevice = await joinAsPlayer(friend, session.code);
  await host.voteOnAll(session.filmIds, 'love');
  await otherDevice.voteOnAll(session.filmIds.slice(0, -1), 'hate');
  await expectCardNumber(page, 20);
  for (const name of ['Hate', 'Undo', 'Love']) await getButton(page, name).tap();

  await expect(getHeading(page, 'Results')).toBeVisible();
  expect((await host.getSession()).results.loved).toEqual([session.filmIds[19]]);
});

test('the host removes someone from the room, who is told so', async ({ server, openApp }) => {
  const { session, players } = await startSession(await signUpUsers(server, 3));
  const hostPage = await openRoom(openApp, session, players[0]);
  const removedPage = await openRoom(openApp, session, players[2]);
  await getButton(hostPage, 'Who’s in the room').tap();
  await getButton(hostPage, `Remove @${players[2].handle}`).tap();
  await getButton(hostPage, 'Remove').tap();
  await expect(getVisibleText(removedPage, 'The host removed you')).toBeVisible();
});
