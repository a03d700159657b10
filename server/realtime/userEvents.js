import { publishNotification } from './notificationListener.js';

const CHANNEL = 'user_events';
// Leaves half of a notification's 8,000 bytes for the event.
const USERS_PER_NOTIFICATION = 200;

/** Sends a small `event` to these users' sockets, on every server, when `db` commits. */
export async function notifyUsers(db, userIds, event) {
  for (let index = 0; index < userIds.length; index += USERS_PER_NOTIFICATION) {
    const recipientIds = userIds.slice(index, index + USERS_PER_NOTIFICATION);
    await publishNotification(db, CHANNEL, { recipientIds, event });
  }
}

export function relayUserEvents({ notifications, connections }) {
  notifications.subscribe(CHANNEL, ({ recipientIds, event }) => {
    for (const userId of recipientIds) connections.sendToUser(userId, event);
  });
  notifications.onReconnect(() => {
    for (const connection of connections.listAll()) connection.send({ type: 'resync' });
  });
}
