import { Router } from 'express';
import { completeSignIn } from '../../server/accounts/account.js';
import { resolveHandleArgument } from '../../server/people/actions.js';

/** The routes behind dev/app/DevSignIn.js. `mailer` is a mailbox. */
export function createDevFeature({ db, clock, mailer }) {
  const router = Router();

  router.get('/dev/mailbox', (request, response) => {
    response.json({ code: mailer.readCode(request.query.email) });
  });

  router.post('/dev/login', async (request, response) => {
    const userId = await resolveHandleArgument(db, request.body.handle);
    response.json(await completeSignIn(db, userId, clock.now()));
  });

  return { publicRoutes: router };
}
