import { randomBytes } from 'node:crypto';
import { createApiClient } from './apiClient.js';

/** Signs in by email code, and returns `{ token, user }`. `server` has a `url` and a `mailbox`. */
export async function signIn(server, email) {
  const client = createApiClient(server.url);
  await client.post('/auth/code', { email });
  return client.post('/auth/login', { email, code: server.mailbox.readCode(email) });
}

/** Creates an account with a profile, and returns its client with `id`, `handle` and `email`. */
export async function signUp(server, profile = {}) {
  const { handle = `user_${randomBytes(4).toString('hex')}` } = profile;
  const { genres = ['Drama', 'Comedy', 'Action'] } = profile;
  const email = `${handle.toLowerCase()}@example.com`;
  const client = createApiClient(server.url, (await signIn(server, email)).token);
  const { id } = await client.patch('/me', { handle, genres });
  return { ...client, id, handle, email };
}

export function signUpUsers(server, userCount) {
  return Promise.all(Array.from({ length: userCount }, () => server.signUp()));
}

/** Returns the token that comes with the refusal of a suspended user's sign-in. */
export async function fetchDeletionToken(server, user) {
  const refusal = await signIn(server, user.email).catch((error) => error);
  return refusal.details.deletionToken;
}
