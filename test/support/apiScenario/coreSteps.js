import { randomUUID } from 'node:crypto';
import { buildSwipe, buildUndo } from '../apiClient.js';

export async function runFeedSteps({ call, user }) {
  const { items: films, nextCursor } = await call(user, 'GET /films');
  await call(user, 'GET /films', { query: { cursor: nextCursor } });

  const [film, otherFilm] = films;
  const hate = buildSwipe(otherFilm.id, 'hate');
  const swipes = [buildSwipe(film.id, 'love'), buildSwipe(film.id, 'save'), hate, buildUndo(hate)];
  await call(user, 'POST /swipes', { body: { swipes } });
  await call(user, 'POST /swipes/lookup', { body: { filmIds: [film.id, otherFilm.id] } });

  const params = { filmId: film.id };
  await call(user, 'GET /posters/:key.webp', {
    params: { key: film.posterUrl.match(/\w{32}/)[0] },
  });
  await call(user, 'GET /films/:filmId', { params });
  await call(user, 'GET /search', { query: { title: film.title.slice(0, 3) } });
  await call(user, 'GET /me/films');
  await call(user, 'GET /me/films/:listName', { params: { listName: 'loved' } });
  await call(user, 'GET /watchlist');
  await call(user, 'DELETE /watchlist/:filmId', { params });
  await call(user, 'PUT /watched/:filmId', { params });
}

export async function runSessionSteps({ call, user, friend, stranger }) {
  const limits = { maxRuntime: 150, maxRating: 'R' };
  const { id: sessionId, code } = await call(user, 'POST /sessions', {
    body: { kind: 'friends', source: 'genre', genre: 'Drama', inviteeIds: [friend.id], ...limits },
  });
  const params = { sessionId };
  await call(friend, 'POST /sessions/join', { body: { code } });
  await call(friend, 'POST /sessions/:sessionId/invitations', {
    params,
    body: { inviteeIds: [stranger.id] },
  });
  await call(stranger, 'GET /session-invitations');
  await call(stranger, 'DELETE /session-invitations/:sessionId', { params });
  await call(user, 'DELETE /sessions/:sessionId/participants/:userId', {
    params: { sessionId, userId: stranger.id },
  });
  await call(user, 'PUT /sessions/:sessionId/setup', {
    params,
    body: { source: 'genre', genre: 'Comedy', rewatches: true, ...limits },
  });
  await call(user, 'GET /sessions/:sessionId/deck-preview', { params });
  await call(user, 'FRAME join', { body: { code } });

  const [filmId] = (await call(user, 'POST /sessions/:sessionId/start', { params })).filmIds;
  const at = new Date().toISOString();
  const queue = { id: randomUUID(), sequence: 1 };
  await call(user, 'FRAME vote', {
    body: { sessionId, filmId, verdict: 'skip', isSeen: true, at, sentAt: at, queue },
  });
  await call(user, 'FRAME unvote', { body: { sessionId, filmId } });
  await call(friend, 'FRAME vote', { body: { sessionId, filmId, verdict: 'love' } });
  await call(user, 'GET /sessions/:sessionId', { params });
  await call(friend, 'FRAME leave');
  await call(user, 'FRAME away');
  await call(user, 'POST /sessions/:sessionId/end', { params, body: { filmId } });
  await call(user, 'POST /sessions/:sessionId/pick', { params, body: { filmId } });
  await call(user, 'POST /sessions/:sessionId/next', { params });
  await call(user, 'GET /sessions', { query: { state: 'finished' } });
}

export async function runMatchSteps({ call, user, friend }) {
  await call(user, 'GET /matches');
  await call(user, 'GET /matches/unseen');
  await call(user, 'POST /matches/seen');
  await call(user, 'GET /matches/:userId', { params: { userId: friend.id } });
}

export async function runCoupleSteps({ call, user, friend }) {
  const { code } = await call(user, 'POST /couple/code');
  await call(friend, 'POST /couple/link', { body: { code } });
  await call(user, 'GET /couple');
  await call(user, 'GET /couple/watchlists');
  await call(user, 'DELETE /couple/link');
}
