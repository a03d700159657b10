import pg from 'pg';

const RECONNECT_DELAY_MS = 250;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 5000;

/**
 * Sends `payload` to every server's subscribers of `channel` when the transaction on `db` commits.
 * PostgreSQL refuses a payload of 8,000 bytes or more.
 */
export async function publishNotification(db, channel, payload) {
  await db.query('SELECT pg_notify($1, $2)', [channel, JSON.stringify(payload)]);
}

/** Keeps one connection listening to PostgreSQL notifications, and replaces it when it fails. */
export function createNotificationListener(connectionString, logger) {
  const handlersByChannel = new Map();
  const reconnectHandlers = [];
  let client = null;
  let reconnectTimer;
  let healthCheckTimer;
  let isStopped = false;

  async function runHandler(handler) {
    try {
      await handler();
    } catch (error) {
      logger.error({ err: error }, 'Notification handler failed');
    }
  }

  function handleFailure(failedClient, error) {
    if (failedClient !== client || isStopped) return;
    logger.warn({ err: error }, 'Notification connection lost; reconnecting');
    client = null;
    failedClient.end();
    reconnectTimer = setTimeout(reconnectClient, RECONNECT_DELAY_MS);
  }

  function createClient() {
    const newClient = new pg.Client({
      connectionString,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    newClient.on('error', (error) => handleFailure(newClient, error));
    newClient.on('notification', ({ channel, payload }) => {
      runHandler(() => handlersByChannel.get(channel)(JSON.parse(payload)));
    });
    return newClient;
  }

  async function listenToChannels(newClient) {
    client = newClient;
    await newClient.connect();
    for (const channel of handlersByChannel.keys()) {
      await newClient.query(`LISTEN ${newClient.escapeIdentifier(channel)}`);
    }
  }

  async function reconnectClient() {
    const newClient = createClient();
    try {
      await listenToChannels(newClient);
      // A handler that fails has not caught up, so its failure restarts the whole attempt.
      for (const handler of reconnectHandlers) await handler();
    } catch (error) {
      handleFailure(newClient, error);
    }
  }

  // A connection that only listens never notices that its peer has vanished.
  function checkHealth() {
    const checkedClient = client;
    checkedClient?.query('SELECT 1').catch((error) => handleFailure(checkedClient, error));
  }

  return {
    /** Sets the handler of `channel`. Call it before start(). */
    subscribe(channel, handler) {
      handlersByChannel.set(channel, handler);
    },

    /** Notifications sent during an outage are lost, so `handler` must reload what it relays. */
    onReconnect(handler) {
      reconnectHandlers.push(handler);
    },

    async start() {
      await listenToChannels(createClient());
      healthCheckTimer = setInterval(checkHealth, HEALTH_CHECK_INTERVAL_MS);
    },

    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearInterval(healthCheckTimer);
      await client?.end();
    },
  };
}
