import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'http:': 80 };

/** Starts a proxy in front of `targetUrl` that can fall silent without closing any connection. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_PORTS[url.protocol] };
  const sockets = new Set();
  let mode = 'forward';
  let heldActions = [];

  function relayAction(action) {
    if (mode === 'forward') action();
    else heldActions.push(action);
  }

  function relaySocket(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (data) => mode === 'drop' || relayAction(() => destination.write(data)));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      relayAction(() => destination.end());
    });
  }

  const server = net.createServer((client) => {
    const upstream = net.connect(target);
    relaySocket(client, upstream);
    relaySocket(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href.replace(/\/$/, ''),

    /** Discards all bytes until resume(). */
    dropBytes() {
      mode = 'drop';
    },

    /** Delays all bytes until resume(), as a stopped process does. */
    holdBytes() {
      mode = 'hold';
    },

    resume() {
      mode = 'forward';
      heldActions.forEach((action) => action());
      heldActions = [];
    },

    async close() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
