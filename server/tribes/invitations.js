import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { consumeInvitationLimit, exhaustInvitationLimit } from '../people/invitationLimit.js';
import { findVisibleUser } from '../people/queries.js';
import { changeTribe } from './changeTribe.js';
import { requireOwner } from './guards.js';
import {
  deleteInvitations,
  listDeclinerIds,
  listUninvitedIds,
  upsertDecline,
  upsertInvitations,
} from './invitationQueries.js';

const DECLINE_LIFETIME_MS = 7 * DAY_MS;

function requireInvitable(invitee, { declinerIds, allowedIds }) {
  if (!invitee) throw new AppError('not_found', "We couldn't find one of those people.");
  if (declinerIds.includes(invitee.id)) {
    const message = `@${invitee.handle} has declined. You can ask again after a week.`;
    throw new AppError('conflict', message);
  }
  if (!allowedIds.includes(invitee.id)) {
    const message = `You can't invite @${invitee.handle} again just now. Try tomorrow.`;
    throw new AppError('rate_limited', message);
  }
}

/** Invites all of `inviteeIds` or, if one of them is refused, none. */
export function inviteToTribe(context, inviterId, tribeId, inviteeIds) {
  const now = context.clock.now();
  const declinedAfter = addMilliseconds(now, -DECLINE_LIFETIME_MS);
  return changeTribe(context, inviterId, tribeId, async (db, tribe) => {
    requireOwner(tribe, inviterId);
    const userIds = await listUninvitedIds(db, { tribeId, inviterId }, inviteeIds);
    const declinerIds = await listDeclinerIds(db, tribeId, declinedAfter);
    const allowedIds = await consumeInvitationLimit(
      db,
      { kind: 'tribe', inviterId, inviteeIds: userIds },
      now,
    );
    for (const userId of userIds) {
      requireInvitable(await findVisibleUser(db, inviterId, userId), { declinerIds, allowedIds });
    }
    await upsertInvitations(db, { tribeId, inviterId }, userIds, now);
  });
}

export function declineTribeInvitation(context, userId, tribeId) {
  const now = context.clock.now();
  return changeTribe(context, userId, tribeId, async (db, tribe) => {
    if (!tribe.isInvited) throw new AppError('not_found', "We couldn't find that invitation.");
    await deleteInvitations(db, userId, tribeId);
    await upsertDecline(db, tribeId, userId, now);
    await exhaustInvitationLimit(
      db,
      { kind: 'tribe', inviterId: tribe.inviter.id, inviteeId: userId },
      now,
    );
  });
}
