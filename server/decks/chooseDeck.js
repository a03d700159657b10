import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { composeDeck } from '../../rules/deckComposition.js';
import { isEligible } from '../../rules/decks.js';
import { compareByScore, diversifyRanking } from '../taste/diversify.js';
import { fitModel } from '../taste/model.js';
import { CHOICE_MODEL, LOVE_MODEL } from '../taste/modelDefinitions.js';

// The power of the members' geometric mean love chance. A higher one makes hates rarer, but deals
// every group the same acclaimed dramas.
const LOVE_EXPONENT = 1.5;
// By fame. People have seen most famous films without saying so, and rarely pick an unknown one.
const NOVELTY_FACTORS = { 1: 0.9, 2: 1, 3: 1, 4: 0.6, 5: 0.3 };
// For a film that any of the members was dealt recently.
const RECENTLY_DEALT_FACTOR = 0.4;
// A sequel that is dealt only as a last resort must not push similar films down the ranking.
const UNFAMILIAR_SEQUEL_FACTOR = 0.01;
// A few milliseconds of work for a full room. Live votes share this thread.
const CANDIDATES_PER_YIELD = 1000;

async function fitMemberModels(tasteIndex, member) {
  await yieldToEventLoop();
  const predictLove = fitModel(tasteIndex, member, LOVE_MODEL);
  await yieldToEventLoop();
  const predictChoice = fitModel(tasteIndex, member, CHOICE_MODEL);
  return { member, predictLove, predictChoice };
}

/** Returns the candidate's `loveChance`, and the `score` that ranks it. */
function scoreCandidate(candidate, memberModels) {
  const { film } = candidate;
  const novelty = NOVELTY_FACTORS[film.fame] ?? 1;
  let loveChance = 1;
  let appeal = 0;
  for (const { member, predictLove, predictChoice } of memberModels) {
    const state = member.films.get(film.id);
    loveChance *= state?.isSeen && state.verdict === 'love' ? 1 : predictLove(film);
    // A swipe outside a session settles whether they have seen it, and isEligible() acts on that.
    const isSettled = state && !state.isVote;
    appeal += state?.isSaved ? 1 : predictChoice(film) * (isSettled ? 1 : novelty);
  }

  let score = loveChance ** (LOVE_EXPONENT / memberModels.length) * appeal;
  if (candidate.isRecentlyDealt) score *= RECENTLY_DEALT_FACTOR;
  if (candidate.isUnfamiliarSequel) score *= UNFAMILIAR_SEQUEL_FACTOR;
  return { loveChance, score };
}

/**
 * Ranks `candidates` for `members`, and returns composeDeck()'s choice among them.
 *
 * @param {import('../taste/queries.js').Swiper[]} members
 * @param {import('../../rules/decks.js').DeckSettings} settings
 */
export async function chooseDeck(tasteIndex, members, candidates, settings) {
  const memberModels = [];
  for (const member of members) memberModels.push(await fitMemberModels(tasteIndex, member));

  const eligible = candidates.filter((candidate) => isEligible(candidate, settings));
  for (const [index, candidate] of eligible.entries()) {
    if (index % CANDIDATES_PER_YIELD === 0) await yieldToEventLoop();
    Object.assign(candidate, scoreCandidate(candidate, memberModels));
  }
  await yieldToEventLoop();
  eligible.sort(compareByScore);
  await yieldToEventLoop();
  const ranking = diversifyRanking(eligible);
  await yieldToEventLoop();
  return composeDeck(ranking, settings);
}
