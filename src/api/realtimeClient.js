import mitt from 'mitt';
import { AppError, UNAUTHORIZED_CLOSE_CODE } from '../../rules/errors.js';
import { getBackoffDelay } from '../utils/backoff.js';

const PING_INTERVAL_MS = 10_000;
const REPLY_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 8000;

/**
 * @typedef {object} RealtimeClient
 * @property {() => 'connecting' | 'open' | 'offline'} getStatus 'connecting' is only the first try.
 * @property {(type: string, handler: Function) => () => void} subscribe Listens to a server event,
 *   or to the client's own 'statusChanged' and 'unauthorized'. Returns the unsubscribe function.
 * @property {(frame: object) => Promise<unknown>} request Resolves when the server has committed
 *   the frame. After an `offline` rejection, the frame may or may not have been applied.
 * @property {() => void} connect Connects now, or checks the open socket. It then stays connected.
 * @property {() => void} disconnect
 */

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
    for (const { reject } of pendingRequests.values()) reject(new AppError('offline'));
    pendingRequests.clear();
  }

  function handleFailure() {
    disconnect();
    setTimer(connect, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
    failureCount += 1;
  }

  function sendPing() {
    socket.send(JSON.stringify({ type: 'ping' }));
    setTimer(handleFailure, REPLY_TIMEOUT_MS);
  }

  function handleEvent({ requestId, ...event }) {
    setTimer(sendPing, PING_INTERVAL_MS);
    const pendingRequest = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (!pendingRequest) emitter.emit(event.type, event);
    else if (event.type === 'error') pendingRequest.reject(AppError.fromJSON(event));
    else pendingRequest.resolve(event.result);
  }

  function connect() {
    if (status === 'open') sendPing();
    if (socket) return;

    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws`, ['bearer', token]);
    setTimer(handleFailure, REPLY_TIMEOUT_MS);
    socket.onopen = () => {
      failureCount = 0;
      setTimer(sendPing, PING_INTERVAL_MS);
      setStatus('open');
    };
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      handleFailure();
      if (code === UNAUTHORIZED_CLOSE_CODE) emitter.emit('unauthorized');
    };
  }

  function request(frame) {
    if (status !== 'open') return Promise.reject(new AppError('offline'));
    requestCount += 1;
    const requestId = String(requestCount);
    socket.send(JSON.stringify({ ...frame, requestId }));
    return new Promise((resolve, reject) => pendingRequests.set(requestId, { resolve, reject }));
  }

  function subscribe(type, handler) {
    emitter.on(type, handler);
    return () => emitter.off(type, handler);
  }

  return { getStatus: () => status, subscribe, request, connect, disconnect };
}
