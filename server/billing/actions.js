import { AppError } from '../../rules/errors.js';
import { runTransaction } from '../database/pool.js';
import { getPlan } from '../people/plans.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { saveEntitlement } from './queries.js';

/**
 * @typedef {object} Entitlement
 * @property {'premium' | 'couple'} productId
 * @property {Date} expiresAt
 * @property {string} [transactionId] The vendor's id of the purchase, the same across renewals.
 *
 * @typedef {object} ReceiptChecker
 * @property {(receipt: string) => Promise<Entitlement | null>} verifyReceipt
 *   Asks the billing vendor what `receipt` paid for. Resolves to null if it is not valid.
 */

/** Stores `entitlement`, tells the user's and the partner's devices, and returns the new plan. */
export function grantEntitlement({ db: pool, clock }, userId, entitlement) {
  return runTransaction(pool, async (db) => {
    if (!(await saveEntitlement(db, userId, entitlement))) {
      throw new AppError('conflict', 'That purchase belongs to another account.');
    }
    const plan = await getPlan(db, userId, clock.now());
    await notifyUsers(db, [userId, plan.partnerId].filter(Boolean), { type: 'resync' });
    return plan;
  });
}

export async function redeemReceipt(context, userId, receipt) {
  if (!context.receiptChecker) throw new AppError('billing_unavailable');
  const entitlement = await context.receiptChecker.verifyReceipt(receipt);
  if (!entitlement) throw new AppError('invalid_input', "We couldn't confirm that purchase.");
  const { tier, couplePass } = await grantEntitlement(context, userId, entitlement);
  return { tier, couplePass, expiresAt: entitlement.expiresAt };
}
