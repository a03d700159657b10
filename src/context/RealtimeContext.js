import { focusManager, useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  useSyncExternalStore,
} from 'react';
import { useIsOnline } from '../hooks/useIsOnline';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';

const RealtimeContext = createContext(null);

/** Keeps the account's one socket connected while the device is online. */
export function RealtimeProvider({ children }) {
  const { createRealtime } = useServices();
  const { token } = useAccount();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [realtime] = useState(() => createRealtime(token));

  useEffect(() => {
    if (!isOnline) return undefined;
    realtime.connect();
    const unsubscribe = focusManager.subscribe((isFocused) => isFocused && realtime.connect());
    return () => {
      unsubscribe();
      realtime.disconnect();
    };
  }, [realtime, isOnline]);

  // Events are not replayed, so everything is refetched after a gap. With a revoked token, that
  // refetch gets the 401 that signs the user out.
  useEffect(() => {
    const refetchAll = () => queryClient.invalidateQueries();
    const subscriptions = [
      realtime.subscribe('statusChanged', (status) => status === 'open' && refetchAll()),
      realtime.subscribe('resync', refetchAll),
      realtime.subscribe('unauthorized', refetchAll),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [realtime, queryClient]);

  return <RealtimeContext value={realtime}>{children}</RealtimeContext>;
}

/** @returns {import('../api/realtimeClient').RealtimeClient} */
export function useRealtime() {
  return useContext(RealtimeContext);
}

export function useRealtimeStatus() {
  const realtime = useRealtime();
  const subscribe = useCallback(
    (onChange) => realtime.subscribe('statusChanged', onChange),
    [realtime],
  );
  return useSyncExternalStore(subscribe, realtime.getStatus);
}

/** Calls `handler` for each server event of `type` while the component is mounted. */
export function useRealtimeEvent(type, handler) {
  const realtime = useRealtime();
  const handleEvent = useEffectEvent(handler);
  useEffect(() => realtime.subscribe(type, (event) => handleEvent(event)), [realtime, type]);
}
