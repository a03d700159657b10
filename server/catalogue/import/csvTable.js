import { CsvError, parse } from 'csv-parse/sync';
import { ImportError } from './errors.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 50;

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/** The header is the row, under any delimiter, with the most known column names. */
function findHeader(text, countKnownColumns) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parse(text, {
      ...PARSER_OPTIONS,
      delimiter,
      to_line: MAX_HEADER_ROW_NUMBER,
      // A wrong delimiter misreads quoted fields. parseRecords reports the real errors.
      skip_records_with_error: true,
    }).map((cells, index) => ({
      delimiter,
      headerIndex: index,
      fieldCount: countKnownColumns(cells),
    })),
  );
  const defaultHeader = { delimiter: DELIMITERS[0], headerIndex: 0, fieldCount: 0 };
  return candidates.reduce((a, b) => (b.fieldCount > a.fieldCount ? b : a), defaultHeader);
}

function createQuoteError(rowNumber) {
  return new ImportError(
    `Row ${rowNumber} has an unbalanced quotation mark. ` +
      'Enclose the whole value in quotation marks, and double those inside it.',
  );
}

// With relax_quotes, an unclosed quotation mark would silently merge the rows up to the next one.
function hasUnclosedQuote({ record, raw }) {
  return record.some((cell) => /[\r\n]/.test(cell) && !raw.includes(cell.replaceAll('"', '""')));
}

function parseRecords(text, delimiter) {
  let entries;
  try {
    entries = parse(text, { ...PARSER_OPTIONS, delimiter, raw: true });
  } catch (error) {
    throw error instanceof CsvError ? createQuoteError(error.records + 1) : error;
  }
  const invalidIndex = entries.findIndex(hasUnclosedQuote);
  if (invalidIndex !== -1) throw createQuoteError(invalidIndex + 1);
  return entries.map(({ record }) => record);
}

/**
 * Parses CSV text. Row numbers count empty rows and the header, as a spreadsheet does.
 * @param {(cells: string[]) => number} countKnownColumns Identifies the header row.
 * @returns {import('./readImportFile.js').Table}
 */
export function parseCsvTable(text, countKnownColumns) {
  const { delimiter, headerIndex } = findHeader(text, countKnownColumns);
  const records = parseRecords(text, delimiter);
  const header = records[headerIndex] ?? [];

  function createRow(cells, index) {
    const rowNumber = index + 1;
    if (!cells.slice(header.length).some(Boolean)) return { rowNumber, cells };
    const error = `more values than columns; quote the value that contains ${JSON.stringify(delimiter)}`;
    return { rowNumber, cells, error };
  }

  const rows = records.map(createRow).slice(headerIndex + 1);
  return { header, rows: rows.filter(({ cells }) => cells.some(Boolean)) };
}
