import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { getCatalogueVersion, listCatalogueFilms } from '../../server/catalogue/queries.js';
import { seedStarterFilms } from '../../server/catalogue/seeding.js';
import { insertTestFilms } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const { db } = server;
const starterFilms = await listCatalogueFilms(db);
const filmsById = new Map(starterFilms.map((film) => [film.id, film]));
const unusedSecondParts = starterFilms.filter(
  (film) => film.follows && !filmsById.get(film.follows).follows,
);

const findFilm = async (id) => (await listCatalogueFilms(db)).find((film) => film.id === id);
const deleteFilm = (id) => db.query('DELETE FROM films WHERE id = $1', [id]);

let sequel;
let original;

beforeEach(() => {
  sequel = unusedSecondParts.pop();
  original = filmsById.get(sequel.follows);
});

describe('seeding a database that began with the starter films', () => {
  it('keeps the catalogue version when nothing is missing', async () => {
    const version = await getCatalogueVersion(db);
    await seedStarterFilms(db);
    assert.equal(await getCatalogueVersion(db), version);
  });

  it('adds a missing film after the stored ones', async () => {
    await deleteFilm(sequel.id);
    await seedStarterFilms(db);
    assert.deepEqual((await listCatalogueFilms(db)).at(-1), sequel);
  });

  it('fills the empty fields of a stored film', async () => {
    await db.query(
      `UPDATE films SET other_titles = '{}', cast_names = '{}', language = NULL, follows_id = NULL,
         acclaim = NULL, tones = NULL
       WHERE id = $1`,
      [sequel.id],
    );
    await seedStarterFilms(db);
    assert.deepEqual(await findFilm(sequel.id), sequel);
  });

  it('keeps a changed value while it fills another field', async () => {
    await db.query("UPDATE films SET synopsis = 'Ours.', tones = NULL WHERE id = $1", [sequel.id]);
    await seedStarterFilms(db);
    assert.deepEqual(await findFilm(sequel.id), { ...sequel, synopsis: 'Ours.' });
  });
});

describe('seeding a starter film that was imported under another id', () => {
  let importedFilm;

  beforeEach(async () => {
    const { id, title, year } = original;
    importedFilm = { id: `imported-${id}`, title: `${title}!`, year: year + 1, synopsis: 'Ours.' };
    await deleteFilm(id);
    await insertTestFilms(db, [importedFilm]);
    await seedStarterFilms(db);
  });

  it('adds no duplicate', async () => {
    assert.equal(await findFilm(original.id), undefined);
  });

  it('adds the missing fields and the poster design to the imported film', async () => {
    assert.deepEqual(await findFilm(importedFilm.id), { ...original, ...importedFilm });
  });

  it('links the sequel to the imported film', async () => {
    assert.equal((await findFilm(sequel.id)).follows, importedFilm.id);
  });
});
