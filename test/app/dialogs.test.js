import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildList, buildUser } from './support/samples';
import { buildSession, NOOR, SAM } from './support/sessions';

const mockOnNavigationAction = jest.fn();

// `onStateChange` would be too late, because by then the screen has unmounted with its dialog.
jest.mock('@react-navigation/routers', () => {
  const routers = jest.requireActual('@react-navigation/routers');
  function StackRouter(options) {
    const router = routers.StackRouter(options);
    function getStateForAction(...args) {
      mockOnNavigationAction();
      return router.getStateForAction(...args);
    }
    return { ...router, getStateForAction };
  }
  return { ...routers, StackRouter };
});

const ROOM = buildSession({ version: 1 });
const LOBBY = { ...ROOM, id: '8', state: 'lobby', films: [], filmIds: [] };
const TRIBE = {
  id: '3',
  name: 'Night Owls',
  visibility: 'public',
  ownerId: NOOR.id,
  isMember: true,
  memberCount: 2,
  members: [SAM, NOOR],
};
const ROUTES = {
  'GET /sessions/7': ROOM,
  'GET /sessions/8': LOBBY,
  'POST /sessions/8/end': { ...LOBBY, state: 'expired', version: 2 },
  'GET /matches/2': {
    user: buildUser(NOOR),
    score: 80,
    overlap: 10,
    watchTogether: [],
    insights: null,
  },
  'PUT /blocks/2': null,
  'GET /tribes/3': TRIBE,
  'GET /tribes/3/parties': buildList([]),
  'POST /tribes/3/leave': null,
};

/** Presses `label` in the open dialog, and returns whether it still showed when navigation fired. */
async function isShownDuringNavigation(label) {
  await screen.findByRole('button', { name: label });
  mockOnNavigationAction.mockReset();
  mockOnNavigationAction.mockImplementation(() => screen.queryByText(label) !== null);
  await pressButton(label);
  await waitFor(() => expect(mockOnNavigationAction).toHaveBeenCalled());
  return mockOnNavigationAction.mock.results[0].value;
}

afterEach(() => mockOnNavigationAction.mockReset());

describe('a dialog is hidden before navigation fires', () => {
  it.each([
    ['leaving a room', '/app/session/7', 'Back', 'Leave'],
    ['leaving a lobby', '/app/session/8', 'Cancel', 'Just leave'],
    ['cancelling a lobby', '/app/session/8', 'Cancel', 'Cancel for everyone'],
    ['leaving a Tribe', '/app/tribes/3', 'Leave Tribe', 'Leave'],
  ])('on %s', async (_name, path, openLabel, confirmLabel) => {
    await renderApp({ path, routes: ROUTES });
    await act(() => jest.advanceTimersByTimeAsync(0));
    await pressButton(openLabel);
    expect(await isShownDuringNavigation(confirmLabel)).toBe(false);
  });

  it('on discarding changes', async () => {
    await renderApp({ path: '/app/edit-profile' });
    await fireEventAsync.changeText(await screen.findByLabelText('Handle'), 'renamed');
    await pressButton('Back');
    expect(await isShownDuringNavigation('Discard')).toBe(false);
  });

  it('on blocking a person', async () => {
    await renderApp({ path: '/app/matches/2', routes: ROUTES });
    await pressButton('More about @noor');
    await pressButton('Block');
    await screen.findByText('Block @noor?');
    expect(await isShownDuringNavigation('Block')).toBe(false);
  });
});

describe('a confirmation', () => {
  it('ignores its action once it has been cancelled', async () => {
    const { rest } = await renderApp({ path: '/app/tribes/3', routes: ROUTES });
    await pressButton('Leave Tribe');
    await pressButton('Cancel');
    await pressButton('Leave');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(rest.listBodies('POST /tribes/3/leave')).toEqual([]);
  });

  it('shows the error of an action that fails after it has closed', async () => {
    const error = new AppError('unavailable');
    const routes = { ...ROUTES, 'POST /tribes/3/leave': () => Promise.reject(error) };
    await renderApp({ path: '/app/tribes/3', routes });
    await pressButton('Leave Tribe');
    await pressButton('Leave');
    expect(await screen.findByText(error.message)).toBeOnTheScreen();
  });
});
