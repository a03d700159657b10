import { FieldError } from './errors.js';
import { parseField } from './parseField.js';

/**
 * @typedef {object} ImportRow
 * @property {number} rowNumber
 * @property {object} fields The parsed values. A field that the row lacks has no key.
 * @property {string[]} warnings Why optional values were left out.
 * @property {string} [error] Why the row cannot be imported.
 */

const IDENTIFYING_FIELDS = ['id', 'title', 'year'];
const MAX_QUOTED_LENGTH = 60;

function quoteValue(value) {
  const text = JSON.stringify(value);
  return text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…"` : text;
}

/** @returns {ImportRow} */
export function parseRow({ rowNumber, cells, error: rowError }, columns) {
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
