import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildList } from './support/samples';

const NOOR = { id: '2', handle: 'noor' };
const SESSION_INVITATION = { sessionId: '9', code: 'K7M4XQ', kind: 'friends', inviter: NOOR };
const INVITING_TRIBE = {
  id: '3',
  name: 'Night Owls',
  visibility: 'private',
  memberCount: 1,
  isInvited: true,
  inviter: NOOR,
};
const ROUTES = {
  'GET /tribes': buildList([]),
  'GET /tribes/invitations': buildList([INVITING_TRIBE]),
  'GET /sessions': buildList([]),
  'GET /couple': { partner: null, couplePass: false, linkCode: null },
  'PUT /blocks/2': null,
  'POST /reports': null,
};
const SESSION_ROUTES = { ...ROUTES, 'GET /session-invitations': buildList([SESSION_INVITATION]) };

describe.each([
  ['session', '/app/sessions', SESSION_ROUTES],
  ['Tribe', '/app/tribes', ROUTES],
])('a %s invitation', (_kind, path, routes) => {
  it('lets the invitee block its sender', async () => {
    const { rest } = await renderApp({ path, routes });
    await pressButton('More about @noor');
    await pressButton('Block');
    await screen.findByText('Block @noor?');
    await pressButton('Block');
    await waitFor(() => expect(rest.listBodies('PUT /blocks/2')).toHaveLength(1));
  });

  it('lets the invitee report its sender', async () => {
    const { rest } = await renderApp({ path, routes });
    await pressButton('More about @noor');
    await pressButton('Report');
    await userEvent.press(await screen.findByRole('radio', { name: 'Spam' }));
    await pressButton('Send report');
    const expected = [{ targetType: 'user', targetId: NOOR.id, reason: 'Spam' }];
    await waitFor(() => expect(rest.listBodies('POST /reports')).toEqual(expected));
  });
});

describe('a session invitation that is waiting when the app opens', () => {
  it('takes no tap as it drops in', async () => {
    const { rest } = await renderApp({ routes: SESSION_ROUTES });
    await pressButton('Decline');
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(rest.listBodies('DELETE /session-invitations/9')).toHaveLength(0);
  });

  it('can be put off after 500 ms', async () => {
    await renderApp({ routes: SESSION_ROUTES });
    await screen.findByRole('button', { name: 'Accept' });
    await act(() => jest.advanceTimersByTimeAsync(500));
    await pressButton('Decide later');
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });
});

describe('a couple code in the session box', () => {
  it('opens the Couple screen with the code filled in', async () => {
    const error = new AppError('not_found', 'Session not found', { coupleCode: 'W9P3ZD' });
    await renderApp({
      path: '/app/sessions',
      routes: { ...ROUTES, 'POST /sessions/join': () => Promise.reject(error) },
    });
    fireEvent.changeText(await screen.findByLabelText('Session code'), 'w9p3zd');
    await pressButton('Join');
    expect(await screen.findByLabelText('Partner code')).toHaveDisplayValue('W9P3ZD');
  });
});

describe("a guest's session invitation", () => {
  const invitation = { ...SESSION_INVITATION, inviter: { id: '2', name: 'Sam', isGuest: true } };
  const routes = { ...ROUTES, 'GET /session-invitations': buildList([invitation]) };

  it('lets the invitee block its sender', async () => {
    const { rest } = await renderApp({ path: '/app/sessions', routes });
    await pressButton('More about Sam');
    await pressButton('Block');
    await screen.findByText('Block Sam?');
    await pressButton('Block');
    await waitFor(() => expect(rest.listBodies('PUT /blocks/2')).toHaveLength(1));
  });
});
