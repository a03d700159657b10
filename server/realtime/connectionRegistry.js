/** The open sockets of this server process, by user. */
export function createConnectionRegistry() {
  const connectionsByUserId = new Map();

  function listForUser(userId) {
    return connectionsByUserId.get(userId) ?? [];
  }

  return {
    listForUser,

    listAll() {
      return [...connectionsByUserId.values()].flat();
    },

    add(connection) {
      connectionsByUserId.set(connection.userId, [...listForUser(connection.userId), connection]);
    },

    remove(connection) {
      const remaining = listForUser(connection.userId).filter((other) => other !== connection);
      if (remaining.length > 0) connectionsByUserId.set(connection.userId, remaining);
      else connectionsByUserId.delete(connection.userId);
    },

    sendToUser(userId, event) {
      for (const connection of listForUser(userId)) connection.send(event);
    },
  };
}
