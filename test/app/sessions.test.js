import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildList } from './support/samples';
import {
  buildSession,
  emitSession,
  LIST_ROUTES,
  LOBBY,
  NOOR,
  renderSession,
  SAM,
  THEO,
} from './support/sessions';

describe('the lobby', () => {
  it("hands the join link to the phone's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderSession(LOBBY);
    await pressButton('Share link');
    expect(share.mock.lastCall[0].message).toContain('http://server.test/join/K7M4XQ');
  });

  it('lets a participant start once the host has been away for too long', async () => {
    const { realtime } = await renderSession({ ...LOBBY, hostId: NOOR.id });
    await screen.findByText('Waiting for @noor to start');
    await emitSession(realtime, 'sessionChanged', {
      ...LOBBY,
      hostId: NOOR.id,
      canAnyoneStart: true,
    });
    expect(screen.getByRole('button', { name: 'Start swiping' })).toBeEnabled();
  });

  it('marks the participant whose limit refused the start, and offers the host no plan', async () => {
    const error = new AppError('limit_reached', undefined, { userId: NOOR.id });
    await renderSession(LOBBY, { 'POST /sessions/7/start': () => Promise.reject(error) });
    await pressButton('Start swiping');
    expect(await screen.findByText('At the limit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Get unlimited sessions' })).not.toBeOnTheScreen();
  });

  it('invites another contact', async () => {
    const route = 'POST /sessions/7/invitations';
    const { rest } = await renderSession(LOBBY, { [route]: buildSession(LOBBY) });
    await pressButton('Invite');
    await userEvent.press(await screen.findByRole('checkbox', { name: '@theo' }));
    await pressButton('Send invitation');
    await waitFor(() => expect(rest.listBodies(route)).toEqual([{ inviteeIds: [THEO.id] }]));
  });
});

describe('the results', () => {
  it('show a dash for a pair without a common verdict', async () => {
    const results = {
      pick: 'film-1',
      loved: [],
      closestCalls: ['film-1'],
      clashes: [],
      pairs: [{ userA: SAM.id, userB: NOOR.id, agreement: null }],
      votes: { [SAM.id]: { 'film-1': 'love' }, [NOOR.id]: {} },
    };
    await renderSession({ state: 'finished', results });
    expect(await screen.findByRole('button', { name: /You & @noor/ })).toHaveTextContent(/–$/);
  });
});

describe('the setup', () => {
  it('invites the person whose page it was opened from', async () => {
    const routes = { ...LIST_ROUTES, 'GET /people/2': NOOR, 'POST /sessions': buildSession(LOBBY) };
    const { rest } = await renderApp({ path: '/app/new-session?inviteeId=2', routes });
    await pressButton('Create and invite 1');
    await screen.findByText('Friends join with this code');
    expect(rest.listBodies('POST /sessions')).toMatchObject([
      { source: 'feed', inviteeIds: [NOOR.id] },
    ]);
  });
});

describe('the choice of rewatches', () => {
  it('is sent with the setup', async () => {
    const routes = { ...LIST_ROUTES, 'POST /sessions': buildSession(LOBBY) };
    const { rest } = await renderApp({ path: '/app/new-session', routes });
    await userEvent.press(await screen.findByRole('radio', { name: 'Rewatches too' }));
    await pressButton('Create session');
    await waitFor(() =>
      expect(rest.listBodies('POST /sessions')).toMatchObject([{ rewatches: true }]),
    );
  });
});

describe('a join link', () => {
  it('offers Premium at the free limit', async () => {
    const routes = {
      ...LIST_ROUTES,
      'POST /sessions/join': () => Promise.reject(new AppError('limit_reached')),
    };
    await renderApp({ path: '/join/K7M4XQ', routes });
    expect(await screen.findByRole('button', { name: 'Get unlimited sessions' })).toBeOnTheScreen();
  });
});

describe('the Sessions tab', () => {
  it('declines a waiting invitation', async () => {
    const route = 'DELETE /session-invitations/7';
    const invitations = buildList([
      { sessionId: '7', code: 'K7M4XQ', kind: 'friends', inviter: NOOR },
    ]);
    const routes = { ...LIST_ROUTES, 'GET /session-invitations': invitations, [route]: null };
    const { rest } = await renderApp({ path: '/app/sessions', routes });
    await pressButton('Decline');
    await waitFor(() => expect(rest.listBodies(route)).toHaveLength(1));
  });
});

describe('the Couple screen', () => {
  it('still offers unlinking after the pass has run out', async () => {
    const routes = { ...LIST_ROUTES, 'GET /couple': { partner: NOOR, couplePass: false } };
    await renderApp({ path: '/app/couple', routes });
    await screen.findByText('Your Couple Pass has run out');
    expect(screen.getByRole('button', { name: 'Unlink' })).toBeEnabled();
  });
});
