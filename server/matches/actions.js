import { AppError } from '../../rules/errors.js';
import { isMatchScore, roundScore } from '../../rules/matches.js';
import { buildPage } from '../http/pagination.js';
import { getProfile } from '../people/actions.js';
import { getPlan } from '../people/plans.js';
import { listRelations } from '../people/queries.js';
import { getInsights } from './insights.js';
import { countVerdicts, listMatches } from './queries.js';
import { compareProfiles } from './scoring.js';
import { suggestFilms } from './watchTogether.js';

const WITHHELD_COMPARISON = { score: null, overlap: null, isMatch: false, insights: null };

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

async function comparePair({ db, clock, taste, rescorer }, viewerId, otherId) {
  // The score below is current, and both Matches lists must show the same one.
  await rescorer.rescoreIfStale(viewerId);
  await rescorer.rescoreIfStale(otherId);
  const tasteIndex = await taste.getCurrentIndex(db);
  const profiles = [viewerId, otherId].map((userId) => tasteIndex.getProfile(userId));
  const { score, overlap } = compareProfiles(...profiles);

  const { tier } = await getPlan(db, viewerId, clock.now());
  return {
    score: roundScore(score),
    overlap,
    isMatch: isMatchScore(score),
    insights: tier === 'premium' ? await getInsights(db, tasteIndex, viewerId, otherId) : null,
  };
}

/** Returns the page of the viewer and one of their contacts, at any score. */
export async function getPairPage(context, viewerId, otherId) {
  const user = await getProfile(context.db, viewerId, otherId, context.clock.now());
  const relations = await listRelations(context.db, viewerId, otherId);
  if (relations.length === 0) throw new AppError('not_found', "You two aren't a match right now.");

  // Anyone can join a public Tribe, and one swipe's effect on a score shows the other's verdict.
  const isOnlyTribeMate = relations.every((relation) => relation === 'tribe');
  return {
    user,
    ...(isOnlyTribeMate ? WITHHELD_COMPARISON : await comparePair(context, viewerId, otherId)),
    watchTogether: await suggestFilms(context, viewerId, otherId, relations),
  };
}
