import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { linkPartners } from '../support/sessions.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const getTier = async (user) => (await user.get('/me')).tier;

describe('entitlements', () => {
  it('come from a receipt that the checker accepts', async () => {
    const user = await server.signUp();
    await user.post('/billing/receipts', { receipt: `premium:${user.id}` });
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
    const body = { receipt: `premium:${buyer.id}` };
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
