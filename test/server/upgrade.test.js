// Opens a database that release 1.0.0 wrote. responses.json has what that release answered.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import pg from 'pg';
import { buildSwipe, buildUndo, createApiClient } from '../support/apiClient.js';
import { joinAsPlayer } from '../support/sessions.js';
import { getIds } from '../support/tasteFixtures.js';
import { createTestClock } from '../support/testClock.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';
import { listSharedFilmIds, listViewings } from '../support/viewings.js';

const readFixture = (name) =>
  readFile(new URL(`../fixtures/release-1/${name}`, import.meta.url), 'utf8');
const {
  savedAt,
  users: expectedUsers,
  otherResponses,
} = JSON.parse(await readFixture('responses.json'));

/**
 * Resolves to a client for each of `expectedUsers`. `onEnd` registers the clean-up, and `extraSql`
 * runs before the upgrade.
 */
async function openReleaseDatabase(onEnd, extraSql = '') {
  const database = await createTestDatabase();
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFixture('database.sql'));
  await client.query(extraSql);
  await client.end();

  const clock = createTestClock();
  clock.advance(new Date(savedAt) - clock.now());
  const server = await startTestServer({ databaseUrl: database.url, clock });
  onEnd(() => server.close().then(database.drop));
  return expectedUsers.map(({ token }) => createApiClient(server.url, token));
}

/** Returns `actual` without the object keys that `expected` lacks, at any depth. */
function omitNewFields(actual, expected) {
  if (!(actual instanceof Object && expected instanceof Object)) return actual;
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitNewFields(item, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, omitNewFields(actual[key], expected[key])]),
  );
}

function assertUnchanged(actual, expected) {
  assert.deepEqual(omitNewFields(actual, expected), expected);
}

async function assertFilmsUnchanged(user, expectedFilms) {
  for (const [id, expected] of Object.entries(expectedFilms)) {
    assertUnchanged(await user.get(`/films/${id}`), { id, ...expected });
  }
}

const users = await openReleaseDatabase(after);

for (const [index, expected] of expectedUsers.entries()) {
  describe(`after the upgrade, ${expected.handle}`, () => {
    const user = users[index];

    it('has every verdict, save and count', () => assertFilmsUnchanged(user, expected.films));

    it('has the watchlist in its order', async () => {
      assert.deepEqual(getIds((await user.get('/watchlist')).items), expected.watchlist);
    });

    it('has seen the watched film', async () => {
      assert.equal((await user.get(`/films/${expected.watched[0]}`)).isSeen, true);
    });

    it('has the same matches', async () => {
      assertUnchanged((await user.get('/matches')).items, expected.matches);
    });

    it('has every vote and result', async () => {
      for (const session of expected.sessions) {
        assertUnchanged(await user.get(`/sessions/${session.id}`), session);
      }
    });
  });
}

describe('after the upgrade, the first user gets the same answer', () => {
  for (const [path, expected] of Object.entries(otherResponses)) {
    it(`from GET ${path}`, async () => assertUnchanged(await users[0].get(path), expected));
  }
});

describe('the upgraded swipe log', () => {
  it('gives the same states when they are derived again', async (t) => {
    const [user] = await openReleaseDatabase((cleanUp) => t.after(cleanUp));
    const { films } = expectedUsers[0];
    const swipes = Object.keys(films).map((filmId) => buildSwipe(filmId, 'hate'));
    await user.post('/swipes', { swipes: [...swipes, ...swipes.map(buildUndo)] });
    await assertFilmsUnchanged(user, films);
  });
});

describe('a session that was in mid-deck at the upgrade', () => {
  const { id, filmIds } = expectedUsers[0].sessions[1];

  async function rejoinSession(t) {
    const clients = await openReleaseDatabase((cleanUp) => t.after(cleanUp));
    const { code } = await clients[0].get(`/sessions/${id}`);
    return Promise.all(clients.map((client) => joinAsPlayer(client, code)));
  }

  it('can be played to its finish', async (t) => {
    const players = await rejoinSession(t);
    for (const player of players) {
      await player.voteOnAll(
        filmIds.slice(Object.keys(player.joinedSession.myVotes).length),
        'hate',
      );
    }
    const { results } = await players[0].getSession();
    assert.deepEqual(results.loved.toSorted(), [filmIds[0], filmIds[3]].toSorted());
  });

  it('leaves no verdict for an earlier vote that is withdrawn', async (t) => {
    const [host] = await rejoinSession(t);
    await host.unvote(filmIds[6]);
    await host.endSession();
    assert.equal((await host.get(`/films/${filmIds[6]}`)).myVerdict, null);
  });
});

describe('a pick that one of them chose before the upgrade', () => {
  const WATCH_PICK_SQL = `INSERT INTO public.watched_films
    SELECT host_id, results ->> 'pick' FROM public.sessions WHERE state = 'finished'`;
  const openWithWatchedPick = (t) =>
    openReleaseDatabase((cleanUp) => t.after(cleanUp), WATCH_PICK_SQL);

  it('counts as watched together', async (t) => {
    const [user, partner] = await openWithWatchedPick(t);
    const filmIds = await listSharedFilmIds('watched', user, await partner.get('/me'));
    assert.deepEqual(filmIds, [expectedUsers[0].sessions[0].results.pick]);
  });

  it('is not asked about', async (t) => {
    const [user] = await openWithWatchedPick(t);
    assert.deepEqual(await listViewings(user), []);
  });
});
