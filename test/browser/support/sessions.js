import { expect } from '@playwright/test';
import { startSession } from '../../support/sessions.js';
import { signUpUsers } from '../../support/signUp.js';
import { getButton, getHeading } from './locators.js';

/** Opens the session's page as `player`, whose own socket it closes, and waits until input is on. */
export async function openRoom(openApp, session, player, { prepare, ...options } = {}) {
  await player.socket.close();
  const page = await openApp({ user: player, path: null, ...options });
  await prepare?.(page);
  await page.goto(`/app/session/${session.id}`);
  await expect(getButton(page, 'Love')).toBeEnabled();
  return page;
}

/** Starts a session of two. The friend plays in `page`, and the host through a socket. */
export async function openRoomAsFriend(server, openApp, options) {
  const { session, players } = await startSession(await signUpUsers(server, 2));
  const [host, friend] = players;
  return { session, host, friend, page: await openRoom(openApp, session, friend, options) };
}

export async function pressButtonRepeatedly(page, name, count) {
  for (let index = 0; index < count; index += 1) await getButton(page, name).tap();
}

export function expectCardNumber(page, number) {
  return expect(getHeading(page, `Film ${number} of 20`)).toBeVisible();
}

export function readShownCode(page) {
  return page.getByRole('button', { name: 'Copy code' }).textContent();
}

export async function enterSessionCode(page, code) {
  await page.getByLabel('Session code').fill(code);
  await getButton(page, 'Join').tap();
}

export async function getVotes(player) {
  return (await player.getSession()).myVotes;
}
