import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { createInstantBilling } from '../../dev/app/instantBilling.js';
import { createDevFeature } from '../../dev/server/devFeature.js';
import { buildReceipt } from '../../dev/server/instantReceiptChecker.js';
import { DAY_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { linkPartners } from '../support/sessions.js';
import { signIn } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer({ extraFeatures: [createDevFeature] });
after(() => server.close());

const getTier = async (user) => (await user.get('/me')).tier;

describe('entitlements', () => {
  it('come from a receipt that the checker accepts', async () => {
    const user = await server.signUp();
    await user.post('/billing/receipts', {
      receipt: buildReceipt('premium', user.id, server.clock.now()),
    });
    assert.equal(await getTier(user), 'premium');
  });

  it('do not come from a receipt that the checker refuses', async () => {
    const user = await server.signUp();
    await assert.rejects(user.post('/billing/receipts', { receipt: 'forged' }), { status: 400 });
    assert.equal(await getTier(user), 'free');
  });

  it("do not come from the app's word", async () => {
    const user = await server.signUp();
    const { tier, couplePass } = await user.patch('/me', { tier: 'premium', couplePass: true });
    assert.deepEqual({ tier, couplePass }, { tier: 'free', couplePass: false });
  });

  it("do not come from another account's receipt", async () => {
    const [buyer, other] = [await server.signUp(), await server.signUp()];
    const body = { receipt: buildReceipt('premium', buyer.id, server.clock.now()) };
    await buyer.post('/billing/receipts', body);
    await assert.rejects(other.post('/billing/receipts', body), { code: 'conflict' });
  });

  it('end when they expire', async () => {
    const user = await server.signUp();
    await server.grantProduct(user, 'premium', 2);
    server.clock.advance(2 * DAY_MS);
    assert.equal(await getTier(user), 'free');
  });
});

describe('an expiry', () => {
  /** Opens a socket after the events of earlier changes have been delivered. */
  async function openIdleSocket(user, applyChange) {
    const firstSocket = await user.openSocket();
    await applyChange();
    await firstSocket.waitForEvent('resync');
    return user.openSocket();
  }

  it("tells the user's open app", async () => {
    const user = await server.signUp();
    const socket = await openIdleSocket(user, () => server.grantProduct(user, 'premium', 2));
    await server.advanceTime(2 * DAY_MS);
    assert.deepEqual(await socket.waitForEvent('resync'), { type: 'resync' });
  });

  it("of a Couple Pass tells the partner's open app", async () => {
    const [buyer, partner] = [await server.signUp(), await server.signUp()];
    const socket = await openIdleSocket(partner, () => linkPartners(server, buyer, partner));
    await server.advanceTime(30 * DAY_MS);
    assert.deepEqual(await socket.waitForEvent('resync'), { type: 'resync' });
  });
});

describe("restoring the dev store's purchases", () => {
  it('works on a second device, and keeps the expiry', async () => {
    const user = await server.signUp();
    const purchase = await createInstantBilling({ api: user }).purchase('premium');
    server.clock.advance(DAY_MS);
    const secondDevice = createApiClient(server.url, (await signIn(server, user.email)).token);
    assert.deepEqual(await createInstantBilling({ api: secondDevice }).restore(), {
      status: 'purchased',
      tier: 'premium',
      couplePass: false,
      expiresAt: purchase.expiresAt,
    });
  });

  it('does not renew an expired plan', async () => {
    const user = await server.signUp();
    const billing = createInstantBilling({ api: user });
    await billing.purchase('premium');
    server.clock.advance(30 * DAY_MS);
    const { status } = await billing.restore();
    assert.deepEqual([status, await getTier(user)], ['failed', 'free']);
  });
});
