import { AppError } from '../../rules/errors.js';
import { PLAN_LIMITS } from '../../rules/plans.js';
import { MAX_TRIBE_MEMBERS } from '../../rules/tribes.js';
import {
  deleteThread,
  deleteThreadMember,
  insertGroupThread,
  insertThreadMember,
} from '../chat/threadQueries.js';
import { runIdempotentTransaction } from '../idempotency/actions.js';
import { getProfile } from '../people/actions.js';
import { lockUser } from '../people/queries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { changeTribe, changeTribeInTransaction } from './changeTribe.js';
import { requireMember, requireOwner } from './guards.js';
import { deleteInvitations } from './invitationQueries.js';
import { deleteMember, insertMember, insertRemoval, listMemberIds } from './memberQueries.js';
import { buildSearchText } from './search.js';
import {
  deleteTribe,
  insertTribe,
  listJoinedTribes,
  lockJoinedTribes,
  updateTribeOwner,
} from './tribeQueries.js';
import { getTribe } from './view.js';

const LIMIT_MESSAGES = {
  free: `You've reached the limit of ${PLAN_LIMITS.free.tribes} Tribes on the free plan. Leave one, or get Premium for up to ${PLAN_LIMITS.premium.tribes}.`,
  premium: `You've reached the limit of ${PLAN_LIMITS.premium.tribes} Tribes. Leave one first.`,
};

/** The caller holds the user's lock. An account that was closed in the meantime is refused too. */
async function requireBelowTribeLimit(db, userId, now) {
  const { tier } = await getProfile(db, userId, userId, now);
  const tribes = await listJoinedTribes(db, userId);
  if (tribes.length >= PLAN_LIMITS[tier].tribes) {
    throw new AppError('limit_reached', LIMIT_MESSAGES[tier]);
  }
}

async function startMembership(db, tribe, userId) {
  await insertMember(db, tribe.id, userId);
  await insertThreadMember(db, tribe.threadId, userId);
}

/** A Tribe that loses its owner passes to its longest-standing member. An empty one is deleted. */
async function endMembership(db, tribe, userId) {
  await deleteMember(db, tribe.id, userId);
  await deleteThreadMember(db, tribe.threadId, userId);
  const [longestStandingId] = await listMemberIds(db, tribe.id);
  if (!longestStandingId) {
    await deleteTribe(db, tribe.id);
    await deleteThread(db, tribe.threadId);
  } else if (tribe.ownerId === userId) {
    await updateTribeOwner(db, tribe.id, longestStandingId);
  }
}

export function createTribe(context, ownerId, details, idempotencyKey) {
  const now = context.clock.now();
  return runIdempotentTransaction(context, idempotencyKey, async (db) => {
    await lockUser(db, ownerId);
    await requireBelowTribeLimit(db, ownerId, now);
    const threadId = await insertGroupThread(db);
    const searchText = buildSearchText(details);
    const tribe = await insertTribe(db, { ...details, searchText, ownerId, threadId }, now);
    await startMembership(db, tribe, ownerId);
    await notifyUsers(db, [ownerId], { type: 'tribeChanged', tribeId: tribe.id });
    return getTribe(db, ownerId, tribe.id);
  });
}

/** Whoever can see a Tribe may join it. Joining twice changes nothing. */
export function joinTribe(context, userId, tribeId) {
  return changeTribe(context, userId, tribeId, async (db, tribe) => {
    if (!tribe.isMember) {
      if (tribe.memberCount >= MAX_TRIBE_MEMBERS) {
        throw new AppError('conflict', `That Tribe is full, at ${MAX_TRIBE_MEMBERS} members.`);
      }
      await requireBelowTribeLimit(db, userId, context.clock.now());
      await startMembership(db, tribe, userId);
    }
    return getTribe(db, userId, tribeId);
  });
}

export function leaveTribe(context, userId, tribeId) {
  return changeTribe(context, userId, tribeId, async (db, tribe) => {
    requireMember(tribe);
    await endMembership(db, tribe, userId);
  });
}

export function removeMember(context, ownerId, tribeId, memberId) {
  return changeTribe(context, ownerId, tribeId, async (db, tribe) => {
    requireOwner(tribe, ownerId);
    if (memberId === ownerId) {
      throw new AppError('invalid_input', "You can't remove yourself. Leave the Tribe instead.");
    }
    const memberIds = await listMemberIds(db, tribeId);
    if (!memberIds.includes(memberId)) throw new AppError('not_found', "They aren't a member.");
    await endMembership(db, tribe, memberId);
    await insertRemoval(db, tribeId, memberId);
  });
}

/** Ends all of a user's memberships and invitations. `db` is in the caller's transaction. */
export async function leaveAllTribes(db, userId) {
  await lockUser(db, userId);
  await deleteInvitations(db, userId, null);
  await lockJoinedTribes(db, userId);
  for (const { id } of await listJoinedTribes(db, userId)) {
    await changeTribeInTransaction(db, userId, id, (_db, tribe) =>
      endMembership(db, tribe, userId),
    );
  }
}
