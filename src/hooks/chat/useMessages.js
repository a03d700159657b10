import { useQueryClient } from '@tanstack/react-query';
import { fetchMessages } from '../../api/chat';
import { useApi } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { getRecoveryInterval } from '../../services/queryClient';
import { addMessage, removeMessage } from '../../utils/messagePages';
import { usePagedQuery } from '../usePagedQuery';

const buildQueryKey = (threadId) => ['messages', threadId];

async function updateCachedPages(queryClient, threadId, updatePages) {
  const queryKey = buildQueryKey(threadId);
  const hasFetchFailed = () => queryClient.getQueryState(queryKey)?.status === 'error';
  // A running fetch may predate the change and would overwrite it, so the update waits for it.
  if (queryClient.isFetching({ queryKey }) || hasFetchFailed()) {
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  }
  // The pages may lack messages, and an update would clear the error that says so.
  if (hasFetchFailed()) return;
  queryClient.setQueryData(queryKey, (data) => data && { ...data, pages: updatePages(data.pages) });
}

export function cacheMessage(queryClient, message) {
  return updateCachedPages(queryClient, message.threadId, (pages) => addMessage(pages, message));
}

/** A thread's paged history, newest first, kept current by the socket's events. */
export function useMessages(threadId) {
  const api = useApi();
  const queryClient = useQueryClient();

  useRealtimeEvent('message', ({ message }) => {
    if (message.threadId === threadId) cacheMessage(queryClient, message);
  });
  useRealtimeEvent('messageHidden', ({ messageId }) => {
    updateCachedPages(queryClient, threadId, (pages) => removeMessage(pages, messageId));
  });

  return usePagedQuery({
    queryKey: buildQueryKey(threadId),
    fetchPage: (cursor) => fetchMessages(api, threadId, cursor),
    // A closed chat misses events, so its cache is never fresh.
    staleTime: 0,
    refetchInterval: getRecoveryInterval,
  });
}
