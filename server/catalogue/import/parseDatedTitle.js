import { moveArticleToStart } from '../titleWords.js';

const DATED_TITLE_PATTERN = /^(.+?) ?\(((?:18[7-9]|19\d|20\d)\d)\)$/;
const TRAILING_PARENTHESES_PATTERN = /^(.+?)((?: \([^()]+\))*)$/;

/**
 * Parses a title as MovieLens writes it: "Postman, The (Postino, Il) (1994)". Returns
 * `{ title, otherTitles, year, aliases }`, or undefined if `text` does not end in a year.
 */
export function parseDatedTitle(text) {
  const [, fullTitle, year] = DATED_TITLE_PATTERN.exec(text) ?? [];
  if (!year) return undefined;
  const [, title, parentheses] = TRAILING_PARENTHESES_PATTERN.exec(fullTitle);
  const otherTitles = [...parentheses.matchAll(/\((?:a\.k\.a\.? )?([^()]+)\)/g)];
  return {
    title: moveArticleToStart(title),
    otherTitles: otherTitles.map(([, otherTitle]) => moveArticleToStart(otherTitle)),
    year: Number(year),
    aliases: [fullTitle, text],
  };
}
