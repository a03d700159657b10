import { selectTop } from './selectTop.js';
import { getOppositeCode, getOrdinal } from './verdictCodes.js';

const NEIGHBOUR_COUNT = 200;
// Bounds the cost of a prediction, whatever the number of users.
const MAX_SAMPLE_SIZE = 4000;
// Imagined agreements, and as many clashes, so that one shared film is not a perfect agreement.
const AGREEMENT_PRIOR_COUNT = 2;

function sampleEvenly(profiles) {
  if (profiles.length <= MAX_SAMPLE_SIZE) return profiles;
  const step = profiles.length / MAX_SAMPLE_SIZE;
  return Array.from({ length: MAX_SAMPLE_SIZE }, (_, index) => profiles[Math.floor(index * step)]);
}

/** Returns, by verdict code, how rarely each of the profile's films is judged. Others are 0. */
function buildRarities(tasteIndex, profile) {
  const rarities = new Float32Array(tasteIndex.codeCount);
  for (const code of profile.verdictCodes) {
    const verdictCount = tasteIndex.countVerdicts(getOrdinal(code));
    rarities[code] = Math.log(1 + tasteIndex.profiles.length / verdictCount);
  }
  return rarities;
}

/** Two people are alike if they have judged the same films, rare ones above all, and agree. */
function calculateSimilarity(rarities, { verdictCodes }) {
  let sharedRarity = 0;
  let agreementCount = 0;
  let clashCount = 0;
  for (let index = 0; index < verdictCodes.length; index += 1) {
    const agreementRarity = rarities[verdictCodes[index]];
    const clashRarity = rarities[getOppositeCode(verdictCodes[index])];
    sharedRarity += agreementRarity + clashRarity;
    agreementCount += Number(agreementRarity > 0);
    clashCount += Number(clashRarity > 0);
  }
  if (sharedRarity === 0) return 0;
  const agreementShare =
    (agreementCount + AGREEMENT_PRIOR_COUNT) /
    (agreementCount + clashCount + 2 * AGREEMENT_PRIOR_COUNT);
  return (sharedRarity * agreementShare) ** 2 / verdictCodes.length;
}

/** Returns the people most like `profile` as `{ profile, weight }`. The weights average 1. */
export function findNeighbours(tasteIndex, profile) {
  const rarities = buildRarities(tasteIndex, profile);
  const candidates = sampleEvenly(tasteIndex.profiles)
    .filter((other) => other.isActive && other.userId !== profile.userId)
    .map((other) => ({ other, similarity: calculateSimilarity(rarities, other) }))
    .filter(({ similarity }) => similarity > 0);
  const nearest = selectTop(candidates, NEIGHBOUR_COUNT, (a, b) => b.similarity - a.similarity);
  const totalSimilarity = nearest.reduce((total, { similarity }) => total + similarity, 0);
  return nearest.map(({ other, similarity }) => ({
    profile: other,
    weight: (similarity * nearest.length) / totalSimilarity,
  }));
}
