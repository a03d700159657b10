import { AppError } from '../../rules/errors.js';
import { parseCsvTable } from '../catalogue/import/csvTable.js';
import { ImportError } from '../catalogue/import/errors.js';
import { countKnownColumns } from './exportFormats.js';

export const MAX_ROW_COUNT = 50_000;

// These bound the parser's time and memory. Empty rows and reviews add lines that are no rows.
const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;
const MAX_LINE_LENGTH = 100_000;
const MAX_CELL_COUNT = 30 * MAX_ROW_COUNT;

export function createRowLimitError() {
  const limit = MAX_ROW_COUNT.toLocaleString('en');
  return new AppError(
    'too_large',
    `That file has over ${limit} rows, which is more than we can take.`,
  );
}

function assertParsable(text) {
  if (text.trim() === '') throw new AppError('invalid_input', 'That file is empty.');
  if (text.includes('\0')) {
    const message =
      'That file is neither a zip nor UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".';
    throw new AppError('invalid_input', message);
  }

  const lines = text.split(/\r\n?|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitError();
  const cellCount = text.split(/[,;\t|]/, MAX_CELL_COUNT + 1).length;
  if (cellCount > MAX_CELL_COUNT || lines.some((line) => line.length > MAX_LINE_LENGTH)) {
    throw new AppError('too_large', "That file's rows are too long for a list of films.");
  }
}

/**
 * Parses a CSV file, or throws an AppError.
 * @returns {import('../catalogue/import/readImportFile.js').Table}
 */
export function readTable(bytes) {
  // Not fatal: of IMDb's older Windows-1252 files, only the accented titles are unreadable.
  const text = new TextDecoder().decode(bytes);
  assertParsable(text);
  try {
    return parseCsvTable(text, countKnownColumns);
  } catch (error) {
    throw error instanceof ImportError ? new AppError('invalid_input', error.message) : error;
  }
}
