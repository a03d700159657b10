import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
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
