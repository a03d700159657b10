import { insertSharedSession } from './sharedSession.js';

/** Makes the two users contacts, and returns the id of their direct thread. */
export async function openDirectThread(server, user, otherUser) {
  await insertSharedSession(server, [user, otherUser]);
  return (await user.put(`/threads/direct/${otherUser.id}`)).id;
}

/** Sends a message on a socket of its own. `content` is the text, or fields of the frame. */
export async function sendMessage(user, threadId, content) {
  const fields = typeof content === 'string' ? { text: content } : content;
  const socket = await user.openSocket();
  try {
    return await socket.request({ type: 'message', threadId, ...fields });
  } finally {
    await socket.close();
  }
}

/** Sends "Message 1" to "Message `count`", and returns the stored messages. */
export async function sendNumberedMessages(user, threadId, count) {
  const socket = await user.openSocket();
  const messages = await Promise.all(
    Array.from({ length: count }, (_, index) =>
      socket.request({ type: 'message', threadId, text: `Message ${index + 1}` }),
    ),
  );
  await socket.close();
  return messages;
}

/** Returns the texts of the newest page of a thread, newest first. */
export async function listMessageTexts(user, threadId) {
  const { items } = await user.get(`/threads/${threadId}/messages`);
  return items.map((message) => message.text);
}
