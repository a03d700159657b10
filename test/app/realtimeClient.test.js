import { createRealtimeClient } from '../../src/api/realtimeClient';

let socket;
let client;

function openSocket() {
  socket = WebSocket.mock.results.at(-1).value;
  socket.readyState = WebSocket.OPEN;
  socket.onopen();
}

function receiveEvent(event) {
  socket.onmessage({ data: JSON.stringify(event) });
}

function acknowledgeLastFrame() {
  receiveEvent({ type: 'ack', requestId: JSON.parse(socket.send.mock.lastCall[0]).requestId });
}

/** Resolves to the error's code, or to undefined after an acknowledgement. */
const sendVote = () => client.request({ type: 'vote' }).catch((error) => error.code);

beforeEach(() => {
  globalThis.WebSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));
  Object.assign(WebSocket, { OPEN: 1, CLOSING: 2 });
  client = createRealtimeClient({ serverUrl: 'http://server.test', token: 'token' });
  client.connect();
  openSocket();
});

afterEach(() => client.disconnect());

describe('a socket with an overdue reply', () => {
  it('is stalled after 2.5 seconds', () => {
    client.checkConnection();
    jest.advanceTimersByTime(2500);
    expect(client.getStatus()).toBe('stalled');
  });

  it('is open again when the reply arrives', () => {
    sendVote();
    jest.advanceTimersByTime(5000);
    acknowledgeLastFrame();
    expect(client.getStatus()).toBe('open');
  });

  it('fails the request after 8 seconds, although other events arrive', async () => {
    const outcome = sendVote();
    jest.advanceTimersByTime(7000);
    receiveEvent({ type: 'tally' });
    jest.advanceTimersByTime(1000);
    expect(await outcome).toBe('offline');
  });

  it('is replaced by a new one', () => {
    sendVote();
    jest.advanceTimersByTime(9000);
    expect(WebSocket).toHaveBeenCalledTimes(2);
  });
});

describe('a closing socket', () => {
  it('is sent no frame', () => {
    socket.readyState = WebSocket.CLOSING;
    sendVote();
    expect(socket.send).not.toHaveBeenCalled();
  });
});
