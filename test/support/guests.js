import { createApiClient } from './apiClient.js';
import { joinAsPlayer, openLobby } from './sessions.js';

/** Creates a guest with the session `code`, and returns its client with `id`. It has not joined. */
export async function createGuest(server, code, name = 'Sam') {
  const { token, user } = await createApiClient(server.url).post('/auth/guest', { code, name });
  return { ...createApiClient(server.url, token), id: user.id };
}

export async function joinAsGuest(server, code, name) {
  return joinAsPlayer(await createGuest(server, code, name), code);
}

/** Returns `{ session, host, guest }`, with a new member and a new guest as players. */
export async function openGuestLobby(server) {
  const { session, players } = await openLobby([await server.signUp()]);
  return { session, host: players[0], guest: await joinAsGuest(server, session.code) };
}

export async function startGuestSession(server) {
  const { host, guest } = await openGuestLobby(server);
  return { session: await host.startSession(), host, guest };
}
