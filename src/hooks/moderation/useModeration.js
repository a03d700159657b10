import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchModerationQueue, sendDecision, sendReport } from '../../api/moderation';
import { useApi } from '../../context/AccountContext';
import { usePagedQuery } from '../usePagedQuery';

export function useSendReport({ onSent }) {
  const api = useApi();
  return useMutation({
    mutationFn: (report) => sendReport(api, report),
    onSuccess: () => onSent(),
    meta: { showsErrorInline: true },
  });
}

export function useModerationQueue() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['moderationQueue'],
    fetchPage: (cursor) => fetchModerationQueue(api, cursor),
    staleTime: 0,
  });
}

/** The mutation takes the action: 'hide', 'dismiss' or 'suspend'. */
export function useSendDecision({ targetType, targetId }, { onSent }) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action) => sendDecision(api, { targetType, targetId, action }),
    onSuccess: (_response, action) => onSent(action),
    // A refusal can mean that another moderator was first, which changes the queue too.
    onSettled: () => queryClient.invalidateQueries(),
  });
}
