// The real server with the dev stand-ins, on a database of its own.
import { Router } from 'express';
import { SIGN_IN_RETURN_URLS } from '../../rules/accounts.js';
import { createServer } from '../../server/createServer.js';
import { createLogger } from '../../server/platform/logger.js';
import { closeOnSignal } from '../../server/platform/process.js';
import { optionalSettingsSchema } from '../../server/settings.js';
import { createTestClock } from '../../test/support/testClock.js';
import { DEV_PORTS } from '../ports.js';
import { openDemoDatabase } from './demoDatabase.js';
import { seedDemoData, signInDemoPlayers } from './demoData.js';
import { startDemoPlayers } from './demoPlayers.js';
import { createDevFeature } from './devFeature.js';
import { instantReceiptChecker } from './instantReceiptChecker.js';
import { startLocalIdentityProvider } from './localIdentityProvider.js';
import { createMailbox } from './mailbox.js';

/** A social sign-in ends at the server's own web app, which here is on Expo's port. */
function createExpoRedirectFeature() {
  const publicRoutes = Router().get(SIGN_IN_RETURN_URLS.web, (request, response) => {
    response.redirect(`http://${request.hostname}:${DEV_PORTS.expo}${request.path}`);
  });
  return { publicRoutes };
}

const database = await openDemoDatabase();
const identityProvider = await startLocalIdentityProvider({ port: DEV_PORTS.identityProvider });
const server = await createServer({
  settings: {
    ...optionalSettingsSchema.parse(identityProvider.environment),
    DATABASE_URL: database.url,
  },
  // Seeding sets it back, to play the demo's earlier evenings.
  clock: createTestClock(),
  logger: createLogger('warn'),
  mailer: createMailbox(),
  receiptChecker: instantReceiptChecker,
  extraFeatures: [createDevFeature, createExpoRedirectFeature],
});
const serverUrl = `http://127.0.0.1:${await server.listen(DEV_PORTS.server)}`;

if (!database.isSeeded) {
  await seedDemoData(server.context, serverUrl);
  await database.markSeeded();
}
server.jobs.start();
const players = await signInDemoPlayers(server.context);
const demoPlayers = startDemoPlayers({ serverUrl, players });
console.log(`The dev server is ready on port ${DEV_PORTS.server}.`);

closeOnSignal(async () => {
  demoPlayers.close();
  await Promise.all([server.close(), identityProvider.close()]);
});
