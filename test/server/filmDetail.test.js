import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { optionalSettingsSchema } from '../../server/settings.js';
import { insertTestFilms } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const TRAILER_LINK = { label: 'Trailer', url: 'https://example.com/find?q={title}+{year}' };

const server = await startTestServer({
  environment: { FILM_LINKS: JSON.stringify([TRAILER_LINK]) },
});
after(() => server.close());
const user = await server.signUp();
const starterFilms = await loadStarterFilms();

describe('GET /films/:id', () => {
  for (const field of ['cast', 'language', 'otherTitles']) {
    it(`has the film's ${field}`, async () => {
      const film = starterFilms.find((candidate) => field in candidate);
      assert.deepEqual((await user.get(`/films/${film.id}`))[field], film[field]);
    });
  }

  it("has the poster's colours", async () => {
    const [{ id, poster }] = starterFilms;
    const { background, accent, foreground } = poster;
    const { posterColors } = await user.get(`/films/${id}`);
    assert.deepEqual(posterColors, { background, accent, foreground });
  });

  it('has the film that a sequel follows', async () => {
    assert.equal((await user.get('/films/aliens-1986')).follows.title, 'Alien');
  });

  it('encodes the title and the year into each link', async () => {
    await insertTestFilms(server.db, [{ id: 'linked', title: 'Q&A: $& {year}/é?', year: 1990 }]);
    assert.deepEqual((await user.get('/films/linked')).links, [
      {
        label: 'Trailer',
        url: 'https://example.com/find?q=Q%26A%3A%20%24%26%20%7Byear%7D%2F%C3%A9%3F+1990',
      },
    ]);
  });
});

describe('FILM_LINKS', () => {
  it('is empty by default', () => {
    assert.deepEqual(optionalSettingsSchema.parse({}).FILM_LINKS, []);
  });

  const invalidValues = [
    ['an object', TRAILER_LINK, /must be an array/],
    ['a missing label', [{ url: TRAILER_LINK.url }], /is required/],
    ['another protocol', [{ ...TRAILER_LINK, url: 'javascript:alert(1)' }], /http/],
    ['an unknown placeholder', [{ ...TRAILER_LINK, url: 'https://example.com/{name}' }], /only/],
  ];
  for (const [description, value, expectedMessage] of invalidValues) {
    it(`refuses ${description}`, () => {
      const FILM_LINKS = JSON.stringify(value);
      assert.throws(() => optionalSettingsSchema.parse({ FILM_LINKS }), expectedMessage);
    });
  }
});
