import { AppError } from '../../rules/errors.js';
import { hasRemoval } from './memberQueries.js';
import { findVisibleTribe } from './tribeQueries.js';

export async function requireVisibleTribe(db, viewerId, tribeId) {
  const tribe = await findVisibleTribe(db, viewerId, tribeId);
  if (tribe) return tribe;
  if (await hasRemoval(db, tribeId, viewerId)) {
    throw new AppError('not_found', "The Tribe's owner has removed you.", { isRemoved: true });
  }
  throw new AppError('not_found', "We couldn't find that Tribe.");
}

export function requireMember(tribe) {
  if (!tribe.isMember) throw new AppError('forbidden', 'Join the Tribe first.');
}

export function requireOwner(tribe, userId) {
  if (tribe.ownerId !== userId) {
    throw new AppError('forbidden', "Only the Tribe's owner can do that.");
  }
}
