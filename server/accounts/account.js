import { AppError } from '../../rules/errors.js';
import { isUniqueViolation } from '../database/errors.js';
import { applyTier } from '../people/actions.js';
import { getPlan } from '../people/plans.js';
import { findUser, updateUser } from './queries.js';
import { issueToken } from './tokens.js';

/** Returns the User as its owner sees it. */
export async function getAccount(db, userId, now) {
  const plan = await getPlan(db, userId, now);
  return { ...applyTier(await findUser(db, userId), plan.tier), ...plan };
}

/** Returns `{ token, user }` for someone who has proved to own the account. */
export async function completeSignIn(db, userId, now) {
  const user = await getAccount(db, userId, now);
  if (user.status === 'suspended') throw new AppError('account_suspended');
  if (user.status === 'deletionPending') throw new AppError('deletion_pending');
  return { token: await issueToken(db, userId, now), user };
}

export async function updateProfile({ db, clock }, userId, changes) {
  try {
    await updateUser(db, userId, changes);
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new AppError('handle_taken', undefined, { field: 'handle' });
  }
  return getAccount(db, userId, clock.now());
}
