import { createGuessLimit } from '../platform/codes.js';
import { createDeadlineJob } from './deadlines.js';
import { createRooms } from './rooms.js';
import { createSessionRoutes } from './routes.js';
import { createSessionSocketHandlers } from './socket.js';
import { createVoteNotifier } from './voteNotifier.js';

export function createSessionsFeature(serverContext) {
  const rooms = createRooms(serverContext);
  const context = {
    ...serverContext,
    rooms,
    voteNotifier: createVoteNotifier(serverContext, rooms),
    limitGuesses: createGuessLimit(serverContext.db, 'session-code'),
  };
  return {
    routes: createSessionRoutes(context),
    ...createSessionSocketHandlers(context),
    jobs: [createDeadlineJob(context)],
    stop: context.voteNotifier.flushNotifications,
  };
}
