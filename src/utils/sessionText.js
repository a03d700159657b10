import { DECK_SIZE } from '../../rules/decks.js';
import { formatCount, formatHandle, formatRuntime } from './format';

const NUMBER_WORDS = { 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight' };

/** Returns "@a", "@a and @b" or "@a, @b and @c". Past `limit` names it counts the rest. */
export function formatNames(users, limit = users.length) {
  const names = users.slice(0, limit).map(formatHandle);
  if (users.length > limit) names.push(formatCount(users.length - limit, 'other'));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function listSetupLabels({ source, genre, maxRuntime, maxRating }) {
  const sourceLabels = {
    feed: 'Picked for your tastes',
    watchlists: 'From your watchlists',
    genre,
  };
  return [
    sourceLabels[source],
    maxRuntime && `Up to ${formatRuntime(maxRuntime)}`,
    maxRating && `Rated up to ${maxRating}`,
  ].filter(Boolean);
}

/** Says how the deck differs from what was asked for, or returns an empty string. */
export function describeDeck({ source, filmIds, toppedUpCount }) {
  const origin = source === 'genre' ? 'other genres' : 'outside your watchlists';
  return [
    filmIds.length < DECK_SIZE &&
      `Only ${formatCount(filmIds.length, 'film fits', 'films fit')} your limits.`,
    toppedUpCount > 0 &&
      `${formatCount(toppedUpCount, 'film comes', 'films come')} from ${origin}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeLoves(loveCount, participantCount) {
  if (loveCount < participantCount) return `${loveCount} of ${participantCount} loved it`;
  return loveCount === 2 ? 'You both loved it' : `All ${NUMBER_WORDS[loveCount]} of you loved it`;
}

export function describeCouplePick({ pick, pickReason, votes }, me, partner) {
  if (pickReason === 'loveAndLove') return 'You both loved it.';
  const phrases = { love: 'loved it', hate: 'hated it', skip: 'skipped it' };
  const describeVote = (user) => phrases[votes[user.id][pick]] ?? 'didn’t vote on it';
  return (
    'No film won you both, so this is the smallest clash: ' +
    `you ${describeVote(me)} and ${formatHandle(partner)} ${describeVote(partner)}.`
  );
}

export function describeTasteWinner({ winnerId }, partner) {
  if (winnerId === null) return 'It’s a draw';
  return `${winnerId === partner.id ? `${formatHandle(partner)}’s` : 'Your'} taste wins tonight`;
}
