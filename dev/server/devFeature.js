import { Router } from 'express';
import { completeSignIn } from '../../server/accounts/account.js';
import { resolveHandleArgument } from '../../server/people/actions.js';
import { buildReceipt } from './instantReceiptChecker.js';

/** The routes behind dev/app/DevSignIn.js. `mailer` is a mailbox. */
function createTestLoginRoutes({ db, clock, mailer }) {
  const router = Router();

  router.get('/dev/mailbox', (request, response) => {
    response.json({ code: mailer.readCode(request.query.email) });
  });

  router.post('/dev/login', async (request, response) => {
    const userId = await resolveHandleArgument(db, request.body.handle);
    response.json(await completeSignIn(db, userId, clock.now()));
  });

  return router;
}

/** The store behind dev/app/instantBilling.js. Like a real one, it lists only active purchases. */
function createStoreRoutes({ db, clock }) {
  const router = Router();

  router.post('/dev/receipts', ({ user, body }, response) => {
    response.json({ receipt: buildReceipt(body.productId, user.id, clock.now()) });
  });

  router.get('/dev/receipts', async ({ user }, response) => {
    const { rows } = await db.query(
      `SELECT transaction_id FROM entitlements
       WHERE user_id = $1 AND transaction_id IS NOT NULL AND expires_at > $2`,
      [user.id, clock.now()],
    );
    response.json({ receipts: rows.map((row) => row.transaction_id) });
  });

  return router;
}

export function createDevFeature(context) {
  return { publicRoutes: createTestLoginRoutes(context), routes: createStoreRoutes(context) };
}
