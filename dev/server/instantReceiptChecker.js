import { addMilliseconds, DAY_MS } from '../../rules/time.js';

const ENTITLEMENT_DAYS = 30;

/** A ReceiptChecker that accepts "PRODUCT_ID:USER_ID", as dev/app/instantBilling.js writes it. */
export function createInstantReceiptChecker(clock) {
  return {
    async verifyReceipt(receipt) {
      const productId = receipt.match(/^(premium|couple):\d{1,18}$/)?.[1];
      if (!productId) return null;
      const expiresAt = addMilliseconds(clock.now(), ENTITLEMENT_DAYS * DAY_MS);
      return { productId, transactionId: receipt, expiresAt };
    },
  };
}
