import { publishNotifications } from './queries.js';
import { TALLY } from './rooms.js';

/**
 * Tells the other servers of committed votes, in batches. A transaction that notifies holds a
 * global lock through its fsync, so votes that notified by themselves could not share a commit.
 */
export function createVoteNotifier({ db, logger }, rooms) {
  const pendingSessionIds = new Set();
  let latestFlush = Promise.resolve();

  async function sendPending() {
    if (pendingSessionIds.size === 0) return;
    const sessionIds = [...pendingSessionIds];
    pendingSessionIds.clear();
    try {
      await publishNotifications(
        db,
        sessionIds.map((id) => rooms.buildNotification(id, [TALLY])),
      );
    } catch (error) {
      logger.warn({ err: error }, 'Vote notifications failed; the next flush sends them again');
      sessionIds.forEach((id) => pendingSessionIds.add(id));
    }
  }

  function flushNotifications() {
    latestFlush = latestFlush.then(sendPending);
    return latestFlush;
  }

  function announceVote(sessionId) {
    pendingSessionIds.add(sessionId);
    flushNotifications();
  }

  return { announceVote, flushNotifications };
}
