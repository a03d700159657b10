import { createContext, useContext, useEffect, useState } from 'react';
import { useIsInBackground } from '../hooks/useIsInBackground';
import { createVoteQueue } from '../services/voteQueue';
import { useAccount } from './AccountContext';
import { useRealtime, useRealtimeEvent } from './RealtimeContext';

const VoteQueueContext = createContext(null);

export function VoteQueueProvider({ children }) {
  const { user } = useAccount();
  const realtime = useRealtime();
  const isInBackground = useIsInBackground();
  const [queue] = useState(() => createVoteQueue({ realtime, userId: user.id }));

  useEffect(() => {
    queue.start();
    return queue.stop;
  }, [queue]);

  // Timers stop in the background, so a held vote would keep the others waiting.
  useEffect(() => {
    if (isInBackground) queue.releaseEntries();
  }, [queue, isInBackground]);

  useRealtimeEvent('statusChanged', (status) => status === 'open' && queue.flushEntries());

  return <VoteQueueContext value={queue}>{children}</VoteQueueContext>;
}

export function useVoteQueue() {
  return useContext(VoteQueueContext);
}
