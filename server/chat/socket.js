import { messageSchema } from '../../rules/schemas/chat.js';
import { parseInput } from '../platform/parseInput.js';
import { sendMessage } from './messages.js';

export function createChatFrameHandlers(context) {
  return {
    message: (connection, frame) =>
      sendMessage(context, connection.userId, parseInput(messageSchema, frame)),
  };
}
