import { ABANDONED_TIMEOUT_MS, DROP_TIMEOUT_MS, LOBBY_TIMEOUT_MS } from '../../rules/sessions.js';
import { addMilliseconds, SECOND_MS } from '../../rules/time.js';
import { changeSession, finishSession } from './changeSession.js';
import {
  listAbandonedSessionIds,
  listIdleLobbyIds,
  listOverdueParticipants,
  renewParticipantLeases,
} from './deadlineQueries.js';
import { isExpired } from './guards.js';
import { updatePresence } from './participantQueries.js';
import { setConnected, withdrawParticipant } from './presence.js';
import { markSessionExpired } from './queries.js';
import { SESSION_CHANGED } from './rooms.js';

const JOB_INTERVAL_MS = 2 * SECOND_MS;
const LEASE_RENEWAL_AGE_MS = 5 * SECOND_MS;
const LEASE_TIMEOUT_MS = 15 * SECOND_MS;
const EPOCH = new Date(0);

/** After an outage everyone gets the whole timeout again, so downtime counts against nobody. */
function getCutoff({ uptimeMonitor }, now, timeoutMs) {
  return uptimeMonitor.getUptimeMs(now) > timeoutMs ? addMilliseconds(now, -timeoutMs) : EPOCH;
}

/** A session that fails is tried again in the next run, and does not hold up the others. */
function logFailure({ logger }, sessionId, change) {
  return change.catch((error) =>
    logger.error({ err: error, sessionId }, 'Cannot enforce the deadlines of a session'),
  );
}

async function changeEachSession(context, sessionIds, applyChange) {
  for (const sessionId of new Set(sessionIds)) {
    await logFailure(context, sessionId, changeSession(context, sessionId, applyChange));
  }
}

/** Records that the participants whose sockets this process holds are still connected. */
async function renewLeases(context, now) {
  const keys = context.rooms.listParticipantKeys();
  if (keys.length === 0) return;
  const seenBefore = addMilliseconds(now, -LEASE_RENEWAL_AGE_MS);
  // A participant is wrongly marked as away after their older socket closes on another server.
  const awayKeys = await renewParticipantLeases(context.db, keys, { now, seenBefore });
  const presence = { isConnected: true, seenAt: now };
  for (const key of awayKeys) {
    await logFailure(context, key.sessionId, setConnected(context, key, presence));
  }
}

/** Takes a row of listOverdueParticipants(), and returns the event for the room. */
async function handleOverdueParticipant(db, session, { userId, seenAt, reason }, now) {
  const isActive = session.state === 'active';
  if (reason === 'leaseExpired') {
    // The participant's server has died. The socket may have lived until the missed renewal.
    const missedRenewalAt = addMilliseconds(seenAt, LEASE_RENEWAL_AGE_MS + JOB_INTERVAL_MS);
    await updatePresence(db, session.id, userId, { isConnected: false, seenAt: missedRenewalAt });
    return SESSION_CHANGED;
  }
  if (reason === 'accountClosed') await withdrawParticipant(db, session, userId, now);
  else {
    await updatePresence(db, session.id, userId, { dropped: isActive, hasTimedOut: true, seenAt });
  }
  return isActive ? { type: 'participantDropped', userId } : SESSION_CHANGED;
}

async function enforceParticipantDeadlines(context, now) {
  const cutoffs = {
    leaseCutoff: getCutoff(context, now, LEASE_TIMEOUT_MS),
    dropCutoff: getCutoff(context, now, DROP_TIMEOUT_MS),
  };
  const overdueRows = await listOverdueParticipants(context.db, cutoffs);
  const sessionIds = overdueRows.map((row) => row.sessionId);
  await changeEachSession(context, sessionIds, async (db, session) => {
    const events = [];
    // The list is read again under the lock, because a participant may just have come back.
    for (const row of await listOverdueParticipants(db, cutoffs, session.id)) {
      events.push(await handleOverdueParticipant(db, session, row, now));
    }
    return events.length > 0 ? { events } : null;
  });
}

async function finishAbandonedSessions(context, now) {
  // The wait starts at the drop, and seen_at is the disconnect before it.
  const cutoff = getCutoff(context, now, DROP_TIMEOUT_MS + ABANDONED_TIMEOUT_MS);
  const sessionIds = await listAbandonedSessionIds(context.db, cutoff);
  await changeEachSession(context, sessionIds, async (db, session) => {
    const isStillAbandoned = (await listAbandonedSessionIds(db, cutoff)).includes(session.id);
    return isStillAbandoned ? { events: [], session: await finishSession(db, session, now) } : null;
  });
}

async function expireIdleLobbies(context, now) {
  const sessionIds = await listIdleLobbyIds(context.db, addMilliseconds(now, -LOBBY_TIMEOUT_MS));
  await changeEachSession(context, sessionIds, async (db, session) => {
    if (session.state !== 'lobby' || !isExpired(session, now)) return null;
    await markSessionExpired(db, session.id, now);
    return { events: [SESSION_CHANGED] };
  });
}

/** @returns {import('../platform/jobRunner.js').Job} */
export function createDeadlineJob(context) {
  async function enforceDeadlines() {
    // One time for all steps, so that a slow renewal does not leave its own leases expired.
    const now = context.clock.now();
    await renewLeases(context, now);
    await enforceParticipantDeadlines(context, now);
    await finishAbandonedSessions(context, now);
    await expireIdleLobbies(context, now);
    await context.rooms.refreshStaleRooms();
  }

  return { name: 'enforce session deadlines', intervalMs: JOB_INTERVAL_MS, run: enforceDeadlines };
}
