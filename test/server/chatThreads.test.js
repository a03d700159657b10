import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import {
  listMessageTexts,
  openDirectThread,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { getIds, swipeInCommon } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe, joinTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

let ana;
let ben;

beforeEach(async () => {
  [ana, ben] = [await server.signUp(), await server.signUp()];
});

const RELATION_SETUPS = {
  async matches() {
    await swipeInCommon(server, [ana, ben], { agreementCount: 10 });
    await server.runJobs();
  },
  async partners() {
    await server.grantProduct(ana, 'couple');
    await ben.post('/couple/link', await ana.post('/couple/code'));
  },
  'Tribe mates': () => createTribe(ana, { members: [ben] }),
  'people from a shared session': () => insertSharedSession(server, [ana, ben]),
};

describe('a direct thread', () => {
  for (const [relation, setUpRelation] of Object.entries(RELATION_SETUPS)) {
    it(`is open between ${relation}`, async () => {
      await setUpRelation();
      const thread = await ana.put(`/threads/direct/${ben.id}`);
      await sendMessage(ana, thread.id, 'Hi');
      assert.deepEqual(await listMessageTexts(ben, thread.id), ['Hi']);
    });
  }

  it('is refused between strangers', async () => {
    await assert.rejects(ana.put(`/threads/direct/${ben.id}`), { status: 403 });
  });

  it('is refused with oneself', async () => {
    await assert.rejects(ana.put(`/threads/direct/${ana.id}`), { status: 403 });
  });

  it('is the same thread when both users open it at once', async () => {
    await insertSharedSession(server, [ana, ben]);
    const [anaThread, benThread] = await Promise.all([
      ana.put(`/threads/direct/${ben.id}`),
      ben.put(`/threads/direct/${ana.id}`),
    ]);
    assert.equal(anaThread.id, benThread.id);
  });

  it('takes replies after its users have stopped being contacts', async () => {
    const tribe = await createTribe(ana, { members: [ben] });
    const { id } = await ana.put(`/threads/direct/${ben.id}`);
    await sendMessage(ana, id, 'Before');
    await ben.post(`/tribes/${tribe.id}/leave`);
    await sendMessage(ben, id, 'After');
    const reopened = await ben.put(`/threads/direct/${ana.id}`);
    assert.deepEqual(await listMessageTexts(ben, reopened.id), ['After', 'Before']);
  });

  it('takes no first message after its users have stopped being contacts', async () => {
    const tribe = await createTribe(ana, { members: [ben] });
    const { id } = await ana.put(`/threads/direct/${ben.id}`);
    await ben.post(`/tribes/${tribe.id}/leave`);
    await assert.rejects(sendMessage(ana, id, 'Hello'), { code: 'forbidden' });
  });

  it('is hidden from both users during a block', async () => {
    const threadId = await openDirectThread(server, ana, ben);
    await sendMessage(ana, threadId, 'Hi');
    await ben.put(`/blocks/${ana.id}`);
    for (const user of [ana, ben]) {
      assert.deepEqual((await user.get('/threads')).items, []);
      assert.deepEqual(await user.get('/threads/unread'), { count: 0 });
      await assert.rejects(listMessageTexts(user, threadId), { status: 404 });
    }
    await assert.rejects(ana.put(`/threads/direct/${ben.id}`), { status: 404 });
  });
});

describe('the history', () => {
  it('pages without gaps or repeats while new messages arrive', async () => {
    const threadId = await openDirectThread(server, ana, ben);
    const messages = await sendNumberedMessages(ana, threadId, 5);
    const path = `/threads/${threadId}/messages?limit=3`;
    const firstPage = await ben.get(path);
    await sendMessage(ana, threadId, 'New');
    const secondPage = await ben.get(`${path}&cursor=${firstPage.nextCursor}`);
    assert.deepEqual([...firstPage.items, ...secondPage.items], messages.toReversed());
    assert.equal(secondPage.nextCursor, null);
  });
});

describe('the list of threads', () => {
  it('pages by last message, newest first', async () => {
    const tribe = await createTribe(ana, { members: [ben] });
    const directId = await openDirectThread(server, ana, ben);
    await sendMessage(ana, directId, 'Older');
    await sendMessage(ana, tribe.threadId, 'Newer');
    const firstPage = await ben.get('/threads?limit=1');
    const secondPage = await ben.get(`/threads?limit=1&cursor=${firstPage.nextCursor}`);
    assert.deepEqual(getIds([...firstPage.items, ...secondPage.items]), [tribe.threadId, directId]);
  });

  it('names the other user and the last message', async () => {
    const threadId = await openDirectThread(server, ana, ben);
    const messages = await sendNumberedMessages(ana, threadId, 2);
    const [thread] = (await ben.get('/threads')).items;
    assert.deepEqual([thread.user.handle, thread.lastMessage], [ana.handle, messages[1]]);
  });

  it('leaves out a thread without messages', async () => {
    await openDirectThread(server, ana, ben);
    assert.deepEqual((await ben.get('/threads')).items, []);
  });
});

describe('unread marks', () => {
  let threadId;
  let messages;

  const getUnreadCount = async (user) => (await user.get(`/threads/${threadId}`)).unreadCount;
  const markRead = (user, messageId) => user.post(`/threads/${threadId}/read`, { messageId });

  beforeEach(async () => {
    threadId = await openDirectThread(server, ana, ben);
    messages = await sendNumberedMessages(ana, threadId, 3);
  });

  it('count for the recipient and not for the sender', async () => {
    assert.deepEqual([await getUnreadCount(ana), await getUnreadCount(ben)], [0, 3]);
  });

  it('add up to a count of threads', async () => {
    assert.deepEqual(await ben.get('/threads/unread'), { count: 1 });
    await markRead(ben, messages[2].id);
    assert.deepEqual(await ben.get('/threads/unread'), { count: 0 });
  });

  it('never move back', async () => {
    await markRead(ben, messages[1].id);
    await markRead(ben, messages[0].id);
    assert.equal(await getUnreadCount(ben), 1);
  });

  it('cannot be set ahead of the last message', async () => {
    await markRead(ben, '999999999');
    await sendMessage(ana, threadId, 'New');
    assert.equal(await getUnreadCount(ben), 1);
  });

  it("are announced to the reader's other devices", async () => {
    const socket = await ben.openSocket();
    await markRead(ben, messages[2].id);
    assert.deepEqual(await socket.waitForEvent('threadRead'), { type: 'threadRead', threadId });
  });

  it('leave out what a Tribe said before the user joined', async () => {
    const tribe = await createTribe(ben);
    await sendMessage(ben, tribe.threadId, 'Earlier');
    await joinTribe(ana, tribe);
    assert.deepEqual(await ana.get('/threads/unread'), { count: 0 });
  });
});

describe('access to threads', () => {
  for (const [method, suffix, body] of [
    ['GET', ''],
    ['GET', '/messages'],
    ['POST', '/read', { messageId: '1' }],
  ]) {
    it(`${method} /threads/:id${suffix} is refused to someone outside the thread`, async () => {
      const threadId = await openDirectThread(server, ana, ben);
      const stranger = await server.signUp();
      const path = `/threads/${threadId}${suffix}`;
      await assert.rejects(stranger.request(method, path, body), { status: 404 });
    });
  }

  for (const path of ['/threads', '/threads/unread']) {
    it(`GET ${path} is refused without a token`, async () => {
      await assert.rejects(server.anonymousClient.get(path), { status: 401 });
    });
  }
});
