import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { buildPickShareMessage } from '../../rules/films.js';
import { createSearchIndexLoader } from '../../server/catalogue/search/searchIndexLoader.js';
import { getIds, insertTestFilms } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const EXPECTED_FIRST_TITLES = {
  AMELIE: 'Amélie',
  'mamma mia': 'Mamma Mia!',
  spiderman: 'Spider-Man',
  'thelma and louise': 'Thelma & Louise',
  matrix: 'The Matrix',
  up: 'Up',
  It: 'It',
  300: '300',
  Léon: 'Léon: The Professional',
  'the batman': 'The Batman',
  'the titanic': 'Titanic',
  'rocky 2': 'Rocky II',
  'rocky 1': 'Rocky',
  'Godfather II': 'The Godfather Part II',
  'twelve angry men': '12 Angry Men',
  "Ocean's 11": "Ocean's Eleven",
  'dr strange': 'Doctor Strange',
  'god father': 'The Godfather',
  'Harry Potter Azkaban': 'Harry Potter and the Prisoner of Azkaban',
  'harry potter 3': 'Harry Potter and the Prisoner of Azkaban',
  "Sorcerer's Stone": "Harry Potter and the Philosopher's Stone",
  'eternal suns': 'Eternal Sunshine of the Spotless Mind',
  'titanic 1998': 'Titanic',
  [buildPickShareMessage({ title: 'Jaws', year: 1975 })]: 'Jaws',
};

const EXPECTED_TOP_THREE_TITLES = {
  intersteller: 'Interstellar',
  godfater: 'The Godfather',
  alein: 'Alien',
  barby: 'Barbie',
  openhiemer: 'Oppenheimer',
  'fight clb': 'Fight Club',
  'inglorious bastards': 'Inglourious Basterds',
  'the dark night': 'The Dark Knight',
  '101 Dalmatians': 'One Hundred and One Dalmatians',
  'fast and furious': 'The Fast and the Furious',
  'Romeo and Juliet': 'Romeo + Juliet',
  busters: 'Ghostbusters',
  'nolan batman': 'Batman Begins',
};

const EXPECTED_PEOPLE = {
  nolan: 'Christopher Nolan',
  scorcese: 'Martin Scorsese',
  'tom hanks': 'Tom Hanks',
  deniro: 'Robert De Niro',
  'di caprio': 'Leonardo DiCaprio',
  'timothy chalamet': 'Timothée Chalamet',
};

const server = await startTestServer();
after(() => server.close());
const user = await server.signUp();

async function searchFilms(text) {
  return (await user.get(`/search?title=${encodeURIComponent(text)}`)).items;
}

describe('GET /search', () => {
  for (const [text, title] of Object.entries(EXPECTED_FIRST_TITLES)) {
    it(`ranks "${title}" first for "${text}"`, async () => {
      assert.equal((await searchFilms(text))[0]?.title, title);
    });
  }

  for (const [text, title] of Object.entries(EXPECTED_TOP_THREE_TITLES)) {
    it(`ranks "${title}" in the first three for "${text}"`, async () => {
      const titles = (await searchFilms(text)).slice(0, 3).map((film) => film.title);
      assert.ok(titles.includes(title), titles.join(', '));
    });
  }

  for (const [text, name] of Object.entries(EXPECTED_PEOPLE)) {
    it(`ranks a film of ${name} first for "${text}"`, async () => {
      const [{ id, director, cast }] = await searchFilms(text);
      assert.ok([director, ...cast].includes(name), id);
    });
  }

  for (const text of ['', '%_', 'qwertyuiop', 'game of thrones', 'shrek 9']) {
    it(`finds nothing for "${text}"`, async () => {
      assert.deepEqual(await searchFilms(text), []);
    });
  }

  it('chooses between remakes by year', async () => {
    assert.equal((await searchFilms('Dune (2021)'))[0].id, 'dune-2021');
  });

  it('returns at most 30 films', async () => {
    assert.equal((await searchFilms('s')).length, 30);
  });

  it('finds part of a new title in a script without spaces', async () => {
    await insertTestFilms(server.db, [{ id: 'japanese', title: '夜の図書館物語' }]);
    assert.deepEqual(getIds(await searchFilms('図書館')), ['japanese']);
  });
});

describe('the search index loader', () => {
  it('shares one index between concurrent calls', async () => {
    const { getCurrentIndex } = createSearchIndexLoader(server.db);
    const [first, second] = await Promise.all([getCurrentIndex(), getCurrentIndex()]);
    assert.equal(first, second);
  });

  it('builds again after a failed build', async (test) => {
    const query = test.mock.fn((...values) => server.db.query(...values));
    query.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')), 1);
    const { getCurrentIndex } = createSearchIndexLoader({ query });
    await assert.rejects(getCurrentIndex(), /Connection lost/);
    assert.equal((await getCurrentIndex()).findFilmIds('jaws')[0], 'jaws-1975');
  });
});
