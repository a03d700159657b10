/** The server serves the web build itself. */
export function getServerUrl() {
  return window.location.origin;
}
