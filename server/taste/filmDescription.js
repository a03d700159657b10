import { TONES } from '../../rules/films.js';

const MIN_STRONG_TONE = 7;
const MIN_MUCH_LOVED_ACCLAIM = 55;
const TONE_ADJECTIVES = {
  arthouse: 'art-house',
  dark: 'dark',
  funny: 'funny',
  romantic: 'romantic',
  spectacle: 'spectacular',
  cerebral: 'thought-provoking',
};
// These would only repeat the genre.
const IMPLIED_TONES = { Comedy: 'funny', Horror: 'dark', Romance: 'romantic' };
const GENRE_NOUNS = new Map([
  ['Adventure', 'adventure'],
  ['Animation', 'animated film'],
  ['Comedy', 'comedy'],
  ['Documentary', 'documentary'],
  ['Drama', 'drama'],
  ['History', 'historical film'],
  ['Musical', 'musical'],
  ['Mystery', 'mystery'],
  ['Romance', 'romance'],
  ['Sport', 'sports film'],
  ['Thriller', 'thriller'],
  ['Western', 'western'],
]);

function findAdjective({ tones, genres, acclaim }) {
  const [strongest] = TONES.filter(
    (tone) => tones?.[tone] >= MIN_STRONG_TONE && tone !== IMPLIED_TONES[genres[0]],
  ).sort((a, b) => tones[b] - tones[a]);
  if (strongest) return TONE_ADJECTIVES[strongest];
  return acclaim >= MIN_MUCH_LOVED_ACCLAIM ? 'much-loved' : null;
}

function getNoun({ genres: [genre] }) {
  return genre ? (GENRE_NOUNS.get(genre) ?? `${genre.toLowerCase()} film`) : 'film';
}

function getCredit({ cast: [lead], director, year }) {
  if (lead) return `with ${lead}`;
  return director ? `by ${director}` : `from ${year}`;
}

/** Returns a phrase such as "A dark thriller with Jake Gyllenhaal". */
export function describeFilm(film) {
  const phrase = [findAdjective(film), getNoun(film), getCredit(film)].filter(Boolean).join(' ');
  return `${/^[aeiou]/.test(phrase) ? 'An' : 'A'} ${phrase}`;
}
