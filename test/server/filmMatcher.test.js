import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createFilmMatcher } from '../../server/catalogue/filmMatcher.js';

const EQUIVALENT_TITLES = [
  ['WALL-E', 'WALL·E'],
  ['Amélie', 'AMELIE'],
  ['Mission: Impossible - Fallout', 'Mission: Impossible\u00a0– Fallout'],
  ["Ocean's Eleven", 'Ocean’s 11'],
  ['Thelma & Louise', 'Thelma and Louise'],
  ['Romeo + Juliet', 'Romeo and Juliet'],
  ['8½', '8 1/2'],
  ['Alien 3', 'Alien³'],
  ['Dune: Part Two', 'Dune II'],
  ['Kill Bill: Vol. 1', 'Kill Bill: Volume I'],
  ['A.I. Artificial Intelligence', 'AI: Artificial Intelligence'],
  ['Once Upon a Time in Hollywood', 'Once Upon a Time… in Hollywood'],
  ['The Evil Dead', 'Evil Dead'],
  ['The Goonies', 'Goonies, The'],
  ['$', '$'],
];

const DIFFERENT_TITLES = [
  ['Scream', 'Scream 2'],
  ['Alien', 'Aliens'],
  ['Kill Bill: Vol. 1', 'Kill Bill: Vol. 2'],
  ['9', 'Nine'],
  ['かぎ', 'かき'],
  ['$', '?'],
];

function findFilm(films, name) {
  return createFilmMatcher(films).matchFilm(name).film;
}

describe('matchFilm', () => {
  for (const [title, outsideTitle] of EQUIVALENT_TITLES) {
    it(`matches "${outsideTitle}" to "${title}"`, () => {
      const film = { title, year: 2000 };
      assert.equal(findFilm([film], { title: outsideTitle, year: 2000 }), film);
    });
  }

  for (const [title, outsideTitle] of DIFFERENT_TITLES) {
    it(`does not match "${outsideTitle}" to "${title}"`, () => {
      const film = { title, year: 2000 };
      assert.equal(findFilm([film], { title: outsideTitle, year: 2000 }), undefined);
    });
  }

  const zootopia = { title: 'Zootopia', year: 2016, otherTitles: ['Zootropolis'] };

  it("matches one of the film's other titles", () => {
    assert.equal(findFilm([zootopia], { title: 'Zootropolis', year: 2016 }), zootopia);
  });

  it("matches one of the source's other titles", () => {
    const name = { title: 'Zoomania', year: 2016, otherTitles: ['Zootopia'] };
    assert.equal(findFilm([zootopia], name), zootopia);
  });

  it('prefers a main title to an other title', () => {
    const film = { title: 'Zootropolis!', year: 2016 };
    assert.equal(findFilm([zootopia, film], { title: 'Zootropolis', year: 2016 }), film);
  });

  it('allows a year that is one off', () => {
    assert.equal(findFilm([zootopia], { title: 'Zootopia', year: 2015 }), zootopia);
  });

  it('refuses a year that is two off', () => {
    assert.equal(findFilm([zootopia], { title: 'Zootopia', year: 2018 }), undefined);
  });

  it('allows a year that is two off if a lead is the same', () => {
    const film = { title: 'The Fall', year: 2006, cast: ['Lee Pace'] };
    assert.equal(findFilm([film], { ...film, year: 2008 }), film);
  });

  it('refuses a name without a year', () => {
    assert.equal(findFilm([zootopia], { title: 'Zootopia' }), undefined);
  });

  it('prefers the same year to one that is one off', () => {
    const films = [2004, 2005].map((year) => ({ title: 'Crash', year }));
    assert.equal(findFilm(films, { title: 'Crash!', year: 2005 }), films[1]);
  });

  it('lists two films that fit equally well, and chooses neither', () => {
    const films = [2004, 2006].map((year) => ({ title: 'Crash', year }));
    const { film, candidates } = createFilmMatcher(films).matchFilm({ title: 'Crash', year: 2005 });
    assert.deepEqual({ film, candidates }, { film: undefined, candidates: films });
  });

  it('ignores a removed film', () => {
    const matcher = createFilmMatcher([zootopia]);
    matcher.removeFilm(zootopia);
    assert.equal(matcher.matchFilm(zootopia).film, undefined);
  });
});
