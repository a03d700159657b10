import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createApiClient } from '../support/apiClient.js';
import { signIn } from '../support/signUp.js';
import { startTestServer } from '../support/testServer.js';

const SPENT_CODE = { code: 'invalid_code', message: /Ask for a new one/ };

const server = await startTestServer();
after(() => server.close());

async function requestCode(email) {
  await server.anonymousClient.post('/auth/code', { email });
  return server.mailbox.readCode(email);
}

function submitCode(email, code) {
  return server.anonymousClient.post('/auth/login', { email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('sign-in by email code', () => {
  it('creates a free account without a profile', async () => {
    const { user } = await signIn(server, 'new@example.com');
    assert.deepEqual([user.handle, user.tier, user.status], [null, 'free', 'active']);
  });

  it('ignores letter case and outer spaces in the address', async () => {
    const { user } = await signIn(server, 'case@example.com');
    await server.anonymousClient.post('/auth/code', { email: ' CASE@Example.com ' });
    const login = await submitCode('Case@example.com', server.mailbox.readCode('case@example.com'));
    assert.equal(login.user.id, user.id);
  });

  it('accepts a code typed with a space', async () => {
    const code = await requestCode('space@example.com');
    const login = await submitCode('space@example.com', `${code.slice(0, 3)} ${code.slice(3)}`);
    assert.equal(login.user.email, 'space@example.com');
  });

  it('accepts a code once, also when two requests race', async () => {
    const email = 'once@example.com';
    const code = await requestCode(email);
    const results = await Promise.allSettled([submitCode(email, code), submitCode(email, code)]);
    assert.deepEqual(results.map((result) => result.status).sort(), ['fulfilled', 'rejected']);
  });

  it('refuses a code after 10 minutes', async () => {
    const code = await requestCode('late@example.com');
    server.clock.advance(10 * MINUTE_MS);
    await assert.rejects(submitCode('late@example.com', code), SPENT_CODE);
  });

  it('does not tell the user to ask for a new code after one typo', async () => {
    const code = await requestCode('typo@example.com');
    await assert.rejects(submitCode('typo@example.com', getWrongCode(code)), {
      message: 'That code is wrong. Check the latest email.',
    });
  });

  it('refuses the right code after five wrong ones', async () => {
    const email = 'guess@example.com';
    const code = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      await assert.rejects(submitCode(email, getWrongCode(code)), { code: 'invalid_code' });
    }
    await assert.rejects(submitCode(email, code), SPENT_CODE);
  });

  it('accepts the earlier code after a resend', async () => {
    const earlierCode = await requestCode('resend@example.com');
    await requestCode('resend@example.com');
    assert.ok((await submitCode('resend@example.com', earlierCode)).token);
  });

  it('gives an earlier code no more tries through a resend', async () => {
    const email = 'retry@example.com';
    const earlierCode = await requestCode(email);
    for (let attempt = 0; attempt < 5; attempt += 1) {
      if (attempt === 3) await requestCode(email);
      await assert.rejects(submitCode(email, getWrongCode(earlierCode)), { code: 'invalid_code' });
    }
    await assert.rejects(submitCode(email, earlierCode), { code: 'invalid_code' });
  });

  it('refuses a sixth code for one address in 10 minutes', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode('flood@example.com');
    await assert.rejects(requestCode('flood@example.com'), { status: 429 });
  });

  it('lets eight people on one network sign up, each with a resend and a typo', async () => {
    for (let index = 0; index < 8; index += 1) {
      const email = `guest${index}@example.com`;
      await requestCode(email);
      const code = await requestCode(email);
      await assert.rejects(submitCode(email, getWrongCode(code)), { code: 'invalid_code' });
      assert.equal((await submitCode(email, code)).user.email, email);
    }
  });

  it('reports a mail that could not be sent, and keeps the earlier code', async (t) => {
    const code = await requestCode('bounce@example.com');
    t.mock.method(server.mailbox, 'sendMail', () => Promise.reject(new Error('SMTP is down')));
    t.mock.method(server.context.logger, 'error', () => {});
    await assert.rejects(requestCode('bounce@example.com'), { code: 'mail_failed' });
    assert.ok((await submitCode('bounce@example.com', code)).token);
  });
});

describe('tokens', () => {
  it('answers 401 without a valid token', async () => {
    await assert.rejects(server.anonymousClient.get('/me'), { status: 401 });
    await assert.rejects(createApiClient(server.url, 'forged').get('/me'), { status: 401 });
  });

  it('ends only the signing-out device', async () => {
    const user = await server.signUp();
    const otherDevice = createApiClient(server.url, (await signIn(server, user.email)).token);
    await user.post('/auth/logout');
    await assert.rejects(user.get('/me'), { status: 401 });
    assert.equal((await otherDevice.get('/me')).id, user.id);
  });

  it("closes a token's sockets on sign-out", async () => {
    const user = await server.signUp();
    const socket = await user.openSocket();
    await user.post('/auth/logout');
    assert.equal(await socket.closed, UNAUTHORIZED_CLOSE_CODE);
  });
});
