import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { importRows } from '../../server/catalogue/import/importRows.js';
import { readImportFile } from '../../server/catalogue/import/readImportFile.js';
import { createImportDirectory } from '../support/importFiles.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const directory = await createImportDirectory();
after(() => Promise.all([server.close(), directory.remove()]));

const user = await server.signUp();
const unusedStarterFilms = await server.listFilms(40);

const getFilm = (id) => user.get(`/films/${id}`);
const searchFilms = async (title) => (await user.get(`/search?title=${title}`)).items;

async function importFilms(films, onProgress) {
  const { rows } = await readImportFile(await directory.writeJson(films));
  return importRows(server.db, rows, onProgress);
}

describe('a row for a new film', () => {
  it('stores every field', async () => {
    const film = {
      id: 'provider-1',
      title: 'The Salt Orchard',
      year: 2011,
      genres: ['Drama', 'Mystery'],
      synopsis: 'Two sisters inherit a farm.',
      posterUrl: 'https://example.com/orchard.jpg',
      rating: 'PG',
      runtime: 101,
      director: 'Ines Marlow',
      cast: ['Ada Brook', 'Tomas Reyl'],
      language: 'Welsh',
      otherTitles: ['Y Berllan Halen'],
    };
    await importFilms([film]);
    const storedFilm = await getFilm(film.id);
    assert.deepEqual(storedFilm, { ...storedFilm, ...film });
  });

  it('gets an id from its title and year', async () => {
    await importFilms([{ title: "Zoë's Café", year: 2012 }]);
    assert.equal((await getFilm('zoes-cafe-2012')).title, "Zoë's Café");
  });

  it('stays apart from a title that differs only by a mark', async () => {
    const results = await importFilms([
      { title: 'かぎ', year: 2013 },
      { title: 'かき', year: 2013 },
    ]);
    const films = await Promise.all(results.map(({ film }) => getFilm(film.id)));
    assert.deepEqual(
      films.map((film) => film.title),
      ['かぎ', 'かき'],
    );
  });

  it('gets a drawn poster, whatever the script of its title', async () => {
    await importFilms([{ id: 'provider-2', title: 'बारिश का घर', year: 2014 }]);
    const response = await fetch(server.url + (await getFilm('provider-2')).posterUrl, {
      method: 'HEAD',
    });
    assert.equal(response.headers.get('content-type'), 'image/webp');
  });

  it('is added with a warning when only its id differs from a stored film', async () => {
    const { id, title, year } = unusedStarterFilms.pop();
    const [{ status, warnings }] = await importFilms([{ id: 'provider-3', title, year }]);
    assert.equal(status, 'added');
    assert.deepEqual(warnings, [`same title and year as the film with id "${id}"; both are kept`]);
  });
});

describe('a row for a stored film', () => {
  it('changes only the fields that it has', async () => {
    const film = await getFilm(unusedStarterFilms.pop().id);
    await importFilms([{ id: film.id, runtime: 999, synopsis: '', director: null }]);
    assert.deepEqual(await getFilm(film.id), { ...film, runtime: 999 });
  });

  it('matches by title and year, in any case, when it has no id', async () => {
    const { id, title, year } = unusedStarterFilms.pop();
    await importFilms([{ title: title.toUpperCase(), year, runtime: 999 }]);
    assert.equal((await getFilm(id)).runtime, 999);
  });

  it('makes a new title searchable', async () => {
    const { id } = unusedStarterFilms.pop();
    await importFilms([{ id, title: 'Quince Season' }]);
    assert.deepEqual(
      (await searchFilms('quince season')).map((film) => film.id),
      [id],
    );
  });

  it('is unchanged on a second import', async () => {
    const films = [{ title: 'Tin Lagoon', year: 2015, genres: ['War'] }];
    await importFilms(films);
    assert.equal((await importFilms(films))[0].status, 'unchanged');
  });

  it('redraws a poster derived from the genre when the genre changes', async () => {
    await importFilms([{ id: 'provider-4', title: 'Dry Gulch Waltz', year: 2016 }]);
    const { posterUrl } = await getFilm('provider-4');
    await importFilms([{ id: 'provider-4', genre: 'Western' }]);
    assert.notEqual((await getFilm('provider-4')).posterUrl, posterUrl);
  });

  it("keeps a starter film's poster when the genre changes", async () => {
    const { id, posterUrl } = unusedStarterFilms.pop();
    await importFilms([{ id, genre: 'Biography' }]);
    assert.equal((await getFilm(id)).posterUrl, posterUrl);
  });
});

describe('a row that spells a stored film differently', () => {
  it('updates that film, and keeps its title and year', async () => {
    const film = await getFilm('wall-e-2008');
    await importFilms([{ title: 'Wall E', year: 2009, runtime: 999 }]);
    assert.deepEqual(await getFilm(film.id), { ...film, runtime: 999 });
  });

  it('adds to the other titles of that film', async () => {
    const { id, otherTitles } = await getFilm('zootopia-2016');
    await importFilms([{ title: 'Zootropolis', year: 2016, otherTitles: 'ZOOTOPIA|Zoomania!' }]);
    assert.deepEqual((await getFilm(id)).otherTitles, [...otherTitles, 'Zoomania!']);
  });

  it('adds a film if a later row names the stored one exactly', async () => {
    const results = await importFilms([1996, 1997].map((year) => ({ title: 'Titanic', year })));
    assert.deepEqual(
      results.map((result) => result.status),
      ['added', 'unchanged'],
    );
  });

  it('is skipped if it repeats an earlier row', async () => {
    const film = { title: 'Alien!', year: 1980 };
    assert.equal((await importFilms([film, film]))[1].reason, 'same title and year as row 1');
  });

  it('is skipped if it names other people', async () => {
    const [{ reason }] = await importFilms([{ title: 'Jaws', year: 1976, cast: 'Ada Brook' }]);
    assert.match(reason, /resembles Jaws \(1975\).* jaws-1975/);
  });
});

describe('the film that a row follows', () => {
  it('can be the id of a stored film', async () => {
    await importFilms([{ id: 'sequel-1', title: 'Up Again', year: 2030, follows: 'up-2009' }]);
    assert.equal((await getFilm('sequel-1')).follows.id, 'up-2009');
  });

  it('can be the title and year of a later row', async () => {
    await importFilms([
      { id: 'sequel-2', title: 'Kelp 2', year: 2031, follows: 'Kelp (2030)' },
      { title: 'Kelp', year: 2030 },
    ]);
    assert.equal((await getFilm('sequel-2')).follows.id, 'kelp-2030');
  });

  it('is ignored with a warning if it is unknown', async () => {
    const [{ warnings }] = await importFilms([{ title: 'Reed 2', year: 2031, follows: 'reed' }]);
    assert.match(warnings[0], /follows "reed" .* ignored/);
  });
});

describe('a row is skipped', () => {
  it('when an earlier row has its title and year', async () => {
    const film = { title: 'Paper Harbour', year: 2017 };
    assert.equal((await importFilms([film, film]))[1].reason, 'same title and year as row 1');
  });

  it('when an earlier row has its id', async () => {
    const results = await importFilms([
      { id: 'provider-5', title: 'North Stair', year: 2018 },
      { id: 'provider-5', title: 'South Stair', year: 2019 },
    ]);
    assert.equal(results[1].reason, 'same id as row 1');
  });

  it('when several films have its title and year', async () => {
    const film = { title: 'Twin Bill', year: 2020 };
    await importFilms([
      { ...film, id: 'twin-a' },
      { ...film, id: 'twin-b' },
    ]);
    assert.match((await importFilms([film]))[0].reason, /several films .* twin-a, twin-b/);
  });

  it('when it names a new film without a year', async () => {
    const [{ reason }] = await importFilms([{ id: 'provider-6', title: 'Undated' }]);
    assert.equal(reason, 'year is missing, and no film has the id "provider-6"');
  });
});

describe('an import', () => {
  it('rolls back the written films when it fails', async () => {
    const failAfterBatch = () => {
      throw new Error('Interrupted');
    };
    await assert.rejects(
      importFilms([{ title: 'Half Written', year: 2021 }], failAfterBatch),
      /Interrupted/,
    );
    assert.deepEqual(await searchFilms('half written'), []);
  });

  it('adds a film once when it runs twice concurrently', async () => {
    const films = [{ title: 'Photo Finish Line', year: 2022 }];
    await Promise.all([importFilms(films), importFilms(films)]);
    assert.equal((await searchFilms('photo finish line')).length, 1);
  });
});
