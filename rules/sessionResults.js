import { assessCouplePick } from './couplePick.js';
import { isLoveOrHate } from './swipes.js';
import { countVerdictsByFilm, isClash, rankByVerdicts } from './tally.js';

export const CLOSEST_CALL_COUNT = 3;

/**
 * @typedef {object} FilmStanding
 * @property {number} savedCount How many participants have the film on their watchlist.
 * @property {number} loveShare Loves as a share of all its loves and hates in the app, 0 to 1.
 */

const getFilmId = (counts) => counts.filmId;

/** Returns the films that someone loved, best first. Sorting is stable, so deck order breaks ties. */
function rankFilms(filmCounts, standings, preferredFilmId) {
  const byStanding = [...filmCounts].sort((a, b) => {
    const [first, second] = [standings.get(a.filmId), standings.get(b.filmId)];
    return second.savedCount - first.savedCount || second.loveShare - first.loveShare;
  });
  return rankByVerdicts(byStanding).sort(
    (a, b) => Number(b.filmId === preferredFilmId) - Number(a.filmId === preferredFilmId),
  );
}

/** The most evenly split first, then the one with more verdicts. */
function listClashes(filmCounts) {
  const getEvenness = ({ loves, hates }) => Math.min(loves, hates) / Math.max(loves, hates);
  const countVerdicts = ({ loves, hates }) => loves + hates;
  return filmCounts
    .filter(isClash)
    .sort((a, b) => getEvenness(b) - getEvenness(a) || countVerdicts(b) - countVerdicts(a));
}

function computeAgreement(filmIds, first, second) {
  const judgedIds = filmIds.filter(
    (id) => isLoveOrHate(first.votes[id]) && isLoveOrHate(second.votes[id]),
  );
  if (judgedIds.length === 0) return null;
  const agreedIds = judgedIds.filter((id) => first.votes[id] === second.votes[id]);
  return Math.round((100 * agreedIds.length) / judgedIds.length);
}

function listPairs({ filmIds, participants }) {
  return participants.flatMap((first, index) =>
    participants.slice(index + 1).map((second) => ({
      userA: first.id,
      userB: second.id,
      agreement: computeAgreement(filmIds, first, second),
    })),
  );
}

/** True if `filmId` can be the pick. */
export function isLovedByAnyone({ participants }, filmId) {
  return participants.some(({ votes }) => votes[filmId] === 'love');
}

/** Returns `results` with the film id `pick`, and with what follows from it for a couple. */
export function applyPick(session, results, pick) {
  const coupleFields = session.kind === 'couple' && assessCouplePick(session.participants, pick);
  return { ...results, pick, ...coupleFields };
}

/** Returns the `results` of a friends session with `newId` in place of `oldId`. */
export function replaceUserInResults(results, oldId, newId) {
  const replaceId = (id) => (id === oldId ? newId : id);
  const pairs = results.pairs.map((pair) => ({
    ...pair,
    userA: replaceId(pair.userA),
    userB: replaceId(pair.userB),
  }));
  return { ...results, pairs };
}

/**
 * Returns the `results` of a finished session.
 *
 * @param {import('./sessions.js').VotedSession & { kind: string }} session
 * @param {Map<string, FilmStanding>} standings By film id, for the whole deck.
 * @param {string} [preferredFilmId] The film from whose notice the host ended the session.
 */
export function computeResults(session, standings, preferredFilmId) {
  const filmCounts = countVerdictsByFilm(session);
  const ranked = rankFilms(filmCounts, standings, preferredFilmId);
  const loved = ranked.filter((counts) => counts.isLovedByAll).map(getFilmId);
  const closestCalls = loved.length > 0 ? [] : ranked.slice(0, CLOSEST_CALL_COUNT).map(getFilmId);
  const clashes = listClashes(filmCounts).map(getFilmId);
  const bestFilmId = loved[0] ?? closestCalls[0] ?? null;
  const pick = isLovedByAnyone(session, preferredFilmId) ? preferredFilmId : bestFilmId;
  return applyPick(session, { loved, closestCalls, clashes, pairs: listPairs(session) }, pick);
}
