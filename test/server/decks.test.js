import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { runTransaction } from '../../server/database/pool.js';
import { dealDeck } from '../../server/decks/dealDeck.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { buildFilms, getIds, replaceCatalogue } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const DRAMAS = buildFilms('drama', 40, { genres: ['Drama'], runtime: 150, rating: 'R' });
const COMEDIES = buildFilms('comedy', 10, { genres: ['Comedy'], runtime: 90, rating: 'PG' });
const WESTERNS = buildFilms('western', 12, { genres: ['Western'], runtime: 100, rating: 'PG' });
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

async function insertVotes(voters, filmId) {
  const sessionId = await insertSharedSession(server, voters);
  await server.db.query(
    `INSERT INTO session_votes (session_id, user_id, film_id, verdict, cast_at)
     SELECT $1, unnest($2::bigint[]), $3, 'skip', now()`,
    [sessionId, getIds(voters), filmId],
  );
}

describe('dealDeck', () => {
  it('starts with the genre that two new users share', async () => {
    const { filmIds } = await dealToPair();
    assert.deepEqual(filmIds.slice(0, 12), getIds(WESTERNS));
  });

  it('starts with a film that one loves and the other has not swiped', async () => {
    await ana.swipeFilms(['drama-30'], 'love');
    assert.equal((await dealToPair()).filmIds[0], 'drama-30');
  });

  it('fills at most half of the deck with known loves', async () => {
    await ana.swipeFilms(getIds(DRAMAS), 'love');
    await ben.swipeFilms(getIds(COMEDIES), 'love');
    const { filmIds } = await dealToPair();
    assert.ok(filmIds.filter((id) => id.startsWith('western')).length >= 10);
  });

  it('leaves out a film that one of them hates', async () => {
    await ben.swipeFilms(['western-1'], 'hate');
    const { filmIds } = await dealToPair({ source: 'genre', genre: 'Western' });
    assert.ok(!filmIds.includes('western-1'));
  });

  it('leaves out a film only when all of them have swiped it', async () => {
    await ana.swipeFilms(['western-1', 'western-2'], 'skip');
    await ben.swipeFilms(['western-1'], 'save');
    assert.equal((await dealToPair()).filmIds[0], 'western-2');
  });

  it('tops a genre of 12 films up with 8 that are within the limits', async () => {
    const settings = { source: 'genre', genre: 'Western', maxRuntime: 120, maxRating: 'PG-13' };
    assert.deepEqual(await dealToPair(settings), {
      filmIds: getIds([...WESTERNS, ...COMEDIES.slice(0, 8)]),
      toppedUpCount: 8,
    });
  });

  it('deals a short deck rather than a watched film', async () => {
    await ben.put('/watched/comedy-1');
    assert.deepEqual((await dealToPair({ maxRuntime: 90 })).filmIds, getIds(COMEDIES.slice(1)));
  });

  it('deals a short deck rather than an excluded film', async () => {
    const { filmIds } = await dealToPair({ maxRuntime: 90, excludedFilmIds: ['comedy-1'] });
    assert.deepEqual(filmIds, getIds(COMEDIES.slice(1)));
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

describe('dealDeck from watchlists', () => {
  it('starts with a film on both lists, even one that was hated', async () => {
    await ana.swipeFilms(['western-1', 'drama-9'], 'save');
    await ben.swipeFilms(['drama-9'], 'save');
    await ben.swipeFilms(['drama-9'], 'hate');
    const { filmIds, toppedUpCount } = await dealToPair({ source: 'watchlists' });
    assert.deepEqual(filmIds.slice(0, 2), ['drama-9', 'western-1']);
    assert.equal(toppedUpCount, 18);
  });

  it('puts a film last only if they voted on it in the same session', async () => {
    const stranger = await server.signUp();
    await ana.swipeFilms(['drama-1', 'drama-2', 'drama-3'], 'save');
    await insertVotes([ana, ben], 'drama-1');
    await insertVotes([ana, stranger], 'drama-2');
    await insertVotes([ben, stranger], 'drama-2');
    const { filmIds } = await dealToPair({ source: 'watchlists' });
    assert.deepEqual(filmIds.slice(0, 3), ['drama-2', 'drama-3', 'drama-1']);
  });
});
