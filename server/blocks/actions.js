import { AppError } from '../../rules/errors.js';
import { unlinkCouple } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { deleteMatches, lockMatches, requestRescoring } from '../matches/rescoringQueries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { deleteBlock, hasUser, insertBlock, listBlockerIds } from './queries.js';

export async function blockUser(context, blockerId, blockedId) {
  if (blockerId === blockedId) throw new AppError('invalid_input', "You can't block yourself.");
  await runTransaction(context.db, async (db) => {
    if (!(await hasUser(db, blockedId))) throw new AppError('not_found');
    if (!(await insertBlock(db, blockerId, blockedId))) return;
    await unlinkCouple(db, blockerId, blockedId);
    // A running rescoring has not seen the block, and could store the match again.
    await lockMatches(db);
    await deleteMatches(db, blockerId, [blockedId]);
    await requestRescoring(db, [blockerId, blockedId]);
    await notifyUsers(db, [blockerId, blockedId], { type: 'resync' });
  });
}

export async function unblockUser(context, blockerId, blockedId) {
  await runTransaction(context.db, async (db) => {
    if (!(await deleteBlock(db, blockerId, blockedId))) return;
    await requestRescoring(db, [blockerId, blockedId]);
    await notifyUsers(db, [blockerId, blockedId], { type: 'resync' });
  });
}

/** Moves the blocks on a guest to the account `userId`. */
export async function transferBlocks(context, guestId, userId) {
  for (const blockerId of await listBlockerIds(context.db, guestId)) {
    if (blockerId !== userId) await blockUser(context, blockerId, userId);
    await unblockUser(context, blockerId, guestId);
  }
}
