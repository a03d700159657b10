import { codeEntrySchema } from '../../rules/schemas/codes.js';
import { unvoteSchema, voteSchema } from '../../rules/schemas/sessions.js';
import { addMilliseconds, convertDeviceTime } from '../../rules/time.js';
import { parseInput } from '../platform/parseInput.js';
import { PING_INTERVAL_MS } from '../realtime/socketServer.js';
import { requireParticipant } from './guards.js';
import { joinSessionByCode } from './joining.js';
import { leaveSession, setConnected } from './presence.js';
import { findSession } from './queries.js';
import { castVote, withdrawVote } from './voting.js';

/** Returns the feature's `frames` and `onDisconnect`. */
export function createSessionSocketHandlers(context) {
  const { db, clock, rooms } = context;

  /** A socket that died without closing counts as gone from its first unanswered ping. */
  function getDisconnectTime(connection) {
    const nextPingAt = addMilliseconds(connection.lastSeenAt, PING_INTERVAL_MS);
    return nextPingAt < clock.now() ? nextPingAt : clock.now();
  }

  /** Takes the socket out of its room. Its user stays a participant and shows as away. */
  async function exitRoom(connection) {
    const sessionId = rooms.getSessionId(connection);
    if (!sessionId) return;
    rooms.detachConnection(connection);
    const presence = { isConnected: false, seenAt: getDisconnectTime(connection) };
    await setConnected(context, { sessionId, userId: connection.userId }, presence);
  }

  async function enterRoom(connection, session) {
    if (rooms.getSessionId(connection) !== session.id) await exitRoom(connection);
    await rooms.attachConnection(connection, session);
  }

  /** Attaches the socket of a participant who votes without a join, so that it receives the tally. */
  async function ensureInRoom(connection, sessionId) {
    if (rooms.getSessionId(connection) === sessionId) return;
    const session = await findSession(db, sessionId);
    const { dropped } = requireParticipant(session, connection.userId);
    if (session.state === 'active' && !dropped) await enterRoom(connection, session);
  }

  function createVoteHandler(schema, applyVote) {
    return async (connection, frame) => {
      const now = clock.now();
      const { at, sentAt, ...fields } = parseInput(schema, frame);
      const castAt = at ? convertDeviceTime(at, { now, sentAt }) : now;
      const vote = { ...fields, userId: connection.userId, castAt };
      // A device sends its queue from any screen, so a queued vote says nothing about presence.
      if (!vote.queue) await ensureInRoom(connection, vote.sessionId);
      const { version } = await applyVote(context, vote);
      return { version };
    };
  }

  async function handleJoin(connection, frame) {
    const { code } = parseInput(codeEntrySchema, frame);
    const { userId, isGuest, address } = connection;
    const joiner = { userId, isGuest, address, isConnected: true };
    await enterRoom(connection, await joinSessionByCode(context, code, joiner));
  }

  async function handleLeave(connection) {
    const sessionId = rooms.getSessionId(connection);
    if (!sessionId) return;
    await leaveSession(context, sessionId, connection.userId);
    rooms.detachConnection(connection);
  }

  return {
    frames: {
      join: handleJoin,
      vote: createVoteHandler(voteSchema, castVote),
      unvote: createVoteHandler(unvoteSchema, withdrawVote),
      away: exitRoom,
      leave: handleLeave,
    },
    onDisconnect: exitRoom,
  };
}
