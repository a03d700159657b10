export const MAX_CAST_SIZE = 3;

/** A film has each of these to a degree from 0 to MAX_TONE. */
export const TONES = ['arthouse', 'dark', 'funny', 'romantic', 'spectacle', 'cerebral'];
export const MAX_TONE = 9;

const PICK_MESSAGE_PATTERN = /Tonight[’']s film is (.+ \(\d{4}\))\./;

/** Returns the names in a `director` such as "Joel Coen & Ethan Coen". */
export function splitDirectors(director) {
  return director ? director.split(/,(?!\s*[JS]r\b)\s*|\s+(?:&|and)\s+/) : [];
}

export function buildPickShareMessage({ title, year }) {
  return `Tonight’s film is ${title} (${year}). We picked it on Thumbwar.`;
}

/** Returns the title and year in a pasted buildPickShareMessage(), or any other `text` as it is. */
export function extractSharedTitle(text) {
  return text.match(PICK_MESSAGE_PATTERN)?.[1] ?? text;
}
