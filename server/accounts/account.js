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

/**
 * Returns `{ token, user }` for someone who has proved to own the account. Call it outside a
 * transaction: a refusal must not roll back the `deletionToken` that it carries.
 */
export async function completeSignIn(db, userId, now) {
  const user = await getAccount(db, userId, now);
  if (user.status === 'suspended') {
    // authenticateToken() refuses a suspended user, so only POST /auth/deletion takes this token.
    const deletionToken = await issueToken(db, userId, now);
    throw new AppError('account_suspended', undefined, { handle: user.handle, deletionToken });
  }
  if (user.status === 'deletionPending') {
    throw new AppError('deletion_pending', undefined, { purgeAt: await findPurgeTime(db, userId) });
  }
  return { token: await issueToken(db, userId, now), user };
}
