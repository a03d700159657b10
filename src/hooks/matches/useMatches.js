import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchCompanions,
  fetchMatches,
  fetchPair,
  fetchUnseenMatchCount,
  markMatchesSeen,
} from '../../api/matches';
import { useApi } from '../../context/AccountContext';
import { useSwipeQueue } from '../../context/SwipeQueueContext';
import { getRecoveryInterval } from '../../services/queryClient';
import { usePagedQuery } from '../usePagedQuery';

const UNSEEN_COUNT_KEY = ['matches', 'unseen'];

/** Loads only while its screen is focused, because loading the list also rescores the user. */
export function useMatches() {
  const api = useApi();
  const queue = useSwipeQueue();
  const queryClient = useQueryClient();
  const query = usePagedQuery({
    queryKey: ['matches', 'list'],
    async fetchPage(cursor) {
      await queue.flushInBackground();
      return fetchMatches(api, cursor);
    },
    enabled: useIsFocused(),
    staleTime: 0,
  });

  const { mutate: markSeen } = useMutation({
    mutationFn: () => markMatchesSeen(api),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: UNSEEN_COUNT_KEY }),
  });
  const matches = query.data?.items;
  useEffect(() => {
    if (matches?.length > 0) markSeen();
  }, [matches, markSeen]);

  return query;
}

/** "Your people": the partner and everyone from a finished session. */
export function useCompanions() {
  const api = useApi();
  const queue = useSwipeQueue();
  return useQuery({
    queryKey: ['matches', 'companions'],
    async queryFn() {
      await queue.flushInBackground();
      return fetchCompanions(api);
    },
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: getRecoveryInterval,
  });
}

export function useUnseenMatchCount() {
  const api = useApi();
  const query = useQuery({ queryKey: UNSEEN_COUNT_KEY, queryFn: () => fetchUnseenMatchCount(api) });
  return query.data?.count ?? 0;
}

/** Returns a function that refetches the matches, and resolves to whether the first unseen came. */
export function useRefreshMatches() {
  const queryClient = useQueryClient();
  const hasUnseen = () => queryClient.getQueryData(UNSEEN_COUNT_KEY)?.count > 0;
  return async function refreshMatches() {
    const hadUnseen = hasUnseen();
    await queryClient.invalidateQueries({ queryKey: ['matches'] });
    return !hadUnseen && hasUnseen();
  };
}

/** Loads again whenever its screen regains the focus, as after a session that it started. */
export function usePair(userId) {
  const api = useApi();
  return useQuery({
    queryKey: ['matches', 'pair', userId],
    queryFn: () => fetchPair(api, userId),
    enabled: useIsFocused(),
    staleTime: 0,
  });
}
