import { hasSharedPerson } from '../filmMatcher.js';
import { generateFilmId } from './generateFilmId.js';

/**
 * @typedef {object} RowTarget
 * @property {string} [filmId] The stored or new film that the row is about.
 * @property {string} [duplicateId] Another film with the title and year of a new one.
 * @property {string} [reason] Why the row is skipped.
 */

function hasComparablePeople(film, otherFilm) {
  return Boolean((film.director && otherFilm.director) || (film.cast?.[0] && otherFilm.cast?.[0]));
}

/**
 * Decides which film each of `rows` is about, and enters it in `index`.
 * @returns {Map<import('./parseRow.js').ImportRow, RowTarget>}
 */
export function identifyRows(rows, index) {
  const rowsByFilmId = new Map();

  function matchRow({ fields, aliases = [] }) {
    return index.matchFilm({ ...fields, otherTitles: [...aliases, ...(fields.otherTitles ?? [])] });
  }

  // A file that has one title in two years, or with two casts, lists two films.
  function isListedSeparately(fields, film) {
    const otherFields = rowsByFilmId.get(film.id)?.fields;
    if (!otherFields || hasSharedPerson(fields, otherFields)) return false;
    return (
      fields.year !== (otherFields.year ?? film.year) || hasComparablePeople(fields, otherFields)
    );
  }

  function findTargetByTitle(row) {
    const { fields } = row;
    const { candidates, isExact } = matchRow(row);
    const films = candidates.filter((film) => isExact || !isListedSeparately(fields, film));
    if (fields.id) return { filmId: fields.id, duplicateId: films[0]?.id };
    if (films.length === 0) return { filmId: generateFilmId(fields, index.hasFilm) };
    if (films.length > 1) {
      const idList = films.map((film) => film.id).join(', ');
      return { reason: `several films have this title and year; give one id of ${idList}` };
    }
    const [film] = films;
    if (isExact || hasSharedPerson(fields, film) || !hasComparablePeople(fields, film)) {
      return { filmId: film.id };
    }
    return {
      reason:
        `resembles ${film.title} (${film.year}) but names other people; ` +
        `give the id ${film.id} to update that film, or a new id to add one`,
    };
  }

  function findTarget(row) {
    const { fields, error } = row;
    if (error) return { reason: error };
    if (index.hasFilm(fields.id)) return { filmId: fields.id };

    const missingField = ['title', 'year'].find((field) => !(field in fields));
    if (missingField) {
      const unknownIdNote = fields.id ? `, and no film has the id "${fields.id}"` : '';
      return { reason: `${missingField} is missing${unknownIdNote}` };
    }
    return findTargetByTitle(row);
  }

  function claimTarget(row) {
    const target = findTarget(row);
    const { filmId: id } = target;
    if (rowsByFilmId.has(id)) {
      const sharedFields = row.fields.id ? 'id' : 'title and year';
      return { reason: `same ${sharedFields} as row ${rowsByFilmId.get(id).rowNumber}` };
    }
    if (id) {
      rowsByFilmId.set(id, row);
      if (row.fields.id || !index.hasFilm(id)) {
        index.setFilm({ ...index.getFilm(id), ...row.fields, id });
      }
    }
    return target;
  }

  function isInexactMatch(row) {
    if (row.fields.id || !row.fields.title) return false;
    const { candidates, isExact } = matchRow(row);
    return candidates.length > 0 && !isExact;
  }

  // The first row that names a film wins, but one that spells it as it is stored comes first.
  const lateRows = new Set(rows.filter(isInexactMatch));
  const orderedRows = [...rows.filter((row) => !lateRows.has(row)), ...lateRows];
  return new Map(orderedRows.map((row) => [row, claimTarget(row)]));
}
