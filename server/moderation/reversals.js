// The operator's ways to take back a moderator's decision.
import { idSchema } from '../../rules/schemas/common.js';
import { photoUrlSchema } from '../../rules/schemas/photos.js';
import { revokeTokens } from '../accounts/tokens.js';
import { restoreMessage } from '../chat/messages.js';
import { runTransaction } from '../database/pool.js';
import { restorePhoto } from '../photos/actions.js';
import { lockTarget } from './queries.js';
import { dismissTakeReports, markTakeVisible, markUserActive } from './reversalQueries.js';

// Reports that stayed open would hide the take again with the next one.
async function restoreTake(db, takeId) {
  await lockTarget(db, { targetType: 'take', targetId: takeId });
  const wasHidden = await markTakeVisible(db, takeId);
  if (wasHidden) await dismissTakeReports(db, takeId);
  return wasHidden;
}

/** `restore(db, id)` resolves to whether the item was hidden. */
export const RESTORABLE_TYPES = {
  take: { idSchema, restore: restoreTake },
  message: { idSchema, restore: restoreMessage },
  photo: { idSchema: photoUrlSchema, restore: restorePhoto },
};

/** Returns false if no hidden item of `type` has this `id`. */
export async function restoreContent(pool, type, id) {
  const restorableType = RESTORABLE_TYPES[type];
  if (!restorableType.idSchema.safeParse(id).success) return false;
  return runTransaction(pool, (db) => restorableType.restore(db, id));
}

/** Returns false if the user is not suspended. */
export function liftSuspension(pool, userId) {
  return runTransaction(pool, async (db) => {
    const wasSuspended = await markUserActive(db, userId);
    // A suspended user's tokens were issued only for a deletion request.
    if (wasSuspended) await revokeTokens(db, userId);
    return wasSuspended;
  });
}
