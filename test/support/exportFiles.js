// Builds `{ name, bytes }` files in the formats of Letterboxd's and IMDb's exports.
import { zipSync } from 'fflate';

export const JAWS = { id: 'jaws-1975', title: 'Jaws', year: 1975 };
export const ALIEN = { id: 'alien-1979', title: 'Alien', year: 1979 };
export const UP = { id: 'up-2009', title: 'Up', year: 2009 };
export const DUNE = { id: 'dune-2021', title: 'Dune', year: 2021 };
export const UNKNOWN_FILM = { id: 'unknown', title: 'Our Holiday in Margate', year: 2003 };

const DEFAULT_DATE = '2020-01-15';

export function buildFile(name, text) {
  return { name, bytes: Buffer.from(text) };
}

function buildCsvFile(name, header, rows) {
  const quoteCell = (cell = '') => (/[",]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  const lines = [header, ...rows.map((cells) => cells.map(quoteCell).join(','))];
  return buildFile(name, `${lines.join('\r\n')}\r\n`);
}

function listLetterboxdCells({ id, title, year, date = DEFAULT_DATE }) {
  return [date, title, year, `https://boxd.it/${id}`];
}

/** Builds watched.csv, watchlist.csv or likes/films.csv. A film may have a `date`. */
export function buildListFile(name, films) {
  return buildCsvFile(name, 'Date,Name,Year,Letterboxd URI', films.map(listLetterboxdCells));
}

/** Each film has a `rating` in stars. */
export function buildRatingsFile(films) {
  const rows = films.map((film) => [...listLetterboxdCells(film), film.rating]);
  return buildCsvFile('ratings.csv', 'Date,Name,Year,Letterboxd URI,Rating', rows);
}

export function buildImdbRatingsFile(films) {
  const rows = films.map(({ id, rating, title, originalTitle = title, type = 'Movie', year }) => {
    return [id, rating, DEFAULT_DATE, title, originalTitle, type, '7.0', year];
  });
  const header = 'Const,Your Rating,Date Rated,Title,Original Title,Title Type,IMDb Rating,Year';
  return buildCsvFile('0b0e5a52-6c1f-4c57-9d0e-7f1b2a3c4d5e', header, rows);
}

export function buildZipFile(files) {
  const entries = Object.fromEntries(files.map(({ name, bytes }) => [name, bytes]));
  return buildFile('letterboxd-robin-2026-01-01-12-00-utc.zip', zipSync(entries));
}

export function buildExportForm({ name, bytes }) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return form;
}

export function importFile(client, file) {
  return client.post('/me/import', buildExportForm(file));
}
