import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { deflateRawSync } from 'node:zlib';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { encodeFeedCursor } from '../../server/feed/cursor.js';
import { buildSwipe } from '../support/apiClient.js';
import { createRandom } from '../support/random.js';
import { buildFilms, getIds, insertTestFilms, replaceCatalogue } from '../support/tasteFixtures.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const OPENING_FILMS = buildFilms('opening', 15, { genres: ['Romance'], fame: 1 });
const FILMS = [
  ...OPENING_FILMS,
  ...buildFilms('drama', 100, { genres: ['Drama'], fame: 3, acclaim: 70 }),
  ...buildFilms('divisive', 15, { genres: ['Action'], fame: 3, acclaim: 30 }),
  ...buildFilms('horror', 20, { genres: ['Horror'], fame: 3, acclaim: 70 }),
];
const FILM_IDS = getIds(FILMS);
let user;

beforeEach(async () => {
  await replaceCatalogue(server.db, FILMS);
  user = await server.signUp({ genres: ['Horror', 'Western', 'War'] });
});

function getPage(cursor = '', limit = 20) {
  return user.get(`/films?cursor=${cursor}&limit=${limit}`);
}

/** Pages through one pass. Each page is passed to `swipePage` after the next one has arrived. */
async function readPass(swipePage = async () => {}) {
  let page = await getPage();
  const films = [...page.items];
  while (films.length < FILMS.length) {
    const nextPage = await getPage(page.nextCursor);
    await swipePage(getIds(page.items));
    films.push(...nextPage.items);
    page = nextPage;
  }
  return { films, lastPage: page };
}

describe('the order of the feed', () => {
  it('opens with the same 15 films, whatever the genres', async () => {
    assert.deepEqual(getIds((await getPage('', 15)).items), getIds(OPENING_FILMS));
  });

  it('leaves out an opening film that was swiped elsewhere', async () => {
    await user.swipeFilms(['opening-2'], 'save');
    assert.deepEqual(getIds((await getPage('', 2)).items), ['opening-1', 'opening-3']);
  });

  it('gives every third card to the same divisive films, whatever the genres', async () => {
    const expectedIds = ['divisive-1', 'divisive-2', 'divisive-3'];
    for (const reader of [user, await server.signUp({ genres: ['Drama', 'Sport', 'War'] })]) {
      const { items } = await reader.get('/films?limit=24');
      assert.deepEqual(getIds([items[17], items[20], items[23]]), expectedIds);
    }
  });

  it('gives every fifth card to a divisive film after 60 verdicts', async () => {
    await user.swipeFilms(FILM_IDS.slice(0, 60), 'love');
    const cardNumbers = getIds((await getPage()).items).flatMap((id, index) =>
      id.startsWith('divisive') ? [index + 1] : [],
    );
    assert.deepEqual(cardNumbers, [5, 10, 15, 20]);
  });

  it('follows the favourite genres before any verdict', async () => {
    assert.deepEqual(getIds((await getPage()).items.slice(15, 17)), ['horror-1', 'horror-2']);
  });

  it('moves away from a favourite genre that the user keeps hating', async () => {
    await user.swipeFilms(getIds([...OPENING_FILMS, ...buildFilms('drama', 30)]), 'love');
    await user.swipeFilms(getIds(buildFilms('horror', 10)), 'hate');
    assert.equal((await getPage()).items[0].id, 'drama-31');
  });

  it('deals a film again once it has been saved and unsaved', async () => {
    await user.swipeFilms(['opening-1'], 'save');
    await user.swipeFilms(['opening-1'], 'unsave');
    assert.equal((await getPage()).items[0].id, 'opening-1');
  });

  it('deals a skipped film before an older one that is only marked seen', async () => {
    await replaceCatalogue(server.db, buildFilms('only', 2));
    await user.swipeFilms(['only-1'], 'seen');
    await user.swipeFilms(['only-2'], 'skip');
    assert.deepEqual(getIds((await getPage()).items), ['only-2', 'only-1']);
  });

  it('goes on to skipped films, and then to the oldest verdicts, which it marks', async () => {
    const lastWeek = addMilliseconds(server.clock.now(), -7 * DAY_MS);
    const [unseenId, skippedId, hatedId, savedId, ...lovedIds] = FILM_IDS.toReversed();
    await user.swipeFilms(lovedIds, 'love');
    await user.swipeFilms([skippedId], 'skip');
    await user.post('/swipes', {
      swipes: [buildSwipe(savedId, 'save', lastWeek), buildSwipe(hatedId, 'hate', lastWeek)],
    });

    const { items } = await getPage('', 4);
    assert.deepEqual(getIds(items.slice(0, 3)), [unseenId, skippedId, hatedId]);
    assert.deepEqual(
      items.map((film) => film.myVerdict),
      [null, null, 'hate', 'love'],
    );
  });
});

describe('paging the feed', () => {
  it('deals every film once without any swipe', async () => {
    const { films } = await readPass();
    assert.deepEqual(getIds(films).sort(), FILM_IDS.toSorted());
  });

  it('deals every film once while swipes change the ranking between pages', async () => {
    const actions = ['love', 'hate', 'skip', 'save'];
    const { films } = await readPass((filmIds) =>
      user.post('/swipes', {
        swipes: filmIds.map((id, index) => buildSwipe(id, actions[index % 4])),
      }),
    );
    assert.deepEqual(getIds(films).sort(), FILM_IDS.toSorted());
  });

  it('starts the next pass without the cards that are still in the stack', async () => {
    const { lastPage } = await readPass((filmIds) => user.swipeFilms(filmIds, 'skip'));
    const nextIds = getIds((await getPage(lastPage.nextCursor)).items);
    assert.equal(nextIds.length, 20);
    assert.deepEqual(
      getIds(lastPage.items).filter((id) => nextIds.includes(id)),
      [],
    );
  });

  it('never ends, even with three films that were all saved', async () => {
    await replaceCatalogue(server.db, buildFilms('only', 3));
    await user.swipeFilms(['only-1', 'only-2', 'only-3'], 'save');
    const { nextCursor } = await getPage();
    assert.deepEqual(getIds((await getPage(nextCursor)).items), ['only-1', 'only-2', 'only-3']);
  });

  it('answers a cursor that is sent twice with the same page', async () => {
    const { nextCursor } = await getPage();
    assert.deepEqual(await getPage(nextCursor), await getPage(nextCursor));
  });

  it('deals a film that was imported during the pass', async () => {
    const { lastPage } = await readPass();
    await insertTestFilms(server.db, [{ id: 'imported' }]);
    assert.deepEqual(getIds((await getPage(lastPage.nextCursor)).items), ['imported']);
  });

  it('continues from a cursor of release 1', async () => {
    const { rows } = await server.db.query(`SELECT ordinal FROM films WHERE id = 'opening-1'`);
    const payload = { gaps: [rows[0].ordinal], recentCards: [[rows[0].ordinal, 'save']] };
    const cursor = deflateRawSync(JSON.stringify(payload)).toString('base64url');
    assert.equal((await getPage(cursor)).items[0].id, 'opening-2');
  });

  it('refuses a malformed cursor', async () => {
    await assert.rejects(getPage('not-a-cursor'), { status: 400 });
  });

  it('keeps the cursor under 4,000 characters with a random half of 13,000 films dealt', () => {
    const random = createRandom(1);
    const ordinals = Array.from({ length: 13_000 }, (_, index) => index + 1);
    const dealtOrdinals = random.shuffle(ordinals).slice(0, 6500);
    const recentCards = dealtOrdinals.slice(-60).map((ordinal) => [ordinal, null]);
    assert.ok(encodeFeedCursor({ dealtOrdinals, recentCards }).length < 4000);
  });
});
