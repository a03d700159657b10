/** Everyone's feed opens with the same films, so that new users have films in common. */
export const OPENING_FILM_COUNT = 15;

const ESTABLISHED_VERDICT_COUNT = 60;

/**
 * Whether a card after the opening films comes from the order that all feeds share. People can match
 * only on films that both have judged, and sure loves would match everybody with everybody.
 *
 * @param {number} cardNumber Counts from 1.
 * @param {number} verdictCount The user's loves and hates.
 */
export function isDivisiveCard(cardNumber, verdictCount) {
  const interval = verdictCount < ESTABLISHED_VERDICT_COUNT ? 3 : 5;
  return cardNumber % interval === 0;
}
