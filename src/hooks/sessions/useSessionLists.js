import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  declineInvitation,
  fetchInvitations,
  fetchRecentGroups,
  fetchSessions,
} from '../../api/sessions';
import { useApi } from '../../context/AccountContext';
import { useRealtimeEvent } from '../../context/RealtimeContext';
import { getRecoveryInterval } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const LISTS_KEY = ['sessionLists'];

function useRefetchLists() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: LISTS_KEY });
}

/** Keeps the lists below current. One always-mounted component calls it. */
export function useSessionListSync() {
  const refetchLists = useRefetchLists();
  useRealtimeEvent('sessionListChanged', refetchLists);
  useRealtimeEvent('sessionInvitation', refetchLists);
}

/** `state` is 'open' or 'finished'. */
export function useSessionList(state) {
  const api = useApi();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, state],
    fetchPage: (cursor) => fetchSessions(api, state, cursor),
  });
}

/** The latest finished session with each of the last few sets of people. */
export function useRecentGroups() {
  const api = useApi();
  return useQuery({
    queryKey: [...LISTS_KEY, 'groups'],
    queryFn: () => fetchRecentGroups(api),
    refetchInterval: getRecoveryInterval,
  });
}

export function useInvitations() {
  const api = useApi();
  const query = useQuery({
    queryKey: [...LISTS_KEY, 'invitations'],
    queryFn: () => fetchInvitations(api),
  });
  return query.data?.items ?? [];
}

export function useInvitationCount() {
  return useInvitations().length;
}

export function useDeclineInvitation() {
  const api = useApi();
  return useMutation({
    mutationFn: (sessionId) => declineInvitation(api, sessionId),
    onSettled: useRefetchLists(),
  });
}
