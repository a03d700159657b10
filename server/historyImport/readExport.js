import { AppError } from '../../rules/errors.js';
import { identifyFormat } from './exportFormats.js';
import { parseRows } from './parseRows.js';
import { createRowLimitError, MAX_ROW_COUNT, readTable } from './readTable.js';
import { isZip, unzipExport } from './unzipExport.js';

// These formats are zip files too.
const SPREADSHEET_NAME_PATTERN = /\.(?:xlsx|ods|numbers)$/i;

function readCsvFile({ name, bytes }, now, maxRowCount) {
  const table = readTable(bytes);
  if (table.rows.length > maxRowCount) throw createRowLimitError();
  const format = identifyFormat(table.header, name);
  return { service: format.service, rows: parseRows(table, format, now) };
}

function listZippedFiles({ name, bytes }) {
  if (SPREADSHEET_NAME_PATTERN.test(name)) {
    throw new AppError('invalid_input', `That's a spreadsheet. Save it as "CSV UTF-8" first.`);
  }
  const files = unzipExport(bytes);
  if (files.length === 0) {
    const message =
      "That zip has no ratings.csv, watched.csv or watchlist.csv, so it isn't a Letterboxd export.";
    throw new AppError('invalid_input', message);
  }
  return files;
}

function readZipFile(zipFile, now) {
  let content = { rows: [] };
  for (const file of listZippedFiles(zipFile).filter(({ bytes }) => bytes.length > 0)) {
    try {
      const { service, rows } = readCsvFile(file, now, MAX_ROW_COUNT - content.rows.length);
      content = { service, rows: content.rows.concat(rows) };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      throw new AppError(error.code, `We stopped at ${file.name}. ${error.message}`);
    }
  }
  return content;
}

/**
 * Reads a `{ name, bytes }` zip or CSV file, or throws an AppError that names what is wrong with it.
 * @returns {{ service: string, rows: import('./parseRows.js').ExportRow[] }}
 */
export function readExport(file, now) {
  const content = isZip(file.bytes)
    ? readZipFile(file, now)
    : readCsvFile(file, now, MAX_ROW_COUNT);
  if (content.rows.length === 0) {
    throw new AppError('invalid_input', 'That file has no film titles in it.');
  }
  return content;
}
