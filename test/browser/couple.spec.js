import { linkPartners, openLobby } from '../support/sessions.js';
import { signUpUsers } from '../support/signUp.js';
import { playAndChoose } from '../support/viewings.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getHeading, getVisibleText } from './support/locators.js';

async function signUpPartners(server) {
  const partners = await signUpUsers(server, 2);
  await linkPartners(server, ...partners);
  return partners;
}

test('a lobby with both partners offers no code', async ({ server, openApp }) => {
  const partners = await signUpPartners(server);
  const { session } = await openLobby(partners, { kind: 'couple' });
  const page = await openApp({ user: partners[0], path: `/app/session/${session.id}` });
  await expect(getHeading(page, 'In the room · 2 of 2')).toBeVisible();
  await expect(getButton(page, 'Share link')).toBeHidden();
});

test("Couple lists tonight's film once", async ({ server, openApp }) => {
  const partners = await signUpPartners(server);
  const { film } = await playAndChoose(partners, { kind: 'couple' });
  const page = await openApp({ user: partners[0], path: '/app/couple' });
  await expect(getHeading(page, 'Tonight’s film')).toBeVisible();
  await expect(getVisibleText(page, film.title, { exact: true })).toHaveCount(1);
});
