import { isDeepStrictEqual } from 'node:util';
import { createFallbackDesign, hasFallbackDesign } from '../../posters/fallbackDesign.js';
import { buildTitleKey, splitWords } from '../titleWords.js';
import { createFilmIndex } from './filmIndex.js';
import { identifyRows } from './identifyRows.js';
import { parseDatedTitle } from './parseDatedTitle.js';

/**
 * @typedef {object} RowResult
 * @property {number} rowNumber
 * @property {'added' | 'updated' | 'unchanged' | 'skipped'} status
 * @property {string[]} warnings
 * @property {object} [film] The whole film after the row is applied, unless it is skipped.
 * @property {string[]} [changedFields] Set for a film that already exists.
 * @property {string} [reason] Why the row is skipped.
 */

/** Returns `row` with a film id in `follows`, which the file may give as "Alien (1979)". */
function resolveFollows(row, filmId, index) {
  const { follows, ...fields } = row.fields;
  if (!follows) return row;
  const name = parseDatedTitle(follows);
  const film = index.getFilm(follows) ?? (name && index.matchFilm(name).film);
  if (film && film.id !== filmId) return { ...row, fields: { ...fields, follows: film.id } };
  const warning = `follows "${follows}" is neither the id nor the "Title (year)" of another film; the value is ignored`;
  return { ...row, fields, warnings: [...row.warnings, warning] };
}

/** Returns the film's other titles, and those of `newTitles` that differ by more than spelling. */
function mergeOtherTitles({ title, otherTitles = [] }, newTitles = []) {
  const getKey = (text) => buildTitleKey(splitWords(text));
  const isKnown = (text) => [title, ...otherTitles].map(getKey).includes(getKey(text));
  return [...otherTitles, ...newTitles.filter((text) => !isKnown(text))];
}

function planInsert({ fields, warnings }, { filmId, duplicateId }) {
  const otherTitles = mergeOtherTitles({ title: fields.title }, fields.otherTitles);
  const film = { id: filmId, genres: [], synopsis: '', ...fields, otherTitles };
  const duplicateWarning = `same title and year as the film with id "${duplicateId}"; both are kept`;
  return {
    status: 'added',
    film: { ...film, poster: createFallbackDesign(film) },
    warnings: duplicateId ? [...warnings, duplicateWarning] : warnings,
  };
}

function planUpdate({ fields, warnings }, storedFilm) {
  // Without an id, the title and the year only identify the film.
  const { title, year } = fields.id ? { ...storedFilm, ...fields } : storedFilm;
  const otherTitles = mergeOtherTitles({ ...storedFilm, title }, fields.otherTitles);
  const film = { ...storedFilm, ...fields, title, year, otherTitles };
  if (hasFallbackDesign(storedFilm)) film.poster = createFallbackDesign(film);
  const changedFields = Object.keys(fields).filter(
    (field) => !isDeepStrictEqual(film[field], storedFilm[field]),
  );
  const status = changedFields.length > 0 ? 'updated' : 'unchanged';
  return { status, film, changedFields, warnings };
}

/**
 * Decides what each of `rows` does to `storedFilms`.
 * @param {import('./parseRow.js').ImportRow[]} rows
 * @returns {RowResult[]}
 */
export function planImport(rows, storedFilms) {
  const storedFilmsById = new Map(storedFilms.map((film) => [film.id, film]));
  const index = createFilmIndex(storedFilms);
  const targets = identifyRows(rows, index);

  function planRow(row) {
    const target = targets.get(row);
    if (target.reason) return { status: 'skipped', reason: target.reason, warnings: [] };
    const resolvedRow = resolveFollows(row, target.filmId, index);
    const storedFilm = storedFilmsById.get(target.filmId);
    return storedFilm ? planUpdate(resolvedRow, storedFilm) : planInsert(resolvedRow, target);
  }

  return rows.map((row) => ({ rowNumber: row.rowNumber, ...planRow(row) }));
}
