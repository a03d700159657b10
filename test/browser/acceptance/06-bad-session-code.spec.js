import { HOUR_MS } from '../../../rules/time.js';
import { expect, test } from '../support/fixtures.js';
import { expectNoSeriousAxeFindings } from '../support/locators.js';
import { enterSessionCode } from '../support/sessions.js';

test('acceptance check 6: an expired code shows "Session not found"', async ({
  server,
  openApp,
}) => {
  const host = await server.signUp();
  const { code } = await host.post('/sessions', { kind: 'friends', source: 'feed' });
  server.clock.advance(2 * HOUR_MS);

  const page = await openApp({ user: await server.signUp(), path: '/app/sessions' });
  await enterSessionCode(page, code);
  await expect(page.getByRole('alert')).toHaveText('Session not found');
  await expectNoSeriousAxeFindings(page);
});
