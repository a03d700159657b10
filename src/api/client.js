import { create as createAxios } from 'axios';
import { AppError } from '../../rules/errors.js';

const REQUEST_TIMEOUT_MS = 12_000;

function convertAxiosError(error) {
  const { response } = error;
  if (response?.data?.error?.code) return AppError.fromJSON(response.data.error);
  // A response in another shape comes from a proxy in front of the server.
  if (response) return new AppError(response.status === 413 ? 'too_large' : 'unavailable');
  return new AppError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
}

/**
 * A REST client that is bound to one token for its whole life. Its methods take axios's arguments,
 * resolve to the response body and reject with an AppError.
 */
export function createApiClient({ serverUrl, token, onUnauthorized, adapter }) {
  const client = createAxios({
    baseURL: serverUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });
  client.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      const error = convertAxiosError(axiosError);
      if (error.code === 'unauthorized') onUnauthorized();
      throw error;
    },
  );
  return client;
}
