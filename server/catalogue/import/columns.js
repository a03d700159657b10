import { TONES } from '../../../rules/films.js';
import { ImportError } from './errors.js';

// The normalised column names that fill each field, in order of precedence.
const COLUMN_NAMES_BY_FIELD = {
  id: ['id'],
  title: ['title', 'primarytitle'],
  year: ['year', 'releaseyear', 'startyear'],
  genres: ['genres', 'genre'],
  synopsis: ['synopsis'],
  posterUrl: ['posterurl'],
  rating: ['certificate', 'rating'],
  runtime: ['runtime', 'runtimemin', 'runtimemins', 'runtimeminutes', 'runningtime'],
  director: ['director', 'directors'],
  otherTitles: ['othertitles', 'originaltitle'],
  cast: ['cast', 'actors', 'leads'],
  language: ['language', 'originallanguage'],
  follows: ['follows'],
  acclaim: ['acclaim'],
  tones: ['tones'],
  ...Object.fromEntries(TONES.map((tone) => [tone, [tone]])),
  titleType: ['titletype'],
};

export const FIELDS = Object.keys(COLUMN_NAMES_BY_FIELD);

export function normalizeColumnName(name) {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns the field that the column `name` fills by default, or undefined. */
export function findField(name) {
  return FIELDS.find((field) => COLUMN_NAMES_BY_FIELD[field].includes(normalizeColumnName(name)));
}

/**
 * Returns `{ field, name, index }` for each column of `header` that fills a field, in order of
 * precedence. `mapping` holds the operator's column name by field, which replaces the defaults.
 */
export function matchColumns(header, mapping) {
  const normalizedHeader = header.map(normalizeColumnName);
  return FIELDS.flatMap((field) => {
    const acceptedNames = mapping[field]
      ? [normalizeColumnName(mapping[field])]
      : COLUMN_NAMES_BY_FIELD[field];
    return acceptedNames.flatMap((acceptedName) =>
      header
        .map((name, index) => ({ field, name, index }))
        .filter(({ index }) => normalizedHeader[index] === acceptedName),
    );
  });
}

/** Throws an ImportError if a column that fills a field appears twice in `header`. */
export function assertUniqueColumns(header, mapping) {
  const normalizedHeader = header.map(normalizeColumnName);
  for (const { name, index } of matchColumns(header, mapping)) {
    if (normalizedHeader.indexOf(normalizedHeader[index]) !== index) {
      throw new ImportError(`The header has two columns named "${name}". Rename or remove one.`);
    }
  }
}

/** Throws an ImportError unless `header` has every mapped column and can identify a film. */
export function assertRequiredColumns(header, mapping, hasDatedTitles) {
  const fields = new Set(matchColumns(header, mapping).map(({ field }) => field));
  const columnList = `The columns are: ${header.filter(Boolean).join(', ').slice(0, 300)}.`;

  const unmatchedField = Object.keys(mapping).find((field) => !fields.has(field));
  if (unmatchedField) {
    const name = mapping[unmatchedField];
    throw new ImportError(`--map names the column "${name}", which the file lacks. ${columnList}`);
  }

  const isUpdateById = fields.has('id') && fields.size > 1;
  const requiredFields = hasDatedTitles ? ['title'] : ['title', 'year'];
  const missingField = requiredFields.find((field) => !fields.has(field));
  if (missingField && !isUpdateById) {
    throw new ImportError(
      `The file has no "${missingField}" column. ${columnList} ` +
        `Add one, or pass --map ${missingField}=COLUMN.`,
    );
  }
}
