import { AppError } from '../../rules/errors.js';
import { normalizeColumnName } from '../catalogue/import/columns.js';

/**
 * @typedef {object} ExportFormat
 * @property {'Letterboxd' | 'IMDb'} service
 * @property {number} maxRating
 * @property {Record<string, string>} columns The column name of each field. A row gets every time
 *   of a FilmHistory that is listed here, except for `ratedAt` if it has no rating.
 */

function buildLetterboxdFormat(columns) {
  return {
    service: 'Letterboxd',
    maxRating: 5,
    columns: { title: 'Name', year: 'Year', ...columns },
  };
}

function buildImdbFormat(columns) {
  return {
    service: 'IMDb',
    maxRating: 10,
    columns: {
      externalId: 'Const',
      title: 'Title',
      originalTitle: 'Original Title',
      year: 'Year',
      titleType: 'Title Type',
      director: 'Directors',
      rating: 'Your Rating',
      ratedAt: 'Date Rated',
      ...columns,
    },
  };
}

const URI_COLUMNS = { externalId: 'Letterboxd URI' };
const RATING_COLUMNS = { rating: 'Rating', ratedAt: 'Date', watchedAt: 'Date' };

const FORMATS = {
  ratings: buildLetterboxdFormat({ ...URI_COLUMNS, ...RATING_COLUMNS }),
  // The URI of a diary entry or a review identifies the entry, not the film.
  diary: buildLetterboxdFormat(RATING_COLUMNS),
  watched: buildLetterboxdFormat({ ...URI_COLUMNS, watchedAt: 'Date' }),
  watchlist: buildLetterboxdFormat({ ...URI_COLUMNS, savedAt: 'Date' }),
  likes: buildLetterboxdFormat({ ...URI_COLUMNS, likedAt: 'Date' }),
  imdbRatings: buildImdbFormat({ watchedAt: 'Date Rated' }),
  imdbWatchlist: buildImdbFormat({ savedAt: 'Created' }),
};

// These formats share a header. The patterns accept "watched (1).csv", but neither "unwatched.csv"
// nor "my films.csv".
const FILE_NAME_PATTERNS = {
  watched: /(?<![a-z])watched/i,
  watchlist: /watchlist/i,
  likes: /(?<![a-z])like[sd]|^(?:copy of )?films(?:[^a-z]|copy|csv)*$/i,
};

const KNOWN_COLUMN_NAMES = new Set(
  Object.values(FORMATS).flatMap(({ columns }) => Object.values(columns).map(normalizeColumnName)),
);

// Unicode normalisation takes quadratic time on a long run of combining marks.
const MAX_COLUMN_NAME_LENGTH = 100;

function normalizeHeader(cells) {
  return cells.map((cell) => normalizeColumnName(cell.slice(0, MAX_COLUMN_NAME_LENGTH)));
}

export function countKnownColumns(cells) {
  return normalizeHeader(cells).filter((name) => KNOWN_COLUMN_NAMES.has(name)).length;
}

/** Returns -1 if `header` lacks the column. */
export function findColumnIndex(header, columnName) {
  return normalizeHeader(header).indexOf(normalizeColumnName(columnName));
}

function identifyByFileName(fileName) {
  const formatNames = Object.keys(FILE_NAME_PATTERNS).filter((formatName) =>
    FILE_NAME_PATTERNS[formatName].test(fileName),
  );
  if (formatNames.length === 1) return FORMATS[formatNames[0]];
  throw new AppError(
    'invalid_input',
    "That file's name doesn't say whether you watched, liked or saved these films. " +
      'Name it watched.csv, likes.csv or watchlist.csv, or choose the whole zip.',
  );
}

/**
 * Throws `invalid_input` for a file in no known format.
 * @returns {ExportFormat}
 */
export function identifyFormat(header, fileName) {
  const hasColumns = (...names) => names.every((name) => findColumnIndex(header, name) !== -1);

  // This format has a position too, so it would pass for a watchlist without ratings.
  if (hasColumns('Const', 'You rated')) {
    const message = "That file is in IMDb's old format. Export your list from IMDb again.";
    throw new AppError('invalid_input', message);
  }
  if (hasColumns('Const', 'Title', 'Year', 'Position')) return FORMATS.imdbWatchlist;
  if (hasColumns('Const', 'Title', 'Year', 'Your Rating')) return FORMATS.imdbRatings;
  if (hasColumns('Letterboxd URI', 'Name', 'Year')) {
    if (hasColumns('Watched Date')) return FORMATS.diary;
    return hasColumns('Rating') ? FORMATS.ratings : identifyByFileName(fileName);
  }

  const message = hasColumns('Position', 'Name', 'Year')
    ? "That's a Letterboxd list, which doesn't say what you've watched. Choose the whole zip."
    : "That file doesn't have the columns of a Letterboxd export (Name, Year, Letterboxd URI) " +
      'or of an IMDb one (Const, Title, Year, Your Rating).';
  throw new AppError('invalid_input', message);
}
