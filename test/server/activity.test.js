import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { NEW_USER_ACTIVITY } from '../support/activities.js';
import { buildRatingsFile, importFile, JAWS } from '../support/exportFiles.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { postTake } from '../support/takes.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());
const films = await server.listFilms(10);
const filmIds = films.map((film) => film.id);

const fetchActivity = (user) => user.get('/me/activity');

async function createMatch(user) {
  const otherUser = await server.signUp();
  for (const swiper of [user, otherUser]) await swiper.swipeFilms(filmIds, 'love');
  await server.runJobs();
}

describe('GET /me/activity', () => {
  it('is empty for the first user', async () => {
    assert.deepEqual(await fetchActivity(await server.signUp()), NEW_USER_ACTIVITY);
  });

  for (const [field, tryFeature] of Object.entries({
    hasPlayedSession: async (user) => insertSharedSession(server, [user, await server.signUp()]),
    hasImportedHistory: (user) => importFile(user, buildRatingsFile([{ ...JAWS, rating: 5 }])),
    hasMatches: createMatch,
    hasSeenMatches: (user) => createMatch(user).then(() => user.post('/matches/seen')),
    hasSavedFilm: (user) => user.swipeFilms([filmIds[0]], 'save'),
    hasWrittenTake: postTake,
    hasJoinedTribe: createTribe,
    hasOpenedVault: (user) => user.get('/vault/controversial'),
  })) {
    it(`sets ${field} for that user alone`, async () => {
      const users = await signUpUsers(server, 2);
      await tryFeature(users[0]);
      const activities = await Promise.all(users.map(fetchActivity));
      assert.deepEqual(
        activities.map((activity) => activity[field]),
        [true, false],
      );
    });
  }

  it('names the film that was last loved or hated', async () => {
    const user = await server.signUp();
    for (const [index, action] of ['love', 'hate', 'skip'].entries()) {
      await user.swipeFilms([filmIds[index]], action);
    }
    assert.deepEqual((await fetchActivity(user)).lastJudgedFilm, films[1]);
  });

  it("counts the day's sessions", async () => {
    const users = await signUpUsers(server, 2);
    await insertSharedSession(server, users);
    assert.equal((await fetchActivity(users[0])).recentSessionCount, 1);
  });

  it("counts the Vault's takes up to one past the free five", async () => {
    const authors = await signUpUsers(server, 7);
    await Promise.all(authors.map((author) => postTake(author)));
    assert.equal((await fetchActivity(authors[0])).vaultTakeCount, 6);
  });
});
