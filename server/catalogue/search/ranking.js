// Added to a film's fame, which is at most 5.
const WEIGHTS = {
  wholeTitle: 3,
  sameArticle: 2.5,
  titleStart: 1.5,
  titleWords: 1,
  wholeWords: 2,
  edit: -2,
};

/** `match` is MiniSearch's: the fields in which each matching term occurs. */
function scoreResult(search, film, { match = {}, editCount = 0, isWholeTitle = false }) {
  return (
    film.fame +
    WEIGHTS.wholeTitle * isWholeTitle +
    WEIGHTS.sameArticle * film.keys.includes(search.key) +
    WEIGHTS.titleStart * film.shortKeys[0].startsWith(search.shortKey) +
    WEIGHTS.titleWords * Object.values(match).every((fields) => fields.includes('titles')) +
    WEIGHTS.wholeWords * search.words.every((word) => Object.hasOwn(match, word)) +
    WEIGHTS.edit * editCount
  );
}

/** Returns the ids of `results`, best first. Of equals, such as a series, the oldest is first. */
export function rankResults(search, results, filmsById) {
  return results
    .map((result) => {
      const film = filmsById.get(result.id);
      return { id: result.id, year: film.year, score: scoreResult(search, film, result) };
    })
    .sort((a, b) => b.score - a.score || a.year - b.year)
    .map((result) => result.id);
}
