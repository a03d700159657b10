import { GUEST_RETENTION_DAYS } from '../../rules/guests.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { completeSignIn } from '../accounts/account.js';
import { findTokenOwner, revokeTokens } from '../accounts/tokens.js';
import { transferBlocks } from '../blocks/actions.js';
import { runTransaction } from '../database/pool.js';
import { purgeUserRows } from '../deletion/purgeQueries.js';
import { requestRescoring } from '../matches/rescoringQueries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { transferSwipes } from '../swipes/swipeLog.js';
import { copyGuestName, deleteGuestSwipes, insertGuest, listIdleGuestIds } from './queries.js';

/** Returns `{ token, user }`. */
export async function createGuest({ db, clock }, name) {
  const now = clock.now();
  return completeSignIn(db, await insertGuest(db, name, now), now);
}

/**
 * If `token` is a guest's, moves that guest's blocks, sessions and swipes to the account `userId`.
 * The token is revoked last, so another sign-in completes a transfer that failed partway.
 */
export async function transferGuest(context, token, userId) {
  const guest = await findTokenOwner(context, token);
  if (!guest?.isGuest) return;

  await copyGuestName(context.db, guest.id, userId);
  await transferBlocks(context, guest.id, userId);
  await context.transferSessions(guest.id, userId);
  await runTransaction(context.db, async (db) => {
    await transferSwipes(db, guest.id, userId);
    await requestRescoring(db, [userId]);
    await notifyUsers(db, [userId], { type: 'resync' });
    await revokeTokens(db, guest.id);
  });
}

export async function purgeIdleGuests({ db: pool, clock }) {
  const cutoff = addMilliseconds(clock.now(), -GUEST_RETENTION_DAYS * DAY_MS);
  for (const guestId of await listIdleGuestIds(pool, cutoff)) {
    await runTransaction(pool, async (db) => {
      await deleteGuestSwipes(db, guestId);
      await purgeUserRows(db, guestId);
    });
  }
}
