import { AppError } from '../../rules/errors.js';
import { handleSchema } from '../../rules/schemas/accounts.js';
import { parseInput } from '../platform/parseInput.js';
import { getPlan } from './plans.js';
import { findUserIdByHandle, findVisibleUser } from './queries.js';

const NOT_FOUND_MESSAGE = "We couldn't find that person.";

/** Returns a user's public profile, or throws `not_found` if the viewer may not see it. */
export async function getProfile(db, viewerId, userId, now) {
  const user = await findVisibleUser(db, viewerId, userId);
  if (!user) throw new AppError('not_found', NOT_FOUND_MESSAGE);
  const { tier } = await getPlan(db, userId, now);
  return applyTier(user, tier);
}

/** Adds `tier` to a user. The premium extras stay stored, but hidden, while the tier is free. */
export function applyTier(user, tier) {
  if (tier === 'premium') return { ...user, tier };
  return { ...user, tier, bannerUrl: null, pinnedTakeId: null };
}

export async function getProfileByHandle(db, viewerId, handle, now) {
  const userId = await findUserIdByHandle(db, handle);
  if (!userId) throw new AppError('not_found', NOT_FOUND_MESSAGE);
  return getProfile(db, viewerId, userId, now);
}

/** Resolves the HANDLE argument of an operator's command. */
export async function resolveHandleArgument(db, handle) {
  const userId = await findUserIdByHandle(db, parseInput(handleSchema, handle));
  if (!userId) throw new Error(`No user has the handle "${handle}".`);
  return userId;
}
