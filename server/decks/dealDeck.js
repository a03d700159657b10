import { composeDeck } from '../../rules/deckComposition.js';
import { listSwipers } from '../taste/queries.js';
import { buildCandidates, loadDeckHistory } from './candidates.js';
import { chooseDeck } from './chooseDeck.js';

/** @typedef {{ userIds: string[] } & import('../../rules/decks.js').DeckSettings} DeckRequest */

async function loadCandidates(db, { taste, clock }, request) {
  // The index is read last, so that it has every film that the swipes name.
  const members = await listSwipers(db, request.userIds);
  const history = await loadDeckHistory(db, request.userIds, clock.now());
  const tasteIndex = await taste.getCurrentIndex(db);
  const candidates = buildCandidates(tasteIndex.films, members, history);
  return { tasteIndex, members, candidates };
}

/**
 * Deals the films that suit all of `request.userIds` best. Every query runs on `db`, so it can be
 * called inside a transaction.
 *
 * @param {DeckRequest} request
 * @returns {Promise<{ filmIds: string[], toppedUpCount: number }>} As composeDeck() does.
 */
export async function dealDeck(db, context, request) {
  const { tasteIndex, members, candidates } = await loadCandidates(db, context, request);
  return chooseDeck(tasteIndex, members, candidates, request);
}

/**
 * Returns the `{ filmCount, toppedUpCount }` of the deck that dealDeck() would deal now, without the
 * cost of ranking.
 *
 * @param {DeckRequest} request
 */
export async function previewDeck(db, context, request) {
  const { candidates } = await loadCandidates(db, context, request);
  const { filmIds, toppedUpCount } = composeDeck(candidates, request);
  return { filmCount: filmIds.length, toppedUpCount };
}
