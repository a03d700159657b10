const MIN_FUZZY_LENGTH = 4;
const MAX_FUZZY_LENGTH = 60;
const LONG_TEXT_LENGTH = 8;

/** Returns how many characters of `text` may be typos. One typo makes a short word another word. */
export function getEditLimit(text) {
  if (text.length < MIN_FUZZY_LENGTH || text.length > MAX_FUZZY_LENGTH) return 0;
  return text.length < LONG_TEXT_LENGTH ? 1 : 2;
}

/** A phonetic spelling has more errors than a typo, but it starts correctly. */
export function hasSameStart(text, otherText) {
  return text.slice(0, 2) === otherText.slice(0, 2);
}

/** Returns `word` with each adjacent pair swapped, which edit distance counts as two edits. */
export function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}
