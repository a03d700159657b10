import { expect } from '@playwright/test';
import { OPENING_FILM_COUNT } from '../../../rules/feed.js';
import { getCardStack } from './cardStack.js';

/** Opens the Feed of `user`, or of a new user, and waits for its first card. */
export async function openFeed({ server, openApp }, options = {}) {
  const user = options.user ?? (await server.signUp());
  const page = await openApp({ ...options, user });
  await expect(getCardStack(page)).toBeVisible();
  return { user, page, films: await server.listFilms(OPENING_FILM_COUNT) };
}

/** Returns the user's stored swipes as `{ title, verdict }`, oldest first. */
export async function listStoredSwipes(server, user) {
  const { rows } = await server.db.query(
    `SELECT title, verdict FROM user_films JOIN films ON films.id = film_id
     WHERE user_id = $1 ORDER BY revision`,
    [user.id],
  );
  return rows;
}

export async function pressKeyRepeatedly(page, key, count) {
  for (let index = 0; index < count; index += 1) await page.keyboard.press(key);
}
