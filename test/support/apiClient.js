import { randomUUID } from 'node:crypto';
import { AppError } from '../../rules/errors.js';
import { openSocket } from './socketClient.js';

/** Builds an entry of POST /swipes. */
export function buildSwipe(filmId, action, at = new Date()) {
  return { id: randomUUID(), filmId, action, at: at.toISOString() };
}

export function buildUndo(swipe) {
  return { ...buildSwipe(swipe.filmId, 'undo'), undoes: swipe.id };
}

/**
 * A client of the real API. Its methods resolve to the response body, and reject with an AppError
 * that has the response's `status`: `assert.rejects(client.get('/me'), { status: 401 })`.
 */
export function createApiClient(serverUrl, token) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    const responseBody = hasJson ? await response.json() : (await response.text()) || null;
    if (response.status < 400) return responseBody;
    throw Object.assign(AppError.fromJSON(responseBody.error), { status: response.status });
  }

  return {
    token,
    request,
    get: (path) => request('GET', path),
    post: (path, body, headers) => request('POST', path, body, headers),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
    openSocket: () => openSocket(serverUrl, token),

    /** Gives every one of `filmIds` the same swipe. */
    swipeFilms(filmIds, action) {
      return request('POST', '/swipes', { swipes: filmIds.map((id) => buildSwipe(id, action)) });
    },
  };
}
