import { DROP_TIMEOUT_MS, LOBBY_TIMEOUT_MS } from '../../rules/sessions.js';
import { addMilliseconds, SECOND_MS } from '../../rules/time.js';
import { changeSession } from './changeSession.js';
import { isExpired } from './guards.js';
import { listIdleLobbyIds } from './listQueries.js';
import {
  listOverdueParticipants,
  renewParticipantLeases,
  updatePresence,
} from './participantQueries.js';
import { removeParticipant, setConnected } from './presence.js';
import { markSessionExpired } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

const JOB_INTERVAL_MS = 2 * SECOND_MS;
const LEASE_RENEWAL_AGE_MS = 5 * SECOND_MS;
const LEASE_TIMEOUT_MS = 15 * SECOND_MS;
const EPOCH = new Date(0);

/** Records that the participants whose sockets this process holds are still connected. */
async function renewLeases(context) {
  const keys = context.rooms.listParticipantKeys();
  if (keys.length === 0) return;
  const now = context.clock.now();
  const seenBefore = addMilliseconds(now, -LEASE_RENEWAL_AGE_MS);
  // A participant is wrongly marked as away after their older socket closes on another server.
  const awayKeys = await renewParticipantLeases(context.db, keys, { now, seenBefore });
  for (const key of awayKeys) await setConnected(context, key, { isConnected: true, seenAt: now });
}

/** Removes an overdue participant, or marks one whose server has died as away. Returns the event. */
async function handleOverdueParticipant(db, session, { userId, seenAt, mustRemove }, now) {
  if (mustRemove) {
    await removeParticipant(db, session, userId, now);
    return session.state === 'active' ? { type: 'participantDropped', userId } : SESSION_CHANGED;
  }
  // The socket may have lived until the missed renewal.
  const missedRenewalAt = addMilliseconds(seenAt, LEASE_RENEWAL_AGE_MS + JOB_INTERVAL_MS);
  const presence = { dropped: false, isConnected: false, seenAt: missedRenewalAt };
  await updatePresence(db, session.id, userId, presence);
  return SESSION_CHANGED;
}

async function enforceParticipantDeadlines(context, availableSince) {
  const now = context.clock.now();
  const hasRecentOutage = now - availableSince <= DROP_TIMEOUT_MS;
  const cutoffs = {
    leaseCutoff: addMilliseconds(now, -LEASE_TIMEOUT_MS),
    // After an outage everyone gets the whole timeout again, so downtime counts against nobody.
    dropCutoff: hasRecentOutage ? EPOCH : addMilliseconds(now, -DROP_TIMEOUT_MS),
  };
  const overdueRows = await listOverdueParticipants(context.db, cutoffs);
  for (const sessionId of new Set(overdueRows.map((row) => row.sessionId))) {
    await changeSession(context, sessionId, async (db, session) => {
      const events = [];
      // The list is read again under the lock, because a participant may just have come back.
      for (const row of await listOverdueParticipants(db, cutoffs, sessionId)) {
        events.push(await handleOverdueParticipant(db, session, row, now));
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

  async function enforceDeadlines() {
    try {
      await context.voteNotifier.flushNotifications();
      await context.rooms.refreshStaleRooms();
      await renewLeases(context);
      await enforceParticipantDeadlines(context, availableSince);
      await expireIdleLobbies(context);
    } catch (error) {
      availableSince = context.clock.now();
      throw error;
    }
  }

  return { name: 'enforce session deadlines', intervalMs: JOB_INTERVAL_MS, run: enforceDeadlines };
}
