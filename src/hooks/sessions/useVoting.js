import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../context/AccountContext';
import { useVoteQueue } from '../../context/VoteQueueContext';
import { listAwaitedParticipants } from '../../utils/sessionState';

function findTopIndex({ id, filmIds, myVotes, version }, entries) {
  const votedIds = new Set(Object.keys(myVotes));
  for (const { frame, version: entryVersion = Infinity } of entries) {
    if (frame.sessionId !== id || entryVersion <= version) continue;
    if (frame.type === 'vote') votedIds.add(frame.filmId);
    else votedIds.delete(frame.filmId);
  }
  const index = filmIds.findIndex((filmId) => !votedIds.has(filmId));
  return index === -1 ? filmIds.length : index;
}

/** The top card follows the votes in `session`, plus the queued ones that its version lacks. */
export function useVoting(session) {
  const { user } = useAccount();
  const queue = useVoteQueue();
  const { id: sessionId, filmIds } = session;
  const topIndex = useStore(queue.store, ({ entries }) => findTopIndex(session, entries));
  const heldEntry = useStore(queue.store, ({ entries }) =>
    entries.find(({ frame, isHeld }) => isHeld && frame.sessionId === sessionId),
  );

  // The server cannot undo the vote that finishes the session, so that one waits on the device.
  const isLastVoter = listAwaitedParticipants(session, user.id).length === 0;
  const finishingFilmId = isLastVoter ? filmIds.at(-1) : null;

  /** `action` is a verdict, or 'seen'. */
  const castVote = useCallback(
    (filmId, action) => {
      const vote = action === 'seen' ? { verdict: 'skip', isSeen: true } : { verdict: action };
      const isHeld = filmId === finishingFilmId;
      queue.addFrame({ type: 'vote', sessionId, filmId, ...vote }, { isHeld });
    },
    [queue, sessionId, finishingFilmId],
  );

  function undoVote() {
    if (heldEntry) queue.discardEntry(heldEntry);
    else queue.addFrame({ type: 'unvote', sessionId, filmId: filmIds[topIndex - 1] });
  }

  return {
    topIndex,
    isHoldingVote: Boolean(heldEntry),
    castVote,
    undoVote,
    sendVotesNow: queue.releaseEntries,
  };
}
