import { TALLY } from './rooms.js';
import { insertVotesAtVersions } from './voteQueries.js';

/**
 * Writes first votes without a transaction of their own. A vote is written at once if no write is
 * running. Those that arrive meanwhile, from any rooms, share the next statement and its commit.
 */
export function createVoteBatcher(db, rooms) {
  const waitingBySessionId = new Map();
  let isWriting = false;

  async function writeBatch(entries) {
    try {
      const storedIds = await insertVotesAtVersions(
        db,
        entries.map((entry) => entry.row),
      );
      for (const { row, resolve } of entries) resolve(storedIds.has(row.sessionId));
    } catch (error) {
      for (const { reject } of entries) reject(error);
    }
  }

  async function writeWaitingVotes() {
    isWriting = true;
    while (waitingBySessionId.size > 0) {
      const entries = [...waitingBySessionId.values()];
      waitingBySessionId.clear();
      await writeBatch(entries);
    }
    isWriting = false;
  }

  /** Resolves to true after the commit, or to false if the session is locked or has changed. */
  async function insertVote(vote, expectedVersion) {
    if (waitingBySessionId.has(vote.sessionId)) return false;
    const row = { ...vote, expectedVersion, ...rooms.buildNotification(vote.sessionId, [TALLY]) };
    return new Promise((resolve, reject) => {
      waitingBySessionId.set(vote.sessionId, { row, resolve, reject });
      if (!isWriting) writeWaitingVotes();
    });
  }

  return { insertVote };
}
