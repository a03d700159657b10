import { HOUR_MS } from '../../../rules/time.js';
import { expect, test } from '../support/fixtures.js';
import { expectNoSeriousAxeFindings, getButton } from '../support/locators.js';
import { readShownCode } from '../support/sessions.js';

async function expectSideBySide(page, leftName, rightName) {
  const left = await getButton(page, leftName).boundingBox();
  const right = await getButton(page, rightName).boundingBox();
  expect(right.y).toBe(left.y);
  expect(right.x).toBeGreaterThan(left.x + left.width);
}

test('acceptance check 7: a link code gives both partners the two watchlists', async ({
  server,
  openApp,
}) => {
  const sam = await server.signUp({ handle: 'sam' });
  const noor = await server.signUp({ handle: 'noor' });
  const [commonFilm, samFilm, noorFilm] = await server.listFilms(3);
  await server.grantProduct(sam, 'couple');
  await sam.swipeFilms([commonFilm.id, samFilm.id], 'save');
  await noor.swipeFilms([commonFilm.id, noorFilm.id], 'save');

  const samPage = await openApp({ user: sam, path: '/app/couple' });
  await getButton(samPage, 'Get a link code').tap();
  const code = await readShownCode(samPage);
  await expect(getButton(samPage, 'Get a new code')).toBeEnabled();
  await expectNoSeriousAxeFindings(samPage);
  server.clock.advance(23 * HOUR_MS);

  const noorPage = await openApp({ user: noor, path: '/app/sessions' });
  await noorPage.getByRole('button', { name: 'Enter partner code' }).tap();
  await noorPage.getByLabel('Partner code').fill(code);
  await getButton(noorPage, 'Link').tap();

  await expectSideBySide(
    samPage,
    `${samFilm.title}, on your list`,
    `${noorFilm.title}, on @noor’s list`,
  );
  await expectSideBySide(
    noorPage,
    `${noorFilm.title}, on your list`,
    `${samFilm.title}, on @sam’s list`,
  );
  await expect(getButton(samPage, `${commonFilm.title}, on both lists`)).toHaveCount(2);
  await expectNoSeriousAxeFindings(samPage);
});
