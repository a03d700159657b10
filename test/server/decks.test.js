import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { runTransaction } from '../../server/database/pool.js';
import { dealDeck, previewDeck } from '../../server/decks/dealDeck.js';
import { buildSwipe } from '../support/apiClient.js';
import { insertSharedSession } from '../support/sharedSession.js';
import {
  buildFilms,
  getIds,
  insertTestFilms,
  insertUser,
  replaceCatalogue,
} from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const DRAMAS = buildFilms('drama', 40, { genres: ['Drama'], runtime: 150, rating: 'R' });
const COMEDIES = buildFilms('comedy', 10, { genres: ['Comedy'], runtime: 90, rating: 'PG' });
const WESTERNS = buildFilms('western', 12, { genres: ['Western'], runtime: 100, rating: 'PG' });
const WESTERN_SOURCE = { source: 'genre', genre: 'Western' };
const WATCHLIST_SOURCE = { source: 'watchlists' };
let ana;
let ben;

beforeEach(async () => {
  await replaceCatalogue(server.db, [...DRAMAS, ...COMEDIES, ...WESTERNS]);
  ana = await server.signUp({ genres: ['Western', 'Comedy', 'War'] });
  ben = await server.signUp({ genres: ['Western', 'Drama', 'Sport'] });
});

function dealToPair(settings = {}, db = server.db) {
  return dealDeck(db, server.context, { userIds: [ana.id, ben.id], source: 'feed', ...settings });
}

async function isDealt(filmId, settings) {
  return (await dealToPair(settings)).filmIds.includes(filmId);
}

/** Stores a session in which each of `voters` skipped `filmIds`. */
async function insertSkips(voters, filmIds) {
  const sessionId = await insertSharedSession(server, voters);
  await server.db.query(
    `INSERT INTO session_votes (session_id, user_id, film_id, verdict, cast_at)
     SELECT $1, user_id, film_id, 'skip', $4
     FROM unnest($2::bigint[]) user_id, unnest($3::text[]) film_id`,
    [sessionId, getIds(voters), filmIds, server.clock.now()],
  );
}

describe('dealDeck', () => {
  it('gives half of the deck to the genre that two new users share', async () => {
    const { filmIds } = await dealToPair();
    assert.equal(filmIds.filter((id) => id.startsWith('western')).length, 10);
  });

  it('deals to a member without a handle, genres or swipes', async () => {
    const userIds = [ana.id, await insertUser(server.db, { hasHandle: false })];
    assert.equal((await dealToPair({ userIds })).filmIds.length, 20);
  });

  for (const action of ['love', 'hate', 'seen']) {
    it(`leaves out a film after one member's "${action}"`, async () => {
      await ben.swipeFilms(['western-1'], action);
      assert.equal(await isDealt('western-1', WESTERN_SOURCE), false);
    });
  }

  it('deals a film that both skipped in the feed', async () => {
    for (const user of [ana, ben]) await user.swipeFilms(['western-1'], 'skip');
    assert.equal(await isDealt('western-1', WESTERN_SOURCE), true);
  });

  it('draws on the watchlists', async () => {
    await ana.swipeFilms(['drama-40'], 'save');
    assert.equal(await isDealt('drama-40'), true);
  });

  it('deals a known love with rewatches', async () => {
    await ana.swipeFilms(['drama-40'], 'love');
    assert.equal(await isDealt('drama-40', { rewatches: true }), true);
  });

  it('tops a genre of 12 films up with 8 that are within the limits', async () => {
    const settings = { ...WESTERN_SOURCE, maxRuntime: 120, maxRating: 'PG-13' };
    assert.deepEqual(await dealToPair(settings), {
      filmIds: getIds([...WESTERNS, ...COMEDIES.slice(0, 8)]),
      toppedUpCount: 8,
    });
  });

  it('deals a short deck rather than a seen film', async () => {
    await ben.swipeFilms(['comedy-1'], 'seen');
    assert.deepEqual((await dealToPair({ maxRuntime: 90 })).filmIds, getIds(COMEDIES.slice(1)));
  });

  it('takes no second connection inside a transaction', async (t) => {
    const onAcquire = t.mock.fn();
    await runTransaction(server.db, async (db) => {
      server.db.on('acquire', onAcquire);
      await dealToPair({ source: 'watchlists' }, db);
      server.db.off('acquire', onAcquire);
    });
    assert.equal(onAcquire.mock.callCount(), 0);
  });
});

describe('a sequel', () => {
  beforeEach(() =>
    insertTestFilms(server.db, [
      { id: 'sequel', genres: ['Western'], acclaim: 90, follows: 'western-1' },
    ]),
  );

  it('is left out while nobody knows the film before it', async () => {
    assert.equal(await isDealt('sequel'), false);
  });

  it('is dealt once one member has seen the film before it', async () => {
    await ana.swipeFilms(['western-1'], 'seen');
    assert.equal(await isDealt('sequel'), true);
  });
});

describe('a film from an earlier session', () => {
  it('is left out if all of them voted on it', async () => {
    await insertSkips([ana, ben, await server.signUp()], ['western-1']);
    assert.equal(await isDealt('western-1', WESTERN_SOURCE), false);
  });

  it('is dealt again after 30 days', async () => {
    await insertSkips([ana, ben], ['western-1']);
    server.clock.advance(30 * DAY_MS);
    assert.equal(await isDealt('western-1'), true);
  });

  it('can be dealt if they voted on it in separate sessions', async () => {
    const stranger = await server.signUp();
    await insertSkips([ana, stranger], ['western-1']);
    await insertSkips([ben, stranger], ['western-1']);
    assert.equal(await isDealt('western-1', WESTERN_SOURCE), true);
  });

  it('ranks below an equal film that is new to everyone', async () => {
    await insertSkips([ana, await server.signUp()], ['drama-1']);
    assert.deepEqual([await isDealt('drama-1'), await isDealt('drama-2')], [false, true]);
  });
});

describe('dealDeck from watchlists', () => {
  function swipeAtOneInstant(user, filmId, actions) {
    const at = new Date();
    return user.post('/swipes', {
      swipes: actions.map((action) => buildSwipe(filmId, action, at)),
    });
  }

  it('starts with a film on both lists', async () => {
    await ana.swipeFilms(['western-1', 'drama-9'], 'save');
    await ben.swipeFilms(['drama-9'], 'save');
    const { filmIds } = await dealToPair(WATCHLIST_SOURCE);
    assert.deepEqual(filmIds.slice(0, 2), ['drama-9', 'western-1']);
  });

  it('leaves out a film that was hated after it was saved', async () => {
    await swipeAtOneInstant(ana, 'drama-9', ['save', 'hate']);
    assert.equal(await isDealt('drama-9', WATCHLIST_SOURCE), false);
  });

  it('deals a film that was saved after it was hated', async () => {
    await swipeAtOneInstant(ana, 'drama-9', ['hate', 'save']);
    assert.equal(await isDealt('drama-9', WATCHLIST_SOURCE), true);
  });

  it('deals a skipped film again after six days', async () => {
    await ana.swipeFilms(['drama-9'], 'save');
    await insertSkips([ana, ben], ['drama-9']);
    assert.equal(await isDealt('drama-9', WATCHLIST_SOURCE), false);
    server.clock.advance(6 * DAY_MS);
    assert.equal(await isDealt('drama-9', WATCHLIST_SOURCE), true);
  });
});

describe('previewDeck', () => {
  it('counts the films and the top-ups', async () => {
    await ben.swipeFilms(getIds(COMEDIES.slice(3)), 'seen');
    const request = { userIds: [ana.id, ben.id], ...WESTERN_SOURCE, maxRating: 'PG' };
    assert.deepEqual(await previewDeck(server.db, server.context, request), {
      filmCount: 15,
      toppedUpCount: 3,
    });
  });
});
