import { AppError } from '../../rules/errors.js';
import { REPORTS_TO_HIDE_TAKE } from '../../rules/takes.js';
import { setTakeStatus } from './queries.js';
import { countOpenReporters, hasActionedCopy, moveOrphanedReports } from './reportQueries.js';

export async function hideTakeIfReported(db, take) {
  const reporterCount = await countOpenReporters(db, take);
  if (reporterCount >= REPORTS_TO_HIDE_TAKE) await setTakeStatus(db, take.id, 'hidden');
}

/** Applies the reports on the author's deleted takes about the same film to a new `take`. */
export async function inheritReports(db, take) {
  if (await hasActionedCopy(db, take)) {
    throw new AppError('forbidden', "A moderator hid that take, so it can't be posted again.");
  }
  await moveOrphanedReports(db, take);
  await hideTakeIfReported(db, take);
}
