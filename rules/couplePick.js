// In order of preference. A missing vote counts as a skip.
const PICK_GROUPS = [
  { reason: 'loveAndLove', includes: ({ loves }) => loves === 2 },
  { reason: 'loveAndSkip', includes: ({ loves, hates }) => loves === 1 && hates === 0 },
  { reason: 'loveAndHate', includes: ({ loves, hates }) => loves === 1 && hates === 1 },
];

function choosePick(rankedFilmCounts) {
  for (const { reason, includes } of PICK_GROUPS) {
    const film = rankedFilmCounts.find(includes);
    if (film) return { pick: film.filmId, pickReason: reason };
  }
  return { pick: null, pickReason: null };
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
 * Returns `{ pick, pickReason, tasteScores, winnerId }` for two partners. `winnerId` is null for a
 * draw and without a pick. `rankedFilmCounts` are the deck's verdict counts, best-ranked first.
 */
export function computeCouplePick(partners, rankedFilmCounts) {
  const [first, second] = partners;
  const { pick, pickReason } = choosePick(rankedFilmCounts);
  const tasteScores = {
    [first.id]: computeTasteScore(first, second),
    [second.id]: computeTasteScore(second, first),
  };
  return { pick, pickReason, tasteScores, winnerId: chooseWinnerId(partners, pick, tasteScores) };
}
