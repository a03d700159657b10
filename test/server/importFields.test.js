import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseField } from '../../server/catalogue/import/parseField.js';

const TONE_VALUES = { arthouse: 1, dark: 2, funny: 3, romantic: 0, spectacle: 9, cerebral: 5 };

const ACCEPTED_VALUES = [
  ['id', 603, '603'],
  ['id', '603.0', '603'],
  ['id', '007', '007'],
  ['title', 1917, '1917'],
  ['title', 'Unknown', 'Unknown'],
  ['title', ' Ame\u0301lie\0\n', 'Amélie'],
  ['year', '1999.0', 1999],
  ['year', '1,999', 1999],
  ['year', '１９９９', 1999],
  ['year', '1999-03-31', 1999],
  ['year', '01/02/1999', 1999],
  ['runtime', 124, 124],
  ['runtime', '124 min', 124],
  ['runtime', '2h 4m', 124],
  ['runtime', '2 hours', 120],
  ['runtime', '2:04', 124],
  ['runtime', 'PT2H4M', 124],
  ['runtime', 'N/A', undefined],
  ['rating', 'pg13', 'PG-13'],
  ['rating', 'Rated r.', 'R'],
  ['rating', '12a', '12A'],
  ['rating', 15, '15'],
  ['rating', 'Not Rated', undefined],
  ['genres', 'drama | war, CRIME/Western;', ['Drama', 'War', 'Crime', 'Western']],
  ['genres', ['Animated', 'Science Fiction', 'Sports'], ['Animation', 'Sci-Fi', 'Sport']],
  ['genres', 'Romantic comedy, Comedy', ['Romance', 'Comedy']],
  ['genres', "['Drama', 'Biography']", ['Drama', 'Biography']],
  ['genres', [], undefined],
  ['director', ['Joel Coen', 'Ethan Coen'], 'Joel Coen, Ethan Coen'],
  ['genres', '(no genres listed)', undefined],
  ['otherTitles', 'I, Tonya | Moi, Tonya', ['I, Tonya', 'Moi, Tonya']],
  ['otherTitles', ['I, Tonya', 'Moi, Tonya'], ['I, Tonya', 'Moi, Tonya']],
  ['cast', 'Robert Downey, Jr., Jude Law', ['Robert Downey, Jr.', 'Jude Law']],
  ['cast', `["Lupita Nyong'o", 'Winston Duke']`, ["Lupita Nyong'o", 'Winston Duke']],
  ['cast', ['Ann', '.', 'Bo', 'Cy', 'Di'], ['Ann', 'Bo', 'Cy']],
  ['language', 'KOREAN, English', 'Korean'],
  ['language', 'pt-BR', 'Portuguese'],
  ['language', 'Ｋｏ.', 'Korean'],
  ['language', 'en', undefined],
  ['acclaim', '62%', 62],
  ['dark', '0.0', 0],
  ['tones', TONE_VALUES, TONE_VALUES],
];

const REFUSED_VALUES = [
  ['id', '1.23E+11', /scientific notation/],
  ['title', { en: 'Jaws' }, /neither text nor a number/],
  ['year', '99', /four-digit year/],
  ['year', '1999-2001', /four-digit year/],
  ['year', 1999.5, /four-digit year/],
  ['runtime', '1.5', /whole minutes/],
  ['runtime', '95:00', /whole minutes/],
  ['runtime', 0, /from 1 to 1500/],
  ['runtime', 7440, /from 1 to 1500/],
  ['rating', 7.8, /review score/],
  ['rating', 8, /review score/],
  ['posterUrl', 'posters/jaws.jpg', /http or https/],
  ['cast', "[{'id': 14, 'name': 'Tom Hanks'}]", /list of names/],
  ['language', 'xx', /not a language/],
  ['acclaim', 7.8, /from 1 to 99/],
  ['dark', 10, /from 0 to 9/],
  ['tones', { ...TONE_VALUES, dark: 10 }, /from 0 to 9/],
];

describe('parseField', () => {
  for (const [field, value, expected] of ACCEPTED_VALUES) {
    it(`reads ${field} ${JSON.stringify(value)} as ${JSON.stringify(expected)}`, () => {
      assert.deepEqual(parseField(field, value), expected);
    });
  }

  for (const [field, value, expectedMessage] of REFUSED_VALUES) {
    it(`refuses ${field} ${JSON.stringify(value)}`, () => {
      assert.throws(() => parseField(field, value), expectedMessage);
    });
  }

  it('refuses a title of 201 characters', () => {
    assert.throws(() => parseField('title', 'a'.repeat(201)), /longer than 200/);
  });
});
