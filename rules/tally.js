/**
 * Returns `{ filmId, loves, hates, isLovedByAll }` for each film, in deck order.
 *
 * @param {import('./sessions.js').VotedSession} session
 */
export function countVerdictsByFilm({ filmIds, participants }) {
  return filmIds.map((filmId) => {
    const loves = participants.filter(({ votes }) => votes[filmId] === 'love').length;
    const hates = participants.filter(({ votes }) => votes[filmId] === 'hate').length;
    const isLovedByAll =
      loves >= 2 &&
      hates === 0 &&
      participants.every(({ dropped, votes }) => dropped || votes[filmId] === 'love');
    return { filmId, loves, hates, isLovedByAll };
  });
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
