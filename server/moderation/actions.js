import { AppError } from '../../rules/errors.js';
import { revokeTokens } from '../accounts/tokens.js';
import { unlinkCouple } from '../couples/actions.js';
import { runTransaction } from '../database/pool.js';
import { setTakeStatus } from '../takes/queries.js';
import { hideTakeIfReported } from '../takes/reports.js';
import { leaveAllTribes } from '../tribes/membership.js';
import { closeReports, insertReport, lockTarget, markUserSuspended } from './queries.js';
import { TARGET_TYPES } from './targets.js';

export function createReport(context, reporterId, { reason, ...target }) {
  const { targetType, targetId } = target;
  const createdAt = context.clock.now();
  return runTransaction(context.db, async (db) => {
    await lockTarget(db, target);
    const reportedUserId = await TARGET_TYPES[targetType].findOwnerId(db, reporterId, targetId);
    if (!reportedUserId) throw new AppError('not_found', "That's no longer here to report.");
    if (reportedUserId === reporterId) {
      throw new AppError('forbidden', "You can't report yourself.");
    }
    await insertReport(db, { ...target, reporterId, reportedUserId, reason, createdAt });
    if (targetType === 'take') {
      await hideTakeIfReported(db, { id: targetId, userId: reportedUserId });
    }
  });
}

async function suspendUser(db, userId) {
  await markUserSuspended(db, userId);
  await revokeTokens(db, userId);
  // No partner or Tribe stays tied to someone who cannot sign in.
  await unlinkCouple(db, userId);
  await leaveAllTribes(db, userId);
}

/** Closes all of a target's open reports with the `action` 'dismiss', 'hide' or 'suspend'. */
export function applyDecision(context, moderatorId, { action, ...target }) {
  const { targetType, targetId } = target;
  const state = action === 'dismiss' ? 'dismissed' : 'actioned';
  return runTransaction(context.db, async (db) => {
    await lockTarget(db, target);
    const reportedUserId = await closeReports(db, target, state);
    if (!reportedUserId) throw new AppError('conflict', 'Those reports are no longer open.');
    if (reportedUserId === moderatorId) {
      throw new AppError('forbidden', 'Another moderator decides on reports about you.');
    }
    if (action === 'dismiss') {
      if (targetType === 'take') await setTakeStatus(db, targetId, 'visible');
      return;
    }
    await TARGET_TYPES[targetType].hideContent(db, targetId);
    if (action === 'suspend') await suspendUser(db, reportedUserId);
  });
}
