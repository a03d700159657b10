/**
 * Returns `{ filmId, loves, hates, isLovedByAll }` for each film, in deck order.
 *
 * @param {import('./sessions.js').VotedSession} session
 */
export function countVerdictsByFilm({ filmIds, participants }) {
  return filmIds.map((filmId) => {
    let loves = 0;
    let hates = 0;
    for (const { votes } of participants) {
      const verdict = votes[filmId];
      if (verdict === 'love') loves += 1;
      if (verdict === 'hate') hates += 1;
    }
    const isLovedByAll =
      loves >= 2 &&
      hates === 0 &&
      participants.every(({ dropped, votes }) => dropped || votes[filmId] === 'love');
    return { filmId, loves, hates, isLovedByAll };
  });
}

/** Returns the `filmCounts` with a love, by most loves and then fewest hates. Ties keep their order. */
export function rankByVerdicts(filmCounts) {
  return filmCounts
    .filter(({ loves }) => loves > 0)
    .sort((a, b) => b.loves - a.loves || a.hates - b.hates);
}

export function isClash({ loves, hates }) {
  return loves > 0 && hates > 0;
}

function isAgreement(counts) {
  return !isClash(counts) && counts.loves + counts.hates >= 2;
}

/** `filmCounts` is the result of countVerdictsByFilm(). */
export function computeTally(filmCounts) {
  return {
    agreements: filmCounts.filter(isAgreement).length,
    clashes: filmCounts.filter(isClash).length,
  };
}
