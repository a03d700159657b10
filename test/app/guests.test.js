import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { transferStoredVotes } from '../../src/services/voteQueue';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';
import { enterCode } from './support/signIn';

const CODE = 'K7M4XQ';
const GUEST = buildUser({ id: '9', handle: null, isGuest: true, name: 'Zoë' });
const ROUTES = {
  'GET /guest-invitation': { code: CODE, host: buildUser() },
  'POST /auth/guest': { token: 'guest-token', user: GUEST },
  'GET /me': GUEST,
};

async function submitName() {
  await fireEventAsync.changeText(await screen.findByLabelText('Your name'), GUEST.name);
  await pressButton('Join');
}

const expectJoin = (rest) =>
  waitFor(() => expect(rest.listBodies('POST /sessions/join')).toEqual([{ code: CODE }]));

describe('a guest', () => {
  it('joins the session of the link that opened the app', async () => {
    const { rest } = await renderApp({ user: null, path: `/join/${CODE}`, routes: ROUTES });
    await submitName();
    await expectJoin(rest);
  });

  it('joins the session of a typed code', async () => {
    const { rest } = await renderApp({ user: null, routes: ROUTES });
    await pressButton('Join with a session code');
    await fireEventAsync.changeText(await screen.findByLabelText('Session code'), 'k7m 4xq');
    await pressButton('Next');
    await submitName();
    await expectJoin(rest);
  });

  it('keeps the link that opened the app when their token is refused', async () => {
    const refuseToken = () => Promise.reject(new AppError('unauthorized'));
    const routes = { ...ROUTES, 'POST /sessions/join': refuseToken };
    await renderApp({ user: GUEST, path: `/join/${CODE}`, routes });
    expect(await screen.findByLabelText('Your name')).toBeVisible();
  });

  it('lands on the Sessions tab after signing in', async () => {
    const login = { token: 'member-token', user: buildUser() };
    const routes = { 'POST /auth/code': {}, 'POST /auth/login': login };
    const { rest } = await renderApp({ user: GUEST, routes });
    await pressButton('Sign up or sign in');
    rest.routes['GET /me'] = login.user;
    await enterCode('123456');
    expect(await screen.findByLabelText('Sessions')).toBeSelected();
  });
});

describe('transferStoredVotes', () => {
  it("moves only the guest's votes to the account", async () => {
    const frame = JSON.stringify({ type: 'vote', queue: { id: 'a', sequence: 1 } });
    for (const key of ['voteQueue:9:a:1', 'voteQueue:90:a:1']) {
      await AsyncStorage.setItem(key, frame);
    }
    await transferStoredVotes('9', '1');
    expect((await AsyncStorage.getAllKeys()).sort()).toEqual([
      'voteQueue:1:a:1',
      'voteQueue:90:a:1',
    ]);
  });
});
