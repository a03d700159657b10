import { dealDeckToGroup, loadGroupTaste } from '../decks/dealDeck.js';
import { listFilmsByIds } from '../films/queries.js';
import { listActiveDeckFilmIds } from './queries.js';

const SUGGESTION_COUNT = 3;
const MIN_WELL_KNOWN_FAME = 4;

/** Reads only the viewer's own swipes, because the other's verdicts and watchlist are private. */
function explainSuggestion(film, viewer, other) {
  const mySwipe = viewer.swipes.get(film.id);
  if (mySwipe === 'love') return 'A love of yours to share';
  if (mySwipe === 'hate') return 'Worth a second chance';

  const pair = [viewer, other];
  if (pair.every(({ prediction }) => prediction.isLovedByNeighbours(film))) {
    return 'Loved by people with your taste';
  }
  const sharedGenre = film.genres.find((genre) =>
    pair.every(({ genres }) => genres.includes(genre)),
  );
  if (sharedGenre) return `You both like ${sharedGenre}`;
  return film.fame >= MIN_WELL_KNOWN_FAME ? 'A film everyone talks about' : 'Something different';
}

/** Returns `{ film, reason }` for the first films of the deck that the two would be dealt. */
export async function suggestFilms(db, tasteIndex, viewerId, otherId) {
  const group = await loadGroupTaste(db, tasteIndex, [viewerId, otherId]);
  const viewer = group.members.find((member) => member.id === viewerId);
  const other = group.members.find((member) => member.id === otherId);
  // A known love ranks first, which would reveal a vote in a session that is still running.
  const excludedFilmIds = await listActiveDeckFilmIds(db, viewerId, otherId);
  const { filmIds } = await dealDeckToGroup(db, group, { source: 'feed', excludedFilmIds });
  const films = await listFilmsByIds(db, filmIds.slice(0, SUGGESTION_COUNT));
  return films.map((film) => ({
    film,
    reason: explainSuggestion(tasteIndex.getFilmById(film.id), viewer, other),
  }));
}
