import { useEffect, useState } from 'react';
import { findParticipant, isSessionOpen } from '../../../rules/sessions.js';
import { useAccount } from '../../context/AccountContext';
import { useRealtime, useRealtimeStatus } from '../../context/RealtimeContext';
import { showToast } from '../../services/toasts';
import { getBackoffDelay } from '../../utils/backoff';

const MAX_REJOIN_DELAY_MS = 8000;

/** The offline banner and the results already explain these two failures. */
export function reportFrameError(error) {
  if (error.code !== 'offline' && error.code !== 'session_finished') showToast(error.message);
}

/**
 * Keeps the socket in an open session's room while the caller is mounted, across reconnects.
 * `hasLeft` is true after a leave from another device, which only rejoin() reverses.
 */
export function useRoomConnection(session) {
  const { user } = useAccount();
  const realtime = useRealtime();
  const shouldJoin = useRealtimeStatus() === 'open' && isSessionOpen(session);
  const [isJoined, setIsJoined] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const { code } = session;

  useEffect(() => {
    if (!shouldJoin) return undefined;
    let isCurrent = true;
    let retryTimer;

    async function joinRoom(failureCount) {
      try {
        await realtime.request({ type: 'join', code });
        if (isCurrent) setIsJoined(true);
      } catch (error) {
        if (!isCurrent) return;
        console.warn('Cannot join the room; retrying.', error);
        setHasFailed(true);
        const delayMs = getBackoffDelay(failureCount, MAX_REJOIN_DELAY_MS);
        retryTimer = setTimeout(joinRoom, delayMs, failureCount + 1);
      }
    }

    joinRoom(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
      setIsJoined(false);
      setHasFailed(false);
      realtime.request({ type: 'away' }).catch(reportFrameError);
    };
  }, [realtime, shouldJoin, code]);

  const isSeated = findParticipant(session, user.id)?.dropped === false;
  return {
    isReady: isJoined && isSeated,
    isRetrying: hasFailed && !isJoined,
    hasLeft: isJoined && !isSeated,
    rejoin: () => realtime.request({ type: 'join', code }).catch(reportFrameError),
    leave: () => realtime.request({ type: 'leave' }).catch(reportFrameError),
  };
}
