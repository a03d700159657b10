import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import App from '../../../App';
import { createApiClient } from '../../../src/api/client';
import { createFakeRealtime } from './fakeRealtime';
import { createFakeRest } from './fakeRest';
import { fixedAdSlot } from './fixedAdSlot';
import { buildFilms, buildList, buildUser } from './samples';

const SERVER_URL = 'http://server.test';

/** Renders the whole app on the fakes, signed in as `user` (null for signed out), at `path`. */
export async function renderApp({
  user = buildUser(),
  path,
  routes,
  services,
  realtime = createFakeRealtime(),
} = {}) {
  const rest = createFakeRest({
    'GET /me': user,
    'GET /films': ({ params }) => ({
      items: params.cursor ? [] : buildFilms(20),
      nextCursor: 'next',
    }),
    'POST /auth/logout': null,
    'POST /swipes': { refused: [] },
    'POST /swipes/lookup': buildList([]),
    ...routes,
  });
  if (user) await AsyncStorage.setItem('login', JSON.stringify({ token: 'token', user }));
  getLinkingURL.mockReturnValue(path ? `${SERVER_URL}${path}` : null);

  await renderAsync(
    <App
      services={{
        serverUrl: SERVER_URL,
        createApi: (options) =>
          createApiClient({ serverUrl: SERVER_URL, adapter: rest.adapter, ...options }),
        createRealtime: () => realtime,
        adSlot: fixedAdSlot,
        ...services,
      }}
    />,
  );
  return { rest, realtime };
}
