import { MAX_MESSAGES_PER_HOUR } from '../../rules/chat.js';
import { messageSchema } from '../../rules/schemas/chat.js';
import { HOUR_MS } from '../../rules/time.js';
import { parseInput } from '../platform/parseInput.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { sendMessage } from './messages.js';

export function createChatFrameHandlers(context) {
  const messageLimit = createLocalRateLimit({ limit: MAX_MESSAGES_PER_HOUR, windowMs: HOUR_MS });

  return {
    async message({ userId }, frame) {
      const draft = parseInput(messageSchema, frame);
      await messageLimit.consume(userId);
      return sendMessage(context, userId, draft);
    },
  };
}
