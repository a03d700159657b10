import { startSession } from '../support/sessions.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getVisibleText } from './support/locators.js';

/** Finishes a session with two films that both loved and five clashes. */
async function finishSession(server) {
  const users = await Promise.all(['sam', 'sara'].map((handle) => server.signUp({ handle })));
  const { players, filmIds } = await startSession(users);
  await players[0].voteOnAll(filmIds.slice(0, 7), 'love');
  await players[1].voteOnAll(filmIds.slice(0, 2), 'love');
  await players[1].voteOnAll(filmIds.slice(2, 7), 'hate');
  const { id, films, results } = await players[0].endSession();
  const runnerUp = films.find((film) => film.id === results.loved[1]);
  return { players, runnerUp, path: `/app/session/${id}` };
}

function expectChosenFilm(page, { title }) {
  return expect(page.getByRole('button', { name: `Chosen for tonight ${title}` })).toBeInViewport();
}

test('"Let’s watch" on a runner-up makes it tonight’s film on every phone', async ({
  server,
  openApp,
}) => {
  const { players, runnerUp, path } = await finishSession(server);
  const pages = await Promise.all(players.map((user) => openApp({ user, path })));
  await expect(getVisibleText(pages[0], 'Tonight’s film')).toBeVisible();
  await getButton(pages[1], `Let’s watch ${runnerUp.title}`).tap();
  for (const page of pages) await expectChosenFilm(page, runnerUp);
});

test('reopened results show what was chosen', async ({ server, openApp }) => {
  const { players, runnerUp, path } = await finishSession(server);
  await players[1].choosePick(runnerUp.id);
  await expectChosenFilm(await openApp({ user: players[0], path }), runnerUp);
});

test('the results list every clash with its names', async ({ server, openApp }) => {
  const { players, path } = await finishSession(server);
  const page = await openApp({ user: players[0], path });
  await expect(page.getByRole('group', { name: 'Hated by @sara' })).toHaveText(
    Array(5).fill('@sara'),
  );
});
