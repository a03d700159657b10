import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { MAX_CAST_SIZE, MAX_TONE, TONES } from '../../rules/films.js';
import { GENRES } from '../../rules/genres.js';
import { createFilmMatcher } from '../../server/catalogue/filmMatcher.js';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { splitWords } from '../../server/catalogue/titleWords.js';
import { drawTitle } from '../../server/posters/lettering.js';
import { posterDesignSchema } from '../support/posterDesigns.js';
import { getIds } from '../support/tasteFixtures.js';

const OPENING_URL = new URL('../../catalogue/opening.json', import.meta.url);

const starterFilmSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]{1,95}-\d{4}$/),
  title: z.string().min(1).max(200),
  year: z.int().min(1890).max(2100),
  otherTitles: z.array(z.string().min(1).max(200)).min(1).optional(),
  genres: z.array(z.enum(GENRES)).min(1).max(3),
  director: z.string().min(1).optional(),
  cast: z.array(z.string().min(1)).min(1).max(MAX_CAST_SIZE).optional(),
  language: z
    .string()
    .regex(/^(?!English$)\p{Lu}/u)
    .optional(),
  runtime: z.int().positive().optional(),
  rating: z.enum(['G', 'PG', 'PG-13', 'R', 'NC-17']).optional(),
  follows: z.string().optional(),
  fame: z.int().min(1).max(5),
  acclaim: z.int().min(1).max(99),
  tones: z.record(z.enum(TONES), z.int().min(0).max(MAX_TONE)),
  synopsis: z.string().min(40).max(200),
  poster: posterDesignSchema,
});

const films = await loadStarterFilms();

function listDuplicates(values) {
  return values.toSorted().filter((value, index, sorted) => value === sorted[index - 1]);
}

describe('the starter catalogue', () => {
  it('has at least 4,000 films', () => {
    assert.ok(films.length >= 4000, `films.length is ${films.length}`);
  });

  it('has valid fields and a readable poster design for every film', () => {
    const errors = films.flatMap((film) => {
      const { error } = starterFilmSchema.safeParse(film);
      return error ? [`${film.id}: ${z.prettifyError(error)}`] : [];
    });
    assert.deepEqual(errors, []);
  });

  it('repeats no id', () => {
    assert.deepEqual(listDuplicates(films.map((film) => film.id)), []);
  });

  it('repeats no title within a year', () => {
    const { matchFilm } = createFilmMatcher(films);
    assert.deepEqual(getIds(films.filter((film) => matchFilm(film).film !== film)), []);
  });

  it('has the film that each sequel follows, from the same year or earlier', () => {
    const yearsById = new Map(films.map((film) => [film.id, film.year]));
    const isValidSequel = (film) =>
      film.follows !== film.id && yearsById.get(film.follows) <= film.year;
    assert.deepEqual(getIds(films.filter((film) => film.follows && !isValidSequel(film))), []);
  });

  it("spells each person's name in one way", () => {
    const names = new Set(
      films.flatMap(({ director, cast = [] }) => [...cast, ...(director?.split(/, | & /) ?? [])]),
    );
    assert.deepEqual(listDuplicates([...names].map((name) => splitWords(name).join(''))), []);
  });

  it('repeats no synopsis', () => {
    assert.deepEqual(listDuplicates(films.map((film) => film.synopsis)), []);
  });

  it('has at least 20 films of every genre', () => {
    const countFilms = (genre) => films.filter((film) => film.genres.includes(genre)).length;
    assert.deepEqual(
      GENRES.filter((genre) => countFilms(genre) < 20),
      [],
    );
  });

  it('starts with the 15 films of opening.json', async () => {
    const openingIds = JSON.parse(await readFile(OPENING_URL, 'utf8'));
    assert.deepEqual(
      films.slice(0, 15).map((film) => film.id),
      openingIds,
    );
  });

  it('has no title with a character that the poster fonts lack', async () => {
    for (const film of films.filter(({ title }) => /\P{ASCII}/u.test(title))) {
      assert.notEqual(await drawTitle(film.title, film.poster), '', film.id);
    }
  });
});
