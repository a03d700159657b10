import { useEffect } from 'react';
import { useRealtimeEvent } from '../context/RealtimeContext';
import { subscribeToResume } from '../services/queryClient';

/** Runs `queue` while mounted, and flushes it whenever the server may be reachable again. */
export function useQueueLifecycle(queue) {
  useEffect(() => {
    queue.start();
    const unsubscribe = subscribeToResume(queue.flushInBackground);
    return () => {
      unsubscribe();
      queue.stop();
    };
  }, [queue]);

  useRealtimeEvent('statusChanged', (status) => status === 'open' && queue.flushInBackground());
}
