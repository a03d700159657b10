import { createApiClient } from '../apiClient.js';

export async function runGuestSteps({ call, server, user }) {
  const visitor = createApiClient(server.url);
  const { id, code } = await user.post('/sessions', {});
  await call(visitor, 'GET /guest-invitation', { query: { code } });
  await call(visitor, 'POST /auth/guest', { body: { code, name: 'Sam' } });
  await user.post(`/sessions/${id}/end`);
}
