// The server behind a load balancer or another reverse proxy.
import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startTestServer } from '../support/testServer.js';

// Google Cloud's load balancer has the longest of the common defaults.
const LOAD_BALANCER_IDLE_SECONDS = 600;
const SIGN_IN_REQUESTS_PER_ADDRESS = 1000;

const server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
after(() => server.close());

/** Sends an invalid sign-in request as a proxy would forward it, and returns its status. */
function forwardRequest({ anonymousClient }, clientAddress) {
  const headers = { 'X-Forwarded-For': clientAddress };
  return anonymousClient.post('/auth/code', {}, headers).catch((error) => error.status);
}

describe('behind a proxy', () => {
  it('an idle connection stays open for longer than the proxy keeps it', async () => {
    const response = await fetch(`${server.url}/health`);
    const [, seconds] = response.headers.get('Keep-Alive').match(/timeout=(\d+)/);
    assert.ok(Number(seconds) > LOAD_BALANCER_IDLE_SECONDS);
  });

  it('each client has a sign-in limit of its own', async () => {
    for (let count = 0; count < SIGN_IN_REQUESTS_PER_ADDRESS; count += 1) {
      await forwardRequest(server, '192.0.2.1');
    }
    const statuses = [
      await forwardRequest(server, '192.0.2.1'),
      await forwardRequest(server, '192.0.2.2'),
    ];
    assert.deepEqual(statuses, [429, 400]);
  });

  it('a server without TRUST_PROXY warns once', async (t) => {
    const unconfiguredServer = await startTestServer({ databaseUrl: server.databaseUrl });
    t.after(() => unconfiguredServer.close());
    const warn = t.mock.method(unconfiguredServer.context.logger, 'warn');
    await forwardRequest(unconfiguredServer, '192.0.2.1');
    await forwardRequest(unconfiguredServer, '192.0.2.2');
    assert.equal(warn.mock.callCount(), 1);
  });
});
