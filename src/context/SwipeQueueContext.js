import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import { useQueueLifecycle } from '../hooks/useQueueLifecycle';
import { cacheSentEntries } from '../services/filmCache';
import { persistFilmLists } from '../services/storedFilmLists';
import { createSwipeQueue } from '../services/swipeQueue';
import { createSwipeRecorder } from '../services/swipeRecorder';
import { useAccount } from './AccountContext';

const SwipeQueueContext = createContext(null);

function createSwipeServices({ api, user }, queryClient) {
  const queue = createSwipeQueue({
    api,
    storage: AsyncStorage,
    userId: user.id,
    onSent: (entries) => cacheSentEntries(queryClient, entries),
  });
  return { queue, recorder: createSwipeRecorder({ queue, queryClient }) };
}

export function SwipeQueueProvider({ children }) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const [services] = useState(() => createSwipeServices(account, queryClient));
  useQueueLifecycle(services.queue);

  const userId = account.user.id;
  useEffect(() => persistFilmLists(queryClient, userId), [queryClient, userId]);

  return <SwipeQueueContext value={services}>{children}</SwipeQueueContext>;
}

export function useSwipeQueue() {
  return useContext(SwipeQueueContext).queue;
}

export function useSwipeRecorder() {
  return useContext(SwipeQueueContext).recorder;
}
