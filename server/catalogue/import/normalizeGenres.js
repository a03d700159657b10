import { GENRES } from '../../../rules/genres.js';

const SYNONYMS = {
  Animated: ['Animation'],
  Anime: ['Animation'],
  Cartoon: ['Animation'],
  Children: ['Family'],
  "Children's": ['Family'],
  Comedies: ['Comedy'],
  'Comedy-Drama': ['Comedy', 'Drama'],
  Documentaries: ['Documentary'],
  Dramas: ['Drama'],
  Historical: ['History'],
  IMAX: [],
  Kids: ['Family'],
  Musicals: ['Musical'],
  Romantic: ['Romance'],
  'Romantic Comedy': ['Romance', 'Comedy'],
  'Rom-Com': ['Romance', 'Comedy'],
  'Science Fiction': ['Sci-Fi'],
  SF: ['Sci-Fi'],
  Slasher: ['Horror'],
  Sports: ['Sport'],
  Suspense: ['Thriller'],
  Thrillers: ['Thriller'],
  Westerns: ['Western'],
};

function getLookupKey(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const GENRES_BY_KEY = new Map([
  ...GENRES.map((genre) => [getLookupKey(genre), [genre]]),
  ...Object.entries(SYNONYMS).map(([name, genres]) => [getLookupKey(name), genres]),
]);

/** Spells each of `names` as GENRES does. A name without an equivalent is kept as it is. */
export function normalizeGenres(names) {
  return [...new Set(names.flatMap((name) => GENRES_BY_KEY.get(getLookupKey(name)) ?? [name]))];
}
