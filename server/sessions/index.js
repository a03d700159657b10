import { Router } from 'express';
import PQueue from 'p-queue';
import { ADDRESS_WRONG_CODE_LIMIT, createGuessLimit } from '../platform/codes.js';
import { createDeadlineJob } from './deadlines.js';
import { createRooms } from './rooms.js';
import { createSessionRoutes } from './routes.js';
import { createSessionSocketHandlers } from './socket.js';
import { transferSessions } from './transfer.js';
import { createUptimeMonitor } from './uptimeMonitor.js';
import { createViewingRoutes } from './viewings/routes.js';
import { createVoteBatcher } from './voteBatcher.js';

// Sessions that finish together would otherwise take the whole pool, and delay other rooms' votes.
const MAX_CONCURRENT_LOCKED_VOTES = 4;

export function createSessionsFeature(serverContext) {
  const rooms = createRooms(serverContext);
  const context = {
    ...serverContext,
    rooms,
    voteBatcher: createVoteBatcher(serverContext.db, rooms),
    lockedVoteQueue: new PQueue({ concurrency: MAX_CONCURRENT_LOCKED_VOTES }),
    uptimeMonitor: createUptimeMonitor(serverContext),
    limitGuesses: createGuessLimit(serverContext.db, 'session-code'),
    limitAddressGuesses: createGuessLimit(
      serverContext.db,
      'session-code-address',
      ADDRESS_WRONG_CODE_LIMIT,
    ),
  };
  return {
    services: {
      limitAddressGuesses: context.limitAddressGuesses,
      transferSessions: (guestId, userId) => transferSessions(context, guestId, userId),
    },
    routes: Router().use(createSessionRoutes(context), createViewingRoutes(context)),
    ...createSessionSocketHandlers(context),
    jobs: [createDeadlineJob(context)],
    start: context.uptimeMonitor.start,
    stop: context.uptimeMonitor.stop,
  };
}
