import { randomUUID } from 'node:crypto';
import { createApiClient } from '../apiClient.js';
import { setUserStatus } from '../people.js';
import { createPicture } from '../photos.js';
import { fetchDeletionToken } from '../signUp.js';

/** An account's life, from its first sign-in to its deletion request. */
export async function runAccountSteps({ call, server }) {
  const { anonymousClient } = server;
  const handle = `new_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@example.com`;

  async function signIn() {
    await call(anonymousClient, 'POST /auth/code', { body: { email } });
    const body = { email, code: server.mailbox.readCode(email) };
    const { token } = await call(anonymousClient, 'POST /auth/login', { body });
    return createApiClient(server.url, token);
  }

  await call(anonymousClient, 'GET /config');
  await call(anonymousClient, 'POST /auth/nonce', { body: { provider: 'local' } });
  await call(anonymousClient, 'POST /auth/callback/:client', {
    params: { client: 'web' },
    body: { state: 'state', id_token: 'token' },
  });
  await call(await signIn(), 'POST /auth/logout');

  const user = await signIn();
  await call(user, 'PATCH /me', { body: { handle, genres: ['Drama', 'Comedy', 'War'] } });
  await call(user, 'POST /me/deletion', { body: { handle: (await user.get('/me')).handle } });
}

export async function runSuspensionSteps({ call, server }) {
  const user = await server.signUp();
  await setUserStatus(server.db, user, 'suspended');
  const body = { deletionToken: await fetchDeletionToken(server, user), handle: user.handle };
  await call(server.anonymousClient, 'POST /auth/deletion', { body });
}

export async function runProfileSteps({ call, user, friend, stranger }) {
  const form = new FormData();
  const picture = await createPicture({ width: 1600, height: 1200 }).jpeg().toBuffer();
  form.append('photo', new Blob([picture]), 'photo.jpg');
  const { url } = await call(user, 'POST /uploads', { body: form });
  await call(user, 'GET /photos/:name', { params: { name: url.split('/').at(-1) } });

  const { handle, genres } = await call(user, 'GET /me');
  await call(friend, 'GET /handles/:handle', { params: { handle } });
  await call(user, 'PATCH /me', { body: { handle, genres, photoUrl: url, bannerUrl: url } });
  await call(friend, 'GET /people/:userId', { params: { userId: user.id } });
  await call(user, 'GET /contacts');
  await call(user, 'GET /me/activity');

  const params = { userId: stranger.id };
  await call(user, 'PUT /blocks/:userId', { params });
  await call(user, 'GET /blocks');
  await call(user, 'DELETE /blocks/:userId', { params });
}
