import { waitUntil } from './waitUntil.js';

/** Opens a socket for `user`, joins by `code`, and returns the user as a player of that session. */
export async function joinAsPlayer(user, code) {
  const socket = await user.openSocket();
  await socket.request({ type: 'join', code });
  const { session } = await socket.waitForEvent('sessionChanged');
  const sessionId = session.id;
  const vote = (filmId, verdict) => socket.request({ type: 'vote', sessionId, filmId, verdict });

  return {
    ...user,
    socket,
    joinedSession: session,
    vote,
    unvote: (filmId) => socket.request({ type: 'unvote', sessionId, filmId }),
    voteOnAll: (filmIds, verdict) => Promise.all(filmIds.map((filmId) => vote(filmId, verdict))),
    getSession: () => user.get(`/sessions/${sessionId}`),
    startSession: () => user.post(`/sessions/${sessionId}/start`),
    choosePick: (filmId) => user.post(`/sessions/${sessionId}/pick`, { filmId }),
    endSession: (body) => user.post(`/sessions/${sessionId}/end`, body),
  };
}

export async function getStatus(player) {
  const { participants } = await player.getSession();
  return participants.find((participant) => participant.id === player.id).status;
}

export async function disconnectPlayer(player) {
  await player.socket.close();
  await waitUntil(async () => (await getStatus(player)) !== 'here', 'the disconnect');
}

/** The first of `users` opens a lobby, and all of them join it in order. */
export async function openLobby(users, setup = {}) {
  const session = await users[0].post('/sessions', { kind: 'friends', source: 'feed', ...setup });
  const players = [];
  for (const user of users) players.push(await joinAsPlayer(user, session.code));
  return { session, players };
}

export async function startSession(users, setup) {
  const { session: lobby, players } = await openLobby(users, setup);
  const session = await users[0].post(`/sessions/${lobby.id}/start`);
  return { session, players, filmIds: session.filmIds };
}

/** Gives `buyer` a Couple Pass on a test server, and links `partner`. */
export async function linkPartners(server, buyer, partner) {
  await server.grantProduct(buyer, 'couple');
  const { code } = await buyer.post('/couple/code');
  await partner.post('/couple/link', { code });
}
