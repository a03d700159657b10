import { AppError } from '../../rules/errors.js';
import { profileSchema } from '../../rules/schemas/accounts.js';
import { isUniqueViolation } from '../database/errors.js';
import { runTransaction } from '../database/pool.js';
import { requirePremium } from '../people/plans.js';
import { requireOwnPhoto } from '../photos/actions.js';
import { parseInput } from '../platform/parseInput.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { getAccount } from './account.js';
import { updateUser } from './queries.js';

async function saveChanges(db, userId, changes) {
  try {
    await updateUser(db, userId, changes);
  } catch (error) {
    if (!isUniqueViolation(error, 'users_handle_key')) throw error;
    throw new AppError('handle_taken', undefined, { field: 'handle' });
  }
}

/** Applies the fields that `changes` has, and returns the account. */
export function updateProfile({ db: pool, clock }, userId, changes) {
  const now = clock.now();
  return runTransaction(pool, async (db) => {
    if (changes.photoUrl) await requireOwnPhoto(db, userId, changes.photoUrl);
    if (changes.bannerUrl) {
      await requirePremium(db, userId, now);
      await requireOwnPhoto(db, userId, changes.bannerUrl);
    }
    await saveChanges(db, userId, changes);

    const account = await getAccount(db, userId, now);
    // A handle marks the profile as finished, so the first one needs the genres too.
    if (changes.handle) parseInput(profileSchema, account);
    await notifyUsers(db, [userId], { type: 'resync' });
    return account;
  });
}
