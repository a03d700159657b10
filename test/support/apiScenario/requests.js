/**
 * A REST call or socket frame as data, so that it can be timed, or changed and sent again.
 *
 * @typedef {object} ScenarioRequest
 * @property {object} user An API client, with its open `socket` if it sends frames.
 * @property {string} route "METHOD /path/:parameter", or "FRAME type".
 * @property {object} [params]
 * @property {object} [query]
 * @property {object} [body]
 */

export function buildPath({ route, params, query }) {
  const pattern = route.split(' ')[1];
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(params[name].toWellFormed()),
  );
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

/** Resolves to the response's body, or rejects with its AppError. */
export function sendScenarioRequest(request) {
  const { user, route, body } = request;
  const [method, frameType] = route.split(' ');
  if (method === 'FRAME') return user.socket.request({ ...body, type: frameType });
  return user.request(method, buildPath(request), body);
}
