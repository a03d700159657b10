import { publishNotification } from '../realtime/notificationListener.js';
import { findDelivery } from './messageQueries.js';

const CHANNEL = 'chat_messages';

/** A message can be larger than a notification, so only its id is published. */
export async function publishMessage(db, messageId) {
  await publishNotification(db, CHANNEL, { messageId });
}

/** Sends each published message to its recipients' sockets on this server, in commit order. */
export function relayMessages({ db, notifications, connections, logger }) {
  let deliveryQueue = Promise.resolve();

  async function deliverMessage(messageId) {
    const delivery = await findDelivery(db, messageId);
    if (!delivery) return;
    const event = { type: 'message', message: delivery.message };
    for (const userId of delivery.recipientIds) connections.sendToUser(userId, event);
  }

  // The recipients are unknown when the lookup fails, so every client has to refetch.
  function handleFailure(error) {
    logger.error({ err: error }, 'Message delivery failed');
    for (const connection of connections.listAll()) connection.send({ type: 'resync' });
  }

  notifications.subscribe(CHANNEL, ({ messageId }) => {
    deliveryQueue = deliveryQueue.then(() => deliverMessage(messageId)).catch(handleFailure);
  });
}
