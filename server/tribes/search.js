import { splitWords } from '../catalogue/titleWords.js';
import { buildPage } from '../http/pagination.js';
import { listPublicTribes, listTribesWithoutSearchText, updateSearchText } from './tribeQueries.js';

/** Returns `text` as search compares it: without letter case, accents or punctuation. */
function normalizeText(text) {
  return splitWords(text).join(' ');
}

export function buildSearchText({ name, description }) {
  return normalizeText(`${name} ${description}`);
}

export async function fillMissingSearchTexts(db) {
  for (const tribe of await listTribesWithoutSearchText(db)) {
    await updateSearchText(db, tribe.id, buildSearchText(tribe));
  }
}

export async function searchPublicTribes(db, viewerId, { search, cursor, limit }) {
  // A search without words, such as an emoji, is compared as typed.
  const term = normalizeText(search) || search;
  const tribes = await listPublicTribes(db, viewerId, { term, beforeId: cursor, limit: limit + 1 });
  return buildPage(tribes, limit, (tribe) => tribe.id);
}
