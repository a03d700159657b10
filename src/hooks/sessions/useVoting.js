import { useState } from 'react';
import { useRealtime } from '../../context/RealtimeContext';
import { reportFrameError } from './useRoomConnection';

function findTopIndex({ filmIds, myVotes }, pendingFrames) {
  const votedIds = new Set(Object.keys(myVotes));
  for (const { type, filmId } of pendingFrames) {
    if (type === 'vote') votedIds.add(filmId);
    else votedIds.delete(filmId);
  }
  const index = filmIds.findIndex((filmId) => !votedIds.has(filmId));
  return index === -1 ? filmIds.length : index;
}

/**
 * The top card follows the server's votes plus the frames that it has not yet answered. A vote
 * that is lost with the connection therefore brings its card back.
 */
export function useVoting(session) {
  const realtime = useRealtime();
  const [pendingFrames, setPendingFrames] = useState([]);
  const topIndex = findTopIndex(session, pendingFrames);

  async function sendFrame(frame) {
    setPendingFrames((frames) => [...frames, frame]);
    // The server sends the tally before the reply, so the card does not flicker back in between.
    await realtime.request({ ...frame, sessionId: session.id }).catch(reportFrameError);
    setPendingFrames((frames) => frames.filter((other) => other !== frame));
  }

  return {
    topIndex,
    castVote: (filmId, verdict) => sendFrame({ type: 'vote', filmId, verdict }),
    undoVote: () => sendFrame({ type: 'unvote', filmId: session.filmIds[topIndex - 1] }),
  };
}
