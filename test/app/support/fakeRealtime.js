import mitt from 'mitt';

/** A RealtimeClient that is only an event emitter. Tests play the server through `emit`. */
export function createFakeRealtime() {
  const emitter = mitt();
  let status = 'open';

  return {
    getStatus: () => status,
    request: jest.fn(async () => undefined),
    checkConnection() {},
    connect() {},
    disconnect() {},

    subscribe(type, handler) {
      emitter.on(type, handler);
      return () => emitter.off(type, handler);
    },

    emit: (event) => emitter.emit(event.type, event),

    setStatus(newStatus) {
      status = newStatus;
      emitter.emit('statusChanged', status);
    },
  };
}
