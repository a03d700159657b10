// The models and the starter catalogue's labels together.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { OPENING_FILM_COUNT } from '../../rules/feed.js';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { buildCandidates } from '../../server/decks/candidates.js';
import { chooseDeck } from '../../server/decks/chooseDeck.js';
import { selectFeedPage } from '../../server/feed/feedOrder.js';
import { buildSwiper, buildTasteIndex } from '../support/memoryTaste.js';

const tasteIndex = buildTasteIndex(await loadStarterFilms());

const isArtFilm = (film) => film.tones.arthouse >= 6;
const isObscure = (film) => film.fame <= 2;
const isByWesAnderson = (film) => film.director === 'Wes Anderson';
const isBlockbuster = (film) => film.tones.spectacle >= 6 && film.fame >= 3;

/** Returns a swiper who loves the first `count` films that satisfy `predicate`. */
function buildFan(predicate, count) {
  const films = tasteIndex.films.filter(predicate).slice(0, count);
  return buildSwiper(
    films.map(({ id }) => [id, 'love']),
    { genres: ['Drama', 'Comedy', 'Action'] },
  );
}

/** Returns the 40 cards after the opening films. */
async function readFeed(swiper) {
  const position = { dealtOrdinals: [], recentCards: [] };
  const { films } = await selectFeedPage(tasteIndex, swiper, position, OPENING_FILM_COUNT + 40);
  return films.slice(OPENING_FILM_COUNT);
}

async function readDeck(member) {
  const members = [member, { ...member, id: '2' }];
  const candidates = buildCandidates(tasteIndex.films, members);
  const { filmIds } = await chooseDeck(tasteIndex, members, candidates, { source: 'feed' });
  return filmIds.map((filmId) => tasteIndex.getFilmById(filmId));
}

function assertAtLeast(films, predicate, minCount) {
  const titles = films.map((film) => film.title).join('; ');
  assert.ok(films.filter(predicate).length >= minCount, `Expected ${minCount} among ${titles}`);
}

describe('two pages of the feed', () => {
  it('are half obscure films for someone who loves 20', async () => {
    assertAtLeast(await readFeed(buildFan(isObscure, 20)), isObscure, 20);
  });

  it('have four more films of a director for someone who loves three', async () => {
    assertAtLeast(await readFeed(buildFan(isByWesAnderson, 3)), isByWesAnderson, 4);
  });
});

describe('a first deck', () => {
  it('has recent, accessible films for newcomers', async () => {
    const isAccessible = (film) => film.year >= 2000 && !isArtFilm(film);
    assertAtLeast(await readDeck(buildSwiper([])), isAccessible, 15);
  });

  it('has none of the most famous films for newcomers', async () => {
    assertAtLeast(await readDeck(buildSwiper([])), (film) => film.fame < 5, 20);
  });

  it('has art films for those who love 20', async () => {
    assertAtLeast(await readDeck(buildFan(isArtFilm, 20)), isArtFilm, 15);
  });

  it('has blockbusters for those who love 20', async () => {
    assertAtLeast(await readDeck(buildFan(isBlockbuster, 20)), isBlockbuster, 12);
  });
});
