import { OPENING_FILM_COUNT } from '../../rules/feed.js';
import { selectTop } from '../taste/selectTop.js';

// People can match only on films that both have judged, so all feeds share these cards.
const WIDELY_JUDGED_INTERVAL = 3;

/**
 * Returns the next `limit` of `unseenFilms`: the opening films, and then two by taste for each one
 * that is widely judged. `dealtCount` continues that pattern from the page before.
 */
export function selectUnseenFilms(tasteIndex, prediction, unseenFilms, { dealtCount, limit }) {
  const compareByTaste = (a, b) => prediction.getLoveChance(b) - prediction.getLoveChance(a);
  const compareByVerdictCount = (a, b) =>
    tasteIndex.countVerdicts(b.ordinal) - tasteIndex.countVerdicts(a.ordinal) ||
    (b.fame ?? 0) - (a.fame ?? 0);
  const byTaste = selectTop(unseenFilms, limit, compareByTaste);
  const byVerdictCount = selectTop(unseenFilms, limit, compareByVerdictCount);

  const openingFilms = tasteIndex.films.slice(0, OPENING_FILM_COUNT);
  const selected = openingFilms.filter((film) => unseenFilms.includes(film)).slice(0, limit);
  while (selected.length < Math.min(limit, unseenFilms.length)) {
    const cardNumber = dealtCount + selected.length + 1;
    const ranking = cardNumber % WIDELY_JUDGED_INTERVAL === 0 ? byVerdictCount : byTaste;
    selected.push(ranking.find((film) => !selected.includes(film)));
  }
  return selected;
}
