import { EMPTY_FILM_STATE } from '../../rules/filmState.js';
import { isLoveOrHate } from '../../rules/swipes.js';
import { listFilmsByIds } from '../films/queries.js';
import { listFilmStates } from '../swipes/listQueries.js';
import { listSwipers } from '../taste/queries.js';
import { encodeFeedCursor } from './cursor.js';
import { selectFeedPage } from './feedOrder.js';

function buildFeedItem(film, { myVerdict, isSaved, isSeen, revision = null } = EMPTY_FILM_STATE) {
  return {
    ...film,
    myVerdict: isLoveOrHate(myVerdict) ? myVerdict : null,
    isSaved,
    isSeen,
    revision,
  };
}

export async function getFeedPage({ db, taste }, userId, position, limit) {
  // Swipes are read first, so that the index has every film that they name.
  const [swiper] = await listSwipers(db, [userId]);
  const tasteIndex = await taste.getCurrentIndex(db);
  const { films, nextPosition } = await selectFeedPage(tasteIndex, swiper, position, limit);

  const filmIds = films.map((film) => film.id);
  const states = await listFilmStates(db, userId, filmIds);
  const items = (await listFilmsByIds(db, filmIds)).map((film) =>
    buildFeedItem(
      film,
      states.find((state) => state.filmId === film.id),
    ),
  );
  return { items, nextCursor: encodeFeedCursor(nextPosition) };
}
