import { screen } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList, buildUser } from './support/samples';

const NOOR = buildUser({ id: '2', handle: 'noor' });

describe('the Matches tab', () => {
  it('labels each match for screen readers', async () => {
    const routes = {
      'GET /matches': buildList([{ user: NOOR, score: 80, overlap: 10, isNew: true }]),
      'POST /matches/seen': null,
    };
    await renderApp({ path: '/app/matches', routes });
    const name = '@noor, score 80, 10 films in common, new';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('retries a slow server once, and then offers Retry', async () => {
    const routes = { 'GET /matches': () => Promise.reject(new AppError('timeout')) };
    const { rest } = await renderApp({ path: '/app/matches', routes });
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(rest.listBodies('GET /matches')).toHaveLength(2);
  });
});

describe('"Your people"', () => {
  const companion = { user: NOOR, isPartner: false, sessionCount: 8, score: 80, overlap: 10 };

  async function renderMatches(matches) {
    const routes = {
      'GET /companions': buildList([companion]),
      'GET /matches': { ...buildList(matches), verdictCount: 50 },
      'POST /matches/seen': null,
    };
    await renderApp({ path: '/app/matches', routes });
    await screen.findByText(/^Anyone else who loves/);
  }

  it('replaces "Nobody shares your taste"', async () => {
    await renderMatches([]);
    expect(screen.queryByText(/Nobody shares your taste/)).toBeNull();
  });

  it('lists someone who is also a match once', async () => {
    await renderMatches([companion]);
    expect(screen.getAllByRole('button', { name: /^@noor/ })).toHaveLength(1);
  });
});

describe("a pair's page", () => {
  it('gives the reason for a suggestion, also before there is a score', async () => {
    const watchTogether = [{ film: buildFilms(1)[0], reason: 'You both like Drama' }];
    const pair = {
      user: NOOR,
      score: null,
      overlap: 3,
      isMatch: false,
      watchTogether,
      insights: null,
    };
    await renderApp({ path: '/app/matches/2', routes: { 'GET /matches/2': pair } });
    expect(await screen.findByText('You both like Drama')).toBeOnTheScreen();
    expect(screen.getByLabelText('No score yet')).toBeOnTheScreen();
  });
});
