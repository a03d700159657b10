import { screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { leaveAndReturn } from './support/appState';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList } from './support/samples';

const NOOR = { id: '2', handle: 'noor' };
const JAWS = { ...buildFilms(1)[0], id: 'jaws', title: 'Jaws' };
const VIEWING = { id: '7', film: JAWS, chooser: NOOR, companions: [NOOR], hasEnded: true };
const OUTCOME_ROUTE = 'PUT /viewings/7/outcome';

describe('"How was it?"', () => {
  it('is asked on returning to the app after the film has ended', async () => {
    const routes = { 'GET /viewings': buildList([{ ...VIEWING, hasEnded: false }]) };
    const { rest } = await renderApp({ routes });
    await screen.findByRole('button', { name: 'Love', disabled: false });
    expect(screen.queryByText('How was Jaws?')).toBeNull();
    rest.routes['GET /viewings'] = buildList([VIEWING]);
    await leaveAndReturn();
    expect(await screen.findByText('How was Jaws?')).toBeOnTheScreen();
  });

  it('stays closed while its outcome cannot be sent', async () => {
    const routes = {
      'GET /viewings': buildList([VIEWING]),
      [OUTCOME_ROUTE]: () => Promise.reject(new AppError('offline')),
    };
    const { rest } = await renderApp({ routes });
    await pressButton('Didn’t watch');
    await leaveAndReturn();
    await waitFor(() => expect(rest.listBodies(OUTCOME_ROUTE).length).toBeGreaterThan(1));
    expect(screen.queryByText('How was Jaws?')).toBeNull();
  });
});

describe('the shelf', () => {
  it('chooses a film for the people of the last session', async () => {
    const group = {
      sessionId: '3',
      source: 'feed',
      endedAt: '2026-01-02T20:00:00Z',
      companions: [NOOR],
    };
    const routes = {
      'GET /sessions': buildList([]),
      'GET /session-groups': buildList([group]),
      'GET /shared-films/wanted': buildList([JAWS]),
      'POST /viewings': VIEWING,
    };
    const { rest } = await renderApp({ path: '/app/sessions', routes });
    await pressButton('Let’s watch Jaws');
    await screen.findByText('Tonight it’s Jaws');
    expect(rest.listBodies('POST /viewings')).toEqual([{ filmId: 'jaws', companionIds: ['2'] }]);
  });
});
