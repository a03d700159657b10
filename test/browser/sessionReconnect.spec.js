import { startServerProcess } from '../support/serverProcess.js';
import { startSession } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { expectTopCard } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getVisibleText } from './support/locators.js';
import {
  expectCardNumber,
  openRoom,
  openRoomAsGuest,
  pressButtonRepeatedly,
} from './support/sessions.js';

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
  const { page, session, host } = await openRoomAsGuest(server, openApp);
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getButton(page, 'Love')).toBeDisabled();

  await host.vote(session.filmIds[0], 'love');
  await host.endSession();
  await page.context().setOffline(false);
  await expect(getHeading(page, 'Results')).toBeVisible();
  await expect(getVisibleText(page, '1 of 2 loved it')).toBeVisible();
});

for (const { outcome, isDelivered, voteCount } of [
  { outcome: 'brings its card back if it was lost', isDelivered: false, voteCount: 0 },
  { outcome: 'counts once if it arrived', isDelivered: true, voteCount: 1 },
]) {
  test(`a vote sent as the connection dies ${outcome}`, async ({ server, openApp }) => {
    const { prepare, waitForReconnect } = createSocketCut({ isDelivered });
    const { page, session, guest } = await openRoomAsGuest(server, openApp, { prepare });
    await getButton(page, 'Love').tap();
    await waitForReconnect();

    await expect(getButton(page, 'Love')).toBeEnabled();
    await expectTopCard(page, session.films[voteCount].title);
    expect(Object.keys((await guest.getSession()).myVotes)).toHaveLength(voteCount);
  });
}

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
