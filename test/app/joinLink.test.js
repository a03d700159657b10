import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';
import { enterCode } from './support/signIn';

const JOIN_PATH = '/join/K7M4XQ';
const JOIN_ROUTE = 'POST /sessions/join';

async function renderSignInForm(path) {
  const app = await renderApp({
    user: null,
    path,
    routes: {
      'POST /auth/code': {},
      'POST /auth/login': { token: 'token', user: buildUser({ handle: null, genres: [] }) },
      'PATCH /me': buildUser(),
      'GET /me': buildUser(),
    },
  });
  if (path) await pressButton('Sign in instead');
  return app;
}

async function signUp() {
  await enterCode('123456');
  const { handle, genres } = buildUser();
  await fireEventAsync.changeText(await screen.findByLabelText('Handle'), handle);
  for (const name of genres) await fireEventAsync.press(screen.getByRole('checkbox', { name }));
  await pressButton('Start swiping');
}

describe('a join link that is opened while signed out', () => {
  it('joins the session after sign-up', async () => {
    const { rest } = await renderSignInForm(JOIN_PATH);
    await signUp();
    await waitFor(() => expect(rest.listBodies(JOIN_ROUTE)).toEqual([{ code: 'K7M4XQ' }]));
  });

  it('joins the session although the app restarts before sign-up', async () => {
    await renderSignInForm(JOIN_PATH);
    await screen.findByLabelText('Email');
    await screen.unmountAsync();

    const { rest } = await renderSignInForm();
    await signUp();
    await waitFor(() => expect(rest.listBodies(JOIN_ROUTE)).toEqual([{ code: 'K7M4XQ' }]));
  });

  it('does not open again at the next launch', async () => {
    const firstLaunch = await renderSignInForm(JOIN_PATH);
    await signUp();
    await waitFor(() => expect(firstLaunch.rest.listBodies(JOIN_ROUTE)).toHaveLength(1));
    await screen.unmountAsync();

    const { rest } = await renderApp();
    expect(await screen.findByLabelText('Feed')).toBeSelected();
    expect(rest.listBodies(JOIN_ROUTE)).toEqual([]);
  });
});
