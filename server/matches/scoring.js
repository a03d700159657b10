import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { calculateScore, isMatchScore, MAX_KEPT_MATCHES } from '../../rules/matches.js';
import { selectTop } from '../taste/selectTop.js';
import { getOppositeCode } from '../taste/verdictCodes.js';

// About a millisecond of work, which is as long as a live vote waits for a scan.
const PROFILES_PER_CHUNK = 2500;

/** Returns a function that scores another profile against `profile`. */
export function createScorer(tasteIndex, profile) {
  const hasCode = new Uint8Array(tasteIndex.codeCount);
  for (const code of profile.verdictCodes) hasCode[code] = 1;

  return function scoreProfile({ userId, verdictCodes }) {
    let agreementCount = 0;
    let clashCount = 0;
    for (let index = 0; index < verdictCodes.length; index += 1) {
      // A film imported during a scan has codes past the end of `hasCode`.
      agreementCount += hasCode[verdictCodes[index]] ?? 0;
      clashCount += hasCode[getOppositeCode(verdictCodes[index])] ?? 0;
    }
    const overlap = agreementCount + clashCount;
    return { otherId: userId, score: calculateScore({ agreementCount, overlap }), overlap };
  };
}

function compareMatches(a, b) {
  return b.score - a.score || b.overlap - a.overlap || Number(b.otherId) - Number(a.otherId);
}

/** Scores `profile` against everyone, and returns the best `{ otherId, score, overlap }`. */
export async function findBestMatches(tasteIndex, profile, blockedIds) {
  if (!profile.isActive) return [];
  const scoreProfile = createScorer(tasteIndex, profile);
  const excludedIds = new Set([profile.userId, ...blockedIds]);
  let matches = [];
  for (let start = 0; start < tasteIndex.profiles.length; start += PROFILES_PER_CHUNK) {
    for (const other of tasteIndex.profiles.slice(start, start + PROFILES_PER_CHUNK)) {
      const pair = scoreProfile(other);
      if (isMatchScore(pair.score) && other.isActive && !excludedIds.has(other.userId)) {
        matches.push(pair);
      }
    }
    matches = selectTop(matches, MAX_KEPT_MATCHES, compareMatches);
    await yieldToEventLoop();
  }
  return matches;
}
