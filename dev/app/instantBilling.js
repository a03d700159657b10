const PRODUCTS = [
  { id: 'premium', price: '£3.99 a month' },
  { id: 'couple', price: '£4.99 a month' },
];

function buildFailure({ message }) {
  return { status: 'failed', message };
}

/** A BillingService that charges nothing. dev/server/devFeature.js stands in for the store. */
export function createInstantBilling({ api }) {
  async function redeemReceipt(receipt) {
    return { status: 'purchased', ...(await api.post('/billing/receipts', { receipt })) };
  }

  async function purchaseProduct(productId) {
    const { receipt } = await api.post('/dev/receipts', { productId });
    return redeemReceipt(receipt);
  }

  async function restorePurchases() {
    const { receipts } = await api.get('/dev/receipts');
    const results = await Promise.all(receipts.map(redeemReceipt));
    return results.at(-1) ?? buildFailure({ message: 'There is no active purchase to restore.' });
  }

  return {
    getProducts: async () => PRODUCTS,
    purchase: (productId) => purchaseProduct(productId).catch(buildFailure),
    restore: () => restorePurchases().catch(buildFailure),
  };
}
