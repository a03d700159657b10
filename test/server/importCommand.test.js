import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { loadStarterFilms } from '../../server/catalogue/starterFilms.js';
import { createImportDirectory } from '../support/importFiles.js';
import { runAdminCommand } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { startTestServer } from '../support/testServer.js';

const directory = await createImportDirectory();
after(() => directory.remove());

const starterFilmIds = (await loadStarterFilms()).map((film) => film.id);

describe('npm run admin -- import', () => {
  let database;

  beforeEach(async () => {
    database = await createTestDatabase();
  });
  afterEach(() => database.drop());

  async function importCsv(lines, ...options) {
    const filePath = await directory.writeCsv(lines.join('\n'));
    return runAdminCommand(database.url, ['import', filePath, ...options]);
  }

  async function listFilmsAfterServerStart() {
    const server = await startTestServer({ databaseUrl: database.url });
    return server.listFilms(10_000).finally(server.close);
  }

  it("gives a new database only the file's films, in the file's order", async () => {
    await importCsv(['title,year', 'Zulu,1964', 'Alien,1979', 'Moon,2009']);
    const films = await listFilmsAfterServerStart();
    assert.deepEqual(
      films.map((film) => film.title),
      ['Zulu', 'Alien', 'Moon'],
    );
  });

  it('applies every --map', async () => {
    const options = ['--map', 'title=name', 'year=released', '--map', 'synopsis=extract'];
    await importCsv(['name,released,extract', 'Moon,2009,Alone up there.'], ...options);
    const [{ title, year, synopsis }] = await listFilmsAfterServerStart();
    assert.deepEqual([title, year, synopsis], ['Moon', 2009, 'Alone up there.']);
  });

  it('refuses a --map to an unknown field', async () => {
    await assert.rejects(importCsv(['title,year', 'Moon,2009'], '--map', 'plot=extract'), {
      code: 1,
      stderr: /FIELD is one of id, title, year/,
    });
  });

  it('reports progress, and each outcome with its row and reason', async () => {
    await importCsv(['title,year', 'Alien,1979', 'Zulu,1964']);
    const { stdout } = await importCsv([
      'title,year,runtime,studio',
      'Alien,1979,117',
      'Zulu,1964',
      'Moon,2009,long',
      'Heat,95',
    ]);
    assert.deepEqual(stdout.trim().split('\n').slice(1), [
      'Ignored columns: studio',
      'Writing films: 2 of 2',
      'Row 4: added Moon (2009)',
      'Row 2: updated Alien (1979): runtime',
      'Row 4: warning: runtime "long" is neither whole minutes (124) nor hours and minutes (2h 4m); the value is ignored',
      'Row 5: skipped: year "95" is not a four-digit year from 1870 to 2100',
      '1 added, 1 updated, 1 unchanged, 1 skipped.',
    ]);
  });

  it('fails and changes nothing when the file is unreadable', async () => {
    await assert.rejects(importCsv(['title,year', 'Zulu,1964', '"Moon,2009']), {
      code: 1,
      stderr: /Row 3/,
    });
    assert.deepEqual(
      (await listFilmsAfterServerStart()).map((film) => film.id),
      starterFilmIds,
    );
  });

  it('fails and changes nothing when every row is skipped', async () => {
    await assert.rejects(importCsv(['title,year', 'Heat,95']), { code: 1, stdout: /1 skipped/ });
    assert.deepEqual(
      (await listFilmsAfterServerStart()).map((film) => film.id),
      starterFilmIds,
    );
  });
});
