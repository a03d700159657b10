import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppError } from '../../rules/errors.js';
import { HOLD_DURATION_MS } from '../../src/services/voteQueue';
import { setAppState } from './support/appState';
import { dragCard, findTopCard } from './support/cardStack';
import { createFakeRealtime } from './support/fakeRealtime';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildUser } from './support/samples';
import {
  buildSession,
  emitSession,
  FILMS,
  listSentFrames,
  NOOR,
  renderRoom,
  SAM,
  THEO,
} from './support/sessions';

jest.mock('expo-keep-awake');

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const emitTally = (realtime, overrides) =>
  emitSession(realtime, 'tally', { ...overrides, films: undefined });

/** Renders a room whose server acknowledges every frame, and sends no tally. */
async function renderAcknowledgingRoom(overrides, routes) {
  const app = await renderRoom(overrides, routes);
  app.realtime.request.mockResolvedValue({ version: 6 });
  return app;
}

describe('the room', () => {
  it('sends a drag as a vote, and shows the next card before the reply', async () => {
    const { realtime } = await renderRoom();
    realtime.request.mockReturnValueOnce(new Promise(() => {}));
    await dragCard({ translationX: -150 });
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
    expect(listSentFrames(realtime, 'vote')).toMatchObject([
      { sessionId: '7', filmId: 'film-1', verdict: 'hate' },
    ]);
  });

  it('sends "Seen it" as a skip that marks the film as seen', async () => {
    const { realtime } = await renderAcknowledgingRoom();
    await pressButton('Seen it');
    expect(listSentFrames(realtime, 'vote')).toMatchObject([{ verdict: 'skip', isSeen: true }]);
  });

  it('keeps a card away when the reply is handled before the tally', async () => {
    await renderAcknowledgingRoom();
    await pressButton('Love');
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });

  it('resumes at the first film without a vote', async () => {
    await renderRoom({ myVotes: { 'film-1': 'love', 'film-2': 'skip' } });
    expect(await findTopCard('Film 3')).toBeOnTheScreen();
  });

  it('ignores a tally that is older than the one shown', async () => {
    const { realtime } = await renderRoom();
    await emitTally(realtime, { version: 7, tally: { agreements: 2, clashes: 0 } });
    await emitTally(realtime, { version: 6, tally: { agreements: 1, clashes: 0 } });
    expect(screen.getByText('2 agreed')).toBeOnTheScreen();
  });

  it.each(['stalled', 'offline'])(
    'shows the banner and turns input off while %s',
    async (status) => {
      const { realtime } = await renderRoom();
      await act(async () => realtime.setStatus(status));
      expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Love' })).toBeDisabled();
    },
  );

  it('joins again on reconnecting', async () => {
    const { realtime } = await renderRoom();
    await act(async () => realtime.setStatus('offline'));
    await act(async () => realtime.setStatus('open'));
    expect(listSentFrames(realtime, 'join')).toHaveLength(2);
  });

  it('shows the leading film of three people', async () => {
    await renderRoom({
      participants: [SAM, NOOR, { ...SAM, ...THEO }],
      leader: { filmId: 'film-1', loves: 2 },
    });
    expect(screen.getByText('Leading, 2 of 3: Film 1')).toBeOnTheScreen();
  });

  it('lets the host end on the film that everyone loves', async () => {
    const overrides = { myVotes: { 'film-1': 'love' }, everyoneLoves: ['film-1'] };
    const { rest } = await renderRoom(overrides, { 'POST /sessions/7/end': buildSession() });
    await pressButton('Watch this');
    await waitFor(() =>
      expect(rest.listBodies('POST /sessions/7/end')).toEqual([{ filmId: 'film-1' }]),
    );
  });

  it('keeps the screen on', async () => {
    useKeepAwake.mockClear();
    await renderRoom();
    expect(useKeepAwake).toHaveBeenCalled();
  });
});

describe('a vote without an acknowledgement', () => {
  async function castFailingVote(errorCode) {
    const { realtime } = await renderAcknowledgingRoom();
    realtime.request.mockRejectedValueOnce(new AppError(errorCode));
    await pressButton('Love');
    return realtime;
  }

  async function restartApp(user) {
    await screen.unmountAsync();
    const realtime = createFakeRealtime();
    realtime.request.mockResolvedValue({ version: 6 });
    await renderApp({ user, realtime });
    await screen.findByTestId('card-stack');
    return realtime;
  }

  it('keeps its card away', async () => {
    await castFailingVote('offline');
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });

  it('is sent again after a reconnect, at the same position in the queue', async () => {
    const realtime = await castFailingVote('offline');
    await act(async () => realtime.setStatus('open'));
    const [first, second] = listSentFrames(realtime, 'vote');
    expect(second).toEqual({ ...first, sentAt: expect.any(String) });
  });

  it('is sent again by itself after a server error', async () => {
    const realtime = await castFailingVote('unavailable');
    await waitFor(() => expect(listSentFrames(realtime, 'vote')).toHaveLength(2));
  });

  it('is sent after a restart of the app, from any screen', async () => {
    await castFailingVote('offline');
    expect(listSentFrames(await restartApp(), 'vote')).toMatchObject([
      { filmId: 'film-1', verdict: 'love' },
    ]);
  });

  it('is not sent as another account', async () => {
    await castFailingVote('offline');
    expect(listSentFrames(await restartApp(buildUser({ id: NOOR.id })), 'vote')).toEqual([]);
  });

  it('is not kept once the server has refused it', async () => {
    await castFailingVote('not_found');
    expect(listSentFrames(await restartApp(), 'vote')).toEqual([]);
  });
});

describe('the last vote', () => {
  async function castLastVote(partnerStatus) {
    const myVotes = Object.fromEntries(FILMS.slice(0, -1).map((film) => [film.id, 'hate']));
    const participants = [SAM, { ...NOOR, status: partnerStatus }];
    const { realtime } = await renderAcknowledgingRoom({ myVotes, participants });
    await pressButton('Hate');
    return realtime;
  }

  afterEach(() => setAppState('active'));

  it('is sent at once while someone else is still voting', async () => {
    expect(listSentFrames(await castLastVote('here'), 'vote')).toHaveLength(1);
  });

  it('is sent after a pause if it finishes the session', async () => {
    const realtime = await castLastVote('done');
    expect(listSentFrames(realtime, 'vote')).toEqual([]);
    await advanceTime(HOLD_DURATION_MS);
    expect(listSentFrames(realtime, 'vote')).toHaveLength(1);
  });

  it('can be undone and cast again during that pause', async () => {
    const realtime = await castLastVote('done');
    await pressButton('Undo');
    await pressButton('Love');
    await advanceTime(HOLD_DURATION_MS);
    expect(listSentFrames(realtime, 'vote')).toMatchObject([{ verdict: 'love' }]);
  });

  it('is sent at once when the app goes to the background', async () => {
    const realtime = await castLastVote('done');
    await setAppState('background');
    expect(listSentFrames(realtime, 'vote')).toHaveLength(1);
  });
});

describe('in mid-session', () => {
  afterEach(() => setAppState('active'));

  it('a backgrounded app tells the room that it is away', async () => {
    const { realtime } = await renderRoom();
    await setAppState('background');
    expect(realtime.request).toHaveBeenLastCalledWith({ type: 'away' });
  });

  it('an app that returns joins again', async () => {
    const { realtime } = await renderRoom();
    await setAppState('background');
    await setAppState('active');
    expect(realtime.request).toHaveBeenLastCalledWith({ type: 'join', code: 'K7M4XQ' });
  });

  it('an app that is only inactive stays in the room', async () => {
    const { realtime } = await renderRoom();
    await setAppState('inactive');
    expect(listSentFrames(realtime, 'away')).toEqual([]);
  });
});
