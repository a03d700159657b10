import { AppError } from '../../rules/errors.js';
import { isMatchScore, roundScore } from '../../rules/matches.js';
import { buildPage } from '../http/pagination.js';
import { getProfile } from '../people/actions.js';
import { getPlan } from '../people/plans.js';
import { listRelations } from '../people/queries.js';
import { getInsights } from './insights.js';
import { countVerdicts, listMatches } from './queries.js';
import { compareWithEveryone } from './scoring.js';
import { suggestFilms } from './watchTogether.js';

export async function getMatchesPage({ db, rescorer }, userId, { cursor, limit }) {
  // A rescoring between two pages would move matches across the cursor.
  if (!cursor) await rescorer.rescoreIfStale(userId);
  const rows = await listMatches(db, userId, { after: cursor, limit: limit + 1 });
  const page = buildPage(rows, limit, ({ score, overlap, user }) => [score, overlap, user.id]);
  return {
    items: page.items.map((match) => ({ ...match, score: roundScore(match.score) })),
    nextCursor: page.nextCursor,
    verdictCount: await countVerdicts(db, userId),
  };
}

/** Returns the page of the viewer and one of their contacts, at any score. */
export async function getPairPage({ db, clock, taste, rescorer }, viewerId, otherId) {
  const user = await getProfile(db, viewerId, otherId, clock.now());
  const relations = await listRelations(db, viewerId, otherId);
  if (relations.length === 0) throw new AppError('not_found', "You two aren't a match right now.");

  // The score below is current, and both Matches lists must show the same one.
  await rescorer.rescoreIfStale(viewerId);
  await rescorer.rescoreIfStale(otherId);
  const tasteIndex = await taste.getCurrentIndex(db);
  const comparison = await compareWithEveryone(tasteIndex, tasteIndex.getProfile(viewerId));
  const { score, overlap } = comparison.getPair(otherId);

  const { tier } = await getPlan(db, viewerId, clock.now());
  return {
    user,
    score: roundScore(score),
    overlap,
    isMatch: isMatchScore(score),
    watchTogether: await suggestFilms(db, tasteIndex, viewerId, otherId),
    insights: tier === 'premium' ? await getInsights(db, tasteIndex, viewerId, otherId) : null,
  };
}
