import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isDivisiveCard, OPENING_FILM_COUNT } from '../../rules/feed.js';
import { fitModel } from '../taste/model.js';
import { LOVE_MODEL, SEEN_MODEL } from '../taste/modelDefinitions.js';
import { selectDirectorFilms, selectDivisiveFilms, selectPersonalFilms } from './rankings.js';

const DIRECTOR_CARD_INTERVAL = 4;

/** Yields between its steps, because live votes share this thread. */
async function buildRankings(tasteIndex, swiper, films, count) {
  await yieldToEventLoop();
  const predictLove = fitModel(tasteIndex, swiper, LOVE_MODEL);
  await yieldToEventLoop();
  const predictSeen = fitModel(tasteIndex, swiper, SEEN_MODEL);
  await yieldToEventLoop();
  const taste = { tasteIndex, swiper, predictLove, predictSeen };
  const personal = selectPersonalFilms(taste, films, count);
  await yieldToEventLoop();
  return {
    personal,
    director: [...selectDirectorFilms(taste, films, count), ...personal],
    divisive: selectDivisiveFilms(taste, films, count),
  };
}

function getRankingName(cardNumber, verdictCount) {
  if (isDivisiveCard(cardNumber, verdictCount)) return 'divisive';
  return cardNumber % DIRECTOR_CARD_INTERVAL === 0 ? 'director' : 'personal';
}

/**
 * Returns the next `limit` of `films`: the opening films, and then three rankings in a fixed
 * pattern. `dealtCount` continues that pattern from the page before.
 */
export async function selectUnswipedFilms(tasteIndex, swiper, films, { dealtCount, limit }) {
  const openingFilms = tasteIndex.films.slice(0, OPENING_FILM_COUNT);
  const selected = openingFilms.filter((film) => films.includes(film)).slice(0, limit);

  const rankings = await buildRankings(tasteIndex, swiper, films, limit);
  const verdictCount = tasteIndex.getProfile(swiper.id).verdictCodes.length;
  while (selected.length < Math.min(limit, films.length)) {
    const ranking = rankings[getRankingName(dealtCount + selected.length + 1, verdictCount)];
    selected.push(ranking.find((film) => !selected.includes(film)));
  }
  return selected;
}
