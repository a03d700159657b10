import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { buildSwipe } from '../support/apiClient.js';
import { linkPartners, startSession } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';
import {
  chooseFromShelf,
  listSharedFilmIds,
  NIGHT_MS,
  playSession,
  saveOutcome,
} from '../support/viewings.js';

const server = await startTestServer();
after(() => server.close());

let user;
let friend;
let outsider;
let session;
let lovedIds;

const listWantedIds = () => listSharedFilmIds('wanted', user, friend);
const listWatchedIds = () => listSharedFilmIds('watched', user, friend);

function swipeFilm(swiper, filmId, action) {
  return swiper.post('/swipes', { swipes: [buildSwipe(filmId, action, server.clock.now())] });
}

beforeEach(async () => {
  [user, friend, outsider] = await signUpUsers(server, 3);
  ({ session, lovedIds } = await playSession([user, friend]));
  lovedIds.sort();
});

describe('the shelf', () => {
  it('holds the films that both loved in a session', async () => {
    assert.deepEqual(await listWantedIds(), lovedIds);
  });

  it('lists each film once across its pages', async () => {
    const path = `/shared-films/wanted?companionIds=${friend.id}&limit=2`;
    const firstPage = await user.get(path);
    const secondPage = await user.get(`${path}&cursor=${firstPage.nextCursor}`);
    const filmIds = [...firstPage.items, ...secondPage.items].map((film) => film.id);
    assert.deepEqual(filmIds.sort(), lovedIds);
  });

  it('reaches back past 20 later sessions', async () => {
    for (let index = 0; index < 21; index += 1) await insertSharedSession(server, [user, friend]);
    assert.deepEqual(await listWantedIds(), lovedIds);
  });

  it('starts with the latest session after a long history', async () => {
    for (let index = 0; index < 21; index += 1) await insertSharedSession(server, [user, friend]);
    server.clock.advance(DAY_MS);
    const latest = await playSession([user, friend], { loveCount: 2 });
    const { items } = await user.get(`/shared-films/wanted?companionIds=${friend.id}&limit=1`);
    assert.ok(latest.lovedIds.includes(items[0].id));
  });

  for (const action of ['love', 'hate', 'seen', 'clear']) {
    it(`loses a film after the other's later "${action}"`, async () => {
      await swipeFilm(friend, lovedIds[0], action);
      assert.deepEqual(await listWantedIds(), lovedIds.slice(1));
    });
  }

  it('loses a film that they chose', async () => {
    await chooseFromShelf(friend, [user], lovedIds[0]);
    assert.deepEqual(await listWantedIds(), lovedIds.slice(1));
  });

  it('regains a chosen film that one of them did not watch', async () => {
    await chooseFromShelf(friend, [user], lovedIds[0]);
    await saveOutcome(friend, 'unwatched');
    assert.deepEqual(await listWantedIds(), lovedIds);
  });

  it('is empty with someone who loved the same films elsewhere', async () => {
    await swipeFilm(outsider, lovedIds[0], 'love');
    assert.deepEqual(await listSharedFilmIds('wanted', outsider, user), []);
  });
});

describe('the shelf after a session of three', () => {
  let players;
  let filmId;

  beforeEach(async () => {
    const started = await startSession([user, outsider, friend]);
    players = started.players;
    filmId = started.filmIds.find((id) => !lovedIds.includes(id));
    await swipeFilm(outsider, filmId, 'seen');
    for (const player of players.slice(0, 2)) await player.vote(filmId, 'love');
  });

  it('ignores votes until the session has finished', async () => {
    assert.deepEqual(await listSharedFilmIds('wanted', user, outsider), []);
  });

  it('holds a film for the two who loved it, even if one had seen it before', async () => {
    await players[0].endSession();
    assert.deepEqual(await listSharedFilmIds('wanted', user, outsider), [filmId]);
  });

  it('does not hold that film for all three', async () => {
    await players[0].endSession();
    assert.deepEqual(await listSharedFilmIds('wanted', user, outsider, friend), []);
  });
});

describe('a film on both watchlists', () => {
  let savedId;

  beforeEach(async () => {
    savedId = session.filmIds.at(-1);
    for (const swiper of [user, friend]) await swipeFilm(swiper, savedId, 'save');
  });

  it('stays off the shelf of two friends', async () => {
    assert.deepEqual(await listWantedIds(), lovedIds);
  });

  it('is on the shelf of partners under a Couple Pass', async () => {
    await linkPartners(server, user, friend);
    assert.deepEqual(await listWantedIds(), [...lovedIds, savedId].sort());
  });
});

describe('the films watched together', () => {
  beforeEach(() => chooseFromShelf(user, [friend], lovedIds[0]));

  it('leave out a film that is still running', async () => {
    assert.deepEqual(await listWatchedIds(), []);
  });

  it("hold each night's film", async () => {
    server.clock.advance(NIGHT_MS);
    await chooseFromShelf(user, [friend], lovedIds[1]);
    server.clock.advance(NIGHT_MS);
    assert.deepEqual(await listWatchedIds(), lovedIds.slice(0, 2));
  });

  it('leave out a film that one of them did not watch', async () => {
    server.clock.advance(NIGHT_MS);
    await saveOutcome(friend, 'unwatched');
    assert.deepEqual(await listWatchedIds(), []);
  });

  it('leave out what the other watched with someone else', async () => {
    server.clock.advance(NIGHT_MS);
    assert.deepEqual(await listSharedFilmIds('watched', outsider, user), []);
  });
});

describe('both lists', () => {
  it('answer 404 across a block', async () => {
    await friend.put(`/blocks/${user.id}`);
    await assert.rejects(listWantedIds(), { status: 404 });
    await assert.rejects(listWatchedIds(), { status: 404 });
  });

  it('need companionIds', async () => {
    await assert.rejects(user.get('/shared-films/wanted'), { status: 400 });
  });
});
