import mitt from 'mitt';
import { AppError, UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { getBackoffDelay } from '../utils/backoff.js';

const PING_INTERVAL_MS = 10_000;
const STALL_TIMEOUT_MS = 2500;
const REPLY_TIMEOUT_MS = 8000;
const MAX_RECONNECT_DELAY_MS = 8000;

/**
 * @typedef {object} RealtimeClient
 * @property {() => 'connecting' | 'open' | 'stalled' | 'offline'} getStatus 'connecting' is only the
 *   first try. 'stalled' is an open socket with an overdue reply.
 * @property {(type: string, handler: Function) => () => void} subscribe Listens to a server event,
 *   or to the client's own 'statusChanged' and 'unauthorized'. Returns the unsubscribe function.
 * @property {(frame: object) => Promise<unknown>} request Resolves when the server has committed
 *   the frame. After an `offline` rejection, the frame may or may not have been applied.
 * @property {() => void} checkConnection Pings the server, unless a request is already pending.
 * @property {() => void} connect Connects now, or checks the open socket. It then stays connected.
 * @property {() => void} disconnect
 */

export function hasOpenSocket(status) {
  return status === 'open' || status === 'stalled';
}

/** @returns {RealtimeClient} */
export function createRealtimeClient({ serverUrl, token }) {
  const emitter = mitt();
  const pendingRequests = new Map();
  let socket = null;
  let status = 'connecting';
  let failureCount = 0;
  let requestCount = 0;
  // The connect timeout, the next ping or the next reconnect, depending on the state.
  let timer;

  function setStatus(newStatus) {
    if (newStatus === status) return;
    status = newStatus;
    emitter.emit('statusChanged', status);
  }

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  /** `reply` is an `ack` or an `error` event. */
  function settleRequest(requestId, reply) {
    const { onReply, timers } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    timers.forEach((requestTimer) => clearTimeout(requestTimer));
    onReply?.(reply);
  }

  function disconnect() {
    clearTimeout(timer);
    if (socket) {
      // Android ignores close() during the handshake, so that socket closes when it opens.
      Object.assign(socket, {
        onopen: ({ target }) => target.close(),
        onmessage: null,
        onclose: null,
      });
      socket.close();
      socket = null;
    }
    setStatus('offline');
    for (const requestId of [...pendingRequests.keys()]) {
      settleRequest(requestId, { type: 'error', code: 'offline' });
    }
  }

  function handleFailure() {
    disconnect();
    setTimer(connect, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
    failureCount += 1;
  }

  // A connection can die without closing, which only a missing reply reveals.
  function sendFrame(frame, onReply) {
    requestCount += 1;
    const requestId = String(requestCount);
    const timers = [
      setTimeout(setStatus, STALL_TIMEOUT_MS, 'stalled'),
      setTimeout(handleFailure, REPLY_TIMEOUT_MS),
    ];
    pendingRequests.set(requestId, { onReply, timers });
    // A closing socket takes no frame. Its close event settles the request.
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify({ ...frame, requestId }));
  }

  function checkConnection() {
    if (status === 'open' && pendingRequests.size === 0) sendFrame({ type: 'ping' });
  }

  function handleEvent({ requestId, ...event }) {
    setTimer(checkConnection, PING_INTERVAL_MS);
    if (pendingRequests.has(requestId)) settleRequest(requestId, event);
    else emitter.emit(event.type, event);
    if (status === 'stalled' && pendingRequests.size === 0) setStatus('open');
  }

  function connect() {
    checkConnection();
    if (socket) return;

    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, ['bearer', token]);
    setTimer(handleFailure, REPLY_TIMEOUT_MS);
    socket.onopen = () => {
      failureCount = 0;
      setTimer(checkConnection, PING_INTERVAL_MS);
      setStatus('open');
    };
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      handleFailure();
      if (code === UNAUTHORIZED_CLOSE_CODE) emitter.emit('unauthorized');
    };
  }

  async function request(frame) {
    if (!hasOpenSocket(status)) throw new AppError('offline');
    const reply = await new Promise((resolve) => sendFrame(frame, resolve));
    if (reply.type === 'error') throw AppError.fromJSON(reply);
    return reply.result;
  }

  function subscribe(type, handler) {
    emitter.on(type, handler);
    return () => emitter.off(type, handler);
  }

  return { getStatus: () => status, subscribe, request, checkConnection, connect, disconnect };
}
