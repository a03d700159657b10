import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { subscribeToResume } from '../services/queryClient';
import { createSwipeQueue } from '../services/swipeQueue';
import { useAccount } from './AccountContext';
import { useRealtimeEvent } from './RealtimeContext';

const SwipeQueueContext = createContext(null);

export function SwipeQueueProvider({ children }) {
  const { api, user } = useAccount();
  const queryClient = useQueryClient();

  const [queue] = useState(() =>
    createSwipeQueue({
      api,
      storage: AsyncStorage,
      userId: user.id,
      onSent(entries) {
        for (const { filmId } of entries) {
          queryClient.invalidateQueries({ queryKey: ['films', filmId] }, { cancelRefetch: false });
        }
        if (entries.some(({ action }) => action === 'save' || action === 'undo')) {
          queryClient.invalidateQueries({ queryKey: ['watchlist'] });
        }
      },
    }),
  );

  useEffect(() => {
    queue.start();
    const unsubscribe = subscribeToResume(queue.flushInBackground);
    return () => {
      unsubscribe();
      queue.stop();
    };
  }, [queue]);

  useRealtimeEvent('statusChanged', (status) => status === 'open' && queue.flushInBackground());

  return <SwipeQueueContext value={queue}>{children}</SwipeQueueContext>;
}

export function useSwipeQueue() {
  return useContext(SwipeQueueContext);
}

/** The number of swipes that are waiting because the last attempt to send them failed. */
export function useWaitingSwipeCount() {
  return useStore(useSwipeQueue().store, (state) => (state.error ? state.entries.length : 0));
}
