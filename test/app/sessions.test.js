import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { AppError } from '../../rules/errors.js';
import { dragCard, findTopCard, layOutCardStack } from './support/cardStack';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList } from './support/samples';

const FILMS = buildFilms(20);
const SAM = { id: '1', handle: 'sam', dropped: false, status: 'here', votedCount: 0 };
const NOOR = { ...SAM, id: '2', handle: 'noor' };
const THEO = { id: '3', handle: 'theo' };
const LOBBY = { state: 'lobby', films: [], filmIds: [] };

const LIST_ROUTES = {
  'GET /sessions': buildList([]),
  'GET /session-invitations': buildList([]),
  'GET /contacts': buildList([{ user: THEO, relation: 'match' }]),
};

function buildSession(overrides) {
  return {
    id: '7',
    code: 'K7M4XQ',
    joinUrl: '/join/K7M4XQ',
    hostId: SAM.id,
    kind: 'friends',
    state: 'active',
    version: 5,
    source: 'feed',
    films: FILMS,
    filmIds: FILMS.map((film) => film.id),
    toppedUpCount: 0,
    participants: [SAM, NOOR],
    invitees: [],
    myVotes: {},
    tally: { agreements: 0, clashes: 0 },
    everyoneLoves: [],
    results: null,
    ...overrides,
  };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

function renderSession(overrides, routes) {
  return renderApp({
    path: '/app/session/7',
    routes: { ...LIST_ROUTES, 'GET /sessions/7': buildSession(overrides), ...routes },
  });
}

async function renderRoom(overrides, routes) {
  const app = await renderSession(overrides, routes);
  await layOutCardStack();
  await screen.findByRole('button', { name: 'Love', disabled: false });
  return app;
}

function emitTally(realtime, overrides) {
  const session = buildSession({ ...overrides, films: undefined });
  return act(async () => realtime.emit({ type: 'tally', session }));
}

describe('the room', () => {
  it('sends a drag as a vote, and shows the next card before the reply', async () => {
    const { realtime } = await renderRoom();
    realtime.request.mockReturnValueOnce(new Promise(() => {}));
    await dragCard({ translationX: -150 });
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
    expect(realtime.request).toHaveBeenLastCalledWith({
      type: 'vote',
      sessionId: '7',
      filmId: 'film-1',
      verdict: 'hate',
    });
  });

  it('keeps a card away when the reply is handled before the tally', async () => {
    const { realtime } = await renderRoom();
    realtime.request.mockResolvedValueOnce({ version: 6 });
    await pressButton('Love');
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });

  it('brings the card back and says why when a vote fails', async () => {
    const { realtime } = await renderRoom();
    const error = new AppError('unavailable');
    realtime.request.mockRejectedValueOnce(error);
    await pressButton('Love');
    expect(await screen.findByText(error.message)).toBeOnTheScreen();
    expect(await findTopCard('Film 1')).toBeOnTheScreen();
  });

  it('resumes at the first film without a vote', async () => {
    await renderRoom({ myVotes: { 'film-1': 'love', 'film-2': 'skip' } });
    expect(await findTopCard('Film 3')).toBeOnTheScreen();
  });

  it('drops the swipe hint after the last vote', async () => {
    const myVotes = Object.fromEntries(FILMS.slice(0, -1).map((film) => [film.id, 'hate']));
    const { realtime } = await renderRoom({ kind: 'couple', myVotes });
    realtime.request.mockResolvedValueOnce({ version: 6 });
    expect(screen.getByText(/^Swipe down/)).toBeOnTheScreen();
    await pressButton('Hate');
    await screen.findByText('Your votes are in');
    expect(screen.queryByText(/^Swipe down/)).not.toBeOnTheScreen();
  });

  it('ignores a tally that is older than the one shown', async () => {
    const { realtime } = await renderRoom();
    await emitTally(realtime, { version: 7, tally: { agreements: 2, clashes: 0 } });
    await emitTally(realtime, { version: 6, tally: { agreements: 1, clashes: 0 } });
    await act(() => jest.advanceTimersByTimeAsync(0));
    expect(screen.getByText('2 agreed')).toBeOnTheScreen();
  });

  it('turns input off while offline, and joins again on reconnecting', async () => {
    const { realtime } = await renderRoom();
    await act(async () => realtime.setStatus('offline'));
    expect(screen.getByRole('button', { name: 'Love' })).toBeDisabled();
    realtime.request.mockClear();
    await act(async () => realtime.setStatus('open'));
    expect(realtime.request).toHaveBeenCalledWith({ type: 'join', code: 'K7M4XQ' });
  });

  it('lets the host end on the film that everyone loves', async () => {
    const overrides = { myVotes: { 'film-1': 'love' }, everyoneLoves: ['film-1'] };
    const { rest } = await renderRoom(overrides, { 'POST /sessions/7/end': buildSession() });
    await pressButton('End here');
    await waitFor(() =>
      expect(rest.listBodies('POST /sessions/7/end')).toEqual([{ filmId: 'film-1' }]),
    );
  });
});

describe('the lobby', () => {
  it("hands the join link to the phone's share sheet", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await renderSession(LOBBY);
    await pressButton('Share link');
    expect(share.mock.lastCall[0].message).toContain('http://server.test/join/K7M4XQ');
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
