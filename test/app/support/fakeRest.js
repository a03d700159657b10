import { AppError } from '../../../rules/errors.js';

/**
 * An in-memory stand-in for the REST routes, as an axios adapter. `routes` maps "METHOD /path" to
 * a response body, or to a function of `{ body, params }` that returns one or throws an AppError.
 */
export function createFakeRest(routes) {
  const requests = [];

  async function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ route, body });
    try {
      if (!(route in routes)) throw new AppError('not_found');
      const handler = routes[route];
      const data =
        typeof handler === 'function' ? await handler({ body, params: config.params }) : handler;
      return { status: 200, data, headers: {}, config };
    } catch (error) {
      if (!(error instanceof AppError) || error.code === 'offline') throw error;
      const response = { status: error.status, data: { error: error.toJSON() }, headers: {} };
      throw Object.assign(new Error(error.message), { response });
    }
  }

  function listBodies(route) {
    return requests.filter((request) => request.route === route).map((request) => request.body);
  }

  return { routes, adapter, listBodies };
}
