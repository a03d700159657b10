import { createURL } from 'expo-linking';
import { takeInitialLink } from './pendingLink';

function mapNamesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(serverUrl, { tabs, screens }) {
  return {
    prefixes: [createURL('/'), serverUrl],
    getInitialURL: takeInitialLink,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapNamesToPaths(tabs) }, ...mapNamesToPaths(screens) },
    },
  };
}
