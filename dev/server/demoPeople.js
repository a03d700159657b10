import { createHash } from 'node:crypto';

const TASTES = [
  { likes: ['Sci-Fi', 'Action', 'Adventure'], dislikes: ['Romance', 'Musical'] },
  { likes: ['Romance', 'Musical', 'Comedy'], dislikes: ['Horror', 'War', 'Action'] },
  { likes: ['Crime', 'Thriller', 'Drama'], dislikes: ['Family', 'Fantasy', 'Musical'] },
  { likes: ['Animation', 'Family', 'Fantasy'], dislikes: ['Crime', 'Horror'] },
  { likes: ['Horror', 'Mystery', 'Thriller'], dislikes: ['Romance', 'Animation'] },
  { likes: ['Drama', 'History', 'Romance'], dislikes: ['Action', 'Sci-Fi'] },
  { likes: ['Comedy', 'Action', 'Sport'], dislikes: ['Drama', 'History'] },
  { likes: ['Fantasy', 'Adventure', 'Romance'], dislikes: ['Crime', 'Western'] },
];

const HANDLES = `noor theo june ravi mei omar ines kofi lena yuki mateo priya finn zara hugo amara
  jonas sofia idris freya nico leila otto wren dario hana milo esme tariq cleo anders bea`;

export const DEMO_PEOPLE = HANDLES.split(/\s+/).map((handle, index) => ({
  handle,
  ...TASTES[index % TASTES.length],
}));

/** Returns a number from 0 to 1 that is always the same for `parts`. */
function hashToFraction(...parts) {
  return createHash('sha256').update(parts.join(' ')).digest().readUInt32BE() / 2 ** 32;
}

export function hasSeenFilm(person, film) {
  return hashToFraction('seen', person.handle, film.id) < 0.4;
}

export function decideVerdict(person, film) {
  const countShared = (genres) => film.genres.filter((genre) => genres.includes(genre)).length;
  const loveChance = 0.6 + 0.25 * countShared(person.likes) - 0.35 * countShared(person.dislikes);
  // People with the same favourite genres mostly judge a film alike.
  const hasOwnOpinion = hashToFraction('opinion', person.handle, film.id) < 0.25;
  const seed = hasOwnOpinion ? person.handle : person.likes;
  return hashToFraction('verdict', seed, film.id) < loveChance ? 'love' : 'hate';
}
