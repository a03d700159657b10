import proxyAddress from 'proxy-addr';
import { WebSocketServer } from 'ws';
import { needsProfile } from '../../rules/accounts.js';
import { AppError } from '../../rules/errors.js';
import { SECOND_MS } from '../../rules/time.js';
import { authenticateToken } from '../accounts/tokens.js';
import { requireFrameAccess } from '../guests/access.js';
import { createLocalRateLimit } from '../platform/rateLimits.js';
import { toAppError } from '../platform/toAppError.js';
import { createConnection } from './connection.js';

const MAX_FRAME_BYTES = 64 * 1024;
const MAX_SOCKETS_PER_USER = 20;
const FRAME_LIMIT = { limit: 300, windowMs: 5 * SECOND_MS };
export const PING_INTERVAL_MS = 10 * SECOND_MS;
const CLOSE_TIMEOUT_MS = 2 * SECOND_MS;
const SERVICE_RESTART_CLOSE_CODE = 1012;

/** Terminates each socket that has not answered the previous ping. Returns the timer. */
function startHeartbeat(webSocketServer) {
  const awaitingPong = new WeakSet();
  return setInterval(() => {
    for (const socket of webSocketServer.clients) {
      if (awaitingPong.has(socket)) {
        socket.terminate();
      } else {
        awaitingPong.add(socket);
        socket.once('pong', () => awaitingPong.delete(socket));
        socket.ping();
      }
    }
  }, PING_INTERVAL_MS);
}

/** Serves /ws on `httpServer`, and routes frames to the features' handlers. */
export function attachSocketServer(httpServer, context, features) {
  const { connections, clock, logger, settings } = context;
  const frameLimit = createLocalRateLimit(FRAME_LIMIT);
  const frameHandlers = new Map([
    ['ping', (connection) => connection.send({ type: 'pong' })],
    ...features.flatMap((feature) => Object.entries(feature.frames ?? {})),
  ]);

  async function authenticateUpgrade(request) {
    const [scheme, token] = (request.headers['sec-websocket-protocol'] ?? '').split(/\s*,\s*/);
    const user = await authenticateToken(context, scheme === 'bearer' ? token : undefined);
    if (needsProfile(user)) throw new AppError('profile_required');
    await frameLimit.consume(user.id);
    if (connections.listForUser(user.id).length >= MAX_SOCKETS_PER_USER) {
      throw new AppError('rate_limited');
    }
    request.user = user;
  }

  async function handleFrame(connection, frame) {
    await frameLimit.consume(connection.userId);
    const handler = frameHandlers.get(frame.type);
    if (!handler) throw new AppError('invalid_input', `Unknown frame type "${frame.type}".`);
    requireFrameAccess(connection, frame.type);
    return handler(connection, frame);
  }

  async function handleClose(connection) {
    connections.remove(connection);
    for (const feature of features) await feature.onDisconnect?.(connection);
  }

  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/ws',
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
    handleProtocols: () => 'bearer',
    verifyClient({ req: request }, respond) {
      authenticateUpgrade(request).then(
        () => respond(true),
        (error) => respond(false, toAppError(error, logger).status),
      );
    },
  });
  const unfinishedConnections = new Set();
  httpServer.on('upgrade', (request, tcpSocket, head) => {
    webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
      const { user } = request;
      const connection = createConnection(socket, {
        user,
        // The same address as Express gives in `request.ip`.
        address: proxyAddress(request, (_address, hopIndex) => hopIndex < settings.TRUST_PROXY),
        clock,
        logger,
        handleFrame,
        handleClose,
      });
      connections.add(connection);
      unfinishedConnections.add(connection);
      connection.finished.then(() => unfinishedConnections.delete(connection));
    });
  });
  const heartbeatTimer = startHeartbeat(webSocketServer);

  return {
    async close() {
      clearInterval(heartbeatTimer);
      webSocketServer.close();
      for (const connection of unfinishedConnections) connection.close(SERVICE_RESTART_CLOSE_CODE);
      await Promise.all([...unfinishedConnections].map((connection) => connection.finished));
    },
  };
}
