import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { Zip, ZipDeflate, zipSync } from 'fflate';
import { analyzeExport } from '../../server/historyImport/analyzeExport.js';
import { parseDates } from '../../server/historyImport/parseDates.js';
import { MAX_ROW_COUNT } from '../../server/historyImport/readTable.js';
import { MAX_UNPACKED_BYTES } from '../../server/historyImport/unzipExport.js';
import {
  ALIEN,
  buildFile,
  buildImdbRatingsFile,
  buildListFile,
  buildRatingsFile,
  buildZipFile,
  JAWS,
  UP,
} from '../support/exportFiles.js';

const AMELIE = { id: 'amelie', title: 'Amélie', year: 2001 };
const SWAN_SONG = { id: 'swan-song', title: 'Swan Song', year: 2021 };
const CATALOGUE = [JAWS, ALIEN, UP, AMELIE, SWAN_SONG, { ...SWAN_SONG, id: 'other-swan-song' }];
const RATINGS_HEADER = 'Date,Name,Year,Letterboxd URI,Rating';
const RATINGS = buildRatingsFile([{ ...JAWS, rating: 4.5 }]);

function analyzeFile(file) {
  return analyzeExport({ file, catalogueJson: JSON.stringify(CATALOGUE), now: new Date() });
}

/** Returns the counts that are not zero. */
function countFilms(file) {
  const { summary, error } = analyzeFile(file);
  assert.ifError(error);
  const fields = ['loved', 'hated', 'seen', 'saved', 'nonFilmCount', 'notFoundCount'];
  return Object.fromEntries(
    fields.filter((field) => summary[field]).map((field) => [field, summary[field]]),
  );
}

describe('a Letterboxd zip', () => {
  it('combines its files', () => {
    const file = buildZipFile([
      buildListFile('likes/films.csv', [JAWS, ALIEN]),
      buildRatingsFile([{ ...ALIEN, rating: 2.5 }]),
      buildListFile('watched.csv', [JAWS, ALIEN, UP]),
      buildListFile('watchlist.csv', []),
    ]);
    assert.deepEqual(countFilms(file), { loved: 1, hated: 1, seen: 1 });
  });

  for (const name of [
    'profile.csv',
    'deleted/watched.csv',
    'orphaned/likes/films.csv',
    'lists/watchlist.csv',
    '__MACOSX/._watched.csv',
  ]) {
    it(`ignores ${name}`, () => {
      assert.deepEqual(countFilms(buildZipFile([RATINGS, buildListFile(name, [UP])])), {
        loved: 1,
      });
    });
  }

  it('may have been unpacked and zipped again as a directory', () => {
    const file = buildZipFile([{ ...RATINGS, name: 'letterboxd-robin/ratings.csv' }]);
    assert.deepEqual(countFilms(file), { loved: 1 });
  });

  it('may give its sizes after the data', () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    const entry = new ZipDeflate(RATINGS.name);
    zip.add(entry);
    entry.push(RATINGS.bytes, true);
    zip.end();
    assert.deepEqual(countFilms(buildFile('export.zip', Buffer.concat(chunks))), { loved: 1 });
  });
});

describe('a Letterboxd CSV file', () => {
  const expectedCounts = {
    'watched (1).csv': { seen: 1 },
    'Watchlist-2.CSV': { saved: 1 },
    'films (1).csv': { loved: 1 },
    'watched films.csv': { seen: 1 },
  };
  for (const [name, expected] of Object.entries(expectedCounts)) {
    it(`is identified by the name "${name}"`, () => {
      assert.deepEqual(countFilms(buildListFile(name, [JAWS])), expected);
    });
  }

  it("gives a film the diary's latest rating", () => {
    const text = `${RATINGS_HEADER},Rewatch,Tags,Watched Date
      2022-01-01,Jaws,1975,https://boxd.it/c,,Yes,,2022-01-01
      2021-01-01,Jaws,1975,https://boxd.it/b,5,Yes,,2021-01-01
      2020-01-01,Jaws,1975,https://boxd.it/a,1,,,2020-01-01`;
    assert.deepEqual(countFilms(buildFile('diary.csv', text)), { loved: 1 });
  });

  const spreadsheetTexts = {
    'a byte order mark': `\uFEFF${RATINGS.bytes}`,
    'semicolons and decimal commas':
      'Date;Name;Year;Letterboxd URI;Rating\n15.01.2020;Jaws;1975;x;4,5',
    'American dates and padded numbers': `${RATINGS_HEADER}\n1/15/20,Jaws,1975.0,x,4.50`,
    'a title row and empty rows': `My ratings,,,,\n${RATINGS.bytes},,,,\n`,
    'moved columns': 'rating,name,year,date,letterboxd uri\n4.5,Jaws,1975,2020-01-15,x',
  };
  for (const [description, text] of Object.entries(spreadsheetTexts)) {
    it(`gives the same result with ${description}`, () => {
      assert.deepEqual(analyzeFile(buildFile('ratings.csv', text)), analyzeFile(RATINGS));
    });
  }
});

describe('an IMDb file', () => {
  it('has ratings out of 10', () => {
    const file = buildImdbRatingsFile([
      { ...JAWS, rating: 8 },
      { ...ALIEN, rating: 7 },
      { ...UP, rating: 5 },
    ]);
    assert.deepEqual(countFilms(file), { loved: 1, hated: 1, seen: 1 });
  });

  it('leaves out TV', () => {
    const file = buildImdbRatingsFile([{ ...JAWS, rating: 9, type: 'TV Episode' }]);
    assert.deepEqual(countFilms(file), { nonFilmCount: 1 });
  });

  it('matches a translated title by its original', () => {
    const film = {
      ...JAWS,
      rating: 9,
      title: 'Der weiße Hai',
      originalTitle: 'Jaws',
      type: 'Film',
    };
    assert.deepEqual(countFilms(buildImdbRatingsFile([film])), { loved: 1 });
  });

  it('saves a watchlist, with the ratings that it has', () => {
    const text = `Position,Const,Created,Title,Title Type,Year,Your Rating,Date Rated
      1,tt1,2020-01-01,Jaws,movie,1975,,
      2,tt2,2020-01-01,Up,movie,2009,9,2020-02-01`;
    assert.deepEqual(countFilms(buildFile('export.csv', text)), { loved: 1, saved: 2 });
  });
});

describe('a title that is not guessed', () => {
  const listReasons = (file) => analyzeFile(file).summary.notFound.map(({ reason }) => reason);

  it('fits two catalogue films', () => {
    assert.deepEqual(listReasons(buildListFile('watched.csv', [SWAN_SONG])), ['ambiguous']);
  });

  it('is shared by two films of the file with different verdicts', () => {
    const file = buildRatingsFile([
      { ...UP, rating: 5 },
      { ...UP, id: 'other', rating: 1 },
    ]);
    assert.deepEqual(listReasons(file), ['ambiguous', 'ambiguous']);
  });

  it('is a year off a film that another row names exactly', () => {
    const file = buildRatingsFile([
      { ...UP, id: 'short', year: 2008, rating: 1 },
      { ...UP, rating: 5 },
    ]);
    assert.deepEqual(countFilms(file), { loved: 1, notFoundCount: 1 });
  });

  it('has no year', () => {
    assert.deepEqual(listReasons(buildListFile('watchlist.csv', [{ ...UP, year: '' }])), [
      'no_year',
    ]);
  });

  it('has a letter that is not UTF-8', () => {
    const { name, bytes } = buildListFile('watched.csv', [JAWS, AMELIE]);
    const file = { name, bytes: Buffer.from(bytes.toString(), 'latin1') };
    assert.deepEqual(listReasons(file), ['invalid_encoding']);
  });
});

describe('a refused file', () => {
  const buildCsv = (text) => buildFile('ratings.csv', text);
  const buildOversizedZip = (name) =>
    buildZipFile([{ name, bytes: Buffer.alloc(MAX_UNPACKED_BYTES + 1) }]);
  const cases = [
    ['is empty', () => buildCsv(''), /empty/],
    ['has only a header', () => buildRatingsFile([]), /no film titles/],
    ['is UTF-16', () => buildCsv(Buffer.from(RATINGS_HEADER, 'utf16le')), /UTF-8/],
    ['has other columns', () => buildCsv('Date Joined,Username\n2020-01-01,robin'), /columns/],
    [
      'is a Letterboxd list',
      () => buildCsv('List export\n\nPosition,Name,Year\n1,Up,2009'),
      /list/,
    ],
    ["is in IMDb's old format", () => buildCsv('position,const,Title,You rated,Year'), /old/],
    ['has lost its name', () => buildListFile('my films.csv', [UP]), /name/],
    ['has a rating out of range', () => buildRatingsFile([{ ...UP, rating: 9 }]), /Row 2 .*"9"/],
    ['has an unquoted comma', () => buildCsv(`${RATINGS_HEADER}\n,I, Tonya,2017,x,4`), /Row 2/],
    ['has an unclosed quote', () => buildCsv(`${RATINGS_HEADER}\n,"Up,2009,x,4`), /quotation/],
    ['is a workbook', () => ({ ...buildZipFile([]), name: 'ratings.xlsx' }), /spreadsheet/],
    ['is another zip', () => buildZipFile([buildFile('notes.txt', 'x')]), /no ratings.csv/],
    [
      'is a truncated zip',
      () => buildCsv(buildZipFile([RATINGS]).bytes.subarray(0, 80)),
      /damaged/,
    ],
    [
      'holds two exports',
      () => buildZipFile([RATINGS, { ...RATINGS, name: 'old/ratings.csv' }]),
      /several/,
    ],
    [
      'has too many rows',
      () => buildListFile('watched.csv', Array(MAX_ROW_COUNT + 1).fill(UP)),
      /50,000 rows/,
    ],
    ['has too many cells', () => buildCsv(`${','.repeat(1000)}\n`.repeat(2000)), /too long/],
    ['unpacks to too much', () => buildOversizedZip('reviews.csv'), /50 MB/],
  ];
  for (const [description, buildRefusedFile, expectedMessage] of cases) {
    it(description, () =>
      assert.match(analyzeFile(buildRefusedFile()).error.message, expectedMessage),
    );
  }

  it('is a zip in which one byte has changed', () => {
    const bytes = Buffer.from(zipSync({ [RATINGS.name]: RATINGS.bytes }, { level: 0 }));
    bytes.write('1', bytes.indexOf('4.5'));
    assert.match(analyzeFile({ name: 'export.zip', bytes }).error.message, /damaged/);
  });

  it('unpacks to too much while its headers declare little', () => {
    const file = buildOversizedZip('ratings.csv');
    // The uncompressed size in the local header, and in the central directory.
    file.bytes.writeUInt32LE(100, 22);
    file.bytes.writeUInt32LE(100, file.bytes.lastIndexOf('PK\x01\x02') + 24);
    assert.match(analyzeFile(file).error.message, /50 MB/);
  });
});

describe('parseDates', () => {
  const cases = [
    { texts: ['2024-02-01', ''], expected: ['2024-02-01', undefined] },
    { texts: ['1/2/2024', '1/25/2024'], expected: ['2024-01-02', '2024-01-25'] },
    { texts: ['1/2/2024', '25/1/2024'], expected: ['2024-02-01', '2024-01-25'] },
    { texts: ['1/2/2024', '3/3/2024'], expected: [undefined, undefined] },
    { texts: ['01.02.24'], expected: ['2024-02-01'] },
    { texts: ['01-Feb-24', 'March 2, 2024'], expected: ['2024-02-01', '2024-03-02'] },
    { texts: ['43805'], expected: ['2019-12-06'] },
    { texts: ['2024-02-31', 'soon'], expected: [undefined, undefined] },
  ];
  for (const { texts, expected } of cases) {
    it(`reads [${texts}] as [${expected}]`, () => {
      assert.deepEqual(
        parseDates(texts),
        expected.map((date) => date && Date.parse(date)),
      );
    });
  }
});
