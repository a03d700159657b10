// A film's score is multiplied by `factor` for each better film with the same key.
const REPEAT_PENALTIES = [
  { getKey: (film) => film.genres[0], factor: 0.96 },
  { getKey: (film) => film.directors[0], factor: 0.9 },
  { getKey: (film) => film.seriesId, factor: 0.6 },
];
// Items below this rank are seldom dealt, and keep their order.
const MAX_REORDERED_COUNT = 1000;

export function compareByScore(a, b) {
  return b.score - a.score;
}

/** Reorders `{ film, score }` items, which are sorted by score, so that similar films lie apart. */
export function diversifyRanking(items) {
  const entries = items.slice(0, MAX_REORDERED_COUNT).map((item) => ({ item, score: item.score }));
  for (const { getKey, factor } of REPEAT_PENALTIES) {
    const multipliers = new Map();
    for (const entry of entries) {
      const key = getKey(entry.item.film);
      if (!key) continue;
      const multiplier = multipliers.get(key) ?? 1;
      entry.score *= multiplier;
      multipliers.set(key, multiplier * factor);
    }
  }
  return entries
    .sort(compareByScore)
    .map(({ item }) => item)
    .concat(items.slice(MAX_REORDERED_COUNT));
}
