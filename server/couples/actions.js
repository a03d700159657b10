import { parseCode } from '../../rules/codes.js';
import { AppError } from '../../rules/errors.js';
import { addMilliseconds, DAY_MS } from '../../rules/time.js';
import { runTransaction } from '../database/pool.js';
import { getProfile } from '../people/actions.js';
import { getPlan } from '../people/plans.js';
import { lockUser } from '../people/queries.js';
import { insertWithUniqueCode } from '../platform/codes.js';
import { notifyUsers } from '../realtime/userEvents.js';
import {
  deleteLink,
  deleteLinkCodes,
  findCodeOwnerId,
  findLatestPick,
  findLinkCode,
  findPartner,
  getComparedWatchlist,
  insertLink,
  insertLinkCode,
} from './queries.js';

const LINK_CODE_LIFETIME_MS = DAY_MS;
const ALREADY_LINKED_MESSAGE = "You're already linked to a partner. Unlink first.";

/** Returns the partner's id, or throws unless the user is linked under an active Couple Pass. */
export async function requirePartnerId(db, userId, now) {
  const { couplePass, partnerId } = await getPlan(db, userId, now);
  if (!couplePass) throw new AppError('couple_pass_required');
  if (!partnerId) throw new AppError('conflict', 'Link your partner first.');
  return partnerId;
}

export async function getCouple(db, userId, now) {
  const partner = await findPartner(db, userId);
  const { couplePass } = await getPlan(db, userId, now);
  return {
    partner,
    couplePass,
    linkCode: await findLinkCode(db, userId, now),
    latestPick: partner && (await findLatestPick(db, userId, partner.id)),
  };
}

export async function compareWatchlists(db, userId, now) {
  const partnerId = await requirePartnerId(db, userId, now);
  return {
    mine: await getComparedWatchlist(db, userId, partnerId),
    theirs: await getComparedWatchlist(db, partnerId, userId),
  };
}

/** Returns a new `{ code, expiresAt }`, which replaces the user's earlier code. */
export function issueLinkCode({ db: pool, clock }, userId) {
  return runTransaction(pool, async (db) => {
    await lockUser(db, userId);
    const { couplePass, partnerId } = await getPlan(db, userId, clock.now());
    if (partnerId) throw new AppError('conflict', ALREADY_LINKED_MESSAGE);
    if (!couplePass) throw new AppError('couple_pass_required');
    await deleteLinkCodes(db, [userId]);
    const expiresAt = addMilliseconds(clock.now(), LINK_CODE_LIFETIME_MS);
    return insertWithUniqueCode((code) => insertLinkCode(db, { userId, code, expiresAt }));
  });
}

async function requireCodeOwnerId(db, userId, code, now) {
  const ownerId = await findCodeOwnerId(db, userId, code, now);
  if (!ownerId) {
    throw new AppError('not_found', 'That code is wrong or has expired.', { field: 'code' });
  }
  if (ownerId === userId) {
    const message = "That's your own code. Send it to your partner.";
    throw new AppError('invalid_input', message, { field: 'code' });
  }
  return ownerId;
}

export function linkCouple({ db: pool, clock }, userId, codeText) {
  const code = parseCode(codeText);
  const now = clock.now();
  return runTransaction(pool, async (db) => {
    const ownerId = await requireCodeOwnerId(db, userId, code, now);
    const userIds = [userId, ownerId].sort();
    for (const id of userIds) await lockUser(db, id);
    // The code may have been used, or either account closed, during the wait for the locks.
    await requireCodeOwnerId(db, userId, code, now);
    await getProfile(db, userId, userId, now);

    const ownPlan = await getPlan(db, userId, now);
    const ownerPlan = await getPlan(db, ownerId, now);
    if (ownPlan.partnerId) throw new AppError('conflict', ALREADY_LINKED_MESSAGE);
    if (!ownerPlan.couplePass && !ownPlan.couplePass) {
      throw new AppError('couple_pass_required', "Your partner's Couple Pass has run out.");
    }

    await insertLink(db, userId, ownerId, now);
    await deleteLinkCodes(db, userIds);
    await notifyUsers(db, userIds, { type: 'resync' });
    return getCouple(db, userId, now);
  });
}

/**
 * Ends the user's link, if any, and tells both partners. With `partnerId`, it ends the link only
 * if that user is the partner.
 */
export async function unlinkCouple(db, userId, partnerId = null) {
  const unlinkedIds = await deleteLink(db, userId, partnerId);
  await notifyUsers(db, unlinkedIds, { type: 'resync' });
}
