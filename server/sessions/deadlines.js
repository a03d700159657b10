import { DROP_TIMEOUT_MS, LOBBY_TIMEOUT_MS } from '../../rules/sessions.js';
import { addMilliseconds, SECOND_MS } from '../../rules/time.js';
import { changeSession } from './changeSession.js';
import { isExpired } from './guards.js';
import { removeParticipant, setConnected } from './joining.js';
import { listIdleLobbyIds } from './listQueries.js';
import { listOverdueSeats, renewSeats, updatePresence } from './participantQueries.js';
import { markSessionExpired } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

const JOB_INTERVAL_MS = 2 * SECOND_MS;
const LEASE_RENEWAL_AGE_MS = 5 * SECOND_MS;
const LEASE_TIMEOUT_MS = 15 * SECOND_MS;
const EPOCH = new Date(0);

/** Records that the participants whose sockets this process holds are still connected. */
async function renewLeases(context) {
  const seats = context.rooms.listSeats();
  if (seats.length === 0) return;
  const now = context.clock.now();
  const seenBefore = addMilliseconds(now, -LEASE_RENEWAL_AGE_MS);
  // A seat is wrongly away after the same user's older socket has closed on another server.
  const awaySeats = await renewSeats(context.db, seats, { now, seenBefore });
  for (const seat of awaySeats)
    await setConnected(context, seat, { isConnected: true, seenAt: now });
}

/** Removes an overdue participant, or marks one whose server has died as away. Returns the event. */
async function settleSeat(db, session, { userId, seenAt, mustRemove }, now) {
  if (mustRemove) {
    await removeParticipant(db, session, userId, now);
    return session.state === 'active' ? { type: 'participantDropped', userId } : SESSION_CHANGED;
  }
  // The socket may have lived until the renewal that never came.
  const missedRenewalAt = addMilliseconds(seenAt, LEASE_RENEWAL_AGE_MS + JOB_INTERVAL_MS);
  const presence = { dropped: false, isConnected: false, seenAt: missedRenewalAt };
  await updatePresence(db, session.id, userId, presence);
  return SESSION_CHANGED;
}

async function settleOverdueSeats(context, availableSince) {
  const now = context.clock.now();
  const hasRecentOutage = now - availableSince <= DROP_TIMEOUT_MS;
  const cutoffs = {
    leaseCutoff: addMilliseconds(now, -LEASE_TIMEOUT_MS),
    // After an outage everyone gets the whole timeout again, so downtime counts against nobody.
    dropCutoff: hasRecentOutage ? EPOCH : addMilliseconds(now, -DROP_TIMEOUT_MS),
  };
  const overdueSeats = await listOverdueSeats(context.db, cutoffs);
  for (const sessionId of new Set(overdueSeats.map((seat) => seat.sessionId))) {
    await changeSession(context, sessionId, async (db, session) => {
      const events = [];
      // The list is read again under the lock, because a participant may just have come back.
      for (const seat of await listOverdueSeats(db, cutoffs, sessionId)) {
        events.push(await settleSeat(db, session, seat, now));
      }
      return events.length > 0 ? { events } : null;
    });
  }
}

async function expireIdleLobbies(context) {
  const now = context.clock.now();
  const sessionIds = await listIdleLobbyIds(context.db, addMilliseconds(now, -LOBBY_TIMEOUT_MS));
  for (const sessionId of sessionIds) {
    await changeSession(context, sessionId, async (db, session) => {
      if (session.state !== 'lobby' || !isExpired(session, now)) return null;
      await markSessionExpired(db, sessionId, now);
      return { events: [SESSION_CHANGED] };
    });
  }
}

/** @returns {import('../platform/jobRunner.js').Job} */
export function createDeadlineJob(context) {
  // The start of this process, or its latest failure to reach the database.
  let availableSince = context.clock.now();

  async function run() {
    try {
      await context.voteNotifier.flush();
      await context.rooms.refreshStaleRooms();
      await renewLeases(context);
      await settleOverdueSeats(context, availableSince);
      await expireIdleLobbies(context);
    } catch (error) {
      availableSince = context.clock.now();
      throw error;
    }
  }

  return { name: 'enforce session deadlines', intervalMs: JOB_INTERVAL_MS, run };
}
