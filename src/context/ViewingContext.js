import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useState } from 'react';
import { useQueueLifecycle } from '../hooks/useQueueLifecycle';
import { createOutcomeQueue } from '../services/outcomeQueue';
import { cacheSentOutcome, createAnswerRecorder } from '../services/viewingAnswers';
import { useAccount } from './AccountContext';
import { useSwipeRecorder } from './SwipeQueueContext';

const ViewingContext = createContext(null);

function createViewingServices({ api, user }, queryClient, swipeRecorder) {
  const queue = createOutcomeQueue({
    api,
    userId: user.id,
    onSent: (entry) => cacheSentOutcome(queryClient, entry),
  });
  return { queue, recorder: createAnswerRecorder({ queue, swipeRecorder }) };
}

export function ViewingProvider({ children }) {
  const account = useAccount();
  const queryClient = useQueryClient();
  const swipeRecorder = useSwipeRecorder();
  const [services] = useState(() => createViewingServices(account, queryClient, swipeRecorder));
  useQueueLifecycle(services.queue);

  return <ViewingContext value={services}>{children}</ViewingContext>;
}

export function useOutcomeQueue() {
  return useContext(ViewingContext).queue;
}

export function useAnswerRecorder() {
  return useContext(ViewingContext).recorder;
}
