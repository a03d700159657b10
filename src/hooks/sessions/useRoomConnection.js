import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { isAccessError } from '../../../rules/errors.js';
import { findParticipant, isSessionOpen } from '../../../rules/sessions.js';
import { hasOpenSocket } from '../../api/realtimeClient';
import { useAccount } from '../../context/AccountContext';
import { useRealtime, useRealtimeStatus } from '../../context/RealtimeContext';
import { useVoteQueue } from '../../context/VoteQueueContext';
import { showToast } from '../../services/toasts';
import { getBackoffDelay } from '../../utils/backoff';
import { useIsInBackground } from '../useIsInBackground';

const MAX_REJOIN_DELAY_MS = 8000;
// With the client's stall timeout, this shows the offline banner within 5 seconds.
const CHECK_INTERVAL_MS = 1500;

/** The offline banner and the results already explain these two failures. */
function reportFrameError(error) {
  if (error.code !== 'offline' && error.code !== 'session_finished') showToast(error.message);
}

/** Joins the room of `code` while `shouldJoin`, with retries, and is away otherwise. */
function useRoomJoin(code, shouldJoin) {
  const realtime = useRealtime();
  const [state, setState] = useState({ isJoined: false });

  useEffect(() => {
    if (!shouldJoin) return undefined;
    let isCurrent = true;
    let retryTimer;

    async function joinRoom(failureCount) {
      try {
        await realtime.request({ type: 'join', code });
        if (isCurrent) setState({ isJoined: true });
      } catch (error) {
        if (!isCurrent) return;
        setState({ isJoined: false, joinError: error });
        if (isAccessError(error)) return;
        const delayMs = getBackoffDelay(failureCount, MAX_REJOIN_DELAY_MS);
        retryTimer = setTimeout(joinRoom, delayMs, failureCount + 1);
      }
    }

    joinRoom(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
      setState({ isJoined: false });
      realtime.request({ type: 'away' }).catch(reportFrameError);
    };
  }, [realtime, shouldJoin, code]);

  return state;
}

/**
 * Keeps the socket in the session's room while the caller is mounted, across reconnects.
 * `hasLeft` is true after a leave from another device, which only rejoin() reverses.
 */
export function useRoomConnection(session) {
  const { user } = useAccount();
  const realtime = useRealtime();
  const status = useRealtimeStatus();
  const voteQueue = useVoteQueue();
  const voteError = useStore(voteQueue.store, (queue) => queue.error);
  // Android answers the server's pings in the background too, so the app must say that it is away.
  const isInBackground = useIsInBackground();
  const shouldJoin = hasOpenSocket(status) && !isInBackground;
  const { isJoined, joinError } = useRoomJoin(session.code, shouldJoin);
  const shouldCheck = shouldJoin && isSessionOpen(session);

  useEffect(() => {
    if (!shouldCheck) return undefined;
    const timer = setInterval(realtime.checkConnection, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [realtime, shouldCheck]);

  const isParticipating = findParticipant(session, user.id)?.dropped === false;
  return {
    isReady: isJoined && isParticipating && status === 'open',
    hasLeft: isJoined && !isParticipating,
    error: joinError ?? voteError,
    rejoin: () => realtime.request({ type: 'join', code: session.code }).catch(reportFrameError),
    leave: () => realtime.request({ type: 'leave' }).catch(reportFrameError),
  };
}
