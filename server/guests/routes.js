import { Router } from 'express';
import { codeEntrySchema } from '../../rules/schemas/codes.js';
import { guestSchema } from '../../rules/schemas/guests.js';
import { HOUR_MS } from '../../rules/time.js';
import { readBearerToken } from '../accounts/middleware.js';
import { findTokenOwner } from '../accounts/tokens.js';
import { parseInput } from '../platform/parseInput.js';
import { createSharedRateLimit } from '../platform/rateLimits.js';
import { createGuest } from './actions.js';
import { getGuestInvitation } from './invitation.js';

/** By network address. Leaves room for several full rooms on one Wi-Fi. */
export const NEW_GUEST_LIMIT = { name: 'new-guests', limit: 100, windowMs: HOUR_MS };

export function createGuestRoutes(context) {
  const router = Router();
  const newGuestLimit = createSharedRateLimit(context.db, NEW_GUEST_LIMIT);

  async function resolveCode(request, code) {
    // Someone whom the host has removed must not come back as a new guest.
    const caller = await findTokenOwner(context, readBearerToken(request));
    return context.limitAddressGuesses(request.ip, () =>
      getGuestInvitation(context, code, caller?.id ?? null),
    );
  }

  router.get('/guest-invitation', async (request, response) => {
    const { code } = parseInput(codeEntrySchema, request.query);
    response.json(await resolveCode(request, code));
  });

  router.post('/auth/guest', async (request, response) => {
    const { code, name } = parseInput(guestSchema, request.body);
    await resolveCode(request, code);
    await newGuestLimit.consume(request.ip);
    response.json(await createGuest(context, name));
  });

  return router;
}
