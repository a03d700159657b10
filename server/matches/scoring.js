import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { calculateScore, isMatchScore, MAX_KEPT_MATCHES } from '../../rules/matches.js';
import { selectTop } from '../taste/selectTop.js';
import { getOppositeCode, getOrdinal } from '../taste/verdictCodes.js';

// About a millisecond of counting. Live votes share this thread.
const INCREMENTS_PER_YIELD = 300_000;

function incrementCounts(counts, profileIndexes) {
  for (let position = 0; position < profileIndexes.length; position += 1) {
    counts[profileIndexes[position]] += 1;
  }
}

/** Returns everyone's agreements and clashes with `profile`, by index in `tasteIndex.profiles`. */
async function countSharedVerdicts(tasteIndex, profile) {
  const agreementCounts = new Int32Array(tasteIndex.profiles.length);
  const clashCounts = new Int32Array(tasteIndex.profiles.length);
  let incrementCount = 0;
  for (const code of profile.verdictCodes) {
    incrementCounts(agreementCounts, tasteIndex.listProfileIndexes(code));
    incrementCounts(clashCounts, tasteIndex.listProfileIndexes(getOppositeCode(code)));
    incrementCount += tasteIndex.countVerdicts(getOrdinal(code));
    if (incrementCount >= INCREMENTS_PER_YIELD) {
      incrementCount = 0;
      await yieldToEventLoop();
    }
  }
  return { agreementCounts, clashCounts };
}

/** Returns `{ score, overlap }` for two profiles. */
export function compareProfiles(profile, other) {
  const codes = new Set(profile.verdictCodes);
  const agreementCount = other.verdictCodes.filter((code) => codes.has(code)).length;
  const clashCount = other.verdictCodes.filter((code) => codes.has(getOppositeCode(code))).length;
  const overlap = agreementCount + clashCount;
  return { score: calculateScore(agreementCount, overlap), overlap };
}

/** Scores `profile` against every user. A pair is `{ otherId, score, overlap }`. */
export async function compareWithEveryone(tasteIndex, profile) {
  const { profiles } = tasteIndex;
  const { agreementCounts, clashCounts } = await countSharedVerdicts(tasteIndex, profile);
  const getOverlap = (index) => agreementCounts[index] + clashCounts[index];
  const getScore = (index) => calculateScore(agreementCounts[index], getOverlap(index));

  // The newer account wins a tie, as in the Matches list.
  function compareMatches(a, b) {
    return (
      getScore(b) - getScore(a) ||
      getOverlap(b) - getOverlap(a) ||
      Number(profiles[b].userId) - Number(profiles[a].userId)
    );
  }

  function getPair(otherId) {
    const index = tasteIndex.getProfileIndex(otherId);
    const isCounted = index !== undefined && index < agreementCounts.length;
    if (!isCounted) return { otherId, score: null, overlap: 0 };
    return { otherId, score: getScore(index), overlap: getOverlap(index) };
  }

  function listBestMatches(blockedIds) {
    const excluded = new Set(
      [profile.userId, ...blockedIds].map((id) => tasteIndex.getProfileIndex(id)),
    );
    const matchIndexes = [];
    for (let index = 0; index < agreementCounts.length; index += 1) {
      if (isMatchScore(getScore(index)) && !excluded.has(index)) {
        matchIndexes.push(index);
      }
    }
    const bestIndexes = selectTop(matchIndexes, MAX_KEPT_MATCHES, compareMatches);
    return bestIndexes.map((index) => getPair(profiles[index].userId));
  }

  return { getPair, listBestMatches };
}
