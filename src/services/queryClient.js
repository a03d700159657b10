import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { trackNetworkState } from './networkState';
import { showToast } from './toasts';

const STALE_TIME_MS = 5000;
const RECOVERY_INTERVAL_MS = 3000;

trackNetworkState();

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

/** Calls `onResume` when the network or the app's foreground returns. Returns the unsubscriber. */
export function subscribeToResume(onResume) {
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isActive) => isActive && onResume()),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function isTransientError(error) {
  return error?.status === 0 || error?.status >= 500;
}

function isRetryDue(failureCount, error) {
  return failureCount === 0 && isTransientError(error) && onlineManager.isOnline();
}

/** A `refetchInterval` that refetches a failed query until it succeeds. */
export function getRecoveryInterval(query) {
  return isTransientError(query.state.error) && RECOVERY_INTERVAL_MS;
}

/** A failed mutation shows a toast, unless it has `meta: { showsErrorInline: true }`. */
export function createQueryClient() {
  return new QueryClient({
    // 'always' lets a request fail while offline, so that screens can say so, instead of pausing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: isRetryDue,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsErrorInline) showToast(error.message);
      },
    }),
  });
}
