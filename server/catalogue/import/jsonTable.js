import { ImportError } from './errors.js';

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    // error.message quotes the text near the fault, line breaks included.
    const reason = error.message.replace(/\s+/g, ' ');
    throw new ImportError(`The file is not valid JSON: ${reason}.`, { cause: error });
  }
}

/**
 * Parses a JSON array of objects. The header is the union of their keys; row numbers start at 1.
 * @returns {import('./readImportFile.js').Table}
 */
export function parseJsonTable(text) {
  const entries = parseJson(text);
  if (!Array.isArray(entries)) {
    throw new ImportError('The JSON must be an array, such as [{"title": "Jaws", "year": 1975}].');
  }
  const header = [...new Set(entries.filter(isObject).flatMap(Object.keys))];
  const rows = entries.map((entry, index) =>
    isObject(entry)
      ? { rowNumber: index + 1, cells: header.map((key) => entry[key]) }
      : { rowNumber: index + 1, cells: [], error: 'not a JSON object' },
  );
  return { header, rows };
}
