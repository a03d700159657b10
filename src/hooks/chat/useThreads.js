import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchThread,
  fetchThreads,
  fetchUnreadThreadCount,
  openDirectThread,
} from '../../api/chat';
import { useApi } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { usePagedQuery } from '../usePagedQuery';

/** Returns the options of a query that follows chat events while its screen is focused. */
function useLiveQueryOptions(queryKey) {
  const queryClient = useQueryClient();
  const invalidateQuery = () => queryClient.invalidateQueries({ queryKey });
  useRealtimeEvent('message', invalidateQuery);
  useRealtimeEvent('messageHidden', invalidateQuery);
  useRealtimeEvent('threadRead', invalidateQuery);
  return { queryKey, enabled: useIsFocused(), staleTime: 0 };
}

export function useThreads() {
  const api = useApi();
  return usePagedQuery({
    ...useLiveQueryOptions(['threads', 'list']),
    fetchPage: (cursor) => fetchThreads(api, cursor),
  });
}

export function useUnreadThreadCount() {
  const api = useApi();
  const query = useQuery({
    ...useLiveQueryOptions(['threads', 'unread']),
    queryFn: () => fetchUnreadThreadCount(api),
  });
  return query.data?.count ?? 0;
}

export function useUnreadMessageCount(threadId) {
  const api = useApi();
  const query = useQuery({
    ...useLiveQueryOptions(['threads', 'detail', threadId]),
    queryFn: () => fetchThread(api, threadId),
  });
  return query.data?.unreadCount ?? 0;
}

export function useDirectThread(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['threads', 'direct', userId],
    queryFn: () => openDirectThread(api, userId),
  });
}
