import { isLoveOrHate } from '../../rules/swipes.js';
import { listFilmsByIds } from '../films/queries.js';
import { listSwipers } from '../taste/queries.js';
import { encodeFeedCursor } from './cursor.js';
import { selectFeedPage } from './feedOrder.js';

export async function getFeedPage({ db, taste }, userId, position, limit) {
  // Swipes are read first, so that the index has every film that they name.
  const [swiper] = await listSwipers(db, [userId]);
  const tasteIndex = await taste.getCurrentIndex(db);
  const { films, nextPosition } = selectFeedPage(tasteIndex, swiper, position, limit);

  const filmIds = films.map((film) => film.id);
  const items = (await listFilmsByIds(db, filmIds)).map((film) => {
    const swipe = swiper.swipes.get(film.id);
    return { ...film, myVerdict: isLoveOrHate(swipe) ? swipe : null };
  });
  return { items, nextCursor: encodeFeedCursor(nextPosition) };
}
