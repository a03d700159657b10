import { useMutation, useQueryClient } from '@tanstack/react-query';
import { blockUser, fetchBlockedUsers, unblockUser } from '../../api/matches';
import { useApi } from '../../context/AccountContext';
import { usePagedQuery } from '../usePagedQuery';

export function useBlockedUsers() {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['blocks'],
    fetchPage: (cursor) => fetchBlockedUsers(api, cursor),
  });
}

// A block changes what nearly every screen shows.
function useBlockChange(sendRequest, onChanged) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => sendRequest(api, userId),
    onSuccess() {
      onChanged?.();
      queryClient.invalidateQueries();
    },
  });
}

export function useBlockUser({ onBlocked } = {}) {
  return useBlockChange(blockUser, onBlocked);
}

export function useUnblockUser() {
  return useBlockChange(unblockUser);
}
