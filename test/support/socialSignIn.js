import { randomUUID } from 'node:crypto';

/** Returns the body of POST /auth/login for the local `provider`. `claims` override the token's. */
export async function buildSocialCredentials(server, provider, claims) {
  const { nonce, nonceHash } = await server.anonymousClient.post('/auth/nonce', {
    provider: 'local',
  });
  // The server's clock may have been moved ahead of the provider's.
  const exp = Math.floor(server.clock.now().getTime() / 1000) + 3600;
  const idToken = await provider.signIdToken({
    sub: randomUUID(),
    nonce: nonceHash,
    exp,
    ...claims,
  });
  return { provider: 'local', idToken, nonce };
}
