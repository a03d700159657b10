import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { PERIOD_DAYS } from '../../rules/vault.js';
import { buildPage, buildSinglePage } from '../http/pagination.js';
import { getPlanLimits } from '../people/plans.js';
import { listTakesByIds } from '../takes/queries.js';
import { markVaultOpened, rankFilms, rankTakes } from './queries.js';

/** Returns as much of a ranking as the viewer's plan allows. `loadRows` runs the ranking's query. */
async function loadRankingPage(
  { db, clock },
  viewerId,
  { genre, period, cursor, limit },
  loadRows,
) {
  const now = clock.now();
  await markVaultOpened(db, viewerId);
  const { vaultEntries } = await getPlanLimits(db, viewerId, now);
  if (Number.isFinite(vaultEntries)) {
    if (genre || period || cursor) {
      throw new AppError('premium_required', 'The full Vault comes with Premium.');
    }
    const rows = await loadRows({ viewerId, limit: Math.min(limit, vaultEntries) });
    return { ...buildSinglePage(rows), isLimited: true };
  }

  const since = period && addMilliseconds(now, -PERIOD_DAYS[period] * DAY_MS);
  const rows = await loadRows({ viewerId, genre, since, cursor, limit: limit + 1 });
  return { ...buildPage(rows, limit, (row) => row.position), isLimited: false };
}

export async function listRankedTakes(context, viewerId, list, query) {
  const { db } = context;
  const page = await loadRankingPage(context, viewerId, query, (options) =>
    rankTakes(db, list, options),
  );
  const takeIds = page.items.map((row) => row.id);
  return { ...page, items: await listTakesByIds(db, viewerId, takeIds) };
}

export async function listControversialFilms(context, viewerId, query) {
  const { db } = context;
  const page = await loadRankingPage(context, viewerId, query, (options) => rankFilms(db, options));
  const takeIds = page.items.flatMap((row) => [row.takeForId, row.takeAgainstId]).filter(Boolean);
  const takes = await listTakesByIds(db, viewerId, takeIds);
  const takesById = new Map(takes.map((take) => [take.id, take]));
  const items = page.items.map(({ film, loves, hates, controversy, takeForId, takeAgainstId }) => ({
    ...film,
    loves,
    hates,
    controversy,
    takeFor: takesById.get(takeForId) ?? null,
    takeAgainst: takesById.get(takeAgainstId) ?? null,
  }));
  return { ...page, items };
}
