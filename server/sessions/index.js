import { createGuessLimit } from '../couples/codes.js';
import { createDeadlineJob } from './deadlines.js';
import { createRooms } from './rooms.js';
import { createSessionRoutes } from './routes.js';
import { createSessionSocketHandlers } from './socket.js';

export function createSessionsFeature(serverContext) {
  const context = {
    ...serverContext,
    rooms: createRooms(serverContext),
    limitGuesses: createGuessLimit(serverContext.db, 'session-code'),
  };
  return {
    routes: createSessionRoutes(context),
    ...createSessionSocketHandlers(context),
    jobs: [createDeadlineJob(context)],
  };
}
