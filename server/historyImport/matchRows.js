import { buildImportSwipes } from '../../rules/historyImport.js';

const REPLACEMENT_CHARACTER = '\uFFFD';

function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return [...groups.values()];
}

/** Merges the rows about one title. Of several ratings, the latest counts. */
function mergeRows(rows) {
  const histories = rows.map((row) => row.history);
  histories.sort((a, b) => (a.watchedAt ?? 0) - (b.watchedAt ?? 0));
  return { ...rows[0], history: histories.reduce((merged, next) => ({ ...merged, ...next })) };
}

function describeActions({ history }) {
  return buildImportSwipes(history)
    .map((swipe) => swipe.action)
    .join();
}

/**
 * Several titles can match one catalogue film, as a short and its remake of the next year do. An
 * exact match takes the film. Among equal matches, the first does only if they all say the same.
 */
function selectTitle(titles) {
  const exactTitles = titles.filter(({ match }) => match.isExact);
  const bestTitles = exactTitles.length > 0 ? exactTitles : titles;
  return new Set(bestTitles.map(describeActions)).size === 1 ? bestTitles[0] : undefined;
}

function getNotFoundReason({ name, match }) {
  if (match.candidates.length > 0) return 'ambiguous';
  if (name.title.includes(REPLACEMENT_CHARACTER)) return 'invalid_encoding';
  return name.year ? 'unknown' : 'no_year';
}

/**
 * Finds the catalogue's film for each ExportRow. Returns `films`, a `{ filmId, history }` for each
 * film, the `{ title, year, reason }` of the titles that are `notFound`, and `nonFilmCount`.
 */
export function matchRows(rows, filmMatcher) {
  const allTitles = groupBy(rows, (row) => row.key).map(mergeRows);
  const titles = allTitles
    .filter((title) => title.isFilm)
    .map((title) => ({ ...title, match: filmMatcher.matchFilm(title.name) }));

  const matchedTitles = titles.filter(({ match }) => match.film);
  const selectedTitles = new Set(
    groupBy(matchedTitles, ({ match }) => match.film).flatMap((group) => selectTitle(group) ?? []),
  );

  return {
    films: [...selectedTitles].map(({ match, history }) => ({ filmId: match.film.id, history })),
    notFound: titles
      .filter((title) => !selectedTitles.has(title))
      .map((title) => ({
        title: title.name.title,
        year: title.name.year ?? null,
        reason: getNotFoundReason(title),
      })),
    nonFilmCount: allTitles.length - titles.length,
  };
}
