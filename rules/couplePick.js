/** A missing vote counts as a skip. */
function getPickReason(partners, pick) {
  if (pick === null) return null;
  const verdicts = partners.map(({ votes }) => votes[pick]);
  if (verdicts.every((verdict) => verdict === 'love')) return 'loveAndLove';
  return verdicts.includes('hate') ? 'loveAndHate' : 'loveAndSkip';
}

/** The percentage of `partner`'s loves that `other` also loved, or null without any loves. */
function computeTasteScore(partner, other) {
  const lovedIds = Object.keys(partner.votes).filter((id) => partner.votes[id] === 'love');
  if (lovedIds.length === 0) return null;
  const sharedIds = lovedIds.filter((id) => other.votes[id] === 'love');
  return Math.round((100 * sharedIds.length) / lovedIds.length);
}

function chooseWinnerId(partners, pick, tasteScores) {
  if (pick === null) return null;
  const lovers = partners.filter(({ votes }) => votes[pick] === 'love');
  if (lovers.length === 1) return lovers[0].id;
  const [first, second] = partners;
  if (tasteScores[first.id] === tasteScores[second.id]) return null;
  return tasteScores[first.id] > tasteScores[second.id] ? first.id : second.id;
}

/**
 * Returns `{ pickReason, tasteScores, winnerId }` for two partners and the film id `pick`.
 * `winnerId` is null for a draw and without a pick.
 */
export function assessCouplePick(partners, pick) {
  const [first, second] = partners;
  const tasteScores = {
    [first.id]: computeTasteScore(first, second),
    [second.id]: computeTasteScore(second, first),
  };
  return {
    pickReason: getPickReason(partners, pick),
    tasteScores,
    winnerId: chooseWinnerId(partners, pick, tasteScores),
  };
}
