import { relayMessages } from './delivery.js';
import { createChatRoutes } from './routes.js';
import { createChatFrameHandlers } from './socket.js';

export function createChatFeature(context) {
  relayMessages(context);
  return { routes: createChatRoutes(context), frames: createChatFrameHandlers(context) };
}
