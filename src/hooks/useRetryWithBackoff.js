import { useEffect, useState } from 'react';
import { subscribeToResume } from '../services/queryClient';
import { getBackoffDelay } from '../utils/backoff';

const MAX_RETRY_DELAY_MS = 30_000;

/** After `scheduleRetry()`, `retryCount` rises when a backoff has passed or the app resumes. */
export function useRetryWithBackoff() {
  const [retryCount, setRetryCount] = useState(0);
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (retryCount === failureCount) return undefined;
    const startRetry = () => setRetryCount(failureCount);
    const timer = setTimeout(startRetry, getBackoffDelay(failureCount, MAX_RETRY_DELAY_MS));
    const unsubscribe = subscribeToResume(startRetry);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [retryCount, failureCount]);

  return { retryCount, scheduleRetry: () => setFailureCount(retryCount + 1) };
}
