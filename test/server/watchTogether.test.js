import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { startSession } from '../support/sessions.js';
import { insertSharedSession } from '../support/sharedSession.js';
import { signUpUsers } from '../support/signUp.js';
import { buildFilms, getIds, replaceCatalogue, swipeInCommon } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createTribe } from '../support/tribes.js';

const server = await startTestServer();
after(() => server.close());

// Unlabelled films tie, so the slightest influence of a verdict changes the suggestions.
const HORROR_IDS = getIds(buildFilms('horror', 9));
const WESTERN_IDS = getIds(buildFilms('western', 9));
const FILMS = [
  ...buildFilms('common', 10),
  ...HORROR_IDS.map((id) => ({ id, genres: ['Horror'] })),
  ...WESTERN_IDS.map((id) => ({ id, genres: ['Western'] })),
];
let viewer;
let other;

beforeEach(async () => {
  await replaceCatalogue(server.db, FILMS);
  [viewer, other] = await signUpUsers(server, 2);
});

const getPair = () => viewer.get(`/matches/${other.id}`);
const getSuggestedIds = (pair) => pair.watchTogether.map(({ film }) => film.id);

/** Loves each page's suggestions and reloads until none is left. Returns every page. */
async function readAllPages() {
  const pages = [await getPair()];
  while (pages.at(-1).watchTogether.length > 0) {
    await viewer.swipeFilms(getSuggestedIds(pages.at(-1)), 'love');
    pages.push(await getPair());
  }
  await viewer.swipeFilms(pages.flatMap(getSuggestedIds), 'clear');
  await viewer.swipeFilms(pages.flatMap(getSuggestedIds), 'unseen');
  return pages;
}

async function swipeByGenre(user, horrorAction, westernAction) {
  await user.swipeFilms(HORROR_IDS.slice(0, 5), horrorAction);
  await user.swipeFilms(WESTERN_IDS.slice(0, 5), westernAction);
}

describe('Watch together, after a shared session', () => {
  beforeEach(() => insertSharedSession(server, [viewer, other]));

  it("has three films that follow the other's taste", async () => {
    await swipeByGenre(other, 'hate', 'love');
    assert.deepEqual(getSuggestedIds(await getPair()), WESTERN_IDS.slice(5, 8));
  });

  it('has no film that either has judged or seen', async () => {
    await viewer.swipeFilms(getIds(buildFilms('common', 10)), 'love');
    await other.swipeFilms(HORROR_IDS, 'love');
    await other.swipeFilms(WESTERN_IDS.slice(1), 'seen');
    assert.deepEqual(getSuggestedIds(await getPair()), ['western-1']);
  });

  it("does not depend on the other's watchlist", async () => {
    const expectedPages = await readAllPages();
    await other.swipeFilms(['horror-7', 'western-9'], 'save');
    assert.deepEqual(await readAllPages(), expectedPages);
  });

  it("does not depend on the other's vote in a running session", async () => {
    const { players, filmIds } = await startSession([other, viewer]);
    const expectedPair = await getPair();
    await players[0].vote(filmIds[0], 'hate');
    assert.deepEqual(await getPair(), expectedPair);
  });

  it("gives a reason from the viewer's verdicts, and not from the other's", async () => {
    await replaceCatalogue(server.db, buildFilms('film', 3, { director: 'Agnès Varda' }));
    await viewer.swipeFilms(['film-1'], 'love');
    await other.swipeFilms(['film-2'], 'love');
    assert.equal((await getPair()).watchTogether[0].reason, 'You loved Agnès Varda’s film-1');
  });
});

describe('a Tribe mate who swipes and reloads', () => {
  beforeEach(async () => {
    await createTribe(other, { members: [viewer] });
    await server.grantProduct(viewer, 'premium');
  });

  it('gets three suggestions', async () => {
    assert.equal((await getPair()).watchTogether.length, 3);
  });

  it('reads the same pages as if the other had never swiped', async () => {
    const expectedPages = await readAllPages();
    await swipeByGenre(other, 'hate', 'love');
    await other.swipeFilms(['horror-8'], 'save');
    await other.swipeFilms(['horror-9'], 'seen');
    assert.deepEqual(await readAllPages(), expectedPages);
  });
});

describe('a match who swipes and reloads', () => {
  beforeEach(async () => {
    await swipeInCommon(server, [viewer, other], { agreementCount: 10 });
    await server.runJobs();
  });

  it('reads the same pages whether the other loved, hated or only saw a film', async () => {
    await swipeByGenre(other, 'seen', 'seen');
    const expectedPages = await readAllPages();
    await swipeByGenre(other, 'hate', 'love');
    assert.deepEqual(await readAllPages(), expectedPages);
  });

  it('is never shown a film that the other has judged', async () => {
    await other.swipeFilms(WESTERN_IDS, 'love');
    assert.deepEqual((await readAllPages()).flatMap(getSuggestedIds), HORROR_IDS);
  });
});
