import { AppError } from '../../rules/errors.js';
import { findVisibleUser } from '../people/queries.js';
import { changeTribe } from './changeTribe.js';
import { requireOwner } from './guards.js';
import { deleteInvitations, insertInvitations } from './memberQueries.js';

export function inviteToTribe(context, ownerId, tribeId, inviteeIds) {
  return changeTribe(context, ownerId, tribeId, async (db, tribe) => {
    requireOwner(tribe, ownerId);
    for (const inviteeId of inviteeIds) {
      const invitee = await findVisibleUser(db, ownerId, inviteeId);
      if (!invitee) throw new AppError('not_found', "We couldn't find one of those people.");
    }
    await insertInvitations(db, tribeId, inviteeIds, context.clock.now());
  });
}

export function declineTribeInvitation(context, userId, tribeId) {
  return changeTribe(context, userId, tribeId, async (db, tribe) => {
    if (!tribe.isInvited) throw new AppError('not_found', "We couldn't find that invitation.");
    await deleteInvitations(db, userId, tribeId);
  });
}
