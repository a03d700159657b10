import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  fetchJoinedTribes,
  fetchParties,
  fetchTribe,
  fetchTribeInvitations,
  searchTribes,
} from '../../api/tribes';
import { useApi } from '../../context/AccountContext';
import { usePagedQuery } from '../usePagedQuery';

/** Returns a function that refetches every query of this file. */
export function useRefreshTribes() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['tribes'] });
}

export function useJoinedTribes() {
  const api = useApi();
  return useQuery({ queryKey: ['tribes', 'joined'], queryFn: () => fetchJoinedTribes(api) });
}

/** Returns the Tribes that have invited the user. */
export function useInvitingTribes() {
  const api = useApi();
  const query = useQuery({
    queryKey: ['tribes', 'invitations'],
    queryFn: () => fetchTribeInvitations(api),
  });
  return query.data?.items ?? [];
}

export function useTribeInvitationCount() {
  return useInvitingTribes().length;
}

export function useTribeSearch(search) {
  const api = useApi();
  return usePagedQuery({
    queryKey: ['tribes', 'public', search],
    fetchPage: (cursor) => searchTribes(api, search, cursor),
    placeholderData: keepPreviousData,
  });
}

export function useTribe(tribeId) {
  const api = useApi();
  return useQuery({
    queryKey: ['tribes', 'detail', tribeId],
    queryFn: () => fetchTribe(api, tribeId),
  });
}

export function useParties(tribeId) {
  const api = useApi();
  return useQuery({
    queryKey: ['tribes', 'parties', tribeId],
    queryFn: () => fetchParties(api, tribeId),
  });
}
