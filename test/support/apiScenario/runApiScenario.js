import { buildReceipt } from '../../../dev/server/instantReceiptChecker.js';
import { makeModerator } from '../../../server/moderation/queries.js';
import { runAccountSteps, runProfileSteps, runSuspensionSteps } from './accountSteps.js';
import { runCoupleSteps, runFeedSteps, runMatchSteps, runSessionSteps } from './coreSteps.js';
import { runGuestSteps } from './guestSteps.js';
import { runHistoryImportSteps } from './historyImportSteps.js';
import { runChatSteps, runTakeSteps, runTribeSteps } from './socialSteps.js';
import { runViewingSteps } from './viewingSteps.js';

// The session comes early, because it makes the users contacts.
const STEP_GROUPS = [
  runAccountSteps,
  runSuspensionSteps,
  runFeedSteps,
  runSessionSteps,
  runGuestSteps,
  runViewingSteps,
  runMatchSteps,
  runCoupleSteps,
  runProfileSteps,
  runHistoryImportSteps,
  runTakeSteps,
  runChatSteps,
  runTribeSteps,
];

/**
 * Uses every route and frame with valid input, as three users. `send(request)` must send each
 * ScenarioRequest. The server needs the local identity provider.
 */
export async function runApiScenario({ server, clients, send }) {
  const [user, friend, stranger] = await Promise.all(
    clients.map(async (client) => ({ ...client, socket: await client.openSocket() })),
  );
  const call = (caller, route, input) => send({ user: caller, route, ...input });

  try {
    await makeModerator(server.db, user.id);
    for (const [buyer, productId] of [
      [user, 'premium'],
      [user, 'couple'],
      [friend, 'premium'],
    ]) {
      await call(buyer, 'POST /billing/receipts', {
        body: { receipt: buildReceipt(productId, buyer.id, server.clock.now()) },
      });
    }
    for (const runSteps of STEP_GROUPS) await runSteps({ call, server, user, friend, stranger });
  } finally {
    await Promise.all([user, friend, stranger].map(({ socket }) => socket.close()));
  }
}
