import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { PURGE_DELAY_DAYS } from '../../rules/accounts.js';
import { DAY_MS } from '../../rules/time.js';
import { listHiddenContent } from '../../server/moderation/reversalQueries.js';
import { liftSuspension, restoreContent } from '../../server/moderation/reversals.js';
import { createApiClient } from '../support/apiClient.js';
import { listMessageTexts, openDirectThread, sendMessage } from '../support/chat.js';
import { fetchPhotoStatus, uploadPhoto } from '../support/photos.js';
import { runAdminCommand } from '../support/serverProcess.js';
import { fetchDeletionToken, signIn, signUpUsers } from '../support/signUp.js';
import { postTake, sendReport, signUpModerator, signUpPremium } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await signUpModerator(server);
let author;
let reporter;
let take;

beforeEach(async () => {
  [author, reporter] = await Promise.all([signUpPremium(server), server.signUp()]);
  take = await postTake(author);
});

const runCommand = (...commandArguments) => runAdminCommand(server.databaseUrl, commandArguments);
const fetchTakeStatus = async () => (await reporter.get(`/takes/${take.id}`)).status;
const suspendAuthor = () => reportAndDecide('suspend', 'user', author);

async function reportAndDecide(action, targetType, target) {
  await sendReport(reporter, targetType, target);
  await moderator.post('/moderation/decisions', { targetType, targetId: target.id, action });
}

async function restoreAllContent() {
  for (const { type, id } of await listHiddenContent(server.db, author.id)) {
    await restoreContent(server.db, type, id);
  }
}

describe('npm run admin -- unsuspend', () => {
  it('lets the user sign in again', async () => {
    await suspendAuthor();
    await runCommand('unsuspend', author.handle);
    assert.equal((await signIn(server, author.email)).user.status, 'active');
  });

  it('does not withdraw a deletion request', async () => {
    await author.post('/me/deletion', { handle: author.handle });
    await assert.rejects(runCommand('unsuspend', author.handle), {
      stderr: `${author.handle} is not suspended.\n`,
    });
  });

  it("brings the user's matches back", async () => {
    const filmIds = await server.listFilmIds(10);
    await Promise.all([author, reporter].map((user) => user.swipeFilms(filmIds, 'love')));
    await suspendAuthor();
    await server.runJobs();
    await liftSuspension(server.db, author.id);
    await server.runJobs();
    const { items } = await reporter.get('/matches');
    assert.deepEqual(
      items.map((match) => match.user.id),
      [author.id],
    );
  });
});

describe('npm run admin -- hidden', () => {
  it('prints each item on one line, with its type and id', async () => {
    const hiddenTake = await postTake(author, { text: 'First line\nSecond line' });
    await reportAndDecide('hide', 'take', hiddenTake);
    const { stdout } = await runCommand('hidden', author.handle);
    assert.equal(stdout, `take ${hiddenTake.id} "First line\\nSecond line"\n`);
  });
});

describe('npm run admin -- restore', () => {
  it('shows a take again', async () => {
    await reportAndDecide('hide', 'take', take);
    await runCommand('restore', 'take', take.id);
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('fails for an id that names nothing hidden', async () => {
    await assert.rejects(runCommand('restore', 'take', 'abc'), {
      stderr: 'No hidden take has the id "abc".\n',
    });
  });

  it('dismisses the reports that hid a take, so that one more does not hide it again', async () => {
    for (const user of await signUpUsers(server, 3)) await sendReport(user, 'take', take);
    await restoreAllContent();
    await sendReport(reporter, 'take', take);
    assert.equal(await fetchTakeStatus(), 'visible');
  });

  it('shows a message again, with its photo', async () => {
    const threadId = await openDirectThread(server, author, reporter);
    const photoUrl = await uploadPhoto(author);
    const message = await sendMessage(author, threadId, { text: 'Look', photoUrl });
    await reportAndDecide('hide', 'message', message);
    await restoreAllContent();
    assert.deepEqual(await listMessageTexts(reporter, threadId), ['Look']);
    assert.equal(await fetchPhotoStatus(server, photoUrl), 200);
  });

  it('puts an avatar and a banner back, also days later', async () => {
    const photos = { photoUrl: await uploadPhoto(author), bannerUrl: await uploadPhoto(author) };
    await author.patch('/me', photos);
    await reportAndDecide('hide', 'user', author);
    await server.advanceTime(3 * DAY_MS);
    await restoreAllContent();
    const { photoUrl, bannerUrl } = await author.get('/me');
    assert.deepEqual({ photoUrl, bannerUrl }, photos);
  });

  it('leaves a newer avatar in place', async () => {
    await author.patch('/me', { photoUrl: await uploadPhoto(author) });
    await reportAndDecide('hide', 'user', author);
    const { photoUrl } = await author.patch('/me', { photoUrl: await uploadPhoto(author) });
    await restoreAllContent();
    assert.equal((await author.get('/me')).photoUrl, photoUrl);
  });
});

describe("a suspended user's deletion token", () => {
  async function suspendAndFetchToken() {
    await suspendAuthor();
    return fetchDeletionToken(server, author);
  }

  function requestDeletion(deletionToken, handle = author.handle) {
    return server.anonymousClient.post('/auth/deletion', { deletionToken, handle });
  }

  it('gets their data purged', async () => {
    await requestDeletion(await suspendAndFetchToken());
    await server.advanceTime(PURGE_DELAY_DAYS * DAY_MS);
    const { rows } = await server.db.query('SELECT status, email FROM users WHERE id = $1', [
      author.id,
    ]);
    assert.deepEqual(rows, [{ status: 'deleted', email: null }]);
  });

  it('needs their typed handle', async () => {
    await assert.rejects(requestDeletion(await suspendAndFetchToken(), 'other'), { status: 400 });
  });

  it('is no bearer token', async () => {
    const client = createApiClient(server.url, await suspendAndFetchToken());
    await assert.rejects(client.get('/me'), { status: 401 });
  });

  it('does not become a bearer token when the suspension is lifted', async () => {
    const client = createApiClient(server.url, await suspendAndFetchToken());
    await liftSuspension(server.db, author.id);
    await assert.rejects(client.get('/me'), { status: 401 });
  });

  it('cannot be replaced by a token from before the suspension', async () => {
    await suspendAuthor();
    await assert.rejects(requestDeletion(author.token), { status: 401 });
  });
});
