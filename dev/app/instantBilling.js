import { readStoredValue, writeStoredValue } from '../../src/services/storage';

const PRODUCTS = [
  { id: 'premium', price: '£3.99 a month' },
  { id: 'couple', price: '£4.99 a month' },
];

/** A BillingService that charges nothing. dev/server/instantReceiptChecker.js takes its receipts. */
export function createInstantBilling({ api, userId }) {
  const storageKey = `devPurchases:${userId}`;
  const listPurchasedIds = async () => (await readStoredValue(storageKey)) ?? [];

  async function redeemProduct(productId) {
    try {
      const entitlement = await api.post('/billing/receipts', {
        receipt: `${productId}:${userId}`,
      });
      return { status: 'purchased', ...entitlement };
    } catch (error) {
      return { status: 'failed', message: error.message };
    }
  }

  return {
    getProducts: async () => PRODUCTS,

    async purchase(productId) {
      await writeStoredValue(storageKey, [...new Set([...(await listPurchasedIds()), productId])]);
      return redeemProduct(productId);
    },

    async restore() {
      const results = await Promise.all((await listPurchasedIds()).map(redeemProduct));
      return results.at(-1) ?? { status: 'failed', message: 'There is no purchase to restore.' };
    },
  };
}
