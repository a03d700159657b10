import Constants from 'expo-constants';

/** The dev server runs on the host that served the bundle, at the port that dev/run.js names. */
export function getDevServerUrl() {
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!port) return window.location.origin;
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? window.location.hostname;
  return `http://${hostname}:${port}`;
}
