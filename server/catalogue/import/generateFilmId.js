import { randomBytes } from 'node:crypto';

const MAX_SLUG_LENGTH = 60;
const SUFFIX_BYTE_COUNT = 6;

/** Returns an ASCII id such as "amelie-2001", with a random suffix if that one is taken. */
export function generateFilmId({ title, year }, isTaken) {
  const slug = title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
  const id = `${slug || 'film'}-${year}`;
  return isTaken(id) ? `${id}-${randomBytes(SUFFIX_BYTE_COUNT).toString('hex')}` : id;
}
