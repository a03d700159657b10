import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { MAX_EXPORT_BYTES } from '../../rules/historyImport.js';
import { DAY_MS } from '../../rules/time.js';
import { buildSwipe } from '../support/apiClient.js';
import {
  ALIEN,
  buildFile,
  buildListFile,
  buildRatingsFile,
  buildZipFile,
  DUNE,
  importFile,
  JAWS,
  UNKNOWN_FILM,
  UP,
} from '../support/exportFiles.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const NO_FILMS = { watchlist: 0, loved: 0, hated: 0, seen: 0 };
const EXPORT = buildZipFile([
  buildRatingsFile([
    { ...JAWS, rating: 4.5 },
    { ...ALIEN, rating: 2 },
  ]),
  buildListFile('watched.csv', [JAWS, ALIEN, UP, UNKNOWN_FILM]),
  buildListFile('watchlist.csv', [DUNE]),
]);

let user;
beforeEach(async () => {
  user = await server.signUp();
});

function importRatings(client, films, rating) {
  return importFile(client, buildRatingsFile(films.map((film) => ({ ...film, rating }))));
}

async function listFilmIds(path) {
  return (await user.get(path)).items.map((film) => film.id);
}

async function getVerdict(film) {
  return (await user.get(`/films/${film.id}`)).myVerdict;
}

async function undoLastImport() {
  const { lastImport } = await user.get('/me/import');
  await user.delete(`/me/import/${lastImport.id}`);
}

async function countUserRows(table) {
  const { rowCount } = await server.db.query(`SELECT FROM ${table} WHERE user_id = $1`, [user.id]);
  return rowCount;
}

describe('POST /me/import', () => {
  it('answers with the counts', async () => {
    const { loved, hated, seen, saved } = await importFile(user, EXPORT);
    assert.deepEqual({ loved, hated, seen, saved }, { loved: 1, hated: 1, seen: 1, saved: 1 });
  });

  it('lists the titles that the catalogue lacks', async () => {
    const { notFound } = await importFile(user, EXPORT);
    assert.deepEqual(notFound, [{ title: UNKNOWN_FILM.title, year: 2003, reason: 'unknown' }]);
  });

  it("fills the user's lists", async () => {
    await importFile(user, EXPORT);
    assert.deepEqual(await user.get('/me/films'), { watchlist: 1, loved: 1, hated: 1, seen: 3 });
  });

  it('stores more films than one batch holds', async () => {
    await importRatings(user, await server.listFilms(1001), 5);
    assert.equal((await user.get('/me/films')).loved, 1001);
  });

  it("orders a list by the file's dates, then by its rows", async () => {
    const films = [{ ...JAWS, date: '2022-03-01' }, ALIEN, UP];
    await importFile(user, buildListFile('watchlist.csv', films));
    assert.deepEqual(await listFilmIds('/watchlist'), [JAWS.id, UP.id, ALIEN.id]);
  });

  it('decodes a file name as React Native sends it', async () => {
    const { loved } = await importFile(user, buildListFile('Copy%20of%20films.csv', [JAWS]));
    assert.equal(loved, 1);
  });

  it('takes the films out of the feed', async () => {
    const [film] = (await user.get('/films')).items;
    await importFile(user, buildListFile('watched.csv', [film]));
    assert.ok(!(await listFilmIds('/films')).includes(film.id));
  });

  it('gives matches at once', async () => {
    const friend = await server.signUp();
    const films = await server.listFilms(10);
    for (const client of [user, friend]) await importRatings(client, films, 1);
    const { items } = await user.get('/matches');
    assert.deepEqual(
      items.map((match) => [match.user.id, match.score]),
      [[friend.id, 100]],
    );
  });

  it('changes nothing if one file of a zip is wrong', async () => {
    const files = [buildListFile('watched.csv', [UP]), buildRatingsFile([{ ...JAWS, rating: 45 }])];
    await assert.rejects(importFile(user, buildZipFile(files)), { status: 400, message: /Row 2/ });
    assert.deepEqual(await user.get('/me/films'), NO_FILMS);
  });

  it('refuses a file over the size limit', async () => {
    const file = buildFile('ratings.csv', 'x'.repeat(MAX_EXPORT_BYTES + 1));
    await assert.rejects(importFile(user, file), { status: 413, message: /10 MB/ });
  });
});

describe('an import and swipes made in Thumbwar', () => {
  it('keeps an earlier verdict', async () => {
    await user.swipeFilms([JAWS.id], 'hate');
    await importFile(user, EXPORT);
    assert.equal(await getVerdict(JAWS), 'hate');
  });

  it('gives way to an older swipe that arrives later', async () => {
    await importFile(user, EXPORT);
    await user.post('/swipes', { swipes: [buildSwipe(JAWS.id, 'hate', new Date('2019-01-01'))] });
    assert.equal(await getVerdict(JAWS), 'hate');
  });

  it('counts only the films on which the two disagree as overridden', async () => {
    await user.swipeFilms([JAWS.id, ALIEN.id, UP.id], 'hate');
    assert.equal((await importFile(user, EXPORT)).overriddenCount, 1);
  });
});

describe('a second import', () => {
  it('changes nothing if the file is the same', async () => {
    const filmIds = [JAWS, ALIEN, UP, DUNE].map((film) => film.id);
    await importFile(user, EXPORT);
    const expectedStates = await user.post('/swipes/lookup', { filmIds });
    assert.equal((await importFile(user, EXPORT)).id, null);
    assert.deepEqual(await user.post('/swipes/lookup', { filmIds }), expectedStates);
  });

  it('updates a changed rating', async () => {
    await importFile(user, EXPORT);
    await importRatings(user, [JAWS], 1);
    assert.equal(await getVerdict(JAWS), 'hate');
  });

  it('does not grow the log when two files alternate', async () => {
    for (const rating of [5, 1, 5, 1, 5, 1]) await importRatings(user, [JAWS], rating);
    assert.equal(await countUserRows('swipe_events'), 3);
  });
});

describe('GET /me/import', () => {
  it('has no import at first', async () => {
    assert.deepEqual(await user.get('/me/import'), { lastImport: null });
  });

  it('repeats the answer of the last import', async () => {
    const lastImport = await importFile(user, EXPORT);
    assert.deepEqual(await user.get('/me/import'), { lastImport });
  });
});

describe('DELETE /me/import/:importId', () => {
  it('undoes an import that was sent twice', async () => {
    await Promise.all([importFile(user, EXPORT), importFile(user, EXPORT)]);
    await undoLastImport();
    assert.deepEqual(await user.get('/me/films'), NO_FILMS);
  });

  it('restores the import before it', async () => {
    for (const rating of [5, 1, 5, 1]) await importRatings(user, [JAWS], rating);
    await undoLastImport();
    assert.equal(await getVerdict(JAWS), 'love');
  });

  it('keeps a swipe made since', async () => {
    await importFile(user, EXPORT);
    await user.swipeFilms([ALIEN.id], 'love');
    await undoLastImport();
    assert.deepEqual(await listFilmIds('/me/films/loved'), [ALIEN.id]);
  });

  it("restores the film's totals", async () => {
    const { loves: expectedLoves } = await user.get(`/films/${JAWS.id}`);
    await importFile(user, EXPORT);
    await undoLastImport();
    assert.equal((await user.get(`/films/${JAWS.id}`)).loves, expectedLoves);
  });

  it('refuses an import that is not the last', async () => {
    const { id } = await importFile(user, EXPORT);
    await importRatings(user, [JAWS], 1);
    await assert.rejects(user.delete(`/me/import/${id}`), { status: 404 });
  });

  it("refuses another user's import", async () => {
    const { id } = await importFile(await server.signUp(), EXPORT);
    await assert.rejects(user.delete(`/me/import/${id}`), { status: 404 });
  });
});

describe('the purge of an account', () => {
  it('removes every import', async () => {
    await importFile(user, EXPORT);
    await importRatings(user, [UP], 1);
    await user.post('/me/deletion', { handle: user.handle });
    await server.advanceTime(7 * DAY_MS);
    for (const table of ['history_imports', 'swipe_events', 'user_films']) {
      assert.equal(await countUserRows(table), 0, table);
    }
  });
});
