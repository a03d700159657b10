import { createURL } from 'expo-linking';
import { SCREENS, TABS } from './routes';
import { takeInitialLink } from './pendingLink';

function mapNamesToPaths(routes) {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

export function createLinking(serverUrl) {
  return {
    prefixes: [createURL('/'), serverUrl],
    getInitialURL: takeInitialLink,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapNamesToPaths(TABS) }, ...mapNamesToPaths(SCREENS) },
    },
  };
}
