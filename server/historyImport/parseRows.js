import { AppError } from '../../rules/errors.js';
import { FieldError } from '../catalogue/import/errors.js';
import { parseField } from '../catalogue/import/parseField.js';
import { isFilmType } from '../catalogue/import/titleTypes.js';
import { findColumnIndex } from './exportFormats.js';
import { parseDates } from './parseDates.js';

/**
 * @typedef {object} ExportRow
 * @property {string} key The same in all rows about one title.
 * @property {import('../catalogue/filmMatcher.js').FilmName} name
 * @property {boolean} isFilm
 * @property {import('../../rules/historyImport.js').FilmHistory} history
 */

const TIME_FIELDS = ['ratedAt', 'likedAt', 'watchedAt', 'savedAt'];
const MAX_CELL_LENGTH = 200;

/** Returns undefined for a value that no catalogue film can have, such as the year 2115. */
function parseCatalogueField(field, cell = '') {
  try {
    return parseField(field, cell.slice(0, MAX_CELL_LENGTH));
  } catch (error) {
    if (error instanceof FieldError) return undefined;
    throw error;
  }
}

function parseName(cells) {
  const originalTitle = parseCatalogueField('title', cells.originalTitle);
  return {
    title: parseCatalogueField('title', cells.title) ?? originalTitle,
    otherTitles: originalTitle ? [originalTitle] : [],
    year: parseCatalogueField('year', cells.year),
    director: parseCatalogueField('director', cells.director),
  };
}

function createRowError(rowNumber, problem) {
  return new AppError('invalid_input', `Row ${rowNumber} has ${problem}.`);
}

/** Returns a rating from 1 to 10, or undefined for a blank cell. */
function parseRating(cell, maxRating, rowNumber) {
  const text = parseCatalogueField('userRating', cell);
  if (text === undefined) return undefined;
  const rating = (Number(text.normalize('NFKC').replace(',', '.')) * 10) / maxRating;
  if (Number.isInteger(rating) && rating >= 1 && rating <= 10) return rating;
  const step = maxRating / 10;
  throw createRowError(
    rowNumber,
    `the rating "${text}", but ratings run from ${step} to ${maxRating} in steps of ${step}`,
  );
}

/**
 * Returns a Date for each text. An unknown or future date counts as just before `now`. Each row is
 * a millisecond after the one above, so that rows with the same date keep the file's order.
 */
function listRowTimes(dateTexts, now) {
  const latestTime = now - dateTexts.length;
  return parseDates(dateTexts).map(
    (time = latestTime, index) => new Date(Math.min(time, latestTime) + index),
  );
}

/** Returns `{ rowNumber, cells }` for each row, with `cells` keyed by the fields of `columns`. */
function selectColumns({ header, rows }, columns) {
  const fields = Object.keys(columns);
  const indexes = fields.map((field) => findColumnIndex(header, columns[field]));
  return rows.map(({ rowNumber, cells, error }) => {
    if (error) throw createRowError(rowNumber, error);
    const entries = fields.map((field, index) => [field, cells[indexes[index]] ?? '']);
    return { rowNumber, cells: Object.fromEntries(entries) };
  });
}

/**
 * Parses the rows that have a title. Throws `invalid_input` for a row that may be misread.
 * @param {import('./exportFormats.js').ExportFormat} format
 * @returns {ExportRow[]}
 */
export function parseRows(table, { columns, maxRating }, now) {
  const rows = selectColumns(table, columns);
  const timeColumns = TIME_FIELDS.filter((field) => field in columns).map((field) => {
    const dateTexts = rows.map(({ cells }) => cells[field]);
    return { field, times: listRowTimes(dateTexts, now) };
  });

  return rows.flatMap(({ rowNumber, cells }, index) => {
    const name = parseName(cells);
    if (!name.title) return [];
    const rating = parseRating(cells.rating, maxRating, rowNumber);
    const { ratedAt, ...otherTimes } = Object.fromEntries(
      timeColumns.map(({ field, times }) => [field, times[index]]),
    );
    return {
      key: [cells.externalId, name.title, name.year].join(' '),
      name,
      isFilm: isFilmType(cells.titleType),
      history: rating ? { ...otherTimes, rating, ratedAt } : otherTimes,
    };
  });
}
