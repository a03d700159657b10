import { randomUUID } from 'node:crypto';
import { findParticipant, isSessionOpen } from '../../rules/sessions.js';
import { countVerdictsByFilm } from '../../rules/tally.js';
import { listFilmsByIds } from '../films/queries.js';
import { findSession } from './queries.js';
import { buildSessionView } from './view.js';

const CHANNEL = 'session_changes';

export const SESSION_CHANGED = { type: 'sessionChanged' };
export const TALLY = { type: 'tally' };
const SESSION_FINISHED = { type: 'sessionFinished' };

/**
 * Sends committed session changes to the sockets of this process. A room is the local sockets
 * that have joined one session, and a socket is in at most one room.
 */
export function createRooms({ db: pool, notifications, settings }) {
  const serverId = randomUUID();
  const roomsBySessionId = new Map();
  const roomsByConnection = new Map();

  function detachConnection(connection) {
    const room = roomsByConnection.get(connection);
    if (!room) return;
    roomsByConnection.delete(connection);
    room.connections.delete(connection);
    room.connectionsAwaitingFinish.delete(connection);
    if (room.connections.size === 0) roomsBySessionId.delete(room.sessionId);
  }

  function getOrCreateRoom(sessionId) {
    if (!roomsBySessionId.has(sessionId)) {
      roomsBySessionId.set(sessionId, {
        sessionId,
        connections: new Set(),
        connectionsAwaitingFinish: new Set(),
        session: null,
        films: [],
        filmCounts: [],
        isStale: false,
        taskQueue: Promise.resolve(),
      });
    }
    return roomsBySessionId.get(sessionId);
  }

  /** Loads can complete out of order, so a room keeps the highest version that it has seen. */
  async function updateRoom(room, session) {
    if (room.films.length === 0 && session.filmIds.length > 0) {
      room.films = await listFilmsByIds(pool, session.filmIds);
    }
    if (room.session && room.session.version >= session.version) return;
    room.session = session;
    room.filmCounts = countVerdictsByFilm(session);
  }

  function sendEvents(room, connection, events) {
    const { session, films, filmCounts, connectionsAwaitingFinish } = room;
    const isParticipant = Boolean(findParticipant(session, connection.userId));
    const announcesFinish =
      isParticipant && session.state === 'finished' && connectionsAwaitingFinish.has(connection);
    for (const event of announcesFinish ? [...events, SESSION_FINISHED] : events) {
      const view = buildSessionView(session, connection.userId, {
        films: event.type === 'tally' ? undefined : films,
        filmCounts,
        publicUrl: settings.PUBLIC_URL,
      });
      connection.send({ ...event, session: view });
    }
    if (announcesFinish) connectionsAwaitingFinish.delete(connection);
    // The room of a finished session stays, because its pick can still change.
    if (!isParticipant || session.state === 'expired') detachConnection(connection);
  }

  /** Sends `events` to the room, with `session` or else with a fresh load of it. */
  async function broadcastEvents(sessionId, events, session) {
    const room = roomsBySessionId.get(sessionId);
    if (!room) return;
    try {
      await updateRoom(room, session ?? (await findSession(pool, sessionId)));
    } catch (error) {
      room.isStale = true;
      throw error;
    }
    for (const connection of room.connections) sendEvents(room, connection, events);
  }

  async function refreshStaleRooms() {
    for (const room of roomsBySessionId.values()) {
      if (!room.isStale) continue;
      room.isStale = false;
      const isActive = room.session?.state === 'active';
      await broadcastEvents(
        room.sessionId,
        isActive ? [SESSION_CHANGED, TALLY] : [SESSION_CHANGED],
      );
    }
  }

  // The process that makes a change broadcasts it directly, which saves it a reload.
  notifications.subscribe(CHANNEL, async ({ sessionId, events, senderId }) => {
    if (senderId !== serverId) await broadcastEvents(sessionId, events);
  });
  notifications.onReconnect(async () => {
    for (const room of roomsBySessionId.values()) room.isStale = true;
    await refreshStaleRooms();
  });

  return {
    broadcastEvents,
    detachConnection,
    refreshStaleRooms,

    /** Puts a participant's socket in the session's room, and sends it the current state. */
    async attachConnection(connection, session) {
      if (roomsByConnection.get(connection)?.sessionId !== session.id) detachConnection(connection);
      const room = getOrCreateRoom(session.id);
      room.connections.add(connection);
      room.connectionsAwaitingFinish.add(connection);
      roomsByConnection.set(connection, room);
      await updateRoom(room, session);
      // Another server's notification may have arrived before this room existed.
      await updateRoom(room, await findSession(pool, session.id));
      if (room.connections.has(connection)) sendEvents(room, connection, [SESSION_CHANGED]);
    },

    /** Returns the PostgreSQL notification that has the other servers broadcast `events`. */
    buildNotification(sessionId, events) {
      return {
        channel: CHANNEL,
        payload: JSON.stringify({ sessionId, events, senderId: serverId }),
      };
    },

    /**
     * Runs `task(session)` after the room's earlier tasks, with the latest committed session that
     * this process knows of, or with null if it knows of none.
     */
    enqueueTask(sessionId, task) {
      const room = roomsBySessionId.get(sessionId);
      if (!room) return task(null);
      const result = room.taskQueue.then(() => task(room.session));
      room.taskQueue = Promise.allSettled([result]);
      return result;
    },

    /** Has the next refreshStaleRooms() resend the session. */
    markStale(sessionId) {
      const room = roomsBySessionId.get(sessionId);
      if (room) room.isStale = true;
    },

    getSessionId(connection) {
      return roomsByConnection.get(connection)?.sessionId;
    },

    hasUser(sessionId, userId) {
      const connections = roomsBySessionId.get(sessionId)?.connections ?? [];
      return [...connections].some((connection) => connection.userId === userId);
    },

    /** Returns `{ sessionId, userId }` for each socket in the room of an open session. */
    listParticipantKeys() {
      return [...roomsByConnection]
        .filter(([, { session }]) => !session || isSessionOpen(session))
        .map(([{ userId }, { sessionId }]) => ({ sessionId, userId }));
    },
  };
}
