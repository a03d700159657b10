import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, describe, it } from 'node:test';
import { findReadableMessage } from '../../server/chat/messageQueries.js';
import { hideMessage } from '../../server/chat/messages.js';
import {
  listMessageTexts,
  openDirectThread,
  sendMessage,
  sendNumberedMessages,
} from '../support/chat.js';
import { setUserStatus } from '../support/people.js';
import { fetchPhotoStatus, uploadPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/serverProcess.js';
import { openSocket } from '../support/socketClient.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe } from '../support/tribes.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const server = await startTestServer();
after(() => server.close());

let ana;
let ben;
let threadId;

beforeEach(async () => {
  [ana, ben] = [await server.signUp(), await server.signUp()];
  threadId = await openDirectThread(server, ana, ben);
});

function listPushedTexts(socket) {
  return socket.events.filter(({ type }) => type === 'message').map(({ message }) => message.text);
}

function waitForText(socket, text) {
  return socket.waitForEvent('message', ({ message }) => message.text === text);
}

describe('a message frame', () => {
  it('is pushed to both users exactly as a fetch returns it', async () => {
    const [anaSocket, benSocket] = [await ana.openSocket(), await ben.openSocket()];
    anaSocket.send({ type: 'message', threadId, text: ' Jaws tonight? ', photoUrl: null });
    const pushedToAna = await waitForText(anaSocket, 'Jaws tonight?');
    const pushedToBen = await waitForText(benSocket, 'Jaws tonight?');
    const [fetched] = (await ben.get(`/threads/${threadId}/messages`)).items;
    assert.deepEqual([pushedToAna.message, pushedToBen.message], [fetched, fetched]);
  });

  it('reaches another server process, also when larger than a notification', async (context) => {
    const otherServer = await startServerProcess({ databaseUrl: server.databaseUrl });
    context.after(() => otherServer.close());
    const socket = await openSocket(otherServer.url, ben.token);
    const sent = await sendMessage(ana, threadId, FAMILY_EMOJI.repeat(1000));
    assert.deepEqual((await socket.waitForEvent('message')).message, sent);
  });

  it('is pushed in stored order when two users send at once', async () => {
    const socket = await ben.openSocket();
    await Promise.all([ana, ben].map((user) => sendNumberedMessages(user, threadId, 9)));
    await sendMessage(ana, threadId, 'Last');
    await waitForText(socket, 'Last');
    assert.deepEqual(listPushedTexts(socket).toReversed(), await listMessageTexts(ben, threadId));
  });

  it('is stored and pushed once when its client id is sent twice at once', async () => {
    const socket = await ben.openSocket();
    const content = { text: 'Once', clientId: randomUUID() };
    const [first, second] = await Promise.all([
      sendMessage(ana, threadId, content),
      sendMessage(ana, threadId, content),
    ]);
    await sendMessage(ana, threadId, 'Last');
    await waitForText(socket, 'Last');
    assert.deepEqual(second, first);
    assert.deepEqual(listPushedTexts(socket), ['Once', 'Last']);
  });

  it('is refused from someone outside the thread', async () => {
    await assert.rejects(sendMessage(await server.signUp(), threadId, 'Hi'), { code: 'not_found' });
  });

  it('is refused in both directions after a block', async () => {
    await ana.put(`/blocks/${ben.id}`);
    await assert.rejects(sendMessage(ana, threadId, 'Hi'), { code: 'not_found' });
    await assert.rejects(sendMessage(ben, threadId, 'Hi'), { code: 'not_found' });
  });

  for (const [description, content] of [
    ['neither text nor photo', {}],
    ['only white space', { text: ' \n ' }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['a NUL character', { text: 'a\0' }],
    ['a malformed thread id', { text: 'Hi', threadId: 'x' }],
    ['a malformed client id', { text: 'Hi', clientId: 'x' }],
    ['a photo on another site', { photoUrl: 'https://example.com/a.webp' }],
  ]) {
    it(`is invalid with ${description}`, async () => {
      await assert.rejects(sendMessage(ana, threadId, content), { code: 'invalid_input' });
    });
  }
});

describe('a photo message', () => {
  it('needs no text', async () => {
    const photoUrl = await uploadPhoto(ana);
    const message = await sendMessage(ana, threadId, { text: '', photoUrl });
    assert.deepEqual([message.text, message.photoUrl], [null, photoUrl]);
  });

  it("cannot name someone else's upload", async () => {
    const photoUrl = await uploadPhoto(ben);
    await assert.rejects(sendMessage(ana, threadId, { photoUrl }), { code: 'forbidden' });
  });
});

describe("a Tribe's chat", () => {
  let cat;
  let tribe;

  beforeEach(async () => {
    cat = await server.signUp();
    tribe = await createTribe(ana, { members: [ben, cat] });
  });

  it('neither pushes nor lists messages between members with a block', async () => {
    await ben.put(`/blocks/${cat.id}`);
    const socket = await cat.openSocket();
    await sendMessage(ben, tribe.threadId, 'From Ben');
    await sendMessage(ana, tribe.threadId, 'From Ana');
    await waitForText(socket, 'From Ana');
    assert.deepEqual(listPushedTexts(socket), ['From Ana']);
    assert.deepEqual(await listMessageTexts(cat, tribe.threadId), ['From Ana']);
    assert.deepEqual(await listMessageTexts(ana, tribe.threadId), ['From Ana', 'From Ben']);
  });

  it('leaves out the messages of an account that is not active', async () => {
    await sendMessage(ben, tribe.threadId, 'From Ben');
    await setUserStatus(server.db, ben, 'suspended');
    assert.deepEqual(await listMessageTexts(ana, tribe.threadId), []);
  });

  it('is closed to a removed member', async () => {
    await ana.delete(`/tribes/${tribe.id}/members/${ben.id}`);
    await assert.rejects(sendMessage(ben, tribe.threadId, 'Hi'), { code: 'not_found' });
    await assert.rejects(listMessageTexts(ben, tribe.threadId), { status: 404 });
  });

  it("is no longer pushed to a removed member's open socket", async () => {
    const socket = await ben.openSocket();
    await ana.delete(`/tribes/${tribe.id}/members/${ben.id}`);
    await sendMessage(ana, tribe.threadId, 'To the Tribe');
    await sendMessage(ana, threadId, 'To Ben');
    await waitForText(socket, 'To Ben');
    assert.deepEqual(listPushedTexts(socket), ['To Ben']);
  });
});

describe('findReadableMessage', () => {
  it('finds a message only for the users of its thread', async () => {
    const stranger = await server.signUp();
    const { id } = await sendMessage(ana, threadId, 'Hi');
    assert.equal((await findReadableMessage(server.db, ben.id, id)).senderId, ana.id);
    assert.equal(await findReadableMessage(server.db, stranger.id, id), undefined);
  });
});

describe('hideMessage', () => {
  it('takes the message out of the history and the unread count', async () => {
    const { id } = await sendMessage(ana, threadId, 'Rude');
    await hideMessage(server.db, id);
    assert.deepEqual(await listMessageTexts(ben, threadId), []);
    assert.deepEqual(await ben.get('/threads/unread'), { count: 0 });
  });

  it('tells open chats', async () => {
    const { id } = await sendMessage(ana, threadId, 'Rude');
    const socket = await ben.openSocket();
    await hideMessage(server.db, id);
    const expected = { type: 'messageHidden', threadId, messageId: id };
    assert.deepEqual(await socket.waitForEvent('messageHidden'), expected);
  });

  it('hides the photo', async () => {
    const photoUrl = await uploadPhoto(ana);
    const { id } = await sendMessage(ana, threadId, { photoUrl });
    await hideMessage(server.db, id);
    assert.equal(await fetchPhotoStatus(server, photoUrl), 404);
  });
});
