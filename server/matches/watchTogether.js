import { isLoveOrHate } from '../../rules/swipes.js';
import { buildCandidates } from '../decks/candidates.js';
import { chooseDeck } from '../decks/chooseDeck.js';
import { listFilmsByIds } from '../films/queries.js';
import { compareByScore } from '../taste/diversify.js';
import { listSwipers } from '../taste/queries.js';
import { findReason } from '../taste/reasons.js';

const SUGGESTION_COUNT = 3;
// A deck opens with its safest films, and the very first are often just the most acclaimed.
const SHORTLIST_LENGTH = 8;

function isJudgedOrSeen(state) {
  return Boolean(state) && (state.isSeen || isLoveOrHate(state.verdict));
}

/**
 * Returns the entries of `other.films` that may influence the viewer's suggestions. A viewer can
 * change their own swipes and reload until they have inferred every input, so the rest never enters.
 */
function listDisclosedFilms(other, relations) {
  const entries = [...other.films].filter(([, state]) => isJudgedOrSeen(state));
  // The other has agreed to share decks with the viewer, and those follow the same verdicts.
  if (relations.includes('partner') || relations.includes('session')) {
    return entries.map(([filmId, { verdict, isVote, isSeen }]) => [
      filmId,
      { verdict, isVote, isSeen },
    ]);
  }
  // Anyone can become a match, so a love, a hate and "Seen it" must have the same effect.
  if (relations.includes('match')) {
    return entries.map(([filmId]) => [filmId, { verdict: null, isVote: false, isSeen: true }]);
  }
  return [];
}

/**
 * Returns `{ film, reason }` for the films that the viewer might watch with the other person.
 * @param {string[]} relations The result of listRelations().
 */
export async function suggestFilms({ db, taste }, viewerId, otherId, relations) {
  const swipers = await listSwipers(db, [viewerId, otherId]);
  const tasteIndex = await taste.getCurrentIndex(db);
  const viewer = swipers.find((swiper) => swiper.id === viewerId);
  const other = swipers.find((swiper) => swiper.id === otherId);
  const members = [viewer, { ...other, films: new Map(listDisclosedFilms(other, relations)) }];

  const candidates = buildCandidates(tasteIndex.films, members).filter(
    ({ film }) => !members.some((member) => isJudgedOrSeen(member.films.get(film.id))),
  );
  const { filmIds } = await chooseDeck(tasteIndex, members, candidates, { source: 'feed' });
  const shortlistedIds = filmIds.slice(0, SHORTLIST_LENGTH);
  const suggestedIds = candidates
    .filter(({ film }) => shortlistedIds.includes(film.id))
    .sort(compareByScore)
    .slice(0, SUGGESTION_COUNT)
    .map(({ film }) => film.id);
  const films = await listFilmsByIds(db, suggestedIds);
  return films.map((film) => ({
    film,
    reason: findReason(tasteIndex, viewer, tasteIndex.getFilmById(film.id)),
  }));
}
