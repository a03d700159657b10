/** Extends app.json, so that the server's /join links open the installed app. */
export default function createAppConfig({ config }) {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) return config;

  const { hostname } = new URL(serverUrl);
  const joinLinkFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/join' }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [joinLinkFilter] },
  };
}
