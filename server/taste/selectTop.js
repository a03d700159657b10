/** Returns `items.toSorted(compare).slice(0, count)` without sorting all of `items`. */
export function selectTop(items, count, compare) {
  let candidates = [];
  let cutoff;
  for (const item of items) {
    if (cutoff !== undefined && compare(item, cutoff) >= 0) continue;
    candidates.push(item);
    if (candidates.length === 2 * count) {
      candidates = candidates.sort(compare).slice(0, count);
      cutoff = candidates.at(-1);
    }
  }
  return candidates.sort(compare).slice(0, count);
}
