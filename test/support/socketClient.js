import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { AppError } from '../../rules/errors.js';
import { waitUntil } from './waitUntil.js';

/** Opens /ws and records every event that arrives. */
export async function openSocket(serverUrl, token) {
  const webSocket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws`, ['bearer', token]);
  const events = [];
  const consumedEvents = new Set();
  webSocket.on('message', (data) => events.push(JSON.parse(data)));
  const closed = new Promise((resolve) => webSocket.once('close', resolve));
  await once(webSocket, 'open');

  function send(frame) {
    webSocket.send(JSON.stringify(frame));
  }

  /** Resolves to the first matching event that no earlier call returned. */
  async function waitForEvent(type, isExpected = () => true) {
    const event = await waitUntil(
      () =>
        events.find(
          (candidate) =>
            candidate.type === type && !consumedEvents.has(candidate) && isExpected(candidate),
        ),
      `a "${type}" event`,
    );
    consumedEvents.add(event);
    return event;
  }

  /** Sends `frame`, and resolves to its handler's result or rejects with its AppError. */
  async function request(frame) {
    const requestId = randomUUID();
    send({ ...frame, requestId });
    const reply = await waitUntil(
      () => events.find((event) => event.requestId === requestId),
      `the reply to a "${frame.type}" frame`,
    );
    consumedEvents.add(reply);
    if (reply.type === 'error') throw AppError.fromJSON(reply);
    return reply.result;
  }

  function close() {
    webSocket.close();
    return closed;
  }

  return { webSocket, events, closed, send, request, waitForEvent, close };
}
