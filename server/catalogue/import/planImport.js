import { isDeepStrictEqual } from 'node:util';
import { createFallbackDesign, hasFallbackDesign } from '../../posters/fallbackDesign.js';
import { createFilmIndex } from './filmIndex.js';
import { generateFilmId } from './generateFilmId.js';

/**
 * @typedef {object} RowResult
 * @property {number} rowNumber
 * @property {'added' | 'updated' | 'unchanged' | 'skipped'} status
 * @property {string[]} warnings
 * @property {object} [film] The whole film after the row is applied, unless it is skipped.
 * @property {string[]} [changedFields] Set for a film that already exists.
 * @property {string} [reason] Why the row is skipped.
 */

function planSkip(reason) {
  return { status: 'skipped', reason, warnings: [] };
}

function planInsert({ fields, warnings }, index) {
  const id = fields.id ?? generateFilmId(fields, index.hasFilm);
  const film = { id, genres: [], synopsis: '', ...fields };
  const duplicateWarnings = index
    .listIdsByTitleAndYear(film)
    .slice(0, 1)
    .map((otherId) => `same title and year as the film with id "${otherId}"; both are kept`);
  return {
    status: 'added',
    film: { ...film, poster: createFallbackDesign(film) },
    warnings: [...warnings, ...duplicateWarnings],
  };
}

function planUpdate({ fields, warnings }, storedFilm) {
  const film = { ...storedFilm, ...fields };
  if (hasFallbackDesign(storedFilm)) film.poster = createFallbackDesign(film);
  const changedFields = Object.keys(fields).filter(
    (field) => !isDeepStrictEqual(fields[field], storedFilm[field]),
  );
  const status = changedFields.length > 0 ? 'updated' : 'unchanged';
  return { status, film, changedFields, warnings };
}

function planRow(row, index, rowNumbersByFilmId) {
  const { fields, error } = row;
  if (error) return planSkip(error);

  const missingField = ['title', 'year'].find((field) => !(field in fields));
  if (missingField && !index.hasFilm(fields.id)) {
    const unknownIdNote = fields.id ? `, and no film has the id "${fields.id}"` : '';
    return planSkip(`${missingField} is missing${unknownIdNote}`);
  }

  const ids = fields.id ? [fields.id] : index.listIdsByTitleAndYear(fields);
  if (ids.length > 1) {
    return planSkip(`several films have this title and year; give one id of ${ids.join(', ')}`);
  }
  const [id] = ids;
  if (rowNumbersByFilmId.has(id)) {
    return planSkip(
      `same ${fields.id ? 'id' : 'title and year'} as row ${rowNumbersByFilmId.get(id)}`,
    );
  }
  return index.hasFilm(id) ? planUpdate(row, index.getFilm(id)) : planInsert(row, index);
}

/**
 * Decides what each of `rows` does to `storedFilms`. The first row that names a film wins.
 * @param {import('./parseRow.js').ImportRow[]} rows
 * @returns {RowResult[]}
 */
export function planImport(rows, storedFilms) {
  const index = createFilmIndex(storedFilms);
  const rowNumbersByFilmId = new Map();
  const results = [];
  for (const row of rows) {
    const result = planRow(row, index, rowNumbersByFilmId);
    if (result.film) {
      index.setFilm(result.film);
      rowNumbersByFilmId.set(result.film.id, row.rowNumber);
    }
    results.push({ rowNumber: row.rowNumber, ...result });
  }
  return results;
}
