import { TONES } from '../../../rules/films.js';
import { FieldError } from './errors.js';
import { parseDatedTitle } from './parseDatedTitle.js';
import { parseField } from './parseField.js';
import { isFilmType } from './titleTypes.js';

/**
 * @typedef {object} ImportRow
 * @property {number} rowNumber
 * @property {object} fields The parsed values. A field that the row lacks has no key.
 * @property {string[]} warnings Why optional values were left out.
 * @property {string[]} [aliases] For matching: a title that ended in a year, before it was split.
 * @property {string} [error] Why the row cannot be imported.
 */

const IDENTIFYING_FIELDS = ['id', 'title', 'year'];
const MAX_QUOTED_LENGTH = 60;

function quoteValue(value) {
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…"` : text;
}

function parseCells({ rowNumber, cells, error: rowError }, columns) {
  const row = { rowNumber, fields: {}, warnings: [] };
  if (rowError) return { ...row, error: rowError };

  for (const { field, index } of columns) {
    if (field in row.fields) continue;
    try {
      const value = parseField(field, cells[index]);
      if (value !== undefined) row.fields[field] = value;
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      const reason = `${field} ${quoteValue(cells[index])} ${error.message}`;
      if (IDENTIFYING_FIELDS.includes(field)) return { ...row, error: reason };
      row.warnings.push(`${reason}; the value is ignored`);
    }
  }
  return row;
}

function splitDatedTitle(row) {
  const datedTitle = parseDatedTitle(row.fields.title ?? '');
  if (!datedTitle) return row;
  const { title, year, aliases } = datedTitle;
  if (year !== (row.fields.year ?? year)) return row;
  const otherTitles = [...(row.fields.otherTitles ?? []), ...datedTitle.otherTitles];
  return { ...row, aliases, fields: { ...row.fields, title, year, otherTitles } };
}

/** Replaces the fields of a column for each tone with `tones`. */
function combineTones(row) {
  const entries = Object.entries(row.fields);
  const toneEntries = entries.filter(([field]) => TONES.includes(field));
  if (toneEntries.length === 0) return row;
  const fields = Object.fromEntries(entries.filter((entry) => !toneEntries.includes(entry)));
  if (toneEntries.length === TONES.length) {
    return { ...row, fields: { ...fields, tones: Object.fromEntries(toneEntries) } };
  }
  const warning = `tones need all of ${TONES.join(', ')}; the values are ignored`;
  return { ...row, fields, warnings: [...row.warnings, warning] };
}

/** @returns {ImportRow} */
export function parseRow(tableRow, columns) {
  const row = parseCells(tableRow, columns);
  const { titleType, ...fields } = row.fields;
  if (!isFilmType(titleType)) return { ...row, error: `${quoteValue(titleType)} is not a film` };
  return combineTones(splitDatedTitle({ ...row, fields }));
}
