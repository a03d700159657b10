import { act, screen } from '@testing-library/react-native';
import { layOutCardStack } from './cardStack';
import { renderApp } from './renderApp';
import { buildFilms, buildList } from './samples';

export const FILMS = buildFilms(20);
export const SAM = { id: '1', handle: 'sam', dropped: false, status: 'here', votedCount: 0 };
export const NOOR = { ...SAM, id: '2', handle: 'noor' };
export const THEO = { id: '3', handle: 'theo' };
export const LOBBY = { state: 'lobby', films: [], filmIds: [] };

export const LIST_ROUTES = {
  'GET /sessions': buildList([]),
  'GET /session-invitations': buildList([]),
  'GET /contacts': buildList([{ user: THEO, relation: 'match' }]),
};

export function buildSession(overrides) {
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

export function renderSession(overrides, routes) {
  return renderApp({
    path: '/app/session/7',
    routes: { ...LIST_ROUTES, 'GET /sessions/7': buildSession(overrides), ...routes },
  });
}

export async function renderRoom(overrides, routes) {
  const app = await renderSession(overrides, routes);
  await layOutCardStack();
  await screen.findByRole('button', { name: 'Love', disabled: false });
  return app;
}

export function emitSession(realtime, type, overrides) {
  return act(async () => {
    realtime.emit({ type, session: buildSession(overrides) });
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function listSentFrames(realtime, type) {
  return realtime.request.mock.calls.map(([frame]) => frame).filter((frame) => frame.type === type);
}
