import { createApiClient } from '../api/client';
import { createRealtimeClient } from '../api/realtimeClient';
import { houseAdSlot } from './houseAds';

/**
 * What an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {string} serverUrl
 * @property {(options: { token?: string, onUnauthorized: () => void }) => object} createApi
 * @property {(token: string) => import('../api/realtimeClient').RealtimeClient} createRealtime
 * @property {import('./houseAds').AdSlot} adSlot
 * @property {(account: { api: object, userId: string }) => BillingService} [createBilling]
 *   Without it, the plans are shown but cannot be bought.
 * @property {import('react').ComponentType<{ email: string | null }>} [SignInFooter]
 *   Shown under the sign-in form. `email` is the address to which a code was sent.
 */

/**
 * A store's in-app purchases. purchase() and restore() send the store's receipts to
 * POST /billing/receipts and resolve to the server's answer.
 *
 * @typedef {object} BillingService
 * @property {() => Promise<{ id: string, price: string }[]>} getProducts
 * @property {(productId: string) => Promise<PurchaseResult>} purchase
 * @property {() => Promise<PurchaseResult>} restore
 *
 * @typedef {{ status: 'purchased', tier: string, couplePass: boolean, expiresAt: string }
 *   | { status: 'cancelled' }
 *   | { status: 'failed', message: string }} PurchaseResult
 */

/** @returns {Services} */
export function createServices(serverUrl) {
  return {
    serverUrl,
    createApi: (options) => createApiClient({ serverUrl, ...options }),
    createRealtime: (token) => createRealtimeClient({ serverUrl, token }),
    adSlot: houseAdSlot,
  };
}
