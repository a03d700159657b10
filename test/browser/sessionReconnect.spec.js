import { setTimeout as sleep } from 'node:timers/promises';
import { startServerProcess } from '../support/serverProcess.js';
import { joinAsPlayer, startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { expectTopCard } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getVisibleText } from './support/locators.js';
import {
  expectCardNumber,
  getVotes,
  openRoom,
  openRoomAsFriend,
  pressButtonRepeatedly,
} from './support/sessions.js';

const VOTE_INTERVAL_MS = 500;

const getOfflineBanner = (page) => getVisibleText(page, /You.re offline/);

/** Closes the page's socket at its first vote, after the server has stored it if `isDelivered`. */
function createSocketCut({ isDelivered }) {
  let socketCount = 0;

  function relayFrames(pageSocket) {
    socketCount += 1;
    const serverSocket = pageSocket.connectToServer();
    if (socketCount > 1) return;
    const closeBoth = () => Promise.all([pageSocket.close(), serverSocket.close()]);
    pageSocket.onMessage((data) =>
      JSON.parse(data).type === 'vote' && !isDelivered ? closeBoth() : serverSocket.send(data),
    );
    serverSocket.onMessage((data) =>
      JSON.parse(data).type === 'tally' ? closeBoth() : pageSocket.send(data),
    );
  }

  return {
    prepare: (page) => page.routeWebSocket(/\/ws$/, relayFrames),
    waitForReconnect: () => expect.poll(() => socketCount).toBe(2),
  };
}

test('a session that ends while the connection is cut shows its results afterwards', async ({
  server,
  openApp,
}) => {
  const { page, session, host } = await openRoomAsFriend(server, openApp);
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(page, 'Love')).toBeDisabled();

  await host.vote(session.filmIds[0], 'love');
  await host.endSession();
  await page.context().setOffline(false);
  await expect(getHeading(page, 'Results')).toBeVisible();
  await expect(getVisibleText(page, '1 of 2 loved it')).toBeVisible();
});

for (const isDelivered of [false, true]) {
  const outcome = isDelivered ? 'arrived' : 'was lost';
  test(`a vote sent as the connection dies counts once if it ${outcome}`, async ({
    server,
    openApp,
  }) => {
    const { prepare, waitForReconnect } = createSocketCut({ isDelivered });
    const { page, session, friend } = await openRoomAsFriend(server, openApp, { prepare });
    await getButton(page, 'Love').tap();
    await waitForReconnect();

    await expect(getButton(page, 'Love')).toBeEnabled();
    await expectTopCard(page, session.films[1].title);
    await expect.poll(() => getVotes(friend)).toEqual({ [session.filmIds[0]]: 'love' });
  });
}

test.describe('behind a proxy that drops all bytes and closes nothing', () => {
  let proxy;

  test.beforeEach(async ({ server }) => {
    proxy = await startTcpProxy(server.url);
  });

  test.afterEach(() => proxy.close());

  /** Votes until input is turned off, and returns the votes that the room took. */
  async function voteUntilOffline(page, { filmIds }) {
    while (!(await getOfflineBanner(page).isVisible())) {
      await page.keyboard.press('ArrowRight');
      await sleep(VOTE_INTERVAL_MS);
    }
    const position = await page.getByRole('heading', { name: /^Film \d+ of 20$/ }).textContent();
    const voteCount = position.match(/\d+/)[0] - 1;
    expect(voteCount).toBeGreaterThan(0);
    return Object.fromEntries(filmIds.slice(0, voteCount).map((filmId) => [filmId, 'love']));
  }

  test('the votes of a 20-second outage count afterwards', async ({ server, openApp }) => {
    const { page, session, friend } = await openRoomAsFriend(server, openApp, {
      origin: proxy.url,
    });
    proxy.dropBytes();
    const [expectedVotes] = await Promise.all([voteUntilOffline(page, session), sleep(20_000)]);
    proxy.resume();

    await expect(getButton(page, 'Love')).toBeEnabled();
    await expectCardNumber(page, Object.keys(expectedVotes).length + 1);
    await expect.poll(() => getVotes(friend)).toEqual(expectedVotes);
  });

  test('the votes outlast a restart of the app', async ({ server, openApp }) => {
    const { page, session, friend } = await openRoomAsFriend(server, openApp, {
      origin: proxy.url,
    });
    proxy.dropBytes();
    const expectedVotes = await voteUntilOffline(page, session);
    await page.goto('about:blank');
    proxy.resume();

    await page.goto('/');
    await expect.poll(() => getVotes(friend)).toEqual(expectedVotes);
  });
});

test('the Feed leads back into a session when the app is opened again', async ({
  server,
  openApp,
}) => {
  const { page } = await openRoomAsFriend(server, openApp);
  await getButton(page, 'Love').tap();
  await page.goto('/');
  await page.getByRole('button', { name: 'Your session is still going' }).tap();
  await expectCardNumber(page, 2);
});

test('both go on after losing the network for 72 seconds', async ({ server, openApp }) => {
  const { page, session, host } = await openRoomAsFriend(server, openApp);
  const listStatuses = async () =>
    (await host.getSession()).participants.map(({ status }) => status);
  await Promise.all([page.context().setOffline(true), host.socket.close()]);
  await expect.poll(listStatuses, { timeout: 40_000 }).toEqual(['away', 'away']);
  await server.advanceTime(72_000);
  expect(await listStatuses()).toEqual(['dropped', 'dropped']);

  await page.context().setOffline(false);
  await (await joinAsPlayer(host, session.code)).vote(session.filmIds[0], 'love');
  await getButton(page, 'Love').tap();
  await expect(getVisibleText(page, 'You both love')).toBeVisible();
});

test('after kill -9 and a restart, both go on at card 11', async ({ openApp }) => {
  const database = await createTestDatabase();
  let server = await startServerProcess({ databaseUrl: database.url });
  try {
    const { session, players } = await startSession(await signUpUsers(server, 2));
    const pages = await Promise.all(
      players.map((player) => openRoom(openApp, session, player, { origin: server.url })),
    );
    await Promise.all(pages.map((page) => pressButtonRepeatedly(page, 'Hate', 10)));
    await expect(getVisibleText(pages[0], '10 agreed')).toBeVisible();

    await server.close('SIGKILL');
    for (const page of pages) await expect(getOfflineBanner(page)).toBeVisible();
    server = await startServerProcess({ databaseUrl: database.url, port: server.port });

    for (const page of pages) {
      await expect(getButton(page, 'Hate')).toBeEnabled();
      await expectCardNumber(page, 11);
      await expectTopCard(page, session.films[10].title);
      await getButton(page, 'Hate').tap();
    }
    await expect(getVisibleText(pages[0], '11 agreed')).toBeVisible();
  } finally {
    await server.close();
    await database.drop();
  }
});
