import { chooseHostId, isVotingComplete } from '../../rules/sessions.js';
import { computeResults } from '../../rules/sessionResults.js';
import { isConnectionError } from '../database/errors.js';
import { runTransaction } from '../database/pool.js';
import { requestRescoring } from '../matches/rescoringQueries.js';
import { notifyUsers } from '../realtime/userEvents.js';
import { createNotFoundError } from './guards.js';
import { listInvolvedUserIds } from './listQueries.js';
import {
  findSession,
  getFilmStandings,
  lockSession,
  markSessionExpired,
  markSessionFinished,
  publishNewVersion,
  updateHost,
} from './queries.js';
import { storeVotesAsSwipes } from './voteSwipes.js';

export const SESSION_LIST_CHANGED = { type: 'sessionListChanged' };

/** Stores the results of a locked, active session, and returns it as finished. */
export async function finishSession(db, session, now, preferredFilmId) {
  const userIds = session.participants.map((participant) => participant.id);
  await storeVotesAsSwipes(db, session.id, userIds);
  const standings = await getFilmStandings(db, session.filmIds, userIds);
  const results = computeResults(session, standings, preferredFilmId);
  await markSessionFinished(db, session.id, results, now);
  const memberIds = session.participants.filter(({ isGuest }) => !isGuest).map(({ id }) => id);
  await requestRescoring(db, memberIds);
  return { ...session, state: 'finished', results, endedAt: now };
}

/** Applies what can follow from any change: the finish, an empty lobby's expiry, a new host. */
async function applyTransitions(db, session, now) {
  if (session.state === 'lobby' && session.participants.length === 0) {
    await markSessionExpired(db, session.id, now);
    return { ...session, state: 'expired', endedAt: now };
  }
  const hosted = { ...session, hostId: chooseHostId(session) };
  if (hosted.hostId !== session.hostId) await updateHost(db, session.id, hosted.hostId);
  const shouldFinish = hosted.state === 'active' && isVotingComplete(hosted);
  return shouldFinish ? finishSession(db, hosted, now) : hosted;
}

function commitChange({ db: pool, clock, rooms }, sessionId, applyChange) {
  return runTransaction(pool, async (db) => {
    const before = await lockSession(db, sessionId);
    if (!before) throw createNotFoundError();
    const change = await applyChange(db, before);
    if (!change) return { session: before };

    const changed = change.session ?? (await findSession(db, sessionId));
    const after = await applyTransitions(db, changed, clock.now());
    if (after.state !== before.state) {
      await notifyUsers(db, await listInvolvedUserIds(db, sessionId), SESSION_LIST_CHANGED);
    }
    const notification = rooms.buildNotification(sessionId, change.events);
    const version = await publishNewVersion(db, sessionId, notification);
    return { session: { ...after, version }, events: change.events };
  });
}

/** Awaits `commit`, which resolves to `{ session, events }`, and sends any events to the room. */
export async function broadcastAfterCommit(rooms, sessionId, commit) {
  try {
    const { session, events } = await commit;
    if (events) await rooms.broadcastEvents(sessionId, events, session);
    return session;
  } catch (error) {
    // A connection that is lost during COMMIT leaves it unknown whether the change was stored.
    if (isConnectionError(error)) rooms.markStale(sessionId);
    throw error;
  }
}

/**
 * Changes a session: lock it, write, raise its version, commit, then tell its rooms. Resolves to
 * the session after the change.
 *
 * `applyChange(db, session)` returns null for an unchanged session, or else `{ events, session }`.
 * Without `session`, the changed session is loaded again.
 */
export function changeSession(context, sessionId, applyChange) {
  const commit = commitChange(context, sessionId, applyChange);
  return broadcastAfterCommit(context.rooms, sessionId, commit);
}
