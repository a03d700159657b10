import { fireEventAsync, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AppError } from '../../rules/errors.js';
import { formatDate } from '../../src/utils/format';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';
import { enterCode } from './support/signIn';

jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: jest.fn(),
  openAuthSessionAsync: jest.fn(),
}));

const AUTHORIZATION_ENDPOINT = 'https://provider.test/authorize';

function renderWelcome(routes, options) {
  return renderApp({
    user: null,
    ...options,
    routes: {
      'GET /config': { providers: [{ id: 'apple', name: 'Apple' }] },
      'POST /auth/code': {},
      'POST /auth/nonce': {
        nonce: 'nonce',
        nonceHash: 'hash',
        clientId: 'client',
        prompt: 'select_account',
        authorizationEndpoint: AUTHORIZATION_ENDPOINT,
      },
      'POST /auth/login': { token: 'token', user: buildUser({ handle: null }) },
      ...routes,
    },
  });
}

/** Presses the provider's button. The browser returns with the request's state and `fields`. */
async function continueWithProvider(fields) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => {
    const state = new URL(url).searchParams.get('state');
    return { type: 'success', url: `${returnUrl}#${new URLSearchParams({ state, ...fields })}` };
  });
  await fireEventAsync.press(await screen.findByLabelText('Continue with Apple'));
}

describe('the Welcome screen', () => {
  it('submits a pasted code by itself', async () => {
    const { rest } = await renderWelcome();
    await enterCode('123 456');
    await screen.findByText('Your profile');
    expect(rest.listBodies('POST /auth/login')).toEqual([
      { email: 'sam@example.com', code: '123456' },
    ]);
  });

  it('shows no error while the code is incomplete', async () => {
    await renderWelcome();
    await enterCode('12345');
    expect(screen.getByText('We sent it to sam@example.com.')).toBeOnTheScreen();
  });

  it('shows the date of a pending deletion', async () => {
    const purgeAt = '2030-03-14T12:00:00Z';
    await renderWelcome({
      'POST /auth/login': () =>
        Promise.reject(new AppError('deletion_pending', undefined, { purgeAt })),
    });
    await enterCode('123456');
    expect(await screen.findByText(formatDate(purgeAt), { exact: false })).toBeOnTheScreen();
  });

  it('lets a suspended user ask for deletion', async () => {
    const details = { handle: 'sam', deletionToken: 'deletion-token' };
    const { rest } = await renderWelcome({
      'POST /auth/login': () =>
        Promise.reject(new AppError('account_suspended', undefined, details)),
      'POST /auth/deletion': { purgeAt: '2030-03-14T12:00:00Z' },
    });
    await enterCode('123456');
    await pressButton('Delete my data');
    await fireEventAsync.changeText(await screen.findByLabelText('Your handle'), 'sam');
    await pressButton('Delete for good');
    await screen.findByText(/^Your data will be deleted on/);
    expect(rest.listBodies('POST /auth/deletion')).toEqual([details]);
  });

  it('names the session whose link opened the app', async () => {
    await renderWelcome({}, { path: '/join/abc234' });
    await pressButton('Sign in instead');
    expect(await screen.findByText(/straight to session ABC234/)).toBeOnTheScreen();
  });

  it('does not open a used link again after the next sign-in', async () => {
    await renderWelcome(
      { 'POST /auth/login': { token: 'next-token', user: buildUser({ id: '2' }) } },
      { user: buildUser(), path: '/app/settings' },
    );
    await fireEventAsync.press(await screen.findByRole('button', { name: 'Sign out' }));
    await enterCode('123456');
    expect(await screen.findByLabelText('Feed')).toBeSelected();
    expect(screen.queryByText('Sign out')).not.toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  it("asks the provider to post to the server, and waits for the app's scheme", async () => {
    await renderWelcome();
    await continueWithProvider({ id_token: 'id-token' });
    await screen.findByText('Your profile');

    const [url, returnUrl] = openAuthSessionAsync.mock.lastCall;
    expect(returnUrl).toBe('thumbwar://app/sign-in');
    expect(Object.fromEntries(new URL(url).searchParams)).toEqual({
      client_id: 'client',
      nonce: 'hash',
      prompt: 'select_account',
      redirect_uri: 'http://server.test/auth/callback/native',
      response_mode: 'form_post',
      response_type: 'code id_token',
      scope: 'openid email',
      state: expect.any(String),
    });
  });

  it('percent-encodes the spaces in its request', async () => {
    await renderWelcome();
    await continueWithProvider({ id_token: 'id-token' });
    await screen.findByText('Your profile');

    const [url] = openAuthSessionAsync.mock.lastCall;
    expect(url).toContain('scope=openid%20email');
    expect(url).toContain('response_type=code%20id_token');
  });

  it('sends the ID token with its nonce', async () => {
    const { rest } = await renderWelcome();
    await continueWithProvider({ id_token: 'id-token' });
    await screen.findByText('Your profile');
    expect(rest.listBodies('POST /auth/login')).toEqual([
      { provider: 'apple', idToken: 'id-token', nonce: 'nonce' },
    ]);
  });

  it('refuses an answer with another state', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { rest } = await renderWelcome();
    await continueWithProvider({ id_token: 'id-token', state: 'other' });
    expect(await screen.findByText('Apple couldn’t sign you in. Try again.')).toBeOnTheScreen();
    expect(rest.listBodies('POST /auth/login')).toEqual([]);
  });
});
