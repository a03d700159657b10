import { AppError } from '../../rules/errors.js';
import { findVisibleTribe } from './tribeQueries.js';

export async function requireVisibleTribe(db, viewerId, tribeId) {
  const tribe = await findVisibleTribe(db, viewerId, tribeId);
  if (!tribe) throw new AppError('not_found', "We couldn't find that Tribe.");
  return tribe;
}

export function requireMember(tribe) {
  if (!tribe.isMember) throw new AppError('forbidden', 'Join the Tribe first.');
}

export function requireOwner(tribe, userId) {
  if (tribe.ownerId !== userId) {
    throw new AppError('forbidden', "Only the Tribe's owner can do that.");
  }
}
