import { PURGE_DELAY_DAYS } from '../../rules/accounts.js';
import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { hashSecret, revokeTokens } from '../accounts/tokens.js';
import { unlinkCouple } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { deleteImportedSwipes } from '../swipes/swipeLog.js';
import { leaveAllTribes } from '../tribes/membership.js';
import { purgeUserRows } from './purgeQueries.js';
import {
  findSuspendedUserByToken,
  insertDeletionRequest,
  listDueUserIds,
  markDeletionPending,
  markRequestDone,
} from './queries.js';

/** Returns the `{ id, handle }` of the user whose refused sign-in carried `deletionToken`. */
export async function authenticateDeletionToken({ db, clock }, deletionToken) {
  const user = await findSuspendedUserByToken(db, hashSecret(deletionToken), clock.now());
  if (!user) throw new AppError('unauthorized');
  return user;
}

/** The new status hides the account's content, and other features' jobs end its matches and rooms. */
export function requestDeletion({ db: pool, clock }, userId) {
  const requestedAt = clock.now();
  const purgeAt = addMilliseconds(requestedAt, PURGE_DELAY_DAYS * DAY_MS);
  return runTransaction(pool, async (db) => {
    if (!(await markDeletionPending(db, userId))) throw new AppError('unauthorized');
    await insertDeletionRequest(db, { userId, requestedAt, purgeAt });
    await revokeTokens(db, userId);
    await unlinkCouple(db, userId);
    await leaveAllTribes(db, userId);
    return { status: 'deletionPending', purgeAt };
  });
}

export async function purgeDueAccounts({ db: pool, clock, logger }) {
  for (const userId of await listDueUserIds(pool, clock.now())) {
    try {
      await runTransaction(pool, async (db) => {
        if (!(await markRequestDone(db, userId))) return;
        // Imported verdicts cannot stay anonymously, because they match a public profile elsewhere.
        await deleteImportedSwipes(db, userId);
        await purgeUserRows(db, userId);
      });
    } catch (error) {
      // The next run tries again, and the other accounts do not wait for this one.
      logger.error({ err: error, userId }, 'Account purge failed');
    }
  }
}
