import { DAY_MS } from '../../rules/time.js';

const ENTITLEMENT_DAYS = 30;
const RECEIPT_PATTERN = /^(?<productId>premium|couple):\d{1,18}:(?<purchaseTime>\d{13})$/;

export function buildReceipt(productId, userId, purchasedAt) {
  return `${productId}:${userId}:${purchasedAt.getTime()}`;
}

/** A ReceiptChecker that accepts whatever buildReceipt() returns. */
export const instantReceiptChecker = {
  async verifyReceipt(receipt) {
    const fields = receipt.match(RECEIPT_PATTERN)?.groups;
    if (!fields) return null;
    const expiresAt = new Date(Number(fields.purchaseTime) + ENTITLEMENT_DAYS * DAY_MS);
    return { productId: fields.productId, transactionId: receipt, expiresAt };
  },
};
