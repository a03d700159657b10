/** A phone build gets its server's address from the build setting EXPO_PUBLIC_SERVER_URL. */
export function getServerUrl() {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) {
    throw new Error('EXPO_PUBLIC_SERVER_URL was not set at build time. Expected an https:// URL.');
  }
  return serverUrl.replace(/\/+$/, '');
}
