import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { buildFilms, getIds, replaceCatalogue } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const [FILM, ...OTHER_FILMS] = buildFilms('film', 4, { director: 'Agnès Varda', acclaim: 50 });
let user;

beforeEach(async () => {
  await replaceCatalogue(server.db, [FILM, ...OTHER_FILMS]);
  user = await server.signUp();
});

const getDetail = () => user.get(`/films/${FILM.id}`);

describe('the prediction in GET /films/:filmId', () => {
  it('has a love chance before any verdict', async () => {
    assert.equal((await getDetail()).loveChance, 71);
  });

  it('has a lower love chance after hates of similar films', async () => {
    await user.swipeFilms(getIds(OTHER_FILMS), 'hate');
    assert.ok((await getDetail()).loveChance < 40);
  });

  it("has a reason from the caller's loves", async () => {
    await user.swipeFilms(getIds(OTHER_FILMS), 'love');
    assert.equal((await getDetail()).reason, 'You loved three of Agnès Varda’s films');
  });

  it("counts the caller's loves and hates, but not their skips", async () => {
    await user.swipeFilms(['film-2'], 'love');
    await user.swipeFilms(['film-3'], 'hate');
    await user.swipeFilms(['film-4'], 'skip');
    assert.equal((await getDetail()).myVerdictCount, 2);
  });
});
