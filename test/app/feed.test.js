import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { dragCard, findTopCard, layOutCardStack } from './support/cardStack';
import { pressButton } from './support/pressButton';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList } from './support/samples';

function listSentSwipes(rest) {
  return rest.listBodies('POST /swipes').flatMap((body) => body.swipes);
}

async function renderFeed(options) {
  const app = await renderApp(options);
  await layOutCardStack();
  return app;
}

describe('the feed', () => {
  it.each([
    ['love', { translationX: 150 }],
    ['hate', { translationX: -150 }],
    ['save', { translationY: -150 }],
    ['skip', { translationY: 150 }],
  ])('sends %s for a drag of %j', async (action, release) => {
    const { rest } = await renderFeed();
    await dragCard(release);
    await waitFor(() => expect(listSentSwipes(rest)).toMatchObject([{ filmId: 'film-1', action }]));
  });

  it('keeps the card after a short, slow drag', async () => {
    const { rest } = await renderFeed();
    await dragCard({ translationX: 60 });
    expect(await findTopCard('Film 1')).toBeOnTheScreen();
    expect(listSentSwipes(rest)).toEqual([]);
  });

  it("takes a screen reader's action as a swipe", async () => {
    const { rest } = await renderFeed();
    fireEvent(await findTopCard('Film 1'), 'accessibilityAction', {
      nativeEvent: { actionName: 'hate' },
    });
    await waitFor(() => expect(listSentSwipes(rest)).toMatchObject([{ action: 'hate' }]));
  });

  it('puts the card back on undo', async () => {
    const { rest } = await renderFeed();
    await pressButton('Love');
    await pressButton('Undo');
    expect(await findTopCard('Film 1')).toBeOnTheScreen();
    const [love, undo] = listSentSwipes(rest);
    expect(undo).toMatchObject({ action: 'undo', undoes: love.id });
  });

  it('sends nothing for Keep on a film that comes round again', async () => {
    const films = buildFilms(20).map((film) => ({ ...film, myVerdict: 'love' }));
    const { rest } = await renderFeed({ routes: { 'GET /films': buildList(films) } });
    await pressButton('Keep');
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
    expect(listSentSwipes(rest)).toEqual([]);
  });

  it('opens offline on its cached cards', async () => {
    await renderFeed();
    await pressButton('Love');
    await screen.unmountAsync();

    const failOffline = () => Promise.reject(new AppError('offline'));
    const routeNames = ['GET /me', 'GET /films', 'POST /swipes', 'POST /swipes/lookup'];
    await renderFeed({ routes: Object.fromEntries(routeNames.map((name) => [name, failOffline])) });
    expect(await findTopCard('Film 2')).toBeOnTheScreen();
  });

  it("requests the last swiped film's counts once", async () => {
    const film = { ...buildFilms(1)[0], myVerdict: 'love', loves: 3, hates: 1 };
    const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 200, film));
    const { rest } = await renderFeed({ routes: { 'GET /films/film-1': respondSlowly } });
    await pressButton('Love');
    await screen.findByText('· 75% agree');
    expect(rest.listBodies('GET /films/film-1')).toHaveLength(1);
  });

  it('requests no cards while a linked screen covers it', async () => {
    const { rest } = await renderApp({ path: '/app/credits' });
    await screen.findByRole('heading', { name: 'Credits' });
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    expect(rest.listBodies('GET /films')).toHaveLength(0);
  });

  it('signs the user out on a 401', async () => {
    await renderApp({
      routes: { 'GET /films': () => Promise.reject(new AppError('unauthorized')) },
    });
    expect(await screen.findByRole('button', { name: 'Email me a code' })).toBeOnTheScreen();
  });
});
