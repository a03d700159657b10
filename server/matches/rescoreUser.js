import { isDeepStrictEqual } from 'node:util';
import { isMatchScore } from '../../rules/matches.js';
import { notifyUsers } from '../realtime/userEvents.js';
import {
  deleteMatches,
  deleteRescoringRequests,
  listBlockedIds,
  listStoredMatches,
  saveScoredChangeCount,
  upsertMatches,
} from './rescoringQueries.js';
import { compareWithEveryone } from './scoring.js';

function indexByOtherId(matches) {
  return new Map(matches.map((match) => [match.otherId, match]));
}

/** Returns the user's best matches, and the pairs that others keep and that still match. */
async function calculateMatches(tasteIndex, profile, storedMatches, blockedIds) {
  const comparison = await compareWithEveryone(tasteIndex, profile);
  const keptByOthers = [...storedMatches.values()]
    .filter((match) => match.isKeptByOther)
    .map((match) => comparison.getPair(match.otherId))
    .filter((pair) => isMatchScore(pair.score));
  const best = profile.isActive ? comparison.listBestMatches(blockedIds) : [];
  const bestIds = new Set(best.map((pair) => pair.otherId));

  return indexByOtherId(
    [...keptByOthers, ...best].map(({ otherId, score, overlap }) => ({
      otherId,
      score,
      overlap,
      isKeptByUser: bestIds.has(otherId),
      isKeptByOther: storedMatches.get(otherId)?.isKeptByOther ?? false,
    })),
  );
}

async function saveDifferences(db, userId, storedMatches, matches) {
  const lostIds = [...storedMatches.keys()].filter((otherId) => !matches.has(otherId));
  const gainedIds = [...matches.keys()].filter((otherId) => !storedMatches.has(otherId));
  const changedMatches = [...matches.values()].filter(
    (match) => !isDeepStrictEqual(match, storedMatches.get(match.otherId)),
  );
  if (lostIds.length > 0) await deleteMatches(db, userId, lostIds);
  if (changedMatches.length > 0) await upsertMatches(db, userId, changedMatches);
  if (gainedIds.length > 0) {
    await notifyUsers(db, [userId, ...gainedIds], { type: 'matchesChanged' });
  }
}

/** Updates every match of one user. The transaction of `db` must hold lockMatches(). */
export async function rescoreUser(db, { taste }, userId) {
  // Requests go before the index is read, so that one which arrives later stays queued.
  await deleteRescoringRequests(db, userId);
  const storedMatches = indexByOtherId(await listStoredMatches(db, userId));
  const blockedIds = await listBlockedIds(db, userId);
  const tasteIndex = await taste.getCurrentIndex(db);
  const profile = tasteIndex.getProfile(userId);

  const matches = await calculateMatches(tasteIndex, profile, storedMatches, blockedIds);
  await saveDifferences(db, userId, storedMatches, matches);
  await saveScoredChangeCount(db, userId, profile.changeCount);
}
