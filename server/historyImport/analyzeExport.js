import { AppError } from '../../rules/errors.js';
import { countHistories } from '../../rules/historyImport.js';
import { createFilmMatcher } from '../catalogue/filmMatcher.js';
import { matchRows } from './matchRows.js';
import { readExport } from './readExport.js';

const MAX_LISTED_TITLE_COUNT = 5000;

/**
 * The task of the worker thread. Returns `{ films, summary }`, or the JSON of an AppError as
 * `{ error }`, because a thrown error loses its class and fields between threads.
 */
export function analyzeExport({ file, catalogueJson, now }) {
  try {
    const { service, rows } = readExport(file, now);
    const filmMatcher = createFilmMatcher(JSON.parse(catalogueJson));
    const { films, notFound, nonFilmCount } = matchRows(rows, filmMatcher);
    const summary = {
      service,
      ...countHistories(films.map((film) => film.history)),
      nonFilmCount,
      notFoundCount: notFound.length,
      notFound: notFound.slice(0, MAX_LISTED_TITLE_COUNT),
    };
    return { films, summary };
  } catch (error) {
    if (error instanceof AppError) return { error: error.toJSON() };
    throw error;
  }
}
