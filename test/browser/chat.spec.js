import { hideMessage } from '../../server/chat/messages.js';
import {
  listMessageTexts,
  openDirectThread,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat.js';
import { linkPartners } from '../support/sessions.js';
import { expect, test } from './support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton, getVisibleText } from './support/locators.js';
import { choosePhoto } from './support/photos.js';

let ana;
let ben;
let threadId;

test.beforeEach(async ({ server }) => {
  ana = await server.signUp({ handle: 'ana' });
  ben = await server.signUp({ handle: 'ben' });
  threadId = await openDirectThread(server, ana, ben);
});

const getInput = (page) => page.getByRole('textbox', { name: 'Message' });

async function openChat(openApp, user, otherUser) {
  const page = await openApp({ user, path: `/app/messages/${otherUser.id}` });
  await expect(getInput(page)).toBeEditable();
  return page;
}

async function sendText(page, text) {
  await getInput(page).fill(text);
  await getButton(page, 'Send').tap();
}

test("a message from a match's page is unread until it is opened", async ({ openApp }) => {
  const benPage = await openApp({ user: ben, path: '/app/matches' });
  const anaPage = await openApp({ user: ana, path: `/app/matches/${ben.id}` });
  await getButton(anaPage, 'Message').tap();
  await sendText(anaPage, 'Jaws tonight?');

  await getButton(benPage, 'Messages, 1 unread').tap();
  const unreadRow = getButton(benPage, '@ana, 1 unread. Jaws tonight?');
  await expect(unreadRow).toBeVisible();
  await expectNoSeriousAxeFindings(benPage);
  await unreadRow.tap();
  await expect(getButton(benPage, '@ana: Jaws tonight?')).toBeVisible();
  await getButton(benPage, 'Back').tap();
  await expect(getButton(benPage, '@ana. Jaws tonight?')).toBeVisible();
});

test('a new message shows on the Matches tab', async ({ openApp }) => {
  const page = await openApp({ user: ana });
  await page.getByRole('tab', { name: 'Matches', exact: true }).waitFor();
  await sendMessage(ben, threadId, 'Jaws tonight?');
  await expect(page.getByRole('tab', { name: 'Matches, 1 new' })).toBeVisible();
});

test('a photo reaches the open chat of the other user', async ({ openApp }) => {
  const anaPage = await openChat(openApp, ana, ben);
  const benPage = await openChat(openApp, ben, ana);
  await choosePhoto(getButton(anaPage, 'Add a photo'));
  await expect(getButton(anaPage, 'Remove photo')).toBeVisible();
  await sendText(anaPage, 'My seat');

  const photo = getButton(benPage, '@ana: Photo · My seat').locator('img');
  await expect(photo).toHaveJSProperty('naturalWidth', 64);
  await expectNoSeriousAxeFindings(anaPage);
  await expectNoSeriousAxeFindings(benPage);
});

test('a refused photo shows its error and keeps the draft', async ({ openApp }) => {
  const page = await openChat(openApp, ana, ben);
  await getInput(page).fill('My seat');
  await choosePhoto(getButton(page, 'Add a photo'), Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText("isn't a picture");
  await expect(getInput(page)).toHaveValue('My seat');
});

test('blocking the other user leaves a chat that has a draft', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: `/app/matches/${ben.id}` });
  await getButton(page, 'Message').tap();
  await getInput(page).fill('Never mind');
  await getButton(page, 'More about @ben').tap();
  await getButton(page, 'Block').tap();
  await getButton(page.getByRole('dialog', { name: 'Block @ben?' }), 'Block').tap();

  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('blocking a partner warns that it ends the link', async ({ server, openApp }) => {
  await linkPartners(server, ana, ben);
  const page = await openChat(openApp, ana, ben);
  await getButton(page, 'More about @ben').tap();
  await getButton(page, 'Block').tap();
  await expect(page.getByRole('dialog', { name: 'Block @ben?' })).toContainText('ends your link');
});

test('a chat is disabled while offline, and catches up afterwards', async ({ openApp }) => {
  const page = await openChat(openApp, ana, ben);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getInput(page)).not.toBeEditable();

  await sendMessage(ben, threadId, 'Still there?');
  await page.context().setOffline(false);
  await expect(getButton(page, '@ben: Still there?')).toBeVisible();
  await expect(getInput(page)).toBeEditable();
});

test.describe('when the history request fails after a reconnect', () => {
  const HISTORY_URL = '**/threads/*/messages*';
  const ERROR_TEXT = "Couldn't load the latest messages";
  let page;

  test.beforeEach(async ({ openApp }) => {
    page = await openApp({ user: ana, path: null });
    await page.routeWebSocket('**/ws', (appSocket) => {
      appSocket.connectToServer().onMessage((data) => {
        const isMissed = JSON.parse(data).message?.text === 'Missed';
        return isMissed ? appSocket.close() : appSocket.send(data);
      });
    });
    await page.goto(`/app/messages/${ben.id}`);
    await sendText(page, 'Hello');
    await page.getByRole('group', { name: 'You: Hello' }).waitFor();
    await page.route(HISTORY_URL, (route) => route.fulfill({ status: 503 }));
    await sendMessage(ben, threadId, 'Missed');
    await getVisibleText(page, ERROR_TEXT).waitFor();
    await Promise.all([page.waitForResponse(HISTORY_URL), sendMessage(ben, threadId, 'Later')]);
  });

  test('the missed message stays unread', async () => {
    await page.waitForResponse(HISTORY_URL);
    await page.waitForResponse(HISTORY_URL);
    expect((await ana.get(`/threads/${threadId}`)).unreadCount).toBe(2);
  });

  test('the chat catches up once the request succeeds', async () => {
    await page.unroute(HISTORY_URL);
    await expect(getButton(page, '@ben: Missed')).toBeVisible();
    await expect(getVisibleText(page, ERROR_TEXT)).toBeHidden();
  });
});

test('a message that is sent again after a lost reply is stored once', async ({ openApp }) => {
  const page = await openApp({ user: ana, path: null });
  let hasLostReply = false;
  await page.routeWebSocket('**/ws', (appSocket) => {
    appSocket.connectToServer().onMessage((data) => {
      if (hasLostReply || JSON.parse(data).type !== 'ack') return appSocket.send(data);
      hasLostReply = true;
      return appSocket.close();
    });
  });
  await page.goto(`/app/messages/${ben.id}`);
  await sendText(page, 'Only once');
  await expect(getVisibleText(page, "Can't reach Thumbwar")).toBeVisible();

  await getButton(page, 'Send').tap();
  await expect(getInput(page)).toHaveValue('');
  expect(await listMessageTexts(ben, threadId)).toEqual(['Only once']);
});

test('scrolling up loads older messages', async ({ openApp }) => {
  await sendNumberedMessages(ben, threadId, 50);
  const page = await openChat(openApp, ana, ben);
  await getButton(page, '@ben: Message 50').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getButton(page, '@ben: Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

test('a reported message leaves the open chat when it is hidden', async ({ server, openApp }) => {
  const message = await sendMessage(ben, threadId, 'Buy cheap popcorn');
  const page = await openChat(openApp, ana, ben);
  await getButton(page, '@ben: Buy cheap popcorn').tap();
  await getButton(page, 'Report').tap();
  await page.getByRole('radio', { name: 'Spam' }).tap();
  await getButton(page, 'Send report').tap();
  await expect(getVisibleText(page, 'A moderator will take a look')).toBeVisible();

  await hideMessage(server.db, message.id);
  await expect(getVisibleText(page, 'No messages yet')).toBeVisible();
});
