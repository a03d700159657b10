/**
 * Returns the key by which a film without an id is matched. It ignores letter case and typographic
 * punctuation, but not what normalizeTitle drops: in many scripts, marks tell words apart.
 */
export function getTitleYearKey({ title, year }) {
  const foldedTitle = title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/["‘’“”]/g, "'")
    .replace(/\p{Dash}/gu, '-');
  return `${year} ${foldedTitle}`;
}
