import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { startLocalIdentityProvider } from '../../dev/server/localIdentityProvider.js';
import { MINUTE_MS } from '../../rules/time.js';
import { createProvider } from '../../server/accounts/social/provider.js';
import { getVerifiedEmail } from '../../server/accounts/social/verifiedEmail.js';
import { createLogger } from '../../server/platform/logger.js';
import { optionalSettingsSchema } from '../../server/settings.js';
import { createApiClient } from '../support/apiClient.js';
import { buildSocialCredentials } from '../support/socialSignIn.js';
import { startTestServer } from '../support/testServer.js';

const REFUSAL = { status: 401, code: 'invalid_code' };

const provider = await startLocalIdentityProvider();
const server = await startTestServer({ environment: provider.environment });
after(() => Promise.all([server.close(), provider.close()]));

const buildCredentials = (claims) => buildSocialCredentials(server, provider, claims);
const submitLogin = (credentials) => server.anonymousClient.post('/auth/login', credentials);
const signInWithClaims = async (claims) => submitLogin(await buildCredentials(claims));

describe('the providers', () => {
  it('has none by default', () => {
    assert.deepEqual(optionalSettingsSchema.parse({}).OIDC_PROVIDERS, []);
  });

  it('refuses a setting that is not JSON', () => {
    assert.throws(() => optionalSettingsSchema.parse({ OIDC_PROVIDERS: 'google' }), /must be JSON/);
  });

  it('lists those of the settings', async () => {
    const { providers } = await server.anonymousClient.get('/config');
    assert.deepEqual(providers, [{ id: 'local', name: 'Local ID' }]);
  });

  it('issues no nonce for one that is off', async () => {
    await assert.rejects(server.anonymousClient.post('/auth/nonce', { provider: 'other' }), {
      status: 400,
    });
  });

  it('signs nobody in through one that is off', async () => {
    const credentials = { ...(await buildCredentials()), provider: 'other' };
    await assert.rejects(submitLogin(credentials), { status: 400 });
  });

  for (const [issuer, expected] of [
    ['https://accounts.google.com', 'select_account'],
    ['https://appleid.apple.com', null],
  ]) {
    it(`has the prompt ${expected} for ${issuer}`, () => {
      assert.equal(createProvider({ issuer }).prompt, expected);
    });
  }

  it('reports an outage, and recovers from it', async (t) => {
    const client = createProvider(
      server.context.settings.OIDC_PROVIDERS[0],
      createLogger('silent'),
    );
    const idToken = await provider.signIdToken({ sub: 'outage' });
    t.mock.method(globalThis, 'fetch', async () => new Response('', { status: 503 }), { times: 1 });
    await assert.rejects(client.verifyIdToken(idToken, new Date()), { code: 'unavailable' });
    assert.equal((await client.verifyIdToken(idToken, new Date())).sub, 'outage');
  });
});

describe('the account of a social sign-in', () => {
  it('is created with the verified address', async () => {
    const { token } = await signInWithClaims({ email: 'New@Example.com', email_verified: true });
    const user = await createApiClient(server.url, token).get('/me');
    assert.deepEqual([user.email, user.handle], ['new@example.com', null]);
  });

  it('is found by its subject after the address has changed', async () => {
    const claims = { sub: 'mover', email_verified: true };
    const first = await signInWithClaims({ ...claims, email: 'before@example.com' });
    const second = await signInWithClaims({ ...claims, email: 'after@example.com' });
    assert.equal(second.user.id, first.user.id);
  });

  for (const value of [true, 'true']) {
    it(`is found by its address when email_verified is ${JSON.stringify(value)}`, async () => {
      const { id, email } = await server.signUp();
      assert.equal((await signInWithClaims({ email, email_verified: value })).user.id, id);
    });
  }

  for (const value of [false, 'false', undefined]) {
    it(`is new and has no address when email_verified is ${JSON.stringify(value)}`, async () => {
      const { email } = await server.signUp();
      const { user } = await signInWithClaims({ email, email_verified: value });
      assert.deepEqual([user.email, user.handle], [null, null]);
    });
  }

  it('is created once when first sign-ins race', async () => {
    const attempts = await Promise.all(
      Array.from({ length: 4 }, () => buildCredentials({ sub: 'racer' })),
    );
    const logins = await Promise.all(attempts.map(submitLogin));
    assert.equal(new Set(logins.map((login) => login.user.id)).size, 1);
  });

  it('is refused while its deletion is pending', async () => {
    const user = await server.signUp();
    await user.post('/me/deletion', { handle: user.handle });
    const claims = { email: user.email, email_verified: true };
    await assert.rejects(signInWithClaims(claims), { code: 'deletion_pending' });
  });

  it('takes an address from Google only if Google hosts it', () => {
    const getEmail = (claims) =>
      getVerifiedEmail('https://accounts.google.com', { email_verified: true, ...claims });
    assert.equal(getEmail({ email: 'sam@gmail.com' }), 'sam@gmail.com');
    assert.equal(getEmail({ email: 'sam@example.com', hd: 'example.com' }), 'sam@example.com');
    assert.equal(getEmail({ email: 'sam@example.com' }), null);
  });
});

describe('the ID token', () => {
  for (const [name, claims] of [
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'another-app' }],
    ['an expiry in the past', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['no nonce', { nonce: undefined }],
  ]) {
    it(`is refused with ${name}`, async () => {
      await assert.rejects(signInWithClaims(claims), REFUSAL);
    });
  }

  it("is refused with another token's signature", async () => {
    const [credentials, other] = [await buildCredentials(), await buildCredentials()];
    const idToken = credentials.idToken.split('.').with(2, other.idToken.split('.')[2]).join('.');
    await assert.rejects(submitLogin({ ...credentials, idToken }), REFUSAL);
  });

  it('is refused without a signature', async () => {
    const credentials = await buildCredentials();
    const idToken = new UnsecuredJWT(decodeJwt(credentials.idToken)).encode();
    await assert.rejects(submitLogin({ ...credentials, idToken }), REFUSAL);
  });

  it('is refused when it is no JWT', async () => {
    await assert.rejects(submitLogin({ ...(await buildCredentials()), idToken: 'text' }), REFUSAL);
  });
});

describe('the nonce', () => {
  it('works once, also when two requests race', async () => {
    const credentials = await buildCredentials();
    const results = await Promise.allSettled([submitLogin(credentials), submitLogin(credentials)]);
    assert.deepEqual(
      results.flatMap((result) => result.reason?.status ?? []),
      [401],
    );
  });

  it('must be the one that the token was issued for', async () => {
    const [credentials, { nonce }] = [await buildCredentials(), await buildCredentials()];
    await assert.rejects(submitLogin({ ...credentials, nonce }), REFUSAL);
  });

  it('cannot be read from the token', async () => {
    const credentials = await buildCredentials();
    const { nonce } = decodeJwt(credentials.idToken);
    await assert.rejects(submitLogin({ ...credentials, nonce }), REFUSAL);
  });

  it('expires after 20 minutes', async () => {
    const credentials = await buildCredentials();
    server.clock.advance(20 * MINUTE_MS);
    await assert.rejects(submitLogin(credentials), REFUSAL);
  });
});

describe('POST /auth/callback/:client', () => {
  function postAnswer(client) {
    return fetch(`${server.url}/auth/callback/${client}`, {
      method: 'POST',
      body: new URLSearchParams({ state: 's', code: 'c', id_token: 't' }),
      redirect: 'manual',
    });
  }

  for (const [client, expectedLocation] of [
    ['web', '/app/sign-in#state=s&id_token=t'],
    ['native', 'thumbwar://app/sign-in#state=s&id_token=t'],
  ]) {
    it(`passes the answer on to the ${client} app`, async () => {
      const { status, headers } = await postAnswer(client);
      assert.deepEqual([status, headers.get('Location')], [303, expectedLocation]);
    });
  }

  it('redirects nowhere else', async () => {
    assert.equal((await postAnswer('elsewhere')).status, 404);
  });
});
