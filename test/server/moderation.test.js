import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { listMessageTexts, openDirectThread, sendMessage } from '../support/chat.js';
import { fetchPhotoStatus, uploadPhoto } from '../support/photos.js';
import { runAdminCommand } from '../support/serverProcess.js';
import { signIn, signUpUsers } from '../support/signUp.js';
import { postTake, sendReport, signUpModerator, signUpPremium } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await signUpModerator(server);
let author;
let reporter;
let take;

beforeEach(async () => {
  await server.db.query('DELETE FROM reports; DELETE FROM rate_limits');
  [author, reporter] = await Promise.all([signUpPremium(server), server.signUp()]);
  take = await postTake(author);
});

const listQueue = async () => (await moderator.get('/moderation/queue')).items;
const fetchTakeStatus = async () => (await author.get(`/takes/${take.id}`)).status;

function sendDecision(action, targetType, target, user = moderator) {
  return user.post('/moderation/decisions', { targetType, targetId: target.id, action });
}

async function reportTakeTogether(reporterCount) {
  const reporters = await signUpUsers(server, reporterCount);
  await Promise.all(reporters.map((user) => sendReport(user, 'take', take)));
  return reporters;
}

async function sendPhotoMessage() {
  const threadId = await openDirectThread(server, author, reporter);
  return sendMessage(author, threadId, { text: 'Look', photoUrl: await uploadPhoto(author) });
}

describe('a reported take', () => {
  it('stays visible after two reports', async () => {
    await reportTakeTogether(2);
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('is hidden after three reports, also when they race', async () => {
    await reportTakeTogether(3);
    assert.equal(await fetchTakeStatus(), 'hidden');
  });

  it('counts three reports from one person as one', async () => {
    await Promise.all([1, 2, 3].map(() => sendReport(reporter, 'take', take)));
    assert.equal(await fetchTakeStatus(), 'visible');
    assert.equal((await listQueue())[0].reportCount, 1);
  });
});

describe('a take that replaces a deleted one', () => {
  async function replaceTake(fields) {
    await author.delete(`/takes/${take.id}`);
    take = await postTake(author, fields);
  }

  it('is hidden if the deleted one had three reports', async () => {
    await reportTakeTogether(3);
    await replaceTake();
    assert.equal(take.status, 'hidden');
  });

  it('counts the earlier reports towards the three', async () => {
    await reportTakeTogether(2);
    await replaceTake();
    await sendReport(reporter, 'take', take);
    assert.equal(await fetchTakeStatus(), 'hidden');
  });

  it('is shown when those reports are dismissed', async () => {
    await reportTakeTogether(3);
    await replaceTake();
    await sendDecision('dismiss', 'take', take);
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('is queued with the text that was reported', async () => {
    const reportedText = take.text;
    await sendReport(reporter, 'take', take);
    await replaceTake({ text: 'Something much kinder.' });
    const [{ content }] = await listQueue();
    assert.deepEqual([content.text, content.earlierTexts], [take.text, [reportedText]]);
  });

  it('is refused if a moderator hid the same text', async () => {
    await sendReport(reporter, 'take', take);
    await sendDecision('hide', 'take', take);
    await assert.rejects(replaceTake(), { code: 'forbidden' });
  });

  it('inherits nothing if it is about another film', async () => {
    await reportTakeTogether(3);
    await replaceTake({ filmId: 'the-blair-witch-project-1999' });
    assert.equal(take.status, 'visible');
  });
});

describe('a report is refused', () => {
  it('without a token', async () => {
    await assert.rejects(sendReport(server.anonymousClient, 'take', take), { status: 401 });
  });

  it('without a reason', async () => {
    await assert.rejects(sendReport(reporter, 'take', take, ' '), { status: 400 });
  });

  it("on the reporter's own take or profile", async () => {
    await assert.rejects(sendReport(author, 'take', take), { status: 403 });
    await assert.rejects(sendReport(author, 'user', author), { status: 403 });
  });

  it('on the take or profile of someone who has blocked the reporter', async () => {
    await author.put(`/blocks/${reporter.id}`);
    await assert.rejects(sendReport(reporter, 'take', take), { status: 404 });
    await assert.rejects(sendReport(reporter, 'user', author), { status: 404 });
  });

  it("on a message in other people's thread", async () => {
    const message = await sendPhotoMessage();
    await assert.rejects(sendReport(moderator, 'message', message), { status: 404 });
  });

  it('after 30 in an hour', async () => {
    for (let count = 0; count < 30; count += 1) await sendReport(reporter, 'take', take);
    await assert.rejects(sendReport(reporter, 'user', author), { status: 429 });
  });
});

describe('the queue', () => {
  it('has one entry for a target, with its content and reasons but no reporter', async () => {
    await sendReport(reporter, 'take', take, 'Spam');
    await reportTakeTogether(2);
    const entries = await listQueue();
    assert.deepEqual(entries, [
      {
        id: entries[0].id,
        targetType: 'take',
        targetId: take.id,
        reportCount: 3,
        reasons: ['Abuse', 'Spam'],
        user: take.user,
        content: {
          text: take.text,
          photoUrls: [],
          filmTitle: 'Titanic',
          spoiler: false,
          isHidden: true,
        },
      },
    ]);
  });

  it("shows a message's text and photo", async () => {
    const message = await sendPhotoMessage();
    await sendReport(reporter, 'message', message);
    const [{ content }] = await listQueue();
    assert.deepEqual(content, { text: 'Look', photoUrls: [message.photoUrl] });
  });

  it('is paged, with the oldest report first', async () => {
    await sendReport(reporter, 'user', author);
    await sendReport(reporter, 'take', take);
    const first = await moderator.get('/moderation/queue?limit=1');
    const second = await moderator.get(`/moderation/queue?cursor=${first.nextCursor}`);
    const targetTypes = [...first.items, ...second.items].map((entry) => entry.targetType);
    assert.deepEqual(targetTypes, ['user', 'take']);
  });

  it('shows the text of a take that its author has deleted', async () => {
    await sendReport(reporter, 'take', take);
    await author.delete(`/takes/${take.id}`);
    const [{ content }] = await listQueue();
    assert.deepEqual(content, {
      text: take.text,
      photoUrls: [],
      filmTitle: 'Titanic',
      spoiler: false,
      isDeleted: true,
    });
  });

  it('shows the take of someone who has blocked the moderator', async () => {
    await sendReport(reporter, 'take', take);
    await author.put(`/blocks/${moderator.id}`);
    assert.equal((await listQueue())[0].content.text, take.text);
  });

  it('leaves out reports about the moderator', async () => {
    await sendReport(reporter, 'user', moderator);
    assert.deepEqual(await listQueue(), []);
  });

  it('is refused to anyone but a moderator', async () => {
    await assert.rejects(reporter.get('/moderation/queue'), { status: 403 });
  });
});

describe('a decision', () => {
  it('is refused to anyone but a moderator', async () => {
    await sendReport(reporter, 'take', take);
    await assert.rejects(sendDecision('hide', 'take', take, reporter), { status: 403 });
  });

  it('is refused on reports about the moderator', async () => {
    await sendReport(reporter, 'user', moderator);
    await assert.rejects(sendDecision('dismiss', 'user', moderator), { status: 403 });
  });

  it('applies only one of two that race', async () => {
    await sendReport(reporter, 'take', take);
    const [hiding, dismissal] = await Promise.allSettled([
      sendDecision('hide', 'take', take),
      sendDecision('dismiss', 'take', take),
    ]);
    assert.equal((hiding.reason ?? dismissal.reason).code, 'conflict');
    assert.equal(await fetchTakeStatus(), hiding.reason ? 'visible' : 'hidden');
  });

  it('takes its entry off the queue', async () => {
    await reportTakeTogether(2);
    await sendDecision('hide', 'take', take);
    assert.deepEqual(await listQueue(), []);
  });
});

describe('dismissing', () => {
  it('shows the take again', async () => {
    await reportTakeTogether(3);
    await sendDecision('dismiss', 'take', take);
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('cannot be undone by the same reporters', async () => {
    const reporters = await reportTakeTogether(3);
    await sendDecision('dismiss', 'take', take);
    await Promise.all(reporters.map((user) => sendReport(user, 'take', take)));
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('lets the same person report the take again', async () => {
    await sendReport(reporter, 'take', take);
    await sendDecision('dismiss', 'take', take);
    await sendReport(reporter, 'take', take, 'Spam');
    assert.deepEqual((await listQueue())[0].reasons, ['Spam']);
  });

  it('lets the same person report a user again', async () => {
    await sendReport(reporter, 'user', author);
    await sendDecision('dismiss', 'user', author);
    await sendReport(reporter, 'user', author);
    assert.equal((await listQueue()).length, 1);
  });
});

describe('hiding', () => {
  it('hides a take that has only one report', async () => {
    await sendReport(reporter, 'take', take);
    await sendDecision('hide', 'take', take);
    assert.equal(await fetchTakeStatus(), 'hidden');
  });

  it('removes a message from its thread, and its photo answers 404', async () => {
    const message = await sendPhotoMessage();
    await sendReport(reporter, 'message', message);
    await sendDecision('hide', 'message', message);
    assert.deepEqual(await listMessageTexts(reporter, message.threadId), []);
    assert.equal(await fetchPhotoStatus(server, message.photoUrl), 404);
  });

  it("makes a user's avatar and banner answer 404", async () => {
    const [photoUrl, bannerUrl] = [await uploadPhoto(author), await uploadPhoto(author)];
    await author.patch('/me', { photoUrl, bannerUrl });
    await sendReport(reporter, 'user', author);
    await sendDecision('hide', 'user', author);
    assert.equal(await fetchPhotoStatus(server, photoUrl), 404);
    assert.equal(await fetchPhotoStatus(server, bannerUrl), 404);
  });
});

describe('suspending', () => {
  async function suspendAuthor() {
    await sendReport(reporter, 'take', take);
    await sendDecision('suspend', 'take', take);
  }

  it('ends the tokens and the sockets', async () => {
    const socket = await author.openSocket();
    await suspendAuthor();
    assert.equal(await socket.closed, UNAUTHORIZED_CLOSE_CODE);
    await assert.rejects(author.get('/me'), { status: 401 });
  });

  it('refuses a new sign-in', async () => {
    await suspendAuthor();
    await assert.rejects(signIn(server, author.email), { code: 'account_suspended' });
  });

  it("takes the person's other reports off the queue", async () => {
    await sendReport(reporter, 'user', author);
    await suspendAuthor();
    assert.deepEqual(await listQueue(), []);
  });

  it("passes the person's Tribe on", async () => {
    const tribe = await createTribe(author, { members: [reporter] });
    await suspendAuthor();
    assert.equal((await reporter.get(`/tribes/${tribe.id}`)).ownerId, reporter.id);
  });

  it('unlinks a couple', async () => {
    await server.grantProduct(reporter, 'couple');
    await author.post('/couple/link', await reporter.post('/couple/code'));
    await suspendAuthor();
    assert.equal((await reporter.get('/me')).partnerId, null);
  });
});

describe('npm run admin -- moderator', () => {
  it('opens the queue to a handle, in any letter case', async () => {
    await runAdminCommand(server.databaseUrl, ['moderator', reporter.handle.toUpperCase()]);
    assert.deepEqual(await reporter.get('/moderation/queue'), { items: [], nextCursor: null });
  });

  it('fails on an unknown handle', async () => {
    await assert.rejects(runAdminCommand(server.databaseUrl, ['moderator', 'nobody']), {
      code: 1,
      stderr: /No user has the handle "nobody"/,
    });
  });
});
