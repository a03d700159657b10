import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { assertRequiredColumns, assertUniqueColumns, matchColumns } from './columns.js';
import { parseCsvTable } from './csvTable.js';
import { ImportError } from './errors.js';
import { parseJsonTable } from './jsonTable.js';
import { parseRow } from './parseRow.js';

/**
 * @typedef {object} Table
 * @property {string[]} header
 * @property {{ rowNumber: number, cells: unknown[], error?: string }[]} rows
 */

export const MAX_FILE_MEGABYTES = 100;
export const MAX_ROW_COUNT = 200_000;

async function readBytes(filePath) {
  try {
    const { size } = await stat(filePath);
    if (size <= MAX_FILE_MEGABYTES * 1e6) return await readFile(filePath);
  } catch (error) {
    throw new ImportError(`The file cannot be read (${error.message}).`, { cause: error });
  }
  throw new ImportError(`The file is larger than ${MAX_FILE_MEGABYTES} MB. Split it.`);
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    const message = 'The file is not UTF-8 text. Save it as "CSV UTF-8", or as JSON in UTF-8.';
    throw new ImportError(message, { cause: error });
  }
}

function parseTable(text, filePath, mapping) {
  if (text.trim() === '') throw new ImportError('The file is empty.');
  const isJson = path.extname(filePath).toLowerCase() === '.json' || /^\s*\[\s*\{/.test(text);
  if (isJson) return parseJsonTable(text);
  const table = parseCsvTable(text, (cells) => matchColumns(cells, mapping).length);
  assertUniqueColumns(table.header, mapping);
  return table;
}

/**
 * Reads a CSV or JSON file of films, or throws an ImportError.
 * @param {Record<string, string>} mapping Column names by field.
 * @returns {Promise<{ rows: import('./parseRow.js').ImportRow[], ignoredColumns: string[] }>}
 */
export async function readImportFile(filePath, mapping = {}) {
  const { header, rows } = parseTable(decodeText(await readBytes(filePath)), filePath, mapping);
  if (rows.length === 0) throw new ImportError('The file has no films.');
  if (rows.length > MAX_ROW_COUNT) {
    throw new ImportError(`The file has more than ${MAX_ROW_COUNT} rows. Split it.`);
  }

  const columns = matchColumns(header, mapping);
  const parsedRows = rows.map((row) => parseRow(row, columns));
  const hasDatedTitles = parsedRows.some((row) => row.aliases);
  assertRequiredColumns(header, mapping, hasDatedTitles);

  const usedNames = new Set(columns.map(({ name }) => name));
  return {
    rows: parsedRows,
    ignoredColumns: header.filter((name) => name !== '' && !usedNames.has(name)),
  };
}
