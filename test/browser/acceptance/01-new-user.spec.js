import { fillProfile, signInByEmail } from '../support/account.js';
import { expectTopCard } from '../support/cardStack.js';
import { test } from '../support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton } from '../support/locators.js';

test('acceptance check 1: a new user saves a profile with 3 genres and sees film cards', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInByEmail(page, server, 'newcomer@example.com');
  await fillProfile(page, 'newcomer', ['Drama', 'Comedy', 'Horror']);
  await expectNoSeriousAxeFindings(page);
  await getButton(page, 'Start swiping').tap();

  const [firstFilm] = await server.listFilms(1);
  await expectTopCard(page, firstFilm.title);
});
