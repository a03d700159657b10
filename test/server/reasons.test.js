import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeFilm } from '../../server/taste/filmDescription.js';
import { findReason } from '../../server/taste/reasons.js';
import { buildSwiper, buildTasteIndex } from '../support/memoryTaste.js';

const DARK_TONES = { arthouse: 2, dark: 9, funny: 0, romantic: 0, spectacle: 2, cerebral: 7 };
const tasteIndex = buildTasteIndex([
  {
    id: 'Mother',
    director: 'Bong Joon-ho',
    cast: ['Kim Hye-ja'],
    genres: ['Crime'],
    tones: DARK_TONES,
  },
  { id: 'Parasite', director: 'Bong Joon-ho', fame: 4, acclaim: 80 },
  { id: 'Okja', director: 'Bong Joon-ho' },
  { id: 'Late Autumn', cast: ['Kim Hye-ja'] },
  { id: 'Zodiac', genres: ['Crime'], tones: DARK_TONES },
  { id: 'Alien' },
  { id: 'Aliens', follows: 'Alien' },
]);

describe('findReason', () => {
  const cases = [
    ['cites a save', { Mother: 'save' }, 'On your watchlist'],
    ['cites a love of the film itself', { Mother: 'love' }, 'One you already love'],
    [
      'counts the loves of a director',
      { Okja: 'love', Parasite: 'love' },
      'You loved two of Bong Joon-ho’s films',
    ],
    ['names the one love of a director', { Okja: 'love' }, 'You loved Bong Joon-ho’s Okja'],
    ['cites a lead', { 'Late Autumn': 'love' }, 'You loved Late Autumn, also with Kim Hye-ja'],
    ['cites a similar film', { Zodiac: 'love' }, 'In the vein of Zodiac, which you loved'],
    ["cites the director's best-known film to a newcomer", {}, 'From the director of Parasite'],
    [
      'does not cite a director with as many hates as loves',
      { Okja: 'love', Parasite: 'hate' },
      'A dark crime film with Kim Hye-ja',
    ],
  ];

  function getReason(filmId, swipes) {
    return findReason(tasteIndex, buildSwiper(swipes), tasteIndex.getFilmById(filmId));
  }

  for (const [name, actionsByFilmId, expected] of cases) {
    it(name, () => {
      assert.equal(getReason('Mother', Object.entries(actionsByFilmId)), expected);
    });
  }

  it('cites the film before a sequel', () => {
    assert.equal(getReason('Aliens', [['Alien', 'love']]), 'It follows Alien, which you loved');
  });

  it('does not take a vote for a loved film', () => {
    const votes = ['Mother', 'Okja'].map((filmId) => [filmId, 'love', 'session']);
    assert.equal(getReason('Mother', votes), 'From the director of Parasite');
  });
});

describe('describeFilm', () => {
  it('chooses the article by the next word', () => {
    const film = { genres: ['Action'], cast: [], director: 'John Woo' };
    assert.equal(describeFilm(film), 'An action film by John Woo');
  });

  it('describes a film that has only a year', () => {
    assert.equal(describeFilm({ genres: [], cast: [], year: 1979 }), 'A film from 1979');
  });
});
