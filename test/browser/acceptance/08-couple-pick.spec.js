import { linkPartners, startSession } from '../../support/sessions.js';
import { expect, test } from '../support/fixtures.js';
import {
  expectNoSeriousAxeFindings,
  getButton,
  getHeading,
  getVisibleText,
} from '../support/locators.js';
import { openRoom, pressButtonRepeatedly } from '../support/sessions.js';

test('acceptance check 8: without a shared love, the pick is the smallest clash', async ({
  server,
  openApp,
}) => {
  const sam = await server.signUp({ handle: 'sam' });
  const noor = await server.signUp({ handle: 'noor' });
  await linkPartners(server, sam, noor);
  const { session, players } = await startSession([sam, noor], { kind: 'couple' });
  await players[1].voteOnAll(session.filmIds, 'love');

  const page = await openRoom(openApp, session, players[0]);
  await pressButtonRepeatedly(page, 'Hate', 19);
  await getButton(page, 'Not tonight').tap();

  await expect(getHeading(page, session.films[19].title)).toBeVisible();
  await expect(
    getVisibleText(page, 'smallest clash: you skipped it and @noor loved it.'),
  ).toBeVisible();
  await expect(getVisibleText(page, '@noor’s taste wins tonight')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});
