import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { leaveAndReturn } from './support/appState';
import { renderApp } from './support/renderApp';

const BANNER_TEXT = "You're offline";
const rejectAsOffline = () => Promise.reject(new AppError('offline'));

/** Notifies NetInfo's subscriber, as its native events and refresh() both do. */
function emitNetworkState(state) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener(state);
  return state;
}

async function renderOfflineApp({ refreshedState, health }) {
  NetInfo.refresh.mockImplementation(async () => emitNetworkState(refreshedState));
  const app = await renderApp({ user: null, routes: { 'GET /health': health } });
  await screen.findByLabelText('Email');
  await act(async () => emitNetworkState({ isConnected: false }));
  await screen.findByText(BANNER_TEXT);
  return app;
}

describe('an app that was offline when it went to the background', () => {
  it('is online on its return if NetInfo now reports a connection', async () => {
    await renderOfflineApp({ refreshedState: { isConnected: true }, health: rejectAsOffline });
    await leaveAndReturn();
    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
  });

  it("is online on its return if the server responds despite NetInfo's state", async () => {
    await renderOfflineApp({ refreshedState: { isConnected: false }, health: { status: 'ok' } });
    await leaveAndReturn();
    await waitFor(() => expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen());
  });

  it('stays offline if the server is unreachable too', async () => {
    const { rest } = await renderOfflineApp({
      refreshedState: { isConnected: false },
      health: rejectAsOffline,
    });
    await leaveAndReturn();
    await waitFor(() => expect(rest.listBodies('GET /health')).toHaveLength(1));
    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });
});
