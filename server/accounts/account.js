import { AppError } from '../../rules/errors.js';
import { applyTier } from '../people/actions.js';
import { getPlan } from '../people/plans.js';
import { findPurgeTime, findUser } from './queries.js';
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
  if (user.status === 'deletionPending') {
    throw new AppError('deletion_pending', undefined, { purgeAt: await findPurgeTime(db, userId) });
  }
  return { token: await issueToken(db, userId, now), user };
}
