/** The API gives its own pictures as paths, so that they work at any address of the server. */
export function resolveUrl(serverUrl, url) {
  return url.startsWith('/') ? `${serverUrl}${url}` : url;
}
