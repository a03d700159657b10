import { DECK_SIZE } from '../../rules/decks.js';
import { formatCount, formatUserName, formatRuntime } from './format';

const NUMBER_WORDS = { 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight' };

/** Returns "@a", "@a and @b" or "@a, @b and @c". Past `limit` names it counts the rest. */
export function formatNames(users, limit = users.length) {
  const names = users.slice(0, limit).map(formatUserName);
  if (users.length > limit) names.push(formatCount(users.length - limit, 'other'));
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

export function listSetupLabels({ source, genre, maxRuntime, maxRating, rewatches }) {
  const sourceLabels = {
    feed: 'Picked for your tastes',
    watchlists: 'From your watchlists',
    genre,
  };
  return [
    sourceLabels[source],
    rewatches ? 'Rewatches too' : 'New to us',
    maxRuntime && `Up to ${formatRuntime(maxRuntime)}`,
    maxRating && `Rated up to ${maxRating}`,
  ].filter(Boolean);
}

/** Says how the deck will differ from what was asked for, or returns an empty string. */
export function describeDeckPreview({ source }, { filmCount, toppedUpCount }) {
  if (filmCount === 0) return 'No films are left that fit these limits.';
  const origin = source === 'genre' ? 'other genres' : 'outside your watchlists';
  return [
    filmCount < DECK_SIZE &&
      `Only ${formatCount(filmCount, 'film fits', 'films fit')} these limits.`,
    toppedUpCount > 0 && `${formatCount(toppedUpCount, 'film')} will come from ${origin}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Returns the mark of the card at `index` if it is from outside the source. Those come last. */
export function getTopUpNote({ source, films, toppedUpCount }, index) {
  if (index < films.length - toppedUpCount) return undefined;
  return source === 'genre' ? 'From another genre' : 'Not on your watchlists';
}

export function describeLoves(loveCount, participantCount) {
  if (loveCount < participantCount) return `${loveCount} of ${participantCount} loved it`;
  return loveCount === 2 ? 'You both loved it' : `All ${NUMBER_WORDS[loveCount]} of you loved it`;
}

export function describeCouplePick({ pick, pickReason, votes, loved, closestCalls }, me, partner) {
  if (pickReason === 'loveAndLove') return 'You both loved it.';
  const phrases = { love: 'loved it', hate: 'hated it', skip: 'skipped it' };
  const describeVote = (user) => phrases[votes[user.id][pick]] ?? 'didn’t vote on it';
  const verdicts = `${describeVote(me)} and ${formatUserName(partner)} ${describeVote(partner)}.`;
  const isBestRanked = pick === (loved[0] ?? closestCalls[0] ?? pick);
  return isBestRanked
    ? `No film won you both, so this is the smallest clash: you ${verdicts}`
    : `You ${verdicts}`;
}

export function describeTasteWinner({ winnerId }, partner) {
  if (winnerId === null) return 'It’s a draw';
  return `${winnerId === partner.id ? `${formatUserName(partner)}’s` : 'Your'} taste wins tonight`;
}
