import { z } from 'zod';
import { AppError } from '../../rules/errors.js';
import { parseInput } from '../platform/parseInput.js';
import { toAppError } from '../platform/toAppError.js';

const MAX_QUEUED_FRAMES = 200;
const MAX_UNSENT_BYTES = 1024 * 1024;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const envelopeSchema = z.looseObject({
  type: z.string().max(50),
  requestId: z.string().max(100).optional(),
});

function parseFrame(data) {
  let json;
  try {
    json = JSON.parse(data);
  } catch {
    throw new AppError('invalid_input', 'A frame must be one JSON object.');
  }
  return parseInput(envelopeSchema, json);
}

/**
 * Wraps an authenticated socket. Its frames reach `handleFrame(connection, frame)` one at a time,
 * in order, followed by `handleClose(connection)`. A frame with a `requestId` is answered with an
 * `ack` or an `error` that has the same id.
 */
export function createConnection(
  socket,
  { user, address, clock, logger, handleFrame, handleClose },
) {
  let frameQueue = Promise.resolve();
  let queuedFrameCount = 0;

  const connection = {
    userId: user.id,
    tokenId: user.tokenId,
    isGuest: user.isGuest,
    address,
    /** When the client last sent a frame or a pong. */
    lastSeenAt: clock.now(),

    send(event) {
      // A client that has stopped reading would otherwise grow the buffer without bound.
      if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(JSON.stringify(event));
    },

    close(code, reason) {
      socket.close(code, reason);
    },

    /** Resolves when the socket has closed and all of its handlers have finished. */
    finished: new Promise((resolve) => socket.once('close', resolve))
      .then(() => frameQueue)
      .then(() => handleClose(connection))
      .catch((error) => logger.error({ err: error }, 'Disconnect handler failed')),
  };

  async function processFrame(data) {
    let frame;
    try {
      frame = parseFrame(data);
      const result = await handleFrame(connection, frame);
      if (frame.requestId) connection.send({ type: 'ack', requestId: frame.requestId, result });
    } catch (error) {
      const appError = toAppError(error, logger);
      connection.send({ type: 'error', requestId: frame?.requestId, ...appError.toJSON() });
    } finally {
      queuedFrameCount -= 1;
    }
  }

  socket.on('message', (data) => {
    if (socket.readyState !== socket.OPEN) return;
    connection.lastSeenAt = clock.now();
    if (queuedFrameCount >= MAX_QUEUED_FRAMES) {
      socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many frames');
      return;
    }
    queuedFrameCount += 1;
    frameQueue = frameQueue.then(() => processFrame(data));
  });
  socket.on('pong', () => {
    connection.lastSeenAt = clock.now();
  });
  socket.on('error', (error) => logger.debug({ err: error }, 'Socket closed on a protocol error'));

  return connection;
}
