import { useState } from 'react';
import { useRealtime } from '../../context/RealtimeContext';
import { reportFrameError } from './useRoomConnection';

function findTopIndex({ filmIds, myVotes, version }, sentFrames) {
  const votedIds = new Set(Object.keys(myVotes));
  for (const { type, filmId } of sentFrames.filter((frame) => frame.version > version)) {
    if (type === 'vote') votedIds.add(filmId);
    else votedIds.delete(filmId);
  }
  const index = filmIds.findIndex((filmId) => !votedIds.has(filmId));
  return index === -1 ? filmIds.length : index;
}

/**
 * The top card follows the votes in `session`, plus the sent frames that its version does not yet
 * include. A frame that fails is forgotten, so a vote lost with the connection brings its card back.
 */
export function useVoting(session) {
  const realtime = useRealtime();
  const [sentFrames, setSentFrames] = useState([]);
  const topIndex = findTopIndex(session, sentFrames);

  async function sendFrame(frame) {
    const pending = { ...frame, version: Infinity };
    setSentFrames((frames) => [...frames, pending]);
    try {
      const { version } = await realtime.request({ ...frame, sessionId: session.id });
      setSentFrames((frames) =>
        frames.map((sent) => (sent === pending ? { ...frame, version } : sent)),
      );
    } catch (error) {
      setSentFrames((frames) => frames.filter((sent) => sent !== pending));
      reportFrameError(error);
    }
  }

  return {
    topIndex,
    castVote: (filmId, verdict) => sendFrame({ type: 'vote', filmId, verdict }),
    undoVote: () => sendFrame({ type: 'unvote', filmId: session.filmIds[topIndex - 1] }),
  };
}
