import { selectTop } from './selectTop.js';
import { getOppositeCode, getOrdinal } from './verdictCodes.js';

const NEIGHBOUR_COUNT = 200;
// Bounds the cost of a prediction, whatever the number of users.
const MAX_SAMPLE_SIZE = 2000;
// The pseudo-count of agreements, and of clashes, so that one shared film is no perfect agreement.
const AGREEMENT_PRIOR_COUNT = 2;

function sampleEvenly(profiles) {
  if (profiles.length <= MAX_SAMPLE_SIZE) return profiles;
  const step = profiles.length / MAX_SAMPLE_SIZE;
  return Array.from({ length: MAX_SAMPLE_SIZE }, (_, index) => profiles[Math.floor(index * step)]);
}

/**
 * Returns a function that measures how alike `profile` and another are: whether they have judged
 * the same films, rare ones above all, and agree on them.
 */
function createSimilarityMeasure(tasteIndex, profile) {
  const hasCode = new Uint8Array(tasteIndex.codeCount);
  const rarities = new Float64Array(tasteIndex.ordinalCount);
  for (const code of profile.verdictCodes) {
    const ordinal = getOrdinal(code);
    hasCode[code] = 1;
    rarities[ordinal] = Math.log(
      1 + tasteIndex.profiles.length / tasteIndex.countVerdicts(ordinal),
    );
  }

  return function measureSimilarity({ verdictCodes }) {
    let sharedRarity = 0;
    let agreementCount = AGREEMENT_PRIOR_COUNT;
    let clashCount = AGREEMENT_PRIOR_COUNT;
    for (let index = 0; index < verdictCodes.length; index += 1) {
      const code = verdictCodes[index];
      sharedRarity += rarities[getOrdinal(code)];
      agreementCount += hasCode[code];
      clashCount += hasCode[getOppositeCode(code)];
    }
    if (sharedRarity === 0) return 0;
    const agreementShare = agreementCount / (agreementCount + clashCount);
    return (sharedRarity * agreementShare) ** 2 / verdictCodes.length;
  };
}

/** Returns the people most like `profile` as `{ profile, weight }`. The weights average 1. */
export function findNeighbours(tasteIndex, profile) {
  const measureSimilarity = createSimilarityMeasure(tasteIndex, profile);
  const candidates = sampleEvenly(tasteIndex.profiles)
    .filter((other) => other.isActive && other.userId !== profile.userId)
    .map((other) => ({ other, similarity: measureSimilarity(other) }))
    .filter(({ similarity }) => similarity > 0);
  const nearest = selectTop(candidates, NEIGHBOUR_COUNT, (a, b) => b.similarity - a.similarity);
  const totalSimilarity = nearest.reduce((total, { similarity }) => total + similarity, 0);
  return nearest.map(({ other, similarity }) => ({
    profile: other,
    weight: (similarity * nearest.length) / totalSimilarity,
  }));
}
