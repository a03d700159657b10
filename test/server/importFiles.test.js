import assert from 'node:assert/strict';
import { truncate } from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  readImportFile,
} from '../../server/catalogue/import/readImportFile.js';
import { createImportDirectory } from '../support/importFiles.js';

const directory = await createImportDirectory();
after(() => directory.remove());

const CSV = 'title,year,runtime\n"I, Tonya",2017,119\n千と千尋の神隠し,2001,\n';
const FILMS = [
  { title: 'I, Tonya', year: 2017, runtime: 119 },
  { title: '千と千尋の神隠し', year: 2001 },
];

const readCsv = async (content, mapping) =>
  readImportFile(await directory.writeCsv(content), mapping);
const readJson = async (value) => readImportFile(await directory.writeJson(value));
const listFields = ({ rows }) => rows.map((row) => row.fields);

describe('a CSV file', () => {
  const variants = {
    commas: CSV,
    semicolons: 'title;year;runtime\nI, Tonya;2017;119\n千と千尋の神隠し;2001;',
    tabs: 'title\tid\tyear\truntime\nI, Tonya\t\t2017\t119\n千と千尋の神隠し\t\t2001\t\n',
    'tabs and quoted values':
      '"title"\t"id"\t"year"\t"runtime"\n"I, Tonya"\t\t"2017"\t"119"\n"千と千尋の神隠し"\t\t"2001"',
    'a byte-order mark': `\ufeff${CSV}`,
    CRLF: CSV.replaceAll('\n', '\r\n'),
    'mixed line endings': CSV.replace('\n', '\r\n'),
    'headers in another case': CSV.replace('title,year,runtime', 'TITLE, Year ,Runtime (min)'),
    'empty rows': CSV.replaceAll('\n', '\n\n,,\n'),
    'a title above the header': `"Our films; by title, year",,\n\n${CSV}`,
    'trailing empty columns': CSV.replaceAll('\n', ',,\n'),
  };
  for (const [description, content] of Object.entries(variants)) {
    it(`is read with ${description}`, async () => {
      assert.deepEqual(listFields(await readCsv(content)), FILMS);
    });
  }

  it('numbers its rows as a spreadsheet does', async () => {
    const { rows } = await readCsv('Films\n\ntitle,year,synopsis\nJaws,1975,"A\nshark"\n\nUp,2009');
    assert.deepEqual(
      rows.map((row) => row.rowNumber),
      [4, 6],
    );
  });

  it('keeps quotation marks inside an unquoted value', async () => {
    const { rows } = await readCsv('title,year\nDial "M" for Murder,1954');
    assert.equal(rows[0].fields.title, 'Dial "M" for Murder');
  });

  it('marks a row with an unquoted delimiter as invalid', async () => {
    const { rows } = await readCsv('year,title\n2017,I, Tonya');
    assert.match(rows[0].error, /more values than columns/);
  });
});

describe('a JSON file', () => {
  it('is read like the equivalent CSV', async () => {
    assert.deepEqual(listFields(await readJson(FILMS)), FILMS);
  });

  it('may spell a key differently in each row', async () => {
    const { rows } = await readJson([
      { title: 'Jaws', year: 1975, genre: 'Thriller' },
      { Title: 'Up', Year: 2009, Genres: ['Family'] },
    ]);
    assert.deepEqual(
      rows.map((row) => row.fields.genres),
      [['Thriller'], ['Family']],
    );
  });

  it('marks an entry that is not an object as invalid', async () => {
    const { rows } = await readJson([null, ...FILMS]);
    assert.equal(rows[0].error, 'not a JSON object');
  });
});

describe('a title that ends in a year', () => {
  const expectedFields = {
    'Toy Story (1995)': { title: 'Toy Story', year: 1995, otherTitles: [] },
    '(500) Days of Summer (2009)': { title: '(500) Days of Summer', year: 2009, otherTitles: [] },
    'Seven (a.k.a. Se7en) (1995)': { title: 'Seven', year: 1995, otherTitles: ['Se7en'] },
    'Postman, The (Postino, Il) (1994)': {
      title: 'The Postman',
      year: 1994,
      otherTitles: ['Il Postino'],
    },
  };
  for (const [text, expected] of Object.entries(expectedFields)) {
    it(`is split for "${text}"`, async () => {
      assert.deepEqual(listFields(await readCsv(`movieId,title\n1,"${text}"`)), [expected]);
    });
  }

  it('stays whole if the year column has another year', async () => {
    const film = { title: 'Class of (1984)', year: 2001 };
    assert.deepEqual(listFields(await readJson([film])), [film]);
  });
});

describe('a title type', () => {
  const readRow = async (type) =>
    (await readCsv(`Title,Title Type,Year\nDuel,${type},1971`)).rows[0];

  for (const type of ['Movie', 'Film', 'Spielfilm', 'tvMovie', 'short', 'video', '']) {
    it(`"${type}" is a film`, async () => {
      assert.equal((await readRow(type)).error, undefined);
    });
  }

  for (const type of ['tvSeries', 'TV Mini Series', 'TV Episode', 'videoGame', 'Série télévisée']) {
    it(`"${type}" is not a film`, async () => {
      assert.equal((await readRow(type)).error, `"${type}" is not a film`);
    });
  }
});

describe('a column for each tone', () => {
  const header = 'id,art-house,dark,funny,romantic,spectacle,cerebral';

  it('fills tones', async () => {
    const tones = { arthouse: 1, dark: 2, funny: 3, romantic: 4, spectacle: 5, cerebral: 0 };
    assert.deepEqual(listFields(await readCsv(`${header}\na,1,2,3,4,5,0`)), [{ id: 'a', tones }]);
  });

  it('gives a warning if one is empty', async () => {
    const { rows } = await readCsv(`${header}\na,1,2,3,4,5,`);
    assert.match(rows[0].warnings[0], /tones need all of/);
  });
});

describe('columns', () => {
  const content = 'title,year,synopsis,Extract\nJaws,1975,Short,Long';

  it('prefers a mapped column to the default one', async () => {
    const { rows } = await readCsv(content, { synopsis: 'extract' });
    assert.equal(rows[0].fields.synopsis, 'Long');
  });

  it('lists those that fill no field', async () => {
    assert.deepEqual((await readCsv(content)).ignoredColumns, ['Extract']);
  });

  it('refuses a mapping to a column that the file lacks', async () => {
    await assert.rejects(readCsv(content, { synopsis: 'plot' }), /"plot", which the file lacks/);
  });
});

describe('an unreadable file', () => {
  const cases = [
    ['Latin-1', Buffer.from('title,year\nAmélie,2001', 'latin1'), /not UTF-8/],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), /not UTF-8/],
    ['no content', '\n', /is empty/],
    ['only a header', 'title,year\n', /has no films/],
    ['no title column', 'name;year\nJaws;1975', /columns are: name, year.*--map title=COLUMN/],
    ['a repeated column', 'title,year,Year\nJaws,1975,1976', /two columns named "Year"/],
    ['a quote open at its end', 'title,year\nUp,2009\n"Jaws,1975\n', /Row 3 .* quotation mark/],
    [
      'a quote open across rows',
      'title,year\n"Jaws,1975\n"I, Tonya",2017',
      /Row 2 .* quotation mark/,
    ],
    ['truncated JSON', '[{"title": "Jaws", "year": 19', /not valid JSON/],
  ];
  for (const [description, content, expectedMessage] of cases) {
    it(`is refused for ${description}`, async () => {
      await assert.rejects(readCsv(content), expectedMessage);
    });
  }

  it('is refused for JSON that is not an array', async () => {
    await assert.rejects(readJson({ films: FILMS }), /must be an array/);
  });

  it('is refused when it does not exist', async () => {
    await assert.rejects(readImportFile('missing.csv'), /cannot be read.*missing\.csv/);
  });

  it('is refused above the size limit', async () => {
    const filePath = await directory.writeCsv(CSV);
    await truncate(filePath, MAX_FILE_MEGABYTES * 1e6 + 1);
    await assert.rejects(readImportFile(filePath), /larger than 100 MB/);
  });

  it('is refused above the row limit', async () => {
    await assert.rejects(readJson(Array(MAX_ROW_COUNT + 1).fill({})), /more than 200000 rows/);
  });
});
