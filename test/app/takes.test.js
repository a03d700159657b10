import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppError } from '../../rules/errors.js';
import { renderApp } from './support/renderApp';
import { buildFilms, buildList, buildUser } from './support/samples';

const [film] = buildFilms(1);
const take = {
  id: '7',
  userId: '2',
  user: { id: '2', handle: 'noor' },
  film,
  verdict: 'love',
  text: 'The butler did it.',
  spoiler: false,
  status: 'visible',
  upvotes: 4,
  downvotes: 1,
  myVote: 0,
  createdAt: '2027-01-01T12:00:00.000Z',
};

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

function renderFilm(takes, routes) {
  return renderApp({
    path: '/app/film/film-1',
    routes: {
      'GET /films/film-1': { ...film, loves: 1, hates: 0, myVerdict: 'love' },
      'GET /films/film-1/takes': { ...buildList(takes), ownTakes: [], canWrite: true },
      ...routes,
    },
  });
}

describe('a take', () => {
  it('renders no spoiler text, even hidden, until it is tapped', async () => {
    await renderFilm([{ ...take, spoiler: true }]);
    await screen.findByRole('button', { name: 'Show spoiler' });
    expect(screen.queryByText(take.text, { includeHiddenElements: true })).toBeNull();
    await pressControl('button', 'Show spoiler');
    expect(screen.getByText(take.text)).toBeOnTheScreen();
  });

  it('shows a vote before the server answers', async () => {
    await renderFilm([{ ...take, myVote: -1 }], {
      'PUT /takes/7/vote': () => new Promise(() => {}),
    });
    await pressControl('checkbox', 'Upvote, 4');
    expect(await screen.findByRole('checkbox', { name: 'Upvote, 5' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Downvote, 0' })).not.toBeChecked();
  });

  it('takes a refused vote back and says why', async () => {
    const refusal = new AppError('not_found', 'That take is no longer here.');
    await renderFilm([take], { 'PUT /takes/7/vote': () => Promise.reject(refusal) });
    await pressControl('checkbox', 'Upvote, 4');
    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
    expect(await screen.findByRole('checkbox', { name: 'Upvote, 4' })).not.toBeChecked();
  });

  it('is reported with the chosen reason', async () => {
    const { rest } = await renderFilm([take], { 'POST /reports': null });
    await pressControl('button', 'More about @noor’s take');
    await pressControl('button', 'Report take');
    await pressControl('radio', 'Spam');
    await pressControl('button', 'Send report');
    const report = { targetType: 'take', targetId: '7', reason: 'Spam' };
    await waitFor(() => expect(rest.listBodies('POST /reports')).toEqual([report]));
  });
});

describe('Write take', () => {
  async function openDraft(text, routes) {
    const app = await renderFilm([], routes);
    await pressControl('button', 'Write take');
    fireEvent.changeText(await screen.findByLabelText('Your take'), text);
    return app;
  }

  it("posts with the user's verdict on the film, and returns to Film detail", async () => {
    const { rest } = await openDraft(take.text, { 'POST /films/film-1/takes': take });
    await pressControl('checkbox', 'Contains spoilers');
    await pressControl('button', 'Post take');
    expect(await screen.findByRole('heading', { name: 'Top takes' })).toBeOnTheScreen();
    expect(rest.listBodies('POST /films/film-1/takes')).toEqual([
      { verdict: 'love', text: take.text, spoiler: true },
    ]);
  });

  it('explains that a take is too short', async () => {
    await openDraft('Meh.');
    await pressControl('button', 'Post take');
    expect(await screen.findByText('Your take needs at least 10 characters.')).toBeOnTheScreen();
  });

  it('keeps the draft when the server refuses it', async () => {
    const refusal = new AppError('limit_reached');
    await openDraft(take.text, { 'POST /films/film-1/takes': () => Promise.reject(refusal) });
    await pressControl('button', 'Post take');
    expect(await screen.findByText(refusal.message)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(take.text)).toBeOnTheScreen();
  });

  it('asks before it discards a draft', async () => {
    await openDraft(take.text);
    await pressControl('button', 'Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the Vault', () => {
  const entry = { ...film, loves: 12, hates: 8, takeFor: take, takeAgainst: null };

  function renderVault(tier) {
    const page = { ...buildList([entry]), isLimited: tier === 'free' };
    const routes = { 'GET /vault/controversial': page };
    return renderApp({ user: buildUser({ tier }), path: '/app/vault', routes });
  }

  it('offers a free user Premium, and no filters', async () => {
    await renderVault('free');
    expect(await screen.findByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByText('All genres')).toBeNull();
  });

  it("shows a controversial film's split and its takes", async () => {
    await renderVault('premium');
    expect(await screen.findByText(take.text)).toBeOnTheScreen();
    expect(screen.getByText('60%')).toBeOnTheScreen();
    expect(screen.getByText('Nobody has torn it apart yet.')).toBeOnTheScreen();
  });
});

describe('the moderation queue', () => {
  it('suspends only after a confirmation', async () => {
    const target = { targetType: 'message', targetId: '9' };
    const content = { text: 'Look', photoUrls: ['/photos/1.webp'] };
    const entry = {
      id: '1',
      ...target,
      reportCount: 1,
      reasons: ['Spam'],
      user: take.user,
      content,
    };
    const { rest } = await renderApp({
      path: '/app/moderation',
      routes: { 'GET /moderation/queue': buildList([entry]), 'POST /moderation/decisions': null },
    });
    const listDecisions = () => rest.listBodies('POST /moderation/decisions');

    await pressControl('button', 'Suspend');
    expect(listDecisions()).toEqual([]);
    await pressControl('button', 'Suspend account');
    await screen.findByText('Account suspended');
    expect(listDecisions()).toEqual([{ ...target, action: 'suspend' }]);
  });
});
