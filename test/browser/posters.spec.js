import { getCardStack } from './support/cardStack.js';
import { expect, test } from './support/fixtures.js';
import { openRoomAsFriend } from './support/sessions.js';

const POSTER_URLS = '**/posters/*';

/** Opens the feed with `handleRoute` in front of the posters. */
async function openFirstCard({ server, openApp }, handleRoute) {
  const [film] = await server.listFilms(1);
  const page = await openApp({ user: await server.signUp(), path: null });
  await page.route(POSTER_URLS, handleRoute);
  await page.goto('/');
  const placeholders = getCardStack(page).getByTestId('poster-placeholder');
  return { page, film, placeholder: placeholders.filter({ hasText: film.title }) };
}

// Runs in the page. A ResizeObserver reports after a frame's layout and before its paint.
function recordFirstFrameText() {
  window.firstFrameText = new Promise((resolve) => {
    const resizeObserver = new ResizeObserver(([{ target }]) => resolve(target.innerText));
    new MutationObserver(() => {
      const stack = document.querySelector('[data-testid="card-stack"]');
      if (stack) resizeObserver.observe(stack);
    }).observe(document, { childList: true, subtree: true });
  });
}

test("a session's first card is drawn in the room's first frame", async ({ server, openApp }) => {
  const { page, session } = await openRoomAsFriend(server, openApp, {
    prepare: (newPage) => newPage.addInitScript(recordFirstFrameText),
  });
  expect(await page.evaluate(() => window.firstFrameText)).toContain(session.films[0].title);
});

test("a card has its title on the poster's colour while the poster loads", async ({
  server,
  openApp,
}) => {
  const { film, placeholder } = await openFirstCard({ server, openApp }, () => {});
  const channels = Buffer.from(film.posterColors.background.slice(1), 'hex');
  await expect(placeholder).toHaveCSS('background-color', `rgb(${channels.join(', ')})`);
});

test('the poster replaces its placeholder', async ({ server, openApp }) => {
  const heldRoutes = [];
  const { placeholder } = await openFirstCard({ server, openApp }, (route) =>
    heldRoutes.push(route),
  );
  await expect(placeholder).toBeVisible();
  await expect(async () => {
    await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
    expect(await placeholder.count()).toBe(0);
  }).toPass();
});
